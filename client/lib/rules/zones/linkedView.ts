import { meanBy, range, sumBy, zip } from "es-toolkit";

import type { Point } from "@/types/geometry";

const GRID_SIZE = 16;
/** Keeps the weight of a sample finite where the view is centered on it. */
const MIN_SQUARED_DISTANCE = 1e-4;

/**
 * Lays the earlier photo over the later one: one rotation and scale for the whole photo, and an
 * offset that varies across the skin. Lengths are widths of the later photo, from its center.
 */
export interface ViewLink {
  rotationRadians: number;
  scale: number;
  /** With the earlier photo's center at `offset`, the same skin of both photos is at `position`. */
  samples: { position: Point; offset: Point }[];
}

/** `mapPoint` takes a fraction of the later photo to one of the earlier, or to null off the compared skin. */
export function fitViewLink(
  mapPoint: (point: Point) => Point | null,
  aspectRatios: { earlier: number; later: number },
): ViewLink | null {
  const steps = range(GRID_SIZE).map((index) => (index + 0.5) / GRID_SIZE);
  const pairs = steps.flatMap((y) =>
    steps.flatMap((x) => {
      const earlier = mapPoint([x, y]);
      if (earlier === null) return [];
      return {
        earlier: centerPoint(earlier, aspectRatios.earlier),
        later: centerPoint([x, y], aspectRatios.later),
      };
    }),
  );
  if (pairs.length < 2) return null;

  // The least-squares similarity, as the complex factor `cosine + i·sine`.
  const earlierPoints = subtractMean(pairs.map(({ earlier }) => earlier));
  const centeredPairs = zip(earlierPoints, subtractMean(pairs.map(({ later }) => later)));
  const norm = sumBy(earlierPoints, ([x, y]) => x * x + y * y);
  const cosine = sumBy(centeredPairs, ([[x, y], [u, v]]) => x * u + y * v) / norm;
  const sine = sumBy(centeredPairs, ([[x, y], [u, v]]) => x * v - y * u) / norm;

  return {
    rotationRadians: Math.atan2(sine, cosine),
    scale: Math.hypot(cosine, sine),
    samples: pairs.map(({ earlier: [x, y], later }) => ({
      position: later,
      offset: [later[0] - (cosine * x - sine * y), later[1] - (sine * x + cosine * y)],
    })),
  };
}

/** Interpolates the offset at `viewCenter` by inverse distance. */
export function getLinkOffset({ samples }: ViewLink, viewCenter: Point): Point {
  "worklet";
  let weightSum = 0;
  let sumX = 0;
  let sumY = 0;
  for (const { position, offset } of samples) {
    const squaredDistance = (position[0] - viewCenter[0]) ** 2 + (position[1] - viewCenter[1]) ** 2;
    const weight = 1 / (squaredDistance + MIN_SQUARED_DISTANCE) ** 2;
    weightSum += weight;
    sumX += weight * offset[0];
    sumY += weight * offset[1];
  }
  return [sumX / weightSum, sumY / weightSum];
}

function centerPoint([x, y]: Point, aspectRatio: number): Point {
  return [x - 0.5, (y - 0.5) / aspectRatio];
}

function subtractMean(points: Point[]): Point[] {
  const meanX = meanBy(points, ([x]) => x);
  const meanY = meanBy(points, ([, y]) => y);
  return points.map(([x, y]) => [x - meanX, y - meanY]);
}
