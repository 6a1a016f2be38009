import { isFlagged } from "@/lib/rules/attention/urgency";
import type { SpotOverview } from "@/types/spotViews";

import type { ReportSpot } from "./reportContent";

/** In the order of the report. */
export const SPOT_GROUPS = ["flagged", "other", "removed"] as const;
export type SpotGroup = (typeof SPOT_GROUPS)[number];

/** Unlike `needsAttention`, "flagged" includes a spot that is archived or that a clinician saw. */
export function getSpotGroup({ urgency }: SpotOverview): SpotGroup {
  if (urgency === "removed") return "removed";
  return isFlagged(urgency) ? "flagged" : "other";
}

export function filterByGroup(spots: ReportSpot[], group: SpotGroup): ReportSpot[] {
  return spots.filter(({ detail }) => getSpotGroup(detail) === group);
}
