import { difference } from "es-toolkit";

import { compactDatabase, runRead } from "@/lib/database/connection";
import { isDatabaseErased, selectReferencedPaths } from "@/lib/database/maintenance";
import { selectRetainedBackupPaths } from "@/lib/operations/backup/backupFiles";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Deletes nothing if any read fails. Must run in the write queue. */
export async function deleteOrphanedFiles(services: CoreServices): Promise<void> {
  const { database, fileStore, clock } = services;
  const referencedPaths = await runRead(database, (reader) => selectReferencedPaths(reader));
  const isErased = await runRead(database, (reader) => isDatabaseErased(reader));
  const storedPaths = await fileStore.listFiles();
  const backupPaths = isErased ? [] : selectRetainedBackupPaths(storedPaths, clock.getNow());
  await deleteUnreferencedFiles(
    fileStore,
    difference(storedPaths, [...referencedPaths, ...backupPaths]),
  );
}

/** Erases what "Delete all data" leaves outside the tables and the data directory. */
export async function eraseResidualData(services: CoreServices): Promise<void> {
  const { database, keyStore, reminderScheduler } = services;
  await runRecoverableStep("deleteRecoveryKey", () => keyStore.deleteRecoveryKey());
  await runRecoverableStep("cancelAllReminders", () => reminderScheduler.cancelAllReminders());
  await runRecoverableStep("compactDatabase", () => compactDatabase(database));
}
