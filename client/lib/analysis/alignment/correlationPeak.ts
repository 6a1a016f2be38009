import { clamp } from "es-toolkit";

import {
  ANGLE_COUNT,
  ANGLE_STEP,
  LOG_RADIUS_STEP,
  MAX_RING_SHIFT,
  RAY_LENGTH,
  RING_COUNT,
  type LogPolarImage,
} from "./logPolar";

const SAMPLE_COUNT = ANGLE_COUNT * RAY_LENGTH;

/** The scale and rotation from the baseline to the follow-up at which their skin agrees best. */
export interface CorrelationPeak {
  scale: number;
  rotationRadians: number;
  /** Height in standard deviations of the correlation at all scales and rotations. */
  zScore: number;
}

/** `correlation` is the circular cross-correlation of the two images' samples. */
export function findCorrelationPeak(
  correlation: Float64Array,
  baseline: LogPolarImage,
  followUp: LogPolarImage,
): CorrelationPeak {
  let peak = { value: 0, angleShift: 0, ringShift: 0 };
  let sumOfSquares = Number.EPSILON;
  for (let ringShift = -MAX_RING_SHIFT; ringShift <= MAX_RING_SHIFT; ringShift++) {
    const deviation = getChanceDeviation(baseline, followUp, ringShift);
    for (let angleShift = 0; angleShift < ANGLE_COUNT; angleShift++) {
      const index = (angleShift * RAY_LENGTH + ringShift + SAMPLE_COUNT) % SAMPLE_COUNT;
      const value = correlation[index] / deviation;
      sumOfSquares += value * value;
      if (value > peak.value) peak = { value, angleShift, ringShift };
    }
  }

  const peakIndex = peak.angleShift * RAY_LENGTH + peak.ringShift + SAMPLE_COUNT;
  const ringShift = peak.ringShift + interpolatePeak(correlation, peakIndex, 1);
  const angleShift = peak.angleShift + interpolatePeak(correlation, peakIndex, RAY_LENGTH);
  return {
    scale: Math.exp(ringShift * LOG_RADIUS_STEP),
    rotationRadians: angleShift * ANGLE_STEP,
    zScore: peak.value / Math.sqrt(sumOfSquares / (ANGLE_COUNT * (2 * MAX_RING_SHIFT + 1))),
  };
}

/** Proportional to the spread of chance correlations, which grows with the overlapping skin. */
function getChanceDeviation(
  baseline: LogPolarImage,
  followUp: LogPolarImage,
  ringShift: number,
): number {
  let variance = Number.EPSILON;
  const endRing = Math.min(RING_COUNT, RING_COUNT - ringShift);
  for (let ring = Math.max(0, -ringShift); ring < endRing; ring++) {
    variance += baseline.ringEnergies[ring] * followUp.ringEnergies[ring + ringShift];
  }
  return Math.sqrt(variance);
}

/** Offset, in steps, of the vertex of the parabola through a peak and its two neighbors. */
function interpolatePeak(correlation: Float64Array, peakIndex: number, stride: number): number {
  const [previous, peak, next] = [-stride, 0, stride].map(
    (offset) => correlation[(peakIndex + offset) % SAMPLE_COUNT],
  );
  const curvature = previous - 2 * peak + next;
  return curvature < 0 ? clamp((previous - next) / (2 * curvature), -0.5, 0.5) : 0;
}
