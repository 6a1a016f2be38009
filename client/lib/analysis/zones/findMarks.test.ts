import { runSteps } from "@/lib/analysis/steps";
import { getPointDistance } from "@/lib/geometry/points";
import { buildPlane, getDiscCoverage } from "@tests/builders/zonePhotos";

import { findMarks, type DetectedMark } from "./findMarks";
import { buildScaleSpace } from "./scaleSpace";

function findMarksIn(getLightness: (x: number, y: number) => number): DetectedMark[] {
  return runSteps(findMarks(runSteps(buildScaleSpace(buildPlane(96, getLightness))), () => true));
}

it.each([1.5, 3, 6, 12])("finds a disc of radius %d once, at its center", (radius) => {
  const marks = findMarksIn((x, y) => -0.5 * getDiscCoverage(x, y, [45, 50], radius));

  expect(marks).toHaveLength(1);
  expect(getPointDistance(marks[0].position, [45, 50])).toBeLessThan(0.25 * radius);
});

it("gives a strength of 80% to 100% of a disc's contrast", () => {
  const [mark] = findMarksIn((x, y) => -0.5 * getDiscCoverage(x, y, [45, 50], 4));

  expect(mark.strength).toBeGreaterThan(0.4);
  expect(mark.strength).toBeLessThanOrEqual(0.5);
});

it("lists the darker mark first", () => {
  const marks = findMarksIn(
    (x, y) => -0.2 * getDiscCoverage(x, y, [20, 20], 2) - 0.5 * getDiscCoverage(x, y, [70, 70], 2),
  );

  expect(marks.map(({ position }) => position.map(Math.round))).toEqual([
    [70, 70],
    [20, 20],
  ]);
});

it.each<[string, (x: number, y: number) => number]>([
  ["an edge", (x) => (x < 48 ? -0.5 : 0)],
  ["a hair", (x, y) => (x === y ? -0.5 : 0)],
  ["a highlight", (x, y) => 0.5 * getDiscCoverage(x, y, [45, 50], 3)],
])("ignores %s", (_name, getLightness) => {
  expect(findMarksIn(getLightness)).toEqual([]);
});
