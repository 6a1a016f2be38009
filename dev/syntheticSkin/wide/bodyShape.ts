import { memoize } from "es-toolkit";

import { samplePlane, type Plane } from "@/lib/analysis/image/plane";

import { blurPlane } from "../blurPlane";
import { clampUnit, getSmoothStep } from "../interpolation";
import type { BodyPart } from "./wideScene";

const { abs, cos, exp, max, min, sqrt } = Math;

const MAP_PIXEL_MM = 4;
const MAP_SIZE_PX = 240;
const MAP_CENTER_PX = MAP_SIZE_PX / 2;

/** The body part over skin coordinates. Read each map with `sampleBodyMap`. */
export interface BodyShape {
  /** Signed distance to the outline in millimeters, negative on the body. */
  distance: Plane;
  slopeX: Plane;
  slopeY: Plane;
  /** The fraction of the ambient light that reaches the skin. */
  openness: Plane;
}

interface BodyModel {
  getDistance: (x: number, y: number) => number;
  /** The width of the band in which the surface turns away toward the outline. */
  edgeRadiusMm: number;
  /** The height of bones and muscles, in millimeters. */
  getRelief: (x: number, y: number) => number;
}

const BODY_MODELS: Record<BodyPart, BodyModel> = {
  back: { getDistance: getBackDistance, edgeRadiusMm: 75, getRelief: getBackRelief },
  limb: {
    getDistance: (x, y) => abs(x - 5 * cos(y / 110)) - 36 - 17 * getBump(0, y + 70, 1, 150),
    edgeRadiusMm: 44,
    getRelief: (x, y) => 5 * getBump(x - 12, y + 80, 22, 90),
  },
};

export const getBodyShape = memoize((bodyPart: BodyPart): BodyShape => {
  const { getDistance, edgeRadiusMm, getRelief } = BODY_MODELS[bodyPart];
  const height = createMap((x, y) => {
    const rim = 1 - clampUnit(-getDistance(x, y) / edgeRadiusMm);
    return 0.7 * edgeRadiusMm * sqrt(1 - rim * rim) + getRelief(x, y);
  });
  blurPlane(height.data, MAP_SIZE_PX, 1.5);
  const surroundings = { ...height, data: height.data.slice() };
  blurPlane(surroundings.data, MAP_SIZE_PX, 6);

  const getHeight = (x: number, y: number): number => sampleBodyMap(height, x, y);
  return {
    distance: createMap(getDistance),
    slopeX: createMap((x, y) => (getHeight(x + 2, y) - getHeight(x - 2, y)) / 4),
    slopeY: createMap((x, y) => (getHeight(x, y + 2) - getHeight(x, y - 2)) / 4),
    openness: createMap(
      (x, y) => 1 - 0.025 * max(0, sampleBodyMap(surroundings, x, y) - getHeight(x, y)),
    ),
  };
});

export function sampleBodyMap(map: Plane, xMm: number, yMm: number): number {
  return samplePlane(map, xMm / MAP_PIXEL_MM + MAP_CENTER_PX, yMm / MAP_PIXEL_MM + MAP_CENTER_PX);
}

function createMap(getValue: (xMm: number, yMm: number) => number): Plane {
  const data = new Float32Array(MAP_SIZE_PX * MAP_SIZE_PX).map((_, index) =>
    getValue(
      ((index % MAP_SIZE_PX) - MAP_CENTER_PX) * MAP_PIXEL_MM,
      (Math.floor(index / MAP_SIZE_PX) - MAP_CENTER_PX) * MAP_PIXEL_MM,
    ),
  );
  return { width: MAP_SIZE_PX, height: MAP_SIZE_PX, data };
}

function getBackDistance(signedX: number, y: number): number {
  const x = abs(signedX);
  const halfWidth = 160 - 28 * getSmoothStep(-90, 150, y) + 30 * getSmoothStep(150, 340, y);
  const shoulderY = -246 + 0.29 * x;
  const torso = -blendDistances(halfWidth - x, y - shoulderY, 30);
  const neck = max(x - 52 - 22 * getSmoothStep(-300, -390, y), y + 200);
  const shoulder = getCapsuleDistance(x, y, [100, -172, 42], [176, -142, 51]);
  const upperArm = getCapsuleDistance(x, y, [180, -132, 49], [212, 125, 36]);
  const forearm = getCapsuleDistance(x, y, [214, 150, 38], [232, 460, 24]);
  const arm = blendDistances(upperArm, forearm, 8);
  const trunk = blendDistances(blendDistances(torso, neck, 42), shoulder, 8);
  return blendDistances(trunk, arm, 5);
}

function getBackRelief(signedX: number, y: number): number {
  const x = abs(signedX);
  const spine = -7 * getBump(x, y - 70, 17, 210);
  const spinalMuscles = 7 * getBump(x - 38, y - 130, 34, 150);
  const shoulderBlade = 11 * getBump(x - 88 - 0.12 * (y + 90), y + 90, 44, 66);
  const trapezius = 6 * getBump(x - 50, y + 200, 60, 40);
  const armpitFold = -13 * getBump(x - 153 - 0.07 * y, y, 9, 75);
  const ribCage = 26 * getBump(x, y + 50, 150, 230);
  return spine + spinalMuscles + shoulderBlade + trapezius + armpitFold + ribCage;
}

function getBump(x: number, y: number, widthMm: number, lengthMm: number): number {
  return exp(-((x / widthMm) ** 2 + (y / lengthMm) ** 2));
}

/** The union of two shapes, with a fillet of about `radiusMm` where they meet. */
function blendDistances(first: number, second: number, radiusMm: number): number {
  const overlap = max(0, 1 - abs(first - second) / radiusMm);
  return min(first, second) - (overlap * overlap * radiusMm) / 4;
}

/** Each end is `[x, y, radius]`. */
function getCapsuleDistance(x: number, y: number, start: number[], end: number[]): number {
  const [axisX, axisY] = [end[0] - start[0], end[1] - start[1]];
  const [offsetX, offsetY] = [x - start[0], y - start[1]];
  const fraction = clampUnit((offsetX * axisX + offsetY * axisY) / (axisX ** 2 + axisY ** 2));
  const radius = start[2] + (end[2] - start[2]) * fraction;
  return Math.hypot(offsetX - fraction * axisX, offsetY - fraction * axisY) - radius;
}
