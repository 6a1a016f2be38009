import { differenceInCalendarDays, isSameDay, isSameYear } from "date-fns";
import { daysInYear, monthsInYear } from "date-fns/constants";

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
export function formatDate(date: Date): string {
  return FULL_DATE.format(date);
}

/** "Jan 8" in the current year, else "Jan 8, 2026" */
export function formatShortDate(date: Date, now: Date): string {
  return isSameYear(date, now) ? MONTH_DAY.format(date) : FULL_DATE.format(date);
}

/** "Jan 2027" */
export function formatMonth(date: Date): string {
  return MONTH_YEAR.format(date);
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

/** "Same day", "12 days apart", "14 months apart" */
export function formatInterval(earlier: Date, later: Date): string {
  const dayCount = differenceInCalendarDays(later, earlier);
  const monthCount = Math.round((dayCount * monthsInYear) / daysInYear);
  if (monthCount >= 2) return `${formatCount(monthCount, "month")} apart`;
  return dayCount === 0 ? "Same day" : `${formatCount(dayCount, "day")} apart`;
}

export function formatDecimal(value: number, digitCount: 0 | 1 | 2): string {
  return DECIMAL_FORMATS[digitCount].format(value);
}

/** "+0.02", "−0.02", and no sign for a value that rounds to zero */
export function formatSignedDecimal(value: number, digitCount: 0 | 1 | 2): string {
  const magnitude = formatDecimal(Math.abs(value), digitCount);
  if (magnitude === formatDecimal(0, digitCount)) return magnitude;
  return `${value > 0 ? "+" : "−"}${magnitude}`;
}

/** "+24%" */
export function formatAreaChange(relativeAreaPct: number | null): string {
  return relativeAreaPct === null ? MISSING_VALUE : `${formatSignedDecimal(relativeAreaPct, 0)}%`;
}

/** "3.1" */
export function formatColorDifference(colorDeltaE: number | null): string {
  return colorDeltaE === null ? MISSING_VALUE : formatDecimal(colorDeltaE, 1);
}

/** "1.08" */
export function formatIrregularity(irregularity: number | null): string {
  return irregularity === null ? MISSING_VALUE : formatDecimal(irregularity, 2);
}

/** "91%" for 0.91 */
export function formatFraction(fraction: number): string {
  return `${formatDecimal(fraction * 100, 0)}%`;
}

/** "4.5 mm" */
export function formatMillimeters(lengthMm: number | null): string {
  return lengthMm === null ? MISSING_VALUE : `${formatDecimal(lengthMm, 1)} mm`;
}
