import type { RgbaImage } from "@/types/analysis";

/** Three channels of one list of samples. */
export type Channels = [Float32Array, Float32Array, Float32Array];

export function createChannels(length: number): Channels {
  return [new Float32Array(length), new Float32Array(length), new Float32Array(length)];
}

/** Bilinear RGB at the normalized points (`xs[i]`, `ys[i]`), clamped to the edge. */
export function sampleColors(image: RgbaImage, xs: Float32Array, ys: Float32Array): Channels {
  const { width, height, data } = image;
  const colors = createChannels(xs.length);
  for (let index = 0, count = xs.length; index < count; index++) {
    const x = xs[index] * width - 0.5;
    const y = ys[index] * height - 0.5;
    const left = x < 0 ? 0 : x > width - 1 ? width - 1 : x | 0;
    const top = y < 0 ? 0 : y > height - 1 ? height - 1 : y | 0;
    const stepX = x > 0 && left < width - 1 ? 4 : 0;
    const stepY = y > 0 && top < height - 1 ? 4 * width : 0;
    const fractionX = x - left;
    const fractionY = y - top;
    for (let channel = 0, offset = (top * width + left) * 4; channel < 3; channel++, offset++) {
      const upperLeft = data[offset];
      const lowerLeft = data[offset + stepY];
      const upper = upperLeft + (data[offset + stepX] - upperLeft) * fractionX;
      const lower = lowerLeft + (data[offset + stepY + stepX] - lowerLeft) * fractionX;
      colors[channel][index] = upper + (lower - upper) * fractionY;
    }
  }
  return colors;
}
