import { scaleLinear, scaleTime } from "d3-scale";

import { formatDate, formatMonth } from "@/constants/text/formats";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { getMinimumDomain, type TrendPoint } from "@/lib/rules/trend/trendPoints";
import type { MetricKind } from "@/types/metric";

import { measureTextWidth } from "../layout/textWidth";
import { markup, type Markup } from "../markup";

export const CHART_HEIGHT = 88;
const MARGIN = { top: 8, right: 6, bottom: 18, left: 34 };
const LABEL_OFFSET = 6;
const POINT_RADIUS = 3;
const Y_TICK_COUNT = 3;

export interface TrendSeries {
  kind: MetricKind;
  /** At least two, oldest first. */
  points: TrendPoint[];
  formatTick: (value: number) => string;
}

export function renderTrendChart(series: TrendSeries, width: number): Markup {
  const { kind, points, formatTick } = series;
  const [left, right] = [MARGIN.left, width - MARGIN.right];
  const [first, last] = [points[0], points[points.length - 1]];
  const values = [...getMinimumDomain(points, kind), ...points.map(({ value }) => value)];
  const getX = scaleTime([first.takenAt, last.takenAt], [left, right]);
  const getY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [CHART_HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(Y_TICK_COUNT);

  const gridLines = getY
    .ticks(Y_TICK_COUNT)
    .map(
      (tick) =>
        markup`<path class="grid-line" d="M${left} ${getY(tick)}H${right}"/><text x="${left - LABEL_OFFSET}" y="${getY(tick)}" dy="0.35em" text-anchor="end">${formatTick(tick)}</text>`,
    );
  const dateY = CHART_HEIGHT - LABEL_OFFSET / 2;
  const fullDatesWidth = measureTextWidth(
    formatDate(first.takenOn) + formatDate(last.takenOn),
    "caption",
  );
  const formatAxisDate = fullDatesWidth <= width - left ? formatDate : formatMonth;
  const dateLabels = markup`<text x="${left}" y="${dateY}">${formatAxisDate(first.takenOn)}</text><text x="${width}" y="${dateY}" text-anchor="end">${formatAxisDate(last.takenOn)}</text>`;
  const vertices = points.map(({ takenAt, value }) => markup`${getX(takenAt)},${getY(value)} `);
  const circles = points.map(
    ({ takenAt, value, isUnverified }) =>
      markup`<circle class="${isUnverified ? "hollow" : "solid"}" cx="${getX(takenAt)}" cy="${getY(value)}" r="${POINT_RADIUS}"/>`,
  );
  const description = points
    .map(({ takenOn, value }) => `${formatDate(takenOn)}: ${METRIC_TEXT[kind].formatValue(value)}`)
    .join("; ");

  return markup`<svg class="chart" viewBox="0 0 ${width} ${CHART_HEIGHT}" role="img" aria-label="${DOCUMENT_TEXT.chartTitles[kind]}. ${description}">${gridLines}${dateLabels}<polyline points="${vertices}"/>${circles}</svg>`;
}
