import { addDays, differenceInCalendarDays, lightFormat, parseISO } from "date-fns";

import type { CalendarDay } from "@/types/calendarDay";

/** The day of `date` in the current time zone. */
export function getCalendarDay(date: Date): CalendarDay {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Moves `date` to `day` in the current time zone, and keeps its time of day. */
export function setCalendarDay(date: Date, day: CalendarDay): Date {
  return addDays(date, differenceInCalendarDays(parseISO(day), date));
}
