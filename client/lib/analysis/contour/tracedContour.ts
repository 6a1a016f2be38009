import { clamp } from "es-toolkit";

import { getConvexHull, getEquivalentRadius } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { smoothPolygon } from "../raster/smoothPolygon";

/** In equivalent radii: enough to remove the jitter of a stroke and the tail where the ends overlap. */
const SMOOTHING_SIGMA = 0.03;
const RASTER_SIZE_PX = 160;
/** One pixel of the analyzed copy, in frame widths. A smaller loop encloses no color to measure. */
export const MIN_TRACE_RADIUS = 1 / 256;

/** Closes a traced `path` into a simple polygon in the frame; empty when it encloses nothing. */
export function closeTracedPath(path: Point[]): Point[] {
  const clamped = path.map(([x, y]): Point => [clamp(x, 0, 1), clamp(y, 0, 1)]);
  // The hull's area is meaningful even where the path crosses itself or goes around twice.
  const sigma = SMOOTHING_SIGMA * getEquivalentRadius(getConvexHull(clamped));
  const contour = smoothPolygon(clamped, sigma, RASTER_SIZE_PX);
  return getEquivalentRadius(contour) < MIN_TRACE_RADIUS ? [] : contour;
}
