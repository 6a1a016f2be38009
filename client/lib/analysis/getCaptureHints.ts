import {
  MAX_CENTER_OFFSET,
  MAX_LUMINANCE,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
} from "@/constants/thresholds";
import { getCenterOffset, getCentroid, getPolygonArea } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { DirectionHint, LiveHint } from "@/types/capture";
import type { Point } from "@/types/geometry";

import { detectSpot, FAST_SCHEDULE } from "./contour/detectSpot";
import { convertToLuma } from "./image/luma";
import { getMean } from "./image/statistics";
import { getDistanceHint } from "./quality/distanceHint";
import { getSharpness } from "./quality/sharpness";

/** Under this confidence a contour is skin texture or shading, and its position means nothing. */
const MIN_VISIBLE_CONFIDENCE = 0.35;

function getDirectionHint([x, y]: Point): DirectionHint {
  if (Math.abs(x - 0.5) >= Math.abs(y - 0.5)) return x < 0.5 ? "moveLeft" : "moveRight";
  return y < 0.5 ? "moveUp" : "moveDown";
}

function getFramingHints(image: RgbaImage, baselineAreaRatio: number | null): LiveHint[] {
  const detection = detectSpot(image, { schedule: FAST_SCHEDULE });
  // A spot that cannot be seen is either too small to resolve or outside the frame.
  if (detection === null || detection.confidence < MIN_VISIBLE_CONFIDENCE) return ["noSpot"];
  const { contour } = detection;
  const hints: LiveHint[] = [];
  if (getCenterOffset(contour) > MAX_CENTER_OFFSET)
    hints.push(getDirectionHint(getCentroid(contour)));
  const distanceHint = getDistanceHint(getPolygonArea(contour), baselineAreaRatio);
  return distanceHint === null ? hints : [...hints, distanceHint];
}

/**
 * Hints for a 96 px camera frame, most important first; empty when the frame is ready. Focus comes
 * last, because following any other hint moves the phone.
 */
export function getCaptureHints(image: RgbaImage, baselineAreaRatio: number | null): LiveHint[] {
  const luma = convertToLuma(image);
  const luminance = getMean(luma.data);
  const hints: LiveHint[] = [];
  if (luminance < MIN_LUMINANCE) hints.push("tooDark");
  if (luminance > MAX_LUMINANCE) hints.push("tooBright");
  hints.push(...getFramingHints(image, baselineAreaRatio));
  if (getSharpness(luma) < MIN_SHARPNESS) hints.push("holdStill");
  return hints;
}
