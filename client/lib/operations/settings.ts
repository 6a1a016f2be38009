import { runExclusively, runTransaction } from "@/lib/database/connection";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite } from "./writeQueue";

export function loadSettings({ database }: CoreServices): Promise<Settings> {
  return runExclusively(() => selectSettings(database));
}

export function updateSettings(services: CoreServices, changes: Partial<Settings>): Promise<void> {
  const { database } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async () => {
      await upsertSettings(database, { ...(await selectSettings(database)), ...changes });
    });
    if (changes.reminderHour !== undefined) await syncRemindersAfterCommit(services);
  });
}
