import { clamp } from "es-toolkit";

import { getEquivalentRadius } from "@/lib/geometry/polygon";

import { applyBoxBlur } from "../image/blur";
import { dilatePlane, erodePlane } from "../image/morphology";
import { addPlanes, type Plane } from "../image/plane";
import { getMedian, getMedianAt } from "../image/statistics";
import { MAD_TO_DEVIATION } from "../math/fitSurface";
import type { PigmentMaps } from "./pigmentMaps";
import { PATCH_SIZE_PX, type RegisteredPair } from "./registerPair";

/** In spot radii: glints and pores differ between photos, and a real patch is larger. */
const BLUR_RADII = 0.1;
/**
 * A camera or a tan changes a whole spot's contrast by up to this share. That is left to the color
 * difference; any more counts here, so that a patch over most of the spot is not discounted.
 */
const MAX_UNIFORM_CHANGE = 0.3;
/** The same limit in log units, which binds for the darkening of a dark spot. */
const MAX_UNIFORM_DARKENING = 0.2;

/** All values are in the units of `PigmentMaps`. */
export interface PigmentChange {
  /** How much more pigment each pixel has than any baseline pixel within one pixel of it. */
  darkening: Plane;
  /** The least pigment that each pixel would have if it were unchanged. */
  expectedMinimum: Plane;
  followUp: Plane;
  /** The median pigment of the baseline's spot. */
  spotContrast: number;
  /** Standard deviation of the change of the skin. */
  skinNoise: number;
}

export function getPigmentChange(
  pair: RegisteredPair,
  maps: PigmentMaps,
  spotIndices: number[],
): PigmentChange {
  const radiusPx = BLUR_RADII * getEquivalentRadius(pair.baseline.contour) * PATCH_SIZE_PX;
  const baseline = applyBoxBlur(maps.baseline, radiusPx);
  const followUp = applyBoxBlur(maps.followUp, radiusPx);
  const spotContrast = getMedianAt(baseline, spotIndices);
  const gain = spotContrast > 0 ? getMedianAt(followUp, spotIndices) / spotContrast : 1;
  const maxGain = 1 + clamp(MAX_UNIFORM_DARKENING / spotContrast, 0, MAX_UNIFORM_CHANGE);
  const minimum = erodePlane(baseline);
  const skinChanges = pair.skinIndices.map((index) =>
    Math.abs(followUp.data[index] - baseline.data[index]),
  );
  return {
    darkening: addPlanes(followUp, dilatePlane(baseline), -clamp(gain, 1, maxGain)),
    expectedMinimum: addPlanes(minimum, minimum, clamp(gain - 1, -MAX_UNIFORM_CHANGE, 0)),
    followUp,
    spotContrast,
    skinNoise: MAD_TO_DEVIATION * getMedian(skinChanges),
  };
}
