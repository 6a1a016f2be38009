import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import type { Comparison, Measurement } from "@/types/analysis";
import type { Point } from "@/types/geometry";

const TRIANGLE: Point[] = [
  [0.3, 0.6],
  [0.5, 0.3],
  [0.7, 0.6],
];

/** Of a usable photo. */
export function buildMeasurement(fields: Partial<Measurement> = {}): Measurement {
  return {
    contour: TRIANGLE,
    seedPoint: null,
    isTraced: false,
    contourConfidence: 0.9,
    luminance: 140,
    sharpness: 0.8,
    centerOffset: 0,
    areaRatio: 0.06,
    meanLab: [40, 15, 20],
    irregularity: 1.1,
    algorithmVersion: ALGORITHM_VERSION,
    ...fields,
  };
}

/** Of an unchanged, aligned follow-up. */
export function buildComparison(fields: Partial<Comparison> = {}): Comparison {
  return {
    relativeAreaPct: 1,
    colorDeltaE: 1,
    framingRatio: 1,
    comparability: 0.9,
    isScaleVerified: true,
    alignment: { scale: 1, rotationRadians: 0, translation: [0, 0], isMirrored: false },
    hasLocalDarkening: false,
    hasLocalLightening: false,
    hasSpread: false,
    hasShapeChange: false,
    overexposure: "none",
    ...fields,
  };
}
