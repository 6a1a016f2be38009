import { getGroundTruth } from "@dev/syntheticSkin";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { insertStubLocationPhoto } from "@tests/builders/stubSpots";
import {
  getShots,
  launchCapture,
  openCapture,
  pressShutter,
  toggleSwitch,
  waitForReview,
} from "@tests/setup/captureSteps";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { pressButton } from "@tests/setup/spotSteps";
import * as Haptics from "expo-haptics";

import { GUIDES } from "@/constants/text/guides";
import { PHOTO_IMPORT_TEXT } from "@/constants/text/photoImport";
import { usePhotoDraft } from "@/hooks/review/usePhotoDraft";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

const GHOST_LABEL = "Ghost of the baseline photo";

describe("shutter", () => {
  it("takes a first photo zoomed in, with the back camera", async () => {
    const { services } = await launchCapture();

    await pressShutter();
    await waitForReview();

    expect(getShots(services)).toMatchObject([{ zoom: 0.25, facing: "back", isTorchOn: false }]);
  });

  it("acts once on a double tap", async () => {
    const playImpact = jest.spyOn(Haptics, "impactAsync").mockClear();
    const { services } = await launchCapture();
    const shutter = await screen.findByRole("button", { name: "Take photo", disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await waitForReview();

    expect(getShots(services)).toHaveLength(1);
    expect(playImpact).toHaveBeenCalledTimes(1);
  });

  it("gives no haptic when no photo was taken", async () => {
    const { services } = await launchCapture();
    await screen.findByText("Ready");
    const playImpact = jest.spyOn(Haptics, "impactAsync").mockClear();
    services.camera.isFailing = true;

    await pressShutter();
    await screen.findByText("The camera did not respond");

    expect(playImpact).not.toHaveBeenCalled();
  });

  it("stores the chosen zoom and torch with the photo", async () => {
    const { services, spotId } = await launchCapture();
    fireEvent.press(await screen.findByRole("radio", { name: "Closest zoom" }));
    await toggleSwitch("Torch");

    await takePhoto();
    await saveReviewedPhoto();

    const { baseline } = await loadSpotDetail(services, spotId);
    expect(baseline).toMatchObject({ source: "camera", cameraZoom: 0.45, isTorchOn: true });
  });

  it("stays on Capture with the cause when the shot fails", async () => {
    const { services } = await launchCapture();
    await screen.findByText("Ready");
    services.camera.isFailing = true;

    await pressShutter();

    expect(await screen.findByText("The camera did not respond")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  it("releases a shot that arrives after Capture was closed", async () => {
    const { services } = await launchCapture({ settings: { isLiveHintsEnabled: false } });
    const shutter = await screen.findByRole("button", { name: "Take photo", disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(screen.getByRole("button", { name: "Close the camera" }));
    await screen.findByRole("button", { name: "Take first photo" });

    expect(getShots(services)).toHaveLength(1);
    await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
  });
});

describe("follow-up", () => {
  it("starts from the baseline's settings", async () => {
    const captureSettings = { cameraZoom: 0.45, isTorchOn: true, cropFraction: 0.6 };
    const { services } = await launchCapture({ spot: { photos: [captureSettings, {}] } });

    await pressShutter();
    await waitForReview();

    expect(getShots(services)).toMatchObject([{ zoom: 0.45, isTorchOn: true }]);
    expect(usePhotoDraft.getState().draft?.captureSettings).toMatchObject(captureSettings);
  });

  it("shows the ghost with its tip, also after a relaunch", async () => {
    const { services } = await launchCapture({ spot: { photos: [{}] } });
    await toggleSwitch("Ghost");
    await screen.findByRole("img", { name: GHOST_LABEL });

    await relaunchApp(services);
    await openCapture();

    expect(await screen.findByRole("img", { name: GHOST_LABEL })).toBeOnTheScreen();
    expect(screen.getByText(/Match the surrounding skin/)).toBeOnTheScreen();
  });

  it("rotates the ghost by a quarter turn", async () => {
    await launchCapture({ spot: { photos: [{}] }, settings: { overlayGhost: true } });

    await pressButton("Rotate the ghost");

    expect(await screen.findByRole("img", { name: GHOST_LABEL })).toHaveStyle({
      transform: [{ rotate: "90deg" }, { scaleX: 1 }],
    });
  });

  it("offers no ghost when the baseline's file is missing", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services, { photos: [{}] });
    for (const path of await services.fileStore.listFiles())
      await services.fileStore.deleteFile(path);
    renderApp(services);

    await openCapture();
    await screen.findByText("Ready");

    expect(screen.queryByRole("switch", { name: "Ghost" })).toBeNull();
  });

  it("enlarges the location photo", async () => {
    const services = await createOnboardedServices();
    const { spotId } = await seedSpot(services, { photos: [{}] });
    await insertStubLocationPhoto(services, spotId);
    renderApp(services);
    await openCapture();

    await pressButton("Show where this spot is");

    expect(await screen.findByRole("heading", { name: "Where this spot is" })).toBeOnTheScreen();
  });
});

describe("a 5 mm spot that fills 0.1% of the unzoomed frame", () => {
  // The fake camera shows `scene` at the default zoom, which magnifies twice.
  const scene = { spotDiameterMm: 5, frameWidthMm: 64 };

  it("points to the zoom, and at the last step to the crop", async () => {
    expect(getGroundTruth({ ...scene, frameWidthMm: 128 }).areaRatio).toBeCloseTo(0.001, 3);
    await launchCapture({ scene });
    expect(await screen.findByText("Move closer")).toBeOnTheScreen();
    expect(screen.getByText(/^Or zoom in/)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole("radio", { name: "Closest zoom" }));

    expect(await screen.findByText("Or take the photo, then crop it")).toBeOnTheScreen();
  });

  it("is measured in a cropped baseline, and is ready for a follow-up at that distance", async () => {
    const { services, spotId } = await launchCapture({ scene });

    await takePhoto();
    await saveReviewedPhoto();
    await pressButton("Add follow-up");

    expect(await screen.findByText("Ready")).toBeOnTheScreen();
    const { baseline } = await loadSpotDetail(services, spotId);
    expect(baseline?.measurement.areaRatio).toBeGreaterThan(0.02);
  });
});

it("opens the photo guide", async () => {
  await launchCapture();

  await pressButton("Photo tips");

  expect(await screen.findByText(GUIDES.photos.title)).toBeOnTheScreen();
});

describe("import", () => {
  it("releases the camera for an import of several photos", async () => {
    await launchCapture();

    await pressButton("Import several");

    expect(await screen.findByText(PHOTO_IMPORT_TEXT.emptyTitle)).toBeOnTheScreen();
    expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();
  });

  it("opens Review with the file's date", async () => {
    const { services } = await launchCapture();
    services.photoPicker.queuePhoto(await renderSkinJpeg(), "2026:05:01 10:00:00");

    await pressButton("Choose from photos");
    await waitForReview();

    const expectedDraft = { source: "library", takenAt: new Date(2026, 4, 1, 10) };
    expect(usePhotoDraft.getState().draft).toMatchObject(expectedDraft);
  });

  it("resumes the hints when the picker is cancelled", async () => {
    await launchCapture();

    await pressButton("Choose from photos");

    expect(await screen.findByText("Ready")).toBeOnTheScreen();
  });

  it.each([
    ["This image is too small", () => renderSkinJpeg({}, 128)],
    ["This image did not open", async () => Buffer.from("not an image")],
  ])("stays on Capture and says: %s", async (title, createFile) => {
    const { services } = await launchCapture();
    services.photoPicker.queuePhoto(await createFile());

    await pressButton("Choose from photos");

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });
});
