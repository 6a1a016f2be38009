import { clamp, round } from "es-toolkit";

import { getCenterOffset, getPolygonArea } from "@/lib/geometry/polygon";
import type { Comparison, ComparisonInput, Measurement } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { compareImages } from "./comparison/compareImages";
import { getComparability } from "./comparison/getComparability";
import { runSteps, runStepsAsync, type Steps } from "./steps";

/** Far beyond any two real photos; keeps every result finite. */
const MAX_RATIO = 1e6;
/** A tenth of a pixel of the 1024 px photo. */
const DECIMAL_COUNT = 4;

export interface FollowUpAnalysis {
  /** The follow-up's, with the contour that `comparison.relativeAreaPct` measures. */
  measurement: Measurement;
  comparison: Comparison;
}

/** Measures `followUp` against `baseline`, at the baseline's scale, edge and light. */
export function* analyzeFollowUpInSteps(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
): Steps<FollowUpAnalysis> {
  const { alignment, displacedContour, colorDeltaE, findings, overexposure } = yield* compareImages(
    baseline,
    followUp,
  );
  const measurement =
    displacedContour === null
      ? followUp.measurement
      : replaceContour(followUp.measurement, displacedContour);

  // The scale never comes from the spot's own size, which would erase growth.
  const scale = alignment?.scale ?? getReferenceScale(baseline, followUp);
  const hasContours = baseline.measurement.areaRatio > 0 && measurement.areaRatio > 0;
  const spotAreaRatio = hasContours
    ? getRatio(measurement.areaRatio, baseline.measurement.areaRatio)
    : 1;
  const framingRatio = scale === null ? spotAreaRatio : 1 / scale ** 2;
  const growthRatio = scale === null ? spotAreaRatio : spotAreaRatio / framingRatio;
  const isMeasurable = hasContours && colorDeltaE !== null;

  return {
    measurement,
    comparison: {
      relativeAreaPct: isMeasurable ? (growthRatio - 1) * 100 : null,
      colorDeltaE: isMeasurable ? colorDeltaE : null,
      framingRatio,
      comparability: getComparability(baseline.measurement, measurement, framingRatio),
      isScaleVerified: scale !== null,
      alignment,
      ...findings,
      overexposure,
    },
  };
}

/** Blocks the thread, so it is for scripts and tests. */
export function comparePhotos(baseline: ComparisonInput, followUp: ComparisonInput): Comparison {
  return runSteps(analyzeFollowUpInSteps(baseline, followUp)).comparison;
}

export async function comparePhotosAsync(
  baseline: ComparisonInput,
  followUp: ComparisonInput,
  signal?: AbortSignal,
): Promise<Comparison> {
  const { comparison } = await runStepsAsync(analyzeFollowUpInSteps(baseline, followUp), signal);
  return comparison;
}

/** `irregularity` stays that of the detected contour, so the border trend does not depend on the baseline. */
function replaceContour(measurement: Measurement, points: Point[]): Measurement {
  const contour = points.map(
    (point) => point.map((value) => round(clamp(value, 0, 1), DECIMAL_COUNT)) as Point,
  );
  return {
    ...measurement,
    contour,
    centerOffset: getCenterOffset(contour),
    areaRatio: Math.min(1, getPolygonArea(contour)),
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
