import type { Spot } from "@/types/spot";
import type { TimelinePhoto } from "@/types/spotViews";

import { isPhotoUsable } from "./usability";

type CandidatePhoto = Pick<TimelinePhoto, "id" | "measurement" | "isFileMissing">;

/** Ignores comparability, which describes the photo against the current baseline only. */
export function isUsableAsBaseline({
  measurement,
  isFileMissing,
}: Omit<CandidatePhoto, "id">): boolean {
  return !isFileMissing && isPhotoUsable({ measurement, comparison: null });
}

/** The earliest suitable photo, which keeps the longest history. `photos` is oldest first. */
export function findBaselineCandidate(photos: TimelinePhoto[]): TimelinePhoto | null {
  return photos.find((photo) => !photo.isBaseline && isUsableAsBaseline(photo)) ?? null;
}

/**
 * The earliest usable photo that precedes the baseline, unless the user chose the baseline. Returns
 * the present baseline's id when there is none. `photos` is oldest first.
 */
export function getDefaultBaselineId(
  { baselinePhotoId, isBaselineChosen }: Pick<Spot, "baselinePhotoId" | "isBaselineChosen">,
  photos: CandidatePhoto[],
): string | null {
  if (isBaselineChosen) return baselinePhotoId;
  return (
    photos.find((photo) => photo.id === baselinePhotoId || isUsableAsBaseline(photo))?.id ?? null
  );
}
