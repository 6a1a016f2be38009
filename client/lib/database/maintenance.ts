import { z } from "zod";

import type { ReadHandle, Transaction } from "./connection";
import { booleanColumn, selectRecord, selectRecords } from "./rows";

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
  return selectRecords(reader, textRowSchema, queries.join(" UNION ALL "));
}

/** Empties every table of the schema. */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
  const tableNames = await selectRecords(
    transaction,
    textRowSchema,
    `SELECT name AS text ${FROM_TABLES}`,
  );
  await transaction.executeScript(tableNames.map((name) => `DELETE FROM ${name};`).join(""));
}

export async function isDatabaseErased(reader: ReadHandle): Promise<boolean> {
  const { isErased } = await selectRecord(
    reader,
    z.object({ isErased: booleanColumn }),
    "SELECT NOT EXISTS (SELECT 1 FROM settings UNION ALL SELECT 1 FROM spots) AS isErased",
  );
  return isErased;
}
