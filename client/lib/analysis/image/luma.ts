import type { RgbaImage } from "@/types/analysis";

import type { Plane } from "./plane";

/** Rec. 601 luma, 0–255. */
export function convertToLuma({ width, height, data }: RgbaImage): Plane {
  const luma = new Float32Array(width * height);
  for (let index = 0, offset = 0, count = luma.length; index < count; index++, offset += 4) {
    luma[index] = (299 * data[offset] + 587 * data[offset + 1] + 114 * data[offset + 2]) / 1000;
  }
  return { width, height, data: luma };
}
