import { applyAffine } from "@/lib/analysis/alignment/affine";
import type { Steps } from "@/lib/analysis/steps";
import type { NewMark } from "@/types/zoneAnalysis";

import { createGrid, getCellAt } from "./grid";
import { getMatchesNear, type CellMatches } from "./growMatches";
import { fitLocalAffine } from "./localAffine";
import { convertToFractions } from "./mapping";
import {
  createMarkSite,
  hasEarlierMark,
  measureMismatch,
  measureRingRange,
  measureStrength,
  type MarkSite,
} from "./markSite";
import { isMarkOnSkin, type PreparedZonePhoto } from "./prepareZonePhoto";

/** About a pale freckle. Fainter marks come and go with the light and the focus. */
const MIN_STRENGTH = 0.07;
/** The shaded rim of a body before a light wall has faint minima beside a far stronger edge. */
const MIN_STRENGTH_PER_RING_RANGE = 0.4;
/** Blur, glare and foreshortening leave an old mark more than this fraction of its strength. */
const MAX_EARLIER_FRACTION = 0.35;
/** A mark must keep this fraction in the difference of the photos, which a shadow's edge cancels. */
const MIN_DIFFERENCE_FRACTION = 0.55;
/** Hair, glints, the background and a wrong alignment all change a mark's surroundings too. */
const MIN_STRENGTH_PER_MISMATCH = 4;
/** The error of the mapping, in a cell that was matched and in one that was not. */
const POSITION_TOLERANCE_PX = { matched: 2, interpolated: 5 };

/** The marks of `later` on compared skin that `earlier` lacks, strongest first. */
export function* findNewMarks(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  matches: CellMatches,
  comparedCells: number[],
): Steps<NewMark[]> {
  const grid = createGrid(later.size);
  const newMarks: NewMark[] = [];
  for (const mark of later.marks.filter(({ strength }) => strength >= MIN_STRENGTH)) {
    yield;
    const cell = getCellAt(grid, ...mark.position);
    if (!comparedCells.includes(cell)) continue;
    const affine = fitLocalAffine(getMatchesNear(matches, grid, cell), mark.position);
    const earlierPosition = applyAffine(affine, mark.position);
    if (!isMarkOnSkin(earlier.skin, { ...mark, position: earlierPosition })) continue;

    const site = createMarkSite(earlier.levels, later.levels, mark, affine);
    if (!isNewMark(site, POSITION_TOLERANCE_PX[matches.has(cell) ? "matched" : "interpolated"]))
      continue;
    newMarks.push({
      position: convertToFractions(mark.position, later.size),
      earlierPosition: convertToFractions(earlierPosition, earlier.size),
      strength: mark.strength,
    });
  }
  return newMarks;
}

export function isNewMark(site: MarkSite, tolerancePx: number): boolean {
  const { radius, sampleEarlier, sampleLater } = site;
  const strength = measureStrength(sampleLater, radius);
  const difference = measureStrength((x, y) => sampleLater(x, y) - sampleEarlier(x, y), radius);
  return (
    strength >= MIN_STRENGTH &&
    strength >= MIN_STRENGTH_PER_RING_RANGE * measureRingRange(site) &&
    difference >= MIN_DIFFERENCE_FRACTION * strength &&
    !hasEarlierMark(site, MAX_EARLIER_FRACTION * strength, tolerancePx) &&
    strength >= MIN_STRENGTH_PER_MISMATCH * measureMismatch(site)
  );
}
