import { clamp, round } from "es-toolkit";

import { getCenterOffset, getPolygonArea, resamplePolygon } from "@/lib/geometry/polygon";
import type { ContourCorrection, Measurement, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { ALGORITHM_VERSION } from "./algorithmVersion";
import { findContour, type StoredCorrection } from "./contour/findContour";
import { getIrregularity } from "./contour/irregularity";
import { getMeanLab, type Lab } from "./image/lab";
import { getLumaFrame } from "./quality/lumaFrame";
import { subtractMask } from "./image/plane";
import { getMean } from "./image/statistics";
import { getSharpness } from "./quality/sharpness";
import { rasterizeCircle, rasterizePolygon } from "./raster/rasterize";
import { runSteps, runStepsAsync, type Steps } from "./steps";

/** These keep a stored contour under 2 kB, at a tenth of a pixel of the 1024 px photo. */
const MAX_POINT_COUNT = 96;
const DECIMAL_COUNT = 4;

export interface MeasureOptions {
  correction: ContourCorrection | StoredCorrection | null;
  /** A coin in the frame, whose pixels are neither spot nor skin. */
  coin: Circle | null;
}

function compactContour(contour: Point[]): Point[] {
  const points =
    contour.length > MAX_POINT_COUNT ? resamplePolygon(contour, MAX_POINT_COUNT) : contour;
  return points.map(([x, y]) => [
    round(clamp(x, 0, 1), DECIMAL_COUNT),
    round(clamp(y, 0, 1), DECIMAL_COUNT),
  ]);
}

function getSpotColor(image: RgbaImage, contour: Point[], coin: Circle | null): Lab {
  const { width, height } = image;
  const mask = rasterizePolygon(contour, width, height);
  return getMeanLab(image, coin ? subtractMask(mask, rasterizeCircle(coin, width, height)) : mask);
}

/** Measures the 256 px copy of a photo. Without a spot, the contour is empty and its metrics are 0. */
export function* measurePhotoInSteps(
  image: RgbaImage,
  options: MeasureOptions,
): Steps<Measurement> {
  const { correction, coin } = options;
  const detection = yield* findContour(image, correction, coin);
  yield;
  const contour = compactContour(detection.contour);
  const seedPoint = correction !== null && "seedPoint" in correction ? correction.seedPoint : null;
  const luma = getLumaFrame(image);
  return {
    contour,
    seedPoint,
    isTraced: correction !== null && seedPoint === null && contour.length > 0,
    contourConfidence: detection.confidence,
    luminance: getMean(luma.data),
    sharpness: getSharpness(luma),
    centerOffset: getCenterOffset(contour),
    areaRatio: Math.min(1, getPolygonArea(contour)),
    meanLab: getSpotColor(image, contour, coin),
    irregularity: getIrregularity(contour),
    algorithmVersion: ALGORITHM_VERSION,
  };
}

export function measurePhoto(image: RgbaImage, options: MeasureOptions): Measurement {
  return runSteps(measurePhotoInSteps(image, options));
}

export function measurePhotoAsync(image: RgbaImage, options: MeasureOptions): Promise<Measurement> {
  return runStepsAsync(measurePhotoInSteps(image, options));
}
