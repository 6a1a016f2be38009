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
import {
  createJsonColumn,
  selectRecord,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

export const zoneRowSchema = zoneSchema.extend({
  selfCheckedAt: timestampColumn.nullable(),
  createdAt: timestampColumn,
  updatedAt: timestampColumn,
});

export const zonePhotoRowSchema = zonePhotoSchema.extend({ takenAt: timestampColumn });

export const markRowSchema = markSchema.extend({
  position: createJsonColumn(pointSchema),
  earlierPosition: createJsonColumn(pointSchema),
});

/** Oldest first. */
export function selectZones(reader: ReadHandle): Promise<Zone[]> {
  return selectRecords(reader, zoneRowSchema, "SELECT * FROM zones ORDER BY createdAt, rowid");
}

export function selectZone(reader: ReadHandle, zoneId: string): Promise<Zone> {
  return selectRecord(reader, zoneRowSchema, "SELECT * FROM zones WHERE id = ?", [zoneId]);
}

/** Oldest first. */
export function selectZonePhotos(reader: ReadHandle, zoneId: string): Promise<ZonePhoto[]> {
  const sql = "SELECT * FROM zonePhotos WHERE zoneId = ? ORDER BY takenAt, rowid";
  return selectRecords(reader, zonePhotoRowSchema, sql, [zoneId]);
}

/** The photos of every zone, oldest first. */
export function selectAllZonePhotos(reader: ReadHandle): Promise<ZonePhoto[]> {
  const sql = "SELECT * FROM zonePhotos ORDER BY takenAt, rowid";
  return selectRecords(reader, zonePhotoRowSchema, sql);
}

export function selectZonePhoto(reader: ReadHandle, photoId: string): Promise<ZonePhoto> {
  const sql = "SELECT * FROM zonePhotos WHERE id = ?";
  return selectRecord(reader, zonePhotoRowSchema, sql, [photoId]);
}

/** Of every zone, most distinct first. */
export function selectUnansweredMarks(reader: ReadHandle): Promise<Mark[]> {
  const sql = "SELECT * FROM marks WHERE answer IS NULL ORDER BY strength DESC";
  return selectRecords(reader, markRowSchema, sql);
}

export function selectMark(reader: ReadHandle, markId: string): Promise<Mark> {
  return selectRecord(reader, markRowSchema, "SELECT * FROM marks WHERE id = ?", [markId]);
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

/** Cascades to the marks and spot locations on the photo. */
export function deleteZonePhotoRow(transaction: Transaction, photoId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM zonePhotos WHERE id = ?", [photoId]);
}
