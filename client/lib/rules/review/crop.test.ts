import {
  createNumberArbitrary,
  createPointArbitrary,
  cropArbitrary,
  shotSizeArbitrary,
} from "@tests/builders/cropArbitraries";
import fc from "fast-check";

import { getPointDistance } from "@/lib/geometry/points";

import {
  clampCrop,
  getCropLimits,
  getCropRect,
  getViewportLimits,
  panCrop,
  rotateCrop,
  zoomCrop,
} from "./crop";
import { convertToCropPoint, convertToShotPoint } from "./shotCoordinates";

const UNLIMITED = { center: [0, 0], extent: [1e6, 1e6], minFraction: 0, maxFraction: 1e3 };
const cropPointArbitrary = createPointArbitrary(0, 1);

describe("clampCrop", () => {
  it("keeps every point of the crop inside a shot of any aspect ratio", () => {
    const property = fc.property(
      shotSizeArbitrary,
      cropArbitrary,
      cropPointArbitrary,
      (shot, crop, point) => {
        const limits = getCropLimits(shot);

        const [x, y] = convertToShotPoint(point, clampCrop(crop, limits));

        expect(Math.abs(x)).toBeLessThanOrEqual(limits.extent[0] / 2 + 1e-9);
        expect(Math.abs(y)).toBeLessThanOrEqual(limits.extent[1] / 2 + 1e-9);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it("keeps at least 200 px", () => {
    const crop = { center: [0, 0], fraction: 0.01, rotationDegrees: 0 };

    expect(clampCrop(crop, getCropLimits({ width: 4000, height: 2000 })).fraction).toBe(0.1);
  });

  it("centers a viewport on an axis that it exceeds", () => {
    const crop = { center: [0.9, 0.3], fraction: 1.5, rotationDegrees: 0 };

    expect(clampCrop(crop, getViewportLimits([0, 0], [2, 1])).center).toEqual([0.25, 0]);
  });
});

describe("panCrop", () => {
  it("keeps the skin under the finger at any rotation", () => {
    const property = fc.property(cropArbitrary, createPointArbitrary(-1, 1), (crop, offset) => {
      const [x, y] = convertToCropPoint(crop.center, panCrop(crop, offset, UNLIMITED));

      expect(getPointDistance([x - 0.5, y - 0.5], offset)).toBeCloseTo(0, 9);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("zoomCrop", () => {
  it("keeps the skin under the focal point", () => {
    const property = fc.property(
      cropArbitrary,
      createNumberArbitrary(0.2, 5),
      cropPointArbitrary,
      (crop, factor, focalPoint) => {
        const zoomedCrop = zoomCrop(crop, factor, focalPoint, UNLIMITED);

        const before = convertToShotPoint(focalPoint, crop);
        expect(getPointDistance(convertToShotPoint(focalPoint, zoomedCrop), before)).toBeCloseTo(
          0,
          9,
        );
        expect(zoomedCrop.fraction).toBeCloseTo(crop.fraction / factor, 9);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it("does not drift at the zoom limit", () => {
    const crop = { center: [0.125, 0], fraction: 0.25, rotationDegrees: 0 };

    expect(zoomCrop(crop, 2, [1, 1], getCropLimits({ width: 800, height: 800 }))).toEqual(crop);
  });
});

describe("rotateCrop", () => {
  it("returns to the start after four turns", () => {
    const property = fc.property(cropArbitrary, (crop) => {
      expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(crop))))).toEqual(crop);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("getCropRect", () => {
  it.each([
    [0, { x: 600, y: 0 }],
    [90, { x: 200, y: 600 }],
    [180, { x: 0, y: 200 }],
    [270, { x: 0, y: 0 }],
  ])("follows the top right corner through %d°", (rotationDegrees, expectedOrigin) => {
    const crop = { center: [0.75, -0.25], fraction: 0.5, rotationDegrees };

    expect(getCropRect({ width: 800, height: 400 }, crop)).toEqual({
      ...expectedOrigin,
      width: 200,
      height: 200,
    });
  });

  it("returns a square of whole pixels inside the rotated shot", () => {
    const property = fc.property(shotSizeArbitrary, cropArbitrary, (shot, crop) => {
      const { x, y, width, height } = getCropRect(shot, clampCrop(crop, getCropLimits(shot)));

      const isTransposed = crop.rotationDegrees % 180 !== 0;
      expect([x, y, width].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(height).toBe(width);
      expect(x + width).toBeLessThanOrEqual(isTransposed ? shot.height : shot.width);
      expect(y + height).toBeLessThanOrEqual(isTransposed ? shot.width : shot.height);
    });
    fc.assert(property, { seed: 1 });
  });
});
