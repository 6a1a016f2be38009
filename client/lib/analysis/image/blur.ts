import type { Plane } from "./plane";

/**
 * Running mean along each row, written transposed so that two calls filter both axes.
 * The fractional part of `radius` is the weight of the two outermost pixels.
 */
function blurRowsTransposed({ width, height, data }: Plane, radius: number): Plane {
  const output = new Float32Array(data.length);
  const wholeRadius = Math.floor(radius);
  const edgeWeight = radius - wholeRadius;
  const normalization = 1 / (2 * radius + 1);
  const padding = wholeRadius + 1;
  const span = 2 * padding;
  const row = new Float32Array(width + span);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    row.fill(data[start], 0, padding);
    row.set(data.subarray(start, start + width), padding);
    row.fill(data[start + width - 1], padding + width);
    let sum = 0;
    for (let x = 0; x < span; x++) sum += row[x];
    for (let x = 0, target = y; x < width; x++, target += height) {
      const leaving = row[x];
      const entering = row[x + span];
      sum -= leaving;
      output[target] = (sum + edgeWeight * (leaving + entering)) * normalization;
      sum += entering;
    }
  }
  return { width: height, height: width, data: output };
}

/** Mean over a square of side `2 · radius + 1`, with edges replicated. `radius` may be fractional. */
export function applyBoxBlur(plane: Plane, radius: number): Plane {
  return blurRowsTransposed(blurRowsTransposed(plane, radius), radius);
}

/** Radius of the fractional box filter that has the given `variance` (Gwosdek et al., 2011). */
export function getBoxRadius(variance: number): number {
  const whole = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2);
  const wholeVariance = (whole * (whole + 1)) / 3;
  return (
    whole + ((2 * whole + 1) * (variance - wholeVariance)) / (2 * ((whole + 1) ** 2 - variance))
  );
}

/** Approximates a Gaussian of `sigma` pixels by two box blurs with the same total variance. */
export function applyGaussianBlur(plane: Plane, sigma: number): Plane {
  const radius = getBoxRadius(sigma ** 2 / 2);
  return applyBoxBlur(applyBoxBlur(plane, radius), radius);
}
