import { uniq } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { buildIntegralImage, sumBox, type IntegralImage } from "./integralImage";

/** Sides of the boxes, in frame widths: each fits inside a spot of 0.1% to 50% of the frame. */
const BOX_SIDES = [0.03, 0.045, 0.065, 0.09, 0.125, 0.17, 0.235, 0.31, 0.42, 0.56];
/** A box moves by this fraction of its side. */
const BOX_STEP = 0.25;
/** Radius of the spot around a box, in box sides. */
const RADIUS_PER_SIDE = 0.65;
/** Side of the eight surrounding boxes, and their distance from the center, in box sides. */
const SURROUND_SIDE = 0.6;
const SURROUND_DISTANCE = 0.9;
/** Weight of the surround's variation. It rejects the edge of a shadow, which has only one side. */
const VARIATION_WEIGHT = 2;

/** A box this far from the frame's center, in frame widths, counts half. */
const HALF_WEIGHT_OFFSET = 0.1;
/** No box is centered farther than this from the frame's center along an axis. */
const MAX_OFFSET = 0.36;
/** How far a finger may miss the spot, in frame widths. */
export const TAP_TOLERANCE = 0.03;

const DIRECTIONS = Array.from({ length: 8 }, (_, index): Point => {
  const angle = (index * Math.PI) / 4;
  return [Math.cos(angle), Math.sin(angle)];
});

/** A round region that differs from all that surrounds it. */
export interface Blob extends Circle {
  /** Contrast, weighted by the distance to the frame's center or to the tapped point. */
  score: number;
}

/** 1 at the frame's center, where the capture hints put the spot. */
export function getCenterWeight(offset: number): number {
  return 1 / (1 + (offset / HALF_WEIGHT_OFFSET) ** 2);
}

/** Contrast between a box and the square around it: quick, and an estimate from above. */
function estimateContrast(integral: IntegralImage, x: number, y: number, side: number): number {
  const inner = sumBox(integral, x, y, side);
  const outer = sumBox(integral, x - side, y - side, 3 * side);
  const surroundCount = outer[3] - inner[3];
  const lightness = inner[0] / inner[3] - (outer[0] - inner[0]) / surroundCount;
  const redGreen = inner[1] / inner[3] - (outer[1] - inner[1]) / surroundCount;
  const yellowBlue = inner[2] / inner[3] - (outer[2] - inner[2]) / surroundCount;
  return Math.sqrt(lightness * lightness + redGreen * redGreen + yellowBlue * yellowBlue);
}

/** Contrast between a box and eight boxes around it, reduced when those disagree. */
function measureContrast(integral: IntegralImage, x: number, y: number, side: number): number {
  const inner = sumBox(integral, x, y, side);
  const surroundSide = Math.max(2, Math.round(SURROUND_SIDE * side));
  const inset = (side - surroundSide) / 2;
  const distance = SURROUND_DISTANCE * side + 0.5;
  const mean = [0, 0, 0];
  const differences = DIRECTIONS.map((direction) => {
    const left = Math.round(x + inset + distance * direction[0]);
    const top = Math.round(y + inset + distance * direction[1]);
    const difference = sumBox(integral, left, top, surroundSide);
    for (let channel = 0; channel < 3; channel++) {
      difference[channel] = inner[channel] / inner[3] - difference[channel] / difference[3];
      mean[channel] += difference[channel] / DIRECTIONS.length;
    }
    return difference;
  });
  const contrast = Math.hypot(mean[0], mean[1], mean[2]);
  let variance = 0;
  for (const difference of differences) {
    const dot = difference[0] * mean[0] + difference[1] * mean[1] + difference[2] * mean[2];
    variance += (dot / contrast - contrast) ** 2 / DIRECTIONS.length;
  }
  return contrast ** 2 / (contrast + VARIATION_WEIGHT * Math.sqrt(variance));
}

/** The best box of `side` pixels; null when none has any contrast. */
function findBestBlob(integral: IntegralImage, side: number, seedPoint: Point | null): Blob | null {
  const { size } = integral;
  const [focusX, focusY] = seedPoint ?? [0.5, 0.5];
  const radius = (RADIUS_PER_SIDE * side) / size;
  const reach = seedPoint === null ? MAX_OFFSET : radius + TAP_TOLERANCE;
  const step = Math.max(1, Math.round(BOX_STEP * side));
  const stepCount = Math.floor((reach * size) / step);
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
      const weight = seedPoint === null ? getCenterWeight(offset) : 1 - (offset / reach) ** 2;
      if (weight * estimateContrast(integral, x, y, side) <= bestScore) continue;
      const score = weight * measureContrast(integral, x, y, side);
      if (score > bestScore) {
        bestScore = score;
        best = { center: [(x + side / 2) / size, (y + side / 2) / size], radius, score };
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
