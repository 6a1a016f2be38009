import { getAttentionLabel, URGENCY_LABELS } from "@/constants/text/attention";
import { BODY_TEXT } from "@/constants/text/body";
import { formatLocation, formatSymptoms } from "@/constants/text/spot";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { URGENCY_APPEARANCES, type UrgencyAppearance } from "@/constants/urgencyAppearances";
import type { SpotOverview } from "@/types/spotViews";

export interface PinAppearance {
  /** Of the latest photo. */
  level: UrgencyAppearance;
  /** A current symptom, or else an earlier warning. It also sets the pin's color. */
  warning: UrgencyAppearance | null;
}

export function getPinAppearance({ assessment, urgency }: SpotOverview): PinAppearance {
  const status = urgency === "removed" ? urgency : (assessment?.attention.status ?? "noPhotos");
  return {
    level: URGENCY_APPEARANCES[status],
    warning: urgency === status ? null : URGENCY_APPEARANCES[urgency],
  };
}

/** Everything that a pin and its position show, for a screen reader. */
export function formatPinLabel(overview: SpotOverview, nearbyCount = 0): string {
  const { spot, assessment, currentSymptoms, urgency } = overview;
  const earlierAttention = assessment?.earlierWarning?.attention;
  const level = assessment ? getAttentionLabel(assessment.attention) : SPOT_LIST_TEXT.noPhotos;
  return [
    BODY_TEXT.formatSpotNumber(spot.spotNumber),
    spot.label,
    formatLocation(spot),
    urgency === "removed" ? URGENCY_LABELS.removed : level,
    earlierAttention && BODY_TEXT.formatEarlierLevel(getAttentionLabel(earlierAttention)),
    formatSymptoms(currentSymptoms),
    nearbyCount > 0 && BODY_TEXT.formatNearbyCount(nearbyCount),
  ]
    .filter(Boolean)
    .join(", ");
}
