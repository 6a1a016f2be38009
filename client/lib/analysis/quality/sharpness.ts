import { clamp } from "es-toolkit";

import type { Plane } from "../image/plane";

/**
 * Spacing of the Laplacian's samples, in pixels of a frame of about `HINT_FRAME_SIZE_PX`. With
 * spacings farther apart, the ratio depends more on the skin's texture than on the focus.
 */
const FINE_SPACING = 2;
const COARSE_SPACING = 4;
/** White noise has 20 times its variance as Laplacian energy, and 36 times under the noise kernel. */
const NOISE_GAIN = 20 / 36;
/** Laplacian energy of sensor noise with σ = 1.6 levels. Energy beyond it is skin texture. */
const MAX_NOISE_ENERGY = 50;
/** Added to the coarse energy, so that a frame without any detail scores 0. */
const MIN_COARSE_ENERGY = 1;
/**
 * The fine-to-coarse ratios that score 0 and 1. A Gaussian blur of 1.4% of the frame width then
 * scores under 0.4 on 9 of 10 real photos, and one of 0.8% on 1 of 20.
 */
const BLURRED_RATIO = 0.295;
const SHARP_RATIO = 0.695;

interface Energies {
  fine: number;
  coarse: number;
  noise: number;
}

/** Mean squared filter responses over a checkerboard of the pixels. */
function getEnergies({ width, height, data }: Plane): Energies {
  const fineRows = FINE_SPACING * width;
  const coarseRows = COARSE_SPACING * width;
  let fine = 0;
  let coarse = 0;
  let noise = 0;
  let count = 0;
  for (let y = COARSE_SPACING; y < height - COARSE_SPACING; y++) {
    const end = (y + 1) * width - COARSE_SPACING;
    for (let index = y * width + COARSE_SPACING + (y % 2); index < end; index += 2, count++) {
      const center = 4 * data[index];
      const fineResponse =
        center -
        data[index - FINE_SPACING] -
        data[index + FINE_SPACING] -
        data[index - fineRows] -
        data[index + fineRows];
      const coarseResponse =
        center -
        data[index - COARSE_SPACING] -
        data[index + COARSE_SPACING] -
        data[index - coarseRows] -
        data[index + coarseRows];
      // Immerkær's noise kernel, to which smooth edges barely respond.
      const above = index - width;
      const below = index + width;
      const sides = data[index - 1] + data[index + 1] + data[above] + data[below];
      const corners = data[above - 1] + data[above + 1] + data[below - 1] + data[below + 1];
      const noiseResponse = center - 2 * sides + corners;
      fine += fineResponse * fineResponse;
      coarse += coarseResponse * coarseResponse;
      noise += noiseResponse * noiseResponse;
    }
  }
  const divisor = Math.max(1, count);
  return { fine: fine / divisor, coarse: coarse / divisor, noise: (NOISE_GAIN * noise) / divisor };
}

/** Fine detail of a `getLumaFrame` relative to coarse detail, 0–1, so tone and exposure cancel. */
export function getSharpness(lumaFrame: Plane): number {
  const energies = getEnergies(lumaFrame);
  // White noise adds the same energy at every spacing, and would make a blurred frame look sharp.
  const noise = Math.min(MAX_NOISE_ENERGY, energies.noise);
  const fine = Math.max(0, energies.fine - noise);
  const coarse = Math.max(0, energies.coarse - noise);
  const ratio = Math.sqrt(fine / (coarse + MIN_COARSE_ENERGY));
  return clamp((ratio - BLURRED_RATIO) / (SHARP_RATIO - BLURRED_RATIO), 0, 1);
}
