import { polygonContains } from "d3-polygon";
import { chunk, minBy, range } from "es-toolkit";

import { BODY_SILHOUETTE_PATH, BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { getPointDistance } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";

/** In screen points. The drawn wrist is narrower than a touch target. */
const TAP_TOLERANCE = 14;
const VERTICES_PER_CURVE = 12;
const SILHOUETTE_VERTICES = flattenPath(BODY_SILHOUETTE_PATH);

/**
 * Returns `position` when it is on the body, the nearest point of the outline when it is close, and
 * null otherwise. `figureScale` is the number of screen points per view box unit.
 */
export function snapTapToBody(position: Point, figureScale: number): Point | null {
  const { width, height } = BODY_VIEW_BOX;
  const point: Point = [position[0] * width, position[1] * height];
  if (polygonContains(SILHOUETTE_VERTICES, point)) return position;

  const nearest = minBy(SILHOUETTE_VERTICES, (vertex) => getPointDistance(vertex, point));
  if (nearest === undefined || getPointDistance(nearest, point) * figureScale > TAP_TOLERANCE)
    return null;
  return [nearest[0] / width, nearest[1] / height];
}

function flattenPath(path: string): Point[] {
  const coordinates = path
    .split(/[MCZ, ]/)
    .filter(Boolean)
    .map(Number);
  const points = chunk(coordinates, 2).map(([x, y]): Point => [x, y]);
  return range(0, points.length - 1, 3).flatMap((startIndex) =>
    range(VERTICES_PER_CURVE).map((step) =>
      evaluateCubicBezier(points.slice(startIndex, startIndex + 4), step / VERTICES_PER_CURVE),
    ),
  );
}

function evaluateCubicBezier(controlPoints: Point[], t: number): Point {
  const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  return controlPoints.reduce<Point>(
    ([sumX, sumY], [x, y], index) => [sumX + weights[index] * x, sumY + weights[index] * y],
    [0, 0],
  );
}
