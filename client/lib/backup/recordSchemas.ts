/**
 * The JSON records of format versions 1 and 2. This is a released format, so it shares no schema with
 * `types/`: a change to an app type must fail the type check here, not reject existing backups.
 * A new field needs a default for older files, and a new `FORMAT_VERSION` so that an older app
 * does not drop it silently.
 */
import { z } from "zod";

const timestamp = z.codec(z.int(), z.date(), {
  decode: (milliseconds) => new Date(milliseconds),
  encode: (date) => date.getTime(),
});
const point = z.tuple([z.number(), z.number()]);
const fraction = z.number().min(0).max(1);
const note = z.string().max(1000);

const settingsSchema = z.object({
  reminderHour: z.int().min(0).max(23),
  overlayGhost: z.boolean(),
  isLiveHintsEnabled: z.boolean(),
  captureTimerSeconds: z.int().min(0),
  isVoiceEnabled: z.boolean(),
  isAutoShutterEnabled: z.boolean(),
  isAppLockEnabled: z.boolean(),
  disclaimerAcceptedAt: timestamp.nullable(),
  backupPromptDismissedAt: timestamp.nullable(),
});

export const manifestSchema = z.object({
  createdAt: timestamp,
  photoCount: z.int().min(0),
  settings: settingsSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

const spotSchema = z.object({
  id: z.uuid(),
  label: z.string().trim().min(1).max(40),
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
  notes: note,
  reminderMonths: z.literal([0, 1, 3, 6, 12]),
  pin: z.object({ view: z.enum(["front", "back"]), position: point }).nullable(),
  status: z.enum(["active", "archived"]),
  baselinePhotoId: z.uuid().nullable(),
  isBaselineChosen: z.boolean().default(false),
  /** The file holds no paths. A restore builds them from UUIDs. */
  locationPhoto: z
    .object({ fileId: z.uuid(), aspectRatio: z.number().positive(), marker: point })
    .nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const measurementSchema = z.object({
  contour: z.array(point),
  seedPoint: point.nullable(),
  isTraced: z.boolean(),
  contourConfidence: fraction,
  luminance: z.number().min(0).max(255),
  sharpness: fraction,
  centerOffset: z.number().min(0),
  areaRatio: fraction,
  meanLab: z.tuple([z.number(), z.number(), z.number()]),
  irregularity: z.number().min(0),
  algorithmVersion: z.int(),
});

const comparisonSchema = z.object({
  relativeAreaPct: z.number().nullable(),
  colorDeltaE: z.number().nullable(),
  framingRatio: z.number().min(0),
  comparability: fraction,
  isScaleVerified: z.boolean(),
  alignment: z
    .object({ scale: z.number().positive(), rotationRadians: z.number(), translation: point })
    .nullable(),
  hasLocalDarkening: z.boolean(),
  hasSpread: z.boolean(),
});

const photoSchema = z.object({
  id: z.uuid(),
  takenAt: timestamp,
  /** Absent in version 1. */
  takenOn: z.iso.date().optional(),
  conflictingPhotoId: z.uuid().nullable().default(null),
  widthPx: z.int().positive(),
  source: z.enum(["camera", "library"]),
  note,
  cameraZoom: fraction,
  isTorchOn: z.boolean(),
  cameraFacing: z.enum(["back", "front"]),
  cropFraction: z.number().positive().max(1),
  sizeReference: z
    .object({
      frameWidthMm: z.number().positive(),
      coin: z.object({ center: point, radius: z.number().positive() }).nullable(),
    })
    .nullable(),
  measurement: measurementSchema,
  comparison: comparisonSchema.nullable(),
});

const symptomSchema = z.object({
  id: z.uuid(),
  photoId: z.uuid().nullable(),
  kind: z.enum(["new", "changing", "bleeding", "painful", "itchy", "worrying"]),
  loggedAt: timestamp,
  clearedAt: timestamp.nullable(),
});

/** Followed by the location photo's JPEG if `hasLocationJpeg`, then by `photoCount` photos. */
export const spotRecordSchema = z.object({
  spot: spotSchema,
  symptoms: z.array(symptomSchema),
  hasLocationJpeg: z.boolean(),
  photoCount: z.int().min(0),
});
export type SpotRecord = z.infer<typeof spotRecordSchema>;

/** Followed by each JPEG that it declares. A file that the phone had lost is absent. */
export const photoRecordSchema = z.object({
  photo: photoSchema,
  hasJpeg: z.boolean(),
  hasThumbnailJpeg: z.boolean(),
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
