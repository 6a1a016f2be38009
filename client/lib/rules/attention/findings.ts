import type { LocalFinding } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

export const MODERATE_AREA_PCT = 10;
export const MODERATE_DELTA_E = 5;

type ComparisonMetrics = NonNullable<PhotoMetrics["comparison"]>;

/** Whether `comparison` alone makes a photo at least moderate. */
export function hasMeasuredChange(comparison: ComparisonMetrics): boolean {
  return (
    Math.abs(comparison.relativeAreaPct ?? 0) >= MODERATE_AREA_PCT ||
    (comparison.colorDeltaE ?? 0) >= MODERATE_DELTA_E ||
    listLocalFindings(comparison).length > 0
  );
}

/** The changes that need not move the area or the mean color. Each is at least moderate. */
export function listLocalFindings(comparison: ComparisonMetrics): LocalFinding[] {
  const findings: LocalFinding[] = [];
  if (comparison.hasShapeChange) findings.push("shapeChange");
  if (comparison.hasLocalDarkening) findings.push("localDarkening");
  if (comparison.hasLocalLightening) findings.push("localLightening");
  if (comparison.hasSpread) findings.push("spread");
  return findings;
}
