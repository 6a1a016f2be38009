import { getAttentionLabel } from "@/constants/text/attention";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { Attention, AttentionLevel } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

import { renderIcon } from "./icons";
import type { Block } from "./layout/blocks";
import { CHIP_HEIGHT } from "./layout/metrics";
import { markup } from "./markup";

/** Fits the longest label, "Low, size unchecked". */
export const CHIP_COLUMN_WIDTH = 144;

/** Names both an icon and a color class. */
export type Tone = AttentionLevel | "symptom";

export interface Status {
  tone: Tone;
  label: string;
}

/** A low level whose size is unchecked must not look like a verified low. */
export function getAttentionStatus(attention: Attention): Status {
  const tone = attention.isSizeUnchecked ? "unavailable" : attention.level;
  return { tone, label: getAttentionLabel(attention) };
}

export function getSpotStatus({ assessment }: SpotOverview): Status {
  return assessment === null
    ? { tone: "unavailable", label: DOCUMENT_TEXT.noPhotos }
    : getAttentionStatus(assessment.attention);
}

/** The tone of a spot's number, which a symptom or an earlier warning overrides. */
export function getSpotTone(spot: SpotOverview): Tone {
  if (spot.currentSymptoms.length > 0) return "symptom";
  return spot.assessment?.earlierWarning?.attention.level ?? getSpotStatus(spot).tone;
}

export function createChip({ tone, label }: Status): Block {
  return {
    content: markup`<span class="chip ${tone}">${renderIcon(tone)}${label}</span>`,
    height: CHIP_HEIGHT,
  };
}

export function createSpotNumber(spot: SpotOverview): Block {
  return {
    content: markup`<span class="spot-number ${getSpotTone(spot)}">${spot.spotNumber}</span>`,
    height: CHIP_HEIGHT,
  };
}
