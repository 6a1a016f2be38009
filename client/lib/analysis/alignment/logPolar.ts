import { samplePlane, type Plane } from "../image/plane";
import type { Affine } from "./affine";

export const ANGLE_COUNT = 128;
export const RING_COUNT = 22;
/** The rings of one angle are followed by zeros, so that a scale shift never wraps around. */
export const RAY_LENGTH = 32;
export const MAX_RING_SHIFT = RAY_LENGTH - RING_COUNT;

/** In frame widths: from just outside a typical spot to near the frame's corners. */
const INNER_RADIUS = 0.14;
const OUTER_RADIUS = 0.62;

export const ANGLE_STEP = (2 * Math.PI) / ANGLE_COUNT;
/** `MAX_RING_SHIFT` such steps cover scales of 0.5 to 2. */
export const LOG_RADIUS_STEP = Math.log(OUTER_RADIUS / INNER_RADIUS) / (RING_COUNT - 1);

const RADII = Float64Array.from(
  { length: RING_COUNT },
  (_, ring) => INNER_RADIUS * Math.exp(ring * LOG_RADIUS_STEP),
);

/** A resampling in which rotation and scale about its center are both shifts. */
export interface LogPolarImage {
  /** Indexed by `angle · RAY_LENGTH + ring`; 0 outside the frame. */
  samples: Float64Array;
  /** Sum of the squared samples of each ring. */
  ringEnergies: Float64Array;
}

/**
 * `frame` maps an offset from the center to its point on `plane`. Samples are weighted by their
 * radius, so that a correlation weights all skin by its area.
 */
export function sampleLogPolar(plane: Plane, frame: Affine): LogPolarImage {
  const { width, height } = plane;
  const [xx, xy, centerX, yx, yy, centerY] = frame;
  const samples = new Float64Array(ANGLE_COUNT * RAY_LENGTH);
  const ringEnergies = new Float64Array(RING_COUNT);
  for (let angle = 0; angle < ANGLE_COUNT; angle++) {
    const cosine = Math.cos(angle * ANGLE_STEP);
    const sine = Math.sin(angle * ANGLE_STEP);
    const directionX = xx * cosine + xy * sine;
    const directionY = yx * cosine + yy * sine;
    for (let ring = 0; ring < RING_COUNT; ring++) {
      const radius = RADII[ring];
      const x = centerX + radius * directionX;
      const y = centerY + radius * directionY;
      if (x < 0 || y < 0 || x > 1 || y > 1) break;
      const sample = radius * samplePlane(plane, x * width - 0.5, y * height - 0.5);
      samples[angle * RAY_LENGTH + ring] = sample;
      ringEnergies[ring] += sample * sample;
    }
  }
  return { samples, ringEnergies };
}
