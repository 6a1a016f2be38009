import type { RgbaImage } from "@/types/analysis";

import type { Affine } from "../alignment/affine";
import { type ChannelPlanes, createChannelPlanes } from "./channelPlanes";
import { createMask, type Mask } from "./plane";

export interface ResampledImage {
  /** 8-bit levels. The image's edge is replicated beyond its frame. */
  levels: ChannelPlanes;
  /** The pixels that lie inside the image's frame. */
  frameMask: Mask;
}

/** Bilinear samples of `image` on a square grid. `affine` maps the grid's points to the image's. */
export function resampleImage(image: RgbaImage, affine: Affine, size: number): ResampledImage {
  const { width, height, data } = image;
  const [xx, xy, x0, yx, yy, y0] = affine;
  const levels = createChannelPlanes(size);
  const frameMask = createMask(size, size);
  const [red, green, blue] = levels.map((plane) => plane.data);
  const isInside = frameMask.data;
  const stepX = (xx * width) / size;
  const stepY = (yx * height) / size;
  // Just inside the last pixel, so that the right and lower neighbors exist.
  const maxX = width - 1.001;
  const maxY = height - 1.001;
  const rowStride = 4 * width;
  for (let row = 0, index = 0; row < size; row++) {
    let sourceX = ((xx * 0.5 + xy * (row + 0.5)) / size + x0) * width - 0.5;
    let sourceY = ((yx * 0.5 + yy * (row + 0.5)) / size + y0) * height - 0.5;
    for (const end = index + size; index < end; index++, sourceX += stepX, sourceY += stepY) {
      const x = sourceX < 0 ? 0 : sourceX > maxX ? maxX : sourceX;
      const y = sourceY < 0 ? 0 : sourceY > maxY ? maxY : sourceY;
      if (x === sourceX && y === sourceY) isInside[index] = 1;
      const left = x | 0;
      const top = y | 0;
      const lowerRight = (x - left) * (y - top);
      const upperRight = x - left - lowerRight;
      const lowerLeft = y - top - lowerRight;
      const upperLeft = 1 - upperRight - lowerLeft - lowerRight;
      const upper = top * rowStride + 4 * left;
      const lower = upper + rowStride;
      red[index] =
        upperLeft * data[upper] +
        upperRight * data[upper + 4] +
        lowerLeft * data[lower] +
        lowerRight * data[lower + 4];
      green[index] =
        upperLeft * data[upper + 1] +
        upperRight * data[upper + 5] +
        lowerLeft * data[lower + 1] +
        lowerRight * data[lower + 5];
      blue[index] =
        upperLeft * data[upper + 2] +
        upperRight * data[upper + 6] +
        lowerLeft * data[lower + 2] +
        lowerRight * data[lower + 6];
    }
  }
  return { levels, frameMask };
}
