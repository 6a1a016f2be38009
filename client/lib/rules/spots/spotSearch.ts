import { deburr } from "es-toolkit";

import { formatLocation } from "@/constants/text/spot";
import type { Spot } from "@/types/spot";

/** Keeps the spots whose name, location, notes or number hold every word of `query`. */
export function searchSpots<Searched extends { spot: Spot }>(
  overviews: Searched[],
  query: string,
): Searched[] {
  const words = normalizeText(query).split(/\s+/);
  return overviews.filter(({ spot }) => {
    const text = normalizeText(`${spot.label}\n${formatLocation(spot)}\n${spot.notes}`);
    return words.every((word) => text.includes(word) || word === String(spot.spotNumber));
  });
}

/** Ignores case and accents. */
function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}
