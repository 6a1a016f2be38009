import { once, zipObject } from "es-toolkit";
import initSqlJs, { type Database as Connection } from "sql.js";

import type { Database, SqlValue } from "@/types/services";

const loadSqlJs = once(() => initSqlJs());

export interface TestDatabase extends Database {
  /** Every statement that ran, in order. */
  executedSql: string[];
  /** Returns the database file. No transaction may be open. */
  exportBytes(): Promise<Uint8Array>;
  /** Replaces the database file, which need not be valid. */
  importBytes(bytes: Uint8Array): void;
}

export function createSqlJsDatabase(): TestDatabase {
  const executedSql: string[] = [];
  let fileBytes: Uint8Array | null = null;
  let connection: Connection | null = null;

  async function getConnection(): Promise<Connection> {
    const sqlJs = await loadSqlJs();
    if (connection === null) {
      connection = new sqlJs.Database(fileBytes);
      connection.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    }
    return connection;
  }

  function importBytes(bytes: Uint8Array): void {
    connection?.close();
    connection = null;
    fileBytes = Uint8Array.from(bytes);
  }

  async function queryRows(sql: string, parameters: SqlValue[] = []): Promise<unknown[]> {
    executedSql.push(sql);
    const statement = (await getConnection()).prepare(sql, parameters);
    try {
      // Like expo-sqlite, this reads the column names once. `getAsObject` reads them for every row.
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) rows.push(zipObject(columnNames, statement.get()));
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executedSql,
    importBytes,
    queryRows,
    async runStatement(sql, parameters) {
      await queryRows(sql, parameters);
    },
    async executeScript(sql) {
      executedSql.push(sql);
      (await getConnection()).exec(sql);
    },
    moveAside: async () => importBytes(new Uint8Array()),

    async exportBytes() {
      const bytes = (await getConnection()).export();
      // `export` resets the connection's pragmas, so the next call opens a new connection.
      importBytes(bytes);
      return bytes;
    },
  };
}
