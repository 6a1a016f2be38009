import { sortBy } from "es-toolkit";

import { BODY_DETAIL_PATHS, BODY_SILHOUETTE_PATH, BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { BODY_VIEW_LABELS } from "@/constants/text/body";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { getDrawnSides } from "@/lib/rules/body/bodyRegions";
import type { Urgency } from "@/types/attention";
import type { PixelRect, Point } from "@/types/geometry";
import type { BodyView } from "@/types/spot";

import { renderIcon } from "../icons";
import { getColumnWidth } from "../layout/metrics";
import { markup, type Markup } from "../markup";
import { type CalloutRange, placeCallouts } from "./placeCallouts";

const VIEW_WIDTH = getColumnWidth(2);
const CENTER_X = VIEW_WIDTH / 2;
const TITLE = { y: 22, inset: 18 };
const FIGURE_MARGIN = { top: 30, bottom: 8 };

const PIN_RADIUS = 3.5;
/** `offset` is the distance from the figure's center line to the callout's inner edge. */
const CALLOUT = { width: 42, height: 16, offset: 96, spacing: 18, marginTop: 42, marginBottom: 20 };

export interface MapPin {
  spotNumber: number;
  urgency: Urgency;
  view: BodyView;
  position: Point;
}

/** −1 for the left half of the drawing, and 1 for the right half. */
export function getPinHalf({ position: [x] }: MapPin): -1 | 1 {
  return x < 0.5 ? -1 : 1;
}

export function getMaxCalloutsPerHalf(viewHeight: number): number {
  const { minY, maxY, spacing } = getCalloutRange(viewHeight);
  return Math.floor((maxY - minY) / spacing) + 1;
}

/** Each dot stays at its true position, and a line leads to its number beside the figure. */
export function renderBodyView(view: BodyView, allPins: MapPin[], viewHeight: number): Markup {
  const figure = getFigureRect(viewHeight);
  const pins = allPins.filter((pin) => pin.view === view);
  const title = BODY_VIEW_LABELS[view];
  const [leftText, rightText] = getDrawnSides(view).map((side) => DOCUMENT_TEXT.sides[side]);
  const callouts = [-1, 1].map((half) =>
    renderCallouts(
      pins.filter((pin) => getPinHalf(pin) === half),
      viewHeight,
    ),
  );
  const label = DOCUMENT_TEXT.formatBodyMapLabel(
    title,
    pins.map(({ spotNumber }) => spotNumber),
  );

  return markup`<svg class="body-view" viewBox="0 0 ${VIEW_WIDTH} ${viewHeight}" role="img" aria-label="${label}">
<text class="caption" x="${TITLE.inset}" y="${TITLE.y}">${leftText}</text>
<text class="strong" x="${CENTER_X}" y="${TITLE.y}" text-anchor="middle">${title}</text>
<text class="caption" x="${VIEW_WIDTH - TITLE.inset}" y="${TITLE.y}" text-anchor="end">${rightText}</text>
<svg x="${figure.x}" y="${figure.y}" width="${figure.width}" height="${figure.height}" viewBox="0 0 ${BODY_VIEW_BOX.width} ${BODY_VIEW_BOX.height}">
<path class="body-outline" d="${BODY_SILHOUETTE_PATH}"/><path class="body-detail" d="${BODY_DETAIL_PATHS[view]}"/>
</svg>${callouts}</svg>`;
}

function getCalloutRange(viewHeight: number): CalloutRange {
  const { marginTop, marginBottom, spacing } = CALLOUT;
  return { minY: marginTop, maxY: viewHeight - marginBottom, spacing };
}

function getFigureRect(viewHeight: number): PixelRect {
  const height = viewHeight - FIGURE_MARGIN.top - FIGURE_MARGIN.bottom;
  const width = (height * BODY_VIEW_BOX.width) / BODY_VIEW_BOX.height;
  return { x: CENTER_X - width / 2, y: FIGURE_MARGIN.top, width, height };
}

function renderCallouts(pins: MapPin[], viewHeight: number): Markup[] {
  const figure = getFigureRect(viewHeight);
  const sortedPins = sortBy(pins, [({ position: [, y] }) => y]);
  const pinPoints = sortedPins.map(({ position: [x, y] }): Point => [
    figure.x + x * figure.width,
    figure.y + y * figure.height,
  ]);
  const calloutYs = placeCallouts(
    pinPoints.map(([, y]) => y),
    getCalloutRange(viewHeight),
  );
  return sortedPins.map((pin, index) => renderCallout(pin, pinPoints[index], calloutYs[index]));
}

function renderCallout(pin: MapPin, [pinX, pinY]: Point, y: number): Markup {
  const innerX = CENTER_X + getPinHalf(pin) * CALLOUT.offset;
  const left = getPinHalf(pin) === 1 ? innerX : innerX - CALLOUT.width;
  return markup`<g class="callout ${pin.urgency}">
<line x1="${pinX}" y1="${pinY}" x2="${innerX}" y2="${y}"/><circle cx="${pinX}" cy="${pinY}" r="${PIN_RADIUS}"/>
<rect x="${left}" y="${y - CALLOUT.height / 2}" width="${CALLOUT.width}" height="${CALLOUT.height}" rx="${CALLOUT.height / 2}"/>
<g transform="translate(${left + 27} ${y - 5})">${renderIcon(URGENCY_APPEARANCES[pin.urgency].icon, 10)}</g>
<text x="${left + 15}" y="${y}" dy="0.35em" text-anchor="middle">${pin.spotNumber}</text></g>`;
}
