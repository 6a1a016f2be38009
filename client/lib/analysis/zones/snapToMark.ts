import { minBy } from "es-toolkit";

import { runSteps } from "@/lib/analysis/steps";
import { getPointDistance } from "@/lib/geometry/points";
import type { RgbaImage } from "@/types/analysis";
import type { PixelRect, Point } from "@/types/geometry";

import { getColorPlanes } from "./colorPlanes";
import { findMarks } from "./findMarks";
import { buildScaleSpace } from "./scaleSpace";

/** About a fingertip on a photo that fills the screen, as a fraction of its long side. */
const DEFAULT_SNAP_RADIUS = 0.03;
/** In image pixels: room for the ring around the largest mark. */
const WINDOW_MARGIN_PX = 56;
/** Fainter marks are not visible enough to be the target of a tap. */
const MIN_STRENGTH = 0.04;
/** The tap was not aimed at a nearer mark that has less than this fraction of the strongest's strength. */
const MIN_RELATIVE_STRENGTH = 0.5;

/**
 * The center of the nearest distinct mark within `snapRadius` of `tap`, or null. Points are fractions of
 * `image`, whose long side is `ZONE_ANALYSIS_SIZE_PX`. Only a window around `tap` is analyzed.
 */
export function snapToMark(
  image: RgbaImage,
  tap: Point,
  snapRadius = DEFAULT_SNAP_RADIUS,
): Point | null {
  const tapPx: Point = [tap[0] * image.width, tap[1] * image.height];
  const snapRadiusPx = snapRadius * Math.max(image.width, image.height);
  const rect = getWindowRect(image, tapPx, snapRadiusPx + WINDOW_MARGIN_PX);
  const { lightness } = runSteps(getColorPlanes(cropImage(image, rect)));
  const marks = runSteps(findMarks(runSteps(buildScaleSpace(lightness)), () => true))
    .map(({ position: [x, y], strength }) => {
      const centerPx: Point = [rect.x + 2 * x + 1, rect.y + 2 * y + 1];
      return { centerPx, strength, distancePx: getPointDistance(centerPx, tapPx) };
    })
    .filter(({ strength, distancePx }) => strength >= MIN_STRENGTH && distancePx <= snapRadiusPx);

  const nearest = minBy(
    marks.filter(({ strength }) => strength >= MIN_RELATIVE_STRENGTH * marks[0].strength),
    ({ distancePx }) => distancePx,
  );
  return nearest ? [nearest.centerPx[0] / image.width, nearest.centerPx[1] / image.height] : null;
}

function getWindowRect({ width, height }: RgbaImage, center: Point, radiusPx: number): PixelRect {
  const [x, y] = center.map((coordinate) => Math.max(0, Math.floor(coordinate - radiusPx)));
  return {
    x,
    y,
    width: Math.max(0, Math.min(width, Math.ceil(center[0] + radiusPx)) - x),
    height: Math.max(0, Math.min(height, Math.ceil(center[1] + radiusPx)) - y),
  };
}

function cropImage(image: RgbaImage, { x, y, width, height }: PixelRect): RgbaImage {
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((y + row) * image.width + x);
    data.set(image.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { width, height, data };
}
