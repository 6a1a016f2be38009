import { minBy, range } from "es-toolkit";

import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { MAD_TO_DEVIATION } from "../math/fitSurface";

const COARSE_ANGLE_COUNT = 16;
/** Each round halves the step of the angle. */
const ANGLE_REFINEMENT_COUNT = 3;
/** Across the patch's diagonal: a bin is about a fifth of the spot's radius. */
const BIN_COUNT = 28;

/** A model of light that varies along only one direction, as it does across the edge of a shadow. */
export interface ShadowEdge {
  angleRadians: number;
  /** Standard deviation of the samples about the model. */
  noise: number;
}

/** Finds the direction along which the pixels of `plane` at `indices` vary the most. */
export function findShadowEdge(plane: Plane, indices: number[]): ShadowEdge {
  const samples = getSamples(plane, indices);
  const findBest = (angles: number[]): number =>
    minBy(angles, (angle) => -binSamples(samples, angle).explainedEnergy)!;
  let step = Math.PI / COARSE_ANGLE_COUNT;
  let angleRadians = findBest(range(COARSE_ANGLE_COUNT).map((index) => index * step));
  for (let round = 0; round < ANGLE_REFINEMENT_COUNT; round++) {
    step /= 2;
    angleRadians = findBest([angleRadians - step, angleRadians, angleRadians + step]);
  }
  const residuals = subtractShadow(plane, indices, angleRadians).data;
  return {
    angleRadians,
    noise: MAD_TO_DEVIATION * getMedian(indices.map((index) => Math.abs(residuals[index]))),
  };
}

/** Subtracts the profile that the pixels at `indices` have along `angleRadians`. */
export function subtractShadow(plane: Plane, indices: number[], angleRadians: number): Plane {
  const { width, data } = plane;
  const { sums, counts } = binSamples(getSamples(plane, indices), angleRadians);
  const filledBins = range(sums.length).filter((bin) => counts[bin] >= 1);
  const profile = range(sums.length).map((bin) => {
    const nearest = minBy(filledBins, (other) => Math.abs(other - bin)) ?? bin;
    return sums[nearest] / (counts[nearest] + Number.EPSILON);
  });
  const [byX, byY] = getBinGradient(angleRadians);
  const output = new Float32Array(data.length);
  for (let row = 0, index = 0; row < width; row++) {
    let position = BIN_COUNT / 2 + byY * (row / width - 0.5) - byX / 2;
    for (const end = index + width; index < end; index++, position += byX / width) {
      const bin = position | 0;
      output[index] =
        data[index] - profile[bin] - (profile[bin + 1] - profile[bin]) * (position - bin);
    }
  }
  return { ...plane, data: output };
}

interface Samples {
  xs: number[];
  ys: number[];
  values: number[];
}

function getSamples({ width, data }: Plane, indices: number[]): Samples {
  return {
    xs: indices.map((index) => (index % width) / width - 0.5),
    ys: indices.map((index) => Math.floor(index / width) / width - 0.5),
    values: indices.map((index) => data[index]),
  };
}

function getBinGradient(angleRadians: number): number[] {
  const binsPerSide = (BIN_COUNT - 1) / Math.SQRT2;
  return [binsPerSide * Math.cos(angleRadians), binsPerSide * Math.sin(angleRadians)];
}

function binSamples(
  { xs, ys, values }: Samples,
  angleRadians: number,
): { sums: Float64Array; counts: Float64Array; explainedEnergy: number } {
  const [byX, byY] = getBinGradient(angleRadians);
  const sums = new Float64Array(BIN_COUNT + 1);
  const counts = new Float64Array(BIN_COUNT + 1);
  for (let index = 0, count = values.length; index < count; index++) {
    const bin = ((BIN_COUNT + 1) / 2 + byX * xs[index] + byY * ys[index]) | 0;
    sums[bin] += values[index];
    counts[bin]++;
  }
  const explainedEnergy = sums.reduce(
    (energy, sum, bin) => (sum === 0 ? energy : energy + sum ** 2 / counts[bin]),
    0,
  );
  return { sums, counts, explainedEnergy };
}
