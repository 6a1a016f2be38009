import { MIN_IMPORT_SIDE_PX } from "@/constants/thresholds";
import { rotatePoint, translatePoint } from "@/lib/geometry/points";
import type { PixelRect, Point } from "@/types/geometry";
import type { Photo } from "@/types/photo";
import type { Crop, ShotSize } from "@/types/photoEdits";

import { convertToShotOffset, convertToShotPoint } from "./shotCoordinates";

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** How far an editor magnifies, relative to its widest view. */
const MAX_EDITOR_ZOOM = 8;

/** The rectangle that a crop stays inside, in shot coordinates, and the range of its size. */
export interface CropLimits {
  center: Point;
  /** Width and height. */
  extent: Point;
  minFraction: number;
  maxFraction: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function createCenteredCrop(fraction: number): Crop {
  return { center: [0, 0], fraction, rotationDegrees: 0 };
}

/** The shot's width and height, in short sides. */
export function getShotExtent({ width, height }: ShotSize): Point {
  const shortSide = Math.min(width, height);
  return [width / shortSide, height / shortSide];
}

/** A stored crop lies inside the shot, and has as many pixels as the smallest accepted import. */
export function getCropLimits(shot: ShotSize): CropLimits {
  const minFraction = Math.min(1, MIN_IMPORT_SIDE_PX / Math.min(shot.width, shot.height));
  return { center: [0, 0], extent: getShotExtent(shot), minFraction, maxFraction: 1 };
}

/** For a view that zooms out until all of the given rectangle shows. */
export function getViewportLimits(center: Point, extent: Point): CropLimits {
  const maxFraction = Math.max(...extent);
  return { center, extent, minFraction: maxFraction / MAX_EDITOR_ZOOM, maxFraction };
}

/** Keeps `point` at least `margin` inside the rectangle, or centered on an axis that is too short. */
export function clampPoint(point: Point, { center, extent }: CropLimits, margin: number): Point {
  "worklet";
  const rangeX = Math.max(0, extent[0] / 2 - margin);
  const rangeY = Math.max(0, extent[1] / 2 - margin);
  return [
    clampValue(point[0], center[0] - rangeX, center[0] + rangeX),
    clampValue(point[1], center[1] - rangeY, center[1] + rangeY),
  ];
}

export function clampCrop(crop: Crop, limits: CropLimits): Crop {
  "worklet";
  const fraction = clampValue(crop.fraction, limits.minFraction, limits.maxFraction);
  return { ...crop, fraction, center: clampPoint(crop.center, limits, fraction / 2) };
}

/** Moves the shot beneath the crop by `offset`, in crop widths. */
export function panCrop(crop: Crop, [x, y]: Point, limits: CropLimits): Crop {
  "worklet";
  const center = translatePoint(crop.center, convertToShotOffset([-x, -y], crop));
  return clampCrop({ ...crop, center }, limits);
}

/** Magnifies by `factor`, and keeps `focalPoint` of the crop fixed as far as `limits` allow. */
export function zoomCrop(crop: Crop, factor: number, focalPoint: Point, limits: CropLimits): Crop {
  "worklet";
  const fraction = clampValue(crop.fraction / factor, limits.minFraction, limits.maxFraction);
  const offsetToCenter = convertToShotOffset([0.5 - focalPoint[0], 0.5 - focalPoint[1]], {
    ...crop,
    fraction,
  });
  const center = translatePoint(convertToShotPoint(focalPoint, crop), offsetToCenter);
  return clampCrop({ ...crop, fraction, center }, limits);
}

/** Turns the crop 90° clockwise. It covers the same skin. */
export function rotateCrop(crop: Crop): Crop {
  return { ...crop, rotationDegrees: NEXT_ROTATION[crop.rotationDegrees] };
}

/** The crop in whole pixels of the rotated shot. */
export function getCropRect({ width, height }: ShotSize, crop: Crop): PixelRect {
  const shortSide = Math.min(width, height);
  const [rotatedWidth, rotatedHeight] =
    crop.rotationDegrees % 180 === 0 ? [width, height] : [height, width];
  const [centerX, centerY] = rotatePoint(crop.center, crop.rotationDegrees);
  const side = Math.round(crop.fraction * shortSide);
  const x = Math.round((rotatedWidth - side) / 2 + centerX * shortSide);
  const y = Math.round((rotatedHeight - side) / 2 + centerY * shortSide);
  return {
    x: clampValue(x, 0, rotatedWidth - side),
    y: clampValue(y, 0, rotatedHeight - side),
    width: side,
    height: side,
  };
}

/**
 * The size of a follow-up's crop until alignment gives a better one. It repeats the baseline's,
 * because a crop fitted to the spot would hide growth. The exception is an import that follows a
 * camera baseline: that fraction refers to the app's zoomed camera frame.
 */
export function getFollowUpCropFraction(
  draft: Pick<Photo, "source" | "cropFraction">,
  baseline: Pick<Photo, "source" | "cropFraction">,
): number {
  if (draft.source === "camera") return draft.cropFraction;
  return baseline.source === "camera" ? 1 : baseline.cropFraction;
}
