import type { RgbaImage } from "@/types/analysis";

import { getPackedPixels, GREEN_MASK, RED_BLUE_MASK } from "./packedPixels";

/** Smaller levels would merge a spot of 0.1% of the frame with the skin around it. */
const MIN_LEVEL_SIZE_PX = 48;
/** Half of the divisor 4 in each channel, which rounds the mean to the nearest level. */
const RED_BLUE_ROUNDING = 0x00020002;
const GREEN_ROUNDING = 0x00000200;
const OPAQUE = 0xff << 24;

/** The mean of each block of 2 × 2 pixels. */
function halveImage(image: RgbaImage): RgbaImage {
  const pixels = getPackedPixels(image);
  const stride = image.width;
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const output = new Int32Array(width * height);
  for (let y = 0, target = 0; y < height; y++) {
    for (let x = 0, index = 2 * y * stride; x < width; x++, index += 2, target++) {
      const first = pixels[index];
      const second = pixels[index + 1];
      const third = pixels[index + stride];
      const fourth = pixels[index + stride + 1];
      const redBlue =
        (first & RED_BLUE_MASK) +
        (second & RED_BLUE_MASK) +
        (third & RED_BLUE_MASK) +
        (fourth & RED_BLUE_MASK);
      const green =
        (first & GREEN_MASK) + (second & GREEN_MASK) + (third & GREEN_MASK) + (fourth & GREEN_MASK);
      output[target] =
        (((redBlue + RED_BLUE_ROUNDING) >> 2) & RED_BLUE_MASK) |
        (((green + GREEN_ROUNDING) >> 2) & GREEN_MASK) |
        OPAQUE;
    }
  }
  return { width, height, data: new Uint8Array(output.buffer) };
}

/** `image` followed by copies of half the previous size, finest first. */
export function buildPyramid(image: RgbaImage): RgbaImage[] {
  if (Math.min(image.width, image.height) < 2 * MIN_LEVEL_SIZE_PX) return [image];
  return [image, ...buildPyramid(halveImage(image))];
}

/** The finest level whose pixels are at least `minPixelSize` frame widths, else the coarsest. */
export function selectLevel(pyramid: RgbaImage[], minPixelSize: number): RgbaImage {
  return pyramid.find((level) => 1 / level.width >= minPixelSize) ?? pyramid[pyramid.length - 1];
}
