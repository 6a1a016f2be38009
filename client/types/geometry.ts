import { z } from "zod";

/** `[x, y]` with the origin at the top left. The frame spans 0 to 1 unless stated otherwise. */
export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

export const circleSchema = z.object({ center: pointSchema, radius: z.number().positive() });
export type Circle = z.infer<typeof circleSchema>;

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The size of a view, in screen points. */
export interface FrameSize {
  width: number;
  height: number;
}
