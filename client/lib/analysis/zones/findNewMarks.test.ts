import type { Affine } from "@/lib/analysis/alignment/affine";
import { runSteps } from "@/lib/analysis/steps";
import { buildPlane, getDiscCoverage } from "@tests/builders/zonePhotos";

import { isNewMark } from "./findNewMarks";
import { createMarkSite } from "./markSite";
import { buildScaleSpace } from "./scaleSpace";

type Pattern = (x: number, y: number) => number;

const IDENTITY: Affine = [1, 0, 0, 0, 1, 0];
const getPlainSkin: Pattern = () => 0;
const getMark: Pattern = (x, y) => -0.4 * getDiscCoverage(x, y, [32, 32], 1.5);

function isNewAtCenter(earlier: Pattern, later: Pattern, affine = IDENTITY): boolean {
  const [earlierLevels, laterLevels] = [earlier, later].map((pattern) =>
    runSteps(buildScaleSpace(buildPlane(64, pattern))),
  );
  const site = createMarkSite(
    earlierLevels,
    laterLevels,
    { position: [32, 32], radius: 3, strength: 0.4 },
    affine,
  );
  return isNewMark(site, 2);
}

it("accepts a mark on skin that was plain", () => {
  expect(isNewAtCenter(getPlainSkin, getMark)).toBe(true);
});

it("accepts a mark under another gradient of light", () => {
  expect(isNewAtCenter((x) => 0.02 * x, getMark)).toBe(true);
});

it("accepts a mark beside an old one", () => {
  const getNeighbor: Pattern = (x, y) => getMark(x - 6, y);

  expect(isNewAtCenter(getNeighbor, (x, y) => getNeighbor(x, y) + getMark(x, y))).toBe(true);
});

it("accepts a mark near the body's outline before another background", () => {
  expect(isNewAtCenter(getPlainSkin, (x, y) => (x > 39 ? -1 : getMark(x, y)))).toBe(true);
});

it("rejects an old mark that had half the contrast", () => {
  expect(isNewAtCenter((x, y) => getMark(x, y) / 2, getMark)).toBe(false);
});

it("rejects an old mark that the mapping misses by 2 px", () => {
  expect(isNewAtCenter((x, y) => getMark(x - 2, y), getMark)).toBe(false);
});

it("rejects an old mark that was photographed from twice as far", () => {
  const getFarMark: Pattern = (x, y) => (x === 16 && y === 16 ? -0.9 : 0);

  expect(isNewAtCenter(getFarMark, getMark, [0.5, 0, 0, 0, 0.5, 0])).toBe(false);
});

it("rejects a dark point in a lock of hair that was not there", () => {
  const getHair: Pattern = (x, y) =>
    Math.hypot(x - 32, y - 32) > 4 ? 0.3 * Math.cos(y - 32) : getMark(x, y);

  expect(isNewAtCenter(getPlainSkin, getHair)).toBe(false);
});

it("rejects a faint minimum on the body's outline", () => {
  const getOutline: Pattern = (x) => (x > 34 ? 1 : 0);

  expect(isNewAtCenter(getOutline, (x, y) => getOutline(x, y) + getMark(x, y) / 2)).toBe(false);
});
