import { renderSkin } from "@dev/syntheticSkin";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchCapture, openCapture } from "@tests/setup/captureSteps";
import { applyEditor, dragInFrame, openEditor, pinchFrame } from "@tests/setup/editorSteps";
import { renderApp } from "@tests/setup/renderApp";
import {
  importPhoto,
  loadPhotos,
  saveReviewedPhoto,
  takePhoto,
  waitForMeasurement,
} from "@tests/setup/reviewSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { openPixels } from "@tests/setup/sharpImageProcessor";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { pressButton } from "@tests/setup/spotSteps";
import { DeviceEventEmitter, Platform } from "react-native";

import { getCentroid } from "@/lib/geometry/polygon";

const EXIF_DATE = "2027:03:09 10:00:00";

async function saveAndLoadPhoto({ services, spotId }) {
  await saveReviewedPhoto();
  return (await loadPhotos(services, spotId)).at(-1);
}

async function launchCropEditor(scene = {}) {
  const context = await launchCapture({ scene });
  await takePhoto();
  await openEditor("Crop");
  return context;
}

it("suggests no crop for an aligned follow-up whose spot has shrunk", async () => {
  await launchCapture({ spot: { photos: [{}] }, scene: { areaGrowthPct: -75 } });

  await takePhoto();

  expect(screen.getByText(/smaller than in the baseline/)).toBeOnTheScreen();
  expect(screen.queryByText("Does not match the baseline")).toBeNull();
});

describe("initial crop", () => {
  it("is fitted to the spot of a first photo", async () => {
    const context = await launchCapture({ scene: { frameWidthMm: 45, offset: [0.08, 0] } });

    await takePhoto();

    const { cropFraction, measurement } = await saveAndLoadPhoto(context);
    expect(cropFraction).toBeLessThan(0.6);
    expect(measurement.centerOffset).toBeLessThan(0.03);
  });

  it("repeats the baseline's fraction for a follow-up, whatever the spot's size", async () => {
    const context = await launchCapture({
      spot: { photos: [{ cropFraction: 0.5 }] },
      scene: { frameWidthMm: 40, areaGrowthPct: 100 },
    });

    await takePhoto();

    expect((await saveAndLoadPhoto(context)).cropFraction).toBe(0.5);
  });

  it.each([
    ["library", 0.5],
    ["camera", 1],
  ])(
    "of an unaligned import after a %s baseline has fraction %d",
    async (source, expectedFraction) => {
      const context = await launchCapture({ spot: { photos: [{ source, cropFraction: 0.5 }] } });

      await importPhoto(
        context.services,
        await renderSkinJpeg({ seed: 7, frameWidthMm: 30 }),
        EXIF_DATE,
      );

      expect((await saveAndLoadPhoto(context)).cropFraction).toBe(expectedFraction);
    },
  );
});

describe("editor", () => {
  it("stores the fraction of a pinch", async () => {
    const context = await launchCropEditor();

    await pinchFrame(2);
    await applyEditor();

    expect((await saveAndLoadPhoto(context)).cropFraction).toBeCloseTo(0.5);
  });

  it("pans a landscape import that was rotated", async () => {
    const context = await launchCapture();
    const pixels = renderSkin({ frameWidthMm: 30, offset: [0.1, 0] }, 600, 400);
    await importPhoto(context.services, await openPixels(pixels).jpeg().toBuffer(), EXIF_DATE);
    await openEditor("Crop");

    await pressButton("Rotate");
    await dragInFrame([
      [0.5, 0.5],
      [0.5, 0.37],
    ]);
    await applyEditor();

    expect((await saveAndLoadPhoto(context)).measurement.centerOffset).toBeLessThan(0.02);
  });

  it("rotates clockwise", async () => {
    const context = await launchCropEditor({ offset: [0.15, 0] });

    await pressButton("Rotate");
    await applyEditor();

    const { measurement } = await saveAndLoadPhoto(context);
    expect(getCentroid(measurement.contour)).toEqual([
      expect.closeTo(0.5, 1),
      expect.closeTo(0.65, 1),
    ]);
  });

  it("zooms and moves with buttons", async () => {
    const context = await launchCropEditor();

    await pressButton("Zoom in");
    await pressButton("Move left");
    await applyEditor();

    const { cropFraction, measurement } = await saveAndLoadPhoto(context);
    expect(cropFraction).toBeCloseTo(1 / 1.2);
    expect(getCentroid(measurement.contour)[0]).toBeLessThan(0.47);
  });

  it("restores the initial crop on Reset", async () => {
    const context = await launchCropEditor();
    await pinchFrame(2);

    await pressButton("Reset");
    await applyEditor();

    expect((await saveAndLoadPhoto(context)).cropFraction).toBe(1);
  });

  it("cancels only the editor on going back", async () => {
    const context = await launchCropEditor();
    await pinchFrame(2);

    if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    else await pressButton("Close");
    await waitForMeasurement();

    expect(screen.queryByText("Discard this photo?")).toBeNull();
    expect((await saveAndLoadPhoto(context)).cropFraction).toBe(1);
  });
});

it("saves an unaligned photo and its note to the spot chosen under Wrong spot?", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}] });
  const { spotId } = await seedSpot(services, { label: "Wrist", photos: [{ scene: { seed: 7 } }] });
  services.camera.scene = { seed: 7, noiseSeed: 2 };
  renderApp(services);
  await openCapture();
  await takePhoto();
  fireEvent.changeText(screen.getByLabelText("Note"), "Keep this");

  await pressButton("Wrong spot?");
  await pressButton(/^Wrist, Spot 2/);
  await screen.findByText("Distance and light were checked.");
  await saveReviewedPhoto();

  expect(await loadPhotos(services, spotId)).toMatchObject([{}, { note: "Keep this" }]);
});
