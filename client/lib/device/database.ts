import { Directory, File } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Database } from "@/types/services";

import { getPrivateDirectory, preparePrivateDirectory } from "./privateDirectories";
import { mapDiskFullError } from "./storageErrors";

const DATABASE_NAME = "dapple.db";
const CONNECTION_PRAGMAS =
  "PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;";

/**
 * `prepareDirectory` runs before each attempt to open, and returns the URI of the directory that
 * holds the database. Without it, expo-sqlite uses its default directory.
 */
export function createDatabase(prepareDirectory?: () => string): Database {
  let connectionPromise: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connectionPromise ??= openConnection(prepareDirectory?.()).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  function runWithConnection<Result>(
    run: (connection: SQLiteDatabase) => Promise<Result>,
  ): Promise<Result> {
    return mapDiskFullError(async () => run(await getConnection()));
  }

  return {
    async moveAside(directoryPath) {
      const connection = await connectionPromise?.catch(() => null);
      connectionPromise = null;
      await connection?.closeAsync();

      const target = new Directory(preparePrivateDirectory("files"), directoryPath);
      target.create({ intermediates: true, idempotent: true });
      // The database goes last, so that an interruption leaves no WAL beside a new database.
      for (const name of [`${DATABASE_NAME}-wal`, `${DATABASE_NAME}-shm`, DATABASE_NAME]) {
        const file = new File(getPrivateDirectory("database"), name);
        if (file.exists) await file.move(new File(target, name));
      }
    },

    executeScript: (sql) => runWithConnection((connection) => connection.execAsync(sql)),
    async runStatement(sql, parameters = []) {
      await runWithConnection((connection) => connection.runAsync(sql, parameters));
    },
    queryRows: (sql, parameters = []) =>
      runWithConnection((connection) => connection.getAllAsync(sql, parameters)),
  };
}

async function openConnection(directoryUri: string | undefined): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(DATABASE_NAME, {}, directoryUri);
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    // expo-sqlite caches connections by path, and would hand this one to the next attempt.
    await connection.closeAsync();
    throw error;
  }
}
