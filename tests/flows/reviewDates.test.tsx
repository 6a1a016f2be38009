import { fireEvent, screen } from "@testing-library/react-native";
import { launchCapture, openCapture } from "@tests/setup/captureSteps";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { renderApp } from "@tests/setup/renderApp";
import {
  confirmDate,
  importPhoto,
  loadPhotos,
  saveReviewedPhoto,
  takePhoto,
} from "@tests/setup/reviewSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { pressButton } from "@tests/setup/spotSteps";
import { addHours } from "date-fns";

const OLD_EXIF_DATE = "2024:05:01 10:00:00";
const OLD_DATE = new Date(2024, 4, 1, 10);

function queryOffer() {
  return screen.queryByRole("checkbox", { name: /^Set as baseline/ });
}

describe("date", () => {
  it("comes from an import's EXIF data", async () => {
    const { services, spotId } = await launchCapture();

    await importPhoto(services, await renderSkinJpeg(), OLD_EXIF_DATE);
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { takenAt: OLD_DATE, source: "library" },
    ]);
  });

  it("is requested by Save for an import without one", async () => {
    const { services, spotId } = await launchCapture();
    await importPhoto(services, await renderSkinJpeg());

    await pressButton("Save");
    await screen.findByText("Choose the date this photo was taken.", {
      includeHiddenElements: true,
    });
    await confirmDate(OLD_DATE);
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([{ takenAt: OLD_DATE }]);
  });

  it("must be known before an import shows a warning", async () => {
    const { services } = await launchCapture({ spot: { photos: [{}] } });
    await importPhoto(services, await renderSkinJpeg({ areaGrowthPct: 40 }));
    expect(screen.queryByText("Elevated")).toBeNull();

    await pressButton(/^Date taken, /);
    await confirmDate(TEST_NOW);

    expect(await screen.findByText("Elevated")).toBeOnTheScreen();
  });

  it("is never in the future", async () => {
    const { services, spotId } = await launchCapture();
    await takePhoto();

    await pressButton(/^Date taken, /);
    await confirmDate(addHours(TEST_NOW, 3));
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([{ takenAt: TEST_NOW }]);
  });
});

describe("baseline offer", () => {
  async function importOlderPhoto() {
    const context = await launchCapture({ spot: { photos: [{ scene: { areaGrowthPct: 30 } }] } });
    await importPhoto(context.services, await renderSkinJpeg(), OLD_EXIF_DATE);
    return context;
  }

  it("makes an older import the baseline by default", async () => {
    const { services, spotId } = await importOlderPhoto();

    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { takenAt: OLD_DATE, isBaseline: true },
      { attention: { level: "elevated" } },
    ]);
  });

  it("keeps the baseline when declined", async () => {
    const { services, spotId } = await importOlderPhoto();

    fireEvent.press(queryOffer());

    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { takenAt: OLD_DATE, attention: null },
      { isBaseline: true },
    ]);
  });

  it("is withdrawn when the date moves after the baseline", async () => {
    const { services, spotId } = await importOlderPhoto();

    await pressButton(/^Date taken, /);
    await confirmDate(TEST_NOW);
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { isBaseline: true },
      { takenAt: TEST_NOW },
    ]);
  });

  it("replaces an unusable baseline with a usable photo", async () => {
    const { services, spotId } = await launchCapture({
      spot: { photos: [{ scene: { exposure: 0.08 } }] },
    });
    await takePhoto();

    fireEvent.press(queryOffer());
    await saveReviewedPhoto();

    expect((await loadPhotos(services, spotId))[1]).toMatchObject({
      isBaseline: true,
      attention: { status: "baselineOnly" },
    });
  });

  it("is made when the baseline's file is missing", async () => {
    const services = await createOnboardedServices();
    const { spotId } = await seedSpot(services, { photos: [{}] });
    const [baseline] = await loadPhotos(services, spotId);
    await services.fileStore.deleteFile(baseline.filePath);
    renderApp(services);
    await openCapture();

    await takePhoto();

    expect(screen.getByText("The baseline's file is missing")).toBeOnTheScreen();
    expect(queryOffer()).not.toBeChecked();
  });

  it("is not made for an ordinary follow-up", async () => {
    await launchCapture({ spot: { photos: [{}] } });

    await takePhoto();

    expect(queryOffer()).toBeNull();
  });
});

it("proposes the date in a file's name", async () => {
  const { services } = await launchCapture();
  services.photoPicker.queuePhoto(await renderSkinJpeg(), undefined, "IMG-20240203-WA0001.jpg");

  await pressButton("Choose from photos");

  expect(await screen.findByRole("button", { name: "Date taken, Feb 3, 2024" })).toBeOnTheScreen();
  expect(screen.getByText(/^From the file's name/)).toBeOnTheScreen();
});

it.each([
  [{ exposure: 0.08 }, /^Too dark/],
  [{ blur: 0.02 }, /^Blurry/],
])("names the problem of an import that precedes the baseline: %j", async (scene, text) => {
  const { services } = await launchCapture({ spot: { photos: [{}] } });

  await importPhoto(services, await renderSkinJpeg(scene), OLD_EXIF_DATE);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
