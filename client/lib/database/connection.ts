import pLimit from "p-limit";

import type { Database } from "@/types/services";

/** Reads and transactions share one connection, so a read must not run inside a transaction. */
const connectionQueue = pLimit(1);

/** Runs `action` with no other statement in between. Calls must not be nested. */
export function runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
  return connectionQueue(action);
}

export function runTransaction<Result>(
  database: Database,
  write: () => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    await database.executeScript("BEGIN IMMEDIATE");
    try {
      const result = await write();
      await database.executeScript("COMMIT");
      return result;
    } catch (error) {
      await rollBackTransaction(database);
      throw error;
    }
  });
}

/** SQLite rolls back by itself on a full disk. The failing ROLLBACK must not hide that error. */
async function rollBackTransaction(database: Database): Promise<void> {
  try {
    await database.executeScript("ROLLBACK");
  } catch (error) {
    console.warn("ROLLBACK failed", error);
  }
}
