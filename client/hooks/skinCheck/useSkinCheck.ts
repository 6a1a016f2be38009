import { useState } from "react";

import {
  getSkinCheckProgress,
  selectDueSpots,
  type SkinCheckProgress,
} from "@/lib/rules/skinCheck/skinCheck";
import type { SpotOverview } from "@/types/spotViews";

export interface SkinCheck extends SkinCheckProgress {
  skipSpot: (spotId: string) => void;
  revisitSkippedSpots: () => void;
}

export function useSkinCheck(overviews: SpotOverview[]): SkinCheck {
  // Fixed at the start, because a spot stops being due when it is photographed.
  const [initialSpots] = useState(() => selectDueSpots(overviews));
  const [skippedSpotIds, setSkippedSpotIds] = useState<string[]>([]);

  return {
    ...getSkinCheckProgress(initialSpots, overviews, skippedSpotIds),
    skipSpot: (spotId) => setSkippedSpotIds((spotIds) => [...spotIds, spotId]),
    revisitSkippedSpots: () => setSkippedSpotIds([]),
  };
}
