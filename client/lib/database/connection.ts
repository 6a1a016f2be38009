import pLimit from "p-limit";

import type { Database } from "@/types/services";

/** Proof that the caller holds the connection's lock. Repositories accept no bare `Database`. */
export interface ReadHandle extends Pick<Database, "queryRows"> {
  lock: "read" | "write";
}

/** Proof that the caller also has an open transaction. */
export interface Transaction extends Database {
  lock: "write";
}

/** Reads and transactions share one connection, so they run one at a time. */
const connectionQueue = pLimit(1);

/** Runs `read` with no other statement in between, so that its queries see one state. */
export function runRead<Result>(
  database: Database,
  read: (reader: ReadHandle) => Promise<Result>,
): Promise<Result> {
  return connectionQueue(() => read({ ...database, lock: "read" }));
}

export function runTransaction<Result>(
  database: Database,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return connectionQueue(async () => {
    await database.executeScript("BEGIN IMMEDIATE");
    try {
      const result = await write({ ...database, lock: "write" });
      await database.executeScript("COMMIT");
      return result;
    } catch (error) {
      await rollBackTransaction(database);
      throw error;
    }
  });
}

/** Removes deleted content from the free pages and the WAL. SQLite refuses it in a transaction. */
export function compactDatabase(database: Database): Promise<void> {
  return connectionQueue(() => database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"));
}

/** SQLite rolls back by itself on a full disk. The failing ROLLBACK must not hide that error. */
async function rollBackTransaction(database: Database): Promise<void> {
  try {
    await database.executeScript("ROLLBACK");
  } catch (error) {
    console.warn("ROLLBACK failed", error);
  }
}
