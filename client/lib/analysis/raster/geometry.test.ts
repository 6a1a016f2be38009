import { buildCircleContour } from "@tests/builders/discImages";
import fc from "fast-check";

import {
  getCentroid,
  getDistanceToPolygon,
  getLongestDiameter,
  getPolygonArea,
  getSolidity,
  resamplePolygon,
} from "@/lib/geometry/polygon";
import { createRadialPolygon, getRadialProfile } from "@/lib/geometry/radialProfile";
import type { Point } from "@/types/geometry";

import { countMaskPixels } from "../image/plane";
import { rasterizeCircle, rasterizePolygon } from "./rasterize";
import { smoothPolygon } from "./smoothPolygon";
import { traceIsoline } from "./traceIsoline";

const RECTANGLE: Point[] = [
  [0.1, 0.2],
  [0.5, 0.2],
  [0.5, 0.5],
  [0.1, 0.5],
];
const L_SHAPE: Point[] = [
  [0, 0],
  [1, 0],
  [1, 1],
  [2, 1],
  [2, 2],
  [0, 2],
];

describe("polygon", () => {
  it("has the same area in either direction", () => {
    expect([getPolygonArea(L_SHAPE), getPolygonArea([...L_SHAPE].reverse())]).toEqual([3, 3]);
  });

  it("has its centroid at the center of mass", () => {
    expect(getCentroid(L_SHAPE)).toEqual([expect.closeTo(5 / 6), expect.closeTo(7 / 6)]);
  });

  it("has a rectangle's diagonal as its longest diameter", () => {
    expect(getLongestDiameter(RECTANGLE)).toBeCloseTo(0.5);
  });

  it("is resampled at equal distances", () => {
    expect(resamplePolygon(L_SHAPE, 4)).toEqual([
      [0, 0],
      [1, 1],
      [2, 2],
      [0, 2],
    ]);
  });

  it.each<[Point, number]>([
    [[0.5, 0.5], 0],
    [[1.5, 0.75], 0.25],
    [[5, 6], 5],
  ])("is at %j at the distance %d", (point, expected) => {
    expect(getDistanceToPolygon(point, L_SHAPE)).toBeCloseTo(expected);
  });

  it("has a solidity of its area over its hull's", () => {
    expect(getSolidity(L_SHAPE)).toBeCloseTo(3 / 3.5);
  });

  it("keeps a circle's area under light smoothing", () => {
    const smoothed = smoothPolygon(buildCircleContour(0.2), 0.005, 128);

    expect(getPolygonArea(smoothed) / (Math.PI * 0.2 ** 2)).toBeCloseTo(1, 2);
  });
});

describe("rasterization", () => {
  it("selects the pixel centers inside a polygon", () => {
    expect(countMaskPixels(rasterizePolygon(RECTANGLE, 10))).toBe(12);
  });

  it("clips a circle to the frame", () => {
    const mask = rasterizeCircle({ center: [0, 0], radius: 0.5 }, 200);

    expect(countMaskPixels(mask) / 200 ** 2).toBeCloseTo(Math.PI / 16, 2);
  });
});

it("recovers the radii of any radial polygon", () => {
  const radii = fc.array(fc.double({ min: 0.05, max: 0.4, noNaN: true }), {
    minLength: 8,
    maxLength: 40,
  });
  fc.assert(
    fc.property(radii, (expected) => {
      const actual = getRadialProfile(
        createRadialPolygon([0.4, 0.6], expected),
        [0.4, 0.6],
        expected.length,
      );

      expect(actual).toEqual(expected.map((radius) => expect.closeTo(radius, 6)));
    }),
    { seed: 1 },
  );
});

it("traces an isoline between pixel centers", () => {
  const plane = { width: 3, height: 3, data: Float32Array.of(0, 0, 0, 0, 4, 0, 0, 0, 0) };

  expect(traceIsoline(plane, 1, 4)).toEqual([
    [0.5, 0.25],
    [0.75, 0.5],
    [0.5, 0.75],
    [0.25, 0.5],
  ]);
});
