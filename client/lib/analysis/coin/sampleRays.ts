import type { Circle, Point } from "@/types/geometry";

import { samplePlane } from "../image/plane";
import type { LogPlanes } from "./convertToLogPlanes";

const { sqrt } = Math;

const RAY_COUNT = 64;
/** In estimated radii. The estimate may be a two-metal coin's inner disc, at 0.6 of the edge. */
const INNER_RADIUS = 0.7;
const OUTER_RADIUS = 1.8;
const STEP_RADII = 0.01;
const MIN_STEP_PX = 0.5;

export const RAY_ANGLES = Array.from(
  { length: RAY_COUNT },
  (_, ray) => (2 * Math.PI * ray) / RAY_COUNT,
);

/** Edge strength along rays from `center`. Lengths are in pixels. */
export interface RayFan {
  center: Point;
  startRadius: number;
  step: number;
  /** For each of `RAY_ANGLES`, the size of the color step at `startRadius + index · step`. */
  strengths: Float32Array[];
}

export function sampleRays(planes: LogPlanes, { center, radius }: Circle): RayFan {
  const startRadius = INNER_RADIUS * radius;
  const step = Math.max(MIN_STEP_PX, STEP_RADII * radius);
  const sampleCount = Math.round(((OUTER_RADIUS - INNER_RADIUS) * radius) / step);

  const strengths = RAY_ANGLES.map((angle) => {
    const directionX = Math.cos(angle);
    const directionY = Math.sin(angle);
    const values = new Float32Array(sampleCount + 2);
    const energies = new Float32Array(sampleCount);
    for (const plane of planes) {
      for (let index = 0; index < values.length; index++) {
        const distance = startRadius + (index - 1) * step;
        values[index] = samplePlane(
          plane,
          center[0] + distance * directionX,
          center[1] + distance * directionY,
        );
      }
      for (let index = 0; index < sampleCount; index++) {
        energies[index] += (values[index + 2] - values[index]) ** 2;
      }
    }
    return energies.map(sqrt);
  });
  return { center, startRadius, step, strengths };
}
