import { runSteps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";
import { buildImage, getDiscCoverage } from "@tests/builders/zonePhotos";

import { getColorPlanes } from "./colorPlanes";
import { findSkin, getSkinFraction } from "./skinMask";

const LIGHT_SKIN = [216, 179, 160];
const DEEP_SKIN = [84, 56, 42];
const WALL = [150, 170, 180];

/** `points` are pixels of a 200 px image. */
function getSkinFractions(getColor: (x: number, y: number) => number[], points: Point[]): number[] {
  const skin = runSteps(findSkin(runSteps(getColorPlanes(buildImage(200, getColor)))));
  return points.map(([x, y]) => getSkinFraction(skin, [x / 2, y / 2], 0));
}

it.each([[LIGHT_SKIN], [DEEP_SKIN]])("separates a limb of color %j from the wall", (color) => {
  const getColor = (x: number): number[] => (Math.abs(x - 100) < 30 ? color : WALL);

  expect(
    getSkinFractions(getColor, [
      [100, 20],
      [20, 20],
    ]),
  ).toEqual([1, 0]);
});

it("finds two legs when the center shows the wall between them", () => {
  const getColor = (x: number): number[] =>
    Math.abs(Math.abs(x - 100) - 50) < 25 ? DEEP_SKIN : WALL;

  expect(
    getSkinFractions(getColor, [
      [50, 100],
      [100, 100],
      [150, 100],
    ]),
  ).toEqual([1, 0, 1]);
});

it("counts a black mark as skin", () => {
  const getColor = (x: number, y: number): number[] =>
    getDiscCoverage(x, y, [50, 50], 6) ? [10, 10, 10] : LIGHT_SKIN;

  expect(getSkinFractions(getColor, [[50, 50]])).toEqual([1]);
});

it("finds no skin outside the frame", () => {
  expect(
    getSkinFractions(
      () => LIGHT_SKIN,
      [
        [-10, 50],
        [50, 210],
      ],
    ),
  ).toEqual([0, 0]);
});
