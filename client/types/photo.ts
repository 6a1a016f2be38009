import { z } from "zod";

import { type Comparison, type Measurement, sizeReferenceSchema } from "./analysis";
import type { UnusableCause } from "./attention";
import { calendarDaySchema } from "./calendarDay";
import { photoEditsSchema } from "./photoEdits";
import { noteSchema } from "./spot";

/** How a shot was framed. A follow-up starts from its baseline's values. */
export const captureSettingsSchema = z.object({
  /** 0–1 of a device-specific maximum. */
  cameraZoom: z.number().min(0).max(1),
  isTorchOn: z.boolean(),
  cameraFacing: z.enum(["back", "front"]),
  /** Side of the stored square divided by the short side of the uncropped shot. */
  cropFraction: z.number().positive().max(1),
});
export type CaptureSettings = z.infer<typeof captureSettingsSchema>;
export type CameraFacing = CaptureSettings["cameraFacing"];

export const photoSchema = captureSettingsSchema.extend({
  id: z.uuid(),
  spotId: z.uuid(),
  /** Orders the photos. It is never displayed. */
  takenAt: z.date(),
  /** The day of `takenAt` in the time zone in which the date was set. */
  takenOn: calendarDaySchema,
  /**
   * The newest photo that the spot already had, if the phone's clock dated this camera photo before
   * it. One of the two dates is then wrong, and this photo is known to be the later one.
   */
  conflictingPhotoId: z.uuid().nullable(),
  /** All paths are relative to the data directory. */
  filePath: z.string(),
  thumbnailPath: z.string(),
  /** The uncropped shot; null for a photo that has only its square. */
  shotPath: z.string().nullable(),
  /** Relative to the shot, or to the square when `shotPath` is null. Null in version 1. */
  edits: photoEditsSchema.nullable(),
  /** Identifies the imported picture, so that a second import of it is recognized. */
  sourceHash: z.string().nullable(),
  widthPx: z.int().positive(),
  source: z.enum(["camera", "library"]),
  note: noteSchema,
  sizeReference: sizeReferenceSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The fields that order a photo. */
export type PhotoDate = Pick<Photo, "id" | "takenAt" | "takenOn" | "conflictingPhotoId">;

/** Dated after the clock, or by the clock on a day before a photo that was saved earlier. */
export type DateAnomaly = "future" | "backdated";

export interface PhotoAnalysis {
  measurement: Measurement;
  /** Against the spot's baseline; null for the baseline itself. */
  comparison: Comparison | null;
}

export type AnalyzedPhoto = Photo & PhotoAnalysis;

export type CheckedPhoto = AnalyzedPhoto & { isFileMissing: boolean };

/** The subset of a `PhotoAnalysis` that the attention rules read. */
export interface PhotoMetrics {
  measurement: Pick<
    Measurement,
    "isTraced" | "contourConfidence" | "luminance" | "sharpness" | "areaRatio" | "irregularity"
  >;
  comparison: Omit<Comparison, "alignment" | "framingRatio"> | null;
}

/** The subset of an `AnalyzedPhoto` that lists read; it omits the large columns. */
export type PhotoSummary = PhotoDate &
  Pick<Photo, "spotId" | "filePath" | "thumbnailPath"> &
  PhotoMetrics;

/** The two JPEG files of a photo. */
export interface EncodedPhoto {
  jpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
}

export type QualityProblem = UnusableCause | "centerSpot" | "moveCloser" | "moveBack";
