import { compact, sumBy } from "es-toolkit";

import {
  formatAreaChange,
  formatColorDifference,
  formatDate,
  formatFraction,
  formatIrregularity,
  formatMillimeters,
  MISSING_VALUE,
} from "@/constants/text/formats";
import { DOCUMENT_TEXT, formatReasons } from "@/constants/text/reportDocument";
import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import type { AttentionReason } from "@/types/attention";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, createChip } from "../chips";
import { type Block, createTextBlock, stackBlocks } from "../layout/blocks";
import { CONTENT_WIDTH, ROW_PADDING, RULE_WIDTH, TEXT_STYLES } from "../layout/metrics";
import { addSectionTitle, type Section } from "../layout/sections";
import { markup, type Markup } from "../markup";

type Column = keyof typeof DOCUMENT_TEXT.columns;
type ColumnWidths = [column: Column, width: number][];

export const CELL_PADDING = 2;
const DATE_WIDTH = 96;

/** They add up to `CONTENT_WIDTH`. */
const PAGE_COLUMNS: ColumnWidths = [
  ["date", DATE_WIDTH],
  ["level", CHIP_COLUMN_WIDTH],
  ["size", 58],
  ["area", 56],
  ["color", 48],
  ["border", 52],
  ["confidence", 72],
  ["comparability", 86],
  ["distance", 92],
];

/** They add up to the width of a card's text. */
const CARD_COLUMNS: ColumnWidths = [
  ["date", 82],
  ["size", 54],
  ["area", 46],
  ["color", 42],
  ["border", 46],
  ["confidence", 68],
  ["comparability", 82],
];

/** The reasons that a row's values and level already express. */
const TABULATED_REASONS: AttentionReason["kind"][] = [
  "areaChange",
  "colorChange",
  "firstPhoto",
  "noChange",
  "borderTrendLimited",
  "sizeUnchecked",
  "distanceUnchecked",
];

/** One row for each photo of the spot, whether or not the report shows that photo. */
export function createMeasurementTable({ photos }: SpotDetail): Section {
  const explanationText = compact([
    DOCUMENT_TEXT.measurementsExplanation,
    photos.some(hasUnverifiedArea) && DOCUMENT_TEXT.unverifiedFootnote,
  ]).join(" ");
  const explanation = createTextBlock(explanationText, "caption");
  return addSectionTitle(DOCUMENT_TEXT.measurements, {
    rows: photos.map(createPageRow),
    frameHeight: TEXT_STYLES.caption.lineHeight + 2 * ROW_PADDING + explanation.height,
    renderFrame: (rows) =>
      markup`<table class="measurements">${renderHead(PAGE_COLUMNS)}<tbody>${rows}</tbody></table>${explanation.content}`,
  });
}

export function createCardTable(photos: TimelinePhoto[]): Block {
  const rows = photos.map((photo) => createValueRow(photo, CARD_COLUMNS));
  const table = {
    content: markup`<table class="card-table">${renderHead(CARD_COLUMNS)}<tbody>${rows.map(({ content }) => content)}</tbody></table>`,
    height: TEXT_STYLES.caption.lineHeight + sumBy(rows, ({ height }) => height),
  };
  return stackBlocks([
    table,
    photos.some(hasUnverifiedArea) && createTextBlock(DOCUMENT_TEXT.unverifiedFootnote, "caption"),
  ]);
}

function hasUnverifiedArea(photo: TimelinePhoto): boolean {
  return photo.values.area !== null && isAreaUnverified(photo);
}

function renderHead(columns: ColumnWidths): Markup {
  return markup`<thead><tr>${columns.map(
    ([column, width]) =>
      markup`<th scope="col" class="caption" style="width:${width}px">${DOCUMENT_TEXT.columns[column]}</th>`,
  )}</tr></thead>`;
}

function createPageRow(photo: TimelinePhoto): Block {
  const valueRow = createValueRow(photo, PAGE_COLUMNS);
  const remark = createTextBlock(formatRemark(photo), "caption", CONTENT_WIDTH - DATE_WIDTH);
  const remarkRow =
    remark.height > 0 &&
    markup`<tr class="remark"><td></td><td colspan="${PAGE_COLUMNS.length - 1}">${remark.content}</td></tr>`;
  return {
    content: markup`${valueRow.content}${remarkRow}`,
    height: valueRow.height + remark.height + 2 * CELL_PADDING + RULE_WIDTH,
  };
}

function createValueRow(photo: TimelinePhoto, columns: ColumnWidths): Block {
  const values = formatValues(photo);
  const cells = columns.map(([column, width]) =>
    column === "level" ? createLevelCell(photo) : createTextBlock(values[column], "small", width),
  );
  return {
    content: markup`<tr>${cells.map(
      ({ content }, index) =>
        markup`<td data-title="${DOCUMENT_TEXT.columns[columns[index][0]]}">${content}</td>`,
    )}</tr>`,
    height: Math.max(...cells.map(({ height }) => height)),
  };
}

function createLevelCell({ attention }: TimelinePhoto): Block {
  if (attention === null) {
    return createTextBlock(DOCUMENT_TEXT.beforeBaseline, "small", CHIP_COLUMN_WIDTH);
  }
  return attention.status === "baselineOnly"
    ? createTextBlock(DOCUMENT_TEXT.baseline, "smallStrong", CHIP_COLUMN_WIDTH)
    : createChip(attention.status);
}

/** What the columns cannot show, such as a local change or why a photo is unusable. */
function formatRemark({ attention, measurement, dateAnomaly }: TimelinePhoto): string {
  const reasons = attention?.reasons.filter(({ kind }) => !TABULATED_REASONS.includes(kind)) ?? [];
  return compact([
    formatReasons(reasons),
    measurement.isTraced && DOCUMENT_TEXT.traced,
    dateAnomaly !== null && DOCUMENT_TEXT.dateUncertain,
  ]).join(" ");
}

function formatValues(photo: TimelinePhoto): Record<Exclude<Column, "level">, string> {
  const { takenOn, measurement, comparison } = photo;
  const { size, area, color, border } = photo.values;
  return {
    date: formatDate(takenOn),
    size: formatMillimeters(size),
    area: formatAreaChange(area) + (hasUnverifiedArea(photo) ? DOCUMENT_TEXT.unverifiedMark : ""),
    color: formatColorDifference(color),
    border: formatIrregularity(border),
    confidence: measurement.isTraced
      ? MISSING_VALUE
      : formatFraction(measurement.contourConfidence),
    comparability: comparison === null ? MISSING_VALUE : formatFraction(comparison.comparability),
    distance:
      comparison === null
        ? MISSING_VALUE
        : DOCUMENT_TEXT.formatDistanceCheck(comparison.isScaleVerified),
  };
}
