import type { Measurement } from "@/types/analysis";
import type { SpotDetail } from "@/types/spotViews";

import { isPhotoUsable } from "./usability";

export type BaselineOfferCause = "olderPhoto" | "unusable" | "fileMissing";

/** Why an unsaved photo is offered as its spot's new baseline; null when it is not. */
export function getBaselineOfferCause(
  { baseline, baselineProblem }: Pick<SpotDetail, "baseline" | "baselineProblem">,
  { takenAt, measurement }: { takenAt: Date; measurement: Measurement },
): BaselineOfferCause | null {
  if (baseline === null) return null;
  if (takenAt < baseline.takenAt) return "olderPhoto";
  return isPhotoUsable({ measurement, comparison: null }) ? baselineProblem : null;
}
