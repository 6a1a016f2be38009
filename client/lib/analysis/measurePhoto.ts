import { round } from "es-toolkit";

import type { ContourCorrection, Measurement, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { ALGORITHM_VERSION } from "./algorithmVersion";
import { ACCURATE_SCHEDULE, detectSpot } from "./contour/detectSpot";
import { getIrregularity } from "./contour/irregularity";
import { getCentroid, getDistance, getPolygonArea, resamplePolygon } from "./geometry/polygon";
import { rasterizePolygon } from "./geometry/rasterize";
import { getMeanLab } from "./image/lab";
import { convertToLuma } from "./image/luma";
import { getMean } from "./image/statistics";
import { getSharpness } from "./quality/sharpness";

export interface MeasureOptions {
  correction: ContourCorrection | null;
  /** A coin in the frame, whose pixels are neither spot nor skin. */
  coin: Circle | null;
}

/** Measures the 256 px copy of a photo. */
export function measurePhoto(image: RgbaImage, { correction, coin }: MeasureOptions): Measurement {
  const seedPoint = correction?.kind === "tap" ? correction.seedPoint : null;
  const detection =
    correction?.kind === "trace"
      ? { contour: correction.contour, confidence: 1 }
      : (detectSpot(image, { schedule: ACCURATE_SCHEDULE, seedPoint, coin }) ?? {
          contour: [],
          confidence: 0,
        });
  const contour = resamplePolygon(detection.contour, 96).map(([x, y]): Point => [
    round(x, 4),
    round(y, 4),
  ]);
  const luma = convertToLuma(image);
  return {
    contour,
    seedPoint,
    isTraced: correction?.kind === "trace",
    contourConfidence: detection.confidence,
    luminance: getMean(luma.data),
    sharpness: getSharpness(luma),
    centerOffset: getDistance(getCentroid(contour), [0.5, 0.5]),
    areaRatio: Math.min(1, getPolygonArea(contour)),
    meanLab: getMeanLab(image, rasterizePolygon(contour, image.width, image.height)),
    irregularity: getIrregularity(contour),
    algorithmVersion: ALGORITHM_VERSION,
  };
}
