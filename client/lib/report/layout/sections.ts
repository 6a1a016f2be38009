import { markup, type Markup } from "../markup";
import { createTextBlock, type Block } from "./blocks";
import { TITLE_GAP } from "./metrics";

/** Rows that may split across pages, inside a frame that repeats on each of those pages. */
export interface Section {
  rows: Block[];
  /** The height that `renderFrame` adds to its rows. */
  frameHeight: number;
  renderFrame: (rows: Markup[]) => Markup;
}

export function createPlainSection(rows: Block[]): Section {
  return { rows, frameHeight: 0, renderFrame: (contents) => markup`${contents}` };
}

export function addSectionTitle(title: string, section: Section): Section {
  const { height } = createTextBlock(title, "subheading");
  return {
    rows: section.rows,
    frameHeight: height + TITLE_GAP + section.frameHeight,
    renderFrame: (rows) =>
      markup`<h3 class="subheading section-title">${title}</h3>${section.renderFrame(rows)}`,
  };
}
