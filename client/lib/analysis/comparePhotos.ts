import type { Comparison, ComparisonInput } from "@/types/analysis";

import { getComparability } from "./comparison/getComparability";

/** Measures `followUp` against `baseline`. */
export function comparePhotos(baseline: ComparisonInput, followUp: ComparisonInput): Comparison {
  const before = baseline.measurement;
  const after = followUp.measurement;
  const hasImages = baseline.image !== null && followUp.image !== null;
  const hasContours = before.areaRatio > 0 && after.areaRatio > 0;
  const scale = hasImages ? getReferenceScale(baseline, followUp) : null;
  const blobRatio = hasContours ? after.areaRatio / before.areaRatio : 1;
  const framingRatio = scale === null ? blobRatio : 1 / scale ** 2;
  return {
    relativeAreaPct: hasContours ? (blobRatio * (scale ?? 1) ** 2 - 1) * 100 : null,
    colorDeltaE: hasContours
      ? Math.hypot(...after.meanLab.map((value, index) => value - before.meanLab[index]))
      : null,
    framingRatio,
    comparability: getComparability(before, after, framingRatio),
    isScaleVerified: scale !== null,
    alignment: null,
    hasLocalDarkening: false,
    hasSpread: false,
  };
}

function getReferenceScale(baseline: ComparisonInput, followUp: ComparisonInput): number | null {
  if (baseline.sizeReference === null || followUp.sizeReference === null) return null;
  return followUp.sizeReference.frameWidthMm / baseline.sizeReference.frameWidthMm;
}
