import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { createQuadraticFitter, evaluateQuadratic, type Quadratic } from "./quadraticSurface";

/** The first fit finds the outliers, such as hair, glare or new pigment; the others omit them. */
const FIT_COUNT = 3;
const OUTLIER_DEVIATIONS = 2.5;
/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
export const MAD_TO_DEVIATION = 1.4826;
/** Per sample. A ring barely determines curvature at its center, so flatter surfaces are preferred. */
const CURVATURE_RIDGE = 0.005;

/** A smooth model of a square plane, whose x and y run from −1 to 1. */
export interface Surface {
  coefficients: Quadratic;
  /** Standard deviation of the samples about the surface, without the outliers. */
  noise: number;
}

/** Fits the pixels of `plane` at `indices`, and ignores the outliers among them. */
export function fitSurface({ width, data }: Plane, indices: number[]): Surface {
  const count = indices.length;
  const [xs, ys, samples, errors] = [0, 0, 0, 0].map(() => new Float32Array(count));
  for (let sample = 0; sample < count; sample++) {
    const index = indices[sample];
    xs[sample] = (2 * (index % width) + 1) / width - 1;
    ys[sample] = (2 * ((index / width) | 0) + 1) / width - 1;
    samples[sample] = data[index];
  }

  const weights = new Float32Array(count).fill(1);
  let surface: Surface = { coefficients: [], noise: 0 };
  for (let fitIndex = 0; fitIndex < FIT_COUNT; fitIndex++) {
    const coefficients = createQuadraticFitter(xs, ys, weights, CURVATURE_RIDGE)(samples);
    for (let sample = 0; sample < count; sample++) {
      errors[sample] = Math.abs(
        samples[sample] - evaluateQuadratic(coefficients, xs[sample], ys[sample]),
      );
    }
    const noise = MAD_TO_DEVIATION * getMedian(errors);
    for (let sample = 0; sample < count; sample++) {
      weights[sample] = errors[sample] <= OUTLIER_DEVIATIONS * noise ? 1 : 0;
    }
    surface = { coefficients, noise };
  }
  return surface;
}

export function subtractSurface({ width, height, data }: Plane, coefficients: Quadratic): Plane {
  const [constant, byX, byY, byXX, byXY, byYY] = coefficients;
  const output = new Float32Array(data.length);
  const step = 2 / width;
  for (let row = 0, index = 0; row < height; row++) {
    const y = (row + 0.5) * step - 1;
    const offset = constant + y * (byY + y * byYY);
    const slope = byX + y * byXY;
    for (let end = index + width, x = step / 2 - 1; index < end; index++, x += step) {
      output[index] = data[index] - offset - x * (slope + x * byXX);
    }
  }
  return { width, height, data: output };
}
