import { COMMON_TEXT } from "@/constants/text/common";
import { getScaleBarLengthMm } from "@/lib/rules/photos/scaleBar";
import type { LocationPhoto } from "@/types/zone";

import { renderIcon } from "../icons";
import { markup, type Markup } from "../markup";
import type { EmbeddedImage, ReportPhoto } from "../reportContent";

export function renderPlaceholder(text: string): Markup {
  return markup`<div class="frame placeholder">${renderIcon("image", 22)}<p class="body">${text}</p></div>`;
}

export function renderPhotoFrame({ photo, image }: ReportPhoto, description: string): Markup {
  if (image === null) return renderPlaceholder(COMMON_TEXT.photoMissing);
  const scaleBar = photo.frameWidthMm !== null && renderScaleBar(photo.frameWidthMm);
  return markup`<div class="frame"><img src="${image}" alt="${description}">${scaleBar}</div>`;
}

/** Fits the whole photo into the square frame, so that the marker is never cropped away. */
export function renderLocationFrame(
  { aspectRatio, marker: [x, y] }: LocationPhoto,
  image: EmbeddedImage,
  description: string,
): Markup {
  if (image === null) return renderPlaceholder(COMMON_TEXT.photoMissing);
  const widthPct = 100 * Math.min(1, aspectRatio);
  const heightPct = 100 * Math.min(1, 1 / aspectRatio);
  return markup`<div class="frame"><div class="location" style="width:${widthPct}%;height:${heightPct}%"><img src="${image}" alt="${description}"><span class="marker" style="left:${100 * x}%;top:${100 * y}%"></span></div></div>`;
}

function renderScaleBar(frameWidthMm: number): Markup | null {
  const lengthMm = getScaleBarLengthMm(frameWidthMm);
  if (lengthMm === null) return null;
  return markup`<div class="scale-bar" style="width:${(100 * lengthMm) / frameWidthMm}%"><span>${COMMON_TEXT.formatScaleBarLength(lengthMm)}</span></div>`;
}
