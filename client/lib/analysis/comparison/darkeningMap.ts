import type { RgbaImage } from "@/types/analysis";

import { warpPlane } from "../alignment/warp";
import { applyGaussianBlur } from "../image/blur";
import { SRGB_TO_LINEAR } from "../image/lab";
import { closePlane, erodePlane } from "../image/morphology";
import type { Plane } from "../image/plane";
import { getMaskedValues, getMean, getMedian } from "../image/statistics";
import { fitIlluminationSurface, subtractIlluminationSurface } from "./illuminationSurface";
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
  const baselineLuminance = applyGaussianBlur(getLogLuminance(baseline.image), sigma);
  const warped = warpPlane(getLogLuminance(followUp.image), affine);
  const followUpLuminance = applyGaussianBlur(closePlane(warped, HAIR_RADIUS_PX), sigma);

  const skinChanges = skinRing.map(
    (index) => followUpLuminance.data[index] - baselineLuminance.data[index],
  );
  const illuminationChange = fitIlluminationSurface(baseline, skinRing, skinChanges);
  const normalizedFollowUp = subtractIlluminationSurface(
    followUpLuminance,
    baseline,
    illuminationChange,
  );

  const skinLevel = getMedian(skinRing.map((index) => baselineLuminance.data[index]));
  const spotChanges = getMaskedValues(
    subtractPlane(baselineLuminance, normalizedFollowUp),
    baseline.spotMask,
  );
  return {
    darkening: subtractPlane(
      erodePlane(baselineLuminance, REGISTRATION_TOLERANCE_PX),
      normalizedFollowUp,
    ),
    medianDarkening: getMedian(spotChanges),
    spotContrast: skinLevel - getMedian(getMaskedValues(baselineLuminance, baseline.spotMask)),
    skinNoise: illuminationChange.noise,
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
