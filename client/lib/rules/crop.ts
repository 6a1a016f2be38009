import { MIN_IMPORT_SIDE_PX } from "@/constants/thresholds";
import type { PixelRect, Point } from "@/types/geometry";
import type { Photo } from "@/types/photo";
import type { Crop, ShotSize } from "@/types/photoEdits";

import {
  convertToShotOffset,
  convertToShotPoint,
  rotatePoint,
  translatePoint,
} from "./shotCoordinates";

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export interface CropLimits {
  /** The shot's width and height, in short sides. */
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

/** A stored crop lies inside the shot, and has as many pixels as the smallest accepted import. */
export function getCropLimits({ width, height }: ShotSize): CropLimits {
  const shortSide = Math.min(width, height);
  return {
    extent: [width / shortSide, height / shortSide],
    minFraction: Math.min(1, MIN_IMPORT_SIDE_PX / shortSide),
    maxFraction: 1,
  };
}

/** Moves `point` into the shot, at least `margin` from its edges where the shot is wide enough. */
export function clampToShot([x, y]: Point, { extent }: CropLimits, margin: number): Point {
  "worklet";
  const limitX = Math.max(0, extent[0] / 2 - margin);
  const limitY = Math.max(0, extent[1] / 2 - margin);
  return [clampValue(x, -limitX, limitX), clampValue(y, -limitY, limitY)];
}

export function clampCrop(crop: Crop, limits: CropLimits): Crop {
  "worklet";
  const fraction = clampValue(crop.fraction, limits.minFraction, limits.maxFraction);
  return { ...crop, fraction, center: clampToShot(crop.center, limits, fraction / 2) };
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
 * A follow-up repeats the baseline's `cropFraction`, because a crop fitted to the spot would hide
 * growth. The exception is an import that follows a camera baseline: that fraction refers to the
 * app's zoomed camera frame, so the import starts uncropped.
 */
export function getFollowUpCropFraction(
  draft: Pick<Photo, "source" | "cropFraction">,
  baselineSource: Photo["source"],
): number {
  return draft.source === "library" && baselineSource === "camera" ? 1 : draft.cropFraction;
}
