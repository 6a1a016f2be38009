import { uniq } from "es-toolkit";

import { getUnusableCauses } from "@/lib/rules/attention/usability";
import type { CaptureHint } from "@/types/analysis";
import type { AttentionReason } from "@/types/attention";
import type { PhotoMetrics, QualityProblem } from "@/types/photo";

/**
 * Every problem of the photo itself, whatever its level and its position in the series, except those
 * that `shownReasons` already name. `hints` come from `getQualityHints`.
 */
export function listQualityProblems(
  { measurement }: PhotoMetrics,
  hints: CaptureHint[],
  shownReasons: AttentionReason[],
): QualityProblem[] {
  const problems = uniq<QualityProblem>([
    ...getUnusableCauses({ measurement, comparison: null }),
    ...hints.map((hint) => (hint === "holdStill" ? "blurred" : hint)),
  ]);
  return problems.filter((problem) => !shownReasons.some(({ kind }) => kind === problem));
}
