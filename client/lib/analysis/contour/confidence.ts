import { getCenterOffset, getPolygonArea, getSolidity } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import type { SkinDistance } from "./skinDistance";

/**
 * The spot's level over the skin's noise level at which confidence is 0.5. The divisor is the
 * skin's own variation, because a fixed one would reject spots on darker skin.
 */
const HALF_CONFIDENCE_CONTRAST = 1.3;
const CONTRAST_EXPONENT = 2.5;
/** Added to the noise level, so that faint shading on very smooth skin is not a clear spot. */
const NOISE_FLOOR = 0.02;
/** Confidence is 0 when this share of the contour lies on the frame's edge. */
const MAX_CLIPPED_SHARE = 0.4;

/** Half of the smallest area that is measured accurately; freckles are smaller still. */
const HALF_CONFIDENCE_AREA_RATIO = 0.005;
/** In frame widths: 3.5 times the offset at which Capture asks to center the spot. */
const HALF_CONFIDENCE_OFFSET = 0.35;

/** The share of the points of `contour` on the frame's edge, where the true edge is not visible. */
function getClippedShare(contour: Point[]): number {
  const clipped = contour.filter(([x, y]) => Math.min(x, y, 1 - x, 1 - y) <= 0);
  return clipped.length / contour.length;
}

/** How well `contour` separates a spot from the skin, 0–1. */
export function getConfidence(
  contour: Point[],
  { spotLevel, noiseLevel }: Pick<SkinDistance, "spotLevel" | "noiseLevel">,
): number {
  const contrast = spotLevel / (noiseLevel + NOISE_FLOOR);
  const clarity = 1 / (1 + (HALF_CONFIDENCE_CONTRAST / contrast) ** CONTRAST_EXPONENT);
  const visibility = Math.max(0, 1 - getClippedShare(contour) / MAX_CLIPPED_SHARE);
  return clarity * getSolidity(contour) * visibility;
}

/** How likely an untapped `contour` is the intended spot, and not a freckle or a neighbor, 0–1. */
export function getFramingConfidence(contour: Point[]): number {
  const sizePenalty = (HALF_CONFIDENCE_AREA_RATIO / getPolygonArea(contour)) ** 3;
  const offsetPenalty = (getCenterOffset(contour) / HALF_CONFIDENCE_OFFSET) ** 4;
  return 1 / (1 + sizePenalty + offsetPenalty);
}
