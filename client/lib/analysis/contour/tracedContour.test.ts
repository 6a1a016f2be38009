import { buildCircleContour } from "@tests/builders/discImages";

import { getEquivalentRadius, getLongestDiameter } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { closeTracedPath } from "./tracedContour";

const CIRCLE = buildCircleContour(0.2);

it.each<[string, Point[]]>([
  ["is open", CIRCLE.slice(0, 88)],
  ["runs counterclockwise", [...CIRCLE].reverse()],
  ["goes around twice", [...CIRCLE, ...CIRCLE]],
  [
    "trembles",
    CIRCLE.map(([x, y], index) => [
      x + 0.004 * Math.sin(index * 2.1),
      y + 0.004 * Math.cos(index * 2.9),
    ]),
  ],
])("keeps the radius of a path that %s", (_, path) => {
  expect(getEquivalentRadius(closeTracedPath(path))).toBeCloseTo(0.2, 2);
});

it("drops the tail where the ends cross", () => {
  const path: Point[] = [[0.72, 0.3], ...CIRCLE, [0.7, 0.5], [0.73, 0.7], [0.7, 0.5]];

  expect(getLongestDiameter(closeTracedPath(path))).toBeLessThan(0.42);
});

it("keeps the size of a tiny loop", () => {
  expect(getEquivalentRadius(closeTracedPath(buildCircleContour(0.01)))).toBeCloseTo(0.01, 3);
});

it("clips a path to the frame", () => {
  const contour = closeTracedPath(buildCircleContour(0.2, [0, 0.5]));

  expect(getEquivalentRadius(contour)).toBeCloseTo(0.2 / Math.SQRT2, 2);
});

it.each<[string, Point[]]>([
  ["no points", []],
  ["one point", [[0.5, 0.5]]],
  [
    "a line",
    [
      [0.2, 0.2],
      [0.4, 0.4],
      [0.6, 0.6],
    ],
  ],
])("returns no contour for %s", (_, path) => {
  expect(closeTracedPath(path)).toEqual([]);
});
