import {
  MAX_LUMINANCE,
  MIN_COMPARABILITY,
  MIN_CONTOUR_CONFIDENCE,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
  SEVERE_BLUR_SHARPNESS,
} from "@/constants/thresholds";
import type { Comparison } from "@/types/analysis";
import type { UnusableCause } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

import { hasMeasuredChange } from "./findings";

/** A baseline's comparability is 1 by definition, so exposure and blur are checked directly. */
export function isPhotoUsable({ measurement, comparison }: PhotoMetrics): boolean {
  return (
    measurement.contourConfidence >= MIN_CONTOUR_CONFIDENCE &&
    measurement.luminance >= MIN_LUMINANCE &&
    measurement.sharpness >= SEVERE_BLUR_SHARPNESS &&
    (comparison === null || comparison.comparability >= MIN_COMPARABILITY) &&
    getHidingOverexposure(comparison) === "none"
  );
}

/** A clipped channel may hide a change, so such a pair counts only if the other channels show one. */
function getHidingOverexposure(comparison: PhotoMetrics["comparison"]): Comparison["overexposure"] {
  return comparison === null || hasMeasuredChange(comparison) ? "none" : comparison.overexposure;
}

/** Empty for a usable photo. Light and focus come first, because they also degrade the contour. */
export function getUnusableCauses(photo: PhotoMetrics): UnusableCause[] {
  if (isPhotoUsable(photo)) return [];

  const { luminance, sharpness, areaRatio, contourConfidence } = photo.measurement;
  const causes: UnusableCause[] = [];
  const overexposure = getHidingOverexposure(photo.comparison);
  if (overexposure === "baseline") causes.push("baselineTooBright");
  if (luminance < MIN_LUMINANCE) causes.push("tooDark");
  if (luminance > MAX_LUMINANCE || overexposure === "followUp") causes.push("tooBright");
  if (sharpness < MIN_SHARPNESS) causes.push("blurred");
  if (areaRatio === 0) causes.push("noSpotFound");
  else if (contourConfidence < MIN_CONTOUR_CONFIDENCE) causes.push("unclearContour");
  return causes.length > 0 ? causes : ["notComparable"];
}
