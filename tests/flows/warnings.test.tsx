import { act, screen, waitFor } from "@testing-library/react-native";
import { exportBackup, importBackup } from "@tests/builders/backup";
import { launchCapture } from "@tests/setup/captureSteps";
import { launchWithSpot } from "@tests/setup/renderApp";
import { openReportPreview, setUpBuilder } from "@tests/setup/reportSteps";
import { extractText } from "@tests/setup/reportText";
import { confirmDate, importPhoto, loadPhotos, saveReviewedPhoto } from "@tests/setup/reviewSteps";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { findSpotRow, openSpot, openTimelinePhoto, pressButton } from "@tests/setup/spotSteps";

import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { remeasureOutdatedSpots } from "@/lib/operations/photos/remeasureSpots";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { listPhotoPaths } from "@/lib/operations/storage/files";

const GROWN = { scene: { areaGrowthPct: 45 } };
const OTHER_SKIN = { seed: 7 };

async function changeDate(date: Date) {
  await pressButton(/^Date taken, /);
  await confirmDate(date);
  await pressButton("Save changes");
}

describe("a first photo", () => {
  it("reads Baseline only in the list and in Spot detail, without comparability", async () => {
    await launchWithSpot({ photos: [{}] });
    expect(await findSpotRow()).toHaveAccessibleName(/Baseline only/);

    await openSpot();

    expect(
      screen.getByText("If this spot is new or worries you, see a clinician now."),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Low")).toBeNull();
    expect(screen.queryByText(/^Comparability/)).toBeNull();
  });

  it("is not counted as Low in a report", async () => {
    await setUpBuilder({ spots: [{ photos: [{}] }, { photos: [{}, {}] }] });

    expect(extractText(await openReportPreview())).toContain("Baseline only: 1 Low: 1");
  });
});

describe("a warning", () => {
  it("stays with its date after a retake that does not align", async () => {
    const { services } = await launchCapture({ spot: { photos: [{}, GROWN] } });
    await importPhoto(services, await renderSkinJpeg(OTHER_SKIN), "2027:03:10 10:00:00");

    await saveReviewedPhoto();

    expect(await screen.findByText("Measured in the photo of Feb 10, 2027")).toBeOnTheScreen();
    expect(screen.getByText(/put a coin in both photos/)).toBeOnTheScreen();
  });

  it("is named before a date edit replaces the baseline, and Cancel stores nothing", async () => {
    const { services, spotId, photoIds } = await launchWithSpot({ photos: [{}, GROWN] });
    await openSpot();
    await openTimelinePhoto(0);

    await changeDate(new Date(2025, 1, 10));
    await screen.findByText(/The photo of Feb 10, 2025 becomes the baseline/);
    await pressButton("Cancel");

    expect((await loadPhotos(services, spotId)).map(({ id }) => id)).toEqual(photoIds);
  });

  it("is named before a date edit moves its photo before a chosen baseline", async () => {
    await launchWithSpot({ photos: [{}, GROWN] }, ({ services, photoIds }) =>
      setBaseline(services, photoIds[0], CONFIRMING_CONTROL),
    );
    await openSpot();
    await openTimelinePhoto(0);

    await changeDate(new Date(2025, 1, 10));

    expect(
      await screen.findByText(/This removes the Elevated warning of Feb 10, 2027/),
    ).toBeOnTheScreen();
  });

  it.each(["Delete photo", "Set as baseline"])(
    "is named by the confirmation of %s",
    async (action) => {
      await launchWithSpot({ photos: [{}, GROWN] });
      await openSpot();
      await openTimelinePhoto(0);

      await pressButton(action);

      expect(
        await screen.findByText(/This removes the Elevated warning.*“Baseline only”/),
      ).toBeOnTheScreen();
    },
  );

  it("is named before an older import replaces the baseline and lowers it", async () => {
    const { services } = await launchCapture({ spot: { photos: [{}, GROWN] } });
    await importPhoto(services, await renderSkinJpeg(GROWN.scene), "2024:05:01 10:00:00");

    await pressButton("Save");

    expect(await screen.findByText(/This removes the Elevated warning/)).toBeOnTheScreen();
  });

  it("survives a remeasurement without the baseline's files", async () => {
    await launchWithSpot({ photos: [{}, GROWN] }, async ({ services, spotId }) => {
      const [baseline] = await loadPhotos(services, spotId);
      for (const path of listPhotoPaths(baseline)) await services.fileStore.deleteFile(path);
      await services.database.runStatement("UPDATE measurements SET algorithmVersion = 0");
      await remeasureOutdatedSpots(services);
    });

    await openSpot();

    expect(screen.getByText(/^The area is 4\d% larger/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Distance could not be checked/)).toBeNull();
  });

  it("returns when a restore brings back the deleted baseline", async () => {
    await launchWithSpot(
      { photos: [{}, { scene: { areaGrowthPct: 14 } }] },
      async ({ services, photoIds }) => {
        const backup = await exportBackup(services);
        await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);
        await importBackup(services, backup);
      },
    );

    expect(await findSpotRow()).toHaveAccessibleName(/Moderate/);
  });
});

it("says before the baseline is deleted that the next photo is unclear", async () => {
  await launchWithSpot({ photos: [{}, { scene: { exposure: 0.08 } }, {}] });
  await openSpot();
  await openTimelinePhoto(2);

  await pressButton("Delete photo");

  expect(
    await screen.findByText(/That photo is unclear, so the level is Unavailable/),
  ).toBeOnTheScreen();
});

describe("a current symptom", () => {
  const BLEEDING_SPOT = { photos: [{}, { symptomKinds: ["bleeding"] }] };

  it("shows its advice in Photo detail", async () => {
    await launchWithSpot(BLEEDING_SPOT);
    await openSpot();

    await openTimelinePhoto(1);

    expect(screen.getByText(/^See a clinician about this/)).toBeOnTheScreen();
  });

  it("shows its advice in the report builder", async () => {
    await setUpBuilder({ spots: [BLEEDING_SPOT] });

    expect(await screen.findByText("Bleeding. See a clinician.")).toBeOnTheScreen();
  });

  it("follows the date of its photo", async () => {
    await launchWithSpot(BLEEDING_SPOT);
    await openSpot();
    await openTimelinePhoto(0);

    await changeDate(new Date(2027, 1, 2));
    await screen.findByText("Changes saved");
    await pressButton("Back");

    expect(await screen.findByText("Since Feb 2, 2027")).toBeOnTheScreen();
  });
});

it("closes an open sheet when a reminder is tapped", async () => {
  const { services, spotId } = await launchWithSpot({ photos: [{}] });
  await openSpot();
  await pressButton("Log symptoms");
  await screen.findByTestId("sheet");

  act(() => services.reminderScheduler.tapReminder(spotId));

  await waitFor(() =>
    expect(screen.queryAllByTestId("sheet", { includeHiddenElements: true }).length).toBe(0),
  );
});
