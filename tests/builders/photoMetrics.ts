import type { PhotoMetrics } from "@/types/photo";

type MeasurementOverrides = Partial<PhotoMetrics["measurement"]>;
type ComparisonOverrides = Partial<NonNullable<PhotoMetrics["comparison"]>>;

/** A usable baseline. */
export function buildBaselineMetrics(measurement: MeasurementOverrides = {}): PhotoMetrics {
  return {
    measurement: {
      isTraced: false,
      contourConfidence: 0.9,
      luminance: 140,
      sharpness: 0.8,
      areaRatio: 0.06,
      irregularity: 1.05,
      ...measurement,
    },
    comparison: null,
  };
}

/** A usable, unchanged follow-up with a verified scale. */
export function buildFollowUpMetrics(
  comparison: ComparisonOverrides = {},
  measurement: MeasurementOverrides = {},
): PhotoMetrics {
  return {
    ...buildBaselineMetrics(measurement),
    comparison: {
      relativeAreaPct: 0,
      colorDeltaE: 0,
      comparability: 0.9,
      isScaleVerified: true,
      hasLocalDarkening: false,
      hasLocalLightening: false,
      hasSpread: false,
      hasShapeChange: false,
      overexposure: "none",
      ...comparison,
    },
  };
}
