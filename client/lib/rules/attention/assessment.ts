import { maxBy, range } from "es-toolkit";

import { limitTrendPhotos } from "@/lib/rules/paywall/tiers";
import { getLatestIndex } from "@/lib/rules/photos/photoOrder";
import { isBeforeVisit } from "@/lib/rules/visits/visitOrder";
import type { SpotAssessment, Warning } from "@/types/attention";
import type { PhotoDate, PhotoMetrics } from "@/types/photo";
import type { Visit } from "@/types/visit";

import { getPhotoAttention, isWarning } from "./attention";
import { type BorderSample, getBorderTrend, listBorderTrends } from "./borderTrend";
import { isPhotoUsable } from "./usability";

/** A spot's baseline followed by its later photos, in the order of `sortPhotos`. */
export type PhotoSeries = (PhotoMetrics & PhotoDate)[];

type PhotoResult = Pick<SpotAssessment, "attention" | "borderTrend">;

export interface AssessmentContext {
  isPro: boolean;
  now: Date;
  /** The spot's last clinician visit, which ends the warnings carried over from before it. */
  lastVisit?: Visit | null;
}

/** Leaves out the photos that precede the baseline, because their change does not count. */
export function getSeries<Dated extends PhotoDate>(
  photos: Dated[],
  baselinePhotoId: string | null,
): Dated[] {
  const baselineIndex = photos.findIndex(({ id }) => id === baselinePhotoId);
  return baselineIndex === -1 ? [] : photos.slice(baselineIndex);
}

/** Returns null for an empty `series`. */
export function assessSeries(
  series: PhotoSeries,
  context: AssessmentContext,
): SpotAssessment | null {
  if (series.length === 0) return null;
  const latestIndex = getLatestIndex(series, context.now);
  const getResult = createPhotoAssessor(series, context.isPro);
  const latestPhoto = series[latestIndex];
  const warning = findWarning(series, getResult, latestIndex, context);
  const earlierWarning = warning?.photoId === latestPhoto.id ? null : warning;
  return { ...getResult(latestIndex), warning, earlierWarning };
}

/** The result of `series[index]`, which depends on no later photo and not on the clock. */
export function assessPhoto(series: PhotoSeries, index: number, isPro: boolean): PhotoResult {
  const photo = series[index];
  const usablePhotos = series
    .slice(0, index + 1)
    .filter((other) => other.takenAt <= photo.takenAt && isPhotoUsable(other));
  const trendPhotos = limitTrendPhotos(usablePhotos, isPro);
  const borderTrend = getBorderTrend(listBorderSamples(trendPhotos));
  const isBorderTrendLimited = trendPhotos.length < usablePhotos.length;
  const attention = getPhotoAttention({
    photo,
    baseline: series[0],
    borderTrend,
    isBorderTrendLimited,
  });
  return { attention, borderTrend };
}

/** The result of `assessPhoto` for every index, in linear time. */
export function assessPhotos(series: PhotoSeries, isPro: boolean): PhotoResult[] {
  const getResult = createPhotoAssessor(series, isPro);
  return series.map((_, index) => getResult(index));
}

/** Equivalent to `assessPhoto`, with the work that all indices share done once. */
function createPhotoAssessor(series: PhotoSeries, isPro: boolean): (index: number) => PhotoResult {
  const usablePhotos: PhotoSeries = [];
  let sampleCount = 0;
  let newestTime = -Infinity;
  const prefixes = series.map((photo) => {
    if (isPhotoUsable(photo)) {
      usablePhotos.push(photo);
      if (!photo.measurement.isTraced) sampleCount += 1;
    }
    const time = photo.takenAt.getTime();
    newestTime = Math.max(newestTime, time);
    return { usableCount: usablePhotos.length, sampleCount, isBackdated: time < newestTime };
  });
  const fullTrends = listBorderTrends(listBorderSamples(usablePhotos));

  return (index) => {
    const prefix = prefixes[index];
    // The trend of a backdated photo leaves out the photos with later dates.
    if (prefix.isBackdated) return assessPhoto(series, index, isPro);
    const trendPhotos = limitTrendPhotos(usablePhotos.slice(0, prefix.usableCount), isPro);
    const isBorderTrendLimited = trendPhotos.length < prefix.usableCount;
    const borderTrend = isBorderTrendLimited
      ? getBorderTrend(listBorderSamples(trendPhotos))
      : (fullTrends[prefix.sampleCount - 1] ?? "insufficient");
    const attention = getPhotoAttention({
      photo: series[index],
      baseline: series[0],
      borderTrend,
      isBorderTrendLimited,
    });
    return { attention, borderTrend };
  };
}

/** Only a later photo that is usable and scale-verified replaces a warning. */
export function canReplaceWarning(photo: PhotoMetrics): boolean {
  return photo.comparison !== null && photo.comparison.isScaleVerified && isPhotoUsable(photo);
}

/**
 * The strongest, and then the newest, warning since the last photo that replaces warnings. A photo
 * that is dated after the clock can raise a warning, but replaces none unless all photos are.
 * A clinician visit ends the warnings of the photos before it, except that of the latest photo.
 */
function findWarning(
  series: PhotoSeries,
  getResult: (index: number) => PhotoResult,
  latestIndex: number,
  { now, lastVisit = null }: AssessmentContext,
): Warning | null {
  const isClockBehind = series[latestIndex].takenAt > now;
  const replacingIndex = series.findLastIndex(
    (photo) => canReplaceWarning(photo) && (isClockBehind || photo.takenAt <= now),
  );
  const startIndex = Math.max(0, replacingIndex);
  const newestFirstIndices = [
    ...range(latestIndex + 1, series.length),
    ...range(startIndex, latestIndex + 1),
  ].reverse();
  const warnings = newestFirstIndices
    .filter((index) => index === latestIndex || !isBeforeVisit(series[index], series, lastVisit))
    .map((index) => ({
      attention: getResult(index).attention,
      photoId: series[index].id,
      takenOn: series[index].takenOn,
    }))
    .filter(({ attention }) => isWarning(attention));
  return maxBy(warnings, getSeverity) ?? null;
}

/** 2 for elevated, 1 for moderate and 0 for no warning. */
export function getSeverity(warning: Warning | null): number {
  if (warning === null) return 0;
  return warning.attention.level === "elevated" ? 2 : 1;
}

/** A traced contour is left out, because its irregularity is that of the user's stroke. */
function listBorderSamples(photos: PhotoSeries): BorderSample[] {
  return photos
    .filter(({ measurement }) => !measurement.isTraced)
    .map(({ takenAt, measurement }) => ({ takenAt, irregularity: measurement.irregularity }));
}
