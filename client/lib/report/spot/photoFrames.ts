import { COMMON_TEXT } from "@/constants/text/common";
import { getMatrixScale } from "@/lib/rules/compare/affineMatrix";
import { getScaleBarLengthMm } from "@/lib/rules/photos/scaleBar";
import type { Point } from "@/types/geometry";
import type { AffineMatrix } from "@/types/services";

import { renderIcon } from "../icons";
import { markup, type Markup } from "../markup";
import type { ReportPhoto } from "../reportContent";

export interface FramedPhoto extends ReportPhoto {
  /** Maps the photo into its frame; null shows the whole photo. */
  matrix: AffineMatrix | null;
  /** Printed on the photo. */
  label?: string;
}

export function renderPlaceholder(text: string): Markup {
  return markup`<div class="frame placeholder">${renderIcon("image", 18)}<p class="caption">${text}</p></div>`;
}

export function renderPhotoFrame(
  framedPhoto: FramedPhoto,
  description: string,
  overlay: Markup | null = null,
): Markup {
  const { image, matrix, label } = framedPhoto;
  if (image === null) return renderPlaceholder(COMMON_TEXT.photoMissing);
  const style = matrix !== null && markup` style="transform:${formatTransform(matrix)}"`;
  const labelTag = label !== undefined && markup`<span class="photo-label">${label}</span>`;
  return markup`<div class="frame"><img src="${image}" alt="${description}"${style}>${renderScaleBar(framedPhoto)}${labelTag}${overlay}</div>`;
}

/** A ring around a point of its frame. */
export function renderMarker([x, y]: Point, label: Markup | null = null): Markup {
  return markup`<span class="marker" style="left:${100 * x}%;top:${100 * y}%">${label}</span>`;
}

/** The translation is a percentage, so that it holds at any size of the frame. */
function formatTransform([a, b, c, d, e, f]: AffineMatrix): string {
  const linearPart = [a, b, c, d].map((value) => value.toFixed(4)).join();
  return `translate(${(100 * e).toFixed(2)}%,${(100 * f).toFixed(2)}%) matrix(${linearPart},0,0)`;
}

/** A photo whose size the app withholds has no bar. */
function renderScaleBar({ photo, matrix }: FramedPhoto): Markup | null {
  if (photo.frameWidthMm === null || photo.values.size === null) return null;
  const visibleWidthMm = photo.frameWidthMm / (matrix === null ? 1 : getMatrixScale(matrix));
  const lengthMm = getScaleBarLengthMm(visibleWidthMm);
  if (lengthMm === null) return null;
  return markup`<div class="scale-bar" style="width:${(100 * lengthMm) / visibleWidthMm}%"><span>${COMMON_TEXT.formatScaleBarLength(lengthMm)}</span></div>`;
}
