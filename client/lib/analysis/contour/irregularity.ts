import { getPerimeter, getPolygonArea, resamplePolygon } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

/** A regular polygon of this many sides scores 1.001. */
const POINT_COUNT = 64;
/**
 * Two passes smooth by one point, which is a tenth of the radius. Finer detail depends on focus and
 * light, and more smoothing hides the notches that the border trend must show.
 */
const SMOOTHING_PASS_COUNT = 2;

function smoothPoints(points: Point[]): Point[] {
  return points.map(([x, y], index) => {
    const [previousX, previousY] = points[(index + points.length - 1) % points.length];
    const [nextX, nextY] = points[(index + 1) % points.length];
    return [(previousX + 2 * x + nextX) / 4, (previousY + 2 * y + nextY) / 4];
  });
}

/** Perimeter² / (4π · area) of the smoothed `contour`: 1 for a circle, 0 without a contour. */
export function getIrregularity(contour: Point[]): number {
  let smoothed = resamplePolygon(contour, POINT_COUNT);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) smoothed = smoothPoints(smoothed);
  const area = getPolygonArea(smoothed);
  return area === 0 ? 0 : getPerimeter(smoothed) ** 2 / (4 * Math.PI * area);
}
