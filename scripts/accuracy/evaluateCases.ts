import { memoize } from "es-toolkit";
import path from "node:path";
import sharp from "sharp";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { comparePhotos } from "@/lib/analysis/comparePhotos";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { countMaskPixels, type Mask, subtractMask } from "@/lib/analysis/image/plane";
import { measurePhoto } from "@/lib/analysis/measurePhoto";
import { rasterizePolygon } from "@/lib/analysis/raster/rasterize";
import { getPhotoAttention } from "@/lib/rules/attention/attention";
import type { ComparisonInput } from "@/types/analysis";
import type { AttentionLevel } from "@/types/attention";
import type { Point } from "@/types/geometry";

import { encodeJpeg } from "../encodeJpeg";
import { type Cases, readMask } from "./corpus";

export interface ContourResult {
  id: string;
  group: string;
  contour: Point[];
  contourConfidence: number;
  /** 0 for a case without a mask. */
  jaccard: number;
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
    const { contour, contourConfidence } = (await getPhoto(image)).measurement;
    const jaccard =
      mask === null ? 0 : getJaccard(contour, await readMask(path.join(directory, mask)));
    results.contours.push({ id, group, contour, contourConfidence, jaccard });
  }
  for (const { baseline, followUp, ...pair } of cases.pairs) {
    const outcome = evaluatePair(await getPhoto(baseline), await getPhoto(followUp));
    results.pairs.push({ ...pair, ...outcome });
  }
  return results;
}

async function measureFile(filePath: string): Promise<ComparisonInput> {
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

function evaluatePair(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
): Omit<PairResult, "id" | "group" | "expectedAreaPct"> {
  const comparison = comparePhotos(baseline, followUp);
  const attention = getPhotoAttention({
    photo: { measurement: followUp.measurement, comparison },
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
