import { formatInterval, formatMillimeters, MISSING_VALUE } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { createTextBlock, joinBlocks, stackBlocks, type Block } from "../layout/blocks";
import { getColumnWidth, PANEL_PADDING } from "../layout/metrics";

const TEXT_WIDTH = getColumnWidth(3) - 2 * PANEL_PADDING.x;

/** Null for a spot without a follow-up. */
export function createFacts({ photos, baseline, latestPhoto }: SpotDetail): Block | null {
  if (baseline === null || latestPhoto === null || latestPhoto.isBaseline) return null;

  const sizedPhoto = photos
    .filter(({ values, dateAnomaly }) => values.size !== null && dateAnomaly !== "future")
    .at(-1);
  const facts = [
    createFact(
      sizedPhoto ? formatMillimeters(sizedPhoto.values.size) : DOCUMENT_TEXT.notMeasured,
      sizedPhoto && sizedPhoto !== latestPhoto
        ? DOCUMENT_TEXT.formatDiameterOn(sizedPhoto.takenOn)
        : DOCUMENT_TEXT.longestDiameter,
    ),
    createFact(formatInterval(baseline.takenOn, latestPhoto.takenOn), DOCUMENT_TEXT.interval),
    createFact(formatDistanceCheck(latestPhoto), DOCUMENT_TEXT.distance),
  ];
  return joinBlocks("panel neutral facts", facts, 2 * PANEL_PADDING.y);
}

/** A baseline has nothing to be checked against. */
export function formatDistanceCheck({ comparison }: TimelinePhoto): string {
  if (comparison === null) return MISSING_VALUE;
  return comparison.isScaleVerified
    ? DOCUMENT_TEXT.distanceChecked
    : DOCUMENT_TEXT.distanceUnchecked;
}

function createFact(value: string, label: string): Block {
  return stackBlocks([
    createTextBlock(value, "subheading", TEXT_WIDTH),
    createTextBlock(label, "caption", TEXT_WIDTH),
  ]);
}
