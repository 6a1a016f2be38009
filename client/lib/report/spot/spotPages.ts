import { compact } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { stackBlocks } from "../layout/blocks";
import { getContentHeight, SECTION_GAP } from "../layout/metrics";
import { createNoteRows } from "../layout/notes";
import { getUsedHeight, type Page, paginateSections } from "../layout/paginate";
import { addSectionTitle, createPlainSection, frameRows } from "../layout/sections";
import type { ReportContent, ReportSpot } from "../reportContent";
import { createRunningHeader } from "../runningHeader";
import { createFindingsPanel } from "./findings";
import { listHistoryNotes } from "./history";
import { createMeasurementTable } from "./measurementTable";
import { getPhotoPair } from "./photoPair";
import { createGallery, createPairRow } from "./photos";
import { createContinuationHeader, createSpotHeader } from "./spotHeaders";
import { createTrends } from "./trends";

/** Continues `startedPage`. The pair shrinks, within a limit, to keep the spot on that one page. */
export function layoutSpotPages(
  spot: ReportSpot,
  content: ReportContent,
  startedPage: Page,
): Page[] {
  const { detail } = spot;
  const contentHeight = getContentHeight(content.paperSize);
  const firstPage = [...startedPage, createSpotHeader(detail)];
  const findings = createFindingsPanel(detail);
  const pair = getPhotoPair(spot);
  const historyRows = listHistoryNotes(spot).flatMap(createNoteRows);
  const sections = compact([
    addSectionTitle(DOCUMENT_TEXT.spotHistory, createPlainSection(historyRows)),
    createGallery(spot, pair),
    content.includeTrends && createTrends(detail),
    content.includeMeasurements && createMeasurementTable(detail),
  ]).filter(({ rows }) => rows.length > 0);

  const otherBlocks = [...firstPage, findings, ...sections.map((section) => frameRows(section))];
  const pairRows =
    detail.photoCount > 0
      ? [createPairRow(spot, pair, contentHeight - getUsedHeight(otherBlocks))]
      : [];
  const continuationHeader = stackBlocks(
    [createRunningHeader(content), createContinuationHeader(detail)],
    SECTION_GAP,
  );
  return paginateSections(
    [createPlainSection([findings]), createPlainSection(pairRows), ...sections],
    { contentHeight, firstPage, continuationHeader },
  );
}
