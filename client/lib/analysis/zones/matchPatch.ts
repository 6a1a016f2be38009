import { applyAffine, type Affine } from "@/lib/analysis/alignment/affine";
import type { Plane } from "@/lib/analysis/image/plane";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";

import { getVertexOffset } from "./findMarks";

/** A patch spans two grid cells, and holds about 80 independent features. */
const PATCH_RADIUS_PX = 12;
/** The largest error of a prediction that the search corrects. */
const SEARCH_RADIUS_PX = 4;
const WINDOW_RADIUS_PX = PATCH_RADIUS_PX + SEARCH_RADIUS_PX + 1;
const WINDOW_SIZE_PX = 2 * WINDOW_RADIUS_PX + 1;
/** The detail is smooth, so one color of a checkerboard holds nearly all of it. */
const SAMPLE_STEP_PX = 2;
/** A peak this high is far above chance, so no other shift needs a look. */
const CERTAIN_CORRELATION = 0.55;
/** The width of a correlation peak, so that a scan at this step cannot miss one. */
const SCAN_STEP_PX = 2;
const NEIGHBOR_SHIFTS = [1, WINDOW_SIZE_PX, WINDOW_SIZE_PX + 1, WINDOW_SIZE_PX - 1];

export interface PatchMatch extends PointMatch {
  /** Normalized cross-correlation, from −1 to 1. */
  correlation: number;
  /** The peak's curvature in its flattest direction. It is about 0 along an edge or a stripe. */
  sharpness: number;
  /** The distance from the predicted position. */
  shiftPx: number;
}

/** Finds the earlier skin that resembles the patch around `center`, near where `affine` puts it. */
export function matchPatch(
  earlier: Plane,
  later: Plane,
  center: Point,
  affine: Affine,
): PatchMatch {
  const laterPoint: Point = [Math.round(center[0]), Math.round(center[1])];
  const getCorrelation = createCorrelator(
    readPatch(later, laterPoint),
    warpWindow(earlier, laterPoint, affine),
  );
  let shift = findLocalMaximum(getCorrelation, 0);
  if (getCorrelation(shift) < CERTAIN_CORRELATION) {
    const scannedShift = findLocalMaximum(getCorrelation, scanShifts(getCorrelation));
    if (getCorrelation(scannedShift) > getCorrelation(shift)) shift = scannedShift;
  }

  const correlation = getCorrelation(shift);
  const [wholeX, wholeY] = splitShift(shift);
  const [shiftX, shiftY] = [wholeX, wholeY].map((whole, axis) => {
    const step = NEIGHBOR_SHIFTS[axis];
    const offset = getVertexOffset(
      getCorrelation(shift - step),
      correlation,
      getCorrelation(shift + step),
    );
    return whole + Math.max(-0.5, Math.min(0.5, offset));
  });
  const curvatures = NEIGHBOR_SHIFTS.map((step, index) => {
    const squaredLength = index < 2 ? 1 : 2;
    const drop = 2 * correlation - getCorrelation(shift - step) - getCorrelation(shift + step);
    return drop / squaredLength;
  });
  return {
    later: laterPoint,
    earlier: applyAffine(affine, [laterPoint[0] + shiftX, laterPoint[1] + shiftY]),
    correlation,
    sharpness: Math.min(...curvatures),
    shiftPx: Math.hypot(shiftX, shiftY),
  };
}

/** The patch's nonzero samples, each with its index in the window. A shift is added to that index. */
interface Patch {
  values: number[];
  indices: number[];
}

function readPatch({ width, height, data }: Plane, [centerX, centerY]: Point): Patch {
  const values: number[] = [];
  const indices: number[] = [];
  const left = Math.max(0, centerX - PATCH_RADIUS_PX);
  const right = Math.min(width - 1, centerX + PATCH_RADIUS_PX);
  const bottom = Math.min(height - 1, centerY + PATCH_RADIUS_PX);
  for (let y = Math.max(0, centerY - PATCH_RADIUS_PX); y <= bottom; y++) {
    const windowRow =
      (y - centerY + WINDOW_RADIUS_PX) * WINDOW_SIZE_PX + WINDOW_RADIUS_PX - centerX;
    for (let x = left + (y & 1); x <= right; x += SAMPLE_STEP_PX) {
      const value = data[y * width + x];
      if (value === 0) continue;
      values[values.length] = value;
      indices[indices.length] = windowRow + x;
    }
  }
  return { values, indices };
}

/** Resamples `earlier` onto the later photo's pixels around `center`, with 0 outside its frame. */
function warpWindow({ width, height, data }: Plane, center: Point, affine: Affine): Float32Array {
  const samples = new Float32Array(WINDOW_SIZE_PX * WINDOW_SIZE_PX);
  const [stepX, , , stepY] = affine;
  const [maxX, maxY] = [width - 1, height - 1];
  for (let row = 0, target = 0; row < WINDOW_SIZE_PX; row++) {
    const start = applyAffine(affine, [
      center[0] - WINDOW_RADIUS_PX,
      center[1] - WINDOW_RADIUS_PX + row,
    ]);
    let x = start[0];
    let y = start[1];
    for (const end = target + WINDOW_SIZE_PX; target < end; target++, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= maxX || y >= maxY) continue;
      const index = (y | 0) * width + (x | 0);
      const fractionX = x - (x | 0);
      const upper = data[index] + (data[index + 1] - data[index]) * fractionX;
      const lower =
        data[index + width] + (data[index + width + 1] - data[index + width]) * fractionX;
      samples[target] = upper + (lower - upper) * (y - (y | 0));
    }
  }
  return samples;
}

/** The detail has a mean of about 0, so none is subtracted. */
function createCorrelator(
  { values, indices }: Patch,
  samples: Float32Array,
): (shift: number) => number {
  const patchEnergy = values.reduce((sum, value) => sum + value * value, 0);
  const correlations = new Map<number, number>();
  return (shift) => {
    let correlation = correlations.get(shift);
    if (correlation === undefined) {
      correlation = correlateAt(values, indices, samples, shift) / Math.sqrt(patchEnergy || 1);
      correlations.set(shift, correlation);
    }
    return correlation;
  };
}

function correlateAt(
  values: number[],
  indices: number[],
  samples: Float32Array,
  shift: number,
): number {
  let product = 0;
  let energy = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    const sample = samples[indices[index] + shift];
    product += values[index] * sample;
    energy += sample * sample;
  }
  return product / Math.sqrt(energy || 1);
}

function splitShift(shift: number): Point {
  const y = Math.round(shift / WINDOW_SIZE_PX);
  return [shift - y * WINDOW_SIZE_PX, y];
}

function findLocalMaximum(getCorrelation: (shift: number) => number, start: number): number {
  const [x, y] = splitShift(start);
  if (Math.max(Math.abs(x), Math.abs(y)) === SEARCH_RADIUS_PX) return start;
  let best = start;
  for (const shift of [start - 1, start + 1, start - WINDOW_SIZE_PX, start + WINDOW_SIZE_PX]) {
    if (getCorrelation(shift) > getCorrelation(best)) best = shift;
  }
  return best === start ? start : findLocalMaximum(getCorrelation, best);
}

function scanShifts(getCorrelation: (shift: number) => number): number {
  const limit = SEARCH_RADIUS_PX - 1;
  let best = 0;
  for (let y = -limit; y <= limit; y += SCAN_STEP_PX) {
    for (let x = -limit; x <= limit; x += SCAN_STEP_PX) {
      const shift = y * WINDOW_SIZE_PX + x;
      if (getCorrelation(shift) > getCorrelation(best)) best = shift;
    }
  }
  return best;
}
