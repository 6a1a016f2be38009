import type { Point } from "@/types/geometry";

/** Rotates clockwise about the origin. `degrees` is a multiple of 90 from −270 to 270. */
export function rotatePoint([x, y]: Point, degrees: number): Point {
  "worklet";
  const quarterTurnCount = (degrees / 90 + 4) % 4;
  if (quarterTurnCount === 1) return [-y, x];
  if (quarterTurnCount === 2) return [-x, -y];
  if (quarterTurnCount === 3) return [y, -x];
  return [x, y];
}

export function translatePoint([x, y]: Point, [offsetX, offsetY]: Point): Point {
  "worklet";
  return [x + offsetX, y + offsetY];
}

export function scalePoint([x, y]: Point, [originX, originY]: Point, factor: number): Point {
  return [originX + (x - originX) * factor, originY + (y - originY) * factor];
}

export function getPointDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Returns −1 for no `points`. */
export function findNearestIndex(points: Point[], target: Point): number {
  "worklet";
  const distances = points.map((point) => getPointDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}
