import { getPointDistance } from "@/lib/geometry/points";
import {
  getConvexHull,
  getPerimeter,
  getPolygonArea,
  resamplePolygon,
} from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { closeTracedPath, MIN_TRACE_RADIUS } from "./tracedContour";

export type TraceErrorCode = "notClosed" | "tooSmall";

/** The gap from a path's end to its first part, relative to its length. A half circle has 0.64. */
const MAX_GAP_RATIO = 0.22;
/** The end may pass the start, so the gap is measured to this leading share of the path. */
const LEADING_SHARE = 0.35;
/** Enclosed area relative to a circle with the hull's perimeter. A stroke and its return have none. */
const MIN_ROUNDNESS = 0.15;
const SAMPLE_COUNT = 100;

/** Why `path`, in frame widths, is not an outline; null when it is one. */
export function getTraceErrorCode(path: Point[]): TraceErrorCode | null {
  const hull = getConvexHull(path);
  if (getPerimeter(hull) < 2 * Math.PI * MIN_TRACE_RADIUS) return "tooSmall";

  const end = path[path.length - 1];
  const length = getPerimeter(path) - getPointDistance(end, path[0]);
  const leadingPoints = resamplePolygon(path, SAMPLE_COUNT).slice(0, LEADING_SHARE * SAMPLE_COUNT);
  const gap = Math.min(...leadingPoints.map((point) => getPointDistance(point, end)));
  if (gap > MAX_GAP_RATIO * length) return "notClosed";

  const roundness = (4 * Math.PI * getPolygonArea(closeTracedPath(path))) / getPerimeter(hull) ** 2;
  return roundness < MIN_ROUNDNESS ? "notClosed" : null;
}
