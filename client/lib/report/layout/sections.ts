import { sumBy } from "es-toolkit";

import { markup, type Markup } from "../markup";
import { type Block, createTextBlock, listSpotIds } from "./blocks";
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
      markup`<h2 class="subheading section-title">${title}</h2>${section.renderFrame(rows)}`,
  };
}

/** Puts `rows`, which default to all rows of `section`, in its frame. */
export function frameRows(section: Section, rows: Block[] = section.rows): Block {
  return {
    content: markup`<section>${section.renderFrame(rows.map(({ content }) => content))}</section>`,
    height: section.frameHeight + sumBy(rows, ({ height }) => height),
    spotIds: listSpotIds(rows),
  };
}
