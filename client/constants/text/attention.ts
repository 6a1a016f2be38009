import type { Attention, AttentionLevel, AttentionReason, BorderTrend } from "@/types/attention";

import { formatColorDifference, formatDecimal } from "./formats";

export const ATTENTION_TEXT = {
  disclaimer: "This measures photos. It is not a diagnosis.",
  warningAdvice: "Take another photo to confirm, and consider showing this spot to a clinician.",
  symptomAdvice: "See a clinician about this, whatever the measurements say.",
  traced: "Traced by you",
} as const;

export const BORDER_TREND_LABELS: Record<BorderTrend, string> = {
  stable: "Stable",
  rising: "Rising",
  falling: "Falling",
  insufficient: "Too early",
};

const LEVEL_LABELS: Record<AttentionLevel, string> = {
  low: "Low",
  moderate: "Moderate",
  elevated: "Elevated",
  unavailable: "Unavailable",
};

type FixedReasonKind = Exclude<AttentionReason["kind"], "areaChange" | "colorChange">;

const FIXED_REASON_TEXT: Record<FixedReasonKind, string> = {
  firstPhoto: "First photo, nothing to compare yet.",
  noChange: "No change measured in these photos.",
  borderRising: "The border is getting more irregular over time.",
  localDarkening: "Part of the spot got darker.",
  spread: "Color has spread beyond the edge.",
  sizeUnchecked:
    "Size could not be compared, because the skin around the spot did not match the baseline. Check that this is the same spot, then retake it with more skin in view, or with a coin in both photos.",
  distanceUnchecked: "Distance could not be checked. Check that this is the same spot.",
  baselineUnusable:
    "The baseline is too unclear to compare with: set a better photo as the baseline.",
  noSpotFound: "No spot was found: retake it with the spot centered, or trace its outline.",
  unclearContour: "The outline is uncertain: retake it in even light, or trace the outline.",
  tooDark: "Too dark: retake it near a window.",
  tooBright: "Too bright: retake it out of direct light.",
  blurred: "Blurry: retake it holding still, a little farther away.",
  notComparable:
    "Too different from the baseline: retake it in similar light, with the spot centered.",
};

export function getAttentionLabel({ level, isSizeUnchecked }: Attention): string {
  return isSizeUnchecked ? "Low, size unchecked" : LEVEL_LABELS[level];
}

export function getReasonText(reason: AttentionReason): string {
  if (reason.kind === "areaChange") {
    const percent = formatDecimal(Math.abs(reason.relativeAreaPct), 0);
    const direction = reason.relativeAreaPct > 0 ? "larger" : "smaller";
    const tracedNote = reason.isTraced ? " (traced by you)" : "";
    return `The area is ${percent}% ${direction} than in the baseline${tracedNote}.`;
  }
  if (reason.kind === "colorChange") {
    return `The color has changed since the baseline (difference ${formatColorDifference(reason.colorDeltaE)}).`;
  }
  return FIXED_REASON_TEXT[reason.kind];
}
