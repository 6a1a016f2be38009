import { createRandom } from "./random";
import type { Surface } from "./surface";
import { createTexture, sampleTexture, type Texture } from "./texture";
import { getCreaseTile } from "./tiles";
import { visitPixelsNear } from "./viewport";

const { hypot, max, PI } = Math;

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
const SLOPE_SHADING = 0.022;
const CREASE_SHADING = 0.008;

export function paintMottling(surface: Surface, seed: number): void {
  const getRandom = createRandom("mottling", seed);
  const { mmPerPx } = surface.viewport;
  for (const octave of MELANIN_OCTAVES) {
    addTexture(surface, surface.melanin, createTexture(getRandom, mmPerPx, octave));
  }
  for (const octave of REDNESS_OCTAVES) {
    addTexture(surface, surface.redness, createTexture(getRandom, mmPerPx, octave));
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

  visitFrame(surface, (index, xMm, yMm) => {
    const shiftMm = sampleTexture(warp, xMm, yMm);
    const x = xMm + shiftMm;
    const y = yMm - shiftMm;
    const height = sampleTexture(cells, x, y);
    const slope = height - sampleTexture(cells, x - SLOPE_STEP_MM, y - SLOPE_STEP_MM);
    const roughness = sampleTexture(grain, xMm, yMm);
    const highlight = max(0, 0.6 * slope + 0.3 * height + roughness);
    const glossiness = max(0.15, 0.8 + sampleTexture(gloss, xMm, yMm));
    relief[index] +=
      SLOPE_SHADING * slope + CREASE_SHADING * (height + roughness) + sampleTexture(folds, x, y);
    redness[index] -= CREASE_SHADING * height;
    sheen[index] += (glossiness * highlight * highlight) / (1 + 0.5 * highlight);
  });
}

function addTexture(surface: Surface, plane: Float32Array, texture: Texture): void {
  visitFrame(surface, (index, xMm, yMm) => {
    plane[index] += sampleTexture(texture, xMm, yMm);
  });
}

function visitFrame(
  { viewport }: Surface,
  visitPixel: (index: number, xMm: number, yMm: number) => void,
): void {
  const { width, height, originX, originY, mmPerPx } = viewport;
  const reachMm = (width + height + hypot(originX, originY)) * mmPerPx;
  visitPixelsNear(viewport, [0, 0], reachMm, visitPixel);
}
