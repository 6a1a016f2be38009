import type { Photo } from "@/types/photo";
import { type Symptom, type SymptomKind, symptomSchema } from "@/types/symptom";

import type { ReadHandle, Transaction } from "./connection";
import { selectRecords, timestampColumn, upsertRecord } from "./rows";

export const symptomRowSchema = symptomSchema.extend({
  loggedAt: timestampColumn,
  clearedAt: timestampColumn.nullable(),
});

/** Oldest first. */
export function selectSpotSymptoms(reader: ReadHandle, spotId: string): Promise<Symptom[]> {
  const sql = "SELECT * FROM symptoms WHERE spotId = ? ORDER BY loggedAt, rowid";
  return selectRecords(reader, symptomRowSchema, sql, [spotId]);
}

export async function hasSymptom(reader: ReadHandle, symptomId: string): Promise<boolean> {
  const rows = await reader.queryRows("SELECT 1 FROM symptoms WHERE id = ?", [symptomId]);
  return rows.length > 0;
}

export function selectCurrentSymptoms(reader: ReadHandle): Promise<Symptom[]> {
  const sql = "SELECT * FROM symptoms WHERE clearedAt IS NULL";
  return selectRecords(reader, symptomRowSchema, sql);
}

export function upsertSymptom(transaction: Transaction, symptom: Symptom): Promise<void> {
  return upsertRecord(transaction, "symptoms", symptomSchema, symptom);
}

export function markSymptomCleared(
  transaction: Transaction,
  { spotId, kind, clearedAt }: { spotId: string; kind: SymptomKind; clearedAt: Date },
): Promise<void> {
  return transaction.runStatement(
    "UPDATE symptoms SET clearedAt = ? WHERE spotId = ? AND kind = ? AND clearedAt IS NULL",
    [clearedAt.getTime(), spotId, kind],
  );
}

/** Gives the symptoms that were logged with `photo` its date. */
export function updateSymptomDates(
  transaction: Transaction,
  photo: Pick<Photo, "id" | "takenAt">,
): Promise<void> {
  const sql = "UPDATE symptoms SET loggedAt = ? WHERE photoId = ?";
  return transaction.runStatement(sql, [photo.takenAt.getTime(), photo.id]);
}
