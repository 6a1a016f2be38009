import { convertLinearToLab, type Lab } from "../image/lab";
import type { ChannelCurve } from "./illumination";

/** Returns `color` with one of `curves` applied to each linear sRGB channel. */
export function normalizeIllumination(color: Lab, curves: ChannelCurve[]): Lab {
  const [red, green, blue] = convertLabToLinear(color).map((value, channel) => {
    const { gain, exponent } = curves[channel];
    // A mean taken in Lab can lie just outside the sRGB gamut.
    return gain * Math.sign(value) * Math.abs(value) ** exponent;
  });
  return convertLinearToLab(red, green, blue);
}

/** The inverse of `convertLinearToLab`. */
function convertLabToLinear([lightness, a, b]: Lab): number[] {
  const middle = (lightness + 16) / 116;
  const [x, y, z] = [middle + a / 500, middle, middle - b / 200].map(invertLabTransfer);
  return [
    3.079944 * x - 1.53713 * y - 0.542814 * z,
    -0.921246 * x + 1.876012 * y + 0.045234 * z,
    0.052888 * x - 0.20405 * y + 1.151162 * z,
  ];
}

function invertLabTransfer(value: number): number {
  return value > 6 / 29 ? value ** 3 : (108 / 841) * (value - 4 / 29);
}
