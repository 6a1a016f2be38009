import { once } from "es-toolkit";

import { getSmoothStep } from "./interpolation";
import { createRandom } from "./random";

const { floor, sqrt } = Math;

/** A power of two, so that indices wrap with a bit mask. */
export const TILE_SIZE = 256;
export const TILE_MASK = TILE_SIZE - 1;
/** The size of one blob of the noise tile and of one cell of the crease tile. */
export const TEXELS_PER_FEATURE = 8;

const NOISE_SMOOTHING_PASS_COUNT = 8;
const CELL_COUNT = TILE_SIZE / TEXELS_PER_FEATURE;
const CREASE_WIDTH_CELLS = 0.55;

/** Periodic isotropic Gaussian noise with mean 0 and standard deviation 1. */
export const getNoiseTile = once((): Float32Array => {
  const getRandom = createRandom("noiseTile");
  let tile: Float32Array = new Float32Array(TILE_SIZE * TILE_SIZE).map(() => getRandom());
  for (let pass = 0; pass < 2 * NOISE_SMOOTHING_PASS_COUNT; pass++) {
    tile = smoothRowsTransposed(tile);
  }
  return standardizeTile(tile);
});

/** A periodic height map of plateaus between creases (Voronoi cells), standardized likewise. */
export const getCreaseTile = once((): Float32Array => {
  const getRandom = createRandom("creaseTile");
  const siteOffsets = new Float32Array(2 * CELL_COUNT * CELL_COUNT).map(() => getRandom());
  const tile = new Float32Array(TILE_SIZE * TILE_SIZE).map((_, index) => {
    const x = (index & TILE_MASK) / TEXELS_PER_FEATURE;
    const y = floor(index / TILE_SIZE) / TEXELS_PER_FEATURE;
    return getSmoothStep(0, CREASE_WIDTH_CELLS, getCellBorderDistance(siteOffsets, x, y));
  });
  return standardizeTile(tile);
});

function getCellBorderDistance(siteOffsets: Float32Array, x: number, y: number): number {
  let nearest = CELL_COUNT;
  let secondNearest = CELL_COUNT;
  for (let row = floor(y) - 1; row <= floor(y) + 1; row++) {
    for (let column = floor(x) - 1; column <= floor(x) + 1; column++) {
      const site = 2 * ((row & (CELL_COUNT - 1)) * CELL_COUNT + (column & (CELL_COUNT - 1)));
      const deltaX = column + siteOffsets[site] - x;
      const deltaY = row + siteOffsets[site + 1] - y;
      const distance = sqrt(deltaX * deltaX + deltaY * deltaY);
      if (distance < secondNearest) secondNearest = distance < nearest ? nearest : distance;
      if (distance < nearest) nearest = distance;
    }
  }
  return secondNearest - nearest;
}

function smoothRowsTransposed(tile: Float32Array): Float32Array {
  const smoothed = new Float32Array(tile.length);
  for (let y = 0; y < TILE_SIZE; y++) {
    const rowStart = y * TILE_SIZE;
    for (let x = 0; x < TILE_SIZE; x++) {
      const left = tile[rowStart + ((x - 1) & TILE_MASK)];
      const right = tile[rowStart + ((x + 1) & TILE_MASK)];
      smoothed[x * TILE_SIZE + y] = (left + tile[rowStart + x] + right) / 3;
    }
  }
  return smoothed;
}

function standardizeTile(tile: Float32Array): Float32Array {
  const mean = tile.reduce((sum, value) => sum + value, 0) / tile.length;
  const variance = tile.reduce((sum, value) => sum + (value - mean) ** 2, 0) / tile.length;
  return tile.map((value) => (value - mean) / sqrt(variance));
}
