import { getLongestDiameter } from "@/lib/analysis/geometry/polygon";
import { assessSeries } from "@/lib/rules/assessment";
import { getFrameWidthsMm } from "@/lib/rules/physicalScale";
import { isPhotoUsable } from "@/lib/rules/usability";
import type { AnalyzedPhoto } from "@/types/photo";
import type { TimelinePhoto } from "@/types/spotViews";

/**
 * Adds the derived values to all of a spot's `photos`, which are oldest first. Each photo's
 * attention is the result that it had as the latest photo.
 */
export function buildTimeline(
  photos: (AnalyzedPhoto & { isFileMissing: boolean })[],
  baselinePhotoId: string | null,
  isPro: boolean,
): TimelinePhoto[] {
  const baselineIndex = photos.findIndex(({ id }) => id === baselinePhotoId);
  const frameWidthsMm = getFrameWidthsMm(photos);

  return photos.map((photo, index) => {
    const series = photos.slice(baselineIndex, index + 1);
    const frameWidthMm = frameWidthsMm[index];
    return {
      ...photo,
      isBaseline: index === baselineIndex,
      attention: index < baselineIndex ? null : assessSeries(series, isPro).attention,
      frameWidthMm,
      longestDiameterMm:
        frameWidthMm !== null && isPhotoUsable(photo)
          ? getLongestDiameter(photo.measurement.contour) * frameWidthMm
          : null,
    };
  });
}
