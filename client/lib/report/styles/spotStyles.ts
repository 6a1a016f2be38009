import { COLORS } from "@/constants/theme";

import { CHIP_COLUMN_WIDTH } from "../chips";
import { ITEM_GAP, ROW_PADDING, RULE_WIDTH, TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { CELL_PADDING } from "../spot/measurementTable";
import { GALLERY_COLUMN_COUNT } from "../spot/photos";
import { HEADING_NUMBER_WIDTH } from "../spot/spotHeaders";

const colors = COLORS.light;

export const SPOT_STYLES = markup`
.spot-header {
  display: grid; grid-template-columns: ${HEADING_NUMBER_WIDTH}px 1fr ${CHIP_COLUMN_WIDTH}px;
  align-items: center; gap: ${ITEM_GAP}px;
}
.spot-header > .spot-number { height: ${HEADING_NUMBER_WIDTH}px; font-size: 14px; }
.spot-header > :last-child { justify-self: end; }
.facts { display: grid; grid-template-columns: repeat(3, 1fr); text-align: center; }
.facts > * + * { border-left: 1px solid ${colors.divider}; }

.featured-photos { display: grid; grid-template-columns: 1fr 1fr; gap: ${ITEM_GAP}px; }
.gallery-row {
  display: grid; grid-template-columns: repeat(${GALLERY_COLUMN_COUNT}, 1fr); gap: ${ITEM_GAP}px;
  padding-bottom: ${TITLE_GAP}px;
}
.frame {
  position: relative; display: flex; align-items: center; justify-content: center; aspect-ratio: 1;
  border-radius: 20px; overflow: hidden; background: ${colors.surface};
}
.frame > img, .location { position: absolute; inset: 0; margin: auto; }
.placeholder { flex-direction: column; gap: 8px; padding: 12px; text-align: center; color: ${colors.textMuted}; }
.marker {
  position: absolute; width: 26px; height: 26px; margin: -13px; border: 2px solid ${colors.onPhoto};
  border-radius: 50%; outline: 1.5px solid ${colors.brand};
}
.scale-bar {
  position: absolute; top: 30px; right: 18px; height: 4px;
  background: ${colors.onPhoto}; outline: 1px solid ${colors.textPrimary};
}
.scale-bar > span {
  position: absolute; right: -1px; bottom: 7px; padding: 0 5px; border-radius: 5px; white-space: nowrap;
  font-size: 10px; line-height: 14px; font-weight: 600; color: ${colors.onPhoto}; background: ${colors.photoScrim};
}

table { width: 100%; table-layout: fixed; border-spacing: 0; margin-bottom: ${ROW_PADDING}px; }
th { padding: 0 0 ${ROW_PADDING}px; text-align: left; }
td { padding: ${CELL_PADDING}px 0; border-top: ${RULE_WIDTH}px solid ${colors.divider}; }
th:nth-child(n + 3), td:nth-child(n + 3) { text-align: right; }

.charts { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: ${ITEM_GAP}px; }
.chart { display: block; width: 100%; overflow: visible; }
.chart text { font-size: 9px; fill: ${colors.textMuted}; }
.chart .grid-line { stroke: ${colors.divider}; }
.chart polyline { fill: none; stroke: ${colors.accent}; stroke-width: 1.5; stroke-linejoin: round; }
.chart circle { fill: ${colors.accent}; stroke: ${colors.accent}; }
.chart .hollow { fill: ${colors.background}; }`;
