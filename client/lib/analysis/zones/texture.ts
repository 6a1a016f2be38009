import { applyBoxBlur } from "@/lib/analysis/image/blur";
import { createPlane, samplePlane, type Mask, type Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";

import { RING_DIAGONAL_PX, RING_RADIUS_PX } from "./findMarks";
import { convertToLevel, halvePlane } from "./scaleSpace";

const ROUGHNESS_PIXEL_SIZE = 4;
/** In pixels of the roughness plane: about one matched patch. */
const ROUGHNESS_RADIUS_PX = 2;
/** In log units. Keeps the rounding of clipped or denoised skin from being amplified. */
const MIN_ROUGHNESS = 0.0005;
/** In multiples of the roughness, so that one new mark cannot outweigh the rest of a patch. */
const MAX_AMPLITUDE = 4;

export interface SkinTexture {
  /** Fine detail with equal contrast everywhere, and 0 outside the skin. */
  detail: Plane;
  /** The mean amplitude of the detail before it was equalized. Read it with `getRoughnessAt`. */
  roughness: Plane;
}

/** `lightness` is a level of the scale space, at least as large as `skin`. */
export function* getSkinTexture(lightness: Plane, skin: Mask): Steps<SkinTexture> {
  const { width, height } = lightness;
  const detail = createPlane(width, height);
  const amplitude = createPlane(width, height);
  for (let row = RING_RADIUS_PX; row < height - RING_RADIUS_PX; row++) {
    extractDetailRow(lightness, row, detail, amplitude);
    yield;
  }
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

/**
 * Keeps what is darker or lighter than its surroundings in all 4 directions. Shadow edges, straps
 * and hairs differ between photos, and are constant along one direction.
 */
function extractDetailRow(
  { width, data }: Plane,
  row: number,
  detail: Plane,
  amplitude: Plane,
): void {
  const [detailData, amplitudeData] = [detail.data, amplitude.data];
  const down = RING_RADIUS_PX * width;
  const downRight = RING_DIAGONAL_PX * (width + 1);
  const downLeft = RING_DIAGONAL_PX * (width - 1);
  const end = (row + 1) * width - RING_RADIUS_PX;
  for (let index = row * width + RING_RADIUS_PX; index < end; index++) {
    const center = 2 * data[index];
    const first = center - data[index - RING_RADIUS_PX] - data[index + RING_RADIUS_PX];
    const second = center - data[index - down] - data[index + down];
    if (first * second <= 0) continue;
    const sign = first < 0 ? -1 : 1;
    const third = sign * (center - data[index - downRight] - data[index + downRight]);
    const fourth = sign * (center - data[index - downLeft] - data[index + downLeft]);
    let smallest = sign * first < sign * second ? sign * first : sign * second;
    if (third < smallest) smallest = third;
    if (fourth < smallest) smallest = fourth;
    if (smallest <= 0) continue;
    amplitudeData[index] = smallest / 2;
    detailData[index] = (sign * smallest) / 2;
  }
}

function equalizeRow({ width, data }: Plane, roughness: Plane, skin: Mask, row: number): void {
  const skinShift = Math.round(Math.log2(width / skin.width));
  const roughnessRow = Math.min(row >> 2, roughness.height - 1) * roughness.width;
  const skinRow = Math.min(row >> skinShift, skin.height - 1) * skin.width;
  const [roughnessData, skinData] = [roughness.data, skin.data];
  const coveredWidth = roughness.width * ROUGHNESS_PIXEL_SIZE;
  const start = row * width;
  for (let column = 0; column < coveredWidth; column++) {
    const gain =
      skinData[skinRow + (column >> skinShift)] /
      (roughnessData[roughnessRow + (column >> 2)] + MIN_ROUGHNESS);
    const value = data[start + column] * gain;
    data[start + column] =
      value > MAX_AMPLITUDE ? MAX_AMPLITUDE : value < -MAX_AMPLITUDE ? -MAX_AMPLITUDE : value;
  }
  data.fill(0, start + coveredWidth, start + width);
}
