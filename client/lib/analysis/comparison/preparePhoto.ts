import { getCentroid, getEquivalentRadius } from "@/lib/geometry/polygon";
import type { ComparisonInput, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { downsampleImage } from "../image/downsample";
import { getDistanceToMask } from "../image/morphology";
import { createMask, type Mask, type Plane, subtractMask, thresholdPlane } from "../image/plane";
import { rasterizeCircle, rasterizePolygon } from "../raster/rasterize";

/** Half of the stored copy's side: a quarter of the work, and averaging removes sensor noise. */
export const COMPARISON_SIZE_PX = 128;

/** Pigment fades out beyond the contour, so skin starts this many spot radii outside it. */
const SPOT_MARGIN_RADII = 0.3;
/** Added to that margin for the contour's own error, which does not shrink with the spot. */
const SPOT_MARGIN_PX = 2;
/** Covers the coin's shadow and the error of its fitted circle. */
const COIN_MARGIN_FACTOR = 1.25;

/** A photo and its regions, all at `COMPARISON_SIZE_PX`. */
export interface PreparedPhoto {
  image: RgbaImage;
  spotMask: Mask;
  /** Pixels to the nearest pixel of `spotMask`. */
  spotDistance: Plane;
  spotCenter: Point;
  spotRadiusPx: number;
  coinMask: Mask;
  /** Everything that is clear of both the spot and the coin. */
  skinMask: Mask;
}

/** Returns null when there is no spot, or no image of at least `COMPARISON_SIZE_PX`. */
export function preparePhoto(input: ComparisonInput): PreparedPhoto | null {
  const { image, measurement, sizeReference } = input;
  if (image === null || Math.min(image.width, image.height) < COMPARISON_SIZE_PX) return null;
  const spotMask = rasterizePolygon(measurement.contour, COMPARISON_SIZE_PX);
  if (!spotMask.data.includes(1)) return null;

  const spotDistance = getDistanceToMask(spotMask);
  const spotRadiusPx = getEquivalentRadius(measurement.contour) * COMPARISON_SIZE_PX;
  const coinMask = getCoinMask(sizeReference?.coin ?? null);
  const marginPx = SPOT_MARGIN_RADII * spotRadiusPx + SPOT_MARGIN_PX;
  return {
    image: downsampleImage(image, COMPARISON_SIZE_PX),
    spotMask,
    spotDistance,
    spotCenter: getCentroid(measurement.contour),
    spotRadiusPx,
    coinMask,
    skinMask: subtractMask(thresholdPlane(spotDistance, marginPx), coinMask),
  };
}

function getCoinMask(coin: Circle | null): Mask {
  if (coin === null) return createMask(COMPARISON_SIZE_PX, COMPARISON_SIZE_PX);
  const radius = coin.radius * COIN_MARGIN_FACTOR;
  return rasterizeCircle({ center: coin.center, radius }, COMPARISON_SIZE_PX);
}
