import { getAttentionLabel } from "@/constants/text/attention";
import { DOCUMENT_TEXT, getSummaryReasonText } from "@/constants/text/reportDocument";
import { formatLocation, formatSymptoms } from "@/constants/text/spot";
import type { SpotDetail } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, createChip, createSpotNumber, getLatestStatus } from "../chips";
import { renderIcon } from "../icons";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "../layout/blocks";
import { ROW_PADDING, RULE_WIDTH, TEXT_STYLES } from "../layout/metrics";
import type { Section } from "../layout/sections";
import { markup } from "../markup";
import type { ReportSpot } from "../reportContent";

/** With five gaps of `SPOT_LIST_GAP`, they add up to `CONTENT_WIDTH`. */
export const SPOT_LIST_COLUMNS = {
  number: 26,
  thumbnail: 42,
  label: 168,
  level: CHIP_COLUMN_WIDTH,
  reason: 248,
  page: 26,
};
export const SPOT_LIST_GAP = 10;

const COLUMN_TITLES = markup`<div class="spot-list-titles caption"><span>${DOCUMENT_TEXT.spotColumn}</span><span>${DOCUMENT_TEXT.levelColumn}</span><span>${DOCUMENT_TEXT.reasonColumn}</span><span>${DOCUMENT_TEXT.pageColumn}</span></div>`;

/** `pageNumbers` holds the first page of each of `spots`. */
export function createSpotList(spots: ReportSpot[], pageNumbers: number[]): Section {
  return {
    rows: spots.map((spot, index) => createSpotRow(spot, pageNumbers[index])),
    frameHeight: TEXT_STYLES.caption.lineHeight + ROW_PADDING,
    renderFrame: (rows) => markup`${COLUMN_TITLES}${rows}`,
  };
}

function createSpotRow({ detail, thumbnail }: ReportSpot, pageNumber: number): Block {
  const { spot } = detail;
  const picture =
    thumbnail === null ? renderIcon("image", 16) : markup`<img src="${thumbnail}" alt="">`;
  const cells = [
    createSpotNumber(detail),
    {
      content: markup`<div class="thumbnail">${picture}</div>`,
      height: SPOT_LIST_COLUMNS.thumbnail,
    },
    stackBlocks([
      createUserTextBlock(spot.label, "strong", SPOT_LIST_COLUMNS.label),
      createTextBlock(formatLocation(spot), "caption", SPOT_LIST_COLUMNS.label),
    ]),
    createChip(getLatestStatus(detail)),
    createReasons(detail),
    {
      content: markup`<p class="caption page-reference">${pageNumber}</p>`,
      height: TEXT_STYLES.caption.lineHeight,
    },
  ];
  return joinBlocks("spot-row", cells, 2 * ROW_PADDING + RULE_WIDTH);
}

function createReasons({ assessment, currentSymptoms }: SpotDetail): Block {
  const width = SPOT_LIST_COLUMNS.reason;
  const symptomText = DOCUMENT_TEXT.formatCurrentSymptoms(
    formatSymptoms(currentSymptoms).toLowerCase(),
  );
  const warning = assessment?.earlierWarning ?? null;
  const warningText =
    warning &&
    DOCUMENT_TEXT.formatEarlierWarning(getAttentionLabel(warning.attention), warning.takenOn);
  // The first reason is the most important, but must not appear without its caveat.
  const reasonText = assessment?.attention.reasons
    .filter(
      ({ kind }, index) =>
        index === 0 || kind === "distanceUnchecked" || kind === "borderTrendLimited",
    )
    .map(getSummaryReasonText)
    .join(" ");

  return stackBlocks([
    currentSymptoms.length > 0 &&
      addClassName("symptom", createTextBlock(symptomText, "strong", width)),
    warning !== null &&
      warningText !== null &&
      addClassName(warning.attention.level, createTextBlock(warningText, "strong", width)),
    createTextBlock(reasonText ?? DOCUMENT_TEXT.noPhotosReason, "body", width),
  ]);
}
