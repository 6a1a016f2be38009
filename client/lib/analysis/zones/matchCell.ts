import {
  applyAffine,
  composeAffines,
  getAnisotropy,
  type Affine,
} from "@/lib/analysis/alignment/affine";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";

import { CELL_SIZE_PX } from "./grid";
import { fitLocalAffine } from "./localAffine";
import { matchPatch, type PatchMatch } from "./matchPatch";
import type { PreparedZonePhoto } from "./prepareZonePhoto";
import { getSkinFraction } from "./skinMask";

/** A match must be strong, or lie where its neighbors predict. It is evidence only if it does both. */
interface AcceptanceRule {
  /** Unrelated skin seldom reaches this anywhere in the search. */
  strongCorrelation: number;
  /** Unrelated skin seldom reaches this within `maxPredictedShiftPx`. */
  minCorrelation: number;
  maxPredictedShiftPx: number;
  evidence: number;
}

const FINE_RULE: AcceptanceRule = {
  strongCorrelation: 0.45,
  minCorrelation: 0.35,
  maxPredictedShiftPx: 1.1,
  evidence: 1,
};
/** A coarse patch has 4 times the area, so 4 times as many cells share one chance resemblance. */
const COARSE_RULE: AcceptanceRule = {
  strongCorrelation: 0.58,
  minCorrelation: 0.42,
  maxPredictedShiftPx: 0.8,
  evidence: 0.25,
};
/** Rejects a patch that matches equally well along a line of shifts. */
const MIN_SHARPNESS = 0.05;
/** Skin that is foreshortened more than this in one photo shows too little to compare. */
const MAX_ANISOTROPY = 2.2;
const MIN_SKIN_FRACTION = 0.4;

const FINE_TO_COARSE: Affine = [0.5, 0, -0.25, 0, 0.5, -0.25];
const COARSE_TO_FINE: Affine = [2, 0, 0.5, 0, 2, 0.5];

export interface CellMatch extends PointMatch {
  correlation: number;
  /** What it counts toward an alignment, from 0 to 1. */
  evidence: number;
}

/**
 * Finds the earlier position of the skin at `center`, near where the matches of `support` predict
 * it. Blur and denoising remove the fine texture, and then the coarse one decides.
 */
export function matchCell(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  center: Point,
  support: PointMatch[],
): CellMatch | null {
  if (!isMostlySkin(later, center)) return null;
  const affine = fitLocalAffine(support, center);
  const anisotropy = getAnisotropy(affine);
  const isPlausible = anisotropy > 0 && anisotropy <= MAX_ANISOTROPY;
  if (!isPlausible || !isMostlySkin(earlier, applyAffine(affine, center))) return null;

  const fineMatch = matchPatch(earlier.texture.detail, later.texture.detail, center, affine);
  return (
    acceptMatch(fineMatch, FINE_RULE) ??
    acceptMatch(matchCoarsePatch(earlier, later, center, affine), COARSE_RULE)
  );
}

function isMostlySkin({ skin }: PreparedZonePhoto, center: Point): boolean {
  return getSkinFraction(skin, center, CELL_SIZE_PX / 2) >= MIN_SKIN_FRACTION;
}

function matchCoarsePatch(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  center: Point,
  affine: Affine,
): PatchMatch {
  const match = matchPatch(
    earlier.coarseTexture.detail,
    later.coarseTexture.detail,
    applyAffine(FINE_TO_COARSE, center),
    composeAffines(FINE_TO_COARSE, composeAffines(affine, COARSE_TO_FINE)),
  );
  return {
    ...match,
    earlier: applyAffine(COARSE_TO_FINE, match.earlier),
    later: applyAffine(COARSE_TO_FINE, match.later),
  };
}

function acceptMatch(match: PatchMatch, rule: AcceptanceRule): CellMatch | null {
  const { earlier, later, correlation, sharpness, shiftPx } = match;
  const isStrong = correlation >= rule.strongCorrelation;
  const isPredicted = correlation >= rule.minCorrelation && shiftPx <= rule.maxPredictedShiftPx;
  if (!(isStrong || isPredicted) || sharpness < MIN_SHARPNESS) return null;
  return { earlier, later, correlation, evidence: isStrong && isPredicted ? rule.evidence : 0 };
}
