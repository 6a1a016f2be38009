import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import type { CheckedPhoto } from "@/types/photo";

import { isUsableAsBaseline } from "./baseline";

/** The edit that can make a photo measurable; null when it needs none, or only a retake helps. */
export function getPhotoFix(
  photo: CheckedPhoto,
  baseline: CheckedPhoto | null,
): "trace" | "crop" | null {
  const { measurement, comparison } = photo;
  const tracedPhoto = { ...photo, measurement: { ...measurement, contourConfidence: 1 } };
  if (!isUsableAsBaseline(tracedPhoto)) return null;
  if (measurement.contourConfidence < MIN_CONTOUR_CONFIDENCE) return "trace";

  if (comparison === null || baseline === null || !isUsableAsBaseline(baseline)) return null;
  return comparison.isScaleVerified && isPhotoUsable(photo) ? null : "crop";
}
