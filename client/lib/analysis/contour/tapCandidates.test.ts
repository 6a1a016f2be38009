import {
  buildCircleContour,
  buildDiscImage,
  type Disc,
  type Rgb,
  SKIN_COLOR,
} from "@tests/builders/discImages";

import { getEquivalentRadius } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { runSteps } from "../steps";
import { findTapCandidates, getOverlap } from "./tapCandidates";

const CENTER: Point = [0.5, 0.5];
const INK_COLOR: Rgb = [60, 90, 150];

function getAlternativeRadii(discs: Disc[], seedPoint: Point = CENTER): number[] {
  const { alternatives } = runSteps(findTapCandidates(buildDiscImage(discs), seedPoint, null));
  return alternatives.map(({ contour }) => getEquivalentRadius(contour));
}

it("offers the spot inside a pen ring first", () => {
  const [radius] = getAlternativeRadii([
    { center: CENTER, radius: 0.22, color: INK_COLOR },
    { center: CENTER, radius: 0.16, color: SKIN_COLOR },
    { center: CENTER, radius: 0.1 },
  ]);

  expect(radius).toBeCloseTo(0.1, 1.5);
});

it("offers the pale patch around a dark core", () => {
  const radii = getAlternativeRadii([
    { center: CENTER, radius: 0.2, color: [205, 158, 135] },
    { center: CENTER, radius: 0.11, color: [40, 25, 20] },
  ]);

  expect(radii).toContainEqual(expect.closeTo(0.2, 1.5));
});

it("offers another spot first when the tap is on it", () => {
  const discs: Disc[] = [
    { center: CENTER, radius: 0.15 },
    { center: [0.15, 0.2], radius: 0.05 },
  ];

  expect(getAlternativeRadii(discs, [0.15, 0.2])[0]).toBeCloseTo(0.05, 2);
});

it("does not offer the automatic contour again", () => {
  expect(getAlternativeRadii([{ center: CENTER, radius: 0.15 }])).not.toContainEqual(
    expect.closeTo(0.15, 2),
  );
});

it("offers no contour on the plain skin around a spot", () => {
  const radii = getAlternativeRadii([{ center: CENTER, radius: 0.15 }]);

  expect(radii.filter((radius) => radius > 0.19)).toEqual([]);
});

it("offers nothing for a tap on plain skin", () => {
  expect(getAlternativeRadii([{ center: CENTER, radius: 0.1 }], [0.9, 0.9])).toEqual([]);
});

it.each([
  [0.2, 1],
  [0.1, 0.25],
])("getOverlap of circles of radius 0.2 and %d is %d", (radius, expectedOverlap) => {
  expect(getOverlap(buildCircleContour(0.2), buildCircleContour(radius))).toBeCloseTo(
    expectedOverlap,
    1,
  );
});
