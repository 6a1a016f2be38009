import { uniqBy } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { type Block, listSpotIds } from "./layout/blocks";
import { getContentHeight } from "./layout/metrics";
import { isPageSparse, type Page, paginateSections } from "./layout/paginate";
import { addSectionTitle, createPlainSection, type Section } from "./layout/sections";
import type { ReportContent, ReportSpot } from "./reportContent";
import { createRunningHeader } from "./runningHeader";
import { createSpotCard } from "./spot/spotCard";
import { layoutSpotPages } from "./spot/spotPages";
import { addWritingLines } from "./spot/writingLines";
import { filterByGroup, getSpotGroup } from "./spotGroups";
import { layoutSummary } from "./summary/summaryPages";
import { createZonePhotoSection } from "./zonePhotos";

/** A card shows a pair of photos. */
const MAX_CARD_PHOTO_COUNT = 2;
const MAX_CARD_HEIGHT = 300;
/** Fewer cards would leave their page nearly blank. */
const MIN_CARD_COUNT = 3;

/** The summary, then the spots that have their own pages, then the cards and the zone photos. */
export function layoutPages(content: ReportContent): Page[] {
  const cards = createCards(content);
  const pagedSpots = content.spots.filter((spot) => !cards.has(spot));
  const sections = [...createCardSections(cards, content), createZonePhotoSection(content)];

  function layoutDocument(pageNumbers: Map<string, number>): Page[] {
    let pages = layoutSummary(content, pageNumbers);
    for (const [index, spot] of pagedSpots.entries()) {
      pages = appendSpotPages(pages, spot, content, index === 0);
    }
    return appendSections(pages, sections, content, pagedSpots.length === 0);
  }

  // The page numbers in the summary depend on the layout, but do not change it.
  const pages = layoutDocument(getPageNumbers(layoutDocument(new Map())));
  const lastPages = new Set(
    pagedSpots.map(({ detail }) =>
      pages.findLast((page) => listSpotIds(page).includes(detail.spot.id)),
    ),
  );
  return pages.map((page) =>
    lastPages.has(page) ? addWritingLines(page, getContentHeight(content.paperSize)) : page,
  );
}

/** A spot without a card gets its own page. */
function createCards(content: ReportContent): Map<ReportSpot, Block> {
  const entries = content.spots
    .filter(
      ({ detail, photos }) =>
        getSpotGroup(detail) !== "flagged" && photos.length <= MAX_CARD_PHOTO_COUNT,
    )
    .map((spot) => [spot, createSpotCard(spot, content)] as const)
    .filter(([, card]) => card.height <= MAX_CARD_HEIGHT);
  if (entries.length >= MIN_CARD_COUNT) return new Map(entries);
  return new Map(entries.filter(([{ photos }]) => photos.length === 0));
}

function createCardSections(cards: Map<ReportSpot, Block>, { spots }: ReportContent): Section[] {
  const hasFlaggedSpots = filterByGroup(spots, "flagged").length > 0;
  return (["other", "removed"] as const).map((group) =>
    addSectionTitle(
      DOCUMENT_TEXT.getGroupTitle(group, hasFlaggedSpots),
      createPlainSection(filterByGroup(spots, group).flatMap((spot) => cards.get(spot) ?? [])),
    ),
  );
}

/** The first spot continues a short summary. Every other one starts a page. */
function appendSpotPages(
  pages: Page[],
  spot: ReportSpot,
  content: ReportContent,
  isFirstSpot: boolean,
): Page[] {
  const [summaryPage] = pages;
  const isSummaryShort =
    pages.length === 1 && isPageSparse(summaryPage, getContentHeight(content.paperSize));
  if (isFirstSpot && isSummaryShort) return layoutSpotPages(spot, content, summaryPage);
  return [...pages, ...layoutSpotPages(spot, content, [createRunningHeader(content)])];
}

/** The sections continue the summary, or a spot's page that has room for all of them. */
function appendSections(
  pages: Page[],
  sections: Section[],
  content: ReportContent,
  isAfterSummary: boolean,
): Page[] {
  const continuationHeader = createRunningHeader(content);
  const template = { contentHeight: getContentHeight(content.paperSize), continuationHeader };
  const firstPage = pages[pages.length - 1];
  const continuedPages = paginateSections(sections, { ...template, firstPage });
  if (isAfterSummary || continuedPages.length === 1) {
    return [...pages.slice(0, -1), ...continuedPages];
  }
  return [
    ...pages,
    ...paginateSections(sections, { ...template, firstPage: [continuationHeader] }),
  ];
}

/** Maps the id of each spot to its first page. */
function getPageNumbers(pages: Page[]): Map<string, number> {
  const entries = pages.flatMap((page, index) =>
    listSpotIds(page).map((spotId) => [spotId, index + 1] as const),
  );
  return new Map(uniqBy(entries, ([spotId]) => spotId));
}
