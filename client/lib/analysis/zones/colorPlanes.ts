import { createPlane, type Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { RgbaImage } from "@/types/analysis";

/** Added to each sRGB level, so that the noise of a dark channel does not dominate its logarithm. */
const LEVEL_OFFSET = 10;
/** The logarithm of a mean level, indexed by the sum of 4 levels. */
const LOG_LEVELS = Float32Array.from({ length: 4 * 255 + 1 }, (_, sum) =>
  Math.log(sum / 4 + LEVEL_OFFSET),
);

/** Logarithms of the color, so that a contrast is the same in any light and on any skin tone. */
export interface ColorPlanes {
  /** (2 log G + 2 log B − log R) / 3. Brown pigment absorbs blue and green most, and lowers it. */
  lightness: Plane;
  /** log R − log G. */
  redness: Plane;
  /** log G − log B. */
  yellowness: Plane;
}

/** Averages each 2 × 2 block of `image`, which also halves its noise. */
export function* getColorPlanes(image: RgbaImage): Steps<ColorPlanes> {
  const width = image.width >> 1;
  const height = image.height >> 1;
  const planes = {
    lightness: createPlane(width, height),
    redness: createPlane(width, height),
    yellowness: createPlane(width, height),
  };
  for (let row = 0; row < height; row++) {
    convertRow(image, row, planes);
    yield;
  }
  return planes;
}

function convertRow({ width, data }: RgbaImage, row: number, planes: ColorPlanes): void {
  const lightness = planes.lightness.data;
  const redness = planes.redness.data;
  const yellowness = planes.yellowness.data;
  const end = (row + 1) * planes.lightness.width;
  let top = 8 * row * width;
  let bottom = top + 4 * width;
  for (let index = row * planes.lightness.width; index < end; index++, top += 8, bottom += 8) {
    const red = LOG_LEVELS[data[top] + data[top + 4] + data[bottom] + data[bottom + 4]];
    const green = LOG_LEVELS[data[top + 1] + data[top + 5] + data[bottom + 1] + data[bottom + 5]];
    const blue = LOG_LEVELS[data[top + 2] + data[top + 6] + data[bottom + 2] + data[bottom + 6]];
    lightness[index] = (2 * (green + blue) - red) / 3;
    redness[index] = red - green;
    yellowness[index] = green - blue;
  }
}
