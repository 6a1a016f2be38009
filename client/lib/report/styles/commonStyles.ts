import { COLORS } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";

import { CHIP_GAP } from "../chips";
import { CHIP_HEIGHT, ITEM_GAP, PANEL_PADDING, TEXT_STYLES, TITLE_GAP } from "../layout/metrics";
import { NOTE_ROW_GAP, NOTE_TITLE_WIDTH } from "../layout/notes";
import { markup } from "../markup";
import reportFont from "../reportFont.json";

const colors = COLORS.light;
const FONT_WEIGHTS = { regular: 400, semibold: 600 };

/** With `swap`, a print job that starts before the font is decoded still has visible text. */
const FONT_FACES = (["regular", "semibold"] as const).map(
  (weight) => markup`
@font-face {
  font-family: Montserrat; font-weight: ${FONT_WEIGHTS[weight]}; font-display: swap;
  src: url(data:font/woff2;base64,${reportFont[weight].woff2Base64});
}`,
);

const TEXT_CLASSES = Object.entries(TEXT_STYLES).map(
  ([name, { fontSize, lineHeight, weight }]) => markup`
.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${FONT_WEIGHTS[weight]}; }`,
);

const URGENCY_CLASSES = Object.entries(URGENCY_APPEARANCES).map(
  ([urgency, { color, fill }]) => markup`
.${urgency} { --fill: ${colors[fill]}; color: ${colors[color]}; }`,
);

export const COMMON_STYLES = markup`${FONT_FACES}${TEXT_CLASSES}
body {
  font-family: Montserrat, Helvetica, Arial, sans-serif; font-kerning: none;
  text-rendering: geometricPrecision; overflow-wrap: anywhere;
}
img { display: block; width: 100%; height: 100%; }
.caption, .muted { color: ${colors.textMuted}; }
.user-line { text-align: left; unicode-bidi: isolate; }
.user-note { white-space: pre-line; unicode-bidi: plaintext; text-align: start; }
.note-row { display: grid; grid-template-columns: ${NOTE_TITLE_WIDTH}px 1fr; gap: ${ITEM_GAP}px; padding-bottom: ${NOTE_ROW_GAP}px; }
.section-title { margin-bottom: ${TITLE_GAP}px; }
.stack { display: flex; flex-direction: column; min-width: 0; }
.icon { flex: none; fill: none; stroke: currentColor; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round; }

${URGENCY_CLASSES}
.neutral { --fill: ${colors.surface}; }

.panel { padding: ${PANEL_PADDING.y}px ${PANEL_PADDING.x}px; border-radius: 12px; background: var(--fill); }
.chip, .spot-number {
  display: flex; align-items: center; height: ${CHIP_HEIGHT}px; border-radius: 99px; background: var(--fill);
  white-space: nowrap;
}
.chip { width: fit-content; gap: 4px; padding: 0 9px 0 7px; }
.chip-row { display: flex; flex-wrap: wrap; gap: ${CHIP_GAP}px; }
.spot-number { justify-content: center; font-size: 11px; font-weight: 600; }`;
