import { URGENCY_LABELS } from "@/constants/text/attention";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import type { Urgency } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

import { renderIcon } from "./icons";
import type { Block } from "./layout/blocks";
import { CHIP_HEIGHT } from "./layout/metrics";
import { markup } from "./markup";

/** Fits the longest label, "Low, size unchecked". */
export const CHIP_COLUMN_WIDTH = 144;

/** The urgency is also the chip's CSS class. */
export function createChip(urgency: Urgency, label: string = URGENCY_LABELS[urgency]): Block {
  const icon = renderIcon(URGENCY_APPEARANCES[urgency].icon);
  return {
    content: markup`<span class="chip ${urgency}">${icon}${label}</span>`,
    height: CHIP_HEIGHT,
  };
}

/** The status of the spot's latest photo. */
export function getLatestStatus({ assessment }: SpotOverview): Urgency {
  return assessment?.attention.status ?? "noPhotos";
}

export function createSpotNumber({ urgency, spot }: SpotOverview): Block {
  return {
    content: markup`<span class="spot-number ${urgency}">${spot.spotNumber}</span>`,
    height: CHIP_HEIGHT,
  };
}
