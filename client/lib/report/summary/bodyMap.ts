import { chunk, groupBy, range } from "es-toolkit";

import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotOverview } from "@/types/spotViews";

import { type Block, createTextBlock, stackBlocks } from "../layout/blocks";
import { TITLE_GAP } from "../layout/metrics";
import { markup } from "../markup";
import { getMaxCalloutsPerHalf, getPinHalf, type MapPin, renderBodyView } from "./bodyView";

/**
 * Returns no map when no spot has a pin, and further maps when the numbers do not fit on one.
 * `spots` is most urgent first, so the first map shows the most urgent.
 */
export function createBodyMaps(spots: SpotOverview[], viewHeight: number): Block[] {
  const pins = spots.flatMap((overview) => {
    const { spot } = overview;
    return spot.pin === null
      ? []
      : [{ ...spot.pin, spotNumber: spot.spotNumber, urgency: overview.urgency }];
  });
  const pinsByMap = distributePins(pins, getMaxCalloutsPerHalf(viewHeight));
  const unpinnedCount = spots.length - pins.length;

  return pinsByMap.map((mapPins, index) => {
    const figures = markup`<div class="body-map">${renderBodyView("front", mapPins, viewHeight)}${renderBodyView("back", mapPins, viewHeight)}</div>`;
    const caption = DOCUMENT_TEXT.formatBodyMapCaption(index + 1, pinsByMap.length, unpinnedCount);
    return stackBlocks(
      [
        { content: figures, height: viewHeight },
        caption !== "" && createTextBlock(caption, "caption"),
      ],
      TITLE_GAP,
    );
  });
}

function distributePins(pins: MapPin[], maxCountPerHalf: number): MapPin[][] {
  const halves = Object.values(groupBy(pins, (pin) => `${pin.view}:${getPinHalf(pin)}`));
  const chunksByHalf = halves.map((halfPins) => chunk(halfPins, maxCountPerHalf));
  const mapCount = Math.max(0, ...chunksByHalf.map((chunks) => chunks.length));
  return range(mapCount).map((index) => chunksByHalf.flatMap((chunks) => chunks.at(index) ?? []));
}
