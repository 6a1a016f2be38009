import { daysInYear, millisecondsInDay, monthsInYear } from "date-fns/constants";
import { meanBy, sumBy } from "es-toolkit";

import type { BorderTrend } from "@/types/attention";

const MIN_SAMPLE_COUNT = 3;
const SLOPE_THRESHOLD_PER_MONTH = 0.05;
/** A shorter span counts as this long, so that noise between quick retakes is not a trend. */
const MIN_SPAN_MONTHS = 2;
const MILLISECONDS_PER_MONTH = (millisecondsInDay * daysInYear) / monthsInYear;

export interface BorderSample {
  takenAt: Date;
  irregularity: number;
}

/** Classifies the least-squares slope of irregularity over time.  */
export function getBorderTrend(samples: BorderSample[]): BorderTrend {
  if (samples.length < MIN_SAMPLE_COUNT) return "insufficient";

  const startTime = samples[0].takenAt.getTime();
  const points = samples.map(({ takenAt, irregularity }) => ({
    x: (takenAt.getTime() - startTime) / MILLISECONDS_PER_MONTH,
    y: irregularity,
  }));
  const months = points.map(({ x }) => x);
  const spanMonths = Math.max(...months) - Math.min(...months);
  if (spanMonths === 0) return "stable";

  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const fittedSlope =
    sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(points, ({ x }) => (x - meanX) ** 2);
  const slope = (fittedSlope * spanMonths) / Math.max(spanMonths, MIN_SPAN_MONTHS);

  if (slope > SLOPE_THRESHOLD_PER_MONTH) return "rising";
  if (slope < -SLOPE_THRESHOLD_PER_MONTH) return "falling";
  return "stable";
}
