import { runRead, runTransaction } from "@/lib/database/connection";
import { insertMissingAnalyses } from "@/lib/database/damage/repairRows";
import { hasUserRows, isErasurePending } from "@/lib/database/maintenance";
import { migrateDatabase } from "@/lib/database/migrateDatabase";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { isPhotoPath, isSetAsidePath } from "@/lib/operations/recovery/setAside";
import { syncReminders } from "@/lib/operations/reminders/syncReminders";
import { loadSettings } from "@/lib/operations/settings/settings";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { Entitlement } from "@/types/entitlement";
import { AppError } from "@/types/errors";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";

import { completeErasure, deleteOrphanedFiles } from "./cleanup";

export interface LaunchResult {
  settings: Settings;
  entitlement: Entitlement;
}

/** Does only what the first screen needs. A database that fails to open is left untouched. */
export async function launchApp(services: CoreServices): Promise<LaunchResult> {
  try {
    await migrateDatabase(services.database);
    await assertPhotosAreOwned(services);
    return {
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
  { settings }: LaunchResult,
): Promise<void> {
  const { database, fileStore } = services;
  await enqueueWrite(async () => {
    await runRecoverableStep("clearCache", () => fileStore.clearCache());
    await runRecoverableStep("completeErasure", async () => {
      if (await runRead(database, isErasurePending)) await completeErasure(services);
    });
    // A database that was never used references no file, which says nothing about those that exist.
    if (settings.disclaimerAcceptedAt !== null) {
      await runRecoverableStep("deleteOrphanedFiles", () => deleteOrphanedFiles(services));
    }
    await runRecoverableStep("insertMissingAnalyses", () =>
      runTransaction(database, insertMissingAnalyses),
    );
    await runRecoverableStep("reserveSpace", () => fileStore.reserveSpace());
  });
  await refreshReminders(services);
}

/** Follows changes made outside the app, such as the time zone or the notification permission. */
export function refreshReminders(services: CoreServices): Promise<void> {
  return enqueueWrite(() =>
    runRecoverableStep("syncReminders", () => syncReminders(services, "launch")),
  );
}

/** Rejects with `databaseEmpty` when photos have outlived their rows, and no erasure explains that. */
async function assertPhotosAreOwned({ database, fileStore }: CoreServices): Promise<void> {
  const isExplained = await runRead(
    database,
    async (reader) => (await hasUserRows(reader)) || isErasurePending(reader),
  );
  if (isExplained) return;
  const photoPaths = (await fileStore.listFiles()).filter(
    (path) => !isSetAsidePath(path) && isPhotoPath(path),
  );
  if (photoPaths.length > 0) {
    throw new AppError(
      "databaseEmpty",
      `the database has no rows, but photoCount=${photoPaths.length}`,
    );
  }
}
