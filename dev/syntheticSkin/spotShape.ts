import { sumBy } from "es-toolkit";

import type { Point } from "@/types/geometry";

import { createRandom } from "./random";
import { DEFAULT_SCENE, type SkinScene } from "./scene";

const { atan2, cos, floor, max, sin, sqrt, PI } = Math;

const VERTEX_COUNT = 180;
const ANGLE_STEP = (2 * PI) / VERTEX_COUNT;
const MIN_SQUARED_RADIUS = 0.25;
/** Relative amplitude of the radius at `borderIrregularity` 1, by number of lobes. */
const HARMONICS = [
  { lobeCount: 3, amplitude: 0.13 },
  { lobeCount: 4, amplitude: 0.1 },
  { lobeCount: 5, amplitude: 0.1 },
  { lobeCount: 6, amplitude: 0.07 },
  { lobeCount: 7, amplitude: 0.09 },
  { lobeCount: 9, amplitude: 0.055 },
  { lobeCount: 13, amplitude: 0.025 },
  { lobeCount: 19, amplitude: 0.015 },
];

export interface SpotShape {
  /** The radius of the circle with the same area. */
  equivalentRadiusMm: number;
  /** The outline's distance from the center at equal angles, in equivalent radii. */
  radii: number[];
}

export function createSpotShape(scene: SkinScene): SpotShape {
  // The area is fixed at the default irregularity, so that irregularity and area are independent.
  const referenceRadii = createRadii(scene.seed, DEFAULT_SCENE.borderIrregularity);
  const referenceContour = getContour({ equivalentRadiusMm: 1, radii: referenceRadii });
  const radiusMm = scene.spotDiameterMm / getContourDiameter(referenceContour);
  return {
    equivalentRadiusMm: radiusMm * sqrt(1 + scene.areaGrowthPct / 100),
    radii: createRadii(scene.seed, scene.borderIrregularity),
  };
}

export function getContour({ equivalentRadiusMm, radii }: SpotShape): Point[] {
  return radii.map((radius, index) => [
    equivalentRadiusMm * radius * cos(index * ANGLE_STEP),
    equivalentRadiusMm * radius * sin(index * ANGLE_STEP),
  ]);
}

export function getContourDiameter(contour: Point[]): number {
  let longestSquared = 0;
  for (const first of contour) {
    for (const second of contour) {
      longestSquared = max(
        longestSquared,
        (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2,
      );
    }
  }
  return sqrt(longestSquared);
}

/** The outline's radius in the direction of (`x`, `y`), in equivalent radii. */
export function getRadiusToward({ radii }: SpotShape, x: number, y: number): number {
  const position = atan2(y, x) / ANGLE_STEP + VERTEX_COUNT;
  const index = floor(position);
  const radius = radii[index % VERTEX_COUNT];
  return radius + (radii[(index + 1) % VERTEX_COUNT] - radius) * (position - index);
}

function createRadii(seed: number, irregularity: number): number[] {
  const getRandom = createRandom("spotShape", seed);
  const waves = [
    { lobeCount: 2, amplitude: getRandom(0.04, 0.14) },
    ...HARMONICS.map(({ lobeCount, amplitude }) => ({
      lobeCount,
      amplitude: amplitude * irregularity * getRandom(0.6, 1.3),
    })),
  ].map((wave) => ({ ...wave, phase: getRandom(0, 2 * PI) }));

  // The square root rounds the lobes and sharpens the notches between them.
  const radii = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const deviation = sumBy(
      waves,
      (wave) => wave.amplitude * cos(wave.lobeCount * index * ANGLE_STEP + wave.phase),
    );
    return sqrt(max(MIN_SQUARED_RADIUS, 1 + 2 * deviation));
  });
  const rootMeanSquare = sqrt(sumBy(radii, (radius) => radius * radius) / VERTEX_COUNT);
  return radii.map((radius) => radius / rootMeanSquare);
}
