import { getAttentionAppearance, type AttentionAppearance } from "@/components/AttentionChip";
import { getAttentionLabel } from "@/constants/text/attention";
import { BODY_TEXT } from "@/constants/text/body";
import { formatLocation, formatSymptoms } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import type { SpotOverview } from "@/types/spotViews";

const NO_PHOTOS: AttentionAppearance = {
  icon: "camera",
  color: "textMuted",
  fill: "surfaceRaised",
};
const SYMPTOM: AttentionAppearance = {
  icon: "alert-triangle",
  color: "elevated",
  fill: "elevatedFill",
};

export interface PinAppearance {
  /** Of the latest photo. */
  level: AttentionAppearance;
  /** A current symptom, or else an earlier warning. It also sets the pin's color. */
  warning: AttentionAppearance | null;
}

export function getPinAppearance({ assessment, currentSymptoms }: SpotOverview): PinAppearance {
  const level = assessment ? getAttentionAppearance(assessment.attention) : NO_PHOTOS;
  if (currentSymptoms.length > 0) return { level, warning: SYMPTOM };
  const earlierWarning = assessment?.earlierWarning ?? null;
  return { level, warning: earlierWarning && getAttentionAppearance(earlierWarning.attention) };
}

/** Everything that a pin and its position show, for a screen reader. */
export function formatPinLabel(overview: SpotOverview, nearbyCount = 0): string {
  const { spot, spotNumber, assessment, currentSymptoms } = overview;
  const earlierAttention = assessment?.earlierWarning?.attention;
  return [
    BODY_TEXT.formatSpotNumber(spotNumber),
    spot.label,
    formatLocation(spot),
    assessment ? getAttentionLabel(assessment.attention) : SPOT_LIST_TEXT.noPhotos,
    earlierAttention && BODY_TEXT.formatEarlierLevel(getAttentionLabel(earlierAttention)),
    formatSymptoms(currentSymptoms),
    nearbyCount > 0 && BODY_TEXT.formatNearbyCount(nearbyCount),
  ]
    .filter(Boolean)
    .join(", ");
}
