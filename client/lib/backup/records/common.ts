import { z } from "zod";

/*
 * The schemas of this directory are the JSON records of format versions 1 and 2. They share nothing
 * with `types/`: a change to an app type must fail the type check, not reject existing backups. A
 * new field needs a default for older files, and a new `FORMAT_VERSION` once this one is released.
 */

export const backupTimestamp = z.codec(z.int(), z.date(), {
  decode: (milliseconds) => new Date(milliseconds),
  encode: (date) => date.getTime(),
});
export const backupPoint = z.tuple([z.number(), z.number()]);
export const backupFraction = z.number().min(0).max(1);
export const backupNote = z.string().max(1000);
export const backupLabel = z.string().trim().min(1).max(40);

/** The fields that a spot and a zone share. */
export const trackedItemSchema = z.object({
  id: z.uuid(),
  bodyArea: z.enum([
    "head",
    "neck",
    "chest",
    "abdomen",
    "upperBack",
    "lowerBack",
    "arm",
    "hand",
    "leg",
    "foot",
    "other",
  ]),
  side: z.enum(["left", "right", "center", "none"]),
  reminderMonths: z.literal([0, 1, 3, 6, 12]),
  selfCheckedAt: backupTimestamp.nullable().default(null),
  createdAt: backupTimestamp,
  updatedAt: backupTimestamp,
});
