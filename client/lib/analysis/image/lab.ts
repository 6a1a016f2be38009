import type { RgbaImage } from "@/types/analysis";

import type { Mask } from "./plane";

export type Lab = [lightness: number, a: number, b: number];

/** Linear intensity (0–1) of an 8-bit sRGB level, which may be fractional. */
export function convertLevelToLinear(level: number): number {
  const encoded = level / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

export const SRGB_TO_LINEAR = Float32Array.from({ length: 256 }, (_, level) =>
  convertLevelToLinear(level),
);

/** The CIELAB transfer function of a tristimulus value relative to white. */
function applyLabTransfer(ratio: number): number {
  return ratio > 216 / 24389 ? Math.cbrt(ratio) : (841 / 108) * ratio + 4 / 29;
}

/** CIELAB (D65) of a linear sRGB color whose channels span 0–1. */
export function convertLinearToLab(red: number, green: number, blue: number): Lab {
  const x = applyLabTransfer(0.43395 * red + 0.37621 * green + 0.18984 * blue);
  const y = applyLabTransfer(0.21267 * red + 0.71515 * green + 0.07218 * blue);
  const z = applyLabTransfer(0.01776 * red + 0.10948 * green + 0.87276 * blue);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

function convertPixelToLab(data: Uint8Array, pixelIndex: number): Lab {
  const offset = pixelIndex * 4;
  return convertLinearToLab(
    SRGB_TO_LINEAR[data[offset]],
    SRGB_TO_LINEAR[data[offset + 1]],
    SRGB_TO_LINEAR[data[offset + 2]],
  );
}

/** Mean color of the pixels in `mask`, which has the size of `image`; zeros for an empty mask. */
export function getMeanLab(image: RgbaImage, mask: Mask): Lab {
  const sum: Lab = [0, 0, 0];
  const maskData = mask.data;
  let pixelCount = 0;
  for (let index = 0, count = maskData.length; index < count; index++) {
    if (maskData[index] === 0) continue;
    const lab = convertPixelToLab(image.data, index);
    sum[0] += lab[0];
    sum[1] += lab[1];
    sum[2] += lab[2];
    pixelCount++;
  }
  return pixelCount === 0 ? sum : [sum[0] / pixelCount, sum[1] / pixelCount, sum[2] / pixelCount];
}

/** CIE76 color difference. */
export function getDeltaE(first: Lab, second: Lab): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}
