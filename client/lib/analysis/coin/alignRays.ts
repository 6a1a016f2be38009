import { getMedian } from "../image/statistics";
import { RAY_ANGLES, type RayFan } from "./sampleRays";

const { cos, hypot, round, sin } = Math;

/** Search steps in samples, from coarse to fine. */
const SEARCH_STEPS = [2, 1, 0.5];
const MAX_ROUNDS_PER_STEP = 5;
/** Half the difference of the ellipse's axes, in radii: a camera tilt of about 23°. */
const MAX_OVALITY = 0.04;
/** The fraction of the score lost at `MAX_OVALITY`, since a shadow also stretches the outline. */
const OVALITY_PENALTY = 0.25;
/** A high exponent favors one exact ring over many approximate ones. */
const SCORE_EXPONENT = 6;
/** A strength of this many medians counts as half an edge. */
const HALF_SATURATION_MEDIANS = 8;

/** The radial shift, in samples, of a displaced center (2 terms) and of an ellipse (2 terms). */
type Distortion = number[];
const DISTORTION_BASES = RAY_ANGLES.map((angle) => [
  cos(angle),
  sin(angle),
  cos(2 * angle),
  sin(2 * angle),
]);

export interface AlignedFan extends RayFan {
  /** Half the difference of the ellipse's axes, in pixels. */
  ovality: number;
}

/**
 * Corrects the center and the perspective of `fan`, so that the rings of a coin fall at the same
 * index on every ray. A cast shadow has another center, and stays spread over many indices.
 */
export function alignRays(fan: RayFan, radius: number): AlignedFan {
  const distortion = findDistortion(
    saturateStrengths(fan.strengths),
    (MAX_OVALITY * radius) / fan.step,
  );
  const [shiftX, shiftY, ...ellipseTerms] = distortion.map((term) => term * fan.step);
  return {
    ...fan,
    center: [fan.center[0] + shiftX, fan.center[1] + shiftY],
    ovality: hypot(...ellipseTerms),
    strengths: fan.strengths.map((strengths, ray) => {
      const shift = getShift(distortion, ray);
      return strengths.map((_, index) => strengths[index + shift] ?? 0);
    }),
  };
}

/** Maps strengths to 0–1, so that a complete faint ring outweighs a strong short arc. */
function saturateStrengths(rays: Float32Array[]): Float32Array[] {
  const halfStrength = HALF_SATURATION_MEDIANS * getMedian(rays.map(getMedian)) + Number.EPSILON;
  return rays.map((strengths) => strengths.map((strength) => strength / (strength + halfStrength)));
}

/** Coordinate ascent on `scoreRings`. */
function findDistortion(rays: Float32Array[], maxOvality: number): Distortion {
  let best: Distortion = [0, 0, 0, 0];
  let bestScore = scoreRings(rays, best);
  for (const step of SEARCH_STEPS) {
    for (let roundIndex = 0; roundIndex < MAX_ROUNDS_PER_STEP; roundIndex++) {
      const startScore = bestScore;
      for (let term = 0; term < best.length; term++) {
        for (const change of [step, -step]) {
          const trial = best.map((value, index) => (index === term ? value + change : value));
          const ovality = hypot(trial[2], trial[3]) / maxOvality;
          const score = ovality > 1 ? 0 : scoreRings(rays, trial) * (1 - OVALITY_PENALTY * ovality);
          if (score <= bestScore) continue;
          best = trial;
          bestScore = score;
          break;
        }
      }
      if (bestScore === startScore) break;
    }
  }
  return best;
}

/** Grows as the edges of all rays coincide. */
function scoreRings(rays: Float32Array[], distortion: Distortion): number {
  const sampleCount = rays[0].length;
  const sums = new Float32Array(sampleCount);
  rays.forEach((strengths, ray) => {
    const shift = getShift(distortion, ray);
    const end = Math.min(sampleCount, sampleCount - shift);
    for (let index = Math.max(0, -shift); index < end; index++)
      sums[index] += strengths[index + shift];
  });
  return sums.reduce((score, sum) => score + sum ** SCORE_EXPONENT, 0);
}

function getShift(distortion: Distortion, ray: number): number {
  const basis = DISTORTION_BASES[ray];
  return round(
    distortion[0] * basis[0] +
      distortion[1] * basis[1] +
      distortion[2] * basis[2] +
      distortion[3] * basis[3],
  );
}
