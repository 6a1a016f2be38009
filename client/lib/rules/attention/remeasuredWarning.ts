import type { Spot } from "@/types/spot";
import type { RevisionEffects } from "@/types/spotRevision";

type RemeasuredWarning = Spot["remeasuredWarning"];

/**
 * The strongest warning that remeasuring has lowered so far, after one more photo had `effects`.
 * It is dropped when a later photo's remeasurement brings that level back.
 */
export function getRemeasuredWarning(
  previous: RemeasuredWarning,
  { loweredWarning, newUrgency }: Pick<RevisionEffects, "loweredWarning" | "newUrgency">,
): RemeasuredWarning {
  if (newUrgency === "elevated" || newUrgency === previous?.level) return null;
  if (loweredWarning === null || previous?.level === "elevated") return previous;
  const level = loweredWarning.attention.level === "elevated" ? "elevated" : "moderate";
  return { level, takenOn: loweredWarning.takenOn };
}
