import { compact } from "es-toolkit";

import { stackBlocks, type Block } from "./layout/blocks";
import { getContentHeight, SECTION_GAP } from "./layout/metrics";
import { paginateSections } from "./layout/paginate";
import { createPlainSection } from "./layout/sections";
import type { ReportContent, ReportSpot } from "./reportContent";
import { createRunningHeader } from "./runningHeader";
import { createFacts } from "./spot/facts";
import { createFindings } from "./spot/findings";
import { createMeasurementTable } from "./spot/measurementTable";
import { createNotes, createSymptomHistory } from "./spot/notes";
import { createFeaturedPhotos, createGallery } from "./spot/photos";
import { createContinuationHeader, createSpotHeader } from "./spot/spotHeaders";
import { createTrends } from "./spot/trends";
import { createBodyMaps } from "./summary/bodyMap";
import { createCoverHeader } from "./summary/coverHeader";
import { createSpotList } from "./summary/spotList";

/** The summary comes first, and then each spot starts a new page. */
export function layoutPages(content: ReportContent): Block[][] {
  const pagesBySpot = content.spots.map((spot) => layoutSpot(spot, content));

  // The page numbers in the summary depend on its length, but do not change it.
  let nextPageNumber =
    layoutSummary(
      content,
      pagesBySpot.map(() => 0),
    ).length + 1;
  const pageNumbers = pagesBySpot.map((pages) => {
    const pageNumber = nextPageNumber;
    nextPageNumber += pages.length;
    return pageNumber;
  });
  return [...layoutSummary(content, pageNumbers), ...pagesBySpot.flat()];
}

function layoutSummary(content: ReportContent, pageNumbers: number[]): Block[][] {
  const [firstMap, ...overflowMaps] = createBodyMaps(content.spots.map(({ detail }) => detail));
  const sections = [
    createPlainSection(compact([firstMap])),
    createSpotList(content.spots, pageNumbers),
    ...overflowMaps.map((map) => createPlainSection([map])),
  ];
  return paginateSections(sections, {
    contentHeight: getContentHeight(content.paperSize),
    firstHeader: createCoverHeader(content),
    continuationHeader: createRunningHeader(content),
  });
}

function layoutSpot(spot: ReportSpot, content: ReportContent): Block[][] {
  const { detail } = spot;
  const leadingBlocks = [createFindings(detail), createFeaturedPhotos(spot), createFacts(detail)];
  const sections = compact([
    ...compact(leadingBlocks).map((block) => createPlainSection([block])),
    createSymptomHistory(detail.symptoms),
    ...createNotes(spot),
    createGallery(spot),
    content.includeMeasurements && createMeasurementTable(detail),
    content.includeTrends && createTrends(detail),
  ]);
  const runningHeader = createRunningHeader(content);
  return paginateSections(sections, {
    contentHeight: getContentHeight(content.paperSize),
    firstHeader: stackBlocks([runningHeader, createSpotHeader(detail)], SECTION_GAP),
    continuationHeader: stackBlocks([runningHeader, createContinuationHeader(detail)], SECTION_GAP),
  });
}
