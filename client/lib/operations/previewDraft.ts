import { sortBy } from "es-toolkit";

import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import { assessSeries } from "@/lib/rules/assessment";
import type { BorderTrend } from "@/types/attention";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { buildTimeline } from "./buildTimeline";
import type { NewPhoto } from "./savePhoto";

const DRAFT_ID = "draft";

export interface DraftPreview {
  photo: TimelinePhoto;
  borderTrend: BorderTrend;
}

/** The values that `newPhoto` will show in its spot's timeline once it is saved. */
export function previewDraft(
  { photos, baseline }: Pick<SpotDetail, "photos" | "baseline">,
  { analysis, isNewBaseline, ...fields }: NewPhoto,
  isPro: boolean,
): DraftPreview {
  const isBaseline = baseline === null || isNewBaseline;
  const draft = {
    ...fields,
    id: DRAFT_ID,
    filePath: "",
    thumbnailPath: "",
    widthPx: PHOTO_SIZE_PX,
    isFileMissing: false,
    measurement: analysis.measurement,
    comparison: isBaseline ? null : analysis.comparison,
  };
  // The stored comparisons refer to the current baseline, so a new baseline stands alone.
  const timeline = isBaseline
    ? buildTimeline([draft], DRAFT_ID, isPro)
    : buildTimeline(sortBy([...photos, draft], ["takenAt"]), baseline.id, isPro);

  const draftIndex = timeline.findIndex(({ id }) => id === DRAFT_ID);
  const series = timeline.slice(0, draftIndex + 1).filter(({ attention }) => attention !== null);
  return {
    photo: timeline[draftIndex],
    borderTrend: series.length > 0 ? assessSeries(series, isPro).borderTrend : "insufficient",
  };
}
