import { differenceBy } from "es-toolkit";

import { runRead } from "@/lib/database/connection";
import { selectSettings } from "@/lib/database/settings";
import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import { isReminderOverdue } from "@/lib/rules/reminders/reminders";
import { buildReminderSchedule } from "@/lib/rules/reminders/reminderSchedule";
import type { CoreServices, ScheduledReminder } from "@/types/services";

import { listDueItems } from "./dueItems";

/**
 * Makes the scheduled notifications match the database. Must run in the write queue.
 *
 * A "change" may prompt for permission. A "launch" never does, and schedules every reminder again,
 * because Android drops the alarms of a force-stopped app while it still lists them.
 */
export async function syncReminders(
  services: CoreServices,
  trigger: "launch" | "change",
): Promise<void> {
  const { clock, database, reminderScheduler } = services;
  const now = clock.getNow();
  const time = await runRead(database, (reader) => selectSettings(reader));
  const dueDates = (await listDueItems(services)).map(({ dueAt }) => dueAt);
  const expectedReminders = buildReminderSchedule(dueDates, time, now);
  const scheduledReminders = await reminderScheduler.listReminders();

  for (const { id } of differenceBy(scheduledReminders, expectedReminders, getReminderKey)) {
    await reminderScheduler.cancelReminder(id);
  }
  if (!dueDates.some((dueAt) => isReminderOverdue(dueAt, now))) {
    await reminderScheduler.dismissDisplayedReminders();
  }

  const missingReminders =
    trigger === "launch"
      ? expectedReminders
      : differenceBy(expectedReminders, scheduledReminders, getReminderKey);
  if (missingReminders.length === 0) return;

  let permission = await reminderScheduler.getPermission();
  if (permission === "undetermined" && trigger === "change") {
    permission = await reminderScheduler.requestPermission();
  }
  if (permission !== "granted") return;
  for (const reminder of missingReminders) await reminderScheduler.scheduleReminder(reminder);
}

export function syncRemindersAfterCommit(services: CoreServices): Promise<void> {
  return runRecoverableStep("syncReminders", () => syncReminders(services, "change"));
}

function getReminderKey({ id, fireAt }: ScheduledReminder): string {
  return `${id}@${fireAt.getTime()}`;
}
