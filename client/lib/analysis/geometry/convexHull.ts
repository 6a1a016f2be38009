import type { Point } from "@/types/geometry";

import { getPolygonArea } from "./polygon";

function isClockwiseTurn(first: Point, second: Point, third: Point): boolean {
  return (
    (second[0] - first[0]) * (third[1] - first[1]) > (second[1] - first[1]) * (third[0] - first[0])
  );
}

/** One side of the hull of `sortedPoints`, without its last point. */
function buildChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length > 1 &&
      !isClockwiseTurn(chain[chain.length - 2], chain[chain.length - 1], point)
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. */
export function getConvexHull(points: Point[]): Point[] {
  const sorted = [...points].sort((first, second) => first[0] - second[0] || first[1] - second[1]);
  return [...buildChain(sorted), ...buildChain([...sorted].reverse())];
}

/** Area relative to the convex hull's: 1 for a convex `contour`, 0 for one without area. */
export function getSolidity(contour: Point[]): number {
  const area = getPolygonArea(contour);
  return area === 0 ? 0 : Math.min(1, area / getPolygonArea(getConvexHull(contour)));
}
