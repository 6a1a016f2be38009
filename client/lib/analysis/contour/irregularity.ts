import type { Point } from "@/types/geometry";

import { getPerimeter, getPolygonArea, resamplePolygon } from "../geometry/polygon";

export function getIrregularity(contour: Point[]): number {
  const outline = resamplePolygon(contour, 24);
  const area = getPolygonArea(outline);
  return area === 0 ? 0 : getPerimeter(outline) ** 2 / (4 * Math.PI * area);
}
