import type { Point } from "@/types/geometry";
import type { PixelSize } from "@/types/zoneAnalysis";

/** Skin bends little within this distance, which is 1/32 of the photo's long side. */
export const CELL_SIZE_PX = 12;

/** Square cells over the later photo, indexed in row-major order. The last ones may overhang it. */
export interface Grid {
  columnCount: number;
  rowCount: number;
}

export function createGrid({ width, height }: PixelSize): Grid {
  return {
    columnCount: Math.ceil(width / CELL_SIZE_PX),
    rowCount: Math.ceil(height / CELL_SIZE_PX),
  };
}

export function getCellCenter({ columnCount }: Grid, cell: number): Point {
  const offset = CELL_SIZE_PX / 2;
  const row = Math.floor(cell / columnCount);
  return [(cell % columnCount) * CELL_SIZE_PX + offset, row * CELL_SIZE_PX + offset];
}

/** Returns −1 outside the grid. */
export function getCellAt({ columnCount, rowCount }: Grid, x: number, y: number): number {
  const column = Math.floor((x + 0.5) / CELL_SIZE_PX);
  const row = Math.floor((y + 0.5) / CELL_SIZE_PX);
  const isInside = column >= 0 && row >= 0 && column < columnCount && row < rowCount;
  return isInside ? row * columnCount + column : -1;
}

/** The square of cells within `cellRadius` rows and columns of `cell`, which is included. */
export function getCellsNear(
  { columnCount, rowCount }: Grid,
  cell: number,
  cellRadius: number,
): number[] {
  const centerRow = Math.floor(cell / columnCount);
  const firstColumn = Math.max(0, (cell % columnCount) - cellRadius);
  const lastColumn = Math.min(columnCount - 1, (cell % columnCount) + cellRadius);
  const lastRow = Math.min(rowCount - 1, centerRow + cellRadius);
  const cells: number[] = [];
  for (let row = Math.max(0, centerRow - cellRadius); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      cells.push(row * columnCount + column);
    }
  }
  return cells;
}
