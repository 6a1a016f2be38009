import { pointSchema } from "@/types/geometry";
import {
  type LocationPhoto,
  type SpotLocation,
  spotLocationSchema,
  zonePhotoSchema,
} from "@/types/zone";

import type { ReadHandle, Transaction } from "./connection";
import { createJsonColumn, selectRecords, upsertRecord } from "./rows";

const locationRowSchema = spotLocationSchema
  .extend(
    zonePhotoSchema.pick({ zoneId: true, filePath: true, thumbnailPath: true, aspectRatio: true })
      .shape,
  )
  .extend({ marker: createJsonColumn(pointSchema) });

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

export function upsertSpotLocation(
  transaction: Transaction,
  location: SpotLocation,
): Promise<void> {
  return upsertRecord(transaction, "spotLocations", spotLocationSchema, location);
}
