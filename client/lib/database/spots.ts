import { z } from "zod";

import type { Database } from "@/types/services";
import { bodyPinSchema, locationPhotoSchema, spotSchema, type Spot } from "@/types/spot";

import {
  createJsonColumn,
  selectRecord,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

const spotRowSchema = spotSchema.extend({
  pin: createJsonColumn(bodyPinSchema).nullable(),
  locationPhoto: createJsonColumn(locationPhotoSchema).nullable(),
  createdAt: timestampColumn,
  updatedAt: timestampColumn,
});

const olderSpotCountsSchema = z.object({ olderSpotCount: z.int(), olderActiveSpotCount: z.int() });
export type OlderSpotCounts = z.infer<typeof olderSpotCountsSchema>;

const reminderSourceSchema = spotSchema
  .pick({ id: true, status: true, reminderMonths: true })
  .extend({ latestTakenAt: timestampColumn.nullable() });
export type ReminderSource = z.infer<typeof reminderSourceSchema>;

/** Oldest first. */
export function selectSpots(database: Database): Promise<Spot[]> {
  return selectRecords(database, spotRowSchema, "SELECT * FROM spots ORDER BY createdAt, rowid");
}

export function selectSpot(database: Database, spotId: string): Promise<Spot> {
  return selectRecord(database, spotRowSchema, "SELECT * FROM spots WHERE id = ?", [spotId]);
}

/** Counts the spots that precede `spotId` in the order of `selectSpots`. */
export function countOlderSpots(database: Database, spotId: string): Promise<OlderSpotCounts> {
  return selectRecord(
    database,
    olderSpotCountsSchema,
    `SELECT COUNT(*) AS olderSpotCount,
            COUNT(*) FILTER (WHERE status = 'active') AS olderActiveSpotCount
     FROM spots WHERE (createdAt, rowid) < (SELECT createdAt, rowid FROM spots WHERE id = ?)`,
    [spotId],
  );
}

export function selectReminderSources(database: Database): Promise<ReminderSource[]> {
  return selectRecords(
    database,
    reminderSourceSchema,
    `SELECT id, status, reminderMonths,
            (SELECT MAX(takenAt) FROM photos WHERE spotId = spots.id) AS latestTakenAt
     FROM spots`,
  );
}

export function upsertSpot(database: Database, spot: Spot): Promise<void> {
  return upsertRecord(database, "spots", spotSchema, spot);
}

/** Cascades to the spot's photos, analyses and symptoms. */
export function deleteSpotRow(database: Database, spotId: string): Promise<void> {
  return database.runStatement("DELETE FROM spots WHERE id = ?", [spotId]);
}
