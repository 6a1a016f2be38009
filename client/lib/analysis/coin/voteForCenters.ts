import type { Point } from "@/types/geometry";

import { applyBoxBlur } from "../image/blur";
import { createPlane, type Plane } from "../image/plane";
import type { Steps } from "../steps";
import type { EdgePoint } from "./findEdgePoints";

const { floor, max, sqrt } = Math;

const CELL_SIZE_PX = 3;
const CANDIDATE_COUNT = 4;
const POINTS_PER_STEP = 500;
/** Candidates lie at least this many cells apart. */
const MIN_SEPARATION_CELLS = 4;
/** How far from a center the tap may be, in radii of the voting edge. Above 1 admits the rim. */
const MAX_TAP_DISTANCE_RADII = 1.25;

/** All lengths are in pixels. */
export interface SearchArea {
  width: number;
  height: number;
  tap: Point;
  minRadius: number;
  maxRadius: number;
}

/**
 * A gradient Hough transform: each edge point votes along its normal for the centers of circles
 * that hold the tap. The edge, the rim and an inner disc all vote for the same center.
 */
export function* voteForCenters(edgePoints: EdgePoint[], area: SearchArea): Steps<Point[]> {
  const votes = createPlane(
    Math.ceil(area.width / CELL_SIZE_PX),
    Math.ceil(area.height / CELL_SIZE_PX),
  );
  for (const [index, point] of edgePoints.entries()) {
    // Of the two directions along the normal, a circle that holds the tap lies on the tap's side.
    const isTapAhead =
      (area.tap[0] - point.x) * point.normalX + (area.tap[1] - point.y) * point.normalY > 0;
    castVotes(votes, point, isTapAhead ? 1 : -1, area);
    if (index % POINTS_PER_STEP === 0) yield;
  }
  const smoothed = applyBoxBlur(votes, 0.5);
  return Array.from({ length: CANDIDATE_COUNT }, () => extractPeak(smoothed));
}

function castVotes(votes: Plane, point: EdgePoint, direction: number, area: SearchArea): void {
  const { width, height, minRadius, maxRadius } = area;
  const [tapX, tapY] = area.tap;
  for (let radius = minRadius; radius <= maxRadius; radius += CELL_SIZE_PX) {
    const x = point.x + direction * radius * point.normalX;
    const y = point.y + direction * radius * point.normalY;
    if (x < 0 || y < 0 || x >= width || y >= height) return;
    const searchRadius = MAX_TAP_DISTANCE_RADII * radius;
    if ((x - tapX) * (x - tapX) + (y - tapY) * (y - tapY) > searchRadius * searchRadius) continue;
    // A large circle collects more votes by chance.
    votes.data[floor(y / CELL_SIZE_PX) * votes.width + floor(x / CELL_SIZE_PX)] += 1 / sqrt(radius);
  }
}

/** Returns the position of the highest cell, and clears its neighborhood. */
function extractPeak({ width, data }: Plane): Point {
  let peak = 0;
  for (let index = 1; index < data.length; index++) {
    if (data[index] > data[peak]) peak = index;
  }
  const column = peak % width;
  const row = floor(peak / width);
  for (let y = max(0, row - MIN_SEPARATION_CELLS); y <= row + MIN_SEPARATION_CELLS; y++) {
    const start = y * width + max(0, column - MIN_SEPARATION_CELLS);
    data.fill(0, start, y * width + Math.min(width, column + MIN_SEPARATION_CELLS + 1));
  }
  return [(column + 0.5) * CELL_SIZE_PX, (row + 0.5) * CELL_SIZE_PX];
}
