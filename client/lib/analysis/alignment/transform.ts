import type { Alignment } from "@/types/analysis";
import type { Point } from "@/types/geometry";

/** Maps a follow-up point to the baseline point that shows the same skin. */
export function transformPoint(alignment: Alignment, point: Point): Point {
  const { scale, rotationRadians, translation, isMirrored } = alignment;
  const x = isMirrored ? -point[0] : point[0];
  const y = point[1];
  const cosine = scale * Math.cos(rotationRadians);
  const sine = scale * Math.sin(rotationRadians);
  return [cosine * x - sine * y + translation[0], sine * x + cosine * y + translation[1]];
}

/** Returns the alignment that maps baseline points to follow-up points. */
export function invertAlignment(alignment: Alignment): Alignment {
  const { scale, rotationRadians, translation, isMirrored } = alignment;
  // A reflection followed by a rotation is its own inverse.
  const inverseRotation = isMirrored ? rotationRadians : -rotationRadians;
  return createAlignment(1 / scale, inverseRotation, translation, [0, 0], isMirrored);
}

/** Returns the alignment of `scale` and `rotationRadians` that maps `source` to `target`. */
export function createAlignment(
  scale: number,
  rotationRadians: number,
  source: Point,
  target: Point,
  isMirrored = false,
): Alignment {
  const linearPart = { scale, rotationRadians, isMirrored };
  const [x, y] = transformPoint({ ...linearPart, translation: [0, 0] }, source);
  return { ...linearPart, translation: [target[0] - x, target[1] - y] };
}
