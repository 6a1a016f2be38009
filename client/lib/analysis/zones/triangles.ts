import type { Point } from "@/types/geometry";

/** With this many, a mark keeps a pair of neighbors when half are missing from the other photo. */
const NEIGHBOR_COUNT = 6;
/** On a shorter side, an error of one pixel would change the shape too much. */
const MIN_SIDE_PX = 8;
/** About 20°. A flatter triangle does not determine a transform. */
const MIN_SINE = 0.35;

export interface Triangle {
  /** The apex, then the other corners in clockwise order. */
  corners: [Point, Point, Point];
  /** At the apex, from 0 to π. */
  angleRadians: number;
  /** The logarithm of the ratio of the two sides at the apex. */
  logSideRatio: number;
  /** The logarithm of the geometric mean of those sides. */
  logSize: number;
}

/** The triangles that `apex` forms with pairs of its nearest `points`. */
export function getTrianglesAt(apex: Point, points: Point[]): Triangle[] {
  const sides = points
    .map((end) => {
      const x = end[0] - apex[0];
      const y = end[1] - apex[1];
      return { end, x, y, length: Math.hypot(x, y) };
    })
    .filter(({ length }) => length >= MIN_SIDE_PX)
    .sort((first, second) => first.length - second.length)
    .slice(0, NEIGHBOR_COUNT);

  const triangles: Triangle[] = [];
  for (const first of sides) {
    for (const second of sides) {
      const cross = first.x * second.y - first.y * second.x;
      if (cross < MIN_SINE * first.length * second.length) continue;
      triangles.push({
        corners: [apex, first.end, second.end],
        angleRadians: Math.atan2(cross, first.x * second.x + first.y * second.y),
        logSideRatio: Math.log(first.length / second.length),
        logSize: Math.log(first.length * second.length) / 2,
      });
    }
  }
  return triangles;
}
