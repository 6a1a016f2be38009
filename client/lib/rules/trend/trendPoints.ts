import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import type { CalendarDay } from "@/types/calendarDay";
import type { MetricKind } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

const MINIMUM_DOMAINS = { area: [0, 20], color: [0, 10], border: [1, 1.4] };
const SIZE_MARGIN_MM = 1;

export interface TrendPoint {
  takenAt: Date;
  takenOn: CalendarDay;
  value: number;
  isUnverified: boolean;
}

/** Omits the photos that have no value for `kind`. Area and color start from 0 at the baseline. */
export function getTrendPoints(photos: TimelinePhoto[], kind: MetricKind): TrendPoint[] {
  return photos.flatMap((photo) => {
    const { takenAt, takenOn, isBaseline, values } = photo;
    const value = isBaseline && (kind === "area" || kind === "color") ? 0 : values[kind];
    const isUnverified = kind === "area" && isAreaUnverified(photo);
    return value === null ? [] : [{ takenAt, takenOn, value, isUnverified }];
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
