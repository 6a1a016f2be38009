import type { Plane } from "./plane";

/** Nearest-rank percentile for a `fraction` of 0–1; 0 when `values` is empty. */
export function getPercentile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0;
  return new Float32Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function getMedian(values: ArrayLike<number>): number {
  return getPercentile(values, 0.5);
}

/** 0 when `values` is empty. */
export function getMean(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += values[index];
  return count === 0 ? 0 : sum / count;
}

/** The median of the pixels of `plane` at `indices`. */
export function getMedianAt({ data }: Plane, indices: number[]): number {
  return getMedian(indices.map((index) => data[index]));
}
