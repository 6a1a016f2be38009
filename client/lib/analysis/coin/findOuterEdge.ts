import type { Circle } from "@/types/geometry";

import { getMedian, getPercentile } from "../image/statistics";
import type { AlignedFan } from "./alignRays";

const { ceil, max } = Math;

/** A ring's strength is the one that 70% of the rays reach, which a one-sided shadow does not. */
const RING_PERCENTILE = 0.3;
/** A ring has at least this fraction of the strongest ring's strength. */
const MIN_RELATIVE_STRENGTH = 0.35;
/** A contact shadow forms a weaker ring within this distance outside the edge. */
const CONTACT_SHADOW = { radii: 0.04, minPx: 2 };
/** A coin's edge has ended in this band outside it, while a spot's border still fades there. */
const FALLOFF_START = { radii: 0.03, minPx: 2.5 };
const FALLOFF_END = { radii: 0.12, minPx: 8 };
const MIN_FALLOFF_RATIO = 3;
/** The edge is at least this many times as strong as the texture of the skin outside it. */
const MIN_TEXTURE_RATIO = 2.5;

interface Ring {
  index: number;
  radius: number;
  strength: number;
}

/**
 * Finds the outermost complete and sharp ring, in pixels, or null when there is none. The radius
 * is the ellipse's semi-major axis, which a camera tilt does not shorten.
 */
export function findOuterEdge(fan: AlignedFan): Circle | null {
  const profile = Array.from(fan.strengths[0], (_, index) =>
    getPercentile(
      fan.strengths.map((ray) => ray[index]),
      RING_PERCENTILE,
    ),
  );
  const rings = findRings(profile, fan);
  if (rings.length === 0) return null;

  const outerRadius = rings[rings.length - 1].radius;
  const edge = rings
    .filter((ring) => outerRadius - ring.radius <= getLengthPx(CONTACT_SHADOW, outerRadius))
    .reduce((strongest, ring) => (ring.strength > strongest.strength ? ring : strongest));
  if (!isSharp(edge, profile, fan) || !exceedsSkinTexture(edge, fan)) return null;
  return { center: fan.center, radius: edge.radius + fan.ovality };
}

/** The local maxima of `profile`, from the center outward. */
function findRings(profile: number[], { startRadius, step }: AlignedFan): Ring[] {
  const minStrength = MIN_RELATIVE_STRENGTH * max(...profile);
  const rings: Ring[] = [];
  for (let index = 1; index < profile.length - 1; index++) {
    const [previous, strength, next] = profile.slice(index - 1, index + 2);
    if (strength < minStrength || strength <= previous || strength < next) continue;
    const parabolaVertex = (previous - next) / (2 * (previous - 2 * strength + next));
    rings.push({ index, strength, radius: startRadius + (index + parabolaVertex) * step });
  }
  return rings;
}

function isSharp({ index, radius, strength }: Ring, profile: number[], fan: AlignedFan): boolean {
  const band = profile.slice(
    index + ceil(getLengthPx(FALLOFF_START, radius) / fan.step),
    index + ceil(getLengthPx(FALLOFF_END, radius) / fan.step),
  );
  return band.length > 0 && strength >= MIN_FALLOFF_RATIO * getMedian(band);
}

function exceedsSkinTexture({ index, strength }: Ring, { strengths }: AlignedFan): boolean {
  // Samples beyond the image's border are 0, and are not skin.
  const outside = strengths.flatMap((ray) => [...ray.subarray(index)].filter((value) => value > 0));
  return strength >= MIN_TEXTURE_RATIO * getMedian(outside);
}

function getLengthPx(length: { radii: number; minPx: number }, radius: number): number {
  return max(length.minPx, length.radii * radius);
}
