import { addMonths, max, parseISO, set } from "date-fns";
import { maxBy } from "es-toolkit";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { CalendarDay } from "@/types/calendarDay";
import type { Photo } from "@/types/photo";
import type { Settings } from "@/types/settings";
import type { Spot } from "@/types/spot";

const SELF_CHECK_POSTPONEMENT_MONTHS = 1;

/** A spot, or a zone, which has no `status`. */
export type ReminderItem = Pick<Spot, "reminderMonths" | "selfCheckedAt"> &
  Partial<Pick<Spot, "status">>;

export type ReminderTime = Pick<Settings, "reminderHour" | "reminderMinute">;

/**
 * The day from which an item's reminder counts: its newest photo that is not dated after the clock,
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

/**
 * `reminderMonths` after `startDay`, and no sooner than a month after `selfCheckedAt`, unless that
 * is after `now`. The result is in local time, and on the last day of a month that is too short.
 */
export function getDueAt(
  { status = "active", reminderMonths, selfCheckedAt }: ReminderItem,
  startDay: CalendarDay | null,
  time: ReminderTime,
  now: Date,
): Date | null {
  if (!SPOT_STATUS_RULES[status].hasReminder || reminderMonths === 0 || startDay === null) {
    return null;
  }
  const candidateDays = [addMonths(parseISO(startDay), reminderMonths)];
  if (selfCheckedAt !== null && selfCheckedAt <= now) {
    candidateDays.push(addMonths(selfCheckedAt, SELF_CHECK_POSTPONEMENT_MONTHS));
  }
  return setReminderTime(max(candidateDays), time);
}

export function setReminderTime(day: Date, { reminderHour, reminderMinute }: ReminderTime): Date {
  return set(day, { hours: reminderHour, minutes: reminderMinute, seconds: 0, milliseconds: 0 });
}

export function isReminderOverdue(nextReminderAt: Date | null, now: Date): boolean {
  return nextReminderAt !== null && nextReminderAt <= now;
}
