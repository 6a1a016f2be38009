import { runRead } from "@/lib/database/connection";
import { isDatabaseErased } from "@/lib/database/maintenance";
import { migrateDatabase } from "@/lib/database/migrateDatabase";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { syncReminders } from "@/lib/operations/reminders/syncReminders";
import { loadSettings } from "@/lib/operations/settings/settings";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { Entitlement } from "@/types/entitlement";
import { AppError } from "@/types/errors";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

import { deleteOrphanedFiles, eraseResidualData } from "./cleanup";

export interface LaunchResult {
  wasDatabaseCreated: boolean;
  settings: Settings;
  entitlement: Entitlement;
}

/** Does only what the first screen needs. A database that fails to open is left untouched. */
export async function launchApp(services: CoreServices): Promise<LaunchResult> {
  try {
    const { wasCreated } = await migrateDatabase(services.database);
    return {
      wasDatabaseCreated: wasCreated,
      settings: await loadSettings(services),
      entitlement: await loadEntitlement(services),
    };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError("databaseUnreadable", "the database failed to open or migrate", { cause });
  }
}

/** Completes whatever an interrupted operation left undone. Runs behind the first screen. */
export async function runLaunchMaintenance(
  services: CoreServices,
  { wasDatabaseCreated }: Pick<LaunchResult, "wasDatabaseCreated">,
): Promise<void> {
  await enqueueWrite(async () => {
    await runRecoverableStep("clearCache", () => services.fileStore.clearCache());
    // A new database references no file, which says nothing about the files that exist.
    if (wasDatabaseCreated) return;
    await runRecoverableStep("deleteOrphanedFiles", () => deleteOrphanedFiles(services));
    await runRecoverableStep("resumeErasure", () => resumeErasure(services));
  });
  await refreshReminders(services);
}

/** Follows changes made outside the app, such as the time zone or the notification permission. */
export function refreshReminders(services: CoreServices): Promise<void> {
  return enqueueWrite(() =>
    runRecoverableStep("syncReminders", () => syncReminders(services, "launch")),
  );
}

async function resumeErasure(services: CoreServices): Promise<void> {
  const isErased = await runRead(services.database, (reader) => isDatabaseErased(reader));
  if (isErased) await eraseResidualData(services);
}
