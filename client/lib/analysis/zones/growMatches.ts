import type { Steps } from "@/lib/analysis/steps";

import type { Seed } from "./findSeeds";
import { createGrid, getCellAt, getCellCenter, getCellsNear, type Grid } from "./grid";
import { matchCell, type CellMatch } from "./matchCell";
import type { PreparedZonePhoto } from "./prepareZonePhoto";

/** In cells. Growth steps over a strap or a featureless gap of one cell. */
const GROWTH_CELL_RADIUS = 2;
/** In cells. Farther matches have almost no weight in the prediction. */
const SUPPORT_CELL_RADIUS = 3;
/** A cell that failed is tried once more, when a nearer match has improved its prediction. */
const MAX_ATTEMPT_COUNT = 2;

/** The match of each cell of the later photo's grid, by cell index. */
export type CellMatches = Map<number, CellMatch>;

/**
 * Matches cell after cell outward from `seed`, always continuing from the best match so far.
 * The cells of `excluded` are skipped.
 */
export function* growMatches(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  seed: Seed,
  excluded: CellMatches,
  onMatch?: (matchCount: number) => void,
): Steps<CellMatches> {
  const grid = createGrid(later.size);
  const matches: CellMatches = new Map();
  const attemptCounts = new Uint8Array(grid.columnCount * grid.rowCount);
  const priorities = new Map(seed.matches.map(({ later: [x, y] }) => [getCellAt(grid, x, y), 1]));

  while (priorities.size > 0) {
    const cell = popBestCell(priorities);
    if (excluded.has(cell)) continue;
    attemptCounts[cell]++;
    const support = [...seed.matches, ...getMatchesNear(matches, grid, cell)];
    const match = matchCell(earlier, later, getCellCenter(grid, cell), support);
    yield;
    if (match === null) continue;

    matches.set(cell, match);
    onMatch?.(matches.size);
    for (let cellRadius = 1; cellRadius <= GROWTH_CELL_RADIUS; cellRadius++) {
      // The mean is from 0 to 1, so every adjacent cell precedes every farther one.
      const priority = (match.correlation + match.evidence) / 2 - cellRadius;
      for (const neighbor of getCellsNear(grid, cell, cellRadius)) {
        const maxAttemptCount = cellRadius === 1 ? MAX_ATTEMPT_COUNT : 1;
        if (matches.has(neighbor) || attemptCounts[neighbor] >= maxAttemptCount) continue;
        if (priority > (priorities.get(neighbor) ?? -Infinity)) priorities.set(neighbor, priority);
      }
    }
  }
  return matches;
}

export function getMatchesNear(matches: CellMatches, grid: Grid, cell: number): CellMatch[] {
  const nearby: CellMatch[] = [];
  for (const neighbor of getCellsNear(grid, cell, SUPPORT_CELL_RADIUS)) {
    const match = matches.get(neighbor);
    if (match) nearby.push(match);
  }
  return nearby;
}

function popBestCell(priorities: Map<number, number>): number {
  let [bestCell, bestPriority] = [-1, -Infinity];
  priorities.forEach((priority, cell) => {
    if (priority <= bestPriority) return;
    bestCell = cell;
    bestPriority = priority;
  });
  priorities.delete(bestCell);
  return bestCell;
}
