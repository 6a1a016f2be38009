import pLimit from "p-limit";

import { repairRows } from "@/lib/database/damage/repairRows";
import { AppError, hasErrorCode } from "@/types/errors";
import type { Database } from "@/types/services";

/** Proof that the caller holds the connection's lock. Repositories accept no bare `Database`. */
export interface ReadHandle extends Pick<Database, "queryRows"> {
  lock: "read" | "write";
}

/** Proof that the caller also has an open transaction. */
export interface Transaction extends Omit<Database, "moveAside"> {
  lock: "write";
}

const CORRUPTION_PATTERN = /file is not a database|disk image is malformed|malformed database/i;

const repairListeners = new Set<() => void>();

/** Reads and transactions share one connection, so they run one at a time. */
const connectionQueue = pLimit(1);

/** Runs `read` with no other statement in between, so that its queries see one state. */
export function runRead<Result>(
  database: Database,
  read: (reader: ReadHandle) => Promise<Result>,
): Promise<Result> {
  return runLocked(database, () => read({ ...database, lock: "read" }));
}

/** `write` runs a second time if it meets a damaged row, so it must be repeatable after a rollback. */
export function runTransaction<Result>(
  database: Database,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runLocked(database, () => runInTransaction(database, write, "COMMIT"));
}

export function moveDatabaseAside(database: Database, directoryPath: string): Promise<void> {
  return connectionQueue(() => database.moveAside(directoryPath));
}

/** `listener` runs after damaged rows were repaired. Returns the unsubscribe function. */
export function subscribeToRowRepairs(listener: () => void): () => void {
  repairListeners.add(listener);
  return () => void repairListeners.delete(listener);
}

/** Removes deleted content from the free pages and the WAL. SQLite refuses it in a transaction. */
export function compactDatabase(database: Database): Promise<void> {
  return connectionQueue(() => database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"));
}

function runLocked<Result>(database: Database, action: () => Promise<Result>): Promise<Result> {
  return connectionQueue(async () => {
    try {
      return await action();
    } catch (error) {
      if (CORRUPTION_PATTERN.test(String(error))) {
        throw new AppError("databaseUnreadable", "SQLite reported corruption", { cause: error });
      }
      if (!hasErrorCode(error, "recordDamaged")) throw error;
      await runInTransaction(database, repairRows, "COMMIT");
      for (const listener of repairListeners) listener();
      return action();
    }
  });
}

async function runInTransaction<Result>(
  database: Database,
  write: (transaction: Transaction) => Promise<Result>,
  endStatement: "COMMIT" | "ROLLBACK",
): Promise<Result> {
  await database.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await write({ ...database, lock: "write" });
    await database.executeScript(endStatement);
    return result;
  } catch (error) {
    await rollBackTransaction(database);
    throw error;
  }
}

/** SQLite rolls back by itself on a full disk. The failing ROLLBACK must not hide that error. */
async function rollBackTransaction(database: Database): Promise<void> {
  try {
    await database.executeScript("ROLLBACK");
  } catch (error) {
    console.warn("ROLLBACK failed", error);
  }
}

/** Runs `write` and then undoes it, which shows what it would do. */
export function runTrialTransaction<Result>(
  database: Database,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runLocked(database, () => runInTransaction(database, write, "ROLLBACK"));
}
