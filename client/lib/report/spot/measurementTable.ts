import { ATTENTION_TEXT } from "@/constants/text/attention";
import {
  formatAreaChange,
  formatColorDifference,
  formatDate,
  formatFraction,
  formatIrregularity,
  formatMillimeters,
  MISSING_VALUE,
} from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { CHIP_COLUMN_WIDTH, createChip } from "../chips";
import { type Block, createTextBlock, stackBlocks } from "../layout/blocks";
import { ROW_PADDING, RULE_WIDTH, TEXT_STYLES } from "../layout/metrics";
import { addSectionTitle, type Section } from "../layout/sections";
import { markup } from "../markup";
import { formatDistanceCheck } from "./facts";

type Column = keyof typeof DOCUMENT_TEXT.columns;

/** They add up to `CONTENT_WIDTH`. */
const COLUMN_WIDTHS: Record<Column, number> = {
  date: 96,
  level: CHIP_COLUMN_WIDTH,
  size: 58,
  area: 56,
  color: 48,
  border: 52,
  confidence: 72,
  comparability: 86,
  distance: 92,
};
const COLUMNS = Object.keys(COLUMN_WIDTHS) as Column[];
export const CELL_PADDING = 3;

const TABLE_HEAD = markup`<thead><tr>${COLUMNS.map(
  (column) =>
    markup`<th scope="col" class="caption" style="width:${COLUMN_WIDTHS[column]}px">${DOCUMENT_TEXT.columns[column]}</th>`,
)}</tr></thead>`;

/** One row for each photo of the spot, whether or not the report shows that photo. */
export function createMeasurementTable({ photos }: SpotDetail): Section {
  const explanation = createTextBlock(DOCUMENT_TEXT.measurementsExplanation, "caption");
  return addSectionTitle(DOCUMENT_TEXT.measurements, {
    rows: photos.map(createRow),
    frameHeight: TEXT_STYLES.caption.lineHeight + 2 * ROW_PADDING + explanation.height,
    renderFrame: (rows) =>
      markup`<table>${TABLE_HEAD}<tbody>${rows}</tbody></table>${explanation.content}`,
  });
}

function createRow(photo: TimelinePhoto): Block {
  const values = formatValues(photo);
  const cells = COLUMNS.map((column) => {
    if (column === "level") return createLevelCell(photo);
    if (column === "date") return createDateCell(photo);
    return createTextBlock(values[column], "body", COLUMN_WIDTHS[column]);
  });
  return {
    content: markup`<tr>${cells.map(
      ({ content }, index) =>
        markup`<td data-title="${DOCUMENT_TEXT.columns[COLUMNS[index]]}">${content}</td>`,
    )}</tr>`,
    height: Math.max(...cells.map(({ height }) => height)) + 2 * CELL_PADDING + RULE_WIDTH,
  };
}

function createDateCell({ takenOn, measurement, dateAnomaly }: TimelinePhoto): Block {
  return stackBlocks([
    createTextBlock(formatDate(takenOn), "body", COLUMN_WIDTHS.date),
    dateAnomaly !== null &&
      createTextBlock(DOCUMENT_TEXT.dateUncertain, "caption", COLUMN_WIDTHS.date),
    measurement.isTraced && createTextBlock(ATTENTION_TEXT.traced, "caption", COLUMN_WIDTHS.date),
  ]);
}

function createLevelCell({ attention }: TimelinePhoto): Block {
  if (attention === null) {
    return createTextBlock(DOCUMENT_TEXT.beforeBaseline, "body", COLUMN_WIDTHS.level);
  }
  return attention.status === "baselineOnly"
    ? createTextBlock(DOCUMENT_TEXT.baseline, "strong", COLUMN_WIDTHS.level)
    : createChip(attention.status);
}

function formatValues(photo: TimelinePhoto): Record<Exclude<Column, "date" | "level">, string> {
  const { measurement, comparison } = photo;
  const { size, area, color, border } = photo.values;
  return {
    size: formatMillimeters(size),
    area: formatAreaChange(area),
    color: formatColorDifference(color),
    border: formatIrregularity(border),
    confidence: measurement.isTraced
      ? MISSING_VALUE
      : formatFraction(measurement.contourConfidence),
    comparability: comparison === null ? MISSING_VALUE : formatFraction(comparison.comparability),
    distance: formatDistanceCheck(photo),
  };
}
