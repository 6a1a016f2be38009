import { applyAffine, type Affine } from "@/lib/analysis/alignment/affine";
import type { PixelRect, Point } from "@/types/geometry";
import type { PixelSize, ZoneMapping } from "@/types/zoneAnalysis";

import { CELL_SIZE_PX, createGrid, getCellAt } from "./grid";
import { fitLocalAffine, getAffineScale } from "./localAffine";

/** Where the skin at a point of one photo is in the other photo. */
export interface LinkedView {
  position: Point;
  /** A length of one width of the source photo spans this many widths of the other photo. */
  scale: number;
  /** How far the skin is turned clockwise in the other photo. */
  rotationRadians: number;
}

/** Points are fractions of each photo's width and height. Null outside the compared skin. */
export function mapToEarlier(mapping: ZoneMapping, laterPoint: Point): Point | null {
  if (!isCompared(mapping, laterPoint)) return null;
  const { position } = getLinkedView(mapping, laterPoint, "later");
  return isInsideFrame(position) ? position : null;
}

/** The inverse of `mapToEarlier`. */
export function mapToLater(mapping: ZoneMapping, earlierPoint: Point): Point | null {
  const { position } = getLinkedView(mapping, earlierPoint, "earlier");
  return isCompared(mapping, position) ? position : null;
}

/** `point` is in the `source` photo. Outside the compared skin, the result is extrapolated. */
export function getLinkedView(
  { earlierSize, laterSize, matches }: ZoneMapping,
  point: Point,
  source: "earlier" | "later",
): LinkedView {
  const isForward = source === "later";
  const [sourceSize, targetSize] = isForward ? [laterSize, earlierSize] : [earlierSize, laterSize];
  const directedMatches = isForward
    ? matches
    : matches.map(({ earlier, later }) => ({ earlier: later, later: earlier }));
  const pixel = convertToPixels(point, sourceSize);
  const affine = fitLocalAffine(directedMatches, pixel);
  return {
    position: convertToFractions(applyAffine(affine, pixel), targetSize),
    scale: (getAffineScale(affine) * sourceSize.width) / targetSize.width,
    rotationRadians: getAffineRotation(affine),
  };
}

/** The parts of the later photo that were not compared, as fractions of it. None overlap. */
export function getUncomparedRects({ laterSize, comparedCells }: ZoneMapping): PixelRect[] {
  const { columnCount, rowCount } = createGrid(laterSize);
  const compared = new Set(comparedCells);
  const getX = (column: number): number => Math.min(1, (column * CELL_SIZE_PX) / laterSize.width);
  const getY = (row: number): number => Math.min(1, (row * CELL_SIZE_PX) / laterSize.height);

  const rects: PixelRect[] = [];
  for (let row = 0; row < rowCount; row++) {
    let runStart = 0;
    for (let column = 0; column <= columnCount; column++) {
      if (column < columnCount && !compared.has(row * columnCount + column)) continue;
      const [x, y] = [getX(runStart), getY(row)];
      if (column > runStart)
        rects.push({ x, y, width: getX(column) - x, height: getY(row + 1) - y });
      runStart = column + 1;
    }
  }
  return rects;
}

/** Integer pixel coordinates are pixel centers. */
export function convertToFractions([x, y]: Point, { width, height }: PixelSize): Point {
  return [(x + 0.5) / width, (y + 0.5) / height];
}

function convertToPixels([x, y]: Point, { width, height }: PixelSize): Point {
  return [x * width - 0.5, y * height - 0.5];
}

function getAffineRotation([xx, xy, , yx, yy]: Affine): number {
  return Math.atan2(yx - xy, xx + yy);
}

function isInsideFrame(point: Point): boolean {
  return point.every((coordinate) => coordinate >= 0 && coordinate <= 1);
}

function isCompared({ laterSize, comparedCells }: ZoneMapping, laterPoint: Point): boolean {
  const cell = getCellAt(createGrid(laterSize), ...convertToPixels(laterPoint, laterSize));
  return isInsideFrame(laterPoint) && comparedCells.includes(cell);
}
