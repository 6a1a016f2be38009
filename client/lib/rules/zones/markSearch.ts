import { compact, uniq } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";
import type { ZonePhoto } from "@/types/zone";

/** Each attempt takes seconds on a phone. */
const MAX_CANDIDATE_COUNT = 3;
/** Two points that are closer than this fraction of the frame are the same mark. */
const SAME_MARK_DISTANCE = 0.015;

/**
 * The photos to compare a new one with, in the order to try them. The newest photo that was itself
 * compared comes first: a retake of an unaligned photo shows the same marks as that photo, and
 * comparing the two would hide them. `earlierPhotos` is oldest first.
 */
export function getSearchCandidates<Candidate extends Pick<ZonePhoto, "searchStatus">>(
  earlierPhotos: Candidate[],
): Candidate[] {
  const newestFirst = [...earlierPhotos].reverse();
  const lastCompared = newestFirst.find(
    ({ searchStatus }) => searchStatus === "aligned" || searchStatus === "first",
  );
  return uniq(compact([lastCompared, ...newestFirst])).slice(0, MAX_CANDIDATE_COUNT);
}

export function isSameMark(first: Point, second: Point): boolean {
  return getPointDistance(first, second) < SAME_MARK_DISTANCE;
}
