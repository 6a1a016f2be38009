import type { PhotoAnalysis } from "@/types/photo";

/** Alignment fails below about 0.55 times the baseline's scale, which is 0.3 times its area. */
const MIN_ALIGNABLE_AREA_FRACTION = 0.3;

/** True for an unaligned follow-up whose spot is far smaller in the frame than the baseline's. */
export function shouldSuggestCrop(photo: PhotoAnalysis, baseline: PhotoAnalysis): boolean {
  const { areaRatio } = photo.measurement;
  const isUnaligned = photo.comparison !== null && photo.comparison.alignment === null;
  const minAreaRatio = MIN_ALIGNABLE_AREA_FRACTION * baseline.measurement.areaRatio;
  return isUnaligned && areaRatio > 0 && areaRatio < minAreaRatio;
}
