import { samplePlane, type Plane } from "../image/plane";
import type { PigmentMaps } from "./pigmentMaps";

/** In log radius, so that a shift of the whole edge is the same number for any size of spot. */
export const SHIFT_STEP = 0.04;
/** The edge may move by this many steps: to about half or twice its radius. */
export const MAX_SHIFT = 17;
export const SHIFT_COUNT = 2 * MAX_SHIFT + 1;
/** A profile's reach in steps. It is short outside, where skin and ink stay put as the spot grows. */
const INNER_STEP_COUNT = 10;
const OUTER_STEP_COUNT = 4;
const PROFILE_LENGTH = INNER_STEP_COUNT + OUTER_STEP_COUNT + 1;
/** One ray's contrast may change by up to this factor more than the whole spot's. */
const MAX_GAIN = 1.6;

export interface RayCosts {
  /** Indexed by `MAX_SHIFT` plus the shift in steps. */
  costs: Float32Array;
  /** Standard deviation of the baseline's profile. */
  deviation: number;
}

/**
 * For one ray from the patch's center, how much the follow-up's profile differs from the baseline's
 * at each shift, as an RMS. `radius` is that of the baseline's edge, and `spotGain` is the
 * factor that gives the follow-up's spot the baseline's contrast.
 */
export function getRayCosts(
  maps: PigmentMaps,
  angleRadians: number,
  radius: number,
  spotGain: number,
): RayCosts {
  const expected = sampleRay(maps.baseline, angleRadians, radius, 0);
  const actual = sampleRay(maps.followUp, angleRadians, radius, MAX_SHIFT);
  const mean = expected.reduce((sum, value) => sum + value) / PROFILE_LENGTH;
  let expectedEnergy = Number.EPSILON;
  for (let index = 0; index < PROFILE_LENGTH; index++) {
    expected[index] -= mean;
    expectedEnergy += expected[index] ** 2;
  }

  const costs = new Float32Array(SHIFT_COUNT);
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < PROFILE_LENGTH - 1; index++) {
    sum += actual[index];
    sumOfSquares += actual[index] ** 2;
  }
  for (let shift = 0; shift < SHIFT_COUNT; shift++) {
    const entering = actual[shift + PROFILE_LENGTH - 1];
    sum += entering;
    sumOfSquares += entering * entering;
    let covariance = 0;
    for (let index = 0; index < PROFILE_LENGTH; index++)
      covariance += expected[index] * actual[index + shift];
    const energy = sumOfSquares - (sum * sum) / PROFILE_LENGTH + Number.EPSILON;
    const gain = Math.min(spotGain * MAX_GAIN, Math.max(spotGain / MAX_GAIN, covariance / energy));
    const residual = expectedEnergy - 2 * gain * covariance + gain * gain * energy;
    costs[shift] = Math.sqrt(Math.max(0, residual) / PROFILE_LENGTH);
    sum -= actual[shift];
    sumOfSquares -= actual[shift] ** 2;
  }
  return { costs, deviation: Math.sqrt(expectedEnergy / PROFILE_LENGTH) };
}

function sampleRay(
  plane: Plane,
  angleRadians: number,
  radius: number,
  extraStepCount: number,
): Float32Array {
  const center = plane.width / 2 - 0.5;
  const growth = Math.exp(SHIFT_STEP);
  const innerRadius = radius * plane.width * growth ** -(INNER_STEP_COUNT + extraStepCount);
  let x = innerRadius * Math.cos(angleRadians);
  let y = innerRadius * Math.sin(angleRadians);
  const samples = new Float32Array(PROFILE_LENGTH + 2 * extraStepCount);
  for (let index = 0; index < samples.length; index++, x *= growth, y *= growth) {
    samples[index] = samplePlane(plane, center + x, center + y);
  }
  return samples;
}
