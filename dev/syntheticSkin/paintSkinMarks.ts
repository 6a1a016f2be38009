import type { Point } from "@/types/geometry";

import { clampUnit, getSmoothStep } from "./interpolation";
import { createRandom, type Random } from "./random";
import type { Surface } from "./surface";
import { createTexture, sampleTexture } from "./texture";
import { visitCells, visitPixelsNear } from "./viewport";

const { ceil, cos, max, sin, sqrt, PI } = Math;

const FRECKLE_CELL_MM = 3.2;
const FRECKLE_RADIUS_MM = { min: 0.18, max: 0.8 };
const PORE_CELL_MM = 1.3;
const HAIR_CELL_MM = 5.5;
const MAX_HAIR_LENGTH_MM = 7;

export function paintFreckles({ viewport, melanin, redness }: Surface, seed: number): void {
  const getSkinRandom = createRandom("freckles", seed);
  const probability = getSkinRandom(0.4, 0.75);
  const edgeNoise = createTexture(getSkinRandom, viewport.mmPerPx, {
    featureMm: 0.55,
    amplitude: 0.2,
  });

  visitCells(viewport, FRECKLE_CELL_MM, 2 * FRECKLE_RADIUS_MM.max, (column, row) => {
    const getRandom = createRandom("freckle", seed, column, row);
    if (getRandom() > probability) return;
    const center = pickPointInCell(getRandom, FRECKLE_CELL_MM, column, row);
    const radiusMm = getRandom(sqrt(FRECKLE_RADIUS_MM.min), sqrt(FRECKLE_RADIUS_MM.max)) ** 2;
    const density = 0.07 + 0.2 * getRandom() ** 2;
    const blood = getRandom(0, 0.35);

    visitPixelsNear(viewport, center, 2 * radiusMm, (index, x, y) => {
      const stretch = 1 + sampleTexture(edgeNoise, center[0] + x, center[1] + y);
      const coverage = getSmoothStep(
        1.3,
        0.3,
        (sqrt(x * x + y * y) / radiusMm) * max(0.65, stretch),
      );
      melanin[index] += density * coverage;
      redness[index] += density * coverage * blood;
    });
  });
}

export function paintPores({ viewport, melanin, redness, sheen }: Surface, seed: number): void {
  visitCells(viewport, PORE_CELL_MM, 0, (column, row) => {
    const getRandom = createRandom("pore", seed, column, row);
    const center = pickPointInCell(getRandom, PORE_CELL_MM, column, row);
    const radiusMm = getRandom(0.08, 0.17);
    // A pore under one pixel is spread over a pixel, with the same total density.
    const extentMm = max(radiusMm, viewport.mmPerPx);
    const density = getRandom(0.04, 0.2) * (radiusMm / extentMm) ** 2;

    visitPixelsNear(viewport, center, extentMm, (index, x, y) => {
      const coverage = getSmoothStep(extentMm, 0, sqrt(x * x + y * y));
      melanin[index] += density * coverage;
      redness[index] += 0.5 * density * coverage;
      sheen[index] *= 1 - coverage;
    });
  });
}

export function paintHair(surface: Surface, seed: number): void {
  const getSkinRandom = createRandom("hair", seed);
  const probability = getSkinRandom(0.2, 0.7);
  const directionRadians = getSkinRandom(0, 2 * PI);

  visitCells(surface.viewport, HAIR_CELL_MM, MAX_HAIR_LENGTH_MM, (column, row) => {
    const getRandom = createRandom("strand", seed, column, row);
    if (getRandom() > probability) return;
    const root = pickPointInCell(getRandom, HAIR_CELL_MM, column, row);
    paintStrand(surface, getRandom, root, directionRadians + getRandom(-0.5, 0.5));
  });
}

/** Paints an arc that tapers from `root`, as overlapping dots half a dot's radius apart. */
function paintStrand(surface: Surface, getRandom: Random, root: Point, heading: number): void {
  const { viewport, melanin, relief } = surface;
  const lengthMm = getRandom(2, MAX_HAIR_LENGTH_MM);
  const bendRadians = getRandom(-1.1, 1.1);
  const radiusMm = getRandom(0.025, 0.045);
  const extentMm = max(radiusMm, viewport.mmPerPx);
  const density = (getRandom(0.08, 0.3) * radiusMm) / extentMm;
  const stepCount = ceil((2 * lengthMm) / extentMm);
  const position: Point = [...root];

  for (let step = 0; step < stepCount; step++) {
    const progress = step / stepCount;
    const strength = density * clampUnit(1.6 * (1 - progress));
    visitPixelsNear(viewport, position, extentMm, (index, x, y) => {
      const coverage = strength * getSmoothStep(extentMm, 0, sqrt(x * x + y * y));
      melanin[index] += 0.6 * coverage;
      relief[index] -= 0.5 * coverage;
    });
    position[0] += (cos(heading + bendRadians * progress) * lengthMm) / stepCount;
    position[1] += (sin(heading + bendRadians * progress) * lengthMm) / stepCount;
  }
}

function pickPointInCell(getRandom: Random, cellMm: number, column: number, row: number): Point {
  return [(column + getRandom()) * cellMm, (row + getRandom()) * cellMm];
}
