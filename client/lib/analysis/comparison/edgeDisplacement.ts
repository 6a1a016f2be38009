import { polygonArea } from "d3-polygon";
import { clamp, meanBy, range, sumBy } from "es-toolkit";

import { scalePoint } from "@/lib/geometry/points";
import { getEquivalentRadius } from "@/lib/geometry/polygon";
import { getRadialProfile } from "@/lib/geometry/radialProfile";
import type { Point } from "@/types/geometry";

import { findMinimumCostCycle } from "../math/minimumCostCycle";
import { getRayCosts, MAX_SHIFT, SHIFT_COUNT, SHIFT_STEP } from "./edgeCosts";
import type { PigmentMaps } from "./pigmentMaps";
import { listSpotIndices, PATCH_CENTER, type RegisteredPair } from "./registerPair";

const RAY_COUNT = 48;
/** In equivalent radii. A ray through the opening of a C-shaped contour has no edge of its own. */
const MIN_RAY_RADIUS = 0.3;
/** The whole spot's contrast may change by up to this factor. */
const MAX_SPOT_GAIN = 2.5;

/** For a step between neighboring rays, relative to the edge's contrast, as all penalties are. */
const STIFF_STEP_PENALTY = 0.18;
const FLEXIBLE_STEP_PENALTY = 0.03;
/** A flexible path follows notches, but also hair and glare, so it must match this much better. */
const MAX_FLEXIBLE_MISMATCH_RATIO = 0.6;
/**
 * The edge is expected between the two contours, within these margins of log radius. The outer one
 * admits 38% of growth that a loose contour does not show.
 */
const INNER_MARGIN = 0.08;
const OUTER_MARGIN = 0.16;
/** Per log radius beyond a margin, where an ink mark or a dark core can imitate the edge. */
const OUTLIER_PENALTY = 2;

/** Beyond either limit the follow-up does not show the baseline's edge within reach. */
const MAX_MISMATCH = 0.4;
const MAX_SATURATED_SHARE = 0.2;

export interface EdgeDisplacement {
  /** The change of the edge's log radius on each ray. */
  shifts: number[];
  /** The baseline's contour, moved to the follow-up's edge. */
  contour: Point[];
  /** What the shifts leave unexplained, relative to the edge's contrast. */
  mismatch: number;
}

/**
 * Follows the baseline's edge into the follow-up, so that both photos are measured at the same
 * edge. Returns null when the spot changed too much for that.
 */
export function measureEdgeDisplacement(
  pair: RegisteredPair,
  maps: PigmentMaps,
): EdgeDisplacement | null {
  const radii = getRayRadii(pair.baseline.contour);
  const followUpRadii = getRayRadii(pair.followUp.contour);
  const spotGain = getSpotGain(pair, maps);
  const rays = radii.map((radius, ray) =>
    getRayCosts(maps, (2 * Math.PI * ray) / RAY_COUNT, radius, spotGain),
  );
  const contrast = meanBy(rays, ({ deviation }) => deviation);
  const rows = rays.map(({ costs }, ray) =>
    penalizeOutliers(costs, Math.log(followUpRadii[ray] / radii[ray]), contrast),
  );

  const [stiff, flexible] = [STIFF_STEP_PENALTY, FLEXIBLE_STEP_PENALTY].map((penalty) => {
    const path = findMinimumCostCycle(rows, penalty * contrast);
    return { path, mismatch: meanBy(range(RAY_COUNT), (ray) => rows[ray][path[ray]]) / contrast };
  });
  const { path, mismatch } =
    flexible.mismatch < MAX_FLEXIBLE_MISMATCH_RATIO * stiff.mismatch ? flexible : stiff;
  const saturatedCount = path.filter((column) => column === 0 || column === SHIFT_COUNT - 1).length;
  if (!(mismatch <= MAX_MISMATCH) || saturatedCount > MAX_SATURATED_SHARE * RAY_COUNT) return null;

  const shifts = path.map(
    (column, ray) => (column + interpolateMinimum(rows[ray], column) - MAX_SHIFT) * SHIFT_STEP,
  );
  const contour = pair.baseline.contour.map((point) =>
    scalePoint(point, PATCH_CENTER, Math.exp(interpolateShift(shifts, point))),
  );
  return { shifts, contour, mismatch };
}

function getRayRadii(contour: Point[]): number[] {
  const clockwise = polygonArea(contour) < 0 ? contour : [...contour].reverse();
  const minRadius = MIN_RAY_RADIUS * getEquivalentRadius(contour);
  return getRadialProfile(clockwise, PATCH_CENTER, RAY_COUNT).map((radius) =>
    Math.max(radius, minRadius),
  );
}

function getSpotGain(pair: RegisteredPair, { baseline, followUp }: PigmentMaps): number {
  const indices = listSpotIndices(pair.visibleMask, [pair.baseline.contour, pair.followUp.contour]);
  const gain =
    sumBy(indices, (index) => baseline.data[index]) /
    sumBy(indices, (index) => followUp.data[index]);
  return gain > 0 ? clamp(gain, 1 / MAX_SPOT_GAIN, MAX_SPOT_GAIN) : 1;
}

function penalizeOutliers(
  costs: Float32Array,
  contourShift: number,
  contrast: number,
): Float32Array {
  const minShift = Math.min(0, contourShift) - INNER_MARGIN;
  const maxShift = Math.max(0, contourShift) + OUTER_MARGIN;
  return costs.map((cost, column) => {
    const shift = (column - MAX_SHIFT) * SHIFT_STEP;
    return cost + OUTLIER_PENALTY * contrast * Math.max(0, minShift - shift, shift - maxShift);
  });
}

/** Offset, in steps, of the vertex of the parabola through three squared costs. */
function interpolateMinimum(costs: Float32Array, column: number): number {
  if (column === 0 || column === SHIFT_COUNT - 1) return 0;
  const [previous, current, next] = [-1, 0, 1].map((offset) => costs[column + offset] ** 2);
  const curvature = previous - 2 * current + next;
  return curvature > 0 ? clamp((previous - next) / (2 * curvature), -1, 1) : 0;
}

function interpolateShift(shifts: number[], [x, y]: Point): number {
  const turns = Math.atan2(y - PATCH_CENTER[1], x - PATCH_CENTER[0]) / (2 * Math.PI) + 1;
  const ray = Math.floor(turns * RAY_COUNT);
  const fraction = turns * RAY_COUNT - ray;
  return (1 - fraction) * shifts[ray % RAY_COUNT] + fraction * shifts[(ray + 1) % RAY_COUNT];
}
