import { range } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { addClassName, createTextBlock, stackBlocks } from "../layout/blocks";
import { SECTION_GAP } from "../layout/metrics";
import { getUsedHeight, type Page } from "../layout/paginate";
import { markup } from "../markup";

export const WRITING_LINE_HEIGHT = 28;
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 10;

/** Rules the free part of a spot's page, for notes on the printed sheet. */
export function addWritingLines(page: Page, contentHeight: number): Page {
  const title = createTextBlock(DOCUMENT_TEXT.clinicianNotes, "subheading");
  const freeHeight = contentHeight - getUsedHeight(page) - title.height - SECTION_GAP;
  const lineCount = Math.min(MAX_LINE_COUNT, Math.floor(freeHeight / WRITING_LINE_HEIGHT));
  if (lineCount < MIN_LINE_COUNT) return page;

  const lines = range(lineCount).map(() => ({
    content: markup`<div class="writing-line"></div>`,
    height: WRITING_LINE_HEIGHT,
  }));
  return [...page, addClassName("writing-lines", stackBlocks([title, ...lines]))];
}
