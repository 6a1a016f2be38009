import {
  addMonths,
  addWeeks,
  compareAsc,
  differenceInCalendarMonths,
  getTime,
  min,
} from "date-fns";
import { range, uniqBy } from "es-toolkit";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { ScheduledReminder } from "@/types/services";

import { type ReminderTime, setReminderTime } from "./reminders";

const REMINDER_ID_PREFIX = "due-";
/** iOS keeps at most this many pending notifications. */
const MAX_REMINDER_COUNT = 64;
const MONTHLY_REPEAT_COUNT = 12;

/**
 * The future notifications for items that are due at `dueDates`, soonest first and at most one a
 * day: on each due date, a week after it, and monthly for all items together. The monthly ones
 * count from the earliest due date, so that a later call does not move them.
 */
export function buildReminderSchedule(
  dueDates: Date[],
  time: ReminderTime,
  now: Date,
): ScheduledReminder[] {
  if (dueDates.length === 0) return [];
  const weekRepeats = dueDates.map((dueAt) => addWeeks(dueAt, 1));
  const itemTimes = listFutureTimes([...dueDates, ...weekRepeats], time, now);
  const monthlyTimes = listFutureTimes(listMonthlyDays(min(weekRepeats), now), time, now);

  // The monthly repeats have reserved slots, because they must outlast a long list of due dates.
  const selectedTimes = [
    ...itemTimes.slice(0, MAX_REMINDER_COUNT - MONTHLY_REPEAT_COUNT),
    ...monthlyTimes.slice(0, MONTHLY_REPEAT_COUNT),
  ];
  return listFutureTimes(selectedTimes, time, now).map((fireAt) => ({
    id: `${REMINDER_ID_PREFIX}${getCalendarDay(fireAt)}`,
    fireAt,
  }));
}

/** Version 1 scheduled one notification for each spot, under its id. Null for any later one. */
export function getLegacySpotId(reminderId: string): string | null {
  return reminderId.startsWith(REMINDER_ID_PREFIX) ? null : reminderId;
}

/** Has one more than `MONTHLY_REPEAT_COUNT`, because the day in the month of `now` may be past. */
function listMonthlyDays(anchorDay: Date, now: Date): Date[] {
  const firstOffset = Math.max(1, differenceInCalendarMonths(now, anchorDay));
  const offsets = range(firstOffset, firstOffset + MONTHLY_REPEAT_COUNT + 1);
  return offsets.map((offset) => addMonths(anchorDay, offset));
}

/** `time` on each distinct day of `days` on which it is after `now`, in ascending order. */
function listFutureTimes(days: Date[], time: ReminderTime, now: Date): Date[] {
  const times = days.map((day) => setReminderTime(day, time)).filter((fireAt) => fireAt > now);
  return uniqBy(times, getTime).sort(compareAsc);
}
