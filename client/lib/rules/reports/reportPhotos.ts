import { compact, union, uniq } from "es-toolkit";

import { MAX_REPORT_PHOTO_COUNT } from "@/constants/thresholds";

/** All three are null for a spot without photos. */
export interface KeyPhotoIds {
  earliestId: string | null;
  baselineId: string | null;
  latestId: string | null;
}

export function getDefaultPhotoIds({ baselineId, latestId }: KeyPhotoIds): string[] {
  return uniq(compact([baselineId, latestId]));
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
