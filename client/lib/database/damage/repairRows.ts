import { attempt } from "es-toolkit";
import { z } from "zod";

import type { ReadHandle, Transaction } from "@/lib/database/connection";
import type { SqlValue } from "@/types/services";

import { upsertDamagedRecord } from "./damagedRecords";
import { listFallbacks, type StoredRow, TABLE_RULES } from "./tableRules";

/** Bounds the rows in memory, and the time between two yields. */
const PAGE_ROW_COUNT = 100;

/** Makes every row valid, so that damage stays within its own record. */
export async function repairRows(transaction: Transaction): Promise<void> {
  for (const [tableName, rules] of Object.entries(TABLE_RULES)) {
    let rows = await selectPage(transaction, tableName, 0);
    while (rows.length > 0) {
      for (const row of rows) {
        if (!isValidValue(rules.rowSchema, row)) await repairRow(transaction, tableName, row);
      }
      rows = await selectPage(transaction, tableName, rows[rows.length - 1].rowId);
    }
  }
  await insertMissingAnalyses(transaction);
}

async function selectPage(
  reader: ReadHandle,
  tableName: string,
  previousRowId: SqlValue,
): Promise<StoredRow[]> {
  const sql = `SELECT rowid AS rowId, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  return (await reader.queryRows(sql, [previousRowId, PAGE_ROW_COUNT])) as StoredRow[];
}

async function repairRow(
  transaction: Transaction,
  tableName: string,
  row: StoredRow,
): Promise<void> {
  const { rowSchema, origin } = TABLE_RULES[tableName];
  const columnNames = Object.keys(rowSchema.shape).filter(
    (name) => !isValidValue(rowSchema.shape[name], row[name]),
  );
  const fallbacks = columnNames.map((name) => findFallback(tableName, name, row));
  const isRemoved = origin === "cache" || fallbacks.includes(undefined);

  if (isRemoved) {
    await transaction.runStatement(`DELETE FROM ${tableName} WHERE rowid = ?`, [row.rowId]);
  } else {
    const assignments = columnNames.map((name) => `${name} = ?`).join();
    const parameters = [...(fallbacks as SqlValue[]), row.rowId];
    await transaction.runStatement(
      `UPDATE ${tableName} SET ${assignments} WHERE rowid = ?`,
      parameters,
    );
  }

  if (origin === "analysis") await markOutdated(transaction, row.photoId);
  if (origin !== "user") return;
  const [spot] = (await transaction.queryRows("SELECT id FROM spots WHERE id IN (?, ?)", [
    row.spotId ?? null,
    tableName === "spots" ? row.id : null,
  ])) as { id: string }[];
  const recordId = String(row.id ?? row.rowId);
  await upsertDamagedRecord(transaction, {
    tableName,
    recordId,
    spotId: spot?.id ?? null,
    columnNames,
    isRemoved,
  });
}

/** Undefined when no fallback is valid, as for an id. */
function findFallback(tableName: string, columnName: string, row: StoredRow): SqlValue | undefined {
  const schema = TABLE_RULES[tableName].rowSchema.shape[columnName];
  return listFallbacks(columnName, row).find((value) => isValidValue(schema, value));
}

/** A JSON column throws for text that does not parse, so `safeParse` is not enough. */
function isValidValue(schema: z.ZodType, value: unknown): boolean {
  const [error] = attempt(() => schema.parse(value));
  return error === null;
}

/** A placeholder has no confidence or comparability, so it reads as unavailable until remeasured. */
export async function insertMissingAnalyses(transaction: Transaction): Promise<void> {
  const conditions = { measurements: "TRUE", comparisons: "photos.id IS NOT baselinePhotoId" };
  for (const [tableName, condition] of Object.entries(conditions)) {
    const rows = (await transaction.queryRows(
      `SELECT photos.id FROM photos JOIN spots ON spots.id = spotId
       WHERE ${condition} AND photos.id NOT IN (SELECT photoId FROM ${tableName})`,
    )) as StoredRow[];
    const names = Object.keys(TABLE_RULES[tableName].rowSchema.shape);
    const values = names.map((name) => findFallback(tableName, name, {}) ?? null);
    for (const { id } of rows) {
      const sql = `INSERT INTO ${tableName} (photoId, ${names.join()}) VALUES (?${", ?".repeat(names.length)})`;
      await transaction.runStatement(sql, [id, ...values]);
      await markOutdated(transaction, id);
    }
  }
}

/** A trace whose contour was lost cannot be kept, so that photo is measured automatically. */
function markOutdated(transaction: Transaction, photoId: SqlValue): Promise<void> {
  const sql = `UPDATE measurements SET algorithmVersion = 0, isTraced = isTraced AND contour != '[]'
               WHERE photoId = ?`;
  return transaction.runStatement(sql, [photoId]);
}
