import { pointSchema } from "@/types/geometry";
import {
  type LocationPhoto,
  type SpotLocation,
  spotLocationSchema,
  zonePhotoSchema,
} from "@/types/zone";

import type { ReadHandle, Transaction } from "./connection";
import { createJsonColumn, selectRecords, upsertRecord } from "./rows";

export const spotLocationRowSchema = spotLocationSchema.extend({
  marker: createJsonColumn(pointSchema),
});

const locationRowSchema = spotLocationRowSchema.extend(
  zonePhotoSchema.pick({ zoneId: true, filePath: true, thumbnailPath: true, aspectRatio: true })
    .shape,
);

const SELECT_LOCATIONS = "SELECT * FROM spotLocations JOIN zonePhotos ON id = zonePhotoId";
const OLDEST_FIRST = "ORDER BY takenAt, zonePhotos.rowid";

/** The spot on each zone photo that shows it, oldest first. */
export function selectSpotLocations(reader: ReadHandle, spotId: string): Promise<LocationPhoto[]> {
  return selectRecords(
    reader,
    locationRowSchema,
    `${SELECT_LOCATIONS} WHERE spotId = ? ${OLDEST_FIRST}`,
    [spotId],
  );
}

/** Each spot that has a location, on the newest zone photo that shows it. */
export function selectNewestLocations(reader: ReadHandle): Promise<LocationPhoto[]> {
  // With MAX, SQLite takes the other columns from the row that holds the maximum.
  const sql = `SELECT *, MAX(takenAt) FROM (${SELECT_LOCATIONS}) GROUP BY spotId`;
  return selectRecords(reader, locationRowSchema, sql);
}

/** Every spot on every photo of the zone. */
export function selectZoneLocations(reader: ReadHandle, zoneId: string): Promise<LocationPhoto[]> {
  const sql = `${SELECT_LOCATIONS} WHERE zoneId = ? ${OLDEST_FIRST}`;
  return selectRecords(reader, locationRowSchema, sql, [zoneId]);
}

export function upsertSpotLocation(
  transaction: Transaction,
  location: SpotLocation,
): Promise<void> {
  return upsertRecord(transaction, "spotLocations", spotLocationSchema, location);
}

/** Deletes the spot's locations, except those in `keptZoneId`. */
export function deleteSpotLocationRows(
  transaction: Transaction,
  spotId: string,
  keptZoneId: string | null = null,
): Promise<void> {
  return transaction.runStatement(
    `DELETE FROM spotLocations
     WHERE spotId = ? AND zonePhotoId NOT IN (SELECT id FROM zonePhotos WHERE zoneId = ?)`,
    [spotId, keptZoneId],
  );
}
