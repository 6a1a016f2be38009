import { z } from "zod";

import { pointSchema, type Point } from "./geometry";

const pixelSizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });

/** The same skin in both photos, in pixels of the analyzed images. */
const pointMatchSchema = z.object({ earlier: pointSchema, later: pointSchema });
export type PointMatch = z.infer<typeof pointMatchSchema>;

/** The non-rigid alignment of two zone photos. Read it through `lib/analysis/zones/mapping`. */
export const zoneMappingSchema = z.object({
  earlierSize: pixelSizeSchema,
  laterSize: pixelSizeSchema,
  /** Each `later` point is the center of one cell of a regular grid: the compared skin. */
  matches: z.array(pointMatchSchema).min(1),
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
