import type { Mask, Plane } from "./plane";

/** Maximum of `sign · value` along each row, transposed so that two calls filter both axes. */
function filterRowsTransposed({ width, height, data }: Plane, radius: number, sign: 1 | -1): Plane {
  const output = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let best = 0;
    let bestIndex = -Infinity;
    for (let center = first, target = y; center <= last; center++, target += height) {
      const end = center + radius > last ? last : center + radius;
      let index = end;
      // The window is rescanned only when its extremum has left it.
      if (bestIndex < center - radius) {
        best = -Infinity;
        index = center - radius < first ? first : center - radius;
      }
      for (; index <= end; index++) {
        const value = sign * data[index];
        if (value >= best) {
          best = value;
          bestIndex = index;
        }
      }
      output[target] = sign * best;
    }
  }
  return { width: height, height: width, data: output };
}

/** Maximum over a square of side `2 · radius + 1`, for an integer `radius`. */
function dilatePlane(plane: Plane, radius: number): Plane {
  return filterRowsTransposed(filterRowsTransposed(plane, radius, 1), radius, 1);
}

/** Minimum over a square of side `2 · radius + 1`, for an integer `radius`. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return filterRowsTransposed(filterRowsTransposed(plane, radius, -1), radius, -1);
}

/** Removes dark details that are narrower than `2 · radius + 1` pixels. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/**
 * Approximate Euclidean distance in pixels to the nearest pixel of `mask` (a two-pass chamfer
 * transform); 0 inside it, and Infinity everywhere when it is empty.
 */
export function getDistanceToMask({ width, height, data }: Mask): Plane {
  // A border of one pixel removes the bounds checks.
  const stride = width + 2;
  const padded = new Float32Array(stride * (height + 2)).fill(Infinity);
  for (let y = 0; y < height; y++) {
    for (let x = 0, index = (y + 1) * stride + 1; x < width; x++, index++) {
      padded[index] = data[y * width + x] === 1 ? 0 : getStepDistance(padded, index, -1, -stride);
    }
  }
  const output = new Float32Array(data.length);
  for (let y = height - 1; y >= 0; y--) {
    const start = (y + 1) * stride + 1;
    for (let index = start + width - 1; index >= start; index--) {
      if (padded[index] === 0) continue;
      const distance = getStepDistance(padded, index, 1, stride);
      if (distance < padded[index]) padded[index] = distance;
    }
    output.set(padded.subarray(start, start + width), y * width);
  }
  return { width, height, data: output };
}

/** Shortest distance to `index` through the four neighbors that the current pass has visited. */
function getStepDistance(data: Float32Array, index: number, stepX: number, stepY: number): number {
  const row = index + stepY;
  const straight = (data[row] < data[index + stepX] ? data[row] : data[index + stepX]) + 1;
  const diagonal = (data[row - 1] < data[row + 1] ? data[row - 1] : data[row + 1]) + Math.SQRT2;
  return straight < diagonal ? straight : diagonal;
}
