import { chunk } from "es-toolkit";

import { markup } from "../markup";
import { type Block, createTextBlock, joinBlocks } from "./blocks";
import { CONTENT_WIDTH, ITEM_GAP, TEXT_STYLES, type TextStyle } from "./metrics";
import { wrapText } from "./wrapText";

export const NOTE_TITLE_WIDTH = 150;
export const NOTE_ROW_GAP = 2;
const NOTE_WIDTH = CONTENT_WIDTH - NOTE_TITLE_WIDTH - ITEM_GAP;
/** A longer note becomes several blocks, so that it can continue on the next page. */
const MAX_BLOCK_LINE_COUNT = 16;

/** `title` is the app's text. `text` may be the user's. */
export interface Note {
  title: string;
  text: string;
}

/** The title beside the text, across the page. */
export function createNoteRows({ title, text }: Note): Block[] {
  return createNoteText(text, "small", NOTE_WIDTH).map((textBlock, index) =>
    joinBlocks(
      "note-row",
      [createTextBlock(index === 0 ? title : "", "smallStrong", NOTE_TITLE_WIDTH), textBlock],
      NOTE_ROW_GAP,
    ),
  );
}

/** Returns no block for blank text. The browser wraps the lines of each block again. */
export function createNoteText(text: string, style: TextStyle, width: number): Block[] {
  const lines = wrapText(normalizeLineBreaks(text), style, width);
  return chunk(lines, MAX_BLOCK_LINE_COUNT).map((blockLines) => ({
    content: markup`<p class="${style} user-note" dir="auto">${blockLines}</p>`,
    height: blockLines.length * TEXT_STYLES[style].lineHeight,
  }));
}

/** Keeps at most one blank line in a row, so that a note cannot print empty pages. */
function normalizeLineBreaks(text: string): string {
  return text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/\n\s*\n/g, "\n\n")
    .trim();
}
