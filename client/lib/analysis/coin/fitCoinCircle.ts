import { getPointDistance } from "@/lib/geometry/points";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { runStepsAsync, type Steps } from "../steps";
import { alignRays } from "./alignRays";
import { convertToLogPlanes } from "./convertToLogPlanes";
import { estimateRadius } from "./estimateRadius";
import { findEdgePoints } from "./findEdgePoints";
import { findOuterEdge } from "./findOuterEdge";
import { sampleRays } from "./sampleRays";
import { type SearchArea, voteForCenters } from "./voteForCenters";

/** Bounds of the coin's radius, as fractions of the image's short side. A smaller one is too coarse. */
const MIN_RADIUS = 0.05;
const MAX_RADIUS = 0.45;
/** A tap on the very edge may land slightly outside the coin. */
const MAX_TAP_DISTANCE_RADII = 1.1;

/**
 * Fits the outer edge of the coin under `tapPoint`, or returns null when there is none. `image` is
 * about 512 px on its long side. `tapPoint` and the result are in image widths on both axes.
 */
export function* fitCoinCircleInSteps(image: RgbaImage, tapPoint: Point): Steps<Circle | null> {
  const { width, height } = image;
  const shortSide = Math.min(width, height);
  const area: SearchArea = {
    width,
    height,
    tap: [tapPoint[0] * width - 0.5, tapPoint[1] * width - 0.5],
    minRadius: MIN_RADIUS * shortSide,
    maxRadius: MAX_RADIUS * shortSide,
  };
  const planes = convertToLogPlanes(image);
  yield;
  const edgePoints = yield* findEdgePoints(planes);

  for (const center of yield* voteForCenters(edgePoints, area)) {
    const estimate = { center, radius: estimateRadius(edgePoints, center, area) };
    const rays = sampleRays(planes, estimate);
    yield;
    const edge = findOuterEdge(alignRays(rays, estimate.radius));
    yield;
    if (edge && isPlausibleCoin(edge, area)) {
      const [x, y] = edge.center;
      return { center: [(x + 0.5) / width, (y + 0.5) / width], radius: edge.radius / width };
    }
  }
  return null;
}

export function fitCoinCircleAsync(image: RgbaImage, tapPoint: Point): Promise<Circle | null> {
  return runStepsAsync(fitCoinCircleInSteps(image, tapPoint));
}

function isPlausibleCoin({ center, radius }: Circle, { tap, minRadius }: SearchArea): boolean {
  return radius >= minRadius && getPointDistance(center, tap) <= MAX_TAP_DISTANCE_RADII * radius;
}
