import {
  formatDate,
  formatMillimeters,
  formatMonth,
  MISSING_VALUE,
} from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, createSpotChips, createSpotNumber } from "../chips";
import { renderIcon } from "../icons";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "../layout/blocks";
import { RULE_WIDTH, TEXT_STYLES } from "../layout/metrics";
import type { Section } from "../layout/sections";
import { markup } from "../markup";
import type { ReportSpot } from "../reportContent";
import { listFindings } from "../spot/findings";
import { formatPlacement } from "../spot/spotHeaders";
import { filterByGroup, getSpotGroup, SPOT_GROUPS } from "../spotGroups";

/** With five gaps of `SPOT_LIST_GAP`, they add up to `CONTENT_WIDTH`. */
export const SPOT_LIST_COLUMNS = {
  number: 26,
  spot: 334,
  level: CHIP_COLUMN_WIDTH,
  size: 54,
  lastPhoto: 80,
  page: 26,
};
export const SPOT_LIST_GAP = 8;
export const SPOT_ROW_PADDING = 2;
export const THUMBNAIL_SIZE = 40;
export const LOCATION_COLUMN_WIDTH = 124;
const CHIP_ROW_GAP = 2;
const FINDINGS_WIDTH = SPOT_LIST_COLUMNS.spot - THUMBNAIL_SIZE - SPOT_LIST_GAP;

const EMPTY_CELL = addClassName("empty-cell", createTextBlock(MISSING_VALUE, "small"));

const COLUMN_TITLES = DOCUMENT_TEXT.spotListColumns.map(
  (title) => markup`<span class="caption">${title}</span>`,
);

/** One table for each of `SPOT_GROUPS`. `pageNumbers` maps a spot's id to its first page. */
export function createSpotLists(spots: ReportSpot[], pageNumbers: Map<string, number>): Section[] {
  const hasFlaggedSpots = filterByGroup(spots, "flagged").length > 0;
  return SPOT_GROUPS.map((group) => {
    const title = DOCUMENT_TEXT.getGroupTitle(group, hasFlaggedSpots);
    return {
      rows: filterByGroup(spots, group).map((spot) =>
        createSpotRow(spot, pageNumbers.get(spot.detail.spot.id) ?? 0),
      ),
      frameHeight: TEXT_STYLES.subheading.lineHeight + 2 * SPOT_ROW_PADDING,
      renderFrame: (rows) =>
        markup`<div class="spot-list-titles"><h2 class="subheading">${title}</h2>${COLUMN_TITLES}</div>${rows}`,
    };
  });
}

function createSpotRow(spot: ReportSpot, pageNumber: number): Block {
  const { detail } = spot;
  const cells = [
    createSpotNumber(detail),
    getSpotGroup(detail) === "flagged" ? createFlaggedCell(spot) : createPlainCell(detail),
    stackBlocks(createSpotChips(detail), CHIP_ROW_GAP),
    createSizeCell(detail),
    createLastPhotoCell(detail),
    {
      content: markup`<p class="small page-reference">${pageNumber}</p>`,
      height: TEXT_STYLES.small.lineHeight,
    },
  ];
  return joinBlocks("spot-row", cells, 2 * SPOT_ROW_PADDING + RULE_WIDTH);
}

function createLabel(detail: SpotDetail, width: number): Block {
  const labelWidth = width - LOCATION_COLUMN_WIDTH - SPOT_LIST_GAP;
  return joinBlocks("spot-label", [
    createUserTextBlock(detail.spot.label, "smallStrong", labelWidth),
    createTextBlock(formatPlacement(detail), "caption", LOCATION_COLUMN_WIDTH),
  ]);
}

function createPlainCell(detail: SpotDetail): Block {
  const label = createLabel(detail, SPOT_LIST_COLUMNS.spot);
  if (getSpotGroup(detail) !== "removed") return label;
  return stackBlocks([label, ...createFindings(detail)]);
}

function createFlaggedCell({ detail, thumbnail }: ReportSpot): Block {
  const picture =
    thumbnail === null ? renderIcon("image", 16) : markup`<img src="${thumbnail}" alt="">`;
  const text = stackBlocks([createLabel(detail, FINDINGS_WIDTH), ...createFindings(detail)]);
  return joinBlocks(
    "flagged-spot",
    [{ content: markup`<div class="thumbnail">${picture}</div>`, height: THUMBNAIL_SIZE }, text],
    2 * SPOT_ROW_PADDING,
  );
}

/** A flagged spot lists only the findings that flag it. Its page has the others. */
function createFindings(detail: SpotDetail): Block[] {
  const isFlagged = getSpotGroup(detail) === "flagged";
  return listFindings(detail)
    .filter(({ urgency }) => urgency !== null || !isFlagged)
    .map(({ text, urgency }) =>
      addClassName(urgency ?? "muted", createTextBlock(text, "small", FINDINGS_WIDTH)),
    );
}

/** The newest known size, with its month when the latest photo has none. */
function createSizeCell({ photos, latestPhoto }: SpotDetail): Block {
  const width = SPOT_LIST_COLUMNS.size;
  const sizedPhoto = photos.findLast(
    ({ values, dateAnomaly }) => values.size !== null && dateAnomaly !== "future",
  );
  if (sizedPhoto === undefined) return EMPTY_CELL;
  return stackBlocks([
    createTextBlock(formatMillimeters(sizedPhoto.values.size), "small", width),
    sizedPhoto !== latestPhoto &&
      createTextBlock(formatMonth(sizedPhoto.takenOn), "caption", width),
  ]);
}

function createLastPhotoCell({ latestPhoto }: SpotDetail): Block {
  if (latestPhoto === null) return EMPTY_CELL;
  return createTextBlock(formatDate(latestPhoto.takenOn), "small", SPOT_LIST_COLUMNS.lastPhoto);
}
