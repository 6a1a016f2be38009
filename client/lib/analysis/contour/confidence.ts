import type { Point } from "@/types/geometry";

import { getSolidity } from "../geometry/convexHull";
import type { SkinDistance } from "./skinDistance";

const HALF_CONFIDENCE_CONTRAST = 1.6;
const CONTRAST_EXPONENT = 2;
const NOISE_FLOOR = 0.02;

export function getConfidence(contour: Point[], { spotLevel, noiseLevel }: SkinDistance): number {
  const contrast = spotLevel / (noiseLevel + NOISE_FLOOR);
  return getSolidity(contour) / (1 + (HALF_CONFIDENCE_CONTRAST / contrast) ** CONTRAST_EXPONENT);
}
