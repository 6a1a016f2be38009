import type { Mask, Plane } from "./plane";

/** Minimum of each pixel and its two neighbors `stride` apart. The first and last `stride` pixels are copied. */
function erodeAxis(data: Float32Array, stride: number): Float32Array {
  const output = data.slice();
  for (let index = stride, end = data.length - stride; index < end; index++) {
    const previous = data[index - stride];
    const next = data[index + stride];
    const extreme = previous < next ? previous : next;
    if (extreme < data[index]) output[index] = extreme;
  }
  return output;
}

function dilateAxis(data: Float32Array, stride: number): Float32Array {
  const output = data.slice();
  for (let index = stride, end = data.length - stride; index < end; index++) {
    const previous = data[index - stride];
    const next = data[index + stride];
    const extreme = previous > next ? previous : next;
    if (extreme > data[index]) output[index] = extreme;
  }
  return output;
}

/** Minimum over 3 × 3 pixels. Rows wrap around, so the outermost columns are not meaningful. */
export function erodePlane(plane: Plane): Plane {
  return { ...plane, data: erodeAxis(erodeAxis(plane.data, 1), plane.width) };
}

/** Maximum over 3 × 3 pixels, with the same outermost columns as `erodePlane`. */
export function dilatePlane(plane: Plane): Plane {
  return { ...plane, data: dilateAxis(dilateAxis(plane.data, 1), plane.width) };
}

/** Removes bright and then dark details under 3 pixels wide: glints and hairs. */
export function removeSpecks(plane: Plane): Plane {
  const opened = dilatePlane(erodePlane(plane));
  return erodePlane(dilatePlane(opened));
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
