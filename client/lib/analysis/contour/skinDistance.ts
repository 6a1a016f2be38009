import { createChannels, type Channels } from "../image/sampleColors";
import { getMedian, getPercentile } from "../image/statistics";
import type { PolarGrid } from "./polarGrid";
import { selectSamples, type RelativeColors } from "./skinModel";

/** Share of the identity in the covariance, so that a nearly constant axis does not dominate. */
const COVARIANCE_SHRINKAGE = 0.1;
/** Variance of 8-bit rounding relative to skin, which bounds the covariance of a flat image. */
const MIN_VARIANCE = 1e-5;
const NOISE_PERCENTILE = 0.9;
/** The spot's level is at least this share of that percentile of its distances. */
const MIN_PEAK_SHARE = 0.35;
const PEAK_PERCENTILE = 0.9;

export interface SkinDistance {
  /** Relative colors in a basis where the skin varies equally along every axis. */
  whitened: Channels;
  /** Length of each whitened color. */
  distances: Float32Array;
  /** Typical distance of the spot's samples. */
  spotLevel: number;
  /** Median distance of the skin's samples. */
  skinLevel: number;
  /** The distance that nine tenths of the skin's samples stay under. */
  noiseLevel: number;
}

/** Covariance of the skin about the model, scaled to a mean variance of 1. */
function getSkinCovariance(
  { channels, skinWeights }: RelativeColors,
  indices: number[],
): number[][] {
  const skin = channels.map((values) => selectSamples(values, indices));
  const covariance = skin.map((first) =>
    skin.map((second) => {
      let sum = 0;
      for (let index = 0, count = indices.length; index < count; index++) {
        sum += skinWeights[index] * first[index] * second[index];
      }
      return sum / indices.length + (first === second ? MIN_VARIANCE : 0);
    }),
  );
  const meanVariance = (covariance[0][0] + covariance[1][1] + covariance[2][2]) / 3;
  return covariance.map((values, row) =>
    values.map(
      (value, column) =>
        ((1 - COVARIANCE_SHRINKAGE) * value) / meanVariance +
        (row === column ? COVARIANCE_SHRINKAGE : 0),
    ),
  );
}

/** The median alone would be the skin's while the contour is still much larger than the spot. */
function getSpotLevel(spotDistances: Float32Array): number {
  const peak = getPercentile(spotDistances, PEAK_PERCENTILE);
  return Math.max(getMedian(spotDistances), MIN_PEAK_SHARE * peak);
}

/**
 * Mahalanobis distance of each sample from the skin. A difference along which the skin itself
 * varies (texture, hair, glare, blotches) counts less than one that only the spot has.
 */
export function getSkinDistance(grid: PolarGrid, relative: RelativeColors): SkinDistance {
  const covariance = getSkinCovariance(relative, grid.skinIndices);
  // The lower Cholesky factor, named by row and column.
  const l00 = Math.sqrt(covariance[0][0]);
  const l10 = covariance[1][0] / l00;
  const l20 = covariance[2][0] / l00;
  const l11 = Math.sqrt(covariance[1][1] - l10 ** 2);
  const l21 = (covariance[2][1] - l20 * l10) / l11;
  const l22 = Math.sqrt(covariance[2][2] - l20 ** 2 - l21 ** 2);

  const [lightness, redGreen, yellowBlue] = relative.channels;
  const whitened = createChannels(lightness.length);
  const [firsts, seconds, thirds] = whitened;
  const distances = new Float32Array(lightness.length);
  for (let index = 0, count = distances.length; index < count; index++) {
    if (grid.isUsable[index] === 0) continue;
    const first = lightness[index] / l00;
    const second = (redGreen[index] - l10 * first) / l11;
    const third = (yellowBlue[index] - l20 * first - l21 * second) / l22;
    firsts[index] = first;
    seconds[index] = second;
    thirds[index] = third;
    distances[index] = Math.sqrt(first * first + second * second + third * third);
  }

  const skinDistances = selectSamples(distances, grid.skinIndices);
  return {
    whitened,
    distances,
    spotLevel: getSpotLevel(selectSamples(distances, grid.spotIndices)),
    skinLevel: getMedian(skinDistances),
    noiseLevel: getPercentile(skinDistances, NOISE_PERCENTILE),
  };
}
