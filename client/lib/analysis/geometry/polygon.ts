import type { Point } from "@/types/geometry";

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Shoelace area; positive for a clockwise `contour`, since the y axis points down. */
function getSignedArea(contour: Point[]): number {
  let sum = 0;
  contour.forEach((point, index) => {
    const next = contour[(index + 1) % contour.length];
    sum += point[0] * next[1] - next[0] * point[1];
  });
  return sum / 2;
}

export function getPolygonArea(contour: Point[]): number {
  return Math.abs(getSignedArea(contour));
}

/** Radius of the circle that has the area of `contour`. */
export function getEquivalentRadius(contour: Point[]): number {
  return Math.sqrt(getPolygonArea(contour) / Math.PI);
}

export function getPerimeter(contour: Point[]): number {
  return contour.reduce(
    (sum, point, index) => sum + getDistance(point, contour[(index + 1) % contour.length]),
    0,
  );
}

/** Center of mass. Without area it is the first point, and without points the frame's center. */
export function getCentroid(contour: Point[]): Point {
  const area = getSignedArea(contour);
  if (Math.abs(area) < Number.EPSILON) return contour[0] ?? [0.5, 0.5];
  let sumX = 0;
  let sumY = 0;
  contour.forEach((point, index) => {
    const next = contour[(index + 1) % contour.length];
    const cross = point[0] * next[1] - next[0] * point[1];
    sumX += (point[0] + next[0]) * cross;
    sumY += (point[1] + next[1]) * cross;
  });
  return [sumX / (6 * area), sumY / (6 * area)];
}

/** Distance from the centroid to the frame's center; 0 for an empty `contour`. */
export function getCenterOffset(contour: Point[]): number {
  return getDistance(getCentroid(contour), [0.5, 0.5]);
}

/** Largest distance between two points of `contour`, in its own units. */
export function getLongestDiameter(contour: Point[]): number {
  let diameter = 0;
  for (let first = 0; first < contour.length; first++) {
    for (let second = first + 1; second < contour.length; second++) {
      diameter = Math.max(diameter, getDistance(contour[first], contour[second]));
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
    const length = getDistance(point, next);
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
  const [x, y] = point;
  let isInside = false;
  let distance = Infinity;
  contour.forEach(([startX, startY], index) => {
    const [endX, endY] = contour[(index + 1) % contour.length];
    const edgeX = endX - startX;
    const edgeY = endY - startY;
    if (startY > y !== endY > y && x < startX + (edgeX * (y - startY)) / edgeY)
      isInside = !isInside;
    const projection = (x - startX) * edgeX + (y - startY) * edgeY;
    const fraction = projection <= 0 ? 0 : Math.min(1, projection / (edgeX ** 2 + edgeY ** 2));
    const nearest: Point = [startX + fraction * edgeX, startY + fraction * edgeY];
    distance = Math.min(distance, getDistance(point, nearest));
  });
  return isInside ? 0 : distance;
}
