import { z } from "zod";

import { backupLabel, backupPoint, backupTimestamp, trackedItemSchema } from "./common";

const markSchema = z.object({
  id: z.uuid(),
  zonePhotoId: z.uuid(),
  position: backupPoint,
  earlierPhotoId: z.uuid().nullable(),
  earlierPosition: backupPoint,
  strength: z.number(),
  answer: z.enum(["tracked", "dismissed"]).nullable(),
});

/** Followed by `photoCount` zone photos. */
export const zoneRecordSchema = z.object({
  zone: trackedItemSchema.extend({ name: backupLabel, suggestionId: z.string().nullable() }),
  marks: z.array(markSchema),
  photoCount: z.int().min(0),
});
export type ZoneRecord = z.infer<typeof zoneRecordSchema>;

/** Followed by each JPEG that it declares. */
export const zonePhotoRecordSchema = z.object({
  photo: z.object({
    id: z.uuid(),
    takenAt: backupTimestamp,
    takenOn: z.iso.date(),
    aspectRatio: z.number().positive(),
    searchStatus: z.enum(["first", "pending", "aligned", "unaligned"]),
  }),
  hasJpeg: z.boolean(),
  hasThumbnailJpeg: z.boolean(),
});
export type ZonePhotoRecord = z.infer<typeof zonePhotoRecordSchema>;
