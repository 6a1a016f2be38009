import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { createRadialPolygon } from "../geometry/radialProfile";
import { buildPyramid } from "../image/pyramid";
import { getSuspectedCoin, isSpotBesideCoin } from "./coinHeuristic";
import { findBlobs } from "./findBlobs";
import { maskCoin } from "./maskCoin";
import { refineContour, type Detection, type Scene } from "./refineContour";
import { selectBlobs, selectCentralSpot, selectTappedSpot } from "./selectSpot";

/** Covers the coin's shadow and the error of its fitted circle. */
const COIN_MARGIN_FACTOR = 1.1;

/** The number of rays in each pass. Cost grows with its square. */
export interface PassSchedule {
  /** Run from every candidate blob. */
  search: number[];
  /** Run on the selected contour. */
  finish: number[];
}

export const ACCURATE_SCHEDULE: PassSchedule = { search: [32, 48], finish: [64, 96] };
export const FAST_SCHEDULE: PassSchedule = { search: [24], finish: [32] };

export interface DetectOptions {
  schedule: PassSchedule;
  /** Selects the spot at this point instead of the central one. */
  seedPoint?: Point | null;
  coin?: Circle | null;
}

function runPasses(scene: Scene, start: Detection | null, rayCounts: number[]): Detection | null {
  return rayCounts.reduce(
    (detection, rayCount) => detection && refineContour(scene, detection.contour, rayCount),
    start,
  );
}

function createScene(pyramid: RgbaImage[], coin: Circle | null): Scene {
  return { pyramid, coin: coin && { ...coin, radius: coin.radius * COIN_MARGIN_FACTOR } };
}

function searchScene(
  scene: Scene,
  schedule: PassSchedule,
  seedPoint: Point | null,
): Detection | null {
  const coarsest = scene.pyramid[scene.pyramid.length - 1];
  const blobs = findBlobs(scene.coin ? maskCoin(coarsest, scene.coin) : coarsest, seedPoint);
  // A tap follows a wrong result, so every size is tried.
  const candidates = (seedPoint ? blobs : selectBlobs(blobs)).flatMap(({ center, radius }) => {
    const circle = createRadialPolygon(center, new Array<number>(schedule.search[0]).fill(radius));
    return runPasses(scene, { contour: circle, confidence: 0 }, schedule.search) ?? [];
  });
  const selected = seedPoint
    ? selectTappedSpot(candidates, seedPoint)
    : selectCentralSpot(candidates);
  return runPasses(scene, selected, schedule.finish);
}

/** Finds the spot's contour; null when nothing differs from the skin. */
export function detectSpot(image: RgbaImage, options: DetectOptions): Detection | null {
  const { schedule, seedPoint = null, coin = null } = options;
  const pyramid = buildPyramid(image);
  const detection = searchScene(createScene(pyramid, coin), schedule, seedPoint);
  if (detection === null || seedPoint !== null || coin !== null) return detection;

  // A coin that the user has not marked yet is larger and clearer than the spot beside it.
  const suspectedCoin = getSuspectedCoin(detection.contour);
  if (suspectedCoin === null) return detection;
  const spot = searchScene(createScene(pyramid, suspectedCoin), schedule, null);
  return spot !== null && isSpotBesideCoin(spot, suspectedCoin) ? spot : detection;
}
