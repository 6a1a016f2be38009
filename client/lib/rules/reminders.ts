import { addMonths, set } from "date-fns";

import type { ScheduledReminder } from "@/types/services";
import type { Spot } from "@/types/spot";

/** iOS keeps at most this many pending notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 64;

/** The result is in local time, and falls on the month's last day when the month is shorter. */
export function getNextReminderAt(
  spot: Pick<Spot, "status" | "reminderMonths">,
  latestTakenAt: Date | null,
  reminderHour: number,
): Date | null {
  if (spot.status === "archived" || spot.reminderMonths === 0 || latestTakenAt === null) {
    return null;
  }
  const reminderDay = addMonths(latestTakenAt, spot.reminderMonths);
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
