import { once } from "es-toolkit";

import { clampUnit } from "./interpolation";
import { createRandom } from "./random";
import type { SkinScene, SkinTone } from "./scene";
import { decodeSrgb } from "./srgb";
import type { LinearPlanes, Rgb, Surface } from "./surface";

const { cos, exp, max, sin, PI } = Math;

const TONES: Record<SkinTone, { color: Rgb; sheen: number }> = {
  veryLight: { color: [216, 179, 160], sheen: 0.034 },
  light: { color: [205, 162, 139], sheen: 0.034 },
  medium: { color: [192, 146, 115], sheen: 0.03 },
  tan: { color: [171, 124, 93], sheen: 0.026 },
  brown: { color: [143, 99, 73], sheen: 0.017 },
  deep: { color: [116, 79, 59], sheen: 0.011 },
};
const MELANIN_ABSORPTION: Rgb = [0.84, 1.2, 1.52];
const BLOOD_ABSORPTION: Rgb = [0.15, 1, 0.8];
/** Specular reflection of the ambient light, which keeps dense pigment from looking saturated. */
const BASE_SHEEN = 0.3;
const SHADING_GRADIENT = 0.2;
const VIGNETTE = 0.3;

const MIN_DENSITY = -1;
const DENSITY_RANGE = 8;
const STEP_COUNT = 4096;

const getTransmittanceTable = once((): Float32Array =>
  new Float32Array(STEP_COUNT + 1).map((_, index) =>
    exp(-(MIN_DENSITY + (DENSITY_RANGE * index) / STEP_COUNT)),
  ),
);

/** Converts pigment to reflected light by the Beer-Lambert law. */
export function shadeSurface(surface: Surface, scene: SkinScene): LinearPlanes {
  const { melanin, redness, relief, sheen } = surface;
  const tone = TONES[scene.tone];
  const shading = createShading(surface, scene.seed);
  const transmittance = getTransmittanceTable();

  function shadeChannel(channel: number): Float32Array {
    const albedo = decodeSrgb(tone.color[channel]);
    const melaninAbsorption = MELANIN_ABSORPTION[channel];
    const bloodAbsorption = BLOOD_ABSORPTION[channel];
    const plane = new Float32Array(shading.length);
    for (let index = 0; index < plane.length; index++) {
      const density = melanin[index] * melaninAbsorption + redness[index] * bloodAbsorption;
      const step = (clampUnit((density - MIN_DENSITY) / DENSITY_RANGE) * STEP_COUNT) | 0;
      const diffuse = albedo * transmittance[step] * (1 + relief[index]);
      plane[index] = shading[index] * (diffuse + tone.sheen * (BASE_SHEEN + sheen[index]));
    }
    return plane;
  }
  return [shadeChannel(0), shadeChannel(1), shadeChannel(2)];
}

/** A gradient and a vignette. They belong to the camera, so they do not move with the skin. */
function createShading({ viewport: { width, height } }: Surface, seed: number): Float32Array {
  const angle = createRandom("shading", seed)(0, 2 * PI);
  const gradientX = SHADING_GRADIENT * cos(angle);
  const gradientY = SHADING_GRADIENT * sin(angle);
  const longSide = max(width, height);
  const shading = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const y = (row - height / 2) / longSide;
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) / longSide;
      shading[row * width + column] =
        1 + gradientX * x + gradientY * y - VIGNETTE * (x * x + y * y);
    }
  }
  return shading;
}
