import { z } from "zod";

import { circleSchema, pointSchema } from "./geometry";

/** 8-bit sRGB pixels, 4 bytes each, in row-major order. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** The physical scale of a photo, taken from a coin or a ruler in the uncropped shot. */
export const sizeReferenceSchema = z.object({
  /** Width of the stored square photo on the skin. */
  frameWidthMm: z.number().positive(),
  /** The coin in the stored photo's coordinates (it may lie outside 0–1); null for a ruler. */
  coin: circleSchema.nullable(),
});
export type SizeReference = z.infer<typeof sizeReferenceSchema>;

export const contourCorrectionSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("tap"),
    seedPoint: pointSchema,
    /** Counts the repeated taps, each of which selects the next candidate outline. */
    candidateIndex: z.int().min(0).optional(),
    /** The app repeated the baseline's tap, so the user did not choose this contour. */
    isInherited: z.boolean().optional(),
  }),
  z.object({ kind: z.literal("trace"), contour: z.array(pointSchema) }),
]);
export type ContourCorrection = z.infer<typeof contourCorrectionSchema>;

/** Everything that is measured on one photo alone. */
export const measurementSchema = z.object({
  /** Closed polygon; empty when no spot was found, and then `areaRatio` is 0. */
  contour: z.array(pointSchema),
  /** The point that the user tapped to select the spot. */
  seedPoint: pointSchema.nullable(),
  /** The user drew `contour`. Its `contourConfidence` is then 1. */
  isTraced: z.boolean(),
  contourConfidence: z.number().min(0).max(1),
  luminance: z.number().min(0).max(255),
  sharpness: z.number().min(0).max(1),
  centerOffset: z.number().min(0),
  areaRatio: z.number().min(0).max(1),
  meanLab: z.tuple([z.number(), z.number(), z.number()]),
  irregularity: z.number().min(0),
  algorithmVersion: z.int(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/**
 * Maps a follow-up point `p` to the baseline point `scale · R(rotationRadians) · p + translation`.
 * The y axis points down, so a positive angle is clockwise. `scale < 1` means a closer follow-up.
 * With `isMirrored`, the x of `p` is negated first.
 */
export const alignmentSchema = z.object({
  scale: z.number().positive(),
  rotationRadians: z.number(),
  translation: pointSchema,
  /** Absent from the JSON that version 1 stored. */
  isMirrored: z.boolean().default(false),
});
export type Alignment = z.infer<typeof alignmentSchema>;

/** A follow-up measured against a baseline. The two deltas are null if either has no contour. */
export const comparisonSchema = z.object({
  relativeAreaPct: z.number().nullable(),
  colorDeltaE: z.number().nullable(),
  framingRatio: z.number().min(0),
  comparability: z.number().min(0).max(1),
  /** The scale came from `alignment`, or from a size reference in both photos. */
  isScaleVerified: z.boolean(),
  alignment: alignmentSchema.nullable(),
  hasLocalDarkening: z.boolean(),
  hasLocalLightening: z.boolean(),
  hasSpread: z.boolean(),
  hasShapeChange: z.boolean(),
  /** The photo with a clipped channel around the spot. The deltas then rest on the other channels. */
  overexposure: z.enum(["none", "baseline", "followUp"]),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** One side of a comparison. `image` is the 256 px copy, or null when its file is missing. */
export interface ComparisonInput {
  image: RgbaImage | null;
  measurement: Measurement;
  sizeReference: SizeReference | null;
  /** The user picked this contour by a tap, so a comparison keeps it, as it keeps a traced one. */
  isContourChosen?: boolean;
}

export type CaptureHint =
  "tooDark" | "tooBright" | "holdStill" | "centerSpot" | "moveCloser" | "moveBack";
