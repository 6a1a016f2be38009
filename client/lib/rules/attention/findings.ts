import type { LocalFinding } from "@/types/attention";
import type { PhotoMetrics } from "@/types/photo";

type ComparisonMetrics = NonNullable<PhotoMetrics["comparison"]>;

/** The changes that need not move the area or the mean color. Each is at least moderate. */
export function listLocalFindings(comparison: ComparisonMetrics): LocalFinding[] {
  const findings: LocalFinding[] = [];
  if (comparison.hasShapeChange) findings.push("shapeChange");
  if (comparison.hasLocalDarkening) findings.push("localDarkening");
  if (comparison.hasLocalLightening) findings.push("localLightening");
  if (comparison.hasSpread) findings.push("spread");
  return findings;
}
