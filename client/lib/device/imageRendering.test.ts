import { createImageRef, manipulator, resetManipulator } from "@tests/device/fakeImageManipulator";
import fc from "fast-check";

import { getResizeSteps, renderTransformedImage } from "./imageRendering";

jest.mock("expo-image-manipulator", () => jest.requireActual("@tests/device/fakeImageManipulator"));

beforeEach(resetManipulator);

describe("getResizeSteps", () => {
  const sideArbitrary = fc.integer({ min: 1, max: 4096 });

  it("ends at outputWidth and never shrinks by more than 2 in one step", () => {
    fc.assert(
      fc.property(sideArbitrary, sideArbitrary, (inputWidth, outputWidth) => {
        const steps = getResizeSteps({ width: inputWidth, height: inputWidth }, outputWidth);
        const widths = [inputWidth, ...steps.map((step) => step.width)];

        expect(widths.at(-1)).toBe(outputWidth);
        expect(steps.every((step, index) => widths[index] <= 2 * step.width)).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it("keeps the aspect ratio in whole pixels", () => {
    expect(getResizeSteps({ width: 1000, height: 667 }, 300)).toEqual([
      { width: 600, height: 400 },
      { width: 300, height: 200 },
    ]);
  });

  it("returns no step when the width does not change", () => {
    expect(getResizeSteps({ width: 256, height: 256 }, 256)).toEqual([]);
  });
});

describe("renderTransformedImage", () => {
  it("rotates, crops in rotated pixels and then resizes", async () => {
    await renderTransformedImage(createImageRef({ width: 4000, height: 3000 }) as never, {
      rotationDegrees: 90,
      crop: { x: 0, y: 1000, width: 3000, height: 3000 },
      outputWidth: 1024,
    });

    expect(manipulator.steps).toEqual([
      ["rotate", 90],
      ["crop", { originX: 0, originY: 1000, width: 3000, height: 3000 }],
      ["resize", { width: 2048, height: 2048 }],
      ["resize", { width: 1024, height: 1024 }],
    ]);
  });

  it("rounds a crop and moves it inside the image", async () => {
    await renderTransformedImage(createImageRef({ width: 400, height: 300 }) as never, {
      crop: { x: 200.5, y: -0.7, width: 199.5, height: 199.5 },
    });

    expect(manipulator.steps).toEqual([
      ["crop", { originX: 200, originY: 0, width: 200, height: 200 }],
    ]);
  });
});
