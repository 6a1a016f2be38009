import { compact } from "es-toolkit";

import { formatAreaChange, formatDecimal } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { getMetricValues, isAreaUnverified } from "@/lib/rules/metricValues";
import type { MetricKind } from "@/types/metric";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { createTextBlock, joinBlocks, stackBlocks, type Block } from "../layout/blocks";
import { getColumnWidth, TITLE_GAP } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import { CHART_HEIGHT, renderTrendChart, type TrendPoint, type TrendSeries } from "./trendChart";

const MIN_POINT_COUNT = 2;

const TREND_METRICS: Omit<TrendSeries, "points">[] = [
  { kind: "area", minDomain: [0, 20], formatTick: formatAreaChange },
  { kind: "color", minDomain: [0, 10], formatTick: (value) => formatDecimal(value, 0) },
  { kind: "border", minDomain: [1, 1.4], formatTick: (value) => formatDecimal(value, 1) },
  { kind: "size", minDomain: [0, 4], formatTick: (value) => formatDecimal(value, 0) },
];

/** Has no rows for a spot with fewer than two photos. */
export function createTrends(detail: SpotDetail): Section {
  const rows = detail.photoCount < MIN_POINT_COUNT ? [] : [createCharts(detail)];
  return addSectionTitle(DOCUMENT_TEXT.trends, createPlainSection(rows));
}

function createCharts({ trendPhotos, assessment }: SpotDetail): Block {
  const allSeries = TREND_METRICS.map((metric) => ({
    ...metric,
    points: getPoints(trendPhotos, metric.kind),
  })).filter(({ points }) => points.length >= MIN_POINT_COUNT);
  if (allSeries.length === 0 || assessment === null) {
    return createTextBlock(DOCUMENT_TEXT.trendsUnavailable, "body");
  }

  const width = getColumnWidth(allSeries.length);
  const charts = allSeries.map((series) =>
    stackBlocks([
      createTextBlock(DOCUMENT_TEXT.chartTitles[series.kind], "strong", width),
      { content: renderTrendChart(series, width), height: CHART_HEIGHT },
    ]),
  );
  const hasHollowPoint = allSeries.some(({ points }) => points.some(({ isHollow }) => isHollow));
  const explanation = compact([
    DOCUMENT_TEXT.formatBorderTrend(assessment.borderTrend),
    hasHollowPoint && DOCUMENT_TEXT.hollowPointExplanation,
  ]).join(" ");
  return stackBlocks(
    [joinBlocks("charts", charts), createTextBlock(explanation, "caption")],
    TITLE_GAP,
  );
}

function getPoints(photos: TimelinePhoto[], kind: MetricKind): TrendPoint[] {
  return photos.flatMap((photo) => {
    const value = getMetricValues(photo)[kind];
    const isHollow = kind === "area" && isAreaUnverified(photo);
    return value === null ? [] : [{ takenAt: photo.takenAt, value, isHollow }];
  });
}
