import { compact } from "es-toolkit";

import {
  MAX_CENTER_OFFSET,
  MAX_LUMINANCE,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
} from "@/constants/thresholds";
import type { CaptureHint, Measurement } from "@/types/analysis";

import { getDistanceHint } from "./distanceHint";

export type MeasuredQuality = Pick<
  Measurement,
  "luminance" | "sharpness" | "centerOffset" | "areaRatio"
>;

export function getLightHint(luminance: number): "tooDark" | "tooBright" | null {
  if (luminance < MIN_LUMINANCE) return "tooDark";
  return luminance > MAX_LUMINANCE ? "tooBright" : null;
}

/**
 * What Capture would have hinted at for a measured photo, most important first. A photo without a
 * spot has no framing hints. `baselineAreaRatio` is null when there is no usable baseline.
 */
export function getQualityHints(
  { luminance, sharpness, centerOffset, areaRatio }: MeasuredQuality,
  baselineAreaRatio: number | null = null,
): CaptureHint[] {
  const hasSpot = areaRatio > 0;
  return compact<CaptureHint | false | null>([
    getLightHint(luminance),
    sharpness < MIN_SHARPNESS && "holdStill",
    hasSpot && centerOffset > MAX_CENTER_OFFSET && "centerSpot",
    hasSpot && getDistanceHint(areaRatio, baselineAreaRatio),
  ]);
}
