import { addMonths, parseISO, set } from "date-fns";
import { maxBy } from "es-toolkit";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { CalendarDay } from "@/types/calendarDay";
import type { Photo } from "@/types/photo";
import type { ScheduledReminder } from "@/types/services";
import type { Spot } from "@/types/spot";

/** iOS keeps at most this many pending notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 64;

/**
 * The day from which a spot's reminder counts: its newest photo that is not dated after the clock,
 * or today if all are. Null for no `photos`.
 */
export function getReminderStartDay(
  photos: Pick<Photo, "takenAt" | "takenOn">[],
  now: Date,
): CalendarDay | null {
  if (photos.length === 0) return null;
  const pastPhotos = photos.filter(({ takenAt }) => takenAt <= now);
  return maxBy(pastPhotos, ({ takenAt }) => takenAt.getTime())?.takenOn ?? getCalendarDay(now);
}

/** The result is in local time, and falls on the month's last day when the month is shorter. */
export function getNextReminderAt(
  spot: Pick<Spot, "status" | "reminderMonths">,
  startDay: CalendarDay | null,
  reminderHour: number,
): Date | null {
  if (
    !SPOT_STATUS_RULES[spot.status].hasReminder ||
    spot.reminderMonths === 0 ||
    startDay === null
  ) {
    return null;
  }
  const reminderDay = addMonths(parseISO(startDay), spot.reminderMonths);
  return set(reminderDay, { hours: reminderHour, minutes: 0, seconds: 0, milliseconds: 0 });
}

export function isReminderOverdue(nextReminderAt: Date | null, now: Date): boolean {
  return nextReminderAt !== null && nextReminderAt <= now;
}

/** Returns the soonest future reminders that the system can hold. */
export function selectSchedulableReminders(
  reminders: ScheduledReminder[],
  now: Date,
): ScheduledReminder[] {
  return reminders
    .filter(({ fireAt }) => !isReminderOverdue(fireAt, now))
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}
