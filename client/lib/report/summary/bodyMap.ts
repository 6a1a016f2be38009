import { chunk, groupBy, range } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotOverview } from "@/types/spotViews";

import { type Block, createTextBlock, stackBlocks } from "../layout/blocks";
import { TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import {
  getPinHalf,
  type MapPin,
  MAX_CALLOUTS_PER_HALF,
  renderBodyView,
  VIEW_HEIGHT,
} from "./bodyView";

/**
 * Returns no map when no spot has a pin, and further maps when the numbers do not fit on one.
 * `spots` is most urgent first, so the first map shows the most urgent.
 */
export function createBodyMaps(spots: SpotOverview[]): Block[] {
  const pins = spots.flatMap((overview) => {
    const { spot } = overview;
    return spot.pin === null
      ? []
      : [{ ...spot.pin, spotNumber: spot.spotNumber, urgency: overview.urgency }];
  });
  const pinsByMap = distributePins(pins);
  const unpinnedCount = spots.length - pins.length;

  return pinsByMap.map((mapPins, index) => {
    const figures = markup`<div class="body-map">${renderBodyView("front", mapPins)}${renderBodyView("back", mapPins)}</div>`;
    const caption = DOCUMENT_TEXT.formatBodyMapCaption(index + 1, pinsByMap.length, unpinnedCount);
    return stackBlocks(
      [
        { content: figures, height: VIEW_HEIGHT },
        caption !== "" && createTextBlock(caption, "caption"),
      ],
      TITLE_GAP,
    );
  });
}

function distributePins(pins: MapPin[]): MapPin[][] {
  const halves = Object.values(groupBy(pins, (pin) => `${pin.view}:${getPinHalf(pin)}`));
  const chunksByHalf = halves.map((halfPins) => chunk(halfPins, MAX_CALLOUTS_PER_HALF));
  const mapCount = Math.max(0, ...chunksByHalf.map((chunks) => chunks.length));
  return range(mapCount).map((index) => chunksByHalf.flatMap((chunks) => chunks.at(index) ?? []));
}
