import { BODY_AREAS, type BodyArea } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

/** A row's position in the card that it shares with its neighbors. */
export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type SpotListItem =
  | { type: "heading"; key: string; bodyArea: BodyArea; spotCount: number }
  | { type: "spot"; key: string; overview: SpotOverview; groupPosition: GroupPosition };

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Groups from head to foot, and keeps the order of `overviews` within a body area. */
export function groupSpotsByBodyArea(overviews: SpotOverview[]): SpotListItem[] {
  return BODY_AREAS.flatMap((bodyArea): SpotListItem[] => {
    const group = overviews.filter(({ spot }) => spot.bodyArea === bodyArea);
    if (group.length === 0) return [];
    return [
      { type: "heading", key: bodyArea, bodyArea, spotCount: group.length },
      ...group.map((overview, index) => ({
        type: "spot" as const,
        key: overview.spot.id,
        overview,
        groupPosition: getGroupPosition(index, group.length),
      })),
    ];
  });
}
