import { getPercentile } from "../image/statistics";
import type { PigmentChange } from "./pigmentChange";

/** A patch must cover 4% of the spot. */
const PATCH_PERCENTILE = 0.96;
/** In log units: about a quarter less light. */
const MIN_PATCH_DARKENING = 0.28;
/** Light from another side changes the skin's relief, and the spot's with it. */
const MIN_NOISE_DEVIATIONS = 5;

/** Whether part of the spot became darker, which barely moves its mean color. */
export function detectLocalDarkening(
  { darkening, skinNoise }: PigmentChange,
  spotIndices: number[],
): boolean {
  const values = spotIndices.map((index) => darkening.data[index]);
  return (
    getPercentile(values, PATCH_PERCENTILE) >=
    Math.max(MIN_PATCH_DARKENING, MIN_NOISE_DEVIATIONS * skinNoise)
  );
}
