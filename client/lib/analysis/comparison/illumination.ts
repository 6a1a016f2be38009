import type { ChannelPlanes } from "../image/channelPlanes";
import { addPlanes } from "../image/plane";
import { fitSurface, subtractSurface } from "../math/fitSurface";
import type { Steps } from "../steps";
import { getLogColors } from "./logColors";
import type { RegisteredPair } from "./registerPair";
import { findShadowEdge, subtractShadow } from "./shadowEdge";
import { EQUAL_CONTRAST, type SkinContrast } from "./skinContrast";

/** A shadow's edge is modeled when it leaves less than this share of the smooth model's noise. */
const MAX_SHADOW_NOISE_RATIO = 0.75;
/** In log units. A smooth model that fits this well leaves no shadow to look for. */
const MIN_SHADOW_NOISE = 0.012;

/** The log colors of both photos, in the baseline's light. */
export interface NormalizedPair {
  baseline: ChannelPlanes;
  followUp: ChannelPlanes;
}

/**
 * Compares each piece of skin with itself, and interpolates the change of light across the spot.
 * A clipped channel takes the change of an unclipped one, so that it adds no shift of hue.
 */
export function* normalizePair(
  pair: RegisteredPair,
  skinContrast: SkinContrast,
  unclippedChannels: number[],
): Steps<NormalizedPair> {
  const { skinIndices } = pair;
  const baseline = getLogColors(pair.baseline.levels, skinIndices, EQUAL_CONTRAST);
  yield;
  const followUp = getLogColors(pair.followUp.levels, skinIndices, skinContrast);
  yield;

  const mainChannel = unclippedChannels.includes(1) ? 1 : unclippedChannels[0];
  let changes = [0, 1, 2]
    .map((channel) => (unclippedChannels.includes(channel) ? channel : mainChannel))
    .map((channel) => addPlanes(followUp[channel], baseline[channel], -1));
  const { noise } = fitSurface(changes[mainChannel], skinIndices);
  const shadow =
    noise > MIN_SHADOW_NOISE ? findShadowEdge(changes[mainChannel], skinIndices) : null;
  if (shadow !== null && shadow.noise < MAX_SHADOW_NOISE_RATIO * noise) {
    changes = changes.map((plane) => subtractShadow(plane, skinIndices, shadow.angleRadians));
  }
  yield;

  const normalized = changes.map((change, channel) =>
    addPlanes(
      baseline[channel],
      subtractSurface(change, fitSurface(change, skinIndices).coefficients),
      1,
    ),
  );
  return { baseline, followUp: normalized as ChannelPlanes };
}
