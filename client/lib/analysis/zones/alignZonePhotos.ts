import { sumBy } from "es-toolkit";

import type { Steps } from "@/lib/analysis/steps";

import { findSeeds, type Seed } from "./findSeeds";
import { createGrid, getCellAt, type Grid } from "./grid";
import { growMatches, type CellMatches } from "./growMatches";
import type { PreparedZonePhoto } from "./prepareZonePhoto";

/** Growth from a wrong seed dies out within a few cells, so trying one costs little. */
const MAX_SEED_COUNT = 8;
/** Twice the most that growth on unrelated skin was seen to reach. */
const MIN_REGION_EVIDENCE = 20;

/**
 * Returns null when the photos do not show enough of the same skin. Two legs, or the skin on both
 * sides of a waistband, move separately, so each region grows from its own seed.
 */
export function* alignZonePhotos(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  onMatch?: (matchCount: number) => void,
): Steps<CellMatches | null> {
  const grid = createGrid(later.size);
  const matches: CellMatches = new Map();
  let seedCount = 0;
  for (const seed of yield* findSeeds(earlier, later)) {
    if (isCovered(seed, matches, grid)) continue;
    const region = yield* growMatches(earlier, later, seed, matches, (matchCount) =>
      onMatch?.(matches.size + matchCount),
    );
    if (sumEvidence(region) >= MIN_REGION_EVIDENCE) {
      region.forEach((match, cell) => matches.set(cell, match));
    }
    if (++seedCount === MAX_SEED_COUNT) break;
  }
  return matches.size > 0 ? matches : null;
}

function sumEvidence(matches: CellMatches): number {
  return sumBy([...matches.values()], ({ evidence }) => evidence);
}

function isCovered(seed: Seed, matches: CellMatches, grid: Grid): boolean {
  return seed.matches.every(({ later }) => matches.has(getCellAt(grid, ...later)));
}
