import { differenceInCalendarDays, isSameDay, isSameYear, parseISO } from "date-fns";
import { daysInYear, monthsInYear } from "date-fns/constants";

import type { CalendarDay } from "@/types/calendarDay";

/** Shown in place of a value that could not be measured. */
export const MISSING_VALUE = "–";

const MONTH_DAY = new Intl.DateTimeFormat(undefined, { month: "short", day: "numeric" });
const MONTH_YEAR = new Intl.DateTimeFormat(undefined, { month: "short", year: "numeric" });
const FULL_DATE = new Intl.DateTimeFormat(undefined, {
  year: "numeric",
  month: "short",
  day: "numeric",
});
const TIME = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const DECIMAL_FORMATS = [0, 1, 2].map(
  (digitCount) =>
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

/** "Jan 8, 2027" */
export function formatDate(date: Date | CalendarDay): string {
  return FULL_DATE.format(convertToDate(date));
}

/** "Jan 8" in the current year, else "Jan 8, 2026" */
export function formatShortDate(date: Date | CalendarDay, now: Date): string {
  const localDate = convertToDate(date);
  return (isSameYear(localDate, now) ? MONTH_DAY : FULL_DATE).format(localDate);
}

/** "Jan 2027" */
export function formatMonth(date: Date | CalendarDay): string {
  return MONTH_YEAR.format(convertToDate(date));
}

/** "7:00 PM" */
export function formatTime(date: Date): string {
  return TIME.format(date);
}

/** "Today, 9:41 AM", else "Jan 8, 2027" */
export function formatPhotoDate(date: Date, now: Date): string {
  return isSameDay(date, now) ? `Today, ${formatTime(date)}` : formatDate(date);
}

/** "1 photo", "3 photos" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatDecimal(count, 0)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** "12 days", "14 months"; null for the same day */
export function formatDuration(earlier: CalendarDay, later: CalendarDay): string | null {
  const dayCount = Math.abs(differenceInCalendarDays(parseISO(later), parseISO(earlier)));
  const monthCount = Math.round((dayCount * monthsInYear) / daysInYear);
  if (monthCount >= 2) return formatCount(monthCount, "month");
  return dayCount === 0 ? null : formatCount(dayCount, "day");
}

/** "Same day", "12 days apart", "14 months apart" */
export function formatInterval(earlier: CalendarDay, later: CalendarDay): string {
  const duration = formatDuration(earlier, later);
  return duration === null ? "Same day" : `${duration} apart`;
}

export function formatDecimal(value: number, digitCount: 0 | 1 | 2): string {
  return DECIMAL_FORMATS[digitCount].format(value);
}

/** Truncates toward zero, so that a displayed value never reaches a threshold that `value` missed. */
export function formatTruncated(value: number, digitCount: 0 | 1 | 2): string {
  return formatDecimal(truncateDecimal(value, digitCount), digitCount);
}

/** "+0.02", "−0.02", and no sign for a value that truncates to zero */
export function formatSignedDecimal(value: number, digitCount: 0 | 1 | 2): string {
  const magnitude = formatTruncated(Math.abs(value), digitCount);
  if (magnitude === formatDecimal(0, digitCount)) return magnitude;
  return `${value > 0 ? "+" : "−"}${magnitude}`;
}

/** "+24%" */
export function formatAreaChange(relativeAreaPct: number | null): string {
  return relativeAreaPct === null ? MISSING_VALUE : `${formatSignedDecimal(relativeAreaPct, 0)}%`;
}

/** "3.1" */
export function formatColorDifference(colorDeltaE: number | null): string {
  return colorDeltaE === null ? MISSING_VALUE : formatTruncated(colorDeltaE, 1);
}

/** "1.08" */
export function formatIrregularity(irregularity: number | null): string {
  return irregularity === null ? MISSING_VALUE : formatTruncated(irregularity, 2);
}

/** "91%" for 0.91 */
export function formatFraction(fraction: number): string {
  return `${formatDecimal(truncateDecimal(fraction, 2) * 100, 0)}%`;
}

/** "4.5 mm" */
export function formatMillimeters(lengthMm: number | null): string {
  return lengthMm === null ? MISSING_VALUE : `${formatTruncated(lengthMm, 1)} mm`;
}

function convertToDate(date: Date | CalendarDay): Date {
  return typeof date === "string" ? parseISO(date) : date;
}

/** Rounds and then steps back, because `Math.trunc(0.29 * 100)` is 28. */
function truncateDecimal(value: number, digitCount: number): number {
  const factor = 10 ** digitCount;
  const stepCount = Math.round(value * factor);
  const hasRoundedUp = Math.abs(stepCount / factor) > Math.abs(value);
  return (hasRoundedUp ? stepCount - Math.sign(value) : stepCount) / factor;
}
