import { z } from "zod";

/** A local date as `yyyy-MM-dd`. Unlike a `Date`, it does not change with the time zone. */
export const calendarDaySchema = z.iso.date();
export type CalendarDay = z.infer<typeof calendarDaySchema>;
