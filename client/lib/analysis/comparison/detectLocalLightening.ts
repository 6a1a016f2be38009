import type { PigmentChange } from "./pigmentChange";

/** Of the spot's area. It is twice that of a dark patch, because a sheen also lightens. */
const MIN_AREA_FRACTION = 0.08;
/** A pixel must lose this share of its own pigment and of the spot's median pigment. */
const MIN_LOSS_FRACTION = 0.25;
/** In log units, so that shading on a faint spot is not a loss of pigment. */
const MIN_LOSS = 0.1;
const MIN_NOISE_DEVIATIONS = 4;

/** Whether part of the spot lost its pigment. */
export function detectLocalLightening(change: PigmentChange, spotIndices: number[]): boolean {
  const { expectedMinimum, followUp, spotContrast, skinNoise } = change;
  const minLoss = Math.max(
    MIN_LOSS,
    MIN_LOSS_FRACTION * spotContrast,
    MIN_NOISE_DEVIATIONS * skinNoise,
  );
  const lightenedIndices = spotIndices.filter((index) => {
    const expected = expectedMinimum.data[index];
    return expected - followUp.data[index] >= Math.max(minLoss, MIN_LOSS_FRACTION * expected);
  });
  return lightenedIndices.length > MIN_AREA_FRACTION * spotIndices.length;
}
