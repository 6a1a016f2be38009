import { runRead, runTransaction } from "@/lib/database/connection";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

export function loadSettings({ database }: CoreServices): Promise<Settings> {
  return runRead(database, (reader) => selectSettings(reader));
}

export function isReminderTimeChanged(changes: Partial<Settings>): boolean {
  return changes.reminderHour !== undefined || changes.reminderMinute !== undefined;
}

export function updateSettings(services: CoreServices, changes: Partial<Settings>): Promise<void> {
  const { database } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      await upsertSettings(transaction, { ...(await selectSettings(transaction)), ...changes });
    });
    if (isReminderTimeChanged(changes)) await syncRemindersAfterCommit(services);
  });
}
