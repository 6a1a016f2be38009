import { fireEvent, screen } from "@testing-library/react-native";
import { launchCapture } from "@tests/setup/captureSteps";
import {
  applyEditor,
  dragInFrame,
  openEditor,
  pinchFrame,
  tapFrame,
} from "@tests/setup/editorSteps";
import { loadPhotos, readMetric, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { selectOption } from "@tests/setup/selectOption";
import { pressButton } from "@tests/setup/spotSteps";

const SPOT_DIAMETER_MM = 6;
const FRAME_WIDTH_MM = 70;
const COIN_SCENE = {
  frameWidthMm: FRAME_WIDTH_MM,
  coin: { metal: "silver", diameterMm: 24.26, centerMm: [21, 0] },
};
const COIN_CENTER = [0.8, 0.5];

function expectWithin5Percent(actual, expected) {
  expect(Math.abs(actual / expected - 1)).toBeLessThan(0.05);
}

async function launchScaleEditor(setup = {}) {
  const context = await launchCapture(setup);
  await takePhoto();
  await openEditor("Add scale");
  return context;
}

async function markQuarter() {
  selectOption("Which coin", "Quarter");
  await tapFrame(COIN_CENTER);
  await screen.findByText(/^Check that the circle follows/);
  await applyEditor();
}

/** Marks half of the frame's width. */
async function markRuler(lengthText) {
  fireEvent.press(screen.getByRole("tab", { name: "Ruler" }));
  fireEvent.changeText(await screen.findByLabelText(/^Length between the points/), lengthText);
  await tapFrame([0.25, 0.8]);
  await tapFrame([0.75, 0.8]);
}

async function saveAndLoadPhotos({ services, spotId }) {
  await saveReviewedPhoto();
  return loadPhotos(services, spotId);
}

describe("coin", () => {
  it("gives the spot's diameter and a scale bar from one tap outside the crop", async () => {
    await launchScaleEditor({ scene: COIN_SCENE });

    await markQuarter();

    expectWithin5Percent(readMetric("Size"), SPOT_DIAMETER_MM);
    expect(screen.getByRole("img", { name: /^Scale bar, / })).toBeOnTheScreen();
  });

  it("is needed only in the first photo", async () => {
    const context = await launchScaleEditor({ scene: COIN_SCENE });
    await markQuarter();
    await saveReviewedPhoto();
    context.services.camera.scene = { frameWidthMm: 62, noiseSeed: 2 };

    await pressButton("Add follow-up");
    await takePhoto();

    expectWithin5Percent(readMetric("Size"), SPOT_DIAMETER_MM);
  });

  it("is needed only in a later photo", async () => {
    const context = await launchScaleEditor({
      spot: { photos: [{ scene: { frameWidthMm: 25 }, cropFraction: 0.4 }] },
      scene: COIN_SCENE,
    });

    await markQuarter();

    const [baseline] = await saveAndLoadPhotos(context);
    expectWithin5Percent(baseline.values.size, SPOT_DIAMETER_MM);
  });

  it("gives a size for a follow-up from farther away", async () => {
    await launchScaleEditor({ spot: { photos: [{}] }, scene: COIN_SCENE });

    await markQuarter();

    expectWithin5Percent(readMetric("Size"), SPOT_DIAMETER_MM);
    expect(screen.queryByText("Does not match the baseline")).toBeNull();
  });

  it("keeps its scale through a later crop and rotation", async () => {
    await launchScaleEditor({ scene: COIN_SCENE });
    await markQuarter();

    await openEditor("Crop");
    await pinchFrame(0.7);
    await pressButton("Rotate");
    await applyEditor();

    expectWithin5Percent(readMetric("Size"), SPOT_DIAMETER_MM);
  });

  it("must be chosen", async () => {
    await launchScaleEditor();
    await pressButton("Place the circle myself");

    await pressButton("Done");

    expect(await screen.findByText("Choose the coin in the photo.")).toBeOnTheScreen();
  });

  it("gets a circle to drag when no edge is found", async () => {
    const context = await launchScaleEditor({ scene: { hasSpot: false, hasSkinFeatures: false } });
    selectOption("Currency", "Euro");
    selectOption("Which coin", "€2");
    await tapFrame([0.3, 0.3]);
    await screen.findByText(/^No coin's edge was found/);

    await dragInFrame([
      [0.3, 0.3],
      [0.4, 0.3],
    ]);
    await dragInFrame([
      [0.55, 0.3],
      [0.65, 0.3],
    ]);
    await applyEditor();

    const [{ sizeReference }] = await saveAndLoadPhotos(context);
    expect(sizeReference).toEqual({
      frameWidthMm: expect.closeTo(25.75 / 0.5),
      coin: { center: [expect.closeTo(0.4), expect.closeTo(0.3)], radius: expect.closeTo(0.25) },
    });
  });

  it("can be placed and adjusted with buttons alone", async () => {
    const context = await launchScaleEditor();
    selectOption("Which coin", "Quarter");

    await pressButton("Place the circle myself");
    await pressButton("Move up");
    await pressButton("Larger circle");
    await applyEditor();

    const [{ sizeReference }] = await saveAndLoadPhotos(context);
    expect(sizeReference.coin).toEqual({
      center: [expect.closeTo(0.5, 3), expect.closeTo(0.49, 3)],
      radius: expect.closeTo(0.153, 3),
    });
  });
});

describe("ruler", () => {
  it.each(["10.0", " 10,0 mm ", "1 cm"])("gives the spot's diameter from %j", async (text) => {
    await launchScaleEditor();

    await markRuler(text);
    await applyEditor();

    expectWithin5Percent(readMetric("Size"), SPOT_DIAMETER_MM);
  });

  it("refuses an implausible length with its cause", async () => {
    await launchScaleEditor();
    await markRuler("2");

    await pressButton("Done");

    expect(await screen.findByText(/only a few millimeters wide/)).toBeOnTheScreen();
  });

  it("moves a point that is dragged", async () => {
    const context = await launchScaleEditor();
    await markRuler("12");

    await dragInFrame([
      [0.75, 0.8],
      [0.85, 0.8],
    ]);
    await applyEditor();

    const [{ sizeReference }] = await saveAndLoadPhotos(context);
    expect(sizeReference).toEqual({ frameWidthMm: expect.closeTo(20), coin: null });
  });

  it("can be placed and adjusted with buttons alone", async () => {
    const context = await launchScaleEditor();
    fireEvent.press(screen.getByRole("tab", { name: "Ruler" }));
    fireEvent.changeText(await screen.findByLabelText(/^Length between the points/), "8.2");

    await pressButton("Place both points");
    fireEvent.press(screen.getByRole("radio", { name: "Point 2" }));
    await pressButton("Move right");
    await applyEditor();

    const [{ sizeReference }] = await saveAndLoadPhotos(context);
    expect(sizeReference.frameWidthMm).toBeCloseTo(20);
  });
});

it("removes a scale", async () => {
  const context = await launchScaleEditor();
  await markRuler("10");
  await applyEditor();

  await openEditor("Edit scale");
  await pressButton("Remove scale");

  expect(await saveAndLoadPhotos(context)).toMatchObject([{ sizeReference: null }]);
});
