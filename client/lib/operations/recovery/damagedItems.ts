import { runRead, runTransaction, subscribeToRowRepairs } from "@/lib/database/connection";
import { deleteDamagedRecord, selectDamagedItems } from "@/lib/database/damage/damagedRecords";
import { deleteDependentReports } from "@/lib/database/reports";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { DamagedItem, DamagedRecord } from "@/types/recovery";
import type { CoreServices } from "@/types/services";

export function listDamagedItems({ database }: CoreServices): Promise<DamagedItem[]> {
  return runRead(database, selectDamagedItems);
}

/** Keeps the record as it was salvaged. A damaged report is deleted, since its contents are unknown. */
export function dismissDamagedItem(
  { database, fileStore }: CoreServices,
  item: DamagedRecord,
): Promise<void> {
  return enqueueWrite(async () => {
    const reportPaths = await runTransaction(database, async (transaction) => {
      const paths =
        item.tableName === "reports" ? await deleteDependentReports(transaction, () => false) : [];
      await deleteDamagedRecord(transaction, item);
      return paths;
    });
    await deleteUnreferencedFiles(fileStore, reportPaths);
  });
}

/** Returns the unsubscribe function. */
export function subscribeToRepairs(listener: () => void): () => void {
  return subscribeToRowRepairs(listener);
}
