import {
  polygonArea,
  polygonCentroid,
  polygonContains,
  polygonHull,
  polygonLength,
} from "d3-polygon";

import type { Point } from "@/types/geometry";

import { getPointDistance } from "./points";

export function getPolygonArea(contour: Point[]): number {
  return contour.length === 0 ? 0 : Math.abs(polygonArea(contour));
}

/** Radius of the circle that has the area of `contour`. */
export function getEquivalentRadius(contour: Point[]): number {
  return Math.sqrt(getPolygonArea(contour) / Math.PI);
}

export function getPerimeter(contour: Point[]): number {
  return contour.length === 0 ? 0 : polygonLength(contour);
}

/** Center of mass. Without area it is the first point, and without points the frame's center. */
export function getCentroid(contour: Point[]): Point {
  if (getPolygonArea(contour) < Number.EPSILON) return contour[0] ?? [0.5, 0.5];
  return polygonCentroid(contour);
}

/** Fewer than 3 `points` are their own hull. */
export function getConvexHull(points: Point[]): Point[] {
  return polygonHull(points) ?? points;
}

/** Area relative to the convex hull's: 1 for a convex `contour`, 0 for one without area. */
export function getSolidity(contour: Point[]): number {
  const area = getPolygonArea(contour);
  return area === 0 ? 0 : Math.min(1, area / getPolygonArea(getConvexHull(contour)));
}

/** Distance from the centroid to the frame's center; 0 for an empty `contour`. */
export function getCenterOffset(contour: Point[]): number {
  return getPointDistance(getCentroid(contour), [0.5, 0.5]);
}

/** Largest distance between two points of `contour`, in its own units. */
export function getLongestDiameter(contour: Point[]): number {
  let diameter = 0;
  for (let first = 0; first < contour.length; first++) {
    for (let second = first + 1; second < contour.length; second++) {
      diameter = Math.max(diameter, getPointDistance(contour[first], contour[second]));
    }
  }
  return diameter;
}

/** `pointCount` points at equal distances along the closed `contour`. */
export function resamplePolygon(contour: Point[], pointCount: number): Point[] {
  const spacing = getPerimeter(contour) / pointCount;
  const points: Point[] = [];
  let edgeStart = 0;
  contour.forEach((point, index) => {
    const next = contour[(index + 1) % contour.length];
    const length = getPointDistance(point, next);
    while (points.length < pointCount && points.length * spacing < edgeStart + length) {
      const fraction = (points.length * spacing - edgeStart) / length;
      points.push([
        point[0] + (next[0] - point[0]) * fraction,
        point[1] + (next[1] - point[1]) * fraction,
      ]);
    }
    edgeStart += length;
  });
  return points;
}

/** Distance from `point` to the nearest edge of `contour`; 0 inside it, Infinity when it is empty. */
export function getDistanceToPolygon(point: Point, contour: Point[]): number {
  if (contour.length > 0 && polygonContains(contour, point)) return 0;

  const [x, y] = point;
  let distance = Infinity;
  contour.forEach(([startX, startY], index) => {
    const [endX, endY] = contour[(index + 1) % contour.length];
    const edgeX = endX - startX;
    const edgeY = endY - startY;

    const projection = (x - startX) * edgeX + (y - startY) * edgeY;
    const fraction = projection <= 0 ? 0 : Math.min(1, projection / (edgeX ** 2 + edgeY ** 2));
    const nearest: Point = [startX + fraction * edgeX, startY + fraction * edgeY];
    distance = Math.min(distance, getPointDistance(point, nearest));
  });
  return distance;
}
