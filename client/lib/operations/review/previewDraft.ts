import { addPhoto, buildPhoto, type NewPhoto } from "@/lib/operations/photos/savePhoto";
import { buildTimeline } from "@/lib/operations/spotDetail/buildSpotDetail";
import {
  type AssessmentContext,
  assessPhoto,
  assessSeries,
  getSeries,
} from "@/lib/rules/attention/assessment";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import { listConflictingScales } from "@/lib/rules/photos/physicalScale";
import { findLastVisit } from "@/lib/rules/visits/visitOrder";
import type { BorderTrend, Warning } from "@/types/attention";
import type { CheckedPhoto } from "@/types/photo";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

const DRAFT_ID = "draft";

export interface DraftPreview {
  photo: TimelinePhoto;
  borderTrend: BorderTrend;
  /** Another photo's warning that still stands once the draft is saved. */
  earlierWarning: Warning | null;
  /** The stored photo whose later day contradicts the clock; null when there is none. */
  conflictingPhoto: TimelinePhoto | null;
  /** The draft has a scale, and the spot's scales then disagree. */
  hasScaleConflict: boolean;
}

/** The values that `newPhoto` will show in its spot's timeline once it is saved. */
export function previewDraft(
  detail: SpotDetail,
  newPhoto: NewPhoto,
  context: AssessmentContext,
): DraftPreview {
  const draft = { ...buildPhoto(DRAFT_ID, newPhoto, detail.photos), isFileMissing: false };
  const { baselinePhotoId } = addPhoto(detail, draft, newPhoto.isNewBaseline).spot;
  // The stored comparisons refer to the current baseline, so a new baseline stands alone.
  const photos =
    baselinePhotoId === DRAFT_ID
      ? [{ ...draft, comparison: null }]
      : sortPhotos<CheckedPhoto>([...detail.photos, draft]);

  const series = getSeries(photos, baselinePhotoId);
  const seriesIndex = series.findIndex(({ id }) => id === DRAFT_ID);
  const lastVisit = findLastVisit(detail.visits, context.now);
  const warning = assessSeries(series, { ...context, lastVisit })?.warning ?? null;
  const timeline = buildTimeline(photos, baselinePhotoId, context);
  return {
    photo: timeline[photos.findIndex(({ id }) => id === DRAFT_ID)],
    borderTrend:
      seriesIndex === -1
        ? "insufficient"
        : assessPhoto(series, seriesIndex, context.isPro).borderTrend,
    earlierWarning: warning?.photoId === DRAFT_ID ? null : warning,
    hasScaleConflict: draft.sizeReference !== null && listConflictingScales(photos).length > 0,
    conflictingPhoto:
      detail.photos.find(
        ({ id, takenOn }) => id === draft.conflictingPhotoId && takenOn > draft.takenOn,
      ) ?? null,
  };
}
