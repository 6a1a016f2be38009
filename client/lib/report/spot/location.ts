import { BODY_DETAIL_PATHS, BODY_SILHOUETTE_PATH, BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { BODY_VIEW_LABELS } from "@/constants/text/body";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { getDrawnSides } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";

import { markup, type Markup } from "../markup";
import type { ReportSpot } from "../reportContent";
import { renderMarker } from "./photoFrames";

/** In units of `BODY_VIEW_BOX`. */
const PIN_RADIUS = 8;
const HALO_RADIUS = 18;

/** The included zone photo that shows the spot, else its pin on the body figure, else null. */
export function renderLocationFrame({ detail, location }: ReportSpot): Markup | null {
  if (location === null) return detail.spot.pin && renderPinFrame(detail.spot.pin);

  // A percentage position puts that point of the image at that point of its cropped frame.
  const { image, marker } = location;
  const [x, y] = marker;
  return markup`<div class="frame location"><img src="${image}" alt="${DOCUMENT_TEXT.locationPhoto}" style="object-position:${100 * x}% ${100 * y}%">${renderMarker(marker)}</div>`;
}

function renderPinFrame({ view, position: [x, y] }: BodyPin): Markup {
  const { width, height } = BODY_VIEW_BOX;
  const [leftText, rightText] = getDrawnSides(view).map((side) => DOCUMENT_TEXT.shortSides[side]);
  const center = markup`cx="${x * width}" cy="${y * height}"`;
  return markup`<div class="frame location pin-frame">
<p class="caption"><span>${leftText}</span><span>${BODY_VIEW_LABELS[view]}</span><span>${rightText}</span></p>
<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${DOCUMENT_TEXT.locationPhoto}">
<path class="body-outline" d="${BODY_SILHOUETTE_PATH}"/><path class="body-detail" d="${BODY_DETAIL_PATHS[view]}"/>
<circle class="pin-halo" ${center} r="${HALO_RADIUS}"/><circle class="pin" ${center} r="${PIN_RADIUS}"/>
</svg></div>`;
}
