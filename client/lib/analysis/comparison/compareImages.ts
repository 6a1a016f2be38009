import type { Comparison, ComparisonInput } from "@/types/analysis";

import { convertToAlignment } from "../alignment/affine";
import { getDarkeningMap } from "./darkeningMap";
import { detectLocalDarkening } from "./detectLocalDarkening";
import { detectSpread } from "./detectSpread";
import {
  getRegisteredGains,
  getUnregisteredGains,
  UNIT_GAINS,
  type ChannelGains,
} from "./illumination";
import { preparePhoto } from "./preparePhoto";
import { registerPair } from "./registerPair";

/** What only the pixels of two photos can tell. */
export type ImageComparison = Pick<Comparison, "alignment" | "hasLocalDarkening" | "hasSpread"> & {
  gains: ChannelGains;
};

const UNALIGNED = { alignment: null, hasLocalDarkening: false, hasSpread: false };

export function compareImages(
  baselineInput: ComparisonInput,
  followUpInput: ComparisonInput,
): ImageComparison {
  const baseline = preparePhoto(baselineInput);
  const followUp = preparePhoto(followUpInput);
  if (baseline === null || followUp === null) return { ...UNALIGNED, gains: UNIT_GAINS };

  const pair = registerPair(baseline, followUp);
  if (pair === null) return { ...UNALIGNED, gains: getUnregisteredGains(baseline, followUp) };

  const darkeningMap = getDarkeningMap(pair);
  return {
    alignment: convertToAlignment(pair.affine, baseline.spotCenter),
    hasLocalDarkening: detectLocalDarkening(pair, darkeningMap),
    hasSpread: detectSpread(pair, darkeningMap),
    gains: getRegisteredGains(pair),
  };
}
