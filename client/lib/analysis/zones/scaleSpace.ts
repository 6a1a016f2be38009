import { createPlane, samplePlane, type Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";

const LEVEL_COUNT = 4;

/** Smoothed copies of `plane`. Level n has one pixel for each 2^n × 2^n pixels of `plane`. */
export function* buildScaleSpace(plane: Plane): Steps<Plane[]> {
  const levels: Plane[] = [];
  let source = plane;
  while (levels.length < LEVEL_COUNT) {
    const blurredRows = blurRowsTransposed(source);
    yield;
    levels.push(blurRowsTransposed(blurredRows));
    yield;
    source = halvePlane(source);
  }
  return levels;
}

/** Samples at a point of level 0, with the smoothing of a level whose pixels are `pixelSize` wide. */
export function sampleScaleSpace(levels: Plane[], [x, y]: Point, pixelSize: number): number {
  const position = Math.max(0, Math.min(levels.length - 1, Math.log2(pixelSize)));
  const index = Math.floor(position);
  const size = 2 ** index;
  const fine = samplePlane(levels[index], convertToLevel(x, size), convertToLevel(y, size));
  if (position === index) return fine;
  const coarse = samplePlane(
    levels[index + 1],
    convertToLevel(x, 2 * size),
    convertToLevel(y, 2 * size),
  );
  return fine + (coarse - fine) * (position - index);
}

/** The mean of each 2 × 2 block. */
export function halvePlane({ width, height, data }: Plane): Plane {
  const half = createPlane(width >> 1, height >> 1);
  const output = half.data;
  for (let row = 0, target = 0; row < half.height; row++) {
    const end = target + half.width;
    for (let top = 2 * row * width; target < end; target++, top += 2) {
      output[target] = (data[top] + data[top + 1] + data[top + width] + data[top + width + 1]) / 4;
    }
  }
  return half;
}

/** Converts a coordinate of level 0 to the level with `pixelSize`. Integers are pixel centers. */
export function convertToLevel(coordinate: number, pixelSize: number): number {
  return (coordinate + 0.5) / pixelSize - 0.5;
}

/** The kernel [1, 2, 1] / 4 along each row, transposed so that two calls filter both axes. */
function blurRowsTransposed({ width, height, data }: Plane): Plane {
  const output = new Float32Array(data.length);
  for (let row = 0; row < height; row++) {
    const last = (row + 1) * width - 1;
    let previous = data[row * width];
    let current = previous;
    let target = row;
    for (let index = row * width; index < last; index++, target += height) {
      const next = data[index + 1];
      output[target] = (previous + 2 * current + next) / 4;
      previous = current;
      current = next;
    }
    output[target] = (previous + 3 * current) / 4;
  }
  return { width: height, height: width, data: output };
}
