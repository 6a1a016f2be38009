import type { Viewport } from "./viewport";

/** Per-pixel properties of the skin. Each is 0 on plain skin of the scene's tone. */
export interface Surface {
  viewport: Viewport;
  /** Optical density of additional brown pigment. */
  melanin: Float32Array;
  /** Optical density of additional blood. */
  redness: Float32Array;
  /** Relative change of the diffuse light. */
  relief: Float32Array;
  /** Specular reflection, which has the color of the light. */
  sheen: Float32Array;
}

/** Red, green and blue planes of linear light, where 1 is white. */
export type LinearPlanes = [Float32Array, Float32Array, Float32Array];

export type Rgb = readonly [number, number, number];

export function createSurface(viewport: Viewport): Surface {
  const pixelCount = viewport.width * viewport.height;
  return {
    viewport,
    melanin: new Float32Array(pixelCount),
    redness: new Float32Array(pixelCount),
    relief: new Float32Array(pixelCount),
    sheen: new Float32Array(pixelCount),
  };
}
