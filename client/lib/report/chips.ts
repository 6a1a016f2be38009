import { URGENCY_LABELS } from "@/constants/text/attention";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import type { Urgency } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

import { renderIcon } from "./icons";
import type { Block } from "./layout/blocks";
import { CHIP_HEIGHT } from "./layout/metrics";
import { measureTextWidth } from "./layout/textWidth";
import { markup } from "./markup";

/** Fits the longest label, "Low, size unchecked". */
export const CHIP_COLUMN_WIDTH = 144;
export const CHIP_GAP = 4;
/** The icon and the padding. */
const CHIP_EXTRA_WIDTH = 32;

export interface Chip extends Block {
  width: number;
}

/** The urgency is also the chip's CSS class. */
export function createChip(urgency: Urgency, label: string = URGENCY_LABELS[urgency]): Chip {
  const icon = renderIcon(URGENCY_APPEARANCES[urgency].icon);
  return {
    content: markup`<span class="chip ${urgency}">${icon}${label}</span>`,
    height: CHIP_HEIGHT,
    width: measureTextWidth(label, "chip") + CHIP_EXTRA_WIDTH,
  };
}

/** The status of the latest photo, after the symptom or the earlier warning that outranks it. */
export function createSpotChips(overview: SpotOverview): Chip[] {
  const { urgency, assessment } = overview;
  const latestStatus = assessment?.attention.status ?? "noPhotos";
  if (urgency === latestStatus || urgency === "removed") return [createChip(urgency)];

  const label = URGENCY_LABELS[urgency];
  return [
    createChip(urgency, urgency === "symptom" ? label : DOCUMENT_TEXT.formatEarlierLevel(label)),
    createChip(latestStatus),
  ];
}

export function createSpotNumber({ urgency, spot }: SpotOverview): Block {
  return {
    content: markup`<span class="spot-number ${urgency}">${spot.spotNumber}</span>`,
    height: CHIP_HEIGHT,
  };
}
