import { chunk, compact } from "es-toolkit";

import { formatDate, formatMillimeters } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { createTextBlock, joinBlocks, stackBlocks, type Block } from "../layout/blocks";
import { getColumnWidth, TITLE_GAP } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import type { Markup } from "../markup";
import type { ReportPhoto, ReportSpot } from "../reportContent";
import { renderLocationFrame, renderPhotoFrame, renderPlaceholder } from "./photoFrames";

export const GALLERY_COLUMN_COUNT = 3;
const NO_BREAK_SPACE = "\u00a0";
const FEATURED_WIDTH = getColumnWidth(2);
const GALLERY_WIDTH = getColumnWidth(GALLERY_COLUMN_COUNT);

export function isFeaturedPhoto(photo: TimelinePhoto, { latestPhoto }: SpotDetail): boolean {
  return photo.isBaseline || photo.id === latestPhoto?.id;
}

/** The baseline beside the latest photo. Null when the report includes neither. */
export function createFeaturedPhotos({ detail, photos }: ReportSpot): Block | null {
  const featuredPhotos = photos.filter(({ photo }) => isFeaturedPhoto(photo, detail));
  if (featuredPhotos.length === 0) return null;

  const baseline = featuredPhotos.find(({ photo }) => photo.isBaseline);
  const latest = featuredPhotos.find(({ photo }) => !photo.isBaseline);
  const noLatestText = detail.latestPhoto?.isBaseline
    ? DOCUMENT_TEXT.noFollowUp
    : DOCUMENT_TEXT.photoLeftOut;
  return joinBlocks("featured-photos", [
    baseline
      ? createPhotoFigure(baseline, DOCUMENT_TEXT.baseline, FEATURED_WIDTH)
      : createFigure(
          renderPlaceholder(DOCUMENT_TEXT.photoLeftOut),
          DOCUMENT_TEXT.baseline,
          FEATURED_WIDTH,
        ),
    latest
      ? createPhotoFigure(latest, DOCUMENT_TEXT.latest, FEATURED_WIDTH)
      : createFigure(renderPlaceholder(noLatestText), DOCUMENT_TEXT.latest, FEATURED_WIDTH),
  ]);
}

/** The location photo, and the included photos other than the baseline and the latest. */
export function createGallery({ detail, photos, locationImage }: ReportSpot): Section {
  const locationPhoto = detail.location;
  const photoFigures = photos
    .filter(({ photo }) => !isFeaturedPhoto(photo, detail))
    .map((reportPhoto) => {
      const isEarliest = reportPhoto.photo.id === detail.photos[0].id;
      return createPhotoFigure(reportPhoto, isEarliest && DOCUMENT_TEXT.earliest, GALLERY_WIDTH);
    });
  const locationFigure =
    locationPhoto &&
    createFigure(
      renderLocationFrame(locationPhoto, locationImage, DOCUMENT_TEXT.locationPhoto),
      DOCUMENT_TEXT.locationPhoto,
      GALLERY_WIDTH,
    );

  const rows = chunk(compact([locationFigure, ...photoFigures]), GALLERY_COLUMN_COUNT).map(
    (figures) => joinBlocks("gallery-row", figures, TITLE_GAP),
  );
  const title = photoFigures.length > 0 ? DOCUMENT_TEXT.morePhotos : DOCUMENT_TEXT.location;
  return addSectionTitle(title, createPlainSection(rows));
}

function createPhotoFigure(reportPhoto: ReportPhoto, role: string | false, width: number): Block {
  const { takenOn, values } = reportPhoto.photo;
  const caption = compact([
    role,
    formatDate(takenOn),
    values.size !== null && formatMillimeters(values.size).replace(" ", NO_BREAK_SPACE),
  ]).join(" · ");
  return createFigure(renderPhotoFrame(reportPhoto, caption), caption, width);
}

/** `frame` is a square of side `width`. */
function createFigure(frame: Markup, caption: string, width: number): Block {
  return stackBlocks(
    [{ content: frame, height: width }, createTextBlock(caption, "strong", width)],
    TITLE_GAP,
  );
}
