import type { Measurement } from "@/types/analysis";
import type { SpotDetail } from "@/types/spotViews";

import { isUsableAsBaseline } from "./baselineCandidate";

export interface BaselineOffer {
  cause: "olderPhoto" | "unusable" | "fileMissing";
  isAcceptedByDefault: boolean;
}

interface OfferedPhoto {
  takenAt: Date;
  /** Such a photo follows every stored photo, whatever `takenAt` is. */
  isDateFromClock: boolean;
  measurement: Measurement;
}

/** Whether an unsaved photo is offered as its spot's new baseline; null when it is not. */
export function getBaselineOffer(
  { spot, baseline, baselineDefect }: Pick<SpotDetail, "spot" | "baseline" | "baselineDefect">,
  { takenAt, isDateFromClock, measurement }: OfferedPhoto,
): BaselineOffer | null {
  if (baseline === null) return null;
  const isUsable = isUsableAsBaseline({ measurement, isFileMissing: false });
  if (!isDateFromClock && takenAt < baseline.takenAt) {
    return { cause: "olderPhoto", isAcceptedByDefault: isUsable && !spot.isBaselineChosen };
  }
  return isUsable && baselineDefect !== null
    ? { cause: baselineDefect, isAcceptedByDefault: false }
    : null;
}
