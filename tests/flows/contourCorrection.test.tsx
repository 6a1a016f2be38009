import { screen } from "@testing-library/react-native";
import { launchCapture } from "@tests/setup/captureSteps";
import {
  applyEditor,
  dragInFrame,
  getCirclePoints,
  openEditor,
  pinchFrame,
  tapFrame,
} from "@tests/setup/editorSteps";
import { loadPhotos, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { pressButton } from "@tests/setup/spotSteps";

import { getCentroid } from "@/lib/geometry/polygon";

/** In the default 20 mm frame, the neighbor's center is at [0.8, 0.7]. */
const NEIGHBOR_SCENE = { neighborSpot: { centerMm: [6, 4], diameterMm: 3 } };

async function launchContourEditor(setup = {}) {
  const context = await launchCapture(setup);
  await takePhoto();
  await openEditor("Outline");
  return context;
}

async function saveAndLoadMeasurement({ services, spotId }) {
  await saveReviewedPhoto();
  return (await loadPhotos(services, spotId)).at(-1).measurement;
}

async function traceCircle(center, radius) {
  await dragInFrame(getCirclePoints(center, radius));
  await screen.findByText("Traced by you");
}

function createPointMatcher([x, y]) {
  return [expect.closeTo(x, 1), expect.closeTo(y, 1)];
}

describe("tap", () => {
  it("selects the tapped spot", async () => {
    const context = await launchContourEditor({ scene: NEIGHBOR_SCENE });

    await tapFrame([0.8, 0.7]);
    await screen.findByText(/^Found where you tapped/);
    await applyEditor();

    const { contour, seedPoint } = await saveAndLoadMeasurement(context);
    expect(seedPoint).toEqual(createPointMatcher([0.8, 0.7]));
    expect(getCentroid(contour)).toEqual(createPointMatcher([0.8, 0.7]));
  });

  it("suggests tracing, and keeps an outline, once no other candidate is left", async () => {
    await launchContourEditor();

    for (let tapCount = 0; tapCount < 6 && !screen.queryByText(/^No other outline/); tapCount++) {
      await tapFrame([0.5, 0.5]);
      await screen.findByText(/^Found /);
    }

    expect(screen.getByText(/^No other outline was found there. Trace/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeEnabled();
  });

  it("has an equivalent in the arrow buttons", async () => {
    const context = await launchContourEditor({ scene: NEIGHBOR_SCENE });

    for (const direction of ["right", "right", "right", "right", "down", "down"]) {
      await pressButton(`Move ${direction}`);
    }
    await applyEditor();

    const { contour } = await saveAndLoadMeasurement(context);
    expect(getCentroid(contour)).toEqual(createPointMatcher([0.8, 0.7]));
  });

  it("keeps its spot through a later rotation", async () => {
    const context = await launchContourEditor({ scene: NEIGHBOR_SCENE });
    await tapFrame([0.8, 0.7]);
    await applyEditor();

    await openEditor("Crop");
    await pressButton("Rotate");
    await applyEditor();

    const { contour } = await saveAndLoadMeasurement(context);
    expect(getCentroid(contour)).toEqual(createPointMatcher([0.3, 0.8]));
  });
});

describe("trace", () => {
  it("makes a photo without a detectable spot usable", async () => {
    const { services, spotId } = await launchContourEditor({ scene: { hasSpot: false } });

    await traceCircle([0.5, 0.5], 0.15);
    await applyEditor();
    await saveReviewedPhoto();

    expect(await loadPhotos(services, spotId)).toMatchObject([
      { attention: { status: "baselineOnly" }, measurement: { isTraced: true } },
    ]);
  });

  it("is named in place of the confidence and beside the area change", async () => {
    await launchContourEditor({ spot: { photos: [{}] } });

    await traceCircle([0.5, 0.5], 0.2);
    await applyEditor();

    expect(screen.getByText("Traced by you")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Confidence, / })).toBeNull();
    expect(screen.getByText(/larger than in the baseline \(traced by you\)/)).toBeOnTheScreen();
  });

  it("is stored at the photo's scale when drawn in a zoomed view", async () => {
    const context = await launchContourEditor();

    await pinchFrame(2);
    await traceCircle([0.5, 0.5], 0.3);
    await applyEditor();

    expect((await saveAndLoadMeasurement(context)).areaRatio).toBeCloseTo(Math.PI * 0.15 ** 2);
  });

  it("covers the same skin after a later crop", async () => {
    const context = await launchContourEditor();
    await traceCircle([0.5, 0.5], 0.15);
    await applyEditor();

    await openEditor("Crop");
    await pinchFrame(2);
    await applyEditor();

    expect((await saveAndLoadMeasurement(context)).areaRatio).toBeCloseTo(Math.PI * 0.3 ** 2);
  });

  it("is set aside, with a notice, by a crop that cuts it", async () => {
    const context = await launchContourEditor();
    await traceCircle([0.5, 0.5], 0.3);
    await applyEditor();

    await openEditor("Crop");
    await pinchFrame(2);
    await applyEditor();

    expect(screen.getByText(/^Your outline is outside this crop/)).toBeOnTheScreen();
    expect((await saveAndLoadMeasurement(context)).isTraced).toBe(false);
  });

  it("is refused when it is one curved swipe, and the outline stays", async () => {
    await launchContourEditor();

    await dragInFrame(getCirclePoints([0.5, 0.5], 0.2).slice(0, 16));

    expect(await screen.findByText(/^That line does not go around anything/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Found automatically/)).toBeOnTheScreen();
  });

  it("is abandoned when a second finger lands", async () => {
    const context = await launchContourEditor();
    const points = getCirclePoints([0.5, 0.5], 0.2);

    await dragInFrame(
      points,
      points.map((_point, index) => (index < 24 ? 1 : 2)),
    );
    await applyEditor();

    expect((await saveAndLoadMeasurement(context)).isTraced).toBe(false);
  });

  it("has an equivalent in the resize buttons", async () => {
    const context = await launchContourEditor({ spot: { photos: [{}] } });

    await pressButton("Larger outline");
    await pressButton("Larger outline");
    await applyEditor();
    await saveReviewedPhoto();

    const [, photo] = await loadPhotos(context.services, context.spotId);
    expect(photo.measurement.isTraced).toBe(true);
    expect(photo.comparison.relativeAreaPct).toBeGreaterThan(5);
  });
});

it("returns to the automatic outline", async () => {
  const context = await launchContourEditor();
  await traceCircle([0.5, 0.5], 0.2);
  await applyEditor();

  await openEditor("Outline");
  await pressButton("Back to automatic");
  await applyEditor();

  expect(await saveAndLoadMeasurement(context)).toMatchObject({ isTraced: false, seedPoint: null });
});

it("keeps a trace when the user declines to close its editor", async () => {
  await launchContourEditor();
  await traceCircle([0.5, 0.5], 0.2);

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(await screen.findByText("Traced by you")).toBeOnTheScreen();
});

it("discards a correction on a confirmed Cancel", async () => {
  const context = await launchContourEditor();
  await traceCircle([0.5, 0.5], 0.2);

  await pressButton("Cancel");
  await pressButton("Discard");

  expect((await saveAndLoadMeasurement(context)).isTraced).toBe(false);
});
