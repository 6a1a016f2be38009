import { minBy } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import {
  ELEVATED_AREA_PCT,
  ELEVATED_DELTA_E,
  MODERATE_AREA_PCT,
  MODERATE_DELTA_E,
} from "@/lib/rules/attention/attention";

import { createTextBlock } from "../layout/blocks";
import { getContentHeight } from "../layout/metrics";
import { createNoteRows } from "../layout/notes";
import { type Page, paginateSections } from "../layout/paginate";
import { createPlainSection } from "../layout/sections";
import type { ReportContent } from "../reportContent";
import { createRunningHeader } from "../runningHeader";
import { createBodyMaps } from "./bodyMap";
import { createCoverHeader } from "./coverHeader";
import { createSpotLists } from "./spotList";

const LEVEL_KEY = DOCUMENT_TEXT.formatLevelKey(
  { areaPct: MODERATE_AREA_PCT, deltaE: MODERATE_DELTA_E },
  { areaPct: ELEVATED_AREA_PCT, deltaE: ELEVATED_DELTA_E },
);

/** The tallest that adds no page is used. */
const MAP_HEIGHTS = [320, 280, 240, 200];

/** `pageNumbers` maps a spot's id to its first page. A single spot needs no list or map. */
export function layoutSummary(content: ReportContent, pageNumbers: Map<string, number>): Page[] {
  const { spots, history, paperSize } = content;
  const historySection = createPlainSection(
    createNoteRows({ title: DOCUMENT_TEXT.personHistory, text: history }),
  );
  const template = {
    contentHeight: getContentHeight(paperSize),
    firstPage: [createCoverHeader(content)],
    continuationHeader: createRunningHeader(content),
  };
  if (spots.length === 1) return paginateSections([historySection], template);

  const details = spots.map(({ detail }) => detail);
  const [flaggedList, ...otherLists] = createSpotLists(spots, pageNumbers);
  const keySection = createPlainSection([createTextBlock(LEVEL_KEY, "caption")]);
  const layouts = MAP_HEIGHTS.map((mapHeight) => {
    const maps = createBodyMaps(details, mapHeight).map((map) => createPlainSection([map]));
    return paginateSections(
      [
        historySection,
        flaggedList,
        ...maps.slice(0, 1),
        ...otherLists,
        keySection,
        ...maps.slice(1),
      ],
      template,
    );
  });
  return minBy(layouts, (pages) => pages.length) ?? layouts[0];
}
