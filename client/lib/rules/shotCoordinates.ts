import type { Point } from "@/types/geometry";
import type { Crop } from "@/types/photoEdits";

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

/** Converts a displacement from crop widths to shot coordinates. */
export function convertToShotOffset([x, y]: Point, crop: Crop): Point {
  "worklet";
  return rotatePoint([x * crop.fraction, y * crop.fraction], -crop.rotationDegrees);
}

/** Converts a point of the crop, which spans 0 to 1, to shot coordinates. */
export function convertToShotPoint([x, y]: Point, crop: Crop): Point {
  "worklet";
  return translatePoint(crop.center, convertToShotOffset([x - 0.5, y - 0.5], crop));
}

/** The inverse of `convertToShotPoint`. */
export function convertToCropPoint([x, y]: Point, crop: Crop): Point {
  "worklet";
  const offset = rotatePoint([x - crop.center[0], y - crop.center[1]], crop.rotationDegrees);
  return [offset[0] / crop.fraction + 0.5, offset[1] / crop.fraction + 0.5];
}
