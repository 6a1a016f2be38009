import { compact } from "es-toolkit";

import type { MoveDestination, RevisionEffects } from "@/types/spotRevision";

import { getAttentionLabel, URGENCY_LABELS } from "./attention";
import { formatDate } from "./formats";

export const REVISION_TEXT = {
  saveTitle: "Save this change?",
  dateTitle: "Change this photo's date?",
  dateConfirm: "Change date",
  saveConfirm: "Save anyway",
} as const;

/** The sentences of a confirmation that name what an edit does to the spot's level. */
export function describeEffects({
  newBaseline,
  loweredWarning,
  newUrgency,
}: RevisionEffects): string[] {
  return compact([
    loweredWarning &&
      `This ${newUrgency === "moderate" ? "lowers" : "removes"} the ${getAttentionLabel(loweredWarning.attention)} warning of ${formatDate(loweredWarning.takenOn)}. The spot will read “${URGENCY_LABELS[newUrgency]}”.`,
    newBaseline &&
      `The photo of ${formatDate(newBaseline.takenOn)} becomes the baseline, and change from before it stops counting.`,
    newBaseline?.isUsable === false &&
      "That photo is unclear, so the level is Unavailable until you set a clearer baseline.",
  ]);
}

/** One paragraph for the move, and one for each spot whose level or baseline it changes. */
export function describeMove(effects: RevisionEffects, destination: MoveDestination): string[] {
  const sourceText = describeEffects(effects).join(" ");
  const destinationText = describeEffects(destination.effects).join(" ");
  return compact([
    `It goes to “${destination.label}”, with any symptoms logged with it.`,
    sourceText && `In this spot: ${sourceText}`,
    destinationText && `In “${destination.label}”: ${destinationText}`,
  ]);
}
