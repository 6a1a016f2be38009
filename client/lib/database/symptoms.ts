import type { Photo } from "@/types/photo";
import type { Database } from "@/types/services";
import { type Symptom, type SymptomKind, symptomSchema } from "@/types/symptom";

import { selectRecords, timestampColumn, upsertRecord } from "./rows";

const symptomRowSchema = symptomSchema.extend({
  loggedAt: timestampColumn,
  clearedAt: timestampColumn.nullable(),
});

/** Oldest first. */
export function selectSpotSymptoms(database: Database, spotId: string): Promise<Symptom[]> {
  const sql = "SELECT * FROM symptoms WHERE spotId = ? ORDER BY loggedAt, rowid";
  return selectRecords(database, symptomRowSchema, sql, [spotId]);
}

export async function hasSymptom(database: Database, symptomId: string): Promise<boolean> {
  const rows = await database.queryRows("SELECT 1 FROM symptoms WHERE id = ?", [symptomId]);
  return rows.length > 0;
}

export function selectCurrentSymptoms(database: Database): Promise<Symptom[]> {
  const sql = "SELECT * FROM symptoms WHERE clearedAt IS NULL";
  return selectRecords(database, symptomRowSchema, sql);
}

export function upsertSymptom(database: Database, symptom: Symptom): Promise<void> {
  return upsertRecord(database, "symptoms", symptomSchema, symptom);
}

export function markSymptomCleared(
  database: Database,
  { spotId, kind, clearedAt }: { spotId: string; kind: SymptomKind; clearedAt: Date },
): Promise<void> {
  return database.runStatement(
    "UPDATE symptoms SET clearedAt = ? WHERE spotId = ? AND kind = ? AND clearedAt IS NULL",
    [clearedAt.getTime(), spotId, kind],
  );
}

/** Gives the symptoms that were logged with `photo` its date. */
export function updateSymptomDates(
  database: Database,
  photo: Pick<Photo, "id" | "takenAt">,
): Promise<void> {
  const sql = "UPDATE symptoms SET loggedAt = ? WHERE photoId = ?";
  return database.runStatement(sql, [photo.takenAt.getTime(), photo.id]);
}
