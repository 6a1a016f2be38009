const { imul } = Math;

const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** Returns the next uniform value from `min` (inclusive, default 0) to `max` (default 1). */
export type Random = (min?: number, max?: number) => number;

/** The 32-bit finalizer of MurmurHash3. */
export function hashInteger(value: number): number {
  const first = imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/**
 * The sequence depends only on `stream` and the integer `keys`, so a feature that is keyed by its
 * grid cell is the same in every frame that contains the cell.
 */
export function createRandom(stream: string, ...keys: number[]): Random {
  let state = 0;
  for (let index = 0; index < stream.length; index++) {
    state = hashInteger(state + stream.charCodeAt(index));
  }
  for (const key of keys) state = hashInteger(state + key + GOLDEN_RATIO_INCREMENT);

  return (min = 0, max = 1) => {
    state = (state + GOLDEN_RATIO_INCREMENT) | 0;
    return min + ((hashInteger(state) >>> 0) / 2 ** 32) * (max - min);
  };
}
