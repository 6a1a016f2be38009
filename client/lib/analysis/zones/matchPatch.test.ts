import { buildPlane } from "@tests/builders/zonePhotos";

import { matchPatch, type PatchMatch } from "./matchPatch";

type Pattern = (x: number, y: number) => number;

const getTexture: Pattern = (x, y) =>
  Math.sin(0.7 * x + 0.2 * y) + Math.sin(0.3 * x - 0.8 * y + 1) + Math.sin(0.45 * x + 0.55 * y + 2);

function matchPatterns(earlier: Pattern, later: Pattern): PatchMatch {
  return matchPatch(buildPlane(64, earlier), buildPlane(64, later), [32, 32], [1, 0, 0, 0, 1, 0]);
}

it.each([
  [0.4, -0.3],
  [-3, 2.5],
])("finds a shift of (%d, %d)", (shiftX, shiftY) => {
  const { earlier } = matchPatterns((x, y) => getTexture(x - shiftX, y - shiftY), getTexture);

  expect(Math.hypot(earlier[0] - 32 - shiftX, earlier[1] - 32 - shiftY)).toBeLessThan(0.2);
});

it("gives a correlation of 1 whatever the contrast", () => {
  expect(matchPatterns((x, y) => 3 * getTexture(x, y), getTexture).correlation).toBeCloseTo(1);
});

it("gives stripes no sharpness", () => {
  const getStripes: Pattern = (x) => Math.sin(x);

  expect(matchPatterns(getStripes, getStripes).sharpness).toBeCloseTo(0);
});

it("gives a blank patch a correlation of 0", () => {
  expect(matchPatterns(getTexture, () => 0).correlation).toBe(0);
});
