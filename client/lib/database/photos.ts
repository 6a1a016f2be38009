import { z } from "zod";

import { sizeReferenceSchema } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import { type AnalyzedPhoto, type Photo, photoSchema } from "@/types/photo";
import { photoEditsSchema } from "@/types/photoEdits";

import { comparisonRowSchema, measurementRowSchema } from "./analyses";
import type { ReadHandle, Transaction } from "./connection";
import {
  booleanColumn,
  createJsonColumn,
  selectRecord,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

export const photoRowSchema = photoSchema.extend({
  takenAt: timestampColumn,
  isTorchOn: booleanColumn,
  edits: createJsonColumn(photoEditsSchema).nullable(),
  sizeReference: createJsonColumn(sizeReferenceSchema).nullable(),
});

const analyzedPhotoSchema: z.ZodType<AnalyzedPhoto> = z.preprocess(
  nestAnalysisColumns,
  photoRowSchema.extend({
    // Checking each point would take most of the time that reading a long history does.
    measurement: measurementRowSchema.extend({
      contour: createJsonColumn(z.custom<Point[]>(Array.isArray)),
    }),
    comparison: comparisonRowSchema.nullable(),
  }),
);

const photoIdRowSchema = photoSchema.pick({ id: true }).transform(({ id }) => id);

export const FROM_ANALYZED_PHOTOS = `FROM photos
  LEFT JOIN measurements ON measurements.photoId = photos.id
  LEFT JOIN comparisons ON comparisons.photoId = photos.id`;

/** Each nested schema reads its own columns from the joined row. A baseline has no comparison. */
function nestAnalysisColumns(row: Record<string, unknown>): Record<string, unknown> {
  return { ...row, measurement: row, comparison: row.comparability === null ? null : row };
}

export function selectPhoto(reader: ReadHandle, photoId: string): Promise<AnalyzedPhoto> {
  const sql = `SELECT * ${FROM_ANALYZED_PHOTOS} WHERE id = ?`;
  return selectRecord(reader, analyzedPhotoSchema, sql, [photoId]);
}

export async function findPhoto(
  reader: ReadHandle,
  photoId: string,
): Promise<AnalyzedPhoto | null> {
  const sql = `SELECT * ${FROM_ANALYZED_PHOTOS} WHERE id = ?`;
  return (await selectRecords(reader, analyzedPhotoSchema, sql, [photoId])).at(0) ?? null;
}

/** Oldest first. */
export function selectSpotPhotoIds(reader: ReadHandle, spotId: string): Promise<string[]> {
  const sql = "SELECT id FROM photos WHERE spotId = ? ORDER BY takenAt, rowid";
  return selectRecords(reader, photoIdRowSchema, sql, [spotId]);
}

/** Oldest first. */
export function selectSpotPhotos(reader: ReadHandle, spotId: string): Promise<AnalyzedPhoto[]> {
  const sql = `SELECT * ${FROM_ANALYZED_PHOTOS} WHERE spotId = ? ORDER BY takenAt, photos.rowid`;
  return selectRecords(reader, analyzedPhotoSchema, sql, [spotId]);
}

export function upsertPhoto(transaction: Transaction, photo: Photo): Promise<void> {
  return upsertRecord(transaction, "photos", photoSchema, photo);
}

/** Cascades to the photo's analysis. Its symptoms stay, with `photoId` null. */
export function deletePhotoRow(transaction: Transaction, photoId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM photos WHERE id = ?", [photoId]);
}
