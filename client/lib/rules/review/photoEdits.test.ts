import { createPointArbitrary, cropArbitrary } from "@tests/builders/cropArbitraries";
import fc from "fast-check";

import { getPointDistance } from "@/lib/geometry/points";

import { getCropCorrection, getSizeReference } from "./photoEdits";
import { convertToCropPoint, convertToShotPoint } from "./shotCoordinates";

const HALF_CROP = { center: [0, 0], fraction: 0.5, rotationDegrees: 0 };

describe("getCropCorrection", () => {
  it("keeps any trace that was drawn inside the crop, including on its edge", () => {
    const contourArbitrary = fc.array(createPointArbitrary(0, 1), { minLength: 3 });
    const property = fc.property(cropArbitrary, contourArbitrary, (crop, points) => {
      const contour = [[0, 1], ...points].map((point) => convertToShotPoint(point, crop));

      const result = getCropCorrection({ crop, correction: { kind: "trace", contour } });

      expect(result.contour.slice(1)).toEqual(
        points.map((point) => point.map((value) => expect.closeTo(value, 9))),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it("drops a trace with one point outside the crop", () => {
    const contour = [
      [0, 0],
      [0.1, 0.1],
      [0.26, 0],
    ];

    expect(
      getCropCorrection({ crop: HALF_CROP, correction: { kind: "trace", contour } }),
    ).toBeNull();
  });

  it("drops a tap outside the crop", () => {
    const correction = { kind: "tap", seedPoint: [0, -0.3] };

    expect(getCropCorrection({ crop: HALF_CROP, correction })).toBeNull();
  });
});

describe("getSizeReference", () => {
  const coinMark = { kind: "coin", circle: { center: [0.5, 0], radius: 0.125 }, lengthMm: 20 };

  it("locates a coin that lies outside the crop", () => {
    expect(getSizeReference(coinMark, HALF_CROP)).toEqual({
      frameWidthMm: 40,
      coin: { center: [1.5, 0.5], radius: 0.25 },
    });
  });

  it("gives a coin its own diameter in any crop", () => {
    const property = fc.property(cropArbitrary, (crop) => {
      const { frameWidthMm, coin } = getSizeReference(coinMark, crop);

      expect(2 * coin.radius * frameWidthMm).toBeCloseTo(20, 9);
    });
    fc.assert(property, { seed: 1 });
  });

  it("gives a ruler's points their typed distance in any crop", () => {
    const endpointsArbitrary = fc.tuple(createPointArbitrary(-1, -0.1), createPointArbitrary(0, 1));
    const property = fc.property(cropArbitrary, endpointsArbitrary, (crop, endpoints) => {
      const { frameWidthMm } = getSizeReference({ kind: "ruler", endpoints, lengthMm: 30 }, crop);

      const [start, end] = endpoints.map((point) => convertToCropPoint(point, crop));
      expect(getPointDistance(start, end) * frameWidthMm).toBeCloseTo(30, 9);
    });
    fc.assert(property, { seed: 1 });
  });
});
