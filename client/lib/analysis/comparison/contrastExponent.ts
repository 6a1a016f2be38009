import { clamp, sumBy } from "es-toolkit";

import { downsamplePlane } from "../image/downsample";
import { convertMaskToPlane, type Mask, type Plane } from "../image/plane";
import { getDotProduct } from "../math/leastSquares";

/** Each cell is compared with cells 9% of the frame away: coarse enough that defocus is no factor. */
const GRID_SIZE = 32;
const NEIGHBOR_DISTANCE = 3;
const NEIGHBOR_OFFSETS = [-1, 1, -GRID_SIZE, GRID_SIZE].map((step) => step * NEIGHBOR_DISTANCE);

/** The skin spans a narrow range of tones and the spot lies far below it, so trust is partial. */
const MAX_WEIGHT = 0.7;
/** With this few cells, the weight is halved. */
const HALF_WEIGHT_CELL_COUNT = 30;
/** Bounds how much of a real change a wrong estimate could hide. */
const MAX_EXPONENT = 1.3;

/**
 * Estimates the exponent that gives the follow-up's skin the contrast of the baseline's, since
 * cameras choose a tone curve for each photo. The planes are one aligned channel in log units.
 * The result tends to 1 as the two skins' patterns stop agreeing, as with new hair or freckles.
 */
export function getContrastExponent(baseline: Plane, followUp: Plane, skinMask: Mask): number {
  const cells = getSkinCells(skinMask);
  const baselineDetail = getCellDetail(baseline, cells);
  const followUpDetail = getCellDetail(followUp, cells);
  const covariance = getDotProduct(baselineDetail, followUpDetail);
  if (covariance <= 0) return 1;

  const baselineEnergy = getDotProduct(baselineDetail, baselineDetail);
  const followUpEnergy = getDotProduct(followUpDetail, followUpDetail);
  const sharedVarianceFraction = covariance ** 2 / (baselineEnergy * followUpEnergy);
  const coverage = cells.length / (cells.length + HALF_WEIGHT_CELL_COUNT);
  const weight = MAX_WEIGHT * sharedVarianceFraction * coverage;
  const contrastRatio = Math.sqrt(baselineEnergy / followUpEnergy);
  return clamp(contrastRatio ** weight, 1 / MAX_EXPONENT, MAX_EXPONENT);
}

/** Indices of the cells that are entirely skin, as are their four neighbors. */
function getSkinCells(skinMask: Mask): number[] {
  const coverage = downsamplePlane(convertMaskToPlane(skinMask), GRID_SIZE).data;
  return [...coverage.keys()].filter((cell) => {
    const column = cell % GRID_SIZE;
    if (column < NEIGHBOR_DISTANCE || column >= GRID_SIZE - NEIGHBOR_DISTANCE) return false;
    return (
      coverage[cell] === 1 && NEIGHBOR_OFFSETS.every((offset) => coverage[cell + offset] === 1)
    );
  });
}

/** Each cell minus the mean of its neighbors, which cancels exposure and any gradient of light. */
function getCellDetail(plane: Plane, cells: number[]): number[] {
  const { data } = downsamplePlane(plane, GRID_SIZE);
  return cells.map(
    (cell) =>
      data[cell] -
      sumBy(NEIGHBOR_OFFSETS, (offset) => data[cell + offset]) / NEIGHBOR_OFFSETS.length,
  );
}
