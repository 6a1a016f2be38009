import { mean, meanBy, medianBy } from "es-toolkit";

import { MIN_CONTOUR_CONFIDENCE, MIN_SHARPNESS } from "@/constants/thresholds";

import { type ContourResult, MIN_JACCARD, type PairResult, type Results } from "./evaluateCases";

type Target = [operator: "≥" | "≤", bound: number];

export interface Metric {
  name: string;
  unit: "jaccard" | "percent" | "points" | "count";
  /** NaN when `caseCount` is 0. */
  value: number;
  caseCount: number;
  target: Target;
}

const CONTOUR_TESTS = {
  "Jaccard under 0.65": (result: ContourResult): boolean => result.jaccard < MIN_JACCARD,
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

/** Each has an "-unchanged" and a "-growth" group. */
const CONDITIONS = [
  "shadow",
  "glare",
  "hair",
  "other-phone",
  "denoised",
  "display-p3",
  "tan",
  "overexposed",
  "mirrored",
  "tilted",
  "close",
];

export function getMetrics({ contours, pairs }: Results): Metric[] {
  return [
    ...getContourMetrics(contours),
    ...getRetakeMetrics(pairs),
    ...getConditionMetrics(pairs),
    ...getRealPhoneMetrics(pairs),
  ];
}

function getContourMetrics(contours: ContourResult[]): Metric[] {
  const tappedPhotos = contours.filter(({ tappedJaccard }) => typeof tappedJaccard === "number");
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
    getRate(
      "wrong contours: right within three taps",
      tappedPhotos.map(({ tappedJaccard }) => tappedJaccard! > MIN_JACCARD),
      ["≥", 50],
    ),
  ];
}

function getRetakeMetrics(pairs: PairResult[]): Metric[] {
  return [
    getPairRate(pairs, "real-retake", "aligned", ["≥", 80]),
    getMedianAreaError(pairs, "real-retake", ["≤", 1.5]),
    getPairRate(pairs, "real-retake", "elevated", ["≤", 20]),
    getPairRate(pairs, "real-retake", "low", ["≥", 65]),
    getMedianAreaError(pairs, "simulated-retake", ["≤", 0.5]),
    getPairRate(pairs, "simulated-retake", "low", ["≥", 96]),
    getMedianAreaError(pairs, "growth", ["≤", 2]),
    getPairRate(pairs, "growth", "elevated", ["≥", 95]),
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

function getConditionMetrics(pairs: PairResult[]): Metric[] {
  const unchangedGroups = CONDITIONS.map((condition) => `${condition}-unchanged`);
  const unchanged = selectGroups(pairs, ...unchangedGroups);
  const wellExposed = unchanged.filter(({ group }) => group !== "overexposed-unchanged");
  const grown = selectGroups(pairs, ...CONDITIONS.map((condition) => `${condition}-growth`));
  const groupRates = unchangedGroups
    .map((group) => getPairRate(pairs, group, "flagged", ["≤", 20]))
    .filter(({ caseCount }) => caseCount > 0);
  const rates = groupRates.map(({ value }) => value);
  const summary = { unit: "percent", caseCount: unchanged.length } as const;
  return [
    {
      ...summary,
      name: "conditions: unchanged flagged, mean",
      value: mean(rates),
      target: ["≤", 7],
    },
    {
      ...summary,
      name: "conditions: unchanged flagged, worst",
      value: Math.max(...rates),
      target: ["≤", 20],
    },
    ...groupRates,
    getRate(
      "conditions: unchanged unavailable, without overexposed",
      wellExposed.map(PAIR_TESTS.unavailable),
      ["≤", 5],
    ),
    getRate("conditions: growth low", grown.map(PAIR_TESTS.low), ["≤", 2]),
    getPairRate(pairs, "mirrored-unchanged", "aligned", ["≥", 90]),
    getPairRate(pairs, "close-unchanged", "aligned", ["≥", 90]),
    getMedianAreaError(pairs, "tilted-unchanged", ["≤", 3]),
    getPairRate(pairs, "edge-notched", "flagged", ["≥", 90]),
    getPairRate(pairs, "part-lightened", "flagged", ["≥", 90]),
  ];
}

function getRealPhoneMetrics(pairs: PairResult[]): Metric[] {
  const aligned = pairs.filter(PAIR_TESTS.aligned);
  const alignedMetrics = [
    getMedianAreaError(aligned, "real-phone-unchanged", ["≤", 2]),
    getPairRate(aligned, "real-phone-unchanged", "flagged", ["≤", 25]),
    getPairRate(aligned, "real-phone-growth", "flagged", ["≥", 90]),
  ];
  return [
    getPairRate(pairs, "real-phone-unchanged", "aligned", ["≥", 62]),
    ...alignedMetrics.map((metric) => ({ ...metric, name: `${metric.name} when aligned` })),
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
