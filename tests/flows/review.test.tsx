import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchCapture, pressShutter } from "@tests/setup/captureSteps";
import { applyEditor, openEditor } from "@tests/setup/editorSteps";
import { renderApp } from "@tests/setup/renderApp";
import {
  createSpotInForm,
  loadPhotos,
  readMetric,
  saveReviewedPhoto,
  takePhoto,
  waitForMeasurement,
} from "@tests/setup/reviewSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";
import * as Haptics from "expo-haptics";

import { usePhotoDraft } from "@/hooks/review/usePhotoDraft";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

async function launchReview(setup?: Parameters<typeof launchCapture>[0]) {
  // Without live hints, the only images and writes are Review's.
  const context = await launchCapture({ ...setup, settings: { isLiveHintsEnabled: false } });
  await takePhoto();
  return context;
}

describe("results", () => {
  it("shows the photo with a progress state, and disables Save, while it measures", async () => {
    const { services } = await launchCapture();
    jest.spyOn(services.imageProcessor, "encodeJpeg").mockReturnValue(new Promise(() => {}));

    await pressShutter();

    expect(await screen.findByRole("img", { name: "Your new photo" })).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Measuring…" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("says that a first photo becomes the baseline, and shows no change", async () => {
    await launchReview();

    expect(screen.getByText("First photo, nothing to compare yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Area, / })).toBeNull();
  });

  it("says when a first photo's skin has too little pattern", async () => {
    await launchReview({ scene: { hasSkinFeatures: false } });

    expect(screen.getByText("Little pattern on this skin")).toBeOnTheScreen();
  });

  it("shows a follow-up's metrics and that its distance was checked", async () => {
    await launchReview({ spot: { photos: [{}, {}] }, scene: { noiseSeed: 2 } });

    expect(Math.abs(readMetric("Area"))).toBeLessThan(3);
    expect(readMetric("Color diff.")).toBeLessThan(2);
    expect(readMetric("Confidence")).toBeGreaterThan(50);
    expect(readMetric("Comparability")).toBeGreaterThan(90);
    expect(screen.getByRole("button", { name: "Border, Stable" })).toBeOnTheScreen();
    expect(screen.getByText("Distance and light were checked.")).toBeOnTheScreen();
  });

  it("advises saving a photo that shows a change before taking another", async () => {
    await launchReview({ spot: { photos: [{}] }, scene: { areaGrowthPct: 25 } });

    expect(screen.getByText(/^Save this photo, then take another to confirm/)).toBeOnTheScreen();
  });

  it("gives the cause and no area for an unavailable photo", async () => {
    await launchReview({ spot: { photos: [{}] }, scene: { exposure: 0.08 } });

    expect(screen.getByText("Too dark: retake it near a window.")).toBeOnTheScreen();
    expect(readMetric("Area")).toBeNaN();
  });
});

describe("Save", () => {
  it("stores the note and the symptoms", async () => {
    const { services, spotId } = await launchReview();
    fireEvent.changeText(screen.getByLabelText("Note"), "After the beach");
    fireEvent.press(screen.getByRole("checkbox", { name: "Itchy" }));

    await saveReviewedPhoto();

    const { photos, symptoms } = await loadSpotDetail(services, spotId);
    expect(photos).toMatchObject([{ note: "After the beach", source: "camera" }]);
    expect(symptoms).toMatchObject([{ kind: "itchy", photoId: photos[0].id }]);
  });

  it("refuses a note over 1,000 characters", async () => {
    const { services, spotId } = await launchReview();
    fireEvent.changeText(screen.getByLabelText("Note"), "x".repeat(1001));

    await pressButton("Save");

    expect(await screen.findByText("Use 1,000 characters or fewer.")).toBeOnTheScreen();
    expect(await loadPhotos(services, spotId)).toEqual([]);
  });

  it("acts once, with one haptic, on a double tap", async () => {
    const { services, spotId } = await launchReview();
    const playSuccess = jest.spyOn(Haptics, "notificationAsync").mockClear();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole("button", { name: "Add follow-up" });
    expect(await loadPhotos(services, spotId)).toHaveLength(1);
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  it("stores a photo without a spot as unavailable", async () => {
    const { services, spotId } = await launchReview({
      scene: { hasSpot: false, hasSkinFeatures: false },
    });

    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { attention: { level: "unavailable" } },
    ]);
  });

  it("leaves only Spot detail above the tabs for a new spot", async () => {
    renderApp(await createOnboardedServices());
    await createSpotInForm("Off");
    await takePhoto();
    await saveReviewedPhoto();

    await pressButton("Back");

    expect(await findSpotRow()).toBeOnTheScreen();
  });

  it("releases every image", async () => {
    const { services } = await launchReview({ spot: { photos: [{}] } });

    await saveReviewedPhoto();

    await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
    expect(usePhotoDraft.getState().draft).toBeNull();
  });
});

describe("a full disk", () => {
  it.each([
    ["a first photo", []],
    ["a follow-up", [{}]],
  ])("keeps %s that could not be measured until Retry succeeds", async (_name, photos) => {
    const { services, spotId } = await launchCapture({ spot: { photos } });
    services.disk.isFull = true;
    await pressShutter();
    await screen.findByRole("button", { name: "Retry" });
    expect(screen.getByText("Not enough space")).toBeOnTheScreen();

    services.disk.isFull = false;
    await pressButton("Retry");
    await waitForMeasurement();
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toHaveLength(photos.length + 1);
  });

  it("keeps a photo and its note that could not be saved until Retry succeeds", async () => {
    const { services, spotId } = await launchReview();
    fireEvent.changeText(screen.getByLabelText("Note"), "Keep this");
    services.disk.isFull = true;
    await pressButton("Save");
    await screen.findByText("Not enough space");

    services.disk.isFull = false;
    await pressButton("Retry");

    await screen.findByRole("button", { name: "Add follow-up" });
    expect(await loadPhotos(services, spotId)).toMatchObject([{ note: "Keep this" }]);
  });
});

it("drops the error of a failed save once an edit is measured", async () => {
  const { services } = await launchReview();
  services.disk.isFull = true;
  await pressButton("Save");
  await screen.findByText("Not enough space");

  services.disk.isFull = false;
  await openEditor("Crop");
  await pressButton("Rotate");
  await applyEditor();

  expect(screen.queryByText("Not enough space")).toBeNull();
});

describe("leaving", () => {
  it("returns to the camera on Retake and releases the photo", async () => {
    const { services } = await launchReview();

    await pressButton("Retake");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
    expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0);
  });

  it("asks before Retake discards a typed note", async () => {
    await launchReview();
    fireEvent.changeText(screen.getByLabelText("Note"), "Keep this");

    await pressButton("Retake");
    await pressButton("Keep editing");

    expect(await screen.findByDisplayValue("Keep this")).toBeOnTheScreen();
  });

  it("keeps the photo while a tapped reminder leads to a photo of another spot", async () => {
    const { services, spotId } = await launchReview();
    const otherSpot = await seedSpot(services, { label: "Wrist mole" });
    services.camera.scene = { exposure: 0.08 };
    act(() => services.reminderScheduler.tapReminder(otherSpot.spotId));
    await pressButton("Take first photo");
    await takePhoto();
    await saveReviewedPhoto();

    await pressButton("Back");
    await openEditor("Crop");
    await pressButton("Rotate");
    await applyEditor();
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { attention: { status: "baselineOnly" } },
    ]);
  });

  it("asks before Close discards the photo", async () => {
    const { services, spotId } = await launchReview();

    await pressButton("Close");
    await pressButton("Discard");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
    expect(await loadPhotos(services, spotId)).toEqual([]);
  });
});
