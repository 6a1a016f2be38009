import { range } from "es-toolkit";

import type { Point } from "@/types/geometry";

import { convertToAffine, type Affine } from "./affine";
import { findCorrelationPeak } from "./correlationPeak";
import { createCrossCorrelator } from "./crossCorrelation";
import { sampleLogPolar } from "./logPolar";
import type { SkinTexture } from "./skinTexture";
import { createAlignment } from "./transform";

/** Photos of different people peak near 4.5; none of about 2,000 such pairs reached this. */
const MIN_Z_SCORE = 6.5;
/** No other center can give a different answer than a peak this high, so the search ends. */
const CONCLUSIVE_Z_SCORE = 9;

/** In frame widths. The peak survives a center that is wrong by half of this. */
const CENTER_SPACING = 0.03;
/** One-sided growth or a differing contour moves the centroid by up to this many spacings. */
const CENTER_RING_COUNT = 3;

/** Offsets from the centroid, nearest first: ring `n` has `6n` evenly spaced points. */
const CENTER_OFFSETS: Point[] = range(CENTER_RING_COUNT + 1).flatMap((ring) => {
  const pointCount = Math.max(1, 6 * ring);
  return range(pointCount).map((index): Point => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [ring * CENTER_SPACING * Math.cos(angle), ring * CENTER_SPACING * Math.sin(angle)];
  });
});

/** Finds the transform to about a texture pixel, or returns null if none stands out from chance. */
export function searchAlignment(baseline: SkinTexture, followUp: SkinTexture): Affine | null {
  const reference = sampleLogPolar(baseline.detail, baseline.spotCenter);
  const crossCorrelate = createCrossCorrelator(reference.samples);
  const [centerX, centerY] = followUp.spotCenter;

  let bestAffine: Affine | null = null;
  let bestZScore = MIN_Z_SCORE;
  for (const [offsetX, offsetY] of CENTER_OFFSETS) {
    const center: Point = [centerX + offsetX, centerY + offsetY];
    const candidate = sampleLogPolar(followUp.detail, center);
    const correlation = crossCorrelate(candidate.samples);
    const { scale, rotationRadians, zScore } = findCorrelationPeak(
      correlation,
      reference,
      candidate,
    );
    if (zScore > bestZScore) {
      bestZScore = zScore;
      bestAffine = convertToAffine(
        createAlignment(scale, rotationRadians, baseline.spotCenter, center),
      );
    }
    if (bestZScore >= CONCLUSIVE_Z_SCORE) break;
  }
  return bestAffine;
}
