import type { Mask } from "../image/plane";
import type { PreparedPhoto } from "./preparePhoto";

/** In spot radii: near enough to share the spot's light, wide enough to outvote a new lobe. */
const RING_WIDTH_RADII = 1.6;
/** Keeps enough skin around a very small spot. */
const RING_EXTRA_PX = 4;
/** Light varies smoothly, so a quarter of the pixels determines it. */
const SAMPLE_STRIDE_PX = 2;
/** Several samples for each term of a quadratic surface. */
const MIN_SAMPLE_COUNT = 24;

/** Pixel indices of `skinMask` around the spot, or null when too little skin is visible. */
export function getSkinRing(photo: PreparedPhoto, skinMask: Mask): number[] | null {
  const { width, height, data: distances } = photo.spotDistance;
  const maxDistance = RING_WIDTH_RADII * photo.spotRadiusPx + RING_EXTRA_PX;
  const indices: number[] = [];
  for (let y = 0; y < height; y += SAMPLE_STRIDE_PX) {
    for (let index = y * width; index < (y + 1) * width; index += SAMPLE_STRIDE_PX) {
      if (skinMask.data[index] === 1 && distances[index] < maxDistance) indices.push(index);
    }
  }
  return indices.length < MIN_SAMPLE_COUNT ? null : indices;
}
