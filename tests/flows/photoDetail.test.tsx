import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { dragInFrame, getCirclePoints, openEditor } from "@tests/setup/editorSteps";
import { pickDateTime } from "@tests/setup/fakeViews";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, type PhotoSeed, seedSpot } from "@tests/setup/seedData";
import { selectOption } from "@tests/setup/selectOption";
import { getTimelinePhotos, openSpot, pressButton } from "@tests/setup/spotSteps";
import { addHours } from "date-fns";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";

const GROWN_PHOTO = { scene: { areaGrowthPct: 30 } };

async function openPhoto(title: "Baseline" | "Latest", photos: PhotoSeed[]) {
  const services = await createOnboardedServices();
  const { spotId, photoIds } = await seedSpot(services, { photos });
  renderApp(services);
  await openSpot();
  await pressButton(new RegExp(`^${title} photo, `));
  await screen.findByLabelText("Note");
  return { services, spotId, photoIds };
}

async function chooseDate(date: Date) {
  await pressButton(/^Date taken, /);
  await pickDateTime(date);
  if (Platform.OS === "ios") await pressButton("Done");
}

async function saveChanges() {
  await pressButton("Save changes");
  await screen.findByText("Changes saved");
}

async function waitForSpotDetail() {
  await screen.findByRole("button", { name: "More actions" });
}

describe("viewer", () => {
  it("hides the outline when its switch is turned off", async () => {
    await openPhoto("Baseline", [{}]);
    expect(screen.getByRole("img", { name: "Outline of the spot" })).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("switch", { name: "Outline" }));

    expect(screen.queryByRole("img", { name: "Outline of the spot" })).not.toBeOnTheScreen();
  });

  it("shows a scale bar and the size of a photo with a size reference", async () => {
    await openPhoto("Baseline", [{ sizeReference: { frameWidthMm: 20, coin: null } }]);

    expect(screen.getByRole("img", { name: "Scale bar, 5 mm" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Size, [56]\.\d mm$/ })).toBeOnTheScreen();
  });

  it("shows no area for an unusable photo", async () => {
    await openPhoto("Latest", [{}, { scene: { exposure: 0.05 } }]);

    expect(screen.getByRole("button", { name: "Area, –" })).toBeOnTheScreen();
  });
});

describe("time", () => {
  it("turns to the earlier photo on a swipe to the right", async () => {
    await openPhoto("Latest", [{ note: "First" }, { note: "Second" }]);

    await act(async () => {
      fireGestureHandler(getByGestureTestId("photo-swipe"), [{ translationX: 200, velocityX: 0 }]);
    });

    expect(await screen.findByDisplayValue("First")).toBeOnTheScreen();
  });

  it("asks before another photo replaces an unsaved note", async () => {
    await openPhoto("Latest", [{}, {}]);
    fireEvent.changeText(screen.getByLabelText("Note"), "Draft");

    await pressButton("Earlier photo");
    await pressButton("Discard");

    await screen.findByRole("button", { name: "Earlier photo", disabled: true });
    expect(screen.queryByDisplayValue("Draft")).toBeNull();
  });
});

it("shares the photo", async () => {
  const { services } = await openPhoto("Baseline", [{}]);

  await pressButton("Share photo");

  await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ kind: "jpeg" }]));
});

it("makes a photo without a spot usable through the offered trace", async () => {
  const { services, spotId } = await openPhoto("Baseline", [{ scene: { hasSpot: false } }]);

  await openEditor("Trace the outline");
  await dragInFrame(getCirclePoints([0.5, 0.5], 0.15));
  await screen.findByText("Traced by you");
  await pressButton("Done");

  await screen.findByRole("button", { name: "Add scale" });
  expect((await loadSpotDetail(services, spotId)).urgency).toBe("baselineOnly");
  await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
});

it("offers a choice between scales that disagree", async () => {
  const photos = [20, 27].map((frameWidthMm) => ({ sizeReference: { frameWidthMm, coin: null } }));
  await openPhoto("Latest", photos);

  await pressButton(/^[56]\.\d mm, from /);

  expect(await screen.findByRole("button", { name: /^Size, [56]\.\d mm$/ })).toBeOnTheScreen();
});

