import { mean } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";

import type { ZonePairResult } from "./evaluateZonePairs";
import type { Metric } from "./getMetrics";

/** Fractions of the photo. */
const LANDMARK_TOLERANCE = 0.015;
const MARK_TOLERANCE = 0.025;

/** The values of one pair, whose mean over a group is the metric. */
const MEASURES = {
  aligned: ({ isAligned }) => [toPercent(isAligned)],
  "landmarks mapped": ({ landmarks, mappedLandmarks }) =>
    mappedLandmarks.map((mapped, index) =>
      toPercent(
        mapped !== null && getPointDistance(mapped, landmarks[index].earlier) <= LANDMARK_TOLERANCE,
      ),
    ),
  "new marks found": ({ newMarks, foundMarks }) =>
    newMarks.map((mark) => toPercent(hasMarkNear(foundMarks, mark))),
  "false marks per pair": ({ newMarks, foundMarks }) => [
    foundMarks.filter((mark) => !hasMarkNear(newMarks, mark)).length,
  ],
} satisfies Record<string, (result: ZonePairResult) => number[]>;

const TARGETS: [group: string, measure: keyof typeof MEASURES, target: Metric["target"]][] = [
  ["simulated-pose", "aligned", ["≥", 95]],
  ["simulated-pose", "landmarks mapped", ["≥", 95]],
  ["simulated-pose", "new marks found", ["≥", 95]],
  ["simulated-pose", "false marks per pair", ["≤", 0.5]],
  ["real-pose", "false marks per pair", ["≤", 3]],
  ["real-pose", "new marks found", ["≥", 100]],
  ["different-area", "aligned", ["≤", 0]],
];

export function getZoneMetrics(results: ZonePairResult[]): Metric[] {
  return TARGETS.map(([group, measure, target]) => {
    const values = results.filter((result) => result.group === group).flatMap(MEASURES[measure]);
    const unit = measure === "false marks per pair" ? "count" : "percent";
    return {
      name: `${group}: ${measure}`,
      unit,
      value: mean(values),
      caseCount: values.length,
      target,
    };
  });
}

function hasMarkNear(marks: Point[], point: Point): boolean {
  return marks.some((mark) => getPointDistance(mark, point) <= MARK_TOLERANCE);
}

function toPercent(isTrue: boolean): number {
  return isTrue ? 100 : 0;
}
