import type { Point } from "@/types/geometry";

import { sumBox, type IntegralImage } from "./integralImage";

/** Side of the eight surrounding boxes, and their distance from the center, in box sides. */
const SURROUND_SIDE = 0.6;
const SURROUND_DISTANCE = 0.9;
/** Weight of the surround's variation. It rejects the edge of a shadow, which has only one side. */
const VARIATION_WEIGHT = 2;

const DIRECTIONS = Array.from({ length: 8 }, (_, index): Point => {
  const angle = (index * Math.PI) / 4;
  return [Math.cos(angle), Math.sin(angle)];
});

/**
 * Contrast between a box inside the image and the square around it: quick, and seldom under
 * `measureContrast`. It runs for every box, so it allocates nothing.
 */
export function estimateContrast(
  { size, sums }: IntegralImage,
  x: number,
  y: number,
  side: number,
): number {
  const stride = 3 * (size + 1);
  const left = x > side ? x - side : 0;
  const top = y > side ? y - side : 0;
  const outerWidth = (x + 2 * side < size ? x + 2 * side : size) - left;
  const outerHeight = (y + 2 * side < size ? y + 2 * side : size) - top;
  const innerCount = side * side;
  const surroundCount = outerWidth * outerHeight - innerCount;
  const innerAcross = 3 * side;
  const innerDown = side * stride;
  const outerAcross = 3 * outerWidth;
  const outerDown = outerHeight * stride;
  let inner = y * stride + 3 * x;
  let outer = top * stride + 3 * left;
  let squareSum = 0;
  for (let channel = 0; channel < 3; channel++, inner++, outer++) {
    const innerSum =
      sums[inner + innerDown + innerAcross] -
      sums[inner + innerDown] -
      sums[inner + innerAcross] +
      sums[inner];
    const outerSum =
      sums[outer + outerDown + outerAcross] -
      sums[outer + outerDown] -
      sums[outer + outerAcross] +
      sums[outer];
    const difference = innerSum / innerCount - (outerSum - innerSum) / surroundCount;
    squareSum += difference * difference;
  }
  return Math.sqrt(squareSum);
}

export function isBoxDark(integral: IntegralImage, x: number, y: number, side: number): boolean {
  const inner = sumBox(integral, x, y, side);
  const outer = sumBox(integral, x - side, y - side, 3 * side);
  return inner[0] / inner[3] < outer[0] / outer[3];
}

/** Contrast between a box and eight boxes around it, reduced when those disagree. */
export function measureContrast(
  integral: IntegralImage,
  x: number,
  y: number,
  side: number,
): number {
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
  if (contrast === 0) return 0;
  let variance = 0;
  for (const difference of differences) {
    const dot = difference[0] * mean[0] + difference[1] * mean[1] + difference[2] * mean[2];
    variance += (dot / contrast - contrast) ** 2 / DIRECTIONS.length;
  }
  return contrast ** 2 / (contrast + VARIATION_WEIGHT * Math.sqrt(variance));
}
