import type { Circle, Point } from "@/types/geometry";

import { DEFAULT_SCENE, type SkinScene } from "./scene";
import { createSpotShape, getContour, getContourDiameter } from "./spotShape";
import { createViewport, projectToPixels } from "./viewport";

/** Points and radii are in frame widths on both axes, from the top left corner. */
export interface GroundTruth {
  spotCenter: Point;
  /** Empty when the scene has no spot, and then the diameter and the area are 0. */
  contour: Point[];
  longestDiameterMm: number;
  /** The spot's area divided by the frame's. */
  areaRatio: number;
  coin: Circle | null;
}

/** Describes the image that `renderSkin` gives. `aspectRatio` is its height divided by its width. */
export function getGroundTruth(overrides: Partial<SkinScene>, aspectRatio = 1): GroundTruth {
  const scene = { ...DEFAULT_SCENE, ...overrides };
  const { coin, frameWidthMm, hasSpot } = scene;
  const viewport = createViewport(scene, 1, aspectRatio);
  const shape = createSpotShape(scene);
  const contourMm = hasSpot ? getContour(shape) : [];
  const areaMm2 = hasSpot ? Math.PI * shape.equivalentRadiusMm ** 2 : 0;

  function projectToFrame(pointMm: Point): Point {
    // Pixel index 0 is the center of the first pixel.
    const [x, y] = projectToPixels(viewport, pointMm);
    return [x + 0.5, y + 0.5];
  }

  return {
    spotCenter: projectToFrame([0, 0]),
    contour: contourMm.map(projectToFrame),
    longestDiameterMm: getContourDiameter(contourMm),
    areaRatio: areaMm2 / (frameWidthMm ** 2 * aspectRatio),
    coin: coin && {
      center: projectToFrame(coin.centerMm),
      radius: coin.diameterMm / 2 / frameWidthMm,
    },
  };
}
