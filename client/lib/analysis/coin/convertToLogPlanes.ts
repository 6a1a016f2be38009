import type { RgbaImage } from "@/types/analysis";

import { createPlane, type Plane } from "../image/plane";

/** Keeps sensor noise in the darkest levels from becoming a large ratio. */
const BLACK_LEVEL = 16;
/** A shadow changes brightness and not chroma, so chroma is the better evidence of metal. */
const CHROMA_WEIGHT = 2;

const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + BLACK_LEVEL));

export type LogPlanes = [brightness: Plane, redChroma: Plane, blueChroma: Plane];

/** In log units, an edge has the same strength under any exposure. */
export function convertToLogPlanes({ width, height, data }: RgbaImage): LogPlanes {
  const planes: LogPlanes = [
    createPlane(width, height),
    createPlane(width, height),
    createPlane(width, height),
  ];
  const [brightness, redChroma, blueChroma] = planes.map((plane) => plane.data);
  for (let index = 0; index < width * height; index++) {
    const green = LOG_LEVELS[data[4 * index + 1]];
    brightness[index] = green;
    redChroma[index] = CHROMA_WEIGHT * (LOG_LEVELS[data[4 * index]] - green);
    blueChroma[index] = CHROMA_WEIGHT * (LOG_LEVELS[data[4 * index + 2]] - green);
  }
  return planes;
}
