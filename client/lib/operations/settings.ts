import { runRead, runTransaction } from "@/lib/database/connection";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite } from "./writeQueue";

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
