import { sortBy } from "es-toolkit";

import { COMMON_TEXT } from "@/constants/text/common";
import { formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { createSpotNumber } from "./chips";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "./layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP, TITLE_GAP } from "./layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "./layout/sections";
import { markup } from "./markup";
import type { ReportContent, ReportZonePhoto } from "./reportContent";
import { renderMarker, renderPlaceholder } from "./spot/photoFrames";

/** An upright photo fills a page, so that small marks show. Two wide ones share a page. */
const MAX_PHOTO_SIZE = { width: 540, height: 800 };
const MAX_LEGEND_HEIGHT = 420;
export const LEGEND_NUMBER_WIDTH = 26;
const LEGEND_WIDTH = CONTENT_WIDTH - MAX_PHOTO_SIZE.width - ITEM_GAP;
const LEGEND_LABEL_WIDTH = LEGEND_WIDTH - LEGEND_NUMBER_WIDTH - TITLE_GAP;

export function createZonePhotoSection({ zonePhotos }: ReportContent): Section {
  return addSectionTitle(DOCUMENT_TEXT.zonePhotos, createPlainSection(zonePhotos.map(createRow)));
}

function createRow(zonePhoto: ReportZonePhoto): Block {
  return joinBlocks("zone-row", [createPicture(zonePhoto), createLegend(zonePhoto)], ITEM_GAP);
}

function createPicture({ image, aspectRatio, markers, takenOn }: ReportZonePhoto): Block {
  const height = Math.min(MAX_PHOTO_SIZE.height, MAX_PHOTO_SIZE.width / aspectRatio);
  const numberedMarkers = markers.map(({ detail, marker }) =>
    renderMarker(marker, createSpotNumber(detail).content),
  );
  const frame =
    image === null
      ? renderPlaceholder(COMMON_TEXT.photoMissing)
      : markup`<div class="frame"><img src="${image}" alt="${DOCUMENT_TEXT.formatZonePhotoLabel(takenOn)}">${numberedMarkers}</div>`;
  return {
    content: markup`<div class="zone-photo" style="width:${height * aspectRatio}px;--aspect-ratio:${aspectRatio.toFixed(4)}">${frame}</div>`,
    height: Math.ceil(height),
  };
}

/** Names the spots only when all names fit beside the photo. The summary has them anyway. */
function createLegend({ zoneName, takenOn, markers }: ReportZonePhoto): Block {
  const title = stackBlocks([
    createUserTextBlock(zoneName, "strong", LEGEND_WIDTH),
    addClassName("muted", createTextBlock(formatDate(takenOn), "small", LEGEND_WIDTH)),
  ]);
  const entries = sortBy(markers, [({ detail }) => detail.spot.spotNumber]).map(({ detail }) =>
    joinBlocks("legend-entry", [
      createSpotNumber(detail),
      createUserTextBlock(detail.spot.label, "small", LEGEND_LABEL_WIDTH),
    ]),
  );
  const legend = stackBlocks([title, ...entries], TITLE_GAP);
  if (legend.height <= MAX_LEGEND_HEIGHT) return legend;
  return stackBlocks(
    [title, createTextBlock(DOCUMENT_TEXT.numbersReference, "caption", LEGEND_WIDTH)],
    TITLE_GAP,
  );
}
