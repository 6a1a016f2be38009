import { rasterizePolygon } from "@/lib/analysis/raster/rasterize";

import { getJaccard } from "./evaluateCases";

function createStrip(left, right) {
  return [
    [left, 0],
    [right, 0],
    [right, 1],
    [left, 1],
  ];
}

const EXPECTED_MASK = rasterizePolygon(createStrip(0, 0.5), 8);

it("divides the intersection by the union", () => {
  expect(getJaccard(createStrip(0.25, 0.75), EXPECTED_MASK)).toBeCloseTo(1 / 3);
});

it("scores an empty contour as 0", () => {
  expect(getJaccard([], EXPECTED_MASK)).toBe(0);
});
