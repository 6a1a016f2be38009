import { applyBoxBlur } from "@/lib/analysis/image/blur";
import { createPlane, samplePlane, type Mask, type Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";

import { convertToLevel, halvePlane } from "./scaleSpace";

/** Detail that is coarser than this box is shading, which differs between photos. */
const SHADING_RADIUS_PX = 3;
const ROUGHNESS_PIXEL_SIZE = 4;
/** In pixels of the roughness plane: about one matched patch. */
const ROUGHNESS_RADIUS_PX = 2;
/** In log units. Keeps the rounding of clipped or denoised skin from being amplified. */
const MIN_ROUGHNESS = 0.001;
/** In multiples of the roughness, so that one new mark cannot outweigh the rest of a patch. */
const MAX_AMPLITUDE = 3;

export interface SkinTexture {
  /** Fine detail with equal contrast everywhere, and 0 outside the skin. */
  detail: Plane;
  /** The mean amplitude of the detail before it was equalized. Read it with `getRoughnessAt`. */
  roughness: Plane;
}

export function* getSkinTexture(lightness: Plane, skin: Mask): Steps<SkinTexture> {
  const { width, height } = lightness;
  const shading = applyBoxBlur(lightness, SHADING_RADIUS_PX);
  yield;
  const detail = createPlane(width, height);
  const amplitude = createPlane(width, height);
  subtractShading(lightness, shading, detail, amplitude);
  yield;
  const roughness = applyBoxBlur(halvePlane(halvePlane(amplitude)), ROUGHNESS_RADIUS_PX);
  for (let row = 0; row < height; row++) {
    equalizeRow(detail, roughness, skin, row);
    yield;
  }
  return { detail, roughness };
}

export function getRoughnessAt({ roughness }: SkinTexture, [x, y]: Point): number {
  const column = convertToLevel(x, ROUGHNESS_PIXEL_SIZE);
  return MIN_ROUGHNESS + samplePlane(roughness, column, convertToLevel(y, ROUGHNESS_PIXEL_SIZE));
}

function subtractShading({ data }: Plane, shading: Plane, detail: Plane, amplitude: Plane): void {
  const [shadingData, detailData, amplitudeData] = [shading.data, detail.data, amplitude.data];
  for (let index = 0, count = data.length; index < count; index++) {
    const value = data[index] - shadingData[index];
    detailData[index] = value;
    amplitudeData[index] = value < 0 ? -value : value;
  }
}

/** Works in runs of 2 pixels, which share one pixel of `skin`. */
function equalizeRow({ width, data }: Plane, roughness: Plane, skin: Mask, row: number): void {
  const roughnessRow = Math.min(row >> 2, roughness.height - 1) * roughness.width;
  const skinRow = Math.min(row >> 1, skin.height - 1) * skin.width;
  const [roughnessData, skinData] = [roughness.data, skin.data];
  const coveredWidth = roughness.width * ROUGHNESS_PIXEL_SIZE;
  const start = row * width;
  for (let column = 0; column < coveredWidth; column++) {
    const gain =
      skinData[skinRow + (column >> 1)] /
      (roughnessData[roughnessRow + (column >> 2)] + MIN_ROUGHNESS);
    const value = data[start + column] * gain;
    data[start + column] =
      value > MAX_AMPLITUDE ? MAX_AMPLITUDE : value < -MAX_AMPLITUDE ? -MAX_AMPLITUDE : value;
  }
  data.fill(0, start + coveredWidth, start + width);
}
