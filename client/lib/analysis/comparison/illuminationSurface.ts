import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { createQuadraticFitter, evaluateQuadratic, type Quadratic } from "../math/quadraticSurface";
import type { PreparedPhoto } from "./preparePhoto";

/** The first fit finds the outliers, such as hair, glare or new pigment; the others omit them. */
const FIT_COUNT = 3;
const OUTLIER_DEVIATIONS = 2.5;
/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
const MAD_TO_DEVIATION = 1.4826;
/** Per sample. A ring barely determines curvature at its center, so flatter surfaces are preferred. */
const CURVATURE_RIDGE = 0.01;

type SpotGeometry = Pick<PreparedPhoto, "spotCenter" | "spotRadiusPx" | "spotMask">;

/** A quadratic model of how a quantity varies across the skin, and so across the spot. */
export interface IlluminationSurface {
  /** Its x and y are in spot diameters from the spot's center. */
  coefficients: Quadratic;
  /** Standard deviation of the skin about the surface. */
  noise: number;
}

/** Fits `values`, which were sampled at the pixel `indices` of `photo`. */
export function fitIlluminationSurface(
  photo: SpotGeometry,
  indices: number[],
  values: number[],
): IlluminationSurface {
  const { width } = photo.spotMask;
  const [columnOffsets, rowOffsets] = getAxes(photo);
  const xs = Float32Array.from(indices, (index) => columnOffsets[index % width]);
  const ys = Float32Array.from(indices, (index) => rowOffsets[Math.floor(index / width)]);
  const samples = Float32Array.from(values);

  let weights = samples.map(() => 1);
  let surface: IlluminationSurface = { coefficients: [], noise: 0 };
  for (let fitIndex = 0; fitIndex < FIT_COUNT; fitIndex++) {
    const coefficients = createQuadraticFitter(xs, ys, weights, CURVATURE_RIDGE)(samples);
    const errors = samples.map((value, index) =>
      Math.abs(value - evaluateQuadratic(coefficients, xs[index], ys[index])),
    );
    const noise = MAD_TO_DEVIATION * getMedian(errors);
    weights = errors.map((error) => (error <= OUTLIER_DEVIATIONS * noise ? 1 : 0));
    surface = { coefficients, noise };
  }
  return surface;
}

export function getValueAtSpot({ coefficients }: IlluminationSurface): number {
  return coefficients[0];
}

/** `plane` has the size of `photo`. */
export function subtractIlluminationSurface(
  plane: Plane,
  photo: SpotGeometry,
  { coefficients }: IlluminationSurface,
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
