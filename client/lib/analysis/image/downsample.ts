import type { RgbaImage } from "@/types/analysis";

/** Source index at which each of `targetLength` bins starts, followed by `sourceLength`. */
export function getBinEdges(sourceLength: number, targetLength: number): Int32Array {
  return Int32Array.from({ length: targetLength + 1 }, (_, index) =>
    Math.round((index * sourceLength) / targetLength),
  );
}

/** Area average to `size` × `size`. Returns `image` itself when a side is shorter than `size`. */
export function downsampleImage(image: RgbaImage, size: number): RgbaImage {
  const { width, height, data } = image;
  if (Math.min(width, height) < size || Math.max(width, height) === size) return image;
  const columnEdges = getBinEdges(width, size);
  const rowEdges = getBinEdges(height, size);
  const output = new Uint8Array(size * size * 4).fill(255);
  for (let row = 0, target = 0; row < size; row++) {
    const top = rowEdges[row];
    const bottom = rowEdges[row + 1];
    for (let column = 0; column < size; column++, target += 4) {
      const left = columnEdges[column];
      const right = columnEdges[column + 1];
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = top; y < bottom; y++) {
        const end = (y * width + right) * 4;
        for (let offset = (y * width + left) * 4; offset < end; offset += 4) {
          red += data[offset];
          green += data[offset + 1];
          blue += data[offset + 2];
        }
      }
      const pixelCount = (bottom - top) * (right - left);
      output[target] = red / pixelCount + 0.5;
      output[target + 1] = green / pixelCount + 0.5;
      output[target + 2] = blue / pixelCount + 0.5;
    }
  }
  return { width: size, height: size, data: output };
}
