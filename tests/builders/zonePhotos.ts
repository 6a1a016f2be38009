import { memoize } from "es-toolkit";

import { createPlane, type Plane } from "@/lib/analysis/image/plane";
import { runSteps } from "@/lib/analysis/steps";
import { prepareZonePhoto, type PreparedZonePhoto } from "@/lib/analysis/zones/prepareZonePhoto";
import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";
import { projectSkinPoint, renderWideScene, type WideScene } from "@dev/syntheticSkin";

const WIDTH_PX = 576;
const HEIGHT_PX = 768;
export const ZONE_PHOTO_ASPECT_RATIO = WIDTH_PX / HEIGHT_PX;

/** Equal scenes share one image, which callers must not modify. */
export const buildZonePhoto = memoize(
  (scene: Partial<WideScene>): RgbaImage => renderWideScene(scene, WIDTH_PX, HEIGHT_PX),
  { getCacheKey: (scene) => JSON.stringify(scene) },
);

export const buildPreparedZonePhoto = memoize(
  (scene: Partial<WideScene>): PreparedZonePhoto =>
    runSteps(prepareZonePhoto(buildZonePhoto(scene))),
  { getCacheKey: (scene) => JSON.stringify(scene) },
);

/** The true position of the skin at `pointMm`, in pixels of each prepared photo. */
export function buildTrueMatch(
  earlier: Partial<WideScene>,
  later: Partial<WideScene>,
  pointMm: Point,
): PointMatch {
  function projectToPixels(scene: Partial<WideScene>): Point {
    const [x, y] = projectSkinPoint(scene, ZONE_PHOTO_ASPECT_RATIO, pointMm);
    return [(x * WIDTH_PX) / 2 - 0.5, (y * HEIGHT_PX) / 2 - 0.5];
  }
  return { earlier: projectToPixels(earlier), later: projectToPixels(later) };
}

export function buildPlane(sizePx: number, getValue: (x: number, y: number) => number): Plane {
  const plane = createPlane(sizePx, sizePx);
  return {
    ...plane,
    data: plane.data.map((_, index) => getValue(index % sizePx, Math.floor(index / sizePx))),
  };
}

export function buildImage(
  sizePx: number,
  getColor: (x: number, y: number) => number[],
): RgbaImage {
  const data = new Uint8Array(4 * sizePx * sizePx).fill(255);
  for (let index = 0; index < sizePx * sizePx; index++) {
    data.set(getColor(index % sizePx, Math.floor(index / sizePx)), 4 * index);
  }
  return { width: sizePx, height: sizePx, data };
}

/** 1 inside a disc and 0 outside it. */
export function getDiscCoverage(x: number, y: number, center: Point, radius: number): number {
  return Math.hypot(x - center[0], y - center[1]) <= radius ? 1 : 0;
}
