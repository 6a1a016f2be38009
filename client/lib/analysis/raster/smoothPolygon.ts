import { maxBy } from "es-toolkit";

import type { Point } from "@/types/geometry";

import { applyGaussianBlur } from "../image/blur";
import { findComponents } from "../image/components";
import { convertMaskToPlane, thresholdPlane, type Plane } from "../image/plane";
import { getPercentile } from "../image/statistics";
import { rasterizePolygon } from "./rasterize";
import { traceIsoline } from "./traceIsoline";

/** The raster extends this many `sigma` beyond the polygon, so that its edge does not cut the blur. */
const MARGIN_SIGMAS = 1.5;

/** The outer boundary of the largest region above half of the maximum; empty for a zero plane. */
function traceLargestRegion(plane: Plane): Point[] {
  const level = getPercentile(plane.data, 1) / 2;
  const largest = maxBy(findComponents(thresholdPlane(plane, level)), (region) => region.length);
  return largest === undefined ? [] : traceIsoline(plane, level, largest[0]);
}

/**
 * Fills `polygon` on a raster of `sizePx` fitted around it, blurs it by `sigma` (in the polygon's
 * units) and traces the result, which never crosses itself. Empty when `polygon` has no area.
 */
export function smoothPolygon(polygon: Point[], sigma: number, sizePx: number): Point[] {
  if (polygon.length < 3 || sigma <= 0) return [];
  const xs = polygon.map(([x]) => x);
  const ys = polygon.map(([, y]) => y);
  const left = Math.min(...xs) - MARGIN_SIGMAS * sigma;
  const top = Math.min(...ys) - MARGIN_SIGMAS * sigma;
  const side = Math.max(Math.max(...xs) - left, Math.max(...ys) - top) + MARGIN_SIGMAS * sigma;

  const mask = rasterizePolygon(
    polygon.map(([x, y]) => [(x - left) / side, (y - top) / side]),
    sizePx,
  );
  const blurred = applyGaussianBlur(convertMaskToPlane(mask), (sigma / side) * sizePx);
  return traceLargestRegion(blurred).map(([x, y]) => [left + x * side, top + y * side]);
}
