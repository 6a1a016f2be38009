import { sortBy } from "es-toolkit";

import type { AttentionLevel } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

type RankedSpot = Pick<SpotOverview, "assessment" | "currentSymptoms" | "spotNumber">;

const URGENCY_ORDER: (AttentionLevel | "sizeUnchecked" | "noPhotos")[] = [
  "elevated",
  "moderate",
  "unavailable",
  "sizeUnchecked",
  "low",
  "noPhotos",
];

/** Most urgent first, and by spot number within one rank. */
export function sortByUrgency<Spot extends RankedSpot>(spots: Spot[]): Spot[] {
  return sortBy(spots, [(spot) => URGENCY_ORDER.indexOf(getUrgency(spot)), "spotNumber"]);
}

function getUrgency({ assessment, currentSymptoms }: RankedSpot): (typeof URGENCY_ORDER)[number] {
  if (currentSymptoms.length > 0) return "elevated";
  if (assessment === null) return "noPhotos";
  // A poor latest photo must not move a warning down the list.
  const { level, isSizeUnchecked } = assessment.earlierWarning?.attention ?? assessment.attention;
  return isSizeUnchecked ? "sizeUnchecked" : level;
}
