import { BODY_AREAS, type BodyArea } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

export type SpotListItem =
  | { type: "heading"; key: string; bodyArea: BodyArea; spotCount: number }
  | { type: "spot"; key: string; overview: SpotOverview };

/** Groups from head to foot, and keeps the order of `overviews` within a body area. */
export function groupSpotsByBodyArea(overviews: SpotOverview[]): SpotListItem[] {
  return BODY_AREAS.flatMap((bodyArea): SpotListItem[] => {
    const group = overviews.filter(({ spot }) => spot.bodyArea === bodyArea);
    if (group.length === 0) return [];
    return [
      { type: "heading", key: bodyArea, bodyArea, spotCount: group.length },
      ...group.map((overview) => ({ type: "spot" as const, key: overview.spot.id, overview })),
    ];
  });
}
