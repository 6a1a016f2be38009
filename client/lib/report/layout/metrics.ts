import type { PaperSize } from "@/types/report";

// Lengths are CSS pixels, 96 to the inch. Pagination and the style sheet both read them.

/** Slightly shorter than the paper, so that an engine's rounding cannot add a blank page. */
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 793, height: 1116 },
  letter: { width: 816, height: 1050 },
};

/** The same on both paper sizes, so that only the page breaks differ. */
export const CONTENT_WIDTH = 704;
export const PAGE_PADDING = { top: 32, bottom: 24 };
export const FOOTER_HEIGHT = 48;

export const SECTION_GAP = 12;
export const ITEM_GAP = 12;
export const TITLE_GAP = 6;
export const PANEL_PADDING = { x: 14, y: 8 };
export const ROW_PADDING = 5;
export const RULE_WIDTH = 1;
export const CHIP_HEIGHT = 20;

export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 32, weight: "semibold" },
  heading: { fontSize: 19, lineHeight: 24, weight: "semibold" },
  subheading: { fontSize: 14, lineHeight: 18, weight: "semibold" },
  strong: { fontSize: 12, lineHeight: 17, weight: "semibold" },
  body: { fontSize: 12, lineHeight: 17, weight: "regular" },
  small: { fontSize: 11, lineHeight: 15, weight: "regular" },
  smallStrong: { fontSize: 11, lineHeight: 15, weight: "semibold" },
  chip: { fontSize: 10.5, lineHeight: 14, weight: "semibold" },
  caption: { fontSize: 10, lineHeight: 14, weight: "regular" },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

export function getContentHeight(paperSize: PaperSize): number {
  return PAGE_SIZES[paperSize].height - PAGE_PADDING.top - PAGE_PADDING.bottom - FOOTER_HEIGHT;
}

export function getColumnWidth(columnCount: number): number {
  return (CONTENT_WIDTH - (columnCount - 1) * ITEM_GAP) / columnCount;
}
