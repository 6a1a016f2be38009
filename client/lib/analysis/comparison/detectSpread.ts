import { warpMask } from "../alignment/warp";
import { findComponents } from "../image/components";
import { countMaskPixels, subtractMask, thresholdPlane } from "../image/plane";
import type { DarkeningMap } from "./darkeningMap";
import { intersectMasks } from "./maskOperations";
import type { RegisteredPair } from "./registerPair";

/** In spot radii from the baseline's contour. Farther marks are not part of this spot. */
const ZONE_WIDTH_RADII = 0.8;
/** Of the spot's area. */
const MIN_AREA_FRACTION = 0.08;
/** New color must exceed both this fraction of the spot's contrast and the skin's noise. */
const MIN_CONTRAST_FRACTION = 0.1;
const MIN_NOISE_DEVIATIONS = 3;

/** Whether the skin next to the spot darkened too faintly for the follow-up's contour to take it in. */
export function detectSpread(pair: RegisteredPair, map: DarkeningMap): boolean {
  const { baseline, followUp, affine, visibleMask } = pair;
  const threshold = Math.max(
    MIN_CONTRAST_FRACTION * map.spotContrast,
    MIN_NOISE_DEVIATIONS * map.skinNoise,
  );
  const darkenedMask = intersectMasks(thresholdPlane(map.darkening, threshold), visibleMask);
  const farMask = thresholdPlane(baseline.spotDistance, ZONE_WIDTH_RADII * baseline.spotRadiusPx);
  const excludedMasks = [farMask, baseline.spotMask, warpMask(followUp.spotMask, affine)];
  const spreadMask = excludedMasks.reduce(subtractMask, darkenedMask);

  const minPixelCount = MIN_AREA_FRACTION * countMaskPixels(baseline.spotMask);
  return findComponents(spreadMask).some((region) => region.length >= minPixelCount);
}
