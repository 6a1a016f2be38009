import type { Alignment } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { createAlignment } from "./transform";

/**
 * Maps a baseline point (x, y) to the follow-up point (xx·x + xy·y + x0, yx·x + yy·y + y0).
 * Unlike an `Alignment`, it also models the foreshortening of a tilted camera.
 */
export type Affine = [xx: number, xy: number, x0: number, yx: number, yy: number, y0: number];

/** The foreshortening of a camera tilted by about 50°. */
const MAX_ANISOTROPY = 1.6;

export function applyAffine([xx, xy, x0, yx, yy, y0]: Affine, [x, y]: Point): Point {
  return [xx * x + xy * y + x0, yx * x + yy * y + y0];
}

/** Returns the transform that applies `inner` first and then `outer`. */
export function composeAffines(outer: Affine, inner: Affine): Affine {
  const [xx, xy, , yx, yy] = outer;
  const [x0, y0] = applyAffine(outer, [inner[2], inner[5]]);
  return [
    xx * inner[0] + xy * inner[3],
    xx * inner[1] + xy * inner[4],
    x0,
    yx * inner[0] + yy * inner[3],
    yx * inner[1] + yy * inner[4],
    y0,
  ];
}

/** Returns the same mapping as `alignment`. */
export function convertToAffine(alignment: Alignment): Affine {
  const { scale, rotationRadians, translation, isMirrored } = alignment;
  const sign = isMirrored ? -1 : 1;
  const cosine = scale * Math.cos(rotationRadians);
  const sine = scale * Math.sin(rotationRadians);
  return [sign * cosine, -sine, translation[0], sign * sine, cosine, translation[1]];
}

/** Returns the alignment that has the area scale of `affine` and agrees with it at `anchor`. */
export function convertToAlignment(affine: Affine, anchor: Point): Alignment {
  const [xx, xy, , yx, yy] = affine;
  const determinant = xx * yy - xy * yx;
  const isMirrored = determinant < 0;
  const scale = 1 / Math.sqrt(Math.abs(determinant));
  const rotationRadians = isMirrored ? Math.atan2(-xy - yx, yy - xx) : Math.atan2(xy - yx, xx + yy);
  return createAlignment(scale, rotationRadians, applyAffine(affine, anchor), anchor, isMirrored);
}

export function invertAffine([xx, xy, x0, yx, yy, y0]: Affine): Affine {
  const determinant = xx * yy - xy * yx;
  const adjugate: Affine = [yy, -xy, xy * y0 - yy * x0, -yx, xx, yx * x0 - xx * y0];
  return adjugate.map((value) => value / determinant) as Affine;
}

/** Scales by `factor` along the axis at `angleRadians` through `center`, as a tilted camera does. */
export function createStretch([x, y]: Point, angleRadians: number, factor: number): Affine {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const xx = (factor - 1) * cosine * cosine;
  const xy = (factor - 1) * cosine * sine;
  const yy = (factor - 1) * sine * sine;
  return [1 + xx, xy, -xx * x - xy * y, xy, 1 + yy, -xy * x - yy * y];
}

/** Whether two hand-held photos, mirrored or not, can differ by `affine`. */
export function isPlausibleView(affine: Affine): boolean {
  return Math.abs(getAnisotropy(affine)) <= MAX_ANISOTROPY;
}

/** Ratio of the longest to the shortest axis of a transformed circle; negative for a reflection. */
export function getAnisotropy([xx, xy, , yx, yy]: Affine): number {
  const conformal = Math.hypot(xx + yy, yx - xy);
  const shear = Math.hypot(xx - yy, yx + xy);
  return (conformal + shear) / (conformal - shear);
}

/** The factor by which `affine` multiplies an area. */
export function getAreaScale([xx, xy, , yx, yy]: Affine): number {
  return Math.abs(xx * yy - xy * yx);
}
