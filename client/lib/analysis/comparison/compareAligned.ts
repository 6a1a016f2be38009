import type { Comparison } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import type { Affine } from "../alignment/affine";
import { getDeltaE } from "../image/lab";
import type { Steps } from "../steps";
import { detectLocalDarkening } from "./detectLocalDarkening";
import { detectLocalLightening } from "./detectLocalLightening";
import { detectShapeChange } from "./detectShapeChange";
import { detectSpread } from "./detectSpread";
import { measureEdgeDisplacement } from "./edgeDisplacement";
import { normalizePair } from "./illumination";
import { getMeanColor } from "./logColors";
import { getPigmentChange } from "./pigmentChange";
import { getPigmentMaps } from "./pigmentMaps";
import type { PreparedPhoto } from "./preparePhoto";
import { listSpotIndices, mapPoints, registerPair } from "./registerPair";
import { EQUAL_CONTRAST, getSkinContrast } from "./skinContrast";

export type Findings = Pick<
  Comparison,
  "hasLocalDarkening" | "hasLocalLightening" | "hasSpread" | "hasShapeChange"
>;

export interface AlignedComparison {
  /** The baseline's edge in the follow-up; null when the follow-up keeps its own contour. */
  displacedContour: Point[] | null;
  colorDeltaE: number;
  findings: Findings;
}

/** Measures the difference of two photos. Returns null when they share too little spot or skin. */
export function* compareAligned(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
  affine: Affine,
  unclippedChannels: number[],
): Steps<AlignedComparison | null> {
  const pair = yield* registerPair(baseline, followUp, affine);
  if (pair === null) return null;
  const skinContrast =
    unclippedChannels.length === 3 ? getSkinContrast(baseline, followUp, affine) : EQUAL_CONTRAST;
  yield;
  const colors = yield* normalizePair(pair, skinContrast, unclippedChannels);
  const maps = getPigmentMaps(colors, pair.skinIndices);
  yield;
  const displacement = measureEdgeDisplacement(pair, maps);
  const displacedContour = followUp.isContourFixed ? null : (displacement?.contour ?? null);
  const contour = displacedContour ?? pair.followUp.contour;
  const spotIndices = listSpotIndices(pair.visibleMask, [pair.baseline.contour, contour]);
  if (spotIndices.length === 0) return null;
  yield;

  const change = getPigmentChange(pair, maps, spotIndices);
  return {
    displacedContour: displacedContour && mapPoints(pair.followUp.toPhoto, displacedContour),
    colorDeltaE: getDeltaE(
      getMeanColor(colors.baseline, spotIndices),
      getMeanColor(colors.followUp, spotIndices),
    ),
    findings: {
      hasLocalDarkening: detectLocalDarkening(change, spotIndices),
      hasLocalLightening: detectLocalLightening(change, spotIndices),
      hasSpread: detectSpread(pair, change, contour),
      hasShapeChange: displacement !== null && detectShapeChange(displacement),
    },
  };
}
