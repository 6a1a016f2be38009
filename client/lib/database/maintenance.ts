import { without } from "es-toolkit";
import { z } from "zod";

import type { ReadHandle, Transaction } from "./connection";
import { countRowSchema, selectRecord, selectRecords } from "./rows";

const textRowSchema = z.object({ text: z.string() }).transform(({ text }) => text);

const FROM_TABLES =
  "FROM sqlite_schema AS tables WHERE type = 'table' AND name NOT LIKE 'sqlite_%'";

/** Reads every column whose name ends in "Path", so that a new table's files need no listing here. */
export async function selectReferencedPaths(reader: ReadHandle): Promise<string[]> {
  const queries = await selectRecords(
    reader,
    textRowSchema,
    `SELECT format('SELECT %s AS text FROM %s WHERE text IS NOT NULL', columns.name, tables.name) AS text
     FROM (SELECT name ${FROM_TABLES}) AS tables, pragma_table_info(tables.name) AS columns
     WHERE columns.name GLOB '*Path'`,
  );
  // One JSON array is far quicker to read than one row for each path.
  const sql = `SELECT json_group_array(text) AS text FROM (${queries.join(" UNION ALL ")})`;
  return JSON.parse(await selectRecord(reader, textRowSchema, sql));
}

/** Empties every table of the schema but the cached entitlement, and marks the erasure as pending. */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
  const tableNames = await selectRecords(
    transaction,
    textRowSchema,
    `SELECT name AS text ${FROM_TABLES}`,
  );
  const statements = without(tableNames, "entitlement").map((name) => `DELETE FROM ${name};`);
  await transaction.executeScript(`${statements.join("")} INSERT INTO pendingErasure VALUES (1);`);
}

export function clearPendingErasure(transaction: Transaction): Promise<void> {
  return transaction.executeScript("DELETE FROM pendingErasure");
}

export async function isErasurePending(reader: ReadHandle): Promise<boolean> {
  return (await reader.queryRows("SELECT 1 FROM pendingErasure")).length > 0;
}

/** False until the disclaimer is accepted. Works on every released schema. */
export async function hasUserRows(reader: ReadHandle): Promise<boolean> {
  return (
    (await reader.queryRows("SELECT 1 FROM settings UNION ALL SELECT 1 FROM spots LIMIT 1"))
      .length > 0
  );
}

export function countZonePhotos(reader: ReadHandle): Promise<number> {
  return selectRecord(reader, countRowSchema, "SELECT COUNT(*) AS count FROM zonePhotos");
}
