import { range } from "es-toolkit";

import { translatePoint } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";

import type { PreparedPhoto } from "../comparison/preparePhoto";
import { composeAffines, convertToAffine, createStretch, type Affine } from "./affine";
import { createAlignment } from "./transform";

/** The foreshortening of a camera tilted by about 35°, tried along this many axes. */
const TILT_STRETCH = 1.25;
const TILT_AXIS_COUNT = 6;
/** In frame widths. A correlation peak survives a center that is wrong by half of this. */
const CENTER_SHIFT = 0.03;
/** A differing contour moves the centroid a little. `matchSpot` finds the larger moves. */
const SHIFTED_CENTER_COUNT = 6;

/** Most retakes have their centroids on the same skin, either as they are or mirrored. */
export function listCenteredViews(baseline: PreparedPhoto, followUp: PreparedPhoto): Affine[] {
  return [false, true].map((isMirrored) => createView(baseline, followUp.spotCenter, isMirrored));
}

/** A tilted camera along each axis, and then a ring of centers around the centroid. */
export function listFallbackViews(baseline: PreparedPhoto, followUp: PreparedPhoto): Affine[] {
  const centered = createView(baseline, followUp.spotCenter, false);
  const tilted = range(TILT_AXIS_COUNT).map((index) => {
    const angle = (Math.PI * index) / TILT_AXIS_COUNT;
    return composeAffines(centered, createStretch(baseline.spotCenter, angle, TILT_STRETCH));
  });
  const shifted = range(SHIFTED_CENTER_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / SHIFTED_CENTER_COUNT;
    const offset: Point = [CENTER_SHIFT * Math.cos(angle), CENTER_SHIFT * Math.sin(angle)];
    return createView(baseline, translatePoint(followUp.spotCenter, offset), false);
  });
  return [...tilted, ...shifted];
}

function createView(baseline: PreparedPhoto, center: Point, isMirrored: boolean): Affine {
  return convertToAffine(createAlignment(1, 0, baseline.spotCenter, center, isMirrored));
}
