import { partition } from "es-toolkit";

import type { Attention, AttentionReason, BorderTrend } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

import { listLocalFindings, MODERATE_AREA_PCT, MODERATE_DELTA_E } from "./findings";
import { getUnusableCauses, isPhotoUsable } from "./usability";

export { MODERATE_AREA_PCT, MODERATE_DELTA_E };
export const ELEVATED_AREA_PCT = 20;
export const ELEVATED_DELTA_E = 10;

export interface AttentionInput {
  /** Its `comparison` is null when it is the baseline. */
  photo: PhotoMetrics;
  baseline: PhotoMetrics;
  borderTrend: BorderTrend;
  /** The free tier left usable photos out of `borderTrend`. */
  isBorderTrendLimited: boolean;
}

export function getPhotoAttention(input: AttentionInput): Attention {
  const { comparison } = input.photo;

  const unavailableReasons = getUnavailableReasons(input);
  if (unavailableReasons.length > 0) {
    return { level: "unavailable", status: "unavailable", reasons: unavailableReasons };
  }
  if (comparison === null) {
    return { level: "unavailable", status: "baselineOnly", reasons: [{ kind: "firstPhoto" }] };
  }

  const reasons = getChangeReasons(input, comparison);
  if (reasons.length === 0) {
    const caveats: AttentionReason[] = input.isBorderTrendLimited
      ? [{ kind: "borderTrendLimited" }]
      : [];
    return comparison.isScaleVerified
      ? { level: "low", status: "low", reasons: [{ kind: "noChange" }, ...caveats] }
      : { level: "low", status: "sizeUnchecked", reasons: [{ kind: "sizeUnchecked" }, ...caveats] };
  }

  const level = reasons.some(isElevatedReason) ? "elevated" : "moderate";
  if (!comparison.isScaleVerified) reasons.push({ kind: "distanceUnchecked" });
  return { level, status: level, reasons };
}

export function isWarning({ level }: Attention): boolean {
  return level === "moderate" || level === "elevated";
}

function getUnavailableReasons({ photo, baseline }: AttentionInput): AttentionReason[] {
  const causes = getUnusableCauses(photo);
  if (photo.comparison === null || isPhotoUsable(baseline)) {
    return causes.map((kind) => ({ kind }));
  }
  // Low comparability with an unusable baseline is not a fault of the follow-up.
  const ownCauses = causes.filter((cause) => cause !== "notComparable");
  return [{ kind: "baselineUnusable" }, ...ownCauses.map((kind) => ({ kind }))];
}

function getChangeReasons(
  { photo, baseline, borderTrend }: AttentionInput,
  comparison: NonNullable<PhotoMetrics["comparison"]>,
): AttentionReason[] {
  const { relativeAreaPct, colorDeltaE } = comparison;
  const reasons: AttentionReason[] = [];
  if (relativeAreaPct !== null && Math.abs(relativeAreaPct) >= MODERATE_AREA_PCT) {
    const isTraced = photo.measurement.isTraced || baseline.measurement.isTraced;
    reasons.push({ kind: "areaChange", relativeAreaPct, isTraced });
  }
  if (colorDeltaE !== null && colorDeltaE >= MODERATE_DELTA_E) {
    reasons.push({ kind: "colorChange", colorDeltaE });
  }
  if (borderTrend === "rising") reasons.push({ kind: "borderRising" });
  reasons.push(...listLocalFindings(comparison).map((kind) => ({ kind })));
  return partition(reasons, isElevatedReason).flat();
}

function isElevatedReason(reason: AttentionReason): boolean {
  if (reason.kind === "areaChange") return Math.abs(reason.relativeAreaPct) >= ELEVATED_AREA_PCT;
  if (reason.kind === "colorChange") return reason.colorDeltaE >= ELEVATED_DELTA_E;
  return reason.kind === "borderRising";
}
