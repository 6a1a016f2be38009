import type { ChannelPlanes } from "../image/channelPlanes";
import type { Plane } from "../image/plane";
import { getMedianAt } from "../image/statistics";
import type { NormalizedPair } from "./illumination";

/** Melanin and blood absorb green and blue more than red, and blue is the noisiest. */
const CHANNEL_WEIGHTS = [0.2, 0.5, 0.3];
/**
 * Added before the logarithm, so that noise and glare in a black spot stay small. It is a fraction
 * of the skin's level, because a fixed level would hide changes on darker skin.
 */
const BLACK_LEVEL_FRACTION = 0.04;

/** How much darker than the skin each pixel is, in natural-log units. */
export interface PigmentMaps {
  baseline: Plane;
  followUp: Plane;
}

export function getPigmentMaps(
  { baseline, followUp }: NormalizedPair,
  skinIndices: number[],
): PigmentMaps {
  const gains = baseline.map(
    (plane, channel) => CHANNEL_WEIGHTS[channel] * Math.exp(-getMedianAt(plane, skinIndices)),
  );
  return { baseline: getPigmentMap(baseline, gains), followUp: getPigmentMap(followUp, gains) };
}

/** The channels are mixed in linear light, so that a dark red spot is read from its red channel. */
function getPigmentMap(colors: ChannelPlanes, [redGain, greenGain, blueGain]: number[]): Plane {
  const [red, green, blue] = colors.map(({ data }) => data);
  const data = new Float32Array(red.length);
  const { exp, log } = Math;
  for (let index = 0, count = data.length; index < count; index++) {
    const level =
      redGain * exp(red[index]) + greenGain * exp(green[index]) + blueGain * exp(blue[index]);
    data[index] = log((1 + BLACK_LEVEL_FRACTION) / (level + BLACK_LEVEL_FRACTION));
  }
  return { ...colors[0], data };
}
