import type { Point } from "@/types/geometry";

import { getSolidity } from "../geometry/convexHull";
import { getCenterOffset, getPolygonArea } from "../geometry/polygon";
import type { SkinDistance } from "./skinDistance";

const HALF_CONFIDENCE_CONTRAST = 1.6;
const CONTRAST_EXPONENT = 2;
const NOISE_FLOOR = 0.02;

export function getConfidence(contour: Point[], { spotLevel, noiseLevel }: SkinDistance): number {
  const contrast = spotLevel / (noiseLevel + NOISE_FLOOR);
  return getSolidity(contour) / (1 + (HALF_CONFIDENCE_CONTRAST / contrast) ** CONTRAST_EXPONENT);
}

const HALF_CONFIDENCE_AREA_RATIO = 0.005;
const HALF_CONFIDENCE_OFFSET = 0.35;

export function getFramingConfidence(contour: Point[]): number {
  const sizeDoubt = (HALF_CONFIDENCE_AREA_RATIO / getPolygonArea(contour)) ** 2;
  const offsetDoubt = (getCenterOffset(contour) / HALF_CONFIDENCE_OFFSET) ** 4;
  return 1 / (1 + sizeDoubt + offsetDoubt);
}
