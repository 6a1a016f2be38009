import { compact, maxBy, uniqWith } from "es-toolkit";

import { getDistanceToPolygon, getEquivalentRadius } from "@/lib/geometry/polygon";
import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { countMaskPixels, subtractMask } from "../image/plane";
import { buildPyramid } from "./pyramid";
import { rasterizePolygon } from "../raster/rasterize";
import type { Steps } from "../steps";
import { type BoundaryRule, DEFAULT_BOUNDARY_RULE } from "./boundaryScores";
import { ACCURATE_SCHEDULE, createScene, detectSpot } from "./detectSpot";
import { getEdgeContrast } from "./edgeContrast";
import { TAP_TOLERANCE } from "./findBlobs";
import { type Detection, refineContour, type Scene } from "./refineContour";

/** A tap this close to the previous one, in frame widths, asks for the next candidate. */
export const REPEAT_TAP_DISTANCE = 0.12;

/** Two contours that overlap this much look like the same outline. */
const MAX_DISTINCT_OVERLAP = 0.82;
const OVERLAP_SIZE_PX = 128;
const ALTERNATIVE_RAY_COUNT = 48;

/** Radii of the circles about the tap from which a core is sought, relative to the reference's. */
const CORE_RADII = [0.6, 0.4];
/** Edges alone, near the circle: finds a spot without its hard shadow, or inside a pen ring. */
const CORE_RULE: BoundaryRule = {
  ...DEFAULT_BOUNDARY_RULE,
  regionWeight: 0,
  radiusRange: [0.7, 1.4],
};
/** These find the next edge outward, such as that of a pale patch around a dark core. */
const WIDER_RULE: BoundaryRule = { ...CORE_RULE, radiusRange: [1.15, 1.6] };
const WIDEST_RULE: BoundaryRule = { ...CORE_RULE, radiusRange: [1.4, Infinity] };
/** Keeps the reference's shape without a faint halo. */
const TIGHTER_RULE: BoundaryRule = {
  ...DEFAULT_BOUNDARY_RULE,
  thresholdFraction: 0.6,
  radiusRange: [0, 0.85],
};
/** Refits the skin around an alternative, which must not return to the rejected edge. */
const FINAL_RULE: BoundaryRule = { ...DEFAULT_BOUNDARY_RULE, radiusRange: [0.88, 1.12] };

/** A rule yields a contour even on plain skin, where the edge contrast is typically under this. */
const MIN_EDGE_CONTRAST = 0.05;
/** 95% of correct contours reach this. An alternative's confidence falls in proportion under it. */
const CLEAR_EDGE_CONTRAST = 0.12;

/** Intersection over union; 0 when both contours are empty. */
export function getOverlap(first: Point[], second: Point[]): number {
  const firstMask = rasterizePolygon(first, OVERLAP_SIZE_PX);
  const secondMask = rasterizePolygon(second, OVERLAP_SIZE_PX);
  const excessCount = countMaskPixels(subtractMask(firstMask, secondMask));
  const unionCount = countMaskPixels(secondMask) + excessCount;
  return unionCount === 0 ? 0 : (countMaskPixels(firstMask) - excessCount) / unionCount;
}

function findAlternative(scene: Scene, start: Point[], rule: BoundaryRule): Detection | null {
  const moved = refineContour(scene, start, ALTERNATIVE_RAY_COUNT, rule);
  const refined =
    moved && refineContour(scene, moved.contour, ACCURATE_SCHEDULE.finalRayCount, FINAL_RULE);
  if (refined === null) return null;
  const edgeContrast = getEdgeContrast(scene.pyramid, refined.contour);
  if (edgeContrast < MIN_EDGE_CONTRAST) return null;
  const edgeClarity = Math.min(1, edgeContrast / CLEAR_EDGE_CONTRAST);
  return { ...refined, confidence: refined.confidence * edgeClarity };
}

function* findAlternatives(
  scene: Scene,
  reference: Point[],
  seedPoint: Point,
): Steps<(Detection | null)[]> {
  const cores = CORE_RADII.map((fraction) => {
    const radius = fraction * getEquivalentRadius(reference);
    const radii = new Array<number>(ALTERNATIVE_RAY_COUNT).fill(radius);
    return findAlternative(scene, createRadialPolygon(seedPoint, radii), CORE_RULE);
  });
  const alternatives = [maxBy(compact(cores), ({ confidence }) => confidence) ?? null];
  for (const rule of [WIDER_RULE, WIDEST_RULE, TIGHTER_RULE]) {
    yield;
    alternatives.push(findAlternative(scene, reference, rule));
  }
  return alternatives;
}

export interface TapCandidates {
  /** The clearest contour under the tap. */
  best: Detection | null;
  /** Contours under the tap that differ from the automatic one and from each other, likeliest first. */
  alternatives: Detection[];
}

export function* findTapCandidates(
  image: RgbaImage,
  seedPoint: Point,
  coin: Circle | null,
): Steps<TapCandidates> {
  const automatic = yield* detectSpot(image, { schedule: ACCURATE_SCHEDULE, coin });
  const best = yield* detectSpot(image, { schedule: ACCURATE_SCHEDULE, seedPoint, coin });
  const isUnderTap = (detection: Detection | null): detection is Detection =>
    detection !== null && getDistanceToPolygon(seedPoint, detection.contour) < TAP_TOLERANCE;

  const reference = isUnderTap(automatic) ? automatic : best;
  if (reference === null) return { best, alternatives: [] };
  const moved = yield* findAlternatives(
    createScene(buildPyramid(image), coin),
    reference.contour,
    seedPoint,
  );
  const distinct = uniqWith(
    [automatic, best, ...moved].filter(isUnderTap),
    (first, second) => getOverlap(first.contour, second.contour) > MAX_DISTINCT_OVERLAP,
  );
  return { best, alternatives: distinct.filter((detection) => detection !== automatic) };
}
