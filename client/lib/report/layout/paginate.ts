import { sumBy } from "es-toolkit";

import type { Block } from "./blocks";
import { SECTION_GAP } from "./metrics";
import { frameRows, type Section } from "./sections";

/** A section of at most this height moves to the next page instead of splitting. */
const MAX_UNSPLIT_HEIGHT = 200;
const MIN_PAGE_FILL = 0.34;
const REBALANCE_STEP = 20;

/** Blocks from top to bottom, which gaps of `SECTION_GAP` separate. */
export type Page = Block[];

export interface PageTemplate {
  contentHeight: number;
  /** What the first page already holds. */
  firstPage: Page;
  continuationHeader: Block;
}

/** The height of `blocks`, with the gap after each. */
export function getUsedHeight(blocks: Block[]): number {
  return sumBy(blocks, ({ height }) => height + SECTION_GAP);
}

export function isPageSparse(page: Page, contentHeight: number): boolean {
  return getUsedHeight(page) < MIN_PAGE_FILL * contentHeight;
}

/** Moves rows from the page before the last, when the last would hold only a few. */
export function paginateSections(sections: Section[], template: PageTemplate): Page[] {
  const { contentHeight } = template;
  const fullPages = fillPages(sections, template, () => contentHeight);
  const lastIndex = fullPages.length - 1;
  if (lastIndex === 0 || !isPageSparse(fullPages[lastIndex], contentHeight)) return fullPages;

  for (let height = contentHeight; height > 0; height -= REBALANCE_STEP) {
    const pages = fillPages(sections, template, (pageIndex) =>
      pageIndex === lastIndex - 1 ? height : contentHeight,
    );
    if (pages.length !== fullPages.length || isPageSparse(pages[lastIndex - 1], contentHeight)) {
      break;
    }
    if (!isPageSparse(pages[lastIndex], contentHeight)) return pages;
  }
  return fullPages;
}

function fillPages(
  sections: Section[],
  { firstPage, continuationHeader }: PageTemplate,
  getPageHeight: (pageIndex: number) => number,
): Page[] {
  let page = [...firstPage];
  const pages = [page];

  for (const section of sections) {
    let remainingRows = section.rows;
    while (remainingRows.length > 0) {
      const freeHeight = getPageHeight(pages.length - 1) - getUsedHeight(page);
      const isEmptyContinuation = pages.length > 1 && page.length === 1;
      // An empty continuation page takes at least one row, so the loop always ends.
      const rowCount = Math.max(
        countFittingRows(remainingRows, freeHeight - section.frameHeight),
        isEmptyContinuation ? 1 : 0,
      );

      if (rowCount > 0) page.push(frameRows(section, remainingRows.slice(0, rowCount)));
      remainingRows = remainingRows.slice(rowCount);
      if (remainingRows.length > 0) {
        page = [continuationHeader];
        pages.push(page);
      }
    }
  }
  return pages;
}

function countFittingRows(rows: Block[], freeHeight: number): number {
  const totalHeight = sumBy(rows, ({ height }) => height);
  if (totalHeight <= freeHeight) return rows.length;
  if (totalHeight <= MAX_UNSPLIT_HEIGHT) return 0;

  let usedHeight = 0;
  return rows.findIndex(({ height }) => {
    usedHeight += height;
    return usedHeight > freeHeight;
  });
}
