import { type ZoneAlignment, zoneAlignmentSchema } from "@/types/zone";
import { zoneMappingSchema } from "@/types/zoneAnalysis";

import type { ReadHandle, Transaction } from "./connection";
import { createJsonColumn, selectRecords, upsertRecord } from "./rows";

export const zoneAlignmentRowSchema = zoneAlignmentSchema.extend({
  mapping: createJsonColumn(zoneMappingSchema),
});

/** Each row holds tens of kilobytes, so lists never read them. */
export function selectZoneAlignments(reader: ReadHandle, zoneId: string): Promise<ZoneAlignment[]> {
  const sql = `SELECT zoneAlignments.* FROM zoneAlignments JOIN zonePhotos ON id = zonePhotoId
    WHERE zoneId = ?`;
  return selectRecords(reader, zoneAlignmentRowSchema, sql, [zoneId]);
}

export async function selectPhotoAlignment(
  reader: ReadHandle,
  photoId: string,
): Promise<ZoneAlignment | null> {
  const sql = "SELECT * FROM zoneAlignments WHERE zonePhotoId = ?";
  return (await selectRecords(reader, zoneAlignmentRowSchema, sql, [photoId])).at(0) ?? null;
}

export function upsertZoneAlignment(
  transaction: Transaction,
  alignment: ZoneAlignment,
): Promise<void> {
  return upsertRecord(transaction, "zoneAlignments", zoneAlignmentSchema, alignment);
}

export function deleteZoneAlignmentRow(transaction: Transaction, photoId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM zoneAlignments WHERE zonePhotoId = ?", [photoId]);
}
