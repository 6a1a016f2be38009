import fc from "fast-check";

import {
  DEFAULT_CAPTURE_SETTINGS,
  getCaptureSettings,
  getCropWindow,
  getNearestZoomStep,
} from "./cameraControls";

it.each([
  [0, "wide"],
  [0.2, "close"],
  [1, "closest"],
])("getNearestZoomStep(%d) returns %s", (cameraZoom, expectedStep) => {
  expect(getNearestZoomStep(cameraZoom)).toBe(expectedStep);
});

describe("getCaptureSettings", () => {
  const baseline = { ...DEFAULT_CAPTURE_SETTINGS, isTorchOn: true, cropFraction: 0.4 };

  it("returns the defaults without a baseline", () => {
    expect(getCaptureSettings(null, {})).toEqual(DEFAULT_CAPTURE_SETTINGS);
  });

  it("keeps the baseline's values that did not change", () => {
    expect(getCaptureSettings(baseline, { cameraZoom: 0 })).toEqual({ ...baseline, cameraZoom: 0 });
  });

  it("turns the torch off for the front camera", () => {
    expect(getCaptureSettings(baseline, { cameraFacing: "front" }).isTorchOn).toBe(false);
  });

  it("omits the other fields of a baseline photo", () => {
    const photo = { ...baseline, note: "Itchy" };

    expect(getCaptureSettings(photo, {})).toEqual(baseline);
  });
});

describe("getCropWindow", () => {
  it("returns the centered half for cropFraction=0.5", () => {
    expect(getCropWindow(400, 0.5)).toEqual({ x: 100, y: 100, width: 200, height: 200 });
  });

  it("returns a non-empty window inside any frame", () => {
    const frameSides = fc.integer({ min: 1, max: 4096 });
    const cropFractions = fc.double({ min: 0, max: 1, minExcluded: true, noNaN: true });

    fc.assert(
      fc.property(frameSides, cropFractions, (frameSide, cropFraction) => {
        const { x, width } = getCropWindow(frameSide, cropFraction);
        return x >= 0 && width >= 1 && x + width <= frameSide;
      }),
      { seed: 1 },
    );
  });
});
