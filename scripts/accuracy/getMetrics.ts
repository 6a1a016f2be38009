import { meanBy, medianBy } from "es-toolkit";

import { MIN_CONTOUR_CONFIDENCE, MIN_SHARPNESS } from "@/constants/thresholds";

import type { ContourResult, PairResult, Results } from "./evaluateCases";

type Target = [operator: "≥" | "≤", bound: number];

export interface Metric {
  name: string;
  unit: "jaccard" | "percent" | "points";
  /** NaN when `caseCount` is 0. */
  value: number;
  caseCount: number;
  target: Target;
}

const CONTOUR_TESTS = {
  "Jaccard under 0.65": (result: ContourResult): boolean => result.jaccard < 0.65,
  "Jaccard under 0.5 when confident": (result: ContourResult): boolean => result.jaccard < 0.5,
  confident: (result: ContourResult): boolean => result.contourConfidence >= MIN_CONTOUR_CONFIDENCE,
};

const PAIR_TESTS = {
  aligned: (result: PairResult): boolean => result.isAligned,
  low: (result: PairResult): boolean => result.attention === "low",
  elevated: (result: PairResult): boolean => result.attention === "elevated",
  flagged: (result: PairResult): boolean => ["moderate", "elevated"].includes(result.attention),
  unavailable: (result: PairResult): boolean => result.attention === "unavailable",
  "sharpness under 0.4": (result: PairResult): boolean => result.sharpness < MIN_SHARPNESS,
};

export function getMetrics({ contours, pairs }: Results): Metric[] {
  const photos = selectGroups(contours, "phone", "camera");
  const confidentPhotos = photos.filter(CONTOUR_TESTS.confident);
  const deepTones = selectGroups(contours, "simulated-deep-tone");
  return [
    getMeanJaccard(contours, "phone", ["≥", 0.8]),
    getMeanJaccard(contours, "camera", ["≥", 0.85]),
    getMeanJaccard(contours, "fitzpatrick-4-6", ["≥", 0.68]),
    getMeanJaccard(contours, "simulated-deep-tone", ["≥", 0.82]),
    getContourRate(photos, "phone + camera", "Jaccard under 0.65", ["≤", 8]),
    getContourRate(photos, "phone + camera", "confident", ["≥", 88]),
    getContourRate(confidentPhotos, "phone + camera", "Jaccard under 0.5 when confident", ["≤", 3]),
    getContourRate(deepTones, "simulated-deep-tone", "confident", ["≥", 90]),
    getContourRate(selectGroups(contours, "no-spot"), "no-spot", "confident", ["≤", 10]),
    getPairRate(pairs, "real-retake", "aligned", ["≥", 80]),
    getMedianAreaError(pairs, "real-retake", ["≤", 4]),
    getPairRate(pairs, "real-retake", "elevated", ["≤", 20]),
    getPairRate(pairs, "real-retake", "low", ["≥", 44]),
    getMedianAreaError(pairs, "simulated-retake", ["≤", 2]),
    getPairRate(pairs, "simulated-retake", "low", ["≥", 93]),
    getMedianAreaError(pairs, "growth", ["≤", 3]),
    getPairRate(pairs, "growth", "elevated", ["≥", 93]),
    getPairRate(pairs, "growth-at-distance", "elevated", ["≥", 90]),
    getPairRate(pairs, "darkening", "flagged", ["≥", 95]),
    getPairRate(pairs, "dark-patch", "flagged", ["≥", 90]),
    getPairRate(pairs, "pale-extension", "flagged", ["≥", 90]),
    getPairRate(pairs, "underexposed", "unavailable", ["≥", 100]),
    getPairRate(pairs, "blurred", "sharpness under 0.4", ["≥", 95]),
    getPairRate(pairs, "simulated-retake", "sharpness under 0.4", ["≤", 15]),
    getPairRate(pairs, "different-spot", "aligned", ["≤", 0]),
  ];
}

function selectGroups<Result extends { group: string }>(
  results: Result[],
  ...groups: string[]
): Result[] {
  return results.filter((result) => groups.includes(result.group));
}

function getMeanJaccard(contours: ContourResult[], group: string, target: Target): Metric {
  const cases = selectGroups(contours, group);
  const value = meanBy(cases, (result) => result.jaccard);
  const name = `${group}: mean Jaccard`;
  return { name, unit: "jaccard", value, caseCount: cases.length, target };
}

function getMedianAreaError(pairs: PairResult[], group: string, target: Target): Metric {
  const cases = selectGroups(pairs, group);
  // A pair without an area counts as the worst error instead of being dropped.
  const value = medianBy(cases, ({ relativeAreaPct, expectedAreaPct }) =>
    relativeAreaPct === null ? Infinity : Math.abs(relativeAreaPct - (expectedAreaPct ?? 0)),
  );
  const name = `${group}: median area error`;
  return { name, unit: "points", value, caseCount: cases.length, target };
}

function getContourRate(
  cases: ContourResult[],
  label: string,
  test: keyof typeof CONTOUR_TESTS,
  target: Target,
): Metric {
  return getRate(`${label}: ${test}`, cases.map(CONTOUR_TESTS[test]), target);
}

function getPairRate(
  pairs: PairResult[],
  group: string,
  test: keyof typeof PAIR_TESTS,
  target: Target,
): Metric {
  return getRate(`${group}: ${test}`, selectGroups(pairs, group).map(PAIR_TESTS[test]), target);
}

function getRate(name: string, outcomes: boolean[], target: Target): Metric {
  const value = (100 * outcomes.filter(Boolean).length) / outcomes.length;
  return { name, unit: "percent", value, caseCount: outcomes.length, target };
}
