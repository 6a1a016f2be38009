import { clamp } from "es-toolkit";

import { HINT_FRAME_SIZE_PX } from "@/constants/thresholds";

import { downsamplePlane } from "../image/downsample";
import type { Plane } from "../image/plane";

/** Spacing of the Laplacian's samples, in pixels of a frame of about `HINT_FRAME_SIZE_PX`. */
const NOISE_SPACING = 1;
const FINE_SPACING = 2;
const COARSE_SPACING = 6;
/** Laplacian energy of sensor noise with σ = 1.6 levels. Energy beyond it is skin texture. */
const MAX_NOISE_ENERGY = 50;
/** Added to the coarse energy, so that a frame without any detail scores 0. */
const MIN_COARSE_ENERGY = 4;
/**
 * The fine-to-coarse ratios that score 0 and 1. On a spot's edge, a Gaussian blur of 0.7% of the
 * frame width then scores about 0.4, and one of 1.2% about 0.2.
 */
const BLURRED_RATIO = 0.15;
const SHARP_RATIO = 0.5;

/** Mean squared Laplacian with samples `spacing` apart, over a checkerboard of the pixels. */
function getLaplacianEnergy({ width, height, data }: Plane, spacing: number): number {
  const rowSpacing = spacing * width;
  let sum = 0;
  let count = 0;
  for (let y = COARSE_SPACING; y < height - COARSE_SPACING; y++) {
    const end = (y + 1) * width - COARSE_SPACING;
    for (let index = y * width + COARSE_SPACING + (y % 2); index < end; index += 2, count++) {
      const horizontal = data[index - spacing] + data[index + spacing];
      const vertical = data[index - rowSpacing] + data[index + rowSpacing];
      const laplacian = 4 * data[index] - horizontal - vertical;
      sum += laplacian * laplacian;
    }
  }
  return count === 0 ? 0 : sum / count;
}

/**
 * Fine detail relative to coarse detail, 0–1, so skin tone and exposure do not move it. It is
 * measured at the size of a hint frame, so that a photo and its live hint agree.
 */
export function getSharpness(luma: Plane): number {
  const factor = Math.max(1, Math.round(luma.width / HINT_FRAME_SIZE_PX));
  const frame = downsamplePlane(luma, Math.floor(luma.width / factor));
  // White noise adds the same energy at every spacing, and would make a blurred frame look sharp.
  const noise = Math.min(MAX_NOISE_ENERGY, getLaplacianEnergy(frame, NOISE_SPACING));
  const fine = Math.max(0, getLaplacianEnergy(frame, FINE_SPACING) - noise);
  const coarse = Math.max(0, getLaplacianEnergy(frame, COARSE_SPACING) - noise);
  const ratio = Math.sqrt(fine / (coarse + MIN_COARSE_ENERGY));
  return clamp((ratio - BLURRED_RATIO) / (SHARP_RATIO - BLURRED_RATIO), 0, 1);
}
