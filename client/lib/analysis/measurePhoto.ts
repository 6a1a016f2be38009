import { clamp, round } from "es-toolkit";

import { getCenterOffset, getPolygonArea, resamplePolygon } from "@/lib/geometry/polygon";
import type { ContourCorrection, Measurement, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { ALGORITHM_VERSION } from "./algorithmVersion";
import { getFramingConfidence } from "./contour/confidence";
import { ACCURATE_SCHEDULE, detectSpot } from "./contour/detectSpot";
import { getIrregularity } from "./contour/irregularity";
import { closeTracedPath } from "./contour/tracedContour";
import { getMeanLab, type Lab } from "./image/lab";
import { convertToLuma } from "./image/luma";
import { subtractMask } from "./image/plane";
import { getMean } from "./image/statistics";
import { getSharpness } from "./quality/sharpness";
import { rasterizeCircle, rasterizePolygon } from "./raster/rasterize";

/** These keep a stored contour under 2 kB, at a tenth of a pixel of the 1024 px photo. */
const MAX_POINT_COUNT = 96;
const DECIMAL_COUNT = 4;

interface ScoredContour {
  contour: Point[];
  confidence: number;
}

const NO_SPOT: ScoredContour = { contour: [], confidence: 0 };

export interface MeasureOptions {
  /** A "storedTrace" is used as it is, because smoothing it again would shrink it. */
  correction: ContourCorrection | { kind: "storedTrace"; contour: Point[] } | null;
  /** A coin in the frame, whose pixels are neither spot nor skin. */
  coin: Circle | null;
}

function findContour(image: RgbaImage, { correction, coin }: MeasureOptions): ScoredContour {
  if (correction?.kind === "storedTrace") return { contour: correction.contour, confidence: 1 };
  if (correction?.kind === "trace") {
    const contour = closeTracedPath(correction.contour);
    return contour.length === 0 ? NO_SPOT : { contour, confidence: 1 };
  }
  const seedPoint = correction?.seedPoint ?? null;
  const detection = detectSpot(image, { schedule: ACCURATE_SCHEDULE, seedPoint, coin });
  if (detection === null) return NO_SPOT;
  if (seedPoint !== null) return detection;
  return {
    ...detection,
    confidence: detection.confidence * getFramingConfidence(detection.contour),
  };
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
export function measurePhoto(image: RgbaImage, options: MeasureOptions): Measurement {
  const { correction, coin } = options;
  const detection = findContour(image, options);
  const contour = compactContour(detection.contour);
  const luma = convertToLuma(image);
  return {
    contour,
    seedPoint: correction?.kind === "tap" ? correction.seedPoint : null,
    isTraced: correction !== null && correction.kind !== "tap" && contour.length > 0,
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
