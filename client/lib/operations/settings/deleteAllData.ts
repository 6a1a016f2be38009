import { runTransaction } from "@/lib/database/connection";
import { deleteAllRows } from "@/lib/database/maintenance";
import { deleteOrphanedFiles, eraseResidualData } from "@/lib/operations/app/cleanup";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

export function deleteAllData(services: CoreServices): Promise<void> {
  const { database, fileStore } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, (transaction) => deleteAllRows(transaction));
    await runRecoverableStep("deleteOrphanedFiles", () => deleteOrphanedFiles(services));
    await runRecoverableStep("clearCache", () => fileStore.clearCache());
    await eraseResidualData(services);
  });
}
