import { sortBy } from "es-toolkit";

import type { SpotAssessment, Urgency } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";
import type { SymptomKind } from "@/types/symptom";

/** A lower rank comes first. */
const URGENCY_RANKS: Record<Urgency, number> = {
  symptom: 0,
  elevated: 0,
  moderate: 1,
  unavailable: 2,
  sizeUnchecked: 3,
  baselineOnly: 4,
  low: 5,
  noPhotos: 6,
  removed: 7,
};

export function getUrgency(
  assessment: SpotAssessment | null,
  currentSymptoms: SymptomKind[],
): Urgency {
  if (currentSymptoms.length > 0) return "symptom";
  if (assessment === null) return "noPhotos";
  return (assessment.warning ?? assessment).attention.status;
}

/** True for a current symptom and for a warning. */
export function isFlagged(urgency: Urgency): boolean {
  return URGENCY_RANKS[urgency] <= URGENCY_RANKS.moderate;
}

export function getUrgencyRank(urgency: Urgency): number {
  return URGENCY_RANKS[urgency];
}

/** Most urgent first, and by spot number within one rank. */
export function sortByUrgency<Ranked extends Pick<SpotOverview, "urgency" | "spot">>(
  spots: Ranked[],
): Ranked[] {
  return sortBy(spots, [({ urgency }) => getUrgencyRank(urgency), ({ spot }) => spot.spotNumber]);
}
