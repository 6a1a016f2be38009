import type { Mask } from "./plane";

/** Pixel indices of the 4-connected region around `seedIndex`, which is cleared in `remaining`. */
function extractRegion(remaining: Uint8Array, width: number, seedIndex: number): number[] {
  const region = [seedIndex];
  remaining[seedIndex] = 0;
  for (let cursor = 0; cursor < region.length; cursor++) {
    const index = region[cursor];
    const x = index % width;
    if (x > 0 && remaining[index - 1] === 1) {
      remaining[index - 1] = 0;
      region.push(index - 1);
    }
    if (x < width - 1 && remaining[index + 1] === 1) {
      remaining[index + 1] = 0;
      region.push(index + 1);
    }
    if (index >= width && remaining[index - width] === 1) {
      remaining[index - width] = 0;
      region.push(index - width);
    }
    if (index + width < remaining.length && remaining[index + width] === 1) {
      remaining[index + width] = 0;
      region.push(index + width);
    }
  }
  return region;
}

/** The 4-connected components of `mask` as pixel indices. Each starts with its lowest index. */
export function findComponents({ width, data }: Mask): number[][] {
  const remaining = data.slice();
  const components: number[][] = [];
  for (let index = remaining.indexOf(1); index !== -1; index = remaining.indexOf(1, index)) {
    components.push(extractRegion(remaining, width, index));
  }
  return components;
}
