/**
 * One channel in row-major order. Pixel (x, y) has its center at the normalized point
 * ((x + 0.5) / width, (y + 0.5) / height).
 */
export interface Plane {
  width: number;
  height: number;
  data: Float32Array;
}

/** A binary image in row-major order: 1 inside, 0 outside. */
export interface Mask {
  width: number;
  height: number;
  data: Uint8Array;
}

export function createPlane(width: number, height: number): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

export function createMask(width: number, height: number): Mask {
  return { width, height, data: new Uint8Array(width * height) };
}

export function convertMaskToPlane({ width, height, data }: Mask): Plane {
  return { width, height, data: new Float32Array(data) };
}

/** Selects the pixels whose value exceeds `threshold`. */
export function thresholdPlane({ width, height, data }: Plane, threshold: number): Mask {
  const output = new Uint8Array(data.length);
  for (let index = 0, count = data.length; index < count; index++) {
    if (data[index] > threshold) output[index] = 1;
  }
  return { width, height, data: output };
}

export function countMaskPixels({ data }: Mask): number {
  let pixelCount = 0;
  for (let index = 0, count = data.length; index < count; index++) pixelCount += data[index];
  return pixelCount;
}

/** Selects the pixels of `mask` that are not in `excluded`. */
export function subtractMask({ width, height, data }: Mask, excluded: Mask): Mask {
  const output = new Uint8Array(data.length);
  const excludedData = excluded.data;
  for (let index = 0, count = data.length; index < count; index++) {
    if (data[index] > excludedData[index]) output[index] = 1;
  }
  return { width, height, data: output };
}

/** Bilinear interpolation in pixel coordinates (integers are pixel centers), clamped to the edge. */
export function samplePlane({ width, height, data }: Plane, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const clampedY = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const left = clampedX | 0;
  const top = clampedY | 0;
  const stepX = left < width - 1 ? 1 : 0;
  const upperIndex = top * width + left;
  const lowerIndex = top < height - 1 ? upperIndex + width : upperIndex;
  const fractionX = clampedX - left;
  const upper = data[upperIndex] + (data[upperIndex + stepX] - data[upperIndex]) * fractionX;
  const lower = data[lowerIndex] + (data[lowerIndex + stepX] - data[lowerIndex]) * fractionX;
  return upper + (lower - upper) * (clampedY - top);
}

/** Returns `first + weight · second`, for two planes of one size. */
export function addPlanes(first: Plane, second: Plane, weight: number): Plane {
  const data = first.data.slice();
  const other = second.data;
  for (let index = 0, count = data.length; index < count; index++)
    data[index] += weight * other[index];
  return { ...first, data };
}
