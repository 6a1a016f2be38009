import { daysInYear, millisecondsInDay, monthsInYear } from "date-fns/constants";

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

function classifySlope(fittedSlope: number, spanMonths: number): BorderTrend {
  if (spanMonths === 0) return "stable";
  const slope = (fittedSlope * spanMonths) / Math.max(spanMonths, MIN_SPAN_MONTHS);
  if (slope > SLOPE_THRESHOLD_PER_MONTH) return "rising";
  return slope < -SLOPE_THRESHOLD_PER_MONTH ? "falling" : "stable";
}

/** For each sample, the least-squares trend of irregularity over the samples up to it. */
export function listBorderTrends(samples: BorderSample[]): BorderTrend[] {
  const sums = { x: 0, y: 0, xx: 0, xy: 0 };
  let minX = 0;
  let maxX = 0;
  return samples.map(({ takenAt, irregularity: y }, index) => {
    const x = (takenAt.getTime() - samples[0].takenAt.getTime()) / MILLISECONDS_PER_MONTH;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    const count = index + 1;
    if (count < MIN_SAMPLE_COUNT) return "insufficient";
    const slope = (count * sums.xy - sums.x * sums.y) / (count * sums.xx - sums.x ** 2);
    return classifySlope(slope, maxX - minX);
  });
}

export function getBorderTrend(samples: BorderSample[]): BorderTrend {
  return listBorderTrends(samples).at(-1) ?? "insufficient";
}
