import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { getDotProduct, getNormalMatrix, solveLinearSystem } from "../math/leastSquares";
import type { PreparedPhoto } from "./preparePhoto";

/** The first fit finds the outliers, such as hair, glare or new pigment; the others omit them. */
const FIT_COUNT = 3;
const OUTLIER_DEVIATIONS = 2.5;
/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
const MAD_TO_DEVIATION = 1.4826;
/** Per sample. A ring barely determines curvature at its center, so flatter surfaces are preferred. */
const CURVATURE_RIDGE = 0.01;
const FIRST_CURVATURE_TERM = 3;
/** Keeps the equations solvable when the samples lie on one line. */
const RIDGE = 1e-6;

type SpotGeometry = Pick<PreparedPhoto, "spotCenter" | "spotRadiusPx" | "spotMask">;

/** A quadratic model of how a quantity varies across the skin, and so across the spot. */
export interface LightSurface {
  /** Of 1, x, y, x², xy and y², with x and y in spot diameters from the spot's center. */
  coefficients: number[];
  /** Standard deviation of the skin about the surface. */
  noise: number;
}

/** Fits `values`, which were sampled at the pixel `indices` of `photo`. */
export function fitLightSurface(
  photo: SpotGeometry,
  indices: number[],
  values: number[],
): LightSurface {
  const { width } = photo.spotMask;
  const [columnOffsets, rowOffsets] = getAxes(photo);
  const x = indices.map((index) => columnOffsets[index % width]);
  const y = indices.map((index) => rowOffsets[Math.floor(index / width)]);
  const terms = [x.map(() => 1), x, y, multiply(x, x), multiply(x, y), multiply(y, y)];

  let weights = terms[0];
  let surface: LightSurface = { coefficients: [], noise: 0 };
  for (let fitIndex = 0; fitIndex < FIT_COUNT; fitIndex++) {
    const coefficients = solveCoefficients(terms, values, weights);
    const errors = values.map((value, index) =>
      Math.abs(value - evaluateQuadratic(coefficients, x[index], y[index])),
    );
    const noise = MAD_TO_DEVIATION * getMedian(errors);
    weights = errors.map((error) => (error <= OUTLIER_DEVIATIONS * noise ? 1 : 0));
    surface = { coefficients, noise };
  }
  return surface;
}

export function getValueAtSpot({ coefficients }: LightSurface): number {
  return coefficients[0];
}

/** `plane` has the size of `photo`. */
export function subtractLightSurface(
  plane: Plane,
  photo: SpotGeometry,
  { coefficients }: LightSurface,
): Plane {
  const [columnOffsets, rowOffsets] = getAxes(photo);
  const data = plane.data.slice();
  let index = 0;
  for (const y of rowOffsets) {
    for (const x of columnOffsets) data[index++] -= evaluateQuadratic(coefficients, x, y);
  }
  return { ...plane, data };
}

/** The surface's x of each column and y of each row. */
function getAxes({ spotMask, spotCenter, spotRadiusPx }: SpotGeometry): number[][] {
  const diameterPx = Math.max(1, 2 * spotRadiusPx);
  return [spotMask.width, spotMask.height].map((length, axis) =>
    Array.from({ length }, (_, index) => (index + 0.5 - spotCenter[axis] * length) / diameterPx),
  );
}

/** Each of `weights` is 0 or 1. */
function solveCoefficients(terms: number[][], values: number[], weights: number[]): number[] {
  const columns = terms.map((term) => multiply(term, weights));
  const matrix = getNormalMatrix(columns, RIDGE);
  for (let term = FIRST_CURVATURE_TERM; term < terms.length; term++) {
    matrix[term][term] += CURVATURE_RIDGE * values.length;
  }
  return solveLinearSystem(
    matrix,
    columns.map((column) => getDotProduct(column, values)),
  );
}

function evaluateQuadratic(coefficients: number[], x: number, y: number): number {
  return (
    coefficients[0] +
    x * (coefficients[1] + x * coefficients[3] + y * coefficients[4]) +
    y * (coefficients[2] + y * coefficients[5])
  );
}

function multiply(first: number[], second: number[]): number[] {
  return first.map((value, index) => value * second[index]);
}
