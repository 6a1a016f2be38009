import { getLongestDiameter } from "@/lib/geometry/polygon";
import {
  buildSpotOverview,
  type OverviewContext,
  type SpotRecords,
} from "@/lib/operations/spots/spotOverview";
import { type AssessmentContext, assessPhotos, getSeries } from "@/lib/rules/attention/assessment";
import { getMetricValues } from "@/lib/rules/attention/metricValues";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import { limitTrendPhotos } from "@/lib/rules/paywall/tiers";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { getDateAnomaly, sortPhotos } from "@/lib/rules/photos/photoOrder";
import { getFrameWidthsMm } from "@/lib/rules/photos/physicalScale";
import type { SpotAssessment } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";
import type { CheckedPhoto } from "@/types/photo";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

/** Derives everything that the screens and the report display for one spot. */
export function buildSpotDetail(
  records: SpotRecords & { photos: CheckedPhoto[] },
  context: OverviewContext,
): SpotDetail {
  const overview = buildSpotOverview(records, context);
  const photos = buildTimeline(
    sortPhotos<CheckedPhoto>(records.photos),
    records.spot.baselinePhotoId,
    context,
  );
  const baseline = photos.find(({ isBaseline }) => isBaseline) ?? null;
  const chartablePhotos =
    baseline !== null && isPhotoUsable(baseline)
      ? photos.filter((photo) => isPhotoUsable(photo) && photo.dateAnomaly === null)
      : [];
  const photoDays = new Map<string | null, CalendarDay>(
    photos.map(({ id, takenOn }) => [id, takenOn]),
  );
  const trendPhotos = limitTrendPhotos(chartablePhotos, context.isPro);

  return {
    ...overview,
    photos,
    baseline,
    latestPhoto: photos.find(({ id }) => id === overview.latestPhoto?.id) ?? null,
    warningPhoto: photos.find(({ id }) => id === overview.warningPhoto?.id) ?? null,
    trendPhotos,
    isTrendTruncated: trendPhotos.length < chartablePhotos.length,
    baselineDefect: getBaselineDefect(baseline, overview.assessment),
    uncountedPhotoCount: baseline === null ? 0 : photos.indexOf(baseline),
    visits: records.visits,
    symptoms: records.symptoms.map((symptom) => ({
      ...symptom,
      loggedOn: photoDays.get(symptom.photoId) ?? getCalendarDay(symptom.loggedAt),
    })),
  };
}

/** Adds the derived values to all of a spot's sorted `photos`. */
export function buildTimeline(
  photos: CheckedPhoto[],
  baselinePhotoId: string | null,
  { isPro, now }: AssessmentContext,
): TimelinePhoto[] {
  const series = getSeries(photos, baselinePhotoId);
  const baselineIndex = photos.length - series.length;
  const results = assessPhotos(series, isPro);
  const frameWidthsMm = getFrameWidthsMm(photos);

  return photos.map((photo, index) => {
    const frameWidthMm = frameWidthsMm[index];
    const longestDiameterMm =
      frameWidthMm === null ? null : getLongestDiameter(photo.measurement.contour) * frameWidthMm;
    return {
      ...photo,
      isBaseline: index === baselineIndex,
      attention: index < baselineIndex ? null : results[index - baselineIndex].attention,
      frameWidthMm,
      values: getMetricValues(photo, series[0], longestDiameterMm),
      dateAnomaly: getDateAnomaly(photo, photos, now),
    };
  });
}

function getBaselineDefect(
  baseline: TimelinePhoto | null,
  assessment: SpotAssessment | null,
): SpotDetail["baselineDefect"] {
  if (baseline === null) return null;
  if (baseline.isFileMissing) return "fileMissing";
  const isTooBright = assessment?.attention.reasons.some(
    ({ kind }) => kind === "baselineTooBright",
  );
  return isPhotoUsable(baseline) && !isTooBright ? null : "unusable";
}
