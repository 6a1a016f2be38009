import { deleteAllRows } from "@/lib/database/maintenance";
import { completeErasure } from "@/lib/operations/app/cleanup";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Keeps only the cached entitlement, so that Pro stays without a connection to the store. */
export function deleteAllData(services: CoreServices): Promise<void> {
  return enqueueWrite(async () => {
    await runDeletion(services, deleteAllRows);
    await runRecoverableStep("completeErasure", () => completeErasure(services));
  });
}
