import { difference } from "es-toolkit";

import { runExclusively } from "@/lib/database/connection";
import { compactDatabase, selectReferencedPaths } from "@/lib/database/maintenance";
import type { CoreServices } from "@/types/services";

import { deleteUnreferencedFiles } from "./files";
import { runRecoverableStep } from "./writeQueue";

/** Deletes nothing if either listing fails. Must run in the write queue. */
export async function deleteOrphanedFiles({ database, fileStore }: CoreServices): Promise<void> {
  const referencedPaths = await runExclusively(() => selectReferencedPaths(database));
  const storedPaths = await fileStore.listFiles();
  await deleteUnreferencedFiles(fileStore, difference(storedPaths, referencedPaths));
}

/** Erases what "Delete all data" leaves outside the tables and the data directory. */
export async function eraseResidualData(services: CoreServices): Promise<void> {
  const { database, keyStore, reminderScheduler } = services;
  await runRecoverableStep("deleteRecoveryKey", () => keyStore.deleteRecoveryKey());
  await runRecoverableStep("cancelAllReminders", () => reminderScheduler.cancelAllReminders());
  await runRecoverableStep("compactDatabase", () =>
    runExclusively(() => compactDatabase(database)),
  );
}
