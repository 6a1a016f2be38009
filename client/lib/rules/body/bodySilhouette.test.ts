import { range } from "es-toolkit";
import fc from "fast-check";

import { getBodyRegion } from "./bodyRegions";
import { snapTapToBody } from "./bodySilhouette";
import { getPinDistance } from "./pinClusters";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const coordinate = fc.integer({ min: 0, max: 1000 }).map((step) => step / 1000);
/** About 8 view box units outside the right edge of the drawing's right wrist. */
const BESIDE_WRIST = [0.91, 0.45];

function isOnBody(position) {
  return snapTapToBody(position, Infinity) !== null;
}

function isArmOrHand(position) {
  return ["arm", "hand"].includes(getBodyRegion({ view: "front", position }).bodyArea);
}

it("returns a position on the body unchanged", () => {
  expect(snapTapToBody([0.42, 0.3], 1)).toEqual([0.42, 0.3]);
});

it("returns null far from the body", () => {
  expect(snapTapToBody([0.1, 0.85], 1)).toBeNull();
});

it("moves a near miss onto a thin limb", () => {
  const position = snapTapToBody(BESIDE_WRIST, 1);

  expect(position[0]).toBeCloseTo(0.87, 1);
  expect(getBodyRegion({ view: "back", position })).toEqual({ bodyArea: "arm", side: "right" });
});

it("rejects the same miss when zoomed in", () => {
  expect(snapTapToBody(BESIDE_WRIST, 4)).toBeNull();
});

it("never moves a tap by more than 14 screen points", () => {
  fc.assert(
    fc.property(coordinate, coordinate, fc.integer({ min: 1, max: 8 }), (x, y, figureScale) => {
      const position = snapTapToBody([x, y], figureScale) ?? [x, y];

      expect(getPinDistance(position, [x, y]) * figureScale).toBeLessThanOrEqual(14);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(range(130, 250, 10))("separates the arm from the torso in their gap at y=%d", (y) => {
  const row = range(200).map((step) => [0.5 + step / 400, y / 440]);
  // The first 30 steps are skipped, because they cross the gap between the legs.
  const gapIndex = row.findIndex((position, index) => index > 30 && !isOnBody(position));

  expect(row.slice(0, gapIndex).some(isArmOrHand)).toBe(false);
  expect(row.slice(gapIndex).filter(isOnBody).every(isArmOrHand)).toBe(true);
});
