import { z } from "zod";

import { AppError } from "@/types/errors";
import type { Database } from "@/types/services";

import { runRead, runTransaction } from "./connection";
import { MIGRATIONS } from "./migrations";
import { selectRecord } from "./rows";

const versionRowSchema = z.object({ user_version: z.int() });

/** Applies the pending migrations in one transaction, and leaves a newer database untouched. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { user_version: storedVersion } = await runRead(database, (reader) =>
    selectRecord(reader, versionRowSchema, "PRAGMA user_version"),
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      "databaseTooNew",
      `user_version=${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion < MIGRATIONS.length) {
    await runTransaction(database, async (transaction) => {
      for (const migration of MIGRATIONS.slice(storedVersion)) {
        await transaction.executeScript(migration);
      }
      await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
