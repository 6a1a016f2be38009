import { scaleLinear, scaleTime } from "d3-scale";

import { getMetricValues, isAreaUnverified } from "@/lib/rules/metricValues";
import type { MetricKind } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

const VALUE_TICK_COUNT = 3;

/** An axis always spans these values, so that measurement noise does not look like a large change. */
const MINIMUM_DOMAINS = { area: [0, 20], color: [0, 10], border: [1, 1.4] };
const SIZE_MARGIN_MM = 1;

export interface TrendPoint {
  takenAt: Date;
  value: number;
  isUnverified: boolean;
}

export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TrendLayout {
  points: (TrendPoint & { x: number; y: number })[];
  valueTicks: { value: number; y: number }[];
  /** The y to which the area under the line is filled. */
  originY: number;
}

/** Omits the photos that have no value for `kind`. */
export function getTrendPoints(photos: TimelinePhoto[], kind: MetricKind): TrendPoint[] {
  return photos.flatMap((photo) => {
    const value = getMetricValues(photo)[kind];
    const isUnverified = kind === "area" && isAreaUnverified(photo);
    return value === null ? [] : [{ takenAt: photo.takenAt, value, isUnverified }];
  });
}

/** `points` must be oldest first and not empty. x is proportional to time. */
export function getTrendLayout(
  points: TrendPoint[],
  kind: MetricKind,
  bounds: PlotBounds,
): TrendLayout {
  const pointValues = points.map(({ value }) => value);
  const minimumDomain = kind === "size" ? getSizeDomain(pointValues) : MINIMUM_DOMAINS[kind];
  const values = [...minimumDomain, ...pointValues];
  const getX = scaleTime()
    .domain([points[0].takenAt, points[points.length - 1].takenAt])
    .range([bounds.left, bounds.right]);
  const getY = scaleLinear()
    .domain([Math.min(...values), Math.max(...values)])
    .range([bounds.bottom, bounds.top]);

  return {
    points: points.map((point) => ({ ...point, x: getX(point.takenAt), y: getY(point.value) })),
    valueTicks: getY.ticks(VALUE_TICK_COUNT).map((value) => ({ value, y: getY(value) })),
    originY: getY(minimumDomain[0]),
  };
}

function getSizeDomain(sizesMm: number[]): number[] {
  return [
    Math.max(Math.round(Math.min(...sizesMm) - SIZE_MARGIN_MM), 0),
    Math.round(Math.max(...sizesMm) + SIZE_MARGIN_MM),
  ];
}
