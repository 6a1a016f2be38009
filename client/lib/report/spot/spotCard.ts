import { compact } from "es-toolkit";

import { formatDate } from "@/constants/text/formats";

import { type Block, createTextBlock, joinBlocks, stackBlocks } from "../layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP, ROW_PADDING, RULE_WIDTH, TITLE_GAP } from "../layout/metrics";
import { createNoteText, type Note } from "../layout/notes";
import { measureTextWidth } from "../layout/textWidth";
import { markup } from "../markup";
import type { ReportContent, ReportSpot } from "../reportContent";
import { listFindings } from "./findings";
import { listHistoryNotes } from "./history";
import { createCardTable } from "./measurementTable";
import { renderPhotoFrame, renderPlaceholder } from "./photoFrames";
import { formatPhotoCaption, getAbsentPhotoText, getPhotoPair, type PhotoPair } from "./photoPair";
import { createCardHeader, formatSubtitle } from "./spotHeaders";
import { formatTrendSummary } from "./trends";

/** Six cards fit on the shorter paper. */
const PHOTO_SIDE = 134;
export const CARD_PHOTO_GAP = 4;
export const CARD_PHOTOS_WIDTH = 2 * PHOTO_SIDE + CARD_PHOTO_GAP;
const TEXT_WIDTH = CONTENT_WIDTH - CARD_PHOTOS_WIDTH - ITEM_GAP;
const LINE_GAP = 2;

/** A spot in a sixth of a page, or more when it has notes. */
export function createSpotCard(spot: ReportSpot, content: ReportContent): Block {
  const { detail, photos } = spot;
  const pair = getPhotoPair(spot);
  const subtitle = compact([formatSubtitle(detail), pair.note]).join(" · ");
  const trendSummary = content.includeTrends ? formatTrendSummary(detail) : null;
  const text = stackBlocks(
    [
      createCardHeader(detail, TEXT_WIDTH),
      createTextBlock(subtitle, "caption", TEXT_WIDTH),
      ...listFindings(detail).map(({ text }) => createTextBlock(text, "small", TEXT_WIDTH)),
      content.includeMeasurements &&
        photos.length > 0 &&
        createCardTable(photos.map(({ photo }) => photo)),
      trendSummary !== null && createTextBlock(trendSummary, "caption", TEXT_WIDTH),
      ...listHistoryNotes(spot).map(createCardNote),
    ],
    LINE_GAP,
  );
  const card = joinBlocks(
    "spot-card",
    [createCardPhotos(spot, pair), text],
    2 * ROW_PADDING + RULE_WIDTH,
  );
  return { ...card, spotIds: [detail.spot.id] };
}

function createCardPhotos({ detail }: ReportSpot, { photos }: PhotoPair): Block {
  if (photos.length === 0) return { content: markup`<div></div>`, height: 0 };

  const frames = [0, 1].map((index) => {
    if (index >= photos.length) return renderPlaceholder(getAbsentPhotoText(detail, index));
    const { photo } = photos[index];
    const dateLabel = markup`<span class="photo-date">${formatDate(photo.takenOn)}</span>`;
    return renderPhotoFrame(photos[index], formatPhotoCaption(photo, detail), dateLabel);
  });
  return { content: markup`<div class="card-photos">${frames}</div>`, height: PHOTO_SIDE };
}

/** The title takes the width that it needs, so that a short note fits on one line. */
function createCardNote({ title, text }: Note): Block {
  const textWidth = TEXT_WIDTH - measureTextWidth(title, "caption") - TITLE_GAP;
  return joinBlocks("card-note", [
    createTextBlock(title, "caption", TEXT_WIDTH),
    stackBlocks(createNoteText(text, "small", textWidth)),
  ]);
}
