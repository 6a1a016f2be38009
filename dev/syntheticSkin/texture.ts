import { getSmoothStep } from "./interpolation";
import type { Random } from "./random";
import { getNoiseTile, TEXELS_PER_FEATURE, TILE_MASK, TILE_SIZE } from "./tiles";

const { cos, floor, sin, PI } = Math;

/** Features fade out between these sizes, as a lens would average them, instead of aliasing. */
const RESOLVED_FEATURE_PX = 4;
const UNRESOLVED_FEATURE_PX = 0.3;

/** A tile with an affine mapping from millimeters to its texels. */
export interface Texture {
  tile: Float32Array;
  amplitude: number;
  uPerX: number;
  uPerY: number;
  vPerX: number;
  vPerY: number;
  uOffset: number;
  vOffset: number;
}

export interface TextureOptions {
  featureMm: number;
  /** The standard deviation of the samples. */
  amplitude: number;
  /** Ratio of a feature's length, along `angleRadians`, to its width. */
  elongation?: number;
  angleRadians?: number;
  tile?: Float32Array;
}

export function createTexture(
  getRandom: Random,
  mmPerPx: number,
  options: TextureOptions,
): Texture {
  const { featureMm, amplitude, elongation = 1, tile = getNoiseTile() } = options;
  const angle = options.angleRadians ?? getRandom(0, 2 * PI);
  const texelsPerMm = TEXELS_PER_FEATURE / featureMm;
  const visibility = getSmoothStep(UNRESOLVED_FEATURE_PX, RESOLVED_FEATURE_PX, featureMm / mmPerPx);
  return {
    tile,
    amplitude: amplitude * visibility,
    uPerX: (cos(angle) * texelsPerMm) / elongation,
    uPerY: (sin(angle) * texelsPerMm) / elongation,
    vPerX: -sin(angle) * texelsPerMm,
    vPerY: cos(angle) * texelsPerMm,
    uOffset: getRandom(0, TILE_SIZE),
    vOffset: getRandom(0, TILE_SIZE),
  };
}

export function sampleTexture(texture: Texture, xMm: number, yMm: number): number {
  const { tile } = texture;
  const u = texture.uOffset + xMm * texture.uPerX + yMm * texture.uPerY;
  const v = texture.vOffset + xMm * texture.vPerX + yMm * texture.vPerY;
  const column = floor(u);
  const row = floor(v);
  const left = column & TILE_MASK;
  const right = (column + 1) & TILE_MASK;
  const top = (row & TILE_MASK) * TILE_SIZE;
  const bottom = ((row + 1) & TILE_MASK) * TILE_SIZE;
  const upper = tile[top + left] + (tile[top + right] - tile[top + left]) * (u - column);
  const lower = tile[bottom + left] + (tile[bottom + right] - tile[bottom + left]) * (u - column);
  return texture.amplitude * (upper + (lower - upper) * (v - row));
}
