import type { RgbaImage } from "@/types/analysis";

import { warpPlane } from "../alignment/warp";
import { applyGaussianBlur } from "../image/blur";
import { SRGB_TO_LINEAR } from "../image/lab";
import { closePlane, erodePlane } from "../image/morphology";
import type { Plane } from "../image/plane";
import { getMaskedValues, getMean, getMedian } from "../image/statistics";
import { fitLightSurface, subtractLightSurface } from "./lightSurface";
import type { RegisteredPair } from "./registerPair";

/**
 * Added before the logarithm, so that noise and glare in a black spot stay small. It is a fraction
 * of the photo's mean luminance, because a fixed level would hide changes on darker skin.
 */
const BLACK_LEVEL_FRACTION = 0.025;
/** In spot radii: glints and pores differ between photos, and a real patch is larger. */
const BLUR_RADII = 0.1;
/** Dark lines up to twice this wide are hairs, which move between photos. */
const HAIR_RADIUS_PX = 1;
/** A pixel must be darker than all of the baseline within this distance. */
const REGISTRATION_TOLERANCE_PX = 1;

/** All values are differences of natural-log luminance, in the baseline's frame. */
export interface DarkeningMap {
  /** How much darker each pixel became, beyond what light and misregistration explain. */
  darkening: Plane;
  /** How much darker the spot became as a whole. */
  medianDarkening: number;
  /** How much darker than its skin the baseline's spot is. */
  spotContrast: number;
  /** Standard deviation of the change of the skin. */
  skinNoise: number;
}

export function getDarkeningMap(pair: RegisteredPair): DarkeningMap {
  const { baseline, followUp, affine, skinRing } = pair;
  const sigma = BLUR_RADII * baseline.spotRadiusPx;
  const before = applyGaussianBlur(getLogLuminance(baseline.image), sigma);
  const warped = warpPlane(getLogLuminance(followUp.image), affine);
  const after = applyGaussianBlur(closePlane(warped, HAIR_RADIUS_PX), sigma);

  const skinChanges = skinRing.map((index) => after.data[index] - before.data[index]);
  const lightChange = fitLightSurface(baseline, skinRing, skinChanges);
  const relitAfter = subtractLightSurface(after, baseline, lightChange);

  const skinLevel = getMedian(skinRing.map((index) => before.data[index]));
  const spotChanges = getMaskedValues(subtractPlane(before, relitAfter), baseline.spotMask);
  return {
    darkening: subtractPlane(erodePlane(before, REGISTRATION_TOLERANCE_PX), relitAfter),
    medianDarkening: getMedian(spotChanges),
    spotContrast: skinLevel - getMedian(getMaskedValues(before, baseline.spotMask)),
    skinNoise: lightChange.noise,
  };
}

/** Rec. 709 luminance. In log units, a change of light is the same offset on skin and spot. */
function getLogLuminance({ width, height, data }: RgbaImage): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0, offset = 0; index < values.length; index++, offset += 4) {
    values[index] =
      0.2126 * SRGB_TO_LINEAR[data[offset]] +
      0.7152 * SRGB_TO_LINEAR[data[offset + 1]] +
      0.0722 * SRGB_TO_LINEAR[data[offset + 2]];
  }
  const blackLevel = BLACK_LEVEL_FRACTION * getMean(values);
  return { width, height, data: values.map((value) => Math.log(value + blackLevel)) };
}

function subtractPlane(plane: Plane, { data }: Plane): Plane {
  return { ...plane, data: plane.data.map((value, index) => value - data[index]) };
}
