import { getSmoothStep } from "./interpolation";
import type { Random } from "./random";
import { getNoiseTile, TEXELS_PER_FEATURE, TILE_MASK, TILE_SIZE } from "./tiles";
import type { Viewport } from "./viewport";

const { cos, sin, PI } = Math;

/** Features fade out between these sizes, as a lens would average them, instead of aliasing. */
const RESOLVED_FEATURE_PX = 4;
const UNRESOLVED_FEATURE_PX = 0.3;
/** Keeps texel coordinates positive, so that truncation equals `floor`, which is slower. */
const TEXEL_ORIGIN = 4096 * TILE_SIZE;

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
    uOffset: TEXEL_ORIGIN + getRandom(0, TILE_SIZE),
    vOffset: TEXEL_ORIGIN + getRandom(0, TILE_SIZE),
  };
}

export function sampleTexture(texture: Texture, xMm: number, yMm: number): number {
  const u = texture.uOffset + xMm * texture.uPerX + yMm * texture.uPerY;
  const v = texture.vOffset + xMm * texture.vPerX + yMm * texture.vPerY;
  return texture.amplitude * sampleTile(texture.tile, u, v);
}

/** Adds `texture` to every pixel of `plane`, displaced along both axes by `warpMm` if given. */
export function addTexture(
  plane: Float32Array,
  viewport: Viewport,
  texture: Texture,
  warpMm?: Float32Array,
): void {
  const { width, height, mmPerPx, originX, originY, cosine, sine } = viewport;
  const { tile, amplitude, uPerX, uPerY, vPerX, vPerY, uOffset, vOffset } = texture;
  if (amplitude === 0) return;
  const uPerColumn = mmPerPx * (cosine * uPerX - sine * uPerY);
  const vPerColumn = mmPerPx * (cosine * vPerX - sine * vPerY);
  const uPerRow = mmPerPx * (sine * uPerX + cosine * uPerY);
  const vPerRow = mmPerPx * (sine * vPerX + cosine * vPerY);

  for (let row = 0; row < height; row++) {
    const rowU = uOffset + (row - originY) * uPerRow - originX * uPerColumn;
    const rowV = vOffset + (row - originY) * vPerRow - originX * vPerColumn;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const shiftMm = warpMm ? warpMm[index] : 0;
      const u = rowU + column * uPerColumn + shiftMm * (uPerX - uPerY);
      const v = rowV + column * vPerColumn + shiftMm * (vPerX - vPerY);
      plane[index] += amplitude * sampleTile(tile, u, v);
    }
  }
}

/** Returns the same texture, moved by `distanceMm` along both axes. */
export function shiftTexture(texture: Texture, distanceMm: number): Texture {
  return {
    ...texture,
    uOffset: texture.uOffset - distanceMm * (texture.uPerX + texture.uPerY),
    vOffset: texture.vOffset - distanceMm * (texture.vPerX + texture.vPerY),
  };
}

function sampleTile(tile: Float32Array, u: number, v: number): number {
  const column = u | 0;
  const row = v | 0;
  const left = column & TILE_MASK;
  const right = (column + 1) & TILE_MASK;
  const top = (row & TILE_MASK) * TILE_SIZE;
  const bottom = ((row + 1) & TILE_MASK) * TILE_SIZE;
  const upper = tile[top + left] + (tile[top + right] - tile[top + left]) * (u - column);
  const lower = tile[bottom + left] + (tile[bottom + right] - tile[bottom + left]) * (u - column);
  return upper + (lower - upper) * (v - row);
}
