import type { Warning } from "@/types/attention";
import type { RevisionEffects, SpotWithPhotos } from "@/types/spotRevision";

import {
  type AssessmentContext,
  assessSeries,
  canReplaceWarning,
  getSeries,
  getSeverity,
  type PhotoSeries,
} from "./assessment";
import { getUrgency } from "./urgency";
import { isPhotoUsable } from "./usability";

/** Compares a spot's level before and after an edit. Both have their photos sorted. */
export function getRevisionEffects(
  stored: SpotWithPhotos,
  revised: SpotWithPhotos,
  context: AssessmentContext,
): RevisionEffects {
  const storedWarning =
    assessSeries(getSeries(stored.photos, stored.spot.baselinePhotoId), context)?.warning ?? null;
  const series = getSeries(revised.photos, revised.spot.baselinePhotoId);
  const assessment = assessSeries(series, context);
  const isLowered = getSeverity(assessment?.warning ?? null) < getSeverity(storedWarning);
  const baseline = series.at(0);
  const isBaselineReplaced =
    stored.spot.baselinePhotoId !== null && baseline?.id !== stored.spot.baselinePhotoId;

  return {
    newBaseline:
      isBaselineReplaced && baseline !== undefined
        ? { photoId: baseline.id, takenOn: baseline.takenOn, isUsable: isPhotoUsable(baseline) }
        : null,
    loweredWarning: isLowered ? storedWarning : null,
    newUrgency: getUrgency(assessment, []),
  };
}

/** True when `photoId` follows the photo of `warning` in `series` and replaces it by measurement. */
export function isWarningReplacedBy(
  series: PhotoSeries,
  warning: Warning,
  photoId: string,
): boolean {
  const warningIndex = series.findIndex(({ id }) => id === warning.photoId);
  return series
    .slice(warningIndex + 1)
    .some((photo) => photo.id === photoId && canReplaceWarning(photo));
}
