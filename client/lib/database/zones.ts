import { pointSchema } from "@/types/geometry";
import {
  type Mark,
  markSchema,
  type Zone,
  type ZonePhoto,
  zonePhotoSchema,
  zoneSchema,
} from "@/types/zone";

import type { ReadHandle, Transaction } from "./connection";
import { createJsonColumn, selectRecords, timestampColumn, upsertRecord } from "./rows";

const zoneRowSchema = zoneSchema.extend({
  selfCheckedAt: timestampColumn.nullable(),
  createdAt: timestampColumn,
  updatedAt: timestampColumn,
});

const zonePhotoRowSchema = zonePhotoSchema.extend({ takenAt: timestampColumn });

const markRowSchema = markSchema.extend({
  position: createJsonColumn(pointSchema),
  earlierPosition: createJsonColumn(pointSchema),
});

/** Oldest first. */
export function selectZones(reader: ReadHandle): Promise<Zone[]> {
  return selectRecords(reader, zoneRowSchema, "SELECT * FROM zones ORDER BY createdAt, rowid");
}

/** Oldest first. */
export function selectZonePhotos(reader: ReadHandle, zoneId: string): Promise<ZonePhoto[]> {
  const sql = "SELECT * FROM zonePhotos WHERE zoneId = ? ORDER BY takenAt, rowid";
  return selectRecords(reader, zonePhotoRowSchema, sql, [zoneId]);
}

/** Answered and unanswered, most distinct first. */
export function selectZoneMarks(reader: ReadHandle, zoneId: string): Promise<Mark[]> {
  const sql = `SELECT marks.* FROM marks JOIN zonePhotos ON zonePhotos.id = zonePhotoId
               WHERE zoneId = ? ORDER BY strength DESC`;
  return selectRecords(reader, markRowSchema, sql, [zoneId]);
}

export function upsertZone(transaction: Transaction, zone: Zone): Promise<void> {
  return upsertRecord(transaction, "zones", zoneSchema, zone);
}

export function upsertZonePhoto(transaction: Transaction, photo: ZonePhoto): Promise<void> {
  return upsertRecord(transaction, "zonePhotos", zonePhotoSchema, photo);
}

export function upsertMark(transaction: Transaction, mark: Mark): Promise<void> {
  return upsertRecord(transaction, "marks", markSchema, mark);
}

/** Cascades to the zone's photos, and to the marks and spot locations on them. */
export function deleteZoneRow(transaction: Transaction, zoneId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM zones WHERE id = ?", [zoneId]);
}
