import { sumBy } from "es-toolkit";

import { markup } from "../markup";
import type { Block } from "./blocks";
import { SECTION_GAP } from "./metrics";
import type { Section } from "./sections";

/** A section of at most this height moves to the next page instead of splitting. */
const MAX_UNSPLIT_HEIGHT = 200;

export interface PageTemplate {
  contentHeight: number;
  firstHeader: Block;
  continuationHeader: Block;
}

/** Returns the blocks of each page, starting with its header. Gaps of `SECTION_GAP` separate them. */
export function paginateSections(sections: Section[], template: PageTemplate): Block[][] {
  let page = [template.firstHeader];
  const pages = [page];

  for (const section of sections) {
    let remainingRows = section.rows;
    while (remainingRows.length > 0) {
      const freeHeight = template.contentHeight - sumBy(page, ({ height }) => height + SECTION_GAP);
      const isEmptyContinuation = pages.length > 1 && page.length === 1;
      // An empty continuation page takes at least one row, so the loop always ends.
      const rowCount = Math.max(
        countFittingRows(remainingRows, freeHeight - section.frameHeight),
        isEmptyContinuation ? 1 : 0,
      );

      if (rowCount > 0) page.push(frameRows(section, remainingRows.slice(0, rowCount)));
      remainingRows = remainingRows.slice(rowCount);
      if (remainingRows.length > 0) {
        page = [template.continuationHeader];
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

function frameRows({ frameHeight, renderFrame }: Section, rows: Block[]): Block {
  return {
    content: markup`<section>${renderFrame(rows.map(({ content }) => content))}</section>`,
    height: frameHeight + sumBy(rows, ({ height }) => height),
  };
}
