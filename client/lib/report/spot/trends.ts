import { compact } from "es-toolkit";

import { formatAreaChange, formatDecimal } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { getTrendPoints } from "@/lib/rules/trend/trendPoints";
import type { SpotDetail } from "@/types/spotViews";

import { type Block, createTextBlock, joinBlocks, stackBlocks } from "../layout/blocks";
import { getColumnWidth, TITLE_GAP } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import { CHART_HEIGHT, renderTrendChart, type TrendSeries } from "./trendChart";

const MIN_POINT_COUNT = 2;

const TREND_METRICS: Omit<TrendSeries, "points">[] = [
  { kind: "area", formatTick: formatAreaChange },
  { kind: "color", formatTick: (value) => formatDecimal(value, 0) },
  { kind: "border", formatTick: (value) => formatDecimal(value, 1) },
  { kind: "size", formatTick: (value) => formatDecimal(value, 1) },
];

/** The trend of a card, in one sentence. Null unless it covers more than a pair of photos. */
export function formatTrendSummary({ trendPhotos, assessment }: SpotDetail): string | null {
  if (assessment === null || trendPhotos.length <= MIN_POINT_COUNT) return null;
  const areaPoints = getTrendPoints(trendPhotos, "area");
  const areaValues = areaPoints.map(({ value }) => value);
  return DOCUMENT_TEXT.formatTrendSummary({
    photoCount: trendPhotos.length,
    minAreaPct: Math.min(...areaValues),
    maxAreaPct: Math.max(...areaValues),
    isAreaUnverified: areaPoints.some(({ isUnverified }) => isUnverified),
    borderTrend: assessment.borderTrend,
  });
}

/** Has no rows for a spot with fewer than two photos. */
export function createTrends(detail: SpotDetail): Section {
  const rows = detail.photoCount < MIN_POINT_COUNT ? [] : [createCharts(detail)];
  return addSectionTitle(DOCUMENT_TEXT.trends, createPlainSection(rows));
}

function createCharts({ trendPhotos, photoCount, assessment }: SpotDetail): Block {
  const allSeries = TREND_METRICS.map((metric) => ({
    ...metric,
    points: getTrendPoints(trendPhotos, metric.kind),
  })).filter(({ points }) => points.length >= MIN_POINT_COUNT);
  if (allSeries.length === 0 || assessment === null) {
    return createTextBlock(DOCUMENT_TEXT.trendsUnavailable, "body");
  }

  const width = getColumnWidth(allSeries.length);
  const charts = allSeries.map((series) =>
    stackBlocks([
      createTextBlock(DOCUMENT_TEXT.chartTitles[series.kind], "smallStrong", width),
      { content: renderTrendChart(series, width), height: CHART_HEIGHT },
    ]),
  );
  const hasHollowPoint = allSeries.some(({ points }) =>
    points.some(({ isUnverified }) => isUnverified),
  );
  const explanation = compact([
    trendPhotos.length < photoCount &&
      DOCUMENT_TEXT.formatChartedPhotos(trendPhotos.length, photoCount),
    assessment.borderTrend !== "insufficient" &&
      DOCUMENT_TEXT.formatBorderTrend(assessment.borderTrend),
    hasHollowPoint && DOCUMENT_TEXT.hollowPointExplanation,
  ]).join(" ");
  return stackBlocks(
    [joinBlocks("charts", charts), explanation !== "" && createTextBlock(explanation, "caption")],
    TITLE_GAP,
  );
}
