import { getCentroid, getEquivalentRadius } from "@/lib/geometry/polygon";
import { getRadialProfile } from "@/lib/geometry/radialProfile";
import type { Circle, Point } from "@/types/geometry";

/** Each ray spans these multiples of its base radius, which bounds the change in one pass. */
const INNER_RADIUS = 0.3;
const OUTER_RADIUS = 2.3;
/** Exponent from 0 (the rings are circles) to 1 (they have the previous contour's shape). */
const SHAPE_EXPONENT = 0.6;
/** Angular width, in radians, over which the rings follow that shape. */
const SHAPE_SIGMA = 0.28;
/** Pigment fades out beyond the contour, so skin starts this many equivalent radii outside it. */
const SKIN_MARGIN = 0.16;
/** A denser grid is subsampled to about this many rays for the skin's statistics. */
const SKIN_GRID_RAY_COUNT = 32;

/** Log-polar samples around a contour. Sample `ray · ringCount + ring` is at (`xs`, `ys`). */
export interface PolarGrid {
  center: Point;
  /** Equivalent radius of the contour. */
  radius: number;
  rayCount: number;
  ringCount: number;
  /** Difference in log radius between adjacent rings. */
  ringStep: number;
  /** Radius of the contour on each ray. */
  profile: number[];
  /** Radius of ring 0 on each ray. */
  innerRadii: number[];
  xs: Float32Array;
  ys: Float32Array;
  /** 0 for a sample outside the frame or on the coin. */
  isUsable: Uint8Array;
  spotIndices: number[];
  skinIndices: number[];
}

/** Circular binomial smoothing; each pass adds a variance of half a ray squared. */
function smoothProfile(profile: number[], sigmaRays: number): number[] {
  let smoothed = profile;
  const count = profile.length;
  for (let pass = 0; pass < Math.round(2 * sigmaRays ** 2); pass++) {
    smoothed = smoothed.map(
      (value, ray, values) =>
        (2 * value + values[(ray + 1) % count] + values[(ray + count - 1) % count]) / 4,
    );
  }
  return smoothed;
}

/** The grid scales with `contour`, so a spot is sampled alike at any size in the frame. */
export function createPolarGrid(
  contour: Point[],
  rayCount: number,
  coin: Circle | null,
): PolarGrid {
  const center = getCentroid(contour);
  const radius = getEquivalentRadius(contour);
  const angleStep = (2 * Math.PI) / rayCount;
  const ringStep = angleStep / 2;
  const ringCount = Math.round(Math.log(OUTER_RADIUS / INNER_RADIUS) / ringStep) + 1;
  const profile = getRadialProfile(contour, center, rayCount).map((value) =>
    Math.max(value, INNER_RADIUS * radius),
  );
  const logShape = profile.map((value) => Math.log(value / radius));
  const innerRadii = smoothProfile(logShape, SHAPE_SIGMA / angleStep).map(
    (value) => INNER_RADIUS * radius * Math.exp(SHAPE_EXPONENT * value),
  );

  const xs = new Float32Array(rayCount * ringCount);
  const ys = new Float32Array(xs.length);
  const isUsable = new Uint8Array(xs.length);
  const spotIndices: number[] = [];
  const skinIndices: number[] = [];
  const skinStride = Math.ceil(rayCount / SKIN_GRID_RAY_COUNT);
  const ringRatio = Math.exp(ringStep);
  for (let ray = 0, index = 0; ray < rayCount; ray++) {
    const cosine = Math.cos(ray * angleStep);
    const sine = Math.sin(ray * angleStep);
    const skinRadius = profile[ray] + SKIN_MARGIN * radius;
    let distance = innerRadii[ray];
    for (let ring = 0; ring < ringCount; ring++, index++, distance *= ringRatio) {
      const x = (xs[index] = center[0] + distance * cosine);
      const y = (ys[index] = center[1] + distance * sine);
      if (x < 0 || x > 1 || y < 0 || y > 1) continue;
      if (coin !== null && Math.hypot(x - coin.center[0], y - coin.center[1]) < coin.radius)
        continue;
      isUsable[index] = 1;
      if (distance < profile[ray]) spotIndices.push(index);
      if (distance > skinRadius && ray % skinStride === 0 && ring % skinStride === 0) {
        skinIndices.push(index);
      }
    }
  }
  return {
    center,
    radius,
    rayCount,
    ringCount,
    ringStep,
    profile,
    innerRadii,
    xs,
    ys,
    isUsable,
    spotIndices,
    skinIndices,
  };
}
