import { clamp } from "es-toolkit";

import { HINT_FRAME_SIZE_PX } from "@/constants/thresholds";
import type { RgbaImage } from "@/types/analysis";

import { getPackedPixels, GREEN_MASK, RED_BLUE_MASK } from "../contour/packedPixels";
import type { Plane } from "../image/plane";

/** The sum of a larger block would overflow from red into blue. */
const MAX_BLOCK_SIDE_PX = 16;

/** Rec. 601 luma (0–255) at about the size of a hint frame, so that a photo and its hint agree. */
export function getLumaFrame(image: RgbaImage): Plane {
  const pixels = getPackedPixels(image);
  const stride = image.width;
  const side = clamp(Math.round(stride / HINT_FRAME_SIZE_PX), 1, MAX_BLOCK_SIDE_PX);
  const width = Math.floor(image.width / side);
  const height = Math.floor(image.height / side);
  const data = new Float32Array(width * height);
  const divisor = 1000 * side * side;
  for (let y = 0, target = 0; y < height; y++) {
    for (let x = 0, corner = y * side * stride; x < width; x++, corner += side, target++) {
      let redBlue = 0;
      let green = 0;
      for (let row = 0, start = corner; row < side; row++, start += stride) {
        for (let index = start, end = start + side; index < end; index++) {
          const pixel = pixels[index];
          redBlue += pixel & RED_BLUE_MASK;
          green += pixel & GREEN_MASK;
        }
      }
      data[target] =
        (299 * (redBlue & 0xffff) + 587 * (green >> 8) + 114 * (redBlue >>> 16)) / divisor;
    }
  }
  return { width, height, data };
}
