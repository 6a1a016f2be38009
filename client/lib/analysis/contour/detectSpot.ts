import { getEquivalentRadius } from "@/lib/geometry/polygon";
import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { buildPyramid } from "./pyramid";
import type { Steps } from "../steps";
import { getSuspectedCoin, isSpotBesideCoin } from "./coinHeuristic";
import { findBlobs } from "./findBlobs";
import { maskCoin } from "./maskCoin";
import { type Detection, refineContour, type Scene } from "./refineContour";
import { selectCentralSpot, selectStartBlobs, selectTappedSpot } from "./selectSpot";

/** Covers the coin's shadow and the error of its fitted circle. */
const COIN_MARGIN_FACTOR = 1.1;

/** A search pass that changes the radius by more than this factor is followed by another. */
const CONVERGED_RADIUS_RATIO = 1.15;
const MAX_SEARCH_PASS_COUNT = 4;

/** The cost of a pass grows with the square of its number of rays. */
export interface PassSchedule {
  /** Passes from each candidate blob. */
  searchRayCount: number;
  /** The one pass on the selected contour. */
  finalRayCount: number;
}

/** For a stored photo; the contour has one point per ray. */
export const ACCURATE_SCHEDULE: PassSchedule = { searchRayCount: 32, finalRayCount: 80 };
/** For a live frame, of which only the position and the approximate area are read. */
export const FAST_SCHEDULE: PassSchedule = { searchRayCount: 24, finalRayCount: 32 };

export interface DetectOptions {
  schedule: PassSchedule;
  /** Selects the spot at this point instead of the central one. */
  seedPoint?: Point | null;
  coin?: Circle | null;
}

function* searchFromBlob(scene: Scene, blob: Circle, rayCount: number): Steps<Detection | null> {
  let contour = createRadialPolygon(blob.center, new Array<number>(rayCount).fill(blob.radius));
  for (let passCount = 1; ; passCount++) {
    const detection = refineContour(scene, contour, rayCount);
    yield;
    if (detection === null || passCount === MAX_SEARCH_PASS_COUNT) return detection;
    const ratio = getEquivalentRadius(detection.contour) / getEquivalentRadius(contour);
    if (Math.max(ratio, 1 / ratio) < CONVERGED_RADIUS_RATIO) return detection;
    contour = detection.contour;
  }
}

export function createScene(pyramid: RgbaImage[], coin: Circle | null): Scene {
  return { pyramid, coin: coin && { ...coin, radius: coin.radius * COIN_MARGIN_FACTOR } };
}

function* searchScene(
  scene: Scene,
  schedule: PassSchedule,
  seedPoint: Point | null,
): Steps<Detection | null> {
  const coarsest = scene.pyramid[scene.pyramid.length - 1];
  const blobs = findBlobs(scene.coin ? maskCoin(coarsest, scene.coin) : coarsest, seedPoint);
  yield;
  const candidates: Detection[] = [];
  // A tap follows a wrong result, so every size is tried.
  for (const blob of seedPoint ? blobs : selectStartBlobs(blobs)) {
    const detection = yield* searchFromBlob(scene, blob, schedule.searchRayCount);
    if (detection !== null) candidates.push(detection);
  }
  const selected = seedPoint
    ? selectTappedSpot(candidates, seedPoint)
    : selectCentralSpot(candidates);
  return selected && refineContour(scene, selected.contour, schedule.finalRayCount);
}

/** Finds the spot's contour; null when nothing differs from the skin. */
export function* detectSpot(image: RgbaImage, options: DetectOptions): Steps<Detection | null> {
  const { schedule, seedPoint = null, coin = null } = options;
  const pyramid = buildPyramid(image);
  const detection = yield* searchScene(createScene(pyramid, coin), schedule, seedPoint);
  if (detection === null || seedPoint !== null || coin !== null) return detection;

  // A coin that the user has not marked yet is larger and clearer than the spot beside it.
  const suspectedCoin = getSuspectedCoin(detection.contour);
  if (suspectedCoin === null) return detection;
  const spot = yield* searchScene(createScene(pyramid, suspectedCoin), schedule, null);
  return spot !== null && isSpotBesideCoin(spot, suspectedCoin) ? spot : detection;
}
