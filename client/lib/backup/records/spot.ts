import { z } from "zod";

import { backupLabel, backupNote, backupPoint, backupTimestamp, trackedItemSchema } from "./common";

const spotSchema = trackedItemSchema.extend({
  /** Absent in version 1. */
  spotNumber: z.int().positive().optional(),
  label: backupLabel,
  notes: backupNote,
  pin: z.object({ view: z.enum(["front", "back"]), position: backupPoint }).nullable(),
  status: z.enum(["active", "archived", "removed"]),
  baselinePhotoId: z.uuid().nullable(),
  isBaselineChosen: z.boolean().default(false),
  remeasuredWarning: z
    .object({ level: z.enum(["moderate", "elevated"]), takenOn: z.iso.date() })
    .nullable()
    .default(null),
  /** Only in version 1. The file holds no paths: a restore builds them from UUIDs. */
  locationPhoto: z
    .object({ fileId: z.uuid(), aspectRatio: z.number().positive(), marker: backupPoint })
    .nullish(),
});

const symptomSchema = z.object({
  id: z.uuid(),
  photoId: z.uuid().nullable(),
  kind: z.enum(["new", "changing", "bleeding", "painful", "itchy", "worrying"]),
  loggedAt: backupTimestamp,
  clearedAt: backupTimestamp.nullable(),
});

const visitSchema = z.object({
  id: z.uuid(),
  visitedAt: backupTimestamp,
  visitedOn: z.iso.date(),
  outcome: z.enum(["examined", "removed"]),
  note: backupNote,
});

/** Followed by `photoCount` photos. In version 1, a JPEG precedes them if `hasLocationJpeg`. */
export const spotRecordSchema = z.object({
  spot: spotSchema,
  symptoms: z.array(symptomSchema),
  visits: z.array(visitSchema).default([]),
  locations: z.array(z.object({ zonePhotoId: z.uuid(), marker: backupPoint })).default([]),
  hasLocationJpeg: z.boolean().optional(),
  photoCount: z.int().min(0),
});
export type SpotRecord = z.infer<typeof spotRecordSchema>;
