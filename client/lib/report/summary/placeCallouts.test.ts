import fc from "fast-check";

import { placeCallouts } from "./placeCallouts";

const RANGE = { minY: 0, maxY: 180, spacing: 20 };
const anchorsArbitrary = fc
  .array(fc.integer({ min: -20, max: 200 }), { maxLength: 10 })
  .map((anchorYs) => anchorYs.sort((first, second) => first - second));

it("leaves distant callouts at their anchors", () => {
  expect(placeCallouts([30, 120], RANGE)).toEqual([30, 120]);
});

it("centers a cluster on its anchors", () => {
  expect(placeCallouts([90, 90, 90], RANGE)).toEqual([70, 90, 110]);
});

it("keeps callouts at least spacing apart", () => {
  fc.assert(
    fc.property(anchorsArbitrary, (anchorYs) => {
      const ys = placeCallouts(anchorYs, RANGE);
      expect(ys.slice(1).every((y, index) => y - ys[index] >= RANGE.spacing)).toBe(true);
    }),
    { seed: 1 },
  );
});

it("keeps callouts within the range", () => {
  fc.assert(
    fc.property(anchorsArbitrary, (anchorYs) => {
      const ys = placeCallouts(anchorYs, RANGE);
      expect(ys.every((y) => y >= RANGE.minY && y <= RANGE.maxY)).toBe(true);
    }),
    { seed: 1 },
  );
});
