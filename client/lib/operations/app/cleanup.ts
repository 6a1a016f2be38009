import { difference } from "es-toolkit";

import { compactDatabase, runRead, runTransaction } from "@/lib/database/connection";
import { selectDamagedItems } from "@/lib/database/damage/damagedRecords";
import {
  clearPendingErasure,
  hasUserRows,
  selectReferencedPaths,
} from "@/lib/database/maintenance";
import { selectRetainedBackupPaths } from "@/lib/operations/backup/backupFiles";
import { isSetAsidePath } from "@/lib/operations/recovery/setAside";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { isRetainedSharePath } from "@/lib/rules/share/sharePaths";
import type { CoreServices } from "@/types/services";

/** Deletes nothing if any read fails, or while a damaged row may have owned a file. Must run in the write queue. */
export async function deleteOrphanedFiles({
  database,
  fileStore,
  clock,
}: CoreServices): Promise<void> {
  const { referencedPaths, damagedItems } = await runRead(database, async (reader) => ({
    referencedPaths: await selectReferencedPaths(reader),
    damagedItems: await selectDamagedItems(reader),
  }));
  if (damagedItems.length > 0) return;

  const unreferencedPaths = difference(await fileStore.listFiles(), referencedPaths);
  const retainedPaths = [
    ...selectRetainedBackupPaths(unreferencedPaths, clock.getNow()),
    ...unreferencedPaths.filter(
      (path) => isSetAsidePath(path) || isRetainedSharePath(path, clock.getNow()),
    ),
  ];
  await deleteUnreferencedFiles(fileStore, difference(unreferencedPaths, retainedPaths));
}

/**
 * Erases what "Delete all data" leaves outside the tables. The erasure stays pending until every
 * step has succeeded. Must run in the write queue.
 */
export async function completeErasure(services: CoreServices): Promise<void> {
  const { database, fileStore, keyStore, reminderScheduler } = services;
  const { referencedPaths, isInUse } = await runRead(database, async (reader) => ({
    referencedPaths: await selectReferencedPaths(reader),
    isInUse: await hasUserRows(reader),
  }));
  for (const path of difference(await fileStore.listFiles(), referencedPaths))
    await fileStore.deleteFile(path);
  await fileStore.clearCache();
  // A user who has started again since may have a new key and new reminders.
  if (!isInUse) {
    await keyStore.deleteRecoveryKey();
    await reminderScheduler.cancelAllReminders();
  }
  await compactDatabase(database);
  await runTransaction(database, clearPendingErasure);
}
