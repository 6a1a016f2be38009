import type { Steps } from "@/lib/analysis/steps";

import { findSeeds } from "./findSeeds";
import { growMatches, type CellMatches } from "./growMatches";
import type { PreparedZonePhoto } from "./prepareZonePhoto";

/** Growth from a wrong seed dies out within a few cells, so trying one costs little. */
const MAX_SEED_COUNT = 6;
const MIN_MATCH_COUNT = 40;

/** Returns null when the photos do not show enough of the same skin. */
export function* alignZonePhotos(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  onMatch?: (matchCount: number) => void,
): Steps<CellMatches | null> {
  const seeds = yield* findSeeds(earlier, later);
  for (const seed of seeds.slice(0, MAX_SEED_COUNT)) {
    const matches = yield* growMatches(earlier, later, seed, onMatch);
    if (matches.size >= MIN_MATCH_COUNT) return matches;
  }
  return null;
}
