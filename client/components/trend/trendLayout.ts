import { scaleLinear, scaleTime } from "d3-scale";

import { getMinimumDomain, type TrendPoint } from "@/lib/rules/trend/trendPoints";
import type { MetricKind } from "@/types/metric";

const VALUE_TICK_COUNT = 3;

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

/** `points` must be oldest first and not empty. x is proportional to time. */
export function getTrendLayout(
  points: TrendPoint[],
  kind: MetricKind,
  bounds: PlotBounds,
): TrendLayout {
  const pointValues = points.map(({ value }) => value);
  const minimumDomain = getMinimumDomain(points, kind);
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
