import { ZONE_SUGGESTIONS, type ZoneSuggestion } from "@/constants/zoneSuggestions";
import type { ZoneOverview } from "@/types/zone";

/** Returns undefined for a zone that the user defined. */
export function findSuggestion(
  suggestionId: string | null | undefined,
): ZoneSuggestion | undefined {
  return ZONE_SUGGESTIONS.find(({ id }) => id === suggestionId);
}

export function getUnusedSuggestions(overviews: ZoneOverview[]): ZoneSuggestion[] {
  return ZONE_SUGGESTIONS.filter(
    ({ id }) => !overviews.some(({ zone }) => zone.suggestionId === id),
  );
}
