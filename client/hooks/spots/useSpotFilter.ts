import { useState } from "react";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { searchSpots } from "@/lib/rules/spots/spotSearch";
import type { SpotListFilter } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

export interface SpotFilterState {
  filter: SpotListFilter;
  setFilter: (filter: SpotListFilter) => void;
  /** Null while the search is closed. A search covers active and archived spots. */
  query: string | null;
  setQuery: (query: string | null) => void;
  visibleSpots: SpotOverview[];
}

/** Returns to the active spots whenever one is added, unarchived or restored. */
export function useSpotFilter(overviews: SpotOverview[]): SpotFilterState {
  const [filter, setFilter] = useState<SpotListFilter>("active");
  const [query, setQuery] = useState<string | null>(null);

  const activeCount = selectSpotsOfFilter(overviews, "active").length;
  const [previousActiveCount, setPreviousActiveCount] = useState(activeCount);
  if (activeCount !== previousActiveCount) {
    setPreviousActiveCount(activeCount);
    if (activeCount > previousActiveCount) {
      setFilter("active");
      setQuery(null);
    }
  }

  const visibleSpots =
    query === null ? selectSpotsOfFilter(overviews, filter) : searchSpots(overviews, query);
  return { filter, setFilter, query, setQuery, visibleSpots };
}

function selectSpotsOfFilter(overviews: SpotOverview[], filter: SpotListFilter): SpotOverview[] {
  return overviews.filter(({ spot }) => SPOT_STATUS_RULES[spot.status].listFilter === filter);
}
