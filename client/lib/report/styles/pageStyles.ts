import { COLORS } from "@/constants/theme";
import type { PaperSize } from "@/types/report";

import {
  CONTENT_WIDTH,
  FOOTER_HEIGHT,
  PAGE_PADDING,
  PAGE_SIZES,
  SECTION_GAP,
} from "../layout/metrics";
import { markup, type Markup } from "../markup";

const colors = COLORS.light;

/**
 * WebKit scales the fixed page width to the paper, which gives it the same page height as Chromium.
 * A page hides no overflow, so a wrong height estimate would add a sheet and lose nothing.
 */
export function renderPageStyles(paperSize: PaperSize): Markup {
  const { width, height } = PAGE_SIZES[paperSize];
  return markup`
@page { size: ${paperSize}; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
.page {
  display: flex; flex-direction: column; width: ${width}px; min-height: ${height}px;
  padding: ${PAGE_PADDING.top}px ${(width - CONTENT_WIDTH) / 2}px ${PAGE_PADDING.bottom}px;
  color: ${colors.textPrimary}; background: ${colors.background};
}
.page + .page { break-before: page; page-break-before: always; }
.page-content { flex: 1 0 auto; display: flex; flex-direction: column; gap: ${SECTION_GAP}px; }
footer {
  display: flex; align-items: center; justify-content: space-between; gap: 32px;
  min-height: ${FOOTER_HEIGHT - 8}px; margin-top: 8px; padding-top: 6px; border-top: 1px solid ${colors.divider};
}
footer > div { flex: none; text-align: right; }
.running-header { display: flex; gap: 8px; }
.running-header > .user-line { flex: 1; text-align: right; }
.running-header > :last-child:empty { display: none; }
@media screen {
  body { background: ${colors.surfaceRaised}; }
  .page { margin: 12px auto; border-radius: 24px; }
}
@media screen and (prefers-color-scheme: dark) {
  body { background: ${COLORS.dark.background}; }
}`;
}
