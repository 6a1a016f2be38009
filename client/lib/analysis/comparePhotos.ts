import { clamp } from "es-toolkit";

import type { Comparison, ComparisonInput } from "@/types/analysis";

import { compareImages } from "./comparison/compareImages";
import { getComparability } from "./comparison/getComparability";
import { normalizeIllumination } from "./comparison/normalizeIllumination";
import { getDeltaE } from "./image/lab";
import { runSteps, runStepsAsync, type Steps } from "./steps";

/** Far beyond any two real photos; keeps every result finite. */
const MAX_RATIO = 1e6;

export function comparePhotos(baseline: ComparisonInput, followUp: ComparisonInput): Comparison {
  return runSteps(comparePhotosInSteps(baseline, followUp));
}

export function comparePhotosAsync(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
  signal?: AbortSignal,
): Promise<Comparison> {
  return runStepsAsync(comparePhotosInSteps(baseline, followUp), signal);
}

/** Measures `followUp` against `baseline`, at the baseline's scale and in its light. */
function* comparePhotosInSteps(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
): Steps<Comparison> {
  yield;
  const baselineMeasurement = baseline.measurement;
  const followUpMeasurement = followUp.measurement;
  const { alignment, hasLocalDarkening, hasSpread, illuminationCurves } = compareImages(
    baseline,
    followUp,
  );

  // The scale never comes from the spot's own size, which would erase growth.
  const scale = alignment?.scale ?? getReferenceScale(baseline, followUp);
  const hasContours = baselineMeasurement.areaRatio > 0 && followUpMeasurement.areaRatio > 0;
  const spotAreaRatio = hasContours
    ? getRatio(followUpMeasurement.areaRatio, baselineMeasurement.areaRatio)
    : 1;
  const framingRatio = scale === null ? spotAreaRatio : 1 / scale ** 2;
  const growthRatio = scale === null ? spotAreaRatio : spotAreaRatio / framingRatio;

  return {
    relativeAreaPct: hasContours ? (growthRatio - 1) * 100 : null,
    colorDeltaE: hasContours
      ? getDeltaE(
          baselineMeasurement.meanLab,
          normalizeIllumination(followUpMeasurement.meanLab, illuminationCurves),
        )
      : null,
    framingRatio,
    comparability: getComparability(baselineMeasurement, followUpMeasurement, framingRatio),
    isScaleVerified: scale !== null,
    alignment,
    hasLocalDarkening,
    hasLocalLightening: false,
    hasSpread,
    hasShapeChange: false,
    overexposure: "none",
  };
}

/** The follow-up's frame width in baseline frame widths, if both photos exist and have a reference. */
function getReferenceScale(baseline: ComparisonInput, followUp: ComparisonInput): number | null {
  if (baseline.image === null || followUp.image === null) return null;
  if (baseline.sizeReference === null || followUp.sizeReference === null) return null;
  return getRatio(followUp.sizeReference.frameWidthMm, baseline.sizeReference.frameWidthMm);
}

function getRatio(numerator: number, denominator: number): number {
  return clamp(numerator / denominator, 1 / MAX_RATIO, MAX_RATIO);
}
