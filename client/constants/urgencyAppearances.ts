import type { Urgency } from "@/types/attention";

import type { ColorToken } from "./theme";

export interface UrgencyAppearance {
  /** A Feather icon, which the report draws too. */
  icon:
    | "alert-triangle"
    | "alert-circle"
    | "eye"
    | "help-circle"
    | "flag"
    | "minus"
    | "camera"
    | "scissors";
  color: ColorToken;
  fill: ColorToken;
}

const NEUTRAL_COLORS = { color: "textMuted", fill: "surfaceRaised" } as const;

/** For chips and pins, on screen and in the report. Only a verified low has the low colors. */
export const URGENCY_APPEARANCES: Record<Urgency, UrgencyAppearance> = {
  symptom: { icon: "alert-triangle", color: "elevated", fill: "elevatedFill" },
  elevated: { icon: "alert-circle", color: "elevated", fill: "elevatedFill" },
  moderate: { icon: "eye", color: "moderate", fill: "moderateFill" },
  unavailable: { icon: "help-circle", ...NEUTRAL_COLORS },
  sizeUnchecked: { icon: "help-circle", ...NEUTRAL_COLORS },
  baselineOnly: { icon: "flag", ...NEUTRAL_COLORS },
  low: { icon: "minus", color: "low", fill: "lowFill" },
  removed: { icon: "scissors", ...NEUTRAL_COLORS },
  noPhotos: { icon: "camera", ...NEUTRAL_COLORS },
};
