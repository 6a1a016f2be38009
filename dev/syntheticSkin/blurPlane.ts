const { floor, max, min, sqrt } = Math;

const BOX_PASS_COUNT = 3;

/** Approximates a Gaussian blur in place. `sigmaPx` may be fractional. */
export function blurPlane(plane: Float32Array, width: number, sigmaPx: number): void {
  const height = plane.length / width;
  const radius = (sqrt((12 * sigmaPx * sigmaPx) / BOX_PASS_COUNT + 1) - 1) / 2;
  const transposed = new Float32Array(plane.length);
  for (let pass = 0; pass < BOX_PASS_COUNT; pass++) {
    blurRowsTransposed(plane, transposed, width, radius);
    blurRowsTransposed(transposed, plane, height, radius);
  }
}

function blurRowsTransposed(
  source: Float32Array,
  target: Float32Array,
  width: number,
  radius: number,
): void {
  const height = source.length / width;
  const wholeRadius = floor(radius);
  const endWeight = radius - wholeRadius;

  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let sum = 0;
    for (let x = -wholeRadius; x <= wholeRadius; x++) {
      sum += source[rowStart + min(width - 1, max(0, x))];
    }
    for (let x = 0; x < width; x++) {
      const previous = source[rowStart + max(0, x - wholeRadius - 1)];
      const next = source[rowStart + min(width - 1, x + wholeRadius + 1)];
      target[x * height + y] = (sum + endWeight * (previous + next)) / (2 * radius + 1);
      sum += next - source[rowStart + max(0, x - wholeRadius)];
    }
  }
}
