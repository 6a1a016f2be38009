import type { Alignment } from "@/types/analysis";
import type { Point } from "@/types/geometry";

/** Maps a follow-up point to the baseline point that shows the same skin. */
export function transformPoint(alignment: Alignment, [x, y]: Point): Point {
  const { scale, rotationRadians, translation } = alignment;
  const cosine = scale * Math.cos(rotationRadians);
  const sine = scale * Math.sin(rotationRadians);
  return [cosine * x - sine * y + translation[0], sine * x + cosine * y + translation[1]];
}

/** Returns the alignment that maps baseline points to follow-up points. */
export function invertAlignment({ scale, rotationRadians, translation }: Alignment): Alignment {
  return createAlignment(1 / scale, -rotationRadians, translation, [0, 0]);
}

/** Returns the alignment of `scale` and `rotationRadians` that maps `source` to `target`. */
export function createAlignment(
  scale: number,
  rotationRadians: number,
  source: Point,
  target: Point,
): Alignment {
  const [x, y] = transformPoint({ scale, rotationRadians, translation: [0, 0] }, source);
  return { scale, rotationRadians, translation: [target[0] - x, target[1] - y] };
}
