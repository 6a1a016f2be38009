import type { Comparison, ComparisonInput } from "@/types/analysis";

import { convertToAlignment } from "../alignment/affine";
import { getDarkeningMap } from "./darkeningMap";
import { detectLocalDarkening } from "./detectLocalDarkening";
import { detectSpread } from "./detectSpread";
import {
  getRegisteredCurves,
  getUnregisteredCurves,
  IDENTITY_CURVES,
  type ChannelCurve,
} from "./illumination";
import { preparePhoto } from "./preparePhoto";
import { registerPair } from "./registerPair";

/** What only the pixels of two photos can tell. */
export type ImageComparison = Pick<Comparison, "alignment" | "hasLocalDarkening" | "hasSpread"> & {
  illuminationCurves: ChannelCurve[];
};

const UNALIGNED = { alignment: null, hasLocalDarkening: false, hasSpread: false };

export function compareImages(
  baselineInput: ComparisonInput,
  followUpInput: ComparisonInput,
): ImageComparison {
  const baseline = preparePhoto(baselineInput);
  const followUp = preparePhoto(followUpInput);
  if (baseline === null || followUp === null)
    return { ...UNALIGNED, illuminationCurves: IDENTITY_CURVES };

  const pair = registerPair(baseline, followUp);
  if (pair === null)
    return { ...UNALIGNED, illuminationCurves: getUnregisteredCurves(baseline, followUp) };

  const darkeningMap = getDarkeningMap(pair);
  return {
    alignment: convertToAlignment(pair.affine, baseline.spotCenter),
    hasLocalDarkening: detectLocalDarkening(pair, darkeningMap),
    hasSpread: detectSpread(pair, darkeningMap),
    illuminationCurves: getRegisteredCurves(pair),
  };
}
