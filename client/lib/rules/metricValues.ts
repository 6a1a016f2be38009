import type { MetricValues } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

import { isPhotoUsable } from "./usability";

/** A value is null unless it can be trusted. The baseline's area and color changes are 0. */
export function getMetricValues(photo: TimelinePhoto): MetricValues {
  const { measurement, comparison, attention, longestDiameterMm } = photo;
  if (!isPhotoUsable(photo) || attention?.level === "unavailable") {
    return { area: null, color: null, border: null, size: null };
  }
  return {
    area: comparison === null ? 0 : comparison.relativeAreaPct,
    color: comparison === null ? 0 : comparison.colorDeltaE,
    border: measurement.irregularity,
    size: longestDiameterMm,
  };
}

/** The area change may come from a change of distance. */
export function isAreaUnverified({ comparison }: TimelinePhoto): boolean {
  return comparison !== null && !comparison.isScaleVerified;
}
