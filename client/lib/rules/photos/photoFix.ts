import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { getUnusableCauses } from "@/lib/rules/attention/usability";
import type { CheckedPhoto } from "@/types/photo";

import { isUsableAsBaseline } from "./baseline";

/** Of the baseline's area in the frame. A contour under it is uncertain because of the distance. */
const MIN_AREA_FRACTION = 0.3;

/** The edit that can make a photo measurable; null when it needs none, or only a retake helps. */
export function getPhotoFix(
  photo: CheckedPhoto,
  baseline: CheckedPhoto | null,
): "trace" | "crop" | null {
  const { measurement, comparison } = photo;
  const tracedPhoto = { ...photo, measurement: { ...measurement, contourConfidence: 1 } };
  if (!isUsableAsBaseline(tracedPhoto)) return null;

  const isCompared = comparison !== null && baseline !== null && isUsableAsBaseline(baseline);
  const isMismatched =
    isCompared &&
    (!comparison.isScaleVerified || getUnusableCauses(photo).includes("notComparable"));
  const isTooFar =
    isMismatched &&
    measurement.areaRatio > 0 &&
    measurement.areaRatio < MIN_AREA_FRACTION * baseline.measurement.areaRatio;
  if (measurement.contourConfidence < MIN_CONTOUR_CONFIDENCE && !isTooFar) return "trace";
  return isMismatched ? "crop" : null;
}
