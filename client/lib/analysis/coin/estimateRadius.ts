import type { Point } from "@/types/geometry";

import type { EdgePoint } from "./findEdgePoints";
import type { SearchArea } from "./voteForCenters";

const { abs, log, round, sqrt } = Math;

/** Cosine of the largest angle between an edge's normal and the direction to the center. */
const MIN_ALIGNMENT = 0.96;
/** Bins are equal in log radius, each 5% wide. */
const LOG_BIN_WIDTH = 0.05;

/** The radius, in pixels, of the most complete ring of edge points about `center`. */
export function estimateRadius(edgePoints: EdgePoint[], center: Point, area: SearchArea): number {
  const { minRadius, maxRadius } = area;
  const supports = new Float32Array(round(log(maxRadius / minRadius) / LOG_BIN_WIDTH) + 1);
  for (const { x, y, normalX, normalY } of edgePoints) {
    const deltaX = x - center[0];
    const deltaY = y - center[1];
    const radius = sqrt(deltaX * deltaX + deltaY * deltaY);
    if (radius < minRadius || radius > maxRadius) continue;
    if (abs(deltaX * normalX + deltaY * normalY) < MIN_ALIGNMENT * radius) continue;
    supports[round(log(radius / minRadius) / LOG_BIN_WIDTH)] += 1 / radius;
  }
  const smoothed = supports.map(
    (support, bin) => 2 * support + (supports[bin - 1] ?? 0) + (supports[bin + 1] ?? 0),
  );
  return minRadius * Math.exp(smoothed.indexOf(Math.max(...smoothed)) * LOG_BIN_WIDTH);
}
