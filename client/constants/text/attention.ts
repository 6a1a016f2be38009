import { FREE_TREND_PHOTO_LIMIT } from "@/constants/thresholds";
import type { Attention, AttentionReason, BorderTrend, Urgency } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";

import { formatColorDifference, formatDate, formatTruncated } from "./formats";

export const ATTENTION_TEXT = {
  disclaimer: "This measures photos. It is not a diagnosis.",
  warningAdvice: "Take another photo to confirm, and consider showing this spot to a clinician.",
  symptomAdvice: "See a clinician about this, whatever the measurements say.",
  traced: "Traced by you",
  baselineAdvice: "If this spot is new or worries you, see a clinician now.",
  earlierWarningAdvice:
    "This stands until a photo that can be checked replaces it. To settle it, put a coin in both photos, or show this spot to a clinician.",
  formatEarlierWarning: (day: CalendarDay): string => `Measured in the photo of ${formatDate(day)}`,
} as const;

export const REMEASUREMENT_TEXT = {
  formatTitle: (level: string): string => `This spot was ${level} before`,
  formatMessage: (day: CalendarDay): string =>
    `Dapple measured your photos again with a newer method, and the photo of ${formatDate(day)} no longer gives that level. The photos themselves are the same. If this spot worries you, show it to a clinician.`,
  dismiss: "Got it",
} as const;

export const BORDER_TREND_LABELS: Record<BorderTrend, string> = {
  stable: "Stable",
  rising: "Rising",
  falling: "Falling",
  insufficient: "Too early",
};

export const URGENCY_LABELS: Record<Urgency, string> = {
  symptom: "With symptoms",
  elevated: "Elevated",
  moderate: "Moderate",
  unavailable: "Unavailable",
  sizeUnchecked: "Low, size unchecked",
  baselineOnly: "Baseline only",
  low: "Low",
  noPhotos: "No photos",
  removed: "Removed",
};

type FixedReasonKind = Exclude<AttentionReason["kind"], "areaChange" | "colorChange">;

const FIXED_REASON_TEXT: Record<FixedReasonKind, string> = {
  firstPhoto: "Dapple measures change, so the level is unavailable until a second photo.",
  noChange: "No change measured in these photos.",
  borderTrendLimited: `The border was checked over the last ${FREE_TREND_PHOTO_LIMIT} photos.`,
  borderRising: "The border is getting more irregular over time.",
  localDarkening: "Part of the spot got darker.",
  localLightening: "Part of the spot got lighter.",
  spread: "Color has spread beyond the edge.",
  shapeChange: "The outline changed shape.",
  sizeUnchecked:
    "Size could not be compared, because the skin around the spot did not match the baseline. Check that this is the same spot, then retake it with more skin in view, or with a coin in both photos.",
  distanceUnchecked: "Distance could not be checked. Check that this is the same spot.",
  baselineUnusable:
    "The baseline is too unclear to compare with: set a better photo as the baseline.",
  baselineTooBright:
    "The baseline is too bright to compare color with: set a better photo as the baseline.",
  noSpotFound: "No spot was found: retake it with the spot centered, or trace its outline.",
  unclearContour: "The outline is uncertain: retake it in even light, or trace the outline.",
  tooDark: "Too dark: retake it near a window.",
  tooBright: "Too bright: retake it out of direct light.",
  blurred: "Blurry: retake it holding still, a little farther away.",
  notComparable:
    "Too different from the baseline: retake it in similar light, with the spot centered.",
};

export function getAttentionLabel({ status }: Attention): string {
  return URGENCY_LABELS[status];
}

export function getReasonText(reason: AttentionReason): string {
  if (reason.kind === "areaChange") {
    const percent = formatTruncated(Math.abs(reason.relativeAreaPct), 0);
    const direction = reason.relativeAreaPct > 0 ? "larger" : "smaller";
    const tracedNote = reason.isTraced ? " (traced by you)" : "";
    return `The area is ${percent}% ${direction} than in the baseline${tracedNote}.`;
  }
  if (reason.kind === "colorChange") {
    return `The color has changed since the baseline (difference ${formatColorDifference(reason.colorDeltaE)}).`;
  }
  return FIXED_REASON_TEXT[reason.kind];
}
