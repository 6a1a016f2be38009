import { getDeltaE } from "../image/lab";
import { getMedianAt } from "../image/statistics";
import type { Steps } from "../steps";
import { getLogColors, getMeanColor } from "./logColors";
import type { PreparedPhoto } from "./preparePhoto";
import { getOwnPatch, listSpotIndices } from "./registerPair";
import { EQUAL_CONTRAST } from "./skinContrast";

/**
 * The color difference of two spots, after matching the median skin color around each. Returns null
 * when either photo shows too little skin.
 */
export function* getUnalignedDeltaE(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
): Steps<number | null> {
  const samples = [];
  for (const photo of [baseline, followUp]) {
    yield;
    const patch = getOwnPatch(photo);
    if (patch === null) return null;
    const colors = getLogColors(patch.levels, patch.skinIndices, EQUAL_CONTRAST);
    samples.push({
      colors,
      skinLevels: colors.map((plane) => getMedianAt(plane, patch.skinIndices)),
      spotIndices: listSpotIndices(patch.visibleMask, [patch.contour]),
    });
  }
  const [first, second] = samples;
  const logGains = first.skinLevels.map((level, channel) => level - second.skinLevels[channel]);
  return getDeltaE(
    getMeanColor(first.colors, first.spotIndices),
    getMeanColor(second.colors, second.spotIndices, logGains),
  );
}
