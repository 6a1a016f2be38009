import { compact, sumBy } from "es-toolkit";

import { markup, type Markup } from "../markup";
import { CONTENT_WIDTH, TEXT_STYLES, type TextStyle } from "./metrics";
import { wrapText } from "./wrapText";

/** Content that never splits across pages. */
export interface Block {
  content: Markup;
  /** An upper bound of the printed height. */
  height: number;
  /** The spots whose heading is in this block, which locates their pages. */
  spotIds?: string[];
}

type OptionalBlock = Block | false | null;

function measureTextHeight(text: string, style: TextStyle, width: number): number {
  return wrapText(text, style, width).length * TEXT_STYLES[style].lineHeight;
}

export function createTextBlock(
  text: string,
  style: TextStyle,
  width: number = CONTENT_WIDTH,
): Block {
  return {
    content: markup`<p class="${style}">${text}</p>`,
    height: measureTextHeight(text, style, width),
  };
}

/** For a label or a name. Its own paragraph confines its direction and any bidi controls. */
export function createUserTextBlock(text: string, style: TextStyle, width: number): Block {
  const singleLine = text.replace(/\s+/g, " ").trim();
  return {
    content: markup`<p class="${style} user-line" dir="auto">${singleLine}</p>`,
    height: measureTextHeight(singleLine, style, width),
  };
}

export function stackBlocks(optionalBlocks: OptionalBlock[], gap: number = 0): Block {
  const blocks = compact(optionalBlocks);
  return {
    content: markup`<div class="stack" style="gap:${gap}px">${blocks.map(({ content }) => content)}</div>`,
    height: sumBy(blocks, ({ height }) => height) + gap * Math.max(0, blocks.length - 1),
    spotIds: listSpotIds(blocks),
  };
}

/** Places `cells` side by side. `className` must define the columns. */
export function joinBlocks(className: string, cells: Block[], extraHeight: number = 0): Block {
  return {
    content: markup`<div class="${className}">${cells.map(({ content }) => content)}</div>`,
    height: Math.max(...cells.map(({ height }) => height)) + extraHeight,
  };
}

/** `className` must not change the height. */
export function addClassName(className: string, block: Block): Block {
  return joinBlocks(className, [block]);
}

export function listSpotIds(blocks: Block[]): string[] {
  return blocks.flatMap(({ spotIds = [] }) => spotIds);
}
