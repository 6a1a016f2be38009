import type { RgbaImage } from "@/types/analysis";

import { BLACK_OFFSET } from "./opponentColor";

/** Lower than the weights of the contour search, which also divides by the skin's variation. */
const RED_GREEN_GAIN = 3;
const YELLOW_BLUE_GAIN = 2.1;

/** In log units a difference is a ratio, which exposure and skin tone do not change. */
const LOG_TABLE = Float32Array.from({ length: 256 }, (_, value) => Math.log(value + BLACK_OFFSET));

/** Summed-area table of log lightness, red–green and yellow–blue, interleaved. */
export interface IntegralImage {
  size: number;
  sums: Float64Array;
}

/** Totals of the three channels over a box, and its number of pixels. */
export type BoxSum = [lightness: number, redGreen: number, yellowBlue: number, pixelCount: number];

export function buildIntegralImage({ width, height, data }: RgbaImage): IntegralImage {
  const size = Math.min(width, height);
  const stride = 3 * (size + 1);
  const sums = new Float64Array(stride * (size + 1));
  for (let y = 0; y < size; y++) {
    let lightness = 0;
    let redGreen = 0;
    let yellowBlue = 0;
    let target = (y + 1) * stride + 3;
    for (let x = 0, offset = y * width * 4; x < size; x++, offset += 4, target += 3) {
      const red = LOG_TABLE[data[offset]];
      const green = LOG_TABLE[data[offset + 1]];
      const blue = LOG_TABLE[data[offset + 2]];
      lightness += (red + green + blue) / 3;
      redGreen += RED_GREEN_GAIN * (red - green);
      yellowBlue += YELLOW_BLUE_GAIN * ((red + green) / 2 - blue);
      sums[target] = sums[target - stride] + lightness;
      sums[target + 1] = sums[target + 1 - stride] + redGreen;
      sums[target + 2] = sums[target + 2 - stride] + yellowBlue;
    }
  }
  return { size, sums };
}

/** Sums the square of `side` pixels at (`x`, `y`). One outside the image reads the nearest edge. */
export function sumBox({ size, sums }: IntegralImage, x: number, y: number, side: number): BoxSum {
  const left = x < 0 ? 0 : x >= size ? size - 1 : x;
  const top = y < 0 ? 0 : y >= size ? size - 1 : y;
  const right = x + side > size ? size : x + side < 1 ? 1 : x + side;
  const bottom = y + side > size ? size : y + side < 1 ? 1 : y + side;
  const upper = 3 * (top * (size + 1) + left);
  const lower = 3 * (bottom * (size + 1) + left);
  const span = 3 * (right - left);
  return [
    sums[lower + span] - sums[lower] - sums[upper + span] + sums[upper],
    sums[lower + span + 1] - sums[lower + 1] - sums[upper + span + 1] + sums[upper + 1],
    sums[lower + span + 2] - sums[lower + 2] - sums[upper + span + 2] + sums[upper + 2],
    (right - left) * (bottom - top),
  ];
}
