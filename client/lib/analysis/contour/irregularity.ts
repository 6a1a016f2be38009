import {
  getEquivalentRadius,
  getPerimeter,
  getPolygonArea,
  resamplePolygon,
} from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { smoothPolygon } from "../raster/smoothPolygon";

/** In equivalent radii. Finer detail depends on focus and light, so it differs between retakes. */
const SMOOTHING_SIGMA = 0.25;
const RASTER_SIZE_PX = 64;
/** Few enough to drop the raster's steps; a regular polygon of this many sides scores 1.001. */
const POINT_COUNT = 48;

/** Perimeter² / (4π · area) of the smoothed `contour`: 1 for a circle, 0 without a contour. */
export function getIrregularity(contour: Point[]): number {
  const sigma = SMOOTHING_SIGMA * getEquivalentRadius(contour);
  const smoothed = resamplePolygon(smoothPolygon(contour, sigma, RASTER_SIZE_PX), POINT_COUNT);
  const area = getPolygonArea(smoothed);
  return area === 0 ? 0 : getPerimeter(smoothed) ** 2 / (4 * Math.PI * area);
}
