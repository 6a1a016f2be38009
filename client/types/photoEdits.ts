import { z } from "zod";

import { contourCorrectionSchema } from "./analysis";
import { circleSchema, pointSchema } from "./geometry";

/*
 * Shot coordinates locate a point on the uncropped, unrotated shot. The origin is its center and
 * the unit is its short side, so they do not change with the crop or the rotation.
 */

export interface ShotSize {
  width: number;
  height: number;
}

/** A square region of the shot: the stored crop, or the part that an editor shows. */
const cropSchema = z.object({
  /** In shot coordinates. */
  center: pointSchema,
  /** The square's side divided by the shot's short side. */
  fraction: z.number().positive(),
  /** Clockwise. */
  rotationDegrees: z.literal([0, 90, 180, 270]),
});
export type Crop = z.infer<typeof cropSchema>;

const coinMarkSchema = z.object({
  kind: z.literal("coin"),
  /** Empty when the mark was recovered from a size reference that matches no coin. */
  coinId: z.string(),
  circle: circleSchema,
  /** The coin's diameter. */
  lengthMm: z.number().positive(),
});
export type CoinMark = z.infer<typeof coinMarkSchema>;

const rulerMarkSchema = z.object({
  kind: z.literal("ruler"),
  endpoints: z.tuple([pointSchema, pointSchema]),
  lengthMm: z.number().positive(),
});
export type RulerMark = z.infer<typeof rulerMarkSchema>;

/** An object of known size, in shot coordinates. */
export type ScaleMark = CoinMark | RulerMark;

/** How the stored square and its measurement derive from the shot, in shot coordinates. */
export const photoEditsSchema = z.object({
  crop: cropSchema,
  correction: contourCorrectionSchema.nullable(),
  scaleMark: z.discriminatedUnion("kind", [coinMarkSchema, rulerMarkSchema]).nullable(),
});
export type PhotoEdits = z.infer<typeof photoEditsSchema>;

export type EditorKind = "crop" | "contour" | "scale";
