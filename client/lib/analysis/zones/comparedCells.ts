import { applyAffine } from "@/lib/analysis/alignment/affine";
import type { Steps } from "@/lib/analysis/steps";

import { CELL_SIZE_PX, createGrid, getCellCenter, getCellsNear } from "./grid";
import { getMatchesNear, type CellMatches } from "./growMatches";
import { fitLocalAffine } from "./localAffine";
import type { PreparedZonePhoto } from "./prepareZonePhoto";
import { getSkinFraction } from "./skinMask";

/** With fewer matches around it, a cell's position rests on one or two that may be wrong. */
const MIN_SUPPORT_COUNT = 5;
/** An unmatched cell amid this many matches is interpolated. A large new mark makes such a hole. */
const MIN_ENCLOSING_COUNT = 20;
const MIN_SKIN_FRACTION = 0.3;

/** The cells whose position in the earlier photo is known, and that show skin in both photos. */
export function* findComparedCells(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  matches: CellMatches,
): Steps<number[]> {
  const grid = createGrid(later.size);

  function isCompared(cell: number): boolean {
    const support = getMatchesNear(matches, grid, cell);
    const isAdjacent = getCellsNear(grid, cell, 1).some((neighbor) => matches.has(neighbor));
    if (support.length < (isAdjacent ? MIN_SUPPORT_COUNT : MIN_ENCLOSING_COUNT)) return false;
    if (matches.has(cell)) return true;

    const center = getCellCenter(grid, cell);
    const earlierCenter = applyAffine(fitLocalAffine(support, center), center);
    return (
      getSkinFraction(later.skin, center, CELL_SIZE_PX / 3) >= MIN_SKIN_FRACTION &&
      getSkinFraction(earlier.skin, earlierCenter, CELL_SIZE_PX / 3) >= MIN_SKIN_FRACTION
    );
  }

  const cells: number[] = [];
  for (let cell = 0; cell < grid.columnCount * grid.rowCount; cell++) {
    if (isCompared(cell)) cells.push(cell);
    yield;
  }
  return cells;
}
