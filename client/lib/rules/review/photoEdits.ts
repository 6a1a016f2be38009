import { getPointDistance } from "@/lib/geometry/points";
import type { ContourCorrection, SizeReference } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { Crop, PhotoEdits, ScaleMark } from "@/types/photoEdits";

import { convertToCropPoint } from "./shotCoordinates";

/** In crop widths. A point on the edge can land outside it after a round trip through the shot. */
const EDGE_TOLERANCE = 1e-6;

export function isInsideCrop(point: Point): boolean {
  return point.every((value) => value >= -EDGE_TOLERANCE && value <= 1 + EDGE_TOLERANCE);
}

/**
 * The correction in the crop's coordinates. Returns null when the crop cuts any of it off, because
 * a clipped trace would report too small an area with full confidence.
 */
export function getCropCorrection({ correction, crop }: PhotoEdits): ContourCorrection | null {
  if (correction === null) return null;
  if (correction.kind === "tap") {
    const seedPoint = convertToCropPoint(correction.seedPoint, crop);
    return isInsideCrop(seedPoint) ? { ...correction, seedPoint } : null;
  }
  const contour = correction.contour.map((point) => convertToCropPoint(point, crop));
  return contour.every(isInsideCrop) ? { kind: "trace", contour } : null;
}

/** The length of the shot's short side on the skin. */
export function getShotSideMm(mark: ScaleMark): number {
  const markedLength =
    mark.kind === "coin" ? 2 * mark.circle.radius : getPointDistance(...mark.endpoints);
  return mark.lengthMm / markedLength;
}

export function getSizeReference(mark: ScaleMark | null, crop: Crop): SizeReference | null {
  if (mark === null) return null;
  const frameWidthMm = getShotSideMm(mark) * crop.fraction;
  if (mark.kind === "ruler") return { frameWidthMm, coin: null };

  const { center, radius } = mark.circle;
  return {
    frameWidthMm,
    coin: { center: convertToCropPoint(center, crop), radius: radius / crop.fraction },
  };
}

export function isCorrectionCroppedOut(edits: PhotoEdits): boolean {
  return edits.correction !== null && getCropCorrection(edits) === null;
}
