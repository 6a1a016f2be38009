import { compact, union, uniq } from "es-toolkit";

import { MAX_REPORT_PHOTO_COUNT } from "@/constants/thresholds";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import type { PhotoSummary } from "@/types/photo";
import type { SpotOverview } from "@/types/spotViews";

/** All are null for a spot without photos. */
export interface KeyPhotoIds {
  earliestId: string | null;
  baselineId: string | null;
  latestUsableId: string | null;
  /** The photo behind the spot's warning. */
  warningId: string | null;
}

/**
 * `photos` is oldest first, and may be empty when the latest photo is usable. If no photo since the
 * baseline is usable, the latest one stands in, because a clinician may still read it.
 */
export function getKeyPhotoIds(overview: SpotOverview, photos: PhotoSummary[]): KeyPhotoIds {
  const { spot, earliestPhotoId, latestPhoto, assessment } = overview;
  const baselineIndex = photos.findIndex(({ id }) => id === spot.baselinePhotoId);
  const latestIndex = photos.findIndex(({ id }) => id === latestPhoto?.id);
  const usablePhoto = photos.slice(baselineIndex, latestIndex + 1).findLast(isPhotoUsable);
  return {
    earliestId: earliestPhotoId,
    baselineId: spot.baselinePhotoId,
    latestUsableId: (usablePhoto ?? latestPhoto)?.id ?? null,
    warningId: assessment?.warning?.photoId ?? null,
  };
}

export function getDefaultPhotoIds({
  baselineId,
  warningId,
  latestUsableId,
}: KeyPhotoIds): string[] {
  return uniq(compact([baselineId, warningId, latestUsableId]));
}

/** A later baseline hides earlier change, so the earliest photo cannot be left out then. */
export function getRequiredPhotoIds({ earliestId, baselineId }: KeyPhotoIds): string[] {
  return earliestId === null || earliestId === baselineId ? [] : [earliestId];
}

/** The photos of one spot that its report shows. A summary-only report ignores `chosenIds`. */
export function getIncludedPhotoIds(
  keyPhotoIds: KeyPhotoIds,
  chosenIds: string[],
  isSummaryOnly: boolean,
): string[] {
  const optionalIds = isSummaryOnly ? getDefaultPhotoIds(keyPhotoIds) : chosenIds;
  return union(getRequiredPhotoIds(keyPhotoIds), optionalIds);
}

export function isReportTooLarge(photoCount: number): boolean {
  return photoCount > MAX_REPORT_PHOTO_COUNT;
}
