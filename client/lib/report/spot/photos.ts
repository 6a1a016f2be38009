import { chunk, compact } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail } from "@/types/spotViews";

import { type Block, createTextBlock, joinBlocks, stackBlocks } from "../layout/blocks";
import { CONTENT_WIDTH, getColumnWidth, ITEM_GAP, TITLE_GAP } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import { markup, type Markup } from "../markup";
import type { ReportSpot } from "../reportContent";
import { renderLocationFrame } from "./location";
import { type FramedPhoto, renderPhotoFrame, renderPlaceholder } from "./photoFrames";
import { formatPhotoCaption, getAbsentPhotoText, type PhotoPair } from "./photoPair";

export const GALLERY_COLUMN_COUNT = 5;
const GALLERY_WIDTH = getColumnWidth(GALLERY_COLUMN_COUNT);

const LOCATION_WIDTH = 128;
const MIN_PHOTO_SIDE = 190;
const PHOTO_SIDE_STEP = 8;

/**
 * The pair beside the spot's location, as large as `maxHeight` allows. If even the smallest does
 * not fit, the spot takes another page anyway, and the row has its full size.
 */
export function createPairRow(spot: ReportSpot, pair: PhotoPair, maxHeight: number): Block {
  const locationFrame = renderLocationFrame(spot);
  const maxSide =
    locationFrame === null ? getColumnWidth(2) : (CONTENT_WIDTH - LOCATION_WIDTH) / 2 - ITEM_GAP;

  for (let side = maxSide; side >= MIN_PHOTO_SIDE; side -= PHOTO_SIDE_STEP) {
    const row = createSizedRow(spot.detail, pair, locationFrame, side);
    if (row.height <= maxHeight) return row;
  }
  return createSizedRow(spot.detail, pair, locationFrame, maxSide);
}

/** The included photos other than those of `pair`. */
export function createGallery({ detail, photos }: ReportSpot, pair: PhotoPair): Section {
  const pairIds = pair.photos.map(({ photo }) => photo.id);
  const figures = photos
    .filter(({ photo }) => !pairIds.includes(photo.id))
    .map((photo) => createPhotoFigure({ ...photo, matrix: null }, detail, GALLERY_WIDTH));
  const rows = chunk(figures, GALLERY_COLUMN_COUNT).map((rowFigures) =>
    joinBlocks("gallery-row", rowFigures, TITLE_GAP),
  );
  return addSectionTitle(DOCUMENT_TEXT.morePhotos, createPlainSection(rows));
}

function createSizedRow(
  detail: SpotDetail,
  { photos, note }: PhotoPair,
  locationFrame: Markup | null,
  side: number,
): Block {
  const photoFigures = [0, 1].map((index) =>
    index < photos.length
      ? createPhotoFigure(photos[index], detail, side)
      : createFigure(renderPlaceholder(getAbsentPhotoText(detail, index)), "", side),
  );
  const locationFigure = locationFrame && createFigure(locationFrame, DOCUMENT_TEXT.location, side);
  const row = joinBlocks("pair-row", compact([...photoFigures, locationFigure]));
  const caption = createTextBlock(note ?? "", "caption");
  return {
    content: markup`<div class="pair" style="--side:${side}px">${row.content}${caption.content}</div>`,
    height: row.height + caption.height,
  };
}

function createPhotoFigure(framedPhoto: FramedPhoto, detail: SpotDetail, side: number): Block {
  const caption = formatPhotoCaption(framedPhoto.photo, detail);
  return createFigure(renderPhotoFrame(framedPhoto, caption), caption, side);
}

function createFigure(frame: Markup, caption: string, side: number): Block {
  return stackBlocks(
    [{ content: frame, height: side }, createTextBlock(caption, "smallStrong", side)],
    TITLE_GAP,
  );
}
