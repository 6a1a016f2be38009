import { chunk, minBy, range } from "es-toolkit";

import { BODY_OUTLINE_PATH, BODY_VIEW_BOX } from "@/constants/bodyFigure";
import type { Point } from "@/types/geometry";

/** In screen points. A wrist is drawn thinner than a fingertip. */
const TAP_TOLERANCE = 14;
const VERTICES_PER_CURVE = 12;
const OUTLINE_VERTICES = flattenPath(BODY_OUTLINE_PATH);

/**
 * Returns `position` when it is on the body, the nearest point of the outline when it is close, and
 * null otherwise. `figureScale` is the number of screen points per view box unit.
 */
export function snapTapToBody(position: Point, figureScale: number): Point | null {
  const { width, height } = BODY_VIEW_BOX;
  const point: Point = [position[0] * width, position[1] * height];
  if (isInsideOutline(point)) return position;

  const nearest = minBy(OUTLINE_VERTICES, (vertex) => getDistance(vertex, point));
  if (nearest === undefined || getDistance(nearest, point) * figureScale > TAP_TOLERANCE)
    return null;
  return [nearest[0] / width, nearest[1] / height];
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** The even-odd rule. */
function isInsideOutline([x, y]: Point): boolean {
  const crossings = OUTLINE_VERTICES.filter(([startX, startY], index) => {
    const [endX, endY] = OUTLINE_VERTICES[(index + 1) % OUTLINE_VERTICES.length];
    if (startY > y === endY > y) return false;
    return x < startX + ((endX - startX) * (y - startY)) / (endY - startY);
  });
  return crossings.length % 2 === 1;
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
