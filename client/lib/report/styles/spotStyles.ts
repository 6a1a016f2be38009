import { COLORS } from "@/constants/theme";

import { ITEM_GAP, ROW_PADDING, RULE_WIDTH, TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { CELL_PADDING } from "../spot/measurementTable";
import { CARD_PHOTO_GAP, CARD_PHOTOS_WIDTH } from "../spot/spotCard";
import { CARD_NUMBER_WIDTH, HEADING_NUMBER_WIDTH } from "../spot/spotHeaders";
import { WRITING_LINE_HEIGHT } from "../spot/writingLines";

const colors = COLORS.light;

export const SPOT_STYLES = markup`
.spot-header, .card-header { display: grid; align-items: center; }
.spot-header { grid-template-columns: ${HEADING_NUMBER_WIDTH}px 1fr max-content; gap: ${ITEM_GAP}px; }
.spot-header > .spot-number { height: ${HEADING_NUMBER_WIDTH}px; font-size: 14px; }
.writing-line { height: ${WRITING_LINE_HEIGHT}px; border-bottom: ${RULE_WIDTH}px solid ${colors.divider}; }
.panel .body { color: ${colors.textPrimary}; }

.spot-card {
  display: grid; grid-template-columns: ${CARD_PHOTOS_WIDTH}px 1fr; align-items: start; gap: ${ITEM_GAP}px;
  padding: ${ROW_PADDING}px 0; border-top: ${RULE_WIDTH}px solid ${colors.divider};
}
.card-photos { display: grid; grid-template-columns: 1fr 1fr; gap: ${CARD_PHOTO_GAP}px; }
.card-header { grid-template-columns: ${CARD_NUMBER_WIDTH}px 1fr max-content; gap: ${TITLE_GAP}px; }
.card-note { display: grid; grid-template-columns: max-content 1fr; gap: ${TITLE_GAP}px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0; text-align: right; }
th:first-child, td:first-child, .measurements tr > :nth-child(2) { text-align: left; }
.measurements { margin-bottom: ${ROW_PADDING}px; }
.measurements th { padding-bottom: ${ROW_PADDING}px; }
.measurements td { padding: ${CELL_PADDING}px 0; border-top: ${RULE_WIDTH}px solid ${colors.divider}; }
.measurements .remark td { padding: 0; border: 0; }

.charts { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: ${ITEM_GAP}px; }
.chart { display: block; width: 100%; overflow: visible; }
.chart text { font-size: 9px; fill: ${colors.textMuted}; }
.chart .grid-line { stroke: ${colors.divider}; }
.chart polyline { fill: none; stroke: ${colors.accent}; stroke-width: 1.5; stroke-linejoin: round; }
.chart circle { fill: ${colors.accent}; stroke: ${colors.accent}; }
.chart .hollow { fill: ${colors.background}; }`;
