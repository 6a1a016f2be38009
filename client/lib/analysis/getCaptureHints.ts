import {
  MAX_CENTER_OFFSET,
  MAX_LUMINANCE,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
} from "@/constants/thresholds";
import { getCenterOffset, getPolygonArea } from "@/lib/geometry/polygon";
import type { CaptureHint, RgbaImage } from "@/types/analysis";

import { detectSpot, FAST_SCHEDULE } from "./contour/detectSpot";
import { convertToLuma } from "./image/luma";
import { getMean } from "./image/statistics";
import { getDistanceHint } from "./quality/distanceHint";
import { getSharpness } from "./quality/sharpness";

/** Under this confidence a contour is skin texture or shading, and its position means nothing. */
const MIN_VISIBLE_CONFIDENCE = 0.35;

function getFramingHints(image: RgbaImage, baselineAreaRatio: number | null): CaptureHint[] {
  const detection = detectSpot(image, { schedule: FAST_SCHEDULE });
  // A spot that cannot be seen is either too small to resolve or outside the frame.
  if (detection === null || detection.confidence < MIN_VISIBLE_CONFIDENCE) {
    return ["centerSpot", "moveCloser"];
  }
  const hints: CaptureHint[] = [];
  if (getCenterOffset(detection.contour) > MAX_CENTER_OFFSET) hints.push("centerSpot");
  const distanceHint = getDistanceHint(getPolygonArea(detection.contour), baselineAreaRatio);
  return distanceHint === null ? hints : [...hints, distanceHint];
}

/**
 * Hints for a 96 px camera frame, most important first; empty when the frame is ready. Focus comes
 * last, because following any other hint moves the phone.
 */
export function getCaptureHints(image: RgbaImage, baselineAreaRatio: number | null): CaptureHint[] {
  const luma = convertToLuma(image);
  const luminance = getMean(luma.data);
  const hints: CaptureHint[] = [];
  if (luminance < MIN_LUMINANCE) hints.push("tooDark");
  if (luminance > MAX_LUMINANCE) hints.push("tooBright");
  hints.push(...getFramingHints(image, baselineAreaRatio));
  if (getSharpness(luma) < MIN_SHARPNESS) hints.push("holdStill");
  return hints;
}
