import { compact } from "es-toolkit";

import { MAX_CENTER_OFFSET, MIN_SHARPNESS } from "@/constants/thresholds";
import { getCenterOffset, getCentroid, getPolygonArea } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { DirectionHint, LiveHint } from "@/types/capture";
import type { Point } from "@/types/geometry";

import { detectSpot, FAST_SCHEDULE } from "./contour/detectSpot";
import type { Detection } from "./contour/refineContour";
import { isSpotOverexposed } from "./image/clipping";
import { getMean } from "./image/statistics";
import { getDistanceHint } from "./quality/distanceHint";
import { getLumaFrame } from "./quality/lumaFrame";
import { getLightHint } from "./quality/qualityHints";
import { getSharpness } from "./quality/sharpness";
import { runSteps } from "./steps";

/** Under this confidence a contour is skin texture or shading, and its position means nothing. */
const MIN_VISIBLE_CONFIDENCE = 0.35;
/** A mark that is both fainter and smaller than this is a freckle, and the spot is elsewhere. */
const MAX_FRECKLE_CONTRAST = 0.2;
const MAX_FRECKLE_AREA_RATIO = 0.02;

function isVisibleSpot({ contour, confidence, contrast }: Detection): boolean {
  const isFreckle =
    contrast < MAX_FRECKLE_CONTRAST && getPolygonArea(contour) < MAX_FRECKLE_AREA_RATIO;
  return confidence >= MIN_VISIBLE_CONFIDENCE && !isFreckle;
}

function getDirectionHint([x, y]: Point): DirectionHint {
  if (Math.abs(x - 0.5) >= Math.abs(y - 0.5)) return x < 0.5 ? "moveLeft" : "moveRight";
  return y < 0.5 ? "moveUp" : "moveDown";
}

/** Null when the spot is too small to resolve, or outside the frame. */
function findVisibleContour(image: RgbaImage): Point[] | null {
  const detection = runSteps(detectSpot(image, { schedule: FAST_SCHEDULE }));
  return detection !== null && isVisibleSpot(detection) ? detection.contour : null;
}

function getFramingHints(contour: Point[] | null, baselineAreaRatio: number | null): LiveHint[] {
  if (contour === null) return ["noSpot"];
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
  const luma = getLumaFrame(image);
  const contour = findVisibleContour(image);
  const isOverexposed = contour !== null && isSpotOverexposed(image, contour);
  return compact<LiveHint | false | null>([
    getLightHint(getMean(luma.data)) ?? (isOverexposed && "tooBright"),
    ...getFramingHints(contour, baselineAreaRatio),
    getSharpness(luma) < MIN_SHARPNESS && "holdStill",
  ]);
}
