import { sortBy } from "es-toolkit";

import { BODY_AREAS } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

export interface SkinCheckProgress {
  /** Null when every spot is photographed or skipped. */
  current: SpotOverview | null;
  /** The spots after `current`. */
  upcoming: SpotOverview[];
  photographed: SpotOverview[];
  skipped: SpotOverview[];
  totalCount: number;
}

/** The overdue spots that can take a photo, from head to foot. Within an area, pins come first. */
export function selectDueSpots(overviews: SpotOverview[]): SpotOverview[] {
  const dueSpots = overviews.filter(
    ({ isOverdue, photoRestriction }) => isOverdue && photoRestriction === null,
  );
  return sortBy(dueSpots, [
    ({ spot }) => BODY_AREAS.indexOf(spot.bodyArea),
    ({ spot }) => spot.pin?.position[1] ?? Infinity,
    ({ spot }) => spot.spotNumber,
  ]);
}

/**
 * `initialSpots` are the due spots as they were at the start. A spot is photographed once its
 * photo count in `overviews` has grown, so the check needs no stored state of its own.
 */
export function getSkinCheckProgress(
  initialSpots: SpotOverview[],
  overviews: SpotOverview[],
  skippedSpotIds: string[],
): SkinCheckProgress {
  const photographed: SpotOverview[] = [];
  const skipped: SpotOverview[] = [];
  const pending: SpotOverview[] = [];

  for (const initial of initialSpots) {
    const overview = overviews.find(({ spot }) => spot.id === initial.spot.id);
    if (overview === undefined) continue;
    if (overview.photoCount > initial.photoCount) photographed.push(overview);
    else if (overview.photoRestriction !== null) continue;
    else if (skippedSpotIds.includes(overview.spot.id)) skipped.push(overview);
    else pending.push(overview);
  }

  return {
    current: pending.at(0) ?? null,
    upcoming: pending.slice(1),
    photographed,
    skipped,
    totalCount: photographed.length + skipped.length + pending.length,
  };
}
