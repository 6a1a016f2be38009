import { range } from "es-toolkit";

import { applyAffine, getAnisotropy, type Affine } from "@/lib/analysis/alignment/affine";
import type { Plane } from "@/lib/analysis/image/plane";
import { getMedian, getPercentile } from "@/lib/analysis/image/statistics";
import type { Point } from "@/types/geometry";

import { getRingContrast, RING_RADIUS_PX, type DetectedMark } from "./findMarks";
import { getAffineScale } from "./localAffine";
import { sampleScaleSpace } from "./scaleSpace";

const RING_DIRECTIONS = getDirections(8);
const SURROUNDING_DIRECTIONS = getDirections(16);
/** In ring radii, beyond the blurred edge of the mark itself. */
const SURROUNDING_DISTANCES = [1.6, 2.1, 2.6];
/** Ignores a second new mark or the body's outline on one side, but not a lock of hair. */
const MISMATCH_PERCENTILE = 0.6;

/** Nearest first, because most marks are found where they are predicted. */
const SEARCH_OFFSETS = range(-5, 6)
  .flatMap((y) => range(-5, 6).map((x): Point => [x, y]))
  .sort((first, second) => Math.hypot(...first) - Math.hypot(...second));

/** Reads the lightness at an offset from a mark, in pixels of the later photo. */
export type SiteSampler = (offsetX: number, offsetY: number) => number;

/** The skin at one mark in both photos, at the resolution of the photo that has less. */
export interface MarkSite {
  radius: number;
  sampleEarlier: SiteSampler;
  sampleLater: SiteSampler;
}

/** `affine` takes the later photo to the earlier one. */
export function createMarkSite(
  earlierLevels: Plane[],
  laterLevels: Plane[],
  mark: DetectedMark,
  affine: Affine,
): MarkSite {
  const [x, y] = mark.position;
  const scale = getAffineScale(affine);
  const smallestScale = scale / Math.sqrt(Math.abs(getAnisotropy(affine)));
  const radius = Math.max(mark.radius, RING_RADIUS_PX / smallestScale);
  const pixelSize = radius / RING_RADIUS_PX;
  return {
    radius,
    sampleEarlier: (offsetX, offsetY) =>
      sampleScaleSpace(
        earlierLevels,
        applyAffine(affine, [x + offsetX, y + offsetY]),
        pixelSize * smallestScale,
      ),
    sampleLater: (offsetX, offsetY) =>
      sampleScaleSpace(laterLevels, [x + offsetX, y + offsetY], pixelSize),
  };
}

/** The strength of a mark at `offset`, as `findMarks` defines it. */
export function measureStrength(
  sample: SiteSampler,
  radius: number,
  offset: Point = [0, 0],
): number {
  return getRingContrast(sample(...offset), sampleRing(sample, radius, offset));
}

/** The range of the lightness on the mark's ring in the later photo. It is large beside an edge. */
export function measureRingRange({ radius, sampleLater }: MarkSite): number {
  const ring = sampleRing(sampleLater, radius, [0, 0]);
  return Math.max(...ring) - Math.min(...ring);
}

/** Whether a mark of at least `minStrength` lay within `tolerancePx` in the earlier photo. */
export function hasEarlierMark(
  { radius, sampleEarlier }: MarkSite,
  minStrength: number,
  tolerancePx: number,
): boolean {
  const stepPx = radius / RING_RADIUS_PX;
  const maxDistance = Math.ceil(tolerancePx / stepPx) + 0.5;
  return SEARCH_OFFSETS.some(
    ([x, y]) =>
      x * x + y * y < maxDistance * maxDistance &&
      measureStrength(sampleEarlier, radius, [x * stepPx, y * stepPx]) >= minStrength,
  );
}

/** How much the skin around the mark differs between the photos, apart from a gradient of light. */
export function measureMismatch({ radius, sampleEarlier, sampleLater }: MarkSite): number {
  const residuals = SURROUNDING_DISTANCES.flatMap((distance) => {
    const differences = SURROUNDING_DIRECTIONS.map(([cosine, sine]) => {
      const [x, y] = [distance * radius * cosine, distance * radius * sine];
      return sampleLater(x, y) - sampleEarlier(x, y);
    });
    // A gradient cancels in the mean of two opposite samples.
    const halfCount = differences.length / 2;
    return range(halfCount).map(
      (index) => (differences[index] + differences[index + halfCount]) / 2,
    );
  });
  const offset = getMedian(residuals);
  return getPercentile(
    residuals.map((residual) => Math.abs(residual - offset)),
    MISMATCH_PERCENTILE,
  );
}

function sampleRing(sample: SiteSampler, radius: number, [x, y]: Point): number[] {
  return RING_DIRECTIONS.map(([cosine, sine]) => sample(x + radius * cosine, y + radius * sine));
}

function getDirections(count: number): Point[] {
  return range(count).map((index) => {
    const angle = (2 * Math.PI * index) / count;
    return [Math.cos(angle), Math.sin(angle)];
  });
}
