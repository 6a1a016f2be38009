import type { TimelinePhoto } from "@/types/spotViews";

import { isPhotoUsable } from "./usability";

/** Ignores comparability, which describes the photo against the current baseline only. */
export function isUsableAsBaseline({ measurement, isFileMissing }: TimelinePhoto): boolean {
  return !isFileMissing && isPhotoUsable({ measurement, comparison: null });
}

/** The earliest suitable photo, which keeps the longest history. `photos` is oldest first. */
export function findBaselineCandidate(photos: TimelinePhoto[]): TimelinePhoto | null {
  return photos.find((photo) => !photo.isBaseline && isUsableAsBaseline(photo)) ?? null;
}
