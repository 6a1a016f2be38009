import type { RgbaImage } from "@/types/analysis";

import { downsampleImage } from "./downsample";

/** Smaller levels would merge a spot of 0.1% of the frame with the skin around it. */
const MIN_LEVEL_SIZE_PX = 48;

/** `image` followed by copies of half the previous size, finest first. */
export function buildPyramid(image: RgbaImage): RgbaImage[] {
  const halfSize = Math.floor(Math.min(image.width, image.height) / 2);
  if (halfSize < MIN_LEVEL_SIZE_PX) return [image];
  return [image, ...buildPyramid(downsampleImage(image, halfSize))];
}

/** The finest level whose pixels are at least `minPixelSize` frame widths, else the coarsest. */
export function selectLevel(pyramid: RgbaImage[], minPixelSize: number): RgbaImage {
  return pyramid.find((level) => 1 / level.width >= minPixelSize) ?? pyramid[pyramid.length - 1];
}
