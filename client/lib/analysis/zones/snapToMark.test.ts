import fc from "fast-check";

import type { Point } from "@/types/geometry";
import { buildImage, getDiscCoverage } from "@tests/builders/zonePhotos";

import { snapToMark } from "./snapToMark";

const SIZE_PX = 400;
const SNAP_RADIUS = 0.06;
const image = buildImage(SIZE_PX, (x, y) => {
  const darkness =
    0.5 * getDiscCoverage(x, y, [100, 100], 4) +
    0.4 * getDiscCoverage(x, y, [130, 100], 4) +
    0.12 * getDiscCoverage(x, y, [100, 118], 3);
  return [205, 162, 139].map((level) => level * (1 - darkness));
});

function snapPixel([x, y]: Point): number[] | undefined {
  return snapToMark(image, [x / SIZE_PX, y / SIZE_PX], SNAP_RADIUS)?.map((value) =>
    Math.floor(value * SIZE_PX),
  );
}

it("moves a tap to the center of a mark", () => {
  expect(snapPixel([90, 93])).toEqual([100, 100]);
});

it("prefers the nearer of two distinct marks", () => {
  expect(snapPixel([120, 100])).toEqual([130, 100]);
});

it("prefers a distinct mark to a nearer faint one", () => {
  expect(snapPixel([100, 111])).toEqual([100, 100]);
});

it("returns null for any tap on plain skin, up to the edges and beyond", () => {
  const coordinate = fc.integer({ min: 200, max: 2 * SIZE_PX });
  fc.assert(
    fc.property(coordinate, fc.integer({ min: -SIZE_PX, max: SIZE_PX }), (x, y) => {
      expect(snapPixel([x, y])).toBeUndefined();
    }),
    { seed: 1, numRuns: 30 },
  );
});
