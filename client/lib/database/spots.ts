import { z } from "zod";

import { calendarDaySchema } from "@/types/calendarDay";
import type { Database } from "@/types/services";
import { bodyPinSchema, locationPhotoSchema, type Spot, spotSchema } from "@/types/spot";

import {
  booleanColumn,
  createJsonColumn,
  selectRecord,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

const spotRowSchema = spotSchema.extend({
  pin: createJsonColumn(bodyPinSchema).nullable(),
  locationPhoto: createJsonColumn(locationPhotoSchema).nullable(),
  isBaselineChosen: booleanColumn,
  createdAt: timestampColumn,
  updatedAt: timestampColumn,
});

const olderSpotCountsSchema = z.object({ olderSpotCount: z.int(), olderActiveSpotCount: z.int() });
export type OlderSpotCounts = z.infer<typeof olderSpotCountsSchema>;

const reminderSourceSchema = spotSchema
  .pick({ id: true, status: true, reminderMonths: true })
  .extend({ takenAt: timestampColumn, takenOn: calendarDaySchema });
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

/** Each spot that has a photo, with its newest one that is not after `now`, or else with any. */
export function selectReminderSources(database: Database, now: Date): Promise<ReminderSource[]> {
  return selectRecords(
    database,
    reminderSourceSchema,
    `SELECT spots.id, status, reminderMonths, takenAt, takenOn FROM spots JOIN photos ON photos.id = COALESCE(
       (SELECT id FROM photos WHERE spotId = spots.id AND takenAt <= ? ORDER BY takenAt DESC LIMIT 1),
       baselinePhotoId
     )`,
    [now.getTime()],
  );
}

export function upsertSpot(database: Database, spot: Spot): Promise<void> {
  return upsertRecord(database, "spots", spotSchema, spot);
}

/** Cascades to the spot's photos, analyses and symptoms. */
export function deleteSpotRow(database: Database, spotId: string): Promise<void> {
  return database.runStatement("DELETE FROM spots WHERE id = ?", [spotId]);
}
