import { getCentroid, getEquivalentRadius } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { selectLevel } from "./pyramid";
import { type Channels, sampleColors } from "../image/sampleColors";
import { getPercentile } from "../image/statistics";
import { BLACK_OFFSET } from "./opponentColor";

/** Colors are compared this far inside and outside the contour, as a fraction of its radius. */
const HALF_WIDTH = 0.15;
/** A contour is only as good as its weaker parts, which may cross plain skin. */
const CONTRAST_PERCENTILE = 0.25;

function sampleScaledContour(image: RgbaImage, contour: Point[], scale: number): Channels {
  const [centerX, centerY] = getCentroid(contour);
  return sampleColors(
    image,
    Float32Array.from(contour, ([x]) => centerX + (x - centerX) * scale),
    Float32Array.from(contour, ([, y]) => centerY + (y - centerY) * scale),
  );
}

/** The log color difference across `contour` that three quarters of its points reach. */
export function getEdgeContrast(pyramid: RgbaImage[], contour: Point[]): number {
  const level = selectLevel(pyramid, (HALF_WIDTH * getEquivalentRadius(contour)) / 2);
  const inner = sampleScaledContour(level, contour, 1 - HALF_WIDTH);
  const outer = sampleScaledContour(level, contour, 1 + HALF_WIDTH);
  const differences = contour.map((_, index) =>
    Math.hypot(
      ...inner.map((values, channel) =>
        Math.log((values[index] + BLACK_OFFSET) / (outer[channel][index] + BLACK_OFFSET)),
      ),
    ),
  );
  return getPercentile(differences, CONTRAST_PERCENTILE);
}
