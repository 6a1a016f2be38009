import type { Alignment } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { createAlignment } from "./transform";

/**
 * Maps a baseline point (x, y) to the follow-up point (xx·x + xy·y + x0, yx·x + yy·y + y0).
 * Unlike an `Alignment`, it also models the foreshortening of a tilted camera.
 */
export type Affine = [xx: number, xy: number, x0: number, yx: number, yy: number, y0: number];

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
export function convertToAffine({ scale, rotationRadians, translation }: Alignment): Affine {
  const cosine = scale * Math.cos(rotationRadians);
  const sine = scale * Math.sin(rotationRadians);
  return [cosine, -sine, translation[0], sine, cosine, translation[1]];
}

/** Returns the alignment that has the area scale of `affine` and agrees with it at `anchor`. */
export function convertToAlignment(affine: Affine, anchor: Point): Alignment {
  const [xx, xy, , yx, yy] = affine;
  const scale = 1 / Math.sqrt(xx * yy - xy * yx);
  const rotationRadians = Math.atan2(xy - yx, xx + yy);
  return createAlignment(scale, rotationRadians, applyAffine(affine, anchor), anchor);
}

/** Ratio of the longest to the shortest axis of a transformed circle; negative for a reflection. */
export function getAnisotropy([xx, xy, , yx, yy]: Affine): number {
  const conformal = Math.hypot(xx + yy, yx - xy);
  const shear = Math.hypot(xx - yy, yx + xy);
  return (conformal + shear) / (conformal - shear);
}
