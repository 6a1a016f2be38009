import type { RgbaImage } from "@/types/analysis";

import { warpPlane } from "../alignment/warp";
import { SRGB_TO_LINEAR } from "../image/lab";
import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { getContrastExponent } from "./contrastExponent";
import { fitIlluminationSurface, getValueAtSpot } from "./illuminationSurface";
import type { PreparedPhoto } from "./preparePhoto";
import type { RegisteredPair } from "./registerPair";
import { getSkinRing } from "./skinRing";

/** Maps a linear value `v` of the follow-up to `gain · v^exponent` in the baseline's light. */
export interface ChannelCurve {
  gain: number;
  exponent: number;
}

const CHANNELS = [0, 1, 2];

/** For red, green and blue. */
export const IDENTITY_CURVES: ChannelCurve[] = CHANNELS.map(() => ({ gain: 1, exponent: 1 }));

/** Level 0 counts as level 1, so that a gain is always finite. */
const LOG_LINEAR = SRGB_TO_LINEAR.map((value) => Math.log(Math.max(value, SRGB_TO_LINEAR[1])));

/** Compares each piece of skin with itself, and interpolates the ratio to the spot's position. */
export function getRegisteredCurves(pair: RegisteredPair): ChannelCurve[] {
  const { baseline, followUp, affine, skinMask, skinRing } = pair;
  return CHANNELS.map((channel) => {
    const baselineLog = getLogChannel(baseline.image, channel);
    const followUpLog = warpPlane(getLogChannel(followUp.image, channel), affine);
    const logRatios = skinRing.map((index) => baselineLog.data[index] - followUpLog.data[index]);
    const logRatio = getValueAtSpot(fitIlluminationSurface(baseline, skinRing, logRatios));
    const logSkin = getMedian(skinRing.map((index) => followUpLog.data[index]));
    const exponent = getContrastExponent(baselineLog, followUpLog, skinMask);
    // The exponent pivots about the skin's color, which the ratio alone already matches.
    return { gain: Math.exp(logRatio + (1 - exponent) * logSkin), exponent };
  });
}

/** Without alignment, compares the median skin color around each photo's own spot. */
export function getUnregisteredCurves(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
): ChannelCurve[] {
  const baselineLog = getLogSkinColor(baseline);
  const followUpLog = getLogSkinColor(followUp);
  if (baselineLog === null || followUpLog === null) return IDENTITY_CURVES;
  return CHANNELS.map((channel) => ({
    gain: Math.exp(baselineLog[channel] - followUpLog[channel]),
    exponent: 1,
  }));
}

function getLogSkinColor(photo: PreparedPhoto): number[] | null {
  const ring = getSkinRing(photo, photo.skinMask);
  if (ring === null) return null;
  return CHANNELS.map((channel) =>
    getMedian(ring.map((index) => LOG_LINEAR[photo.image.data[4 * index + channel]])),
  );
}

function getLogChannel({ width, height, data }: RgbaImage, channel: number): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0, count = values.length; index < count; index++) {
    values[index] = LOG_LINEAR[data[4 * index + channel]];
  }
  return { width, height, data: values };
}
