import type { RgbaImage } from "@/types/analysis";

import { warpPlane } from "../alignment/warp";
import { SRGB_TO_LINEAR } from "../image/lab";
import type { Plane } from "../image/plane";
import { getMedian } from "../image/statistics";
import { fitLightSurface, getValueAtSpot } from "./lightSurface";
import type { PreparedPhoto } from "./preparePhoto";
import type { RegisteredPair } from "./registerPair";
import { getSkinRing } from "./skinRing";

/** Factors for linear red, green and blue that bring the follow-up into the baseline's light. */
export type ChannelGains = number[];

export const UNIT_GAINS: ChannelGains = [1, 1, 1];

const CHANNELS = [0, 1, 2];
/** Level 0 counts as level 1, so that a gain is always finite. */
const LOG_LINEAR = SRGB_TO_LINEAR.map((value) => Math.log(Math.max(value, SRGB_TO_LINEAR[1])));

/** Compares each piece of skin with itself, and interpolates the ratio to the spot's position. */
export function getRegisteredGains(pair: RegisteredPair): ChannelGains {
  const { baseline, followUp, affine, skinRing } = pair;
  return CHANNELS.map((channel) => {
    const before = getLogChannel(baseline.image, channel).data;
    const after = warpPlane(getLogChannel(followUp.image, channel), affine).data;
    const logRatios = skinRing.map((index) => before[index] - after[index]);
    return Math.exp(getValueAtSpot(fitLightSurface(baseline, skinRing, logRatios)));
  });
}

/** Without alignment, compares the median skin color around each photo's own spot. */
export function getUnregisteredGains(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
): ChannelGains {
  const before = getLogSkinColor(baseline);
  const after = getLogSkinColor(followUp);
  if (before === null || after === null) return UNIT_GAINS;
  return CHANNELS.map((channel) => Math.exp(before[channel] - after[channel]));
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
