import type { MetricKind } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

import { getMetricValues, isAreaUnverified } from "./metricValues";

const MINIMUM_DOMAINS = { area: [0, 20], color: [0, 10], border: [1, 1.4] };
const SIZE_MARGIN_MM = 1;

export interface TrendPoint {
  takenAt: Date;
  value: number;
  isUnverified: boolean;
}

/** Omits the photos that have no value for `kind`. */
export function getTrendPoints(photos: TimelinePhoto[], kind: MetricKind): TrendPoint[] {
  return photos.flatMap((photo) => {
    const value = getMetricValues(photo)[kind];
    const isUnverified = kind === "area" && isAreaUnverified(photo);
    return value === null ? [] : [{ takenAt: photo.takenAt, value, isUnverified }];
  });
}

/** The values that an axis always spans, so that measurement noise does not look like change. */
export function getMinimumDomain(points: TrendPoint[], kind: MetricKind): number[] {
  if (kind !== "size") return MINIMUM_DOMAINS[kind];
  const sizesMm = points.map(({ value }) => value);
  return [
    Math.max(Math.round(Math.min(...sizesMm) - SIZE_MARGIN_MM), 0),
    Math.round(Math.max(...sizesMm) + SIZE_MARGIN_MM),
  ];
}
