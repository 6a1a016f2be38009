import { rotatePoint, translatePoint } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";
import type { Crop } from "@/types/photoEdits";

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
