import {
  MAX_CENTER_OFFSET,
  MAX_LUMINANCE,
  MIN_LUMINANCE,
  MIN_SHARPNESS,
} from "@/constants/thresholds";
import type { CaptureHint, RgbaImage } from "@/types/analysis";

import { measurePhoto } from "./measurePhoto";

/** Hints for a 96 px camera frame, most important first. */
export function getCaptureHints(image: RgbaImage, baselineAreaRatio: number | null): CaptureHint[] {
  const { luminance, sharpness, centerOffset, areaRatio } = measurePhoto(image, {
    correction: null,
    coin: null,
  });
  const framingRatio = baselineAreaRatio ? areaRatio / baselineAreaRatio : 1;
  const hints: CaptureHint[] = [];
  if (luminance < MIN_LUMINANCE) hints.push("tooDark");
  if (luminance > MAX_LUMINANCE) hints.push("tooBright");
  if (areaRatio === 0 || centerOffset > MAX_CENTER_OFFSET) hints.push("centerSpot");
  if (areaRatio < 0.02 || framingRatio < 0.7) hints.push("moveCloser");
  else if (areaRatio > 0.25 || framingRatio > 1.3) hints.push("moveBack");
  if (sharpness < MIN_SHARPNESS) hints.push("holdStill");
  return hints;
}
