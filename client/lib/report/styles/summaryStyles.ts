import { COLORS } from "@/constants/theme";

import { ITEM_GAP, RULE_WIDTH } from "../layout/metrics";
import { markup } from "../markup";
import { LOGO_SIZE } from "../summary/coverHeader";
import {
  LOCATION_COLUMN_WIDTH,
  SPOT_LIST_COLUMNS,
  SPOT_LIST_GAP,
  SPOT_ROW_PADDING,
  THUMBNAIL_SIZE,
} from "../summary/spotList";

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

.body-map { display: grid; grid-template-columns: 1fr 1fr; gap: ${ITEM_GAP}px; }
.body-view { display: block; width: 100%; border-radius: 16px; background: ${colors.surface}; }
.body-outline { fill: ${colors.accentMuted}; }
.body-detail { fill: none; stroke: ${colors.background}; stroke-width: 1.5; stroke-linecap: round; }
.body-view text { fill: currentColor; }
.callout > line { stroke: currentColor; stroke-width: 0.6; }
.callout > circle { fill: currentColor; stroke: ${colors.background}; stroke-width: 1; }
.callout > rect { fill: var(--fill); stroke: currentColor; stroke-width: 0.6; }
.callout > text { font-size: 10px; font-weight: 600; }

.spot-row, .spot-list-titles {
  display: grid; grid-template-columns:${COLUMN_WIDTHS}; gap: ${SPOT_LIST_GAP}px; padding: ${SPOT_ROW_PADDING}px 0;
}
.spot-list-titles { align-items: end; white-space: nowrap; }
.spot-list-titles > :first-child { grid-column: span 2; }
.spot-row { align-items: center; border-top: ${RULE_WIDTH}px solid ${colors.divider}; }
.spot-row > :nth-child(n + 4), .spot-list-titles > :nth-child(n + 3) { text-align: right; }
.spot-label, .flagged-spot { display: grid; align-items: center; gap: ${SPOT_LIST_GAP}px; }
.spot-label { grid-template-columns: 1fr ${LOCATION_COLUMN_WIDTH}px; }
.flagged-spot { grid-template-columns: ${THUMBNAIL_SIZE}px 1fr; padding: ${SPOT_ROW_PADDING}px 0; }
.thumbnail {
  display: flex; align-items: center; justify-content: center; height: ${THUMBNAIL_SIZE}px;
  border-radius: 10px; overflow: hidden; color: ${colors.textMuted}; background: ${colors.surface};
}`;
