import { compact } from "es-toolkit";

import { BORDER_TREND_LABELS } from "@/constants/text/attention";
import { formatAreaChange, formatDecimal } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { createTextBlock, joinBlocks, stackBlocks, type Block } from "../layout/blocks";
import { getColumnWidth, TITLE_GAP } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import { CHART_HEIGHT, renderTrendChart, type TrendPoint, type TrendSeries } from "./trendChart";

const MIN_POINT_COUNT = 2;

interface TrendMetric extends Omit<TrendSeries, "points"> {
  getValue: (photo: TimelinePhoto) => number | null;
  dependsOnDistance?: boolean;
}

const TREND_METRICS: TrendMetric[] = [
  {
    title: DOCUMENT_TEXT.areaChart,
    minDomain: [0, 20],
    getValue: ({ comparison }) => (comparison === null ? 0 : comparison.relativeAreaPct),
    formatValue: formatAreaChange,
    dependsOnDistance: true,
  },
  {
    title: DOCUMENT_TEXT.colorChart,
    minDomain: [0, 10],
    getValue: ({ comparison }) => (comparison === null ? 0 : comparison.colorDeltaE),
    formatValue: (value) => formatDecimal(value, 0),
  },
  {
    title: DOCUMENT_TEXT.borderChart,
    minDomain: [1, 1.4],
    // A traced contour's irregularity reflects the finger, so the border trend omits it too.
    getValue: ({ measurement }) => (measurement.isTraced ? null : measurement.irregularity),
    formatValue: (value) => formatDecimal(value, 1),
  },
  {
    title: DOCUMENT_TEXT.sizeChart,
    minDomain: [0, 6],
    getValue: ({ longestDiameterMm }) => longestDiameterMm,
    formatValue: (value) => formatDecimal(value, 0),
  },
];

/** Has no rows for a spot with fewer than two photos. */
export function createTrends(detail: SpotDetail): Section {
  const rows = detail.photoCount < MIN_POINT_COUNT ? [] : [createCharts(detail)];
  return addSectionTitle(DOCUMENT_TEXT.trends, createPlainSection(rows));
}

function createCharts({ trendPhotos, assessment }: SpotDetail): Block {
  const allSeries = TREND_METRICS.map((metric) => ({
    ...metric,
    points: getPoints(trendPhotos, metric),
  })).filter(({ points }) => points.length >= MIN_POINT_COUNT);
  if (allSeries.length === 0 || assessment === null) {
    return createTextBlock(DOCUMENT_TEXT.trendsUnavailable, "body");
  }

  const width = getColumnWidth(allSeries.length);
  const charts = allSeries.map((series) =>
    stackBlocks([
      createTextBlock(series.title, "strong", width),
      { content: renderTrendChart(series, width), height: CHART_HEIGHT },
    ]),
  );
  const hasHollowPoint = allSeries.some(({ points }) => points.some(({ isHollow }) => isHollow));
  const explanation = compact([
    DOCUMENT_TEXT.formatBorderTrend(BORDER_TREND_LABELS[assessment.borderTrend]),
    hasHollowPoint && DOCUMENT_TEXT.hollowPointExplanation,
  ]).join(" ");
  return stackBlocks(
    [joinBlocks("charts", charts), createTextBlock(explanation, "caption")],
    TITLE_GAP,
  );
}

function getPoints(photos: TimelinePhoto[], metric: TrendMetric): TrendPoint[] {
  return photos.flatMap((photo) => {
    const value = metric.getValue(photo);
    const isHollow =
      metric.dependsOnDistance === true && photo.comparison?.isScaleVerified === false;
    return value === null ? [] : [{ takenAt: photo.takenAt, value, isHollow }];
  });
}
