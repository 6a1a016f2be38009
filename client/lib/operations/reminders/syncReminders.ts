import { differenceBy } from "es-toolkit";

import { runRead } from "@/lib/database/connection";
import { selectSettings } from "@/lib/database/settings";
import { selectReminderSources } from "@/lib/database/spots";
import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import {
  getNextReminderAt,
  getReminderStartDay,
  selectSchedulableReminders,
} from "@/lib/rules/reminders/reminders";
import type { CoreServices, ScheduledReminder } from "@/types/services";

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
  const { reminderScheduler } = services;
  const expectedReminders = await listExpectedReminders(services);
  const scheduledReminders = await reminderScheduler.listReminders();

  for (const { spotId } of differenceBy(scheduledReminders, expectedReminders, getReminderKey)) {
    await reminderScheduler.cancelReminder(spotId);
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

function listExpectedReminders({ database, clock }: CoreServices): Promise<ScheduledReminder[]> {
  return runRead(database, async (reader) => {
    const now = clock.getNow();
    const { reminderHour } = await selectSettings(reader);
    const reminders = (await selectReminderSources(reader, now)).flatMap((source) => {
      const fireAt = getNextReminderAt(source, getReminderStartDay([source], now), reminderHour);
      return fireAt === null ? [] : [{ spotId: source.id, fireAt }];
    });
    return selectSchedulableReminders(reminders, now);
  });
}

function getReminderKey({ spotId, fireAt }: ScheduledReminder): string {
  return `${spotId}@${fireAt.getTime()}`;
}
