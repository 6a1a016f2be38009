import { applyAffine, type Affine } from "@/lib/analysis/alignment/affine";
import { samplePlane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";
import type { NewMark } from "@/types/zoneAnalysis";

import { getRingContrast, type DetectedMark } from "./findMarks";
import { createGrid, getCellAt } from "./grid";
import { getMatchesNear, type CellMatches } from "./growMatches";
import { fitLocalAffine, getAffineScale } from "./localAffine";
import { convertToFractions } from "./mapping";
import type { PreparedZonePhoto } from "./prepareZonePhoto";
import { convertToLevel } from "./scaleSpace";
import { getSkinFraction } from "./skinMask";

const MIN_STRENGTH = 0.12;
const MAX_EARLIER_FRACTION = 0.35;
const RING_DIRECTIONS = Array.from({ length: 8 }, (_, index): Point => [
  Math.cos((index * Math.PI) / 4),
  Math.sin((index * Math.PI) / 4),
]);

export function* findNewMarks(
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
  matches: CellMatches,
  comparedCells: number[],
): Steps<NewMark[]> {
  const grid = createGrid(later.size);
  const newMarks: NewMark[] = [];
  for (const mark of later.marks) {
    const { position, strength, radius } = mark;
    const cell = getCellAt(grid, ...position);
    if (strength < MIN_STRENGTH || !comparedCells.includes(cell)) continue;
    const affine = fitLocalAffine(getMatchesNear(matches, grid, cell), position);
    const earlierPosition = applyAffine(affine, position);
    if (getSkinFraction(earlier.skin, earlierPosition, radius) < 0.75) continue;
    if (getEarlierStrength(earlier, mark, affine) < MAX_EARLIER_FRACTION * strength) {
      newMarks.push({
        position: convertToFractions(position, later.size),
        earlierPosition: convertToFractions(earlierPosition, earlier.size),
        strength,
      });
    }
    yield;
  }
  return newMarks;
}

function getEarlierStrength(
  { levels }: PreparedZonePhoto,
  mark: DetectedMark,
  affine: Affine,
): number {
  const levelIndex = Math.max(
    0,
    Math.min(levels.length - 1, Math.round(Math.log2((mark.radius * getAffineScale(affine)) / 3))),
  );
  function sample(x: number, y: number): number {
    const point = applyAffine(affine, [x, y]);
    return samplePlane(
      levels[levelIndex],
      convertToLevel(point[0], 2 ** levelIndex),
      convertToLevel(point[1], 2 ** levelIndex),
    );
  }
  let best = -Infinity;
  for (let y = mark.position[1] - 2; y <= mark.position[1] + 2.1; y++) {
    for (let x = mark.position[0] - 2; x <= mark.position[0] + 2.1; x++) {
      const ring = RING_DIRECTIONS.map((direction) =>
        sample(x + mark.radius * direction[0], y + mark.radius * direction[1]),
      );
      best = Math.max(best, getRingContrast(sample(x, y), ring));
    }
  }
  return best;
}
