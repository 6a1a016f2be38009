import type { ChannelPlanes } from "../image/channelPlanes";
import type { Plane } from "../image/plane";
import { getMedianAt } from "../image/statistics";
import type { NormalizedPair } from "./illumination";

/** Melanin and blood absorb green and blue more than red, and blue is the noisiest. */
const [RED_WEIGHT, GREEN_WEIGHT, BLUE_WEIGHT] = [0.2, 0.5, 0.3];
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
  const [red, green, blue] = baseline.map((plane) => getMedianAt(plane, skinIndices));
  const skinLevel = RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
  return {
    baseline: getPigmentMap(baseline, skinLevel),
    followUp: getPigmentMap(followUp, skinLevel),
  };
}

function getPigmentMap(colors: ChannelPlanes, skinLevel: number): Plane {
  const [red, green, blue] = colors.map(({ data }) => data);
  const data = new Float32Array(red.length);
  for (let index = 0, count = data.length; index < count; index++) {
    const level = RED_WEIGHT * red[index] + GREEN_WEIGHT * green[index] + BLUE_WEIGHT * blue[index];
    data[index] = Math.log(
      (1 + BLACK_LEVEL_FRACTION) / (Math.exp(level - skinLevel) + BLACK_LEVEL_FRACTION),
    );
  }
  return { ...colors[0], data };
}
