import type { Point } from "@/types/geometry";

import type { Plane } from "../image/plane";

/** Up, right, down and left; adding 1 to an index turns clockwise. */
const STEP_X = [0, 1, 0, -1];
const STEP_Y = [-1, 0, 1, 0];

/**
 * The outer boundary of a 4-connected region of values above `level`, clockwise and normalized,
 * with subpixel accuracy (marching squares). `startIndex` is the region's lowest pixel index.
 */
export function traceIsoline(plane: Plane, level: number, startIndex: number): Point[] {
  const { width, height, data } = plane;

  function getValue(x: number, y: number): number {
    return x < 0 || y < 0 || x >= width || y >= height ? -Infinity : data[y * width + x];
  }

  const points: Point[] = [];
  let x = startIndex % width;
  let y = Math.floor(startIndex / width);
  // The side of pixel (x, y) that faces the outside.
  let side = 0;
  do {
    const inner = getValue(x, y);
    const outer = getValue(x + STEP_X[side], y + STEP_Y[side]);
    const offset = outer === -Infinity ? 0.5 : (inner - level) / (inner - outer);
    points.push([
      (x + 0.5 + STEP_X[side] * offset) / width,
      (y + 0.5 + STEP_Y[side] * offset) / height,
    ]);

    const forward = (side + 1) % 4;
    if (getValue(x + STEP_X[forward], y + STEP_Y[forward]) > level) {
      x += STEP_X[forward];
      y += STEP_Y[forward];
      if (getValue(x + STEP_X[side], y + STEP_Y[side]) > level) {
        x += STEP_X[side];
        y += STEP_Y[side];
        side = (side + 3) % 4;
      }
    } else {
      side = forward;
    }
  } while (side !== 0 || y * width + x !== startIndex);
  return points;
}
