import { buildCircleContour, buildLobedContour } from "@tests/builders/discImages";

import { getIrregularity } from "./irregularity";

it.each([0.02, 0.15, 0.45])("scores a circle of radius %d within 0.02 of 1", (radius) => {
  expect(Math.abs(getIrregularity(buildCircleContour(radius)) - 1)).toBeLessThan(0.02);
});

it("rises with the depth of the lobes", () => {
  expect(getIrregularity(buildLobedContour(0.2, 0.3))).toBeGreaterThan(
    getIrregularity(buildLobedContour(0.2, 0.1)) + 0.1,
  );
});

it("does not depend on size or rotation", () => {
  expect(getIrregularity(buildLobedContour(0.05, 0.2, 1))).toBeCloseTo(
    getIrregularity(buildLobedContour(0.3, 0.2)),
    1,
  );
});

it("is 0 without a contour", () => {
  expect(getIrregularity([])).toBe(0);
});
