import type { MetricValues } from "@/types/metric";
import type { PhotoMetrics } from "@/types/photo";
import type { TimelinePhoto } from "@/types/spotViews";

import { isPhotoUsable } from "./usability";

/** A value is null unless it can be trusted. The baseline has no area or color change. */
export function getMetricValues(
  photo: PhotoMetrics,
  baseline: PhotoMetrics,
  longestDiameterMm: number | null,
): MetricValues {
  if (!isPhotoUsable(photo) || !isPhotoUsable(baseline)) {
    return { area: null, color: null, border: null, size: null };
  }
  const { measurement, comparison } = photo;
  return {
    area: comparison?.relativeAreaPct ?? null,
    color: comparison?.colorDeltaE ?? null,
    // The irregularity of a traced contour is that of the user's stroke.
    border: measurement.isTraced ? null : measurement.irregularity,
    size: longestDiameterMm,
  };
}

/** The area change may come from a change of distance. */
export function isAreaUnverified({ comparison }: TimelinePhoto): boolean {
  return comparison !== null && !comparison.isScaleVerified;
}
