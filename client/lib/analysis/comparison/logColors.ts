import type { ChannelPlanes } from "../image/channelPlanes";
import { convertLevelToLinear, convertLinearToLab, type Lab } from "../image/lab";
import { removeSpecks } from "../image/morphology";
import type { Plane } from "../image/plane";
import { getMedianAt } from "../image/statistics";
import { LUMA_WEIGHTS, type SkinContrast } from "./skinContrast";

/** Level 0 counts as level 1, so that a logarithm is always finite. */
const MIN_LEVEL = 1;

/**
 * Natural logarithms of linear red, green and blue, without glints and hairs. A change of light is
 * then one offset for skin and spot alike. The contrast pivots about the skin at `skinIndices`.
 */
export function getLogColors(
  levels: ChannelPlanes,
  skinIndices: number[],
  { contrast, saturation }: SkinContrast,
): ChannelPlanes {
  const planes = levels.map((plane) => {
    const cleaned = removeSpecks(plane);
    const table = createToneTable(getMedianAt(cleaned, skinIndices), contrast);
    const { data } = cleaned;
    for (let index = 0, count = data.length; index < count; index++)
      data[index] = table[(data[index] + 0.5) | 0];
    return cleaned;
  }) as ChannelPlanes;
  if (saturation !== 1) scaleSaturation(planes, saturation);
  return planes;
}

/** The curve is linear in the root of the level: between a black-level offset and a gamma. */
function createToneTable(skinLevel: number, contrast: number): Float32Array {
  const pivot = Math.sqrt(skinLevel);
  return new Float32Array(256).map((_, level) => {
    const root = Math.max(0, pivot + contrast * (Math.sqrt(level) - pivot));
    return Math.log(convertLevelToLinear(Math.max(MIN_LEVEL, root * root)));
  });
}

function scaleSaturation(planes: Plane[], saturation: number): void {
  const [red, green, blue] = planes.map(({ data }) => data);
  const [redWeight, greenWeight, blueWeight] = LUMA_WEIGHTS.map(
    (weight) => weight * (1 - saturation),
  );
  for (let index = 0, count = red.length; index < count; index++) {
    const gray = redWeight * red[index] + greenWeight * green[index] + blueWeight * blue[index];
    red[index] = gray + saturation * red[index];
    green[index] = gray + saturation * green[index];
    blue[index] = gray + saturation * blue[index];
  }
}

/** The mean color of the pixels at `indices`, after adding `logGains` to the three channels. */
export function getMeanColor(colors: ChannelPlanes, indices: number[], logGains = [0, 0, 0]): Lab {
  const [red, green, blue] = colors.map(({ data }) => data);
  const mean: Lab = [0, 0, 0];
  for (const index of indices) {
    const lab = convertLinearToLab(
      Math.exp(red[index] + logGains[0]),
      Math.exp(green[index] + logGains[1]),
      Math.exp(blue[index] + logGains[2]),
    );
    for (let axis = 0; axis < 3; axis++) mean[axis] += lab[axis] / indices.length;
  }
  return mean;
}
