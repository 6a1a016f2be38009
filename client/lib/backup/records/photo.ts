import { z } from "zod";

import { comparisonRecordSchema, measurementRecordSchema } from "./analysis";
import { backupFraction, backupNote, backupPoint, backupTimestamp } from "./common";

const circle = z.object({ center: backupPoint, radius: z.number().positive() });
const lengthMm = z.number().positive();

const editsSchema = z.object({
  crop: z.object({
    center: backupPoint,
    fraction: z.number().positive(),
    rotationDegrees: z.literal([0, 90, 180, 270]),
  }),
  correction: z
    .discriminatedUnion("kind", [
      z.object({
        kind: z.literal("tap"),
        seedPoint: backupPoint,
        candidateIndex: z.int().min(0).optional(),
        isInherited: z.boolean().optional(),
      }),
      z.object({ kind: z.literal("trace"), contour: z.array(backupPoint) }),
    ])
    .nullable(),
  scaleMark: z
    .discriminatedUnion("kind", [
      z.object({ kind: z.literal("coin"), coinId: z.string(), circle, lengthMm }),
      z.object({
        kind: z.literal("ruler"),
        endpoints: z.tuple([backupPoint, backupPoint]),
        lengthMm,
      }),
    ])
    .nullable(),
});

const photoSchema = z.object({
  id: z.uuid(),
  takenAt: backupTimestamp,
  /** Absent in version 1. */
  takenOn: z.iso.date().optional(),
  conflictingPhotoId: z.uuid().nullable().default(null),
  edits: editsSchema.nullable().default(null),
  sourceHash: z.string().nullable().default(null),
  widthPx: z.int().positive(),
  source: z.enum(["camera", "library"]),
  note: backupNote,
  cameraZoom: backupFraction,
  isTorchOn: z.boolean(),
  cameraFacing: z.enum(["back", "front"]),
  cropFraction: z.number().positive().max(1),
  sizeReference: z
    .object({
      frameWidthMm: z.number().positive(),
      coin: circle.nullable(),
    })
    .nullable(),
  measurement: measurementRecordSchema,
  comparison: comparisonRecordSchema.nullable(),
});

/** Followed by each JPEG that it declares. A file that the phone had lost is absent. */
export const photoRecordSchema = z.object({
  photo: photoSchema,
  hasJpeg: z.boolean(),
  hasThumbnailJpeg: z.boolean(),
  hasShotJpeg: z.boolean().default(false),
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
