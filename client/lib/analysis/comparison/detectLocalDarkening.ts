import { clamp } from "es-toolkit";

import { getMaskedValues, getPercentile } from "../image/statistics";
import type { DarkeningMap } from "./darkeningMap";
import { intersectMasks } from "./maskOperations";
import type { RegisteredPair } from "./registerPair";

/** A patch must cover 4% of the spot. */
const PATCH_PERCENTILE = 0.96;
/** In log luminance: about a quarter less light. */
const MIN_PATCH_DARKENING = 0.28;
/**
 * A camera's contrast setting darkens a whole spot by up to this much. That is left to the color
 * difference; any more counts here, so that a patch over most of the spot is not discounted.
 */
const MAX_UNIFORM_DARKENING = 0.2;

/** Whether part of the baseline's spot became darker, which barely moves its mean color. */
export function detectLocalDarkening(pair: RegisteredPair, map: DarkeningMap): boolean {
  const spotMask = intersectMasks(pair.baseline.spotMask, pair.visibleMask);
  const patchDarkening = getPercentile(getMaskedValues(map.darkening, spotMask), PATCH_PERCENTILE);
  const uniformDarkening = clamp(map.medianDarkening, 0, MAX_UNIFORM_DARKENING);
  return patchDarkening - uniformDarkening >= MIN_PATCH_DARKENING;
}
