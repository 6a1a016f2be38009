import { z } from "zod";

import { sizeReferenceSchema, type Comparison, type Measurement } from "./analysis";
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
  takenAt: z.date(),
  /** Both paths are relative to the data directory. */
  filePath: z.string(),
  thumbnailPath: z.string(),
  widthPx: z.int().positive(),
  source: z.enum(["camera", "library"]),
  note: noteSchema,
  sizeReference: sizeReferenceSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export interface PhotoAnalysis {
  measurement: Measurement;
  /** Against the spot's baseline; null for the baseline itself. */
  comparison: Comparison | null;
}

export type AnalyzedPhoto = Photo & PhotoAnalysis;

/** The subset of a `PhotoAnalysis` that the attention rules read. */
export interface PhotoMetrics {
  measurement: Pick<
    Measurement,
    "isTraced" | "contourConfidence" | "luminance" | "sharpness" | "areaRatio" | "irregularity"
  >;
  comparison: Omit<Comparison, "alignment" | "framingRatio"> | null;
}

/** The subset of an `AnalyzedPhoto` that lists read; it omits the large columns. */
export type PhotoSummary = Pick<Photo, "id" | "spotId" | "takenAt" | "filePath" | "thumbnailPath"> &
  PhotoMetrics;

/** The two JPEG files of a photo. */
export interface EncodedPhoto {
  jpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
}
