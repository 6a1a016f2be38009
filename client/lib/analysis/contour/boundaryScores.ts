import { clamp } from "es-toolkit";

import type { PolarGrid } from "./polarGrid";
import type { SkinDistance } from "./skinDistance";

/** Share of the skin's noise that is added to the threshold, so that a faint spot does not leak. */
const THRESHOLD_NOISE_SHARE = 0.2;
/** Membership goes from −1 to 1 within this fraction of the threshold on either side. */
const MEMBERSHIP_SOFTNESS = 0.5;

/** Weights of the drop in distance and of any change in color. */
const DROP_WEIGHT = 0.8;
const COLOR_EDGE_WEIGHT = 0.5;
/** Edges are measured between samples this far inside and outside, in log radius. */
const EDGE_HALF_WIDTH = 0.13;
/** In units of the spot's contrast. It keeps a dark core's edge from outweighing the outer one. */
const EDGE_SATURATION = 2.5;

/** What counts as the spot's boundary. */
export interface BoundaryRule {
  /** A sample belongs to the spot from this fraction of the way from the skin's level to the spot's. */
  thresholdFraction: number;
  /** Weight of the enclosed membership, relative to that of the edges. */
  regionWeight: number;
  /** Bounds of the boundary on each ray, as multiples of the previous contour's radius there. */
  radiusRange: [min: number, max: number];
}

export const DEFAULT_BOUNDARY_RULE: BoundaryRule = {
  thresholdFraction: 0.27,
  regionWeight: 2,
  radiusRange: [0, Infinity],
};

/** Finite, so that a ray whose samples are all out of range still has a likelihood. */
const EXCLUDED_SCORE = -1000;

/** For each sample, the evidence that the spot's boundary crosses its ray there. */
export function getBoundaryScores(
  grid: PolarGrid,
  skinDistance: SkinDistance,
  { thresholdFraction, regionWeight, radiusRange }: BoundaryRule,
): Float32Array {
  const { rayCount, ringCount, ringStep } = grid;
  const { whitened, distances, spotLevel, skinLevel, noiseLevel } = skinDistance;
  const [firsts, seconds, thirds] = whitened;
  const contrast = spotLevel - skinLevel;
  const threshold = thresholdFraction * contrast + THRESHOLD_NOISE_SHARE * (noiseLevel - skinLevel);
  const edgeRings = Math.max(1, Math.round(EDGE_HALF_WIDTH / ringStep));
  const saturation = EDGE_SATURATION * contrast;
  // With this gain, a distance equal to the contrast saturates to 1.
  const gain = 1 + EDGE_SATURATION;
  const saturated = distances.map((distance) => (gain * distance) / (distance + saturation));

  const scores = new Float32Array(distances.length);
  for (let ray = 0; ray < rayCount; ray++) {
    const first = ray * ringCount;
    const last = first + ringCount - 1;
    let enclosed = 0;
    for (let index = first; index <= last; index++) {
      const excess = ((distances[index] - skinLevel) / threshold - 1) / MEMBERSHIP_SOFTNESS;
      const membership = excess > 1 ? 1 : excess < -1 ? -1 : excess;
      const inner = index - edgeRings < first ? first : index - edgeRings;
      const outer = index + edgeRings > last ? last : index + edgeRings;
      const colorChange = Math.hypot(
        firsts[inner] - firsts[outer],
        seconds[inner] - seconds[outer],
        thirds[inner] - thirds[outer],
      );
      scores[index] =
        regionWeight * ringStep * (enclosed + membership / 2) +
        DROP_WEIGHT * (saturated[inner] - saturated[outer]) +
        (COLOR_EDGE_WEIGHT * gain * colorChange) / (colorChange + saturation);
      enclosed += membership;
    }
    const [minRing, maxRing] = radiusRange.map((factor) =>
      clamp(
        Math.round(Math.log((factor * grid.profile[ray]) / grid.innerRadii[ray]) / ringStep),
        0,
        ringCount - 1,
      ),
    );
    scores.fill(EXCLUDED_SCORE, first, first + minRing);
    scores.fill(EXCLUDED_SCORE, first + maxRing + 1, last + 1);
  }
  return scores;
}
