import { clamp } from "es-toolkit";

import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { getCentroid, getPolygonArea } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { ACCURATE_SCHEDULE, detectSpot } from "./contour/detectSpot";
import { runStepsAsync, type Steps } from "./steps";

/** Leaves skin to align on, and room for the spot to triple before the "Move back" limit. */
const TARGET_AREA_RATIO = 0.07;
/** A spot that fills this much of the frame is measured well without a crop. */
const MIN_UNCROPPED_AREA_RATIO = 0.03;

export interface CropProposal {
  center: Point;
  /** Side of the window as a fraction of the frame's side. */
  fraction: number;
}

/** A square window around the central spot of an uncropped shot; null when no spot is clear. */
function* proposeCropInSteps(image: RgbaImage): Steps<CropProposal | null> {
  const detection = yield* detectSpot(image, { schedule: ACCURATE_SCHEDULE });
  if (detection === null || detection.confidence < MIN_CONTOUR_CONFIDENCE) return null;
  const areaRatio = getPolygonArea(detection.contour);
  const fraction =
    areaRatio >= MIN_UNCROPPED_AREA_RATIO ? 1 : Math.sqrt(areaRatio / TARGET_AREA_RATIO);
  const [x, y] = getCentroid(detection.contour).map((value) =>
    clamp(value, fraction / 2, 1 - fraction / 2),
  );
  return { center: [x, y], fraction };
}

export function proposeCropAsync(image: RgbaImage): Promise<CropProposal | null> {
  return runStepsAsync(proposeCropInSteps(image));
}
