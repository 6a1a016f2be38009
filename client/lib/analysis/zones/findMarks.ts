import type { Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";

/** In pixels of a level: just outside the largest mark that the next level does not resolve. */
export const RING_RADIUS_PX = 3;
export const RING_DIAGONAL_PX = 2;
/** Weaker minima are sensor noise. */
const MIN_STRENGTH = 0.012;
/** Bounds the time of every later step. */
const MAX_MARK_COUNT = 500;

/** A compact dark blob. Lengths are pixels of the scale space's level 0. */
export interface DetectedMark {
  position: Point;
  /** The radius of the ring of skin that surrounds it. */
  radius: number;
  /** How much darker it is than that ring, in log units. The level's smoothing lowers it a little. */
  strength: number;
}

/** Finds the marks at every level whose position passes `isOnSkin`, strongest first. */
export function* findMarks(
  levels: Plane[],
  isOnSkin: (mark: DetectedMark) => boolean,
): Steps<DetectedMark[]> {
  const candidates: DetectedMark[] = [];
  for (const [levelIndex, level] of levels.entries()) {
    for (let row = RING_RADIUS_PX; row < level.height - RING_RADIUS_PX; row++) {
      candidates.push(...findMarksInRow(level, row, 2 ** levelIndex).filter(isOnSkin));
      yield;
    }
  }
  candidates.sort((first, second) => second.strength - first.strength);

  const marks: DetectedMark[] = [];
  for (const candidate of candidates) {
    if (!marks.some((mark) => isSameMark(mark, candidate))) marks.push(candidate);
    if (marks.length === MAX_MARK_COUNT) break;
    yield;
  }
  return marks;
}

/**
 * The second darkest of `ring`, minus `center`. An edge or a hair crosses the ring twice and
 * scores about 0, while one neighboring mark does no harm.
 */
export function getRingContrast(center: number, ring: number[]): number {
  let darkest = Infinity;
  let secondDarkest = Infinity;
  for (let index = 0; index < ring.length; index++) {
    const value = ring[index];
    if (value < secondDarkest) secondDarkest = value < darkest ? darkest : value;
    if (value < darkest) darkest = value;
  }
  return secondDarkest - center;
}

function findMarksInRow({ width, data }: Plane, row: number, pixelSize: number): DetectedMark[] {
  const marks: DetectedMark[] = [];
  const end = (row + 1) * width - RING_RADIUS_PX;
  for (let index = row * width + RING_RADIUS_PX; index < end; index++) {
    const center = data[index];
    if (center > data[index - 1] || center >= data[index + 1]) continue;
    if (center > data[index - width] || center >= data[index + width]) continue;

    const strength = getRingContrast(center, [
      data[index - RING_RADIUS_PX],
      data[index + RING_RADIUS_PX],
      data[index - RING_RADIUS_PX * width],
      data[index + RING_RADIUS_PX * width],
      data[index - RING_DIAGONAL_PX * (width + 1)],
      data[index - RING_DIAGONAL_PX * (width - 1)],
      data[index + RING_DIAGONAL_PX * (width - 1)],
      data[index + RING_DIAGONAL_PX * (width + 1)],
    ]);
    if (strength < MIN_STRENGTH) continue;
    const x = index - row * width + getVertexOffset(data[index - 1], center, data[index + 1]);
    const y = row + getVertexOffset(data[index - width], center, data[index + width]);
    marks.push({
      position: [(x + 0.5) * pixelSize - 0.5, (y + 0.5) * pixelSize - 0.5],
      radius: RING_RADIUS_PX * pixelSize,
      strength,
    });
  }
  return marks;
}

/** The position of the extremum of the parabola through three samples, relative to the middle one. */
export function getVertexOffset(before: number, middle: number, after: number): number {
  const curvature = before - 2 * middle + after;
  return curvature === 0 ? 0 : (before - after) / (2 * curvature);
}

/** One mark responds at several levels, with centers well inside its largest ring. */
function isSameMark(first: DetectedMark, second: DetectedMark): boolean {
  const minDistance = (first.radius + second.radius) / 3;
  const deltaX = first.position[0] - second.position[0];
  const deltaY = first.position[1] - second.position[1];
  return deltaX * deltaX + deltaY * deltaY < minDistance * minDistance;
}
