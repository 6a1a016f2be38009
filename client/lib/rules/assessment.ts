import type { BorderTrend, EarlierWarning, SpotAssessment } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

import { getPhotoAttention, isWarning } from "./attention";
import { getBorderTrend } from "./borderTrend";
import { limitTrendPhotos } from "./tiers";
import { isPhotoUsable } from "./usability";

/**
 * A spot's baseline followed by its later photos, oldest first. Photos that precede the baseline
 * are left out, because their change does not count.
 */
export type PhotoSeries = (PhotoMetrics & { takenAt: Date })[];

/** Returns the result for the last photo of a non-empty `series`. */
export function assessSeries(series: PhotoSeries, isPro: boolean): SpotAssessment {
  const borderTrend = getSeriesBorderTrend(series, isPro);
  const attention = getPhotoAttention({
    photo: series[series.length - 1],
    baseline: series[0],
    borderTrend,
  });
  const earlierWarning =
    attention.level === "unavailable" ? findEarlierWarning(series, borderTrend) : null;
  return { attention, borderTrend, earlierWarning };
}

/** A traced contour is left out, because its irregularity reflects the finger and not the spot. */
function getSeriesBorderTrend(series: PhotoSeries, isPro: boolean): BorderTrend {
  const samples = limitTrendPhotos(series.filter(isPhotoUsable), isPro)
    .filter(({ measurement }) => !measurement.isTraced)
    .map(({ takenAt, measurement }) => ({ takenAt, irregularity: measurement.irregularity }));
  return getBorderTrend(samples);
}

/** Unusable photos are not part of `borderTrend`, so it also holds for the last usable photo. */
function findEarlierWarning(series: PhotoSeries, borderTrend: BorderTrend): EarlierWarning | null {
  const photo = series.filter(isPhotoUsable).at(-1);
  if (photo === undefined) return null;
  const attention = getPhotoAttention({ photo, baseline: series[0], borderTrend });
  return isWarning(attention) ? { attention, takenAt: photo.takenAt } : null;
}
