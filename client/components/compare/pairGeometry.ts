import type { ViewStyle } from "react-native";

import {
  createAlignment,
  invertAlignment,
  transformPoint,
} from "@/lib/analysis/alignment/transform";
import { getCentroid } from "@/lib/geometry/polygon";
import { applyMatrix, getMatrixScale } from "@/lib/rules/compare/affineMatrix";
import type { Alignment } from "@/types/analysis";
import type { ComparedPair } from "@/types/compare";
import type { Point } from "@/types/geometry";
import type { AffineMatrix } from "@/types/services";
import type { TimelinePhoto } from "@/types/spotViews";

/** The transform that applies `matrix` to a square view at the top left of its frame. */
export function getViewTransform(matrix: AffineMatrix): ViewStyle["transform"] {
  const [a, b, c, d] = matrix;
  const scale = getMatrixScale(matrix);
  // A view rotates and scales about its center, so the translation is that of the center.
  const [centerX, centerY] = applyMatrix(matrix, [0.5, 0.5]);
  return [
    { translateX: `${(centerX - 0.5) * 100}%` },
    { translateY: `${(centerY - 0.5) * 100}%` },
    { rotate: `${Math.atan2(b, a)}rad` },
    { scaleX: scale },
    { scaleY: Math.sign(a * d - b * c) * scale },
  ];
}

/** The width of skin that a frame shows, or null when the photo has no scale. */
export function getFramedWidthMm(
  { frameWidthMm }: TimelinePhoto,
  matrix: AffineMatrix,
): number | null {
  return frameWidthMm === null ? null : frameWidthMm / getMatrixScale(matrix);
}

/**
 * Maps the earlier contour into the later photo. Without an `alignment`, it is centered on the later
 * contour, and scaled only if both photos have a size reference.
 */
export function mapEarlierContour(pair: ComparedPair, alignment: Alignment | null): Point[] {
  const { contour } = pair.earlier.measurement;
  const mapping = alignment === null ? getCenteringAlignment(pair) : invertAlignment(alignment);
  return mapping === null ? contour : contour.map((point) => transformPoint(mapping, point));
}

function getCenteringAlignment({ earlier, later }: ComparedPair): Alignment | null {
  const earlierContour = earlier.measurement.contour;
  const laterContour = later.measurement.contour;
  if (earlierContour.length === 0 || laterContour.length === 0) return null;

  const scale =
    earlier.sizeReference !== null && later.sizeReference !== null
      ? earlier.sizeReference.frameWidthMm / later.sizeReference.frameWidthMm
      : 1;
  return createAlignment(scale, 0, getCentroid(earlierContour), getCentroid(laterContour));
}
