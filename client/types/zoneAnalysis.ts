import { z } from "zod";

import { pointSchema, type Point } from "./geometry";

const pixelSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });
export type PixelSize = z.infer<typeof pixelSizeSchema>;

/** The same skin in both photos, in pixels of the reduced images. */
const pointMatchSchema = z.object({ earlier: pointSchema, later: pointSchema });
export type PointMatch = z.infer<typeof pointMatchSchema>;

/** The non-rigid alignment of two zone photos. Read it through `lib/analysis/zones/mapping`. */
export const zoneMappingSchema = z.object({
  earlierSize: pixelSizeSchema,
  laterSize: pixelSizeSchema,
  matches: z.array(pointMatchSchema).min(1),
  /** Row-major indices of the later photo's grid cells whose skin was compared. */
  comparedCells: z.array(z.int().nonnegative()),
});
export type ZoneMapping = z.infer<typeof zoneMappingSchema>;

/** Positions are fractions of each photo's width and height. */
export interface NewMark {
  position: Point;
  earlierPosition: Point;
  /** The mark's contrast with the skin around it, in natural log units. */
  strength: number;
}

export interface ZoneComparison {
  mapping: ZoneMapping;
  /** Strongest first. */
  newMarks: NewMark[];
}
