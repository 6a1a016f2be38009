import { memoize, range } from "es-toolkit";
import path from "node:path";
import sharp from "sharp";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { analyzeFollowUpInSteps } from "@/lib/analysis/comparePhotos";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { countMaskPixels, type Mask, subtractMask } from "@/lib/analysis/image/plane";
import { measurePhoto } from "@/lib/analysis/measurePhoto";
import { getDistanceToMask } from "@/lib/analysis/image/morphology";
import { rasterizePolygon } from "@/lib/analysis/raster/rasterize";
import { runSteps } from "@/lib/analysis/steps";
import { getPhotoAttention } from "@/lib/rules/attention/attention";
import type { ComparisonInput, RgbaImage } from "@/types/analysis";
import type { AttentionLevel } from "@/types/attention";
import type { Point } from "@/types/geometry";

import { encodeJpeg } from "../encodeJpeg";
import { type Cases, readMask } from "./corpus";

/** Under this index a contour counts as wrong. */
export const MIN_JACCARD = 0.65;
const TAP_COUNT = 3;

export interface ContourResult {
  id: string;
  group: string;
  contour: Point[];
  contourConfidence: number;
  /** 0 for a case without a mask. */
  jaccard: number;
  /** The best of `TAP_COUNT` taps on a real spot whose contour is wrong; otherwise null. */
  tappedJaccard: number | null;
}

export interface PairResult {
  id: string;
  group: string;
  isAligned: boolean;
  relativeAreaPct: number | null;
  expectedAreaPct: number | null;
  colorDeltaE: number | null;
  /** Of the follow-up. */
  sharpness: number;
  attention: AttentionLevel;
}

export interface Results {
  contours: ContourResult[];
  pairs: PairResult[];
}

export async function evaluateCases(directory: string, cases: Cases): Promise<Results> {
  const getPhoto = memoize((file: string) => measureFile(path.join(directory, file)));
  const results: Results = { contours: [], pairs: [] };

  for (const { id, group, image, mask } of cases.contours) {
    const photo = await getPhoto(image);
    const { contour, contourConfidence } = photo.measurement;
    const expected = mask === null ? null : await readMask(path.join(directory, mask));
    const jaccard = expected === null ? 0 : getJaccard(contour, expected);
    const isTapped = expected !== null && jaccard < MIN_JACCARD && !group.startsWith("simulated");
    const tappedJaccard = isTapped ? getTappedJaccard(photo.image, expected) : null;
    results.contours.push({ id, group, contour, contourConfidence, jaccard, tappedJaccard });
  }
  for (const { baseline, followUp, ...pair } of cases.pairs) {
    const outcome = evaluatePair(await getPhoto(baseline), await getPhoto(followUp));
    results.pairs.push({ ...pair, ...outcome });
  }
  return results;
}

async function measureFile(filePath: string): Promise<ComparisonInput & { image: RgbaImage }> {
  const image = decodeJpeg(await encodeJpeg(sharp(filePath), THUMBNAIL_SIZE_PX));
  const measurement = measurePhoto(image, { correction: null, coin: null });
  return { image, measurement, sizeReference: null };
}

/** Intersection over union of `contour` and `expected`, at the resolution of `expected`. */
export function getJaccard(contour: Point[], expected: Mask): number {
  const actual = rasterizePolygon(contour, expected.width, expected.height);
  const excessCount = countMaskPixels(subtractMask(actual, expected));
  return (countMaskPixels(actual) - excessCount) / (countMaskPixels(expected) + excessCount);
}

/** The taps land on the pixel that lies deepest inside `expected`. */
function getTappedJaccard(image: RgbaImage, expected: Mask): number {
  const { width, height } = expected;
  const depths = getDistanceToMask({
    ...expected,
    data: expected.data.map((value) => 1 - value),
  }).data;
  const index = depths.indexOf(depths.reduce((max, depth) => Math.max(max, depth)));
  const seedPoint: Point = [(index % width) / width, Math.floor(index / width) / height];
  const jaccards = range(TAP_COUNT).map((candidateIndex) => {
    const correction = { kind: "tap", seedPoint, candidateIndex } as const;
    return getJaccard(measurePhoto(image, { correction, coin: null }).contour, expected);
  });
  return Math.max(...jaccards);
}

function evaluatePair(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
): Omit<PairResult, "id" | "group" | "expectedAreaPct"> {
  const { measurement, comparison } = runSteps(analyzeFollowUpInSteps(baseline, followUp));
  const attention = getPhotoAttention({
    photo: { measurement, comparison },
    baseline: { measurement: baseline.measurement, comparison: null },
    // A border trend needs three photos.
    borderTrend: "insufficient",
    isBorderTrendLimited: false,
  });
  return {
    isAligned: comparison.alignment !== null,
    relativeAreaPct: comparison.relativeAreaPct,
    colorDeltaE: comparison.colorDeltaE,
    sharpness: followUp.measurement.sharpness,
    attention: attention.level,
  };
}
