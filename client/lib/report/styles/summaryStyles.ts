import { COLORS } from "@/constants/theme";

import { ITEM_GAP, ROW_PADDING, RULE_WIDTH, TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { LOGO_SIZE } from "../summary/coverHeader";
import { SPOT_LIST_COLUMNS, SPOT_LIST_GAP } from "../summary/spotList";

const colors = COLORS.light;
const COLUMN_WIDTHS = Object.values(SPOT_LIST_COLUMNS).map((width) => markup` ${width}px`);

export const SUMMARY_STYLES = markup`
.cover-title { display: grid; grid-template-columns: 1fr ${LOGO_SIZE}px; gap: ${ITEM_GAP}px; }
.title { color: ${colors.accent}; }
.logo rect { fill: ${colors.brand}; }
.logo circle {
  fill: none; stroke: ${colors.brandAccent}; stroke-width: 5.5; stroke-linecap: round;
  stroke-dasharray: 31.1 16; stroke-dashoffset: -8;
}
.logo path { fill: ${colors.onPhoto}; }
.chip-row { display: flex; flex-wrap: wrap; gap: ${TITLE_GAP}px; }

.body-map { display: grid; grid-template-columns: 1fr 1fr; gap: ${ITEM_GAP}px; }
.body-view { display: block; width: 100%; border-radius: 24px; background: ${colors.surface}; }
.body-outline { fill: ${colors.accentMuted}; }
.body-detail { fill: none; stroke: ${colors.background}; stroke-width: 1.5; stroke-linecap: round; }
.body-view text { fill: currentColor; }
.callout > line { stroke: currentColor; stroke-width: 0.6; }
.callout > circle { fill: currentColor; stroke: ${colors.background}; stroke-width: 1; }
.callout > rect { fill: var(--fill); stroke: currentColor; stroke-width: 0.6; }
.callout > text { font-size: 10px; font-weight: 600; }

.spot-row, .spot-list-titles { display: grid; grid-template-columns:${COLUMN_WIDTHS}; gap: ${SPOT_LIST_GAP}px; }
.spot-list-titles { padding-bottom: ${ROW_PADDING}px; white-space: nowrap; }
.spot-list-titles > :first-child { grid-column: span 3; }
.spot-row { align-items: center; padding: ${ROW_PADDING}px 0; border-top: ${RULE_WIDTH}px solid ${colors.divider}; }
.page-reference { text-align: right; }
.thumbnail {
  display: flex; align-items: center; justify-content: center; height: ${SPOT_LIST_COLUMNS.thumbnail}px;
  border-radius: 12px; overflow: hidden; color: ${colors.textMuted}; background: ${colors.surface};
}`;
