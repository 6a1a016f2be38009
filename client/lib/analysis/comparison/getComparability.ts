import { clamp, mean } from "es-toolkit";

import {
  MAX_CENTER_OFFSET,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
  SEVERE_BLUR_SHARPNESS,
} from "@/constants/thresholds";
import type { Measurement } from "@/types/analysis";

/** Exceeds 2, so that one such penalty of the four brings comparability under 0.5. */
const UNUSABLE_PENALTY = 2.4;

/** Half of the 0–255 range: a larger difference leaves little color to compare. */
const FULL_PENALTY_LUMINANCE_DIFFERENCE = 128;
/** Twice or half the distance, which is just beyond the range of alignment. */
const FULL_PENALTY_FRAMING_RATIO = 4;
/** A centroid this far out leaves little skin on one side of the spot. */
const FULL_PENALTY_CENTER_OFFSET = 0.35;

export type PhotoQuality = Pick<Measurement, "luminance" | "sharpness" | "centerOffset">;

/** Returns 1 minus the mean of the luminance, framing, blur and centering penalties. */
export function getComparability(
  baseline: PhotoQuality,
  followUp: PhotoQuality,
  framingRatio: number,
): number {
  const penalties = [
    getLuminancePenalty(baseline.luminance, followUp.luminance),
    getFramingPenalty(framingRatio),
    getBlurPenalty(Math.min(baseline.sharpness, followUp.sharpness)),
    getCenteringPenalty(followUp.centerOffset),
  ];
  return clamp(1 - mean(penalties), 0, 1);
}

function getLuminancePenalty(baselineLuminance: number, followUpLuminance: number): number {
  if (Math.min(baselineLuminance, followUpLuminance) < MIN_LUMINANCE) return UNUSABLE_PENALTY;
  const difference = Math.abs(followUpLuminance - baselineLuminance);
  return Math.min(1, difference / FULL_PENALTY_LUMINANCE_DIFFERENCE);
}

/** Capped at 1: without a known scale, fast growth would otherwise read as unavailable. */
function getFramingPenalty(framingRatio: number): number {
  return Math.min(1, Math.abs(Math.log(framingRatio)) / Math.log(FULL_PENALTY_FRAMING_RATIO));
}

function getBlurPenalty(sharpness: number): number {
  if (sharpness < SEVERE_BLUR_SHARPNESS) return UNUSABLE_PENALTY;
  return Math.max(0, (MIN_SHARPNESS - sharpness) / (MIN_SHARPNESS - SEVERE_BLUR_SHARPNESS));
}

function getCenteringPenalty(centerOffset: number): number {
  const excess = centerOffset - MAX_CENTER_OFFSET;
  return clamp(excess / (FULL_PENALTY_CENTER_OFFSET - MAX_CENTER_OFFSET), 0, 1);
}
