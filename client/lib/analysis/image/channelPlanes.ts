import type { RgbaImage } from "@/types/analysis";

import { getBinEdges } from "./downsample";
import { createPlane, type Plane } from "./plane";

/** Red, green and blue. */
export type ChannelPlanes = [Plane, Plane, Plane];

export function createChannelPlanes(size: number): ChannelPlanes {
  return [createPlane(size, size), createPlane(size, size), createPlane(size, size)];
}

/** Area average of one channel's 8-bit levels, without rounding. `size` is at most `image`'s sides. */
export function downsampleChannel(image: RgbaImage, channel: number, size: number): Plane {
  const { width, height, data } = image;
  const columnEdges = getBinEdges(width, size);
  const rowEdges = getBinEdges(height, size);
  const output = new Float32Array(size * size);
  const rowStride = 4 * width;
  for (let row = 0, target = 0; row < size; row++) {
    const rowCount = rowEdges[row + 1] - rowEdges[row];
    const rowStart = rowEdges[row] * rowStride + channel;
    const rowEnd = rowStart + rowCount * rowStride;
    for (let column = 0; column < size; column++, target++) {
      const left = columnEdges[column];
      const right = columnEdges[column + 1];
      let sum = 0;
      for (let shift = 4 * left, end = 4 * right; shift < end; shift += 4) {
        for (let offset = rowStart; offset < rowEnd; offset += rowStride)
          sum += data[offset + shift];
      }
      output[target] = sum / (rowCount * (right - left));
    }
  }
  return { width: size, height: size, data: output };
}
