import { getEquivalentRadius, getPolygonArea } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { findComponents } from "../image/components";
import { subtractMask, thresholdPlane } from "../image/plane";
import { rasterizePolygon } from "../raster/rasterize";
import { intersectMasks } from "./maskOperations";
import type { PigmentChange } from "./pigmentChange";
import { expandContour } from "./preparePhoto";
import { PATCH_CENTER, PATCH_SIZE_PX, type RegisteredPair } from "./registerPair";

/** In spot radii from the baseline's contour. Farther marks are not part of this spot. */
const ZONE_WIDTH_RADII = 0.8;
/** Of the spot's area. */
const MIN_AREA_FRACTION = 0.1;
/** New color must exceed this fraction of the spot's contrast, this many log units, and the skin's noise. */
const MIN_CONTRAST_FRACTION = 0.1;
const MIN_DARKENING = 0.03;
const MIN_NOISE_DEVIATIONS = 3;

/** Whether the skin next to the spot darkened too faintly for `followUpContour` to take it in. */
export function detectSpread(
  pair: RegisteredPair,
  change: PigmentChange,
  followUpContour: Point[],
): boolean {
  const { contour } = pair.baseline;
  const threshold = Math.max(
    MIN_CONTRAST_FRACTION * change.spotContrast,
    MIN_DARKENING,
    MIN_NOISE_DEVIATIONS * change.skinNoise,
  );
  const zone = expandContour(
    contour,
    PATCH_CENTER,
    ZONE_WIDTH_RADII * getEquivalentRadius(contour),
  );
  const [zoneMask, ...spotMasks] = [zone, contour, followUpContour].map((points) =>
    rasterizePolygon(points, PATCH_SIZE_PX),
  );
  const darkenedMask = [zoneMask, pair.visibleMask].reduce(
    intersectMasks,
    thresholdPlane(change.darkening, threshold),
  );

  const minPixelCount = MIN_AREA_FRACTION * getPolygonArea(contour) * PATCH_SIZE_PX ** 2;
  return findComponents(spotMasks.reduce(subtractMask, darkenedMask)).some(
    (region) => region.length >= minPixelCount,
  );
}
