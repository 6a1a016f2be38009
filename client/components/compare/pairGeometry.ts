import type { ViewStyle } from "react-native";

import {
  createAlignment,
  invertAlignment,
  transformPoint,
} from "@/lib/analysis/alignment/transform";
import { getCentroid } from "@/lib/geometry/polygon";
import type { Alignment } from "@/types/analysis";
import type { ComparedPair } from "@/types/compare";
import type { Point } from "@/types/geometry";

/** The view transform that draws the earlier photo in the later photo's frame. */
export function getEarlierPhotoTransform(alignment: Alignment): ViewStyle["transform"] {
  const inverse = invertAlignment(alignment);
  // A view rotates and scales about its center, so the translation is that of the center.
  const [centerX, centerY] = transformPoint(inverse, [0.5, 0.5]);
  return [
    { translateX: `${(centerX - 0.5) * 100}%` },
    { translateY: `${(centerY - 0.5) * 100}%` },
    { rotate: `${inverse.rotationRadians}rad` },
    { scale: inverse.scale },
  ];
}

/**
 * Maps the earlier contour into the later photo's frame. Without an `alignment`, it is centered on
 * the later contour, and scaled only if both photos have a size reference.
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
