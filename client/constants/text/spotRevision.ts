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

/** Names the effects on the spot that a photo leaves, and on the one that receives it. */
export function describeMove(effects: RevisionEffects, destination: MoveDestination): string[] {
  const sourceSentences = describeEffects(effects);
  const destinationSentences = describeEffects(destination.effects);
  return [
    `It goes to “${destination.label}”, with any symptoms logged with it.`,
    ...(sourceSentences.length > 0 ? ["In this spot:", ...sourceSentences] : []),
    ...(destinationSentences.length > 0
      ? [`In “${destination.label}”:`, ...destinationSentences]
      : []),
  ];
}
