import { type Visit, visitSchema } from "@/types/visit";

import type { ReadHandle, Transaction } from "./connection";
import { selectRecords, timestampColumn, upsertRecord } from "./rows";

export const visitRowSchema = visitSchema.extend({ visitedAt: timestampColumn });

/** The visits of all spots, oldest first. */
export function selectVisits(reader: ReadHandle): Promise<Visit[]> {
  return selectRecords(reader, visitRowSchema, "SELECT * FROM visits ORDER BY visitedAt, rowid");
}

/** Oldest first. */
export function selectSpotVisits(reader: ReadHandle, spotId: string): Promise<Visit[]> {
  const sql = "SELECT * FROM visits WHERE spotId = ? ORDER BY visitedAt, rowid";
  return selectRecords(reader, visitRowSchema, sql, [spotId]);
}

export function upsertVisit(transaction: Transaction, visit: Visit): Promise<void> {
  return upsertRecord(transaction, "visits", visitSchema, visit);
}

export function deleteVisitRow(transaction: Transaction, visitId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM visits WHERE id = ?", [visitId]);
}
