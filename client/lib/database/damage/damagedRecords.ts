import { z } from "zod";

import type { ReadHandle, Transaction } from "@/lib/database/connection";
import {
  booleanColumn,
  createJsonColumn,
  encodeValue,
  selectRecords,
  upsertRecord,
} from "@/lib/database/rows";
import { type DamagedItem, type DamagedRecord, damagedRecordSchema } from "@/types/recovery";

export const damagedRecordRowSchema = damagedRecordSchema.extend({
  columnNames: createJsonColumn(damagedRecordSchema.shape.columnNames),
  isRemoved: booleanColumn,
});

const damagedItemRowSchema = damagedRecordRowSchema.extend({ spotLabel: z.string().nullable() });

export function selectDamagedItems(reader: ReadHandle): Promise<DamagedItem[]> {
  const sql = `SELECT damagedRecords.*, label AS spotLabel FROM damagedRecords
               LEFT JOIN spots ON spots.id = spotId ORDER BY damagedRecords.rowid`;
  return selectRecords(reader, damagedItemRowSchema, sql);
}

export function upsertDamagedRecord(
  transaction: Transaction,
  record: DamagedRecord,
): Promise<void> {
  return upsertRecord(transaction, "damagedRecords", damagedRecordSchema, record);
}

export function deleteDamagedRecord(
  transaction: Transaction,
  { tableName, recordId }: Pick<DamagedRecord, "tableName" | "recordId">,
): Promise<void> {
  const sql = "DELETE FROM damagedRecords WHERE tableName = ? AND recordId = ?";
  return transaction.runStatement(sql, [tableName, recordId]);
}

/** Overwrites the damaged columns with their values in `source`, and drops the damage entry. */
export async function restoreDamagedColumns(
  transaction: Transaction,
  record: DamagedRecord,
  source: object,
): Promise<void> {
  const entries = Object.entries(source).filter(([name]) => record.columnNames.includes(name));
  for (const [name, value] of entries) {
    // `name` is a key of a validated backup record, and `tableName` matched a literal.
    const sql = `UPDATE ${record.tableName} SET ${name} = ? WHERE id = ?`;
    await transaction.runStatement(sql, [encodeValue(value), record.recordId]);
  }
  await deleteDamagedRecord(transaction, record);
}
