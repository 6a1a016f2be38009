import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { getPointDistance } from "@/lib/geometry/points";
import {
  getCenterOffset,
  getCentroid,
  getEquivalentRadius,
  getLongestDiameter,
} from "@/lib/geometry/polygon";
import type { Circle, Point } from "@/types/geometry";

import type { Detection } from "./refineContour";

/** Equivalent diameter over longest diameter. A coin tilted by 30° still reaches it. */
const MIN_ROUNDNESS = 0.93;
/** In its own radii. A disc that is closer to the frame's center is what the user aimed at. */
const MIN_OFFSET_RADII = 0.75;
/** A spot's radius relative to the coin's: about 3 mm beside 24 mm. Freckles are smaller. */
const MIN_SPOT_RADIUS_RATIO = 0.12;
/** More than a freckle has, since one beside a round spot must not displace it. */
const MIN_SPOT_CONTRAST = 0.3;

/** The circle of `contour` when it is round and off center, as a coin beside a spot is. */
export function getSuspectedCoin(contour: Point[]): Circle | null {
  const radius = getEquivalentRadius(contour);
  if (getCenterOffset(contour) < MIN_OFFSET_RADII * radius) return null;
  const longestRadius = getLongestDiameter(contour) / 2;
  if (radius < MIN_ROUNDNESS * longestRadius) return null;
  return { center: getCentroid(contour), radius: longestRadius };
}

/** Whether `spot` is clear, and more central than the suspected `coin`. */
export function isSpotBesideCoin(
  { contour, confidence, contrast }: Detection,
  coin: Circle,
): boolean {
  return (
    confidence >= MIN_CONTOUR_CONFIDENCE &&
    contrast >= MIN_SPOT_CONTRAST &&
    getEquivalentRadius(contour) >= MIN_SPOT_RADIUS_RATIO * coin.radius &&
    getCenterOffset(contour) < getPointDistance(coin.center, [0.5, 0.5])
  );
}
