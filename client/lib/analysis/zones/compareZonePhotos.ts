import { round } from "es-toolkit";

import { runStepsAsync, type Steps } from "@/lib/analysis/steps";
import type { RgbaImage } from "@/types/analysis";
import type { PointMatch, ZoneComparison } from "@/types/zoneAnalysis";

import { alignZonePhotos } from "./alignZonePhotos";
import { findComparedCells } from "./comparedCells";
import { findNewMarks } from "./findNewMarks";
import { createGrid } from "./grid";
import { prepareZonePhoto } from "./prepareZonePhoto";

/** The long side of both images. Every length in this directory assumes it. */
export const ZONE_ANALYSIS_SIZE_PX = 768;

/** A narrower image cannot hold one patch of the coarse texture. */
const MIN_SIDE_PX = 100;
/** The fraction of the total time that has passed at the end of each step. */
const PROGRESS = { earlierPrepared: 0.22, laterPrepared: 0.45, aligned: 0.95 };
/** Each report of progress renders a screen, so they are limited to about 10 during growth. */
const MATCHES_PER_REPORT = 64;

export interface ZoneComparisonOptions {
  signal?: AbortSignal;
  /** Receives increasing fractions, and 1 last. */
  onProgress?: (fraction: number) => void;
}

/** Resolves to null when the photos cannot be aligned. Rejects once `signal` aborts. */
export async function compareZonePhotos(
  earlier: RgbaImage,
  later: RgbaImage,
  { signal, onProgress = () => {} }: ZoneComparisonOptions = {},
): Promise<ZoneComparison | null> {
  const comparison = await runStepsAsync(compareInSteps(earlier, later, onProgress), signal);
  onProgress(1);
  return comparison;
}

export function* compareInSteps(
  earlierImage: RgbaImage,
  laterImage: RgbaImage,
  onProgress: (fraction: number) => void,
): Steps<ZoneComparison | null> {
  if (![earlierImage, laterImage].every(isLargeEnough)) return null;
  const earlier = yield* prepareZonePhoto(earlierImage);
  onProgress(PROGRESS.earlierPrepared);
  const later = yield* prepareZonePhoto(laterImage);
  onProgress(PROGRESS.laterPrepared);

  const { columnCount, rowCount } = createGrid(later.size);
  const progressPerMatch = (PROGRESS.aligned - PROGRESS.laterPrepared) / (columnCount * rowCount);
  let reportedCount = 0;
  const matches = yield* alignZonePhotos(earlier, later, (matchCount) => {
    if (matchCount < reportedCount + MATCHES_PER_REPORT) return;
    reportedCount = matchCount;
    onProgress(PROGRESS.laterPrepared + matchCount * progressPerMatch);
  });
  if (matches === null) return null;
  onProgress(PROGRESS.aligned);

  const comparedCells = yield* findComparedCells(earlier, later, matches);
  return {
    mapping: {
      earlierSize: earlier.size,
      laterSize: later.size,
      matches: [...matches.values()].map(compactMatch),
      comparedCells,
    },
    newMarks: yield* findNewMarks(earlier, later, matches, comparedCells),
  };
}

function isLargeEnough({ width, height }: RgbaImage): boolean {
  return Math.min(width, height) >= MIN_SIDE_PX;
}

/** A tenth of a pixel is below a match's accuracy, and keeps the stored mapping small. */
function compactMatch({ earlier: [x, y], later }: PointMatch): PointMatch {
  return { earlier: [round(x, 1), round(y, 1)], later };
}
