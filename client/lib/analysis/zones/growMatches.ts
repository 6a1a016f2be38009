import { getAnisotropy } from "@/lib/analysis/alignment/affine";
import type { Steps } from "@/lib/analysis/steps";
import type { PointMatch } from "@/types/zoneAnalysis";

import type { Seed } from "./findSeeds";
import {
  CELL_SIZE_PX,
  createGrid,
  getCellAt,
  getCellCenter,
  getCellsNear,
  type Grid,
} from "./grid";
import { fitLocalAffine } from "./localAffine";
import { matchPatch, type PatchMatch } from "./matchPatch";
import type { PreparedZonePhoto } from "./prepareZonePhoto";
import { getSkinFraction } from "./skinMask";

/** About 4 standard deviations above the correlation of unrelated skin. */
const MIN_CORRELATION = 0.45;
/** A weaker peak is still improbable when it lies where its neighbors predict. */
const PREDICTED_PEAK = { minCorrelation: 0.33, maxShiftPx: 1.2 };
/** Rejects a patch that matches equally well all along an edge. */
const MIN_SHARPNESS = 0.05;
/** Skin that is foreshortened more than this in one photo shows too little to compare. */
const MAX_ANISOTROPY = 2.2;
const MIN_SKIN_FRACTION = 0.5;
/** In cells. Growth steps over a strap or a featureless gap of one cell. */
const GROWTH_REACH = 2;
/** In cells. Farther matches have almost no weight in the prediction. */
const SUPPORT_REACH = 3;
/** A cell that failed is tried once more, when a nearer match has improved its prediction. */
const MAX_ATTEMPT_COUNT = 2;

/** The match of each cell of the later photo's grid, by cell index. */
export type CellMatches = Map<number, PatchMatch>;

/** Matches cell after cell outward from `seed`, always continuing from the best match so far. */
export function* growMatches(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  seed: Seed,
  onMatch?: (matchCount: number) => void,
): Steps<CellMatches> {
  const grid = createGrid(later.size);
  const matches: CellMatches = new Map();
  const attemptCounts = new Uint8Array(grid.columnCount * grid.rowCount);
  const priorities = new Map(seed.matches.map(({ later: [x, y] }) => [getCellAt(grid, x, y), 1]));

  while (priorities.size > 0) {
    const cell = takeBestCell(priorities);
    attemptCounts[cell]++;
    const support = [...seed.matches, ...getMatchesNear(matches, grid, cell)];
    const match = matchCell(earlier, later, cell, support);
    yield;
    if (match === null) continue;

    matches.set(cell, match);
    onMatch?.(matches.size);
    for (let reach = 1; reach <= GROWTH_REACH; reach++) {
      // A correlation is at most 1, so every adjacent cell precedes every farther one.
      const priority = match.correlation - reach;
      for (const neighbor of getCellsNear(grid, cell, reach)) {
        const maxAttemptCount = reach === 1 ? MAX_ATTEMPT_COUNT : 1;
        if (matches.has(neighbor) || attemptCounts[neighbor] >= maxAttemptCount) continue;
        if (priority > (priorities.get(neighbor) ?? -Infinity)) priorities.set(neighbor, priority);
      }
    }
  }
  return matches;
}

export function getMatchesNear(matches: CellMatches, grid: Grid, cell: number): PatchMatch[] {
  const nearby: PatchMatch[] = [];
  for (const neighbor of getCellsNear(grid, cell, SUPPORT_REACH)) {
    const match = matches.get(neighbor);
    if (match) nearby.push(match);
  }
  return nearby;
}

function takeBestCell(priorities: Map<number, number>): number {
  let [bestCell, bestPriority] = [-1, -Infinity];
  priorities.forEach((priority, cell) => {
    if (priority <= bestPriority) return;
    bestCell = cell;
    bestPriority = priority;
  });
  priorities.delete(bestCell);
  return bestCell;
}

function matchCell(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  cell: number,
  support: PointMatch[],
): PatchMatch | null {
  const center = getCellCenter(createGrid(later.size), cell);
  if (getSkinFraction(later.skin, center, CELL_SIZE_PX / 2) < MIN_SKIN_FRACTION) return null;
  const affine = fitLocalAffine(support, center);
  const anisotropy = getAnisotropy(affine);
  if (anisotropy < 0 || anisotropy > MAX_ANISOTROPY) return null;

  const match = matchPatch(earlier.texture.detail, later.texture.detail, center, affine);
  const minCorrelation =
    match.shiftPx <= PREDICTED_PEAK.maxShiftPx ? PREDICTED_PEAK.minCorrelation : MIN_CORRELATION;
  const isAccepted =
    match.correlation >= minCorrelation &&
    match.sharpness >= MIN_SHARPNESS &&
    getSkinFraction(earlier.skin, match.earlier, CELL_SIZE_PX / 2) >= MIN_SKIN_FRACTION;
  return isAccepted ? match : null;
}
