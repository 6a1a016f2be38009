import { runTransaction, type Transaction } from "@/lib/database/connection";
import { hasErrorCode } from "@/types/errors";
import type { CoreServices } from "@/types/services";

/** Like `runTransaction`, but also works on a full disk, where SQLite cannot write even a deletion. */
export async function runDeletion<Result>(
  { database, fileStore }: CoreServices,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await runTransaction(database, write);
  } catch (error) {
    if (!hasErrorCode(error, "storageFull")) throw error;
    await fileStore.releaseReservedSpace();
    return runTransaction(database, write);
  }
}
