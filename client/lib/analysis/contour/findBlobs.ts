import { uniq } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { estimateContrast, isBoxDark, measureContrast } from "./boxContrast";
import { buildIntegralImage, type IntegralImage } from "./integralImage";

/** Sides of the boxes, in frame widths: each fits inside a spot of 0.1% to 50% of the frame. */
const BOX_SIDES = [0.03, 0.045, 0.065, 0.09, 0.125, 0.17, 0.235, 0.31, 0.42, 0.56];
/** A box moves by this fraction of its side. */
const BOX_STEP = 0.25;
/** Radius of the spot around a box, in box sides. */
const RADIUS_PER_SIDE = 0.65;

/** A box this far from the frame's center, in frame widths, counts half. */
const HALF_WEIGHT_OFFSET = 0.1;
/** No box is centered farther than this from the frame's center along an axis. */
const MAX_OFFSET = 0.36;
/** The largest distance between a tap and the spot, in frame widths. */
export const TAP_TOLERANCE = 0.03;

/** A round region that differs from all that surrounds it. */
export interface Blob extends Circle {
  /** Contrast, weighted by the distance to the frame's center or to the tapped point. */
  score: number;
  isDark: boolean;
}

/** 1 at the frame's center, where the capture hints put the spot. */
export function getCenterWeight(offset: number): number {
  return 1 / (1 + (offset / HALF_WEIGHT_OFFSET) ** 2);
}

/** The best box of `side` pixels; null when no box has contrast. */
function findBestBlob(integral: IntegralImage, side: number, seedPoint: Point | null): Blob | null {
  const { size } = integral;
  const [focusX, focusY] = seedPoint ?? [0.5, 0.5];
  const radius = (RADIUS_PER_SIDE * side) / size;
  const searchRadius = seedPoint === null ? MAX_OFFSET : radius + TAP_TOLERANCE;
  const step = Math.max(1, Math.round(BOX_STEP * side));
  const stepCount = Math.floor((searchRadius * size) / step);
  const originX = Math.round(focusX * size - side / 2);
  const originY = Math.round(focusY * size - side / 2);

  let best: Blob | null = null;
  let bestScore = 0;
  // The order 0, 1, -1, 2, ... visits the likely rows first, so that most boxes exit early.
  const offsets = Array.from({ length: 2 * stepCount + 1 }, (_, index) =>
    index % 2 === 0 ? (-index / 2) * step : ((index + 1) / 2) * step,
  );
  for (const offsetY of offsets) {
    for (const offsetX of offsets) {
      const x = originX + offsetX;
      const y = originY + offsetY;
      if (x < 0 || y < 0 || x + side > size || y + side > size) continue;
      const offset = Math.sqrt(offsetX * offsetX + offsetY * offsetY) / size;
      const weight =
        seedPoint === null ? getCenterWeight(offset) : 1 - (offset / searchRadius) ** 2;
      if (weight * estimateContrast(integral, x, y, side) <= bestScore) continue;
      const score = weight * measureContrast(integral, x, y, side);
      if (score > bestScore) {
        bestScore = score;
        best = {
          center: [(x + side / 2) / size, (y + side / 2) / size],
          radius,
          score,
          isDark: isBoxDark(integral, x, y, side),
        };
      }
    }
  }
  return best;
}

/** The best blob of each size near `seedPoint`, or near the frame's center when that is null. */
export function findBlobs(image: RgbaImage, seedPoint: Point | null): Blob[] {
  const integral = buildIntegralImage(image);
  const sides = uniq(BOX_SIDES.map((side) => Math.max(2, Math.round(side * integral.size))));
  return sides.flatMap((side) => findBestBlob(integral, side, seedPoint) ?? []);
}
