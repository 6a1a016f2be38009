import { createRandom } from "./random";
import type { Surface } from "./surface";
import { addTexture, createTexture, shiftTexture, type Texture } from "./texture";
import { getCreaseTile } from "./tiles";
import type { Viewport } from "./viewport";

const { abs, PI } = Math;

const MELANIN_OCTAVES = [
  { featureMm: 7, amplitude: 0.018 },
  { featureMm: 1.5, amplitude: 0.022 },
  { featureMm: 0.5, amplitude: 0.014 },
];
const REDNESS_OCTAVES = [
  { featureMm: 9, amplitude: 0.028 },
  { featureMm: 2, amplitude: 0.024 },
  { featureMm: 0.8, amplitude: 0.016 },
];
/** The distance toward the light over which a crease's slope is taken. */
const SLOPE_STEP_MM = 0.05;
const SLOPE_SHADING = 0.028;
const CREASE_SHADING = 0.011;

export function paintMottling(surface: Surface, seed: number): void {
  const getRandom = createRandom("mottling", seed);
  const { mmPerPx } = surface.viewport;
  for (const octave of MELANIN_OCTAVES) {
    addTexture(surface.melanin, surface.viewport, createTexture(getRandom, mmPerPx, octave));
  }
  for (const octave of REDNESS_OCTAVES) {
    addTexture(surface.redness, surface.viewport, createTexture(getRandom, mmPerPx, octave));
  }
}

/** Paints the network of fine creases, and the highlights on the slopes that face the light. */
export function paintCreases(surface: Surface, seed: number): void {
  const { viewport, relief, sheen, redness } = surface;
  const { mmPerPx } = viewport;
  const getRandom = createRandom("creases", seed);
  const angleRadians = getRandom(0, PI);
  const cells = createTexture(getRandom, mmPerPx, {
    tile: getCreaseTile(),
    featureMm: getRandom(0.28, 0.36),
    amplitude: 1,
    elongation: getRandom(1.5, 2.2),
    angleRadians,
  });
  const folds = createTexture(getRandom, mmPerPx, {
    featureMm: 0.4,
    amplitude: 0.014,
    elongation: 6,
    angleRadians,
  });
  const warp = createTexture(getRandom, mmPerPx, { featureMm: 2.6, amplitude: 0.09 });
  const gloss = createTexture(getRandom, mmPerPx, { featureMm: 11, amplitude: 0.4 });
  const grain = createTexture(getRandom, mmPerPx, { featureMm: 0.16, amplitude: 0.7 });

  const warps = rasterizeTexture(viewport, warp);
  const heights = rasterizeTexture(viewport, cells, warps);
  const heightsTowardSource = rasterizeTexture(viewport, shiftTexture(cells, SLOPE_STEP_MM), warps);
  const roughness = rasterizeTexture(viewport, grain);
  const glossVariation = rasterizeTexture(viewport, gloss);
  addTexture(relief, viewport, folds, warps);

  for (let index = 0; index < relief.length; index++) {
    const height = heights[index];
    const slope = height - heightsTowardSource[index];
    const highlight = getPositivePart(0.6 * slope + 0.3 * height + roughness[index]);
    const glossiness = 0.15 + getPositivePart(0.65 + glossVariation[index]);
    relief[index] += SLOPE_SHADING * slope + CREASE_SHADING * (height + roughness[index]);
    redness[index] -= CREASE_SHADING * height;
    sheen[index] += (glossiness * highlight * highlight) / (1 + 0.5 * highlight);
  }
}

function rasterizeTexture(
  viewport: Viewport,
  texture: Texture,
  warpMm?: Float32Array,
): Float32Array {
  const plane = new Float32Array(viewport.width * viewport.height);
  addTexture(plane, viewport, texture, warpMm);
  return plane;
}

/** Equals `max(0, value)` without a branch, which noise would mispredict at half of the pixels. */
function getPositivePart(value: number): number {
  return (value + abs(value)) / 2;
}
