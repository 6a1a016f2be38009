import { z } from "zod";

import { AppError } from "@/types/errors";
import type { SqlValue } from "@/types/services";

import type { ReadHandle, Transaction } from "./connection";

export const timestampColumn = z.number().transform((milliseconds) => new Date(milliseconds));
export const booleanColumn = z.literal([0, 1]).transform((value) => value === 1);

export const countRowSchema = z.object({ count: z.int() }).transform(({ count }) => count);

export function createJsonColumn<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((text): unknown => JSON.parse(text))
    .pipe(schema);
}

/** Throws `recordDamaged` for an invalid row, on which the connection repairs it and reads again. */
function parseRow<Value>(schema: z.ZodType<Value>, row: unknown): Value {
  try {
    return schema.parse(row);
  } catch (cause) {
    throw new AppError("recordDamaged", "stored row does not match its schema", { cause });
  }
}

export async function selectRecords<Value>(
  reader: ReadHandle,
  schema: z.ZodType<Value>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await reader.queryRows(sql, parameters);
  return rows.map((row) => parseRow(schema, row));
}

/** Rejects with `recordMissing` when the query returns no row. */
export async function selectRecord<Value>(
  reader: ReadHandle,
  schema: z.ZodType<Value>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const records = await selectRecords(reader, schema, sql, parameters);
  if (records.length === 0) {
    throw new AppError("recordMissing", `no row for parameters=${parameters.join()}: ${sql}`);
  }
  return records[0];
}

/**
 * Inserts `record`, or updates the row with its primary key. Parsing with `schema` validates it and
 * drops unknown keys, so only the schema's field names become column names.
 */
export function upsertRecord<Value extends object>(
  transaction: Transaction,
  table: string,
  schema: z.ZodType<Value>,
  record: Value,
): Promise<void> {
  const entries = Object.entries(schema.parse(record));
  const columns = entries.map(([column]) => column);
  return transaction.runStatement(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => "?").join()})
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    entries.map(([, value]) => encodeValue(value)),
  );
}

export function encodeValue(value: unknown): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number") return value;
  if (typeof value === "boolean") return value ? 1 : 0;
  if (value instanceof Date) return value.getTime();
  return JSON.stringify(value);
}
