import type { Alignment } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { AffineMatrix } from "@/types/services";

export function getAlignmentMatrix({
  scale,
  rotationRadians,
  translation,
  isMirrored,
}: Alignment): AffineMatrix {
  const cosine = scale * Math.cos(rotationRadians);
  const sine = scale * Math.sin(rotationRadians);
  const sign = isMirrored ? -1 : 1;
  return [sign * cosine, sign * sine, -sine, cosine, ...translation];
}

export function applyMatrix([a, b, c, d, e, f]: AffineMatrix, [x, y]: Point): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function invertMatrix([a, b, c, d, e, f]: AffineMatrix): AffineMatrix {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    (value) => value / determinant,
  ) as AffineMatrix;
}

/** The factor by which `matrix` enlarges lengths. */
export function getMatrixScale([a, b]: AffineMatrix): number {
  return Math.hypot(a, b);
}
