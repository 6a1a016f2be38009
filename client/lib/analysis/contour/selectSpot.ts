import { maxBy, uniq } from "es-toolkit";

import { getCenterOffset, getDistanceToPolygon, getEquivalentRadius } from "@/lib/geometry/polygon";
import type { Point } from "@/types/geometry";

import { type Blob, getCenterWeight, TAP_TOLERANCE } from "./findBlobs";
import type { Detection } from "./refineContour";

/** Beyond this radius (an eighth of the frame) a larger blob is as likely shading as a spot. */
const SATURATION_RADIUS = 0.2;
/** Ranks mostly by size, which finds the whole of a spot that has a darker core. */
const WHOLE_SPOT_EXPONENT = 2.8;
/** Ranks mostly by contrast, which finds a small spot on unevenly lit skin. */
const SMALL_SPOT_EXPONENT = 0.5;
/** A blob that is brighter than the skin and smaller than this is a specular highlight. */
const MAX_GLARE_RADIUS = 0.05;

/** Confidence matters little above this, since a dark core is always clearer than its spot. */
const PLAUSIBLE_CONFIDENCE = 0.33;
const PLAUSIBILITY_EXPONENT = 4;
/** Shading and blotches stay well under this contrast, and most spots exceed it. */
const HALF_WEIGHT_CONTRAST = 0.15;
/** Of two plausible contours the larger wins, as a spot does over a freckle. */
const SELECTION_SIZE_EXPONENT = 0.7;
/** Under 1, because the blob search has already preferred the center once. */
const SELECTION_CENTER_EXPONENT = 0.4;

function getSizeWeight(radius: number): number {
  return radius / Math.cbrt(1 + (radius / SATURATION_RADIUS) ** 3);
}

/** The one or two of `blobs` from which a contour search is worth its cost. */
export function selectStartBlobs(blobs: Blob[]): Blob[] {
  const candidates = blobs.filter(({ isDark, radius }) => isDark || radius > MAX_GLARE_RADIUS);
  const selected = [WHOLE_SPOT_EXPONENT, SMALL_SPOT_EXPONENT].flatMap(
    (exponent) =>
      maxBy(candidates, ({ score, radius }) => score * getSizeWeight(radius) ** exponent) ?? [],
  );
  return uniq(selected);
}

function getDetectionRank({ contour, confidence, contrast }: Detection): number {
  const plausibility = 1 / (1 + (PLAUSIBLE_CONFIDENCE / confidence) ** PLAUSIBILITY_EXPONENT);
  return (
    plausibility *
    (contrast / (contrast + HALF_WEIGHT_CONTRAST)) *
    getSizeWeight(getEquivalentRadius(contour)) ** SELECTION_SIZE_EXPONENT *
    getCenterWeight(getCenterOffset(contour)) ** SELECTION_CENTER_EXPONENT
  );
}

/** The detection that the user most likely aimed at. */
export function selectCentralSpot(detections: Detection[]): Detection | null {
  return maxBy(detections, getDetectionRank) ?? null;
}

/** The clearest detection under `seedPoint`; null when none is within the tap tolerance. */
export function selectTappedSpot(detections: Detection[], seedPoint: Point): Detection | null {
  const candidates = detections
    .map((detection) => ({ detection, miss: getDistanceToPolygon(seedPoint, detection.contour) }))
    .filter(({ miss }) => miss < TAP_TOLERANCE);
  const best = maxBy(
    candidates,
    ({ detection, miss }) => detection.confidence * (1 - miss / TAP_TOLERANCE),
  );
  return best?.detection ?? null;
}
