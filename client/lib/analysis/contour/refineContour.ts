import { clamp } from "es-toolkit";

import { getPolygonArea } from "@/lib/geometry/polygon";
import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { selectLevel } from "./pyramid";
import { sampleColors } from "../image/sampleColors";
import { findBoundaryPath } from "./boundaryPath";
import { type BoundaryRule, DEFAULT_BOUNDARY_RULE, getBoundaryScores } from "./boundaryScores";
import { getConfidence } from "./confidence";
import { createPolarGrid } from "./polarGrid";
import { getSkinDistance } from "./skinDistance";
import { divideBySkin } from "./skinModel";

/** Twice the number of terms in the skin model. */
const MIN_SKIN_SAMPLE_COUNT = 12;
/** Relative color difference of about one 8-bit level; anything less is not a spot. */
const MIN_CONTRAST = 0.004;
/** A contour of fewer pixels than this has no shape. */
const MIN_AREA_PX = 3;
/** Pixels are at least this fraction of the ring spacing at the contour, to limit aliasing. */
const MIN_PIXEL_SIZE_RINGS = 1;
/** In standard deviations. A visible edge includes its fade, so an uncertain one moves outward. */
const DEVIATION_MARGIN = 0.15;

export interface Detection {
  contour: Point[];
  confidence: number;
  /** Typical color difference from the skin; about 0.5 for a spot that is half as bright. */
  contrast: number;
}

export interface Scene {
  pyramid: RgbaImage[];
  /** A region that is neither spot nor skin. */
  coin: Circle | null;
}

/** One pass: models the skin around `contour` and moves it to the spot's edge; null for no spot. */
export function refineContour(
  scene: Scene,
  contour: Point[],
  rayCount: number,
  rule: BoundaryRule = DEFAULT_BOUNDARY_RULE,
): Detection | null {
  const grid = createPolarGrid(contour, rayCount, scene.coin);
  if (grid.skinIndices.length < MIN_SKIN_SAMPLE_COUNT) return null;

  const level = selectLevel(scene.pyramid, MIN_PIXEL_SIZE_RINGS * grid.ringStep * grid.radius);
  const colors = sampleColors(level, grid.xs, grid.ys);
  const skinDistance = getSkinDistance(grid, divideBySkin(grid, colors));
  const contrast = skinDistance.spotLevel - skinDistance.skinLevel;
  if (contrast < MIN_CONTRAST) return null;

  const path = findBoundaryPath(grid, getBoundaryScores(grid, skinDistance, rule));
  const radii = path.map(
    ({ ring, deviation }, ray) =>
      grid.innerRadii[ray] * Math.exp((ring + DEVIATION_MARGIN * deviation) * grid.ringStep),
  );
  const refined = createRadialPolygon(grid.center, radii).map(([x, y]): Point => [
    clamp(x, 0, 1),
    clamp(y, 0, 1),
  ]);
  if (getPolygonArea(refined) * scene.pyramid[0].width ** 2 < MIN_AREA_PX) return null;
  return { contour: refined, confidence: getConfidence(refined, skinDistance), contrast };
}
