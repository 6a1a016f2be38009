import { once } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";

import { blurPlane } from "./blurPlane";
import { hashInteger } from "./random";
import type { SkinScene } from "./scene";
import { encodeSrgb } from "./srgb";
import type { LinearPlanes } from "./surface";
import type { Viewport } from "./viewport";

const { max, min } = Math;

const LIGHT_STEP_COUNT = 8192;
/** The gain of each channel at `warmth` 1. */
const WARM_GAINS = [1.2, 1, 0.72];
/** Peak amplitudes in sRGB levels. */
const LUMA_NOISE = 2.5;
const CHROMA_NOISE = 0.8;

const getLevelTable = once((): Float32Array =>
  new Float32Array(LIGHT_STEP_COUNT + 1).map((_, step) => encodeSrgb(step / LIGHT_STEP_COUNT)),
);

/** Applies the camera: defocus (in place), exposure, white balance, sRGB encoding and noise. */
export function exposeImage(planes: LinearPlanes, viewport: Viewport, scene: SkinScene): RgbaImage {
  const { width, height } = viewport;
  const levels = getLevelTable();
  const noiseKey = hashInteger(scene.noiseSeed);
  const pixels = new Uint8ClampedArray(4 * width * height).fill(255);

  planes.forEach((plane, channel) => {
    if (scene.blur > 0) blurPlane(plane, width, scene.blur * width);
    const gain = scene.exposure * WARM_GAINS[channel] ** scene.warmth * LIGHT_STEP_COUNT;
    for (let index = 0; index < plane.length; index++) {
      // The top byte is the luma noise, and each lower byte is one channel's chroma noise.
      const bits = hashInteger(noiseKey + index);
      const lumaNoise = (LUMA_NOISE * (bits >> 24)) / 128;
      const chromaNoise = CHROMA_NOISE * (((bits >> (8 * channel)) & 255) / 128 - 1);
      const step = min(LIGHT_STEP_COUNT, max(0, plane[index] * gain)) | 0;
      pixels[4 * index + channel] = levels[step] + lumaNoise + chromaNoise;
    }
  });
  return { width, height, data: new Uint8Array(pixels.buffer) };
}