it("moves a photo to a new spot after naming the warning that goes with it", async () => {
  const { services } = await openPhoto("Latest", [{}, GROWN_PHOTO]);

  await pressButton("Move to another spot");
  await pressButton("New spot");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Wrist");
  selectOption("Body area", "Upper back");
  await pressButton("Save");
  await screen.findByText(/This removes the Elevated warning/);
  await pressButton("Move");

  await screen.findByText("Photo moved");
  expect(await listSpots(services)).toMatchObject([{ photoCount: 1 }, { photoCount: 1 }]);
});

describe("editing", () => {
  it("shows a saved note in the timeline", async () => {
    await openPhoto("Baseline", [{}]);

    fireEvent.changeText(screen.getByLabelText("Note"), "After the beach");
    await saveChanges();
    await pressButton("Back");
    await waitForSpotDetail();

    expect(screen.getByText("After the beach")).toBeOnTheScreen();
  });

  it("moves the reminder with the date", async () => {
    const { services } = await openPhoto("Baseline", [{}]);

    await chooseDate(new Date(2027, 2, 1, 12));
    await saveChanges();

    const [reminder] = await services.reminderScheduler.listReminders();
    expect(reminder.fireAt).toEqual(new Date(2027, 5, 1, 19));
  });

  it("limits a later time of today to the current time", async () => {
    const { services, spotId } = await openPhoto("Baseline", [{}]);

    await chooseDate(addHours(TEST_NOW, 3));
    await saveChanges();

    expect((await loadSpotDetail(services, spotId)).photos[0].takenAt).toEqual(TEST_NOW);
  });

  it("asks before leaving an unsaved note", async () => {
    await openPhoto("Baseline", [{}]);
    fireEvent.changeText(screen.getByLabelText("Note"), "Draft");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Set as baseline", () => {
  it("restarts the comparison and notes the earlier photo", async () => {
    await openPhoto("Latest", [{}, GROWN_PHOTO]);

    await pressButton("Set as baseline");
    await pressButton("Set baseline");
    await screen.findByText("Baseline changed");
    await pressButton("Back");

    expect(await screen.findByText(/^1 photo came before the baseline/)).toBeOnTheScreen();
    expect(
      screen.getByText("Dapple measures change, so the level is unavailable until a second photo."),
    ).toBeOnTheScreen();
  });

  it("changes nothing on Cancel", async () => {
    const { services, spotId, photoIds } = await openPhoto("Latest", [{}, {}]);

    await pressButton("Set as baseline");
    await pressButton("Cancel");

    expect((await loadSpotDetail(services, spotId)).baseline?.id).toBe(photoIds[0]);
  });

  it("warns about an unusable photo", async () => {
    await openPhoto("Latest", [{}, { scene: { exposure: 0.05 } }]);

    await pressButton("Set as baseline");

    expect(await screen.findByText(/That photo is unclear/)).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  it("names the photo that replaces a deleted baseline", async () => {
    await openPhoto("Baseline", [{}, {}, {}]);

    await pressButton("Delete photo");

    expect(await screen.findByText(/^The photo of Jan 10, 2027 becomes/)).toBeOnTheScreen();
  });

  it("recalculates against the earliest remaining photo after deleting the baseline", async () => {
    await openPhoto("Baseline", [{}, GROWN_PHOTO, GROWN_PHOTO]);

    await pressButton("Delete photo");
    await pressButton("Delete");
    await waitForSpotDetail();

    expect(
      await screen.findByRole("button", { name: "Baseline photo, Jan 10, 2027" }),
    ).toBeOnTheScreen();
    expect(screen.getByText("No change measured in these photos.")).toBeOnTheScreen();
  });

  it("offers a first photo after deleting the only one", async () => {
    await openPhoto("Baseline", [{}]);

    await pressButton("Delete photo");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: "Take first photo" })).toBeEnabled();
    expect(getTimelinePhotos()).toEqual([]);
  });
});
