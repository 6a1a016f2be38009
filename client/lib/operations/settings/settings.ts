import { runRead, runTransaction } from "@/lib/database/connection";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

export function loadSettings({ database }: CoreServices): Promise<Settings> {
  return runRead(database, (reader) => selectSettings(reader));
}

export function updateSettings(services: CoreServices, changes: Partial<Settings>): Promise<void> {
  const { database } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      await upsertSettings(transaction, { ...(await selectSettings(transaction)), ...changes });
    });
    if (changes.reminderHour !== undefined) await syncRemindersAfterCommit(services);
  });
}
