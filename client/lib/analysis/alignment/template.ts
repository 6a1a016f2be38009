import type { Mask, Plane } from "../image/plane";
import type { Affine } from "./affine";
import type { SkinTexture } from "./skinTexture";

/** Selected pixels of a baseline's plane, as parallel arrays. */
export interface Template {
  /** Normalized position. */
  x: Float32Array;
  y: Float32Array;
  values: Float32Array;
  /** Derivatives of `values` per frame width. */
  gradientX: Float32Array;
  gradientY: Float32Array;
}

/** `indices` must not lie on the border of `plane`. */
export function createTemplate({ width: size, data }: Plane, indices: number[]): Template {
  const count = indices.length;
  const [x, y, values, gradientX, gradientY] = [0, 0, 0, 0, 0].map(() => new Float32Array(count));
  for (let sample = 0; sample < count; sample++) {
    const index = indices[sample];
    x[sample] = ((index % size) + 0.5) / size;
    y[sample] = (((index / size) | 0) + 0.5) / size;
    values[sample] = data[index];
    gradientX[sample] = ((data[index + 1] - data[index - 1]) * size) / 2;
    gradientY[sample] = ((data[index + size] - data[index - size]) * size) / 2;
  }
  return { x, y, values, gradientX, gradientY };
}

/** Up to `maxCount` evenly spread pixels of the baseline that show skin in both photos. */
export function getSharedSkin(
  baseline: SkinTexture,
  followUp: SkinTexture,
  affine: Affine,
  maxCount: number,
): Template {
  const indices = listSharedPixels(baseline.skinMask, followUp.skinMask, affine);
  const stride = Math.max(1, indices.length / maxCount);
  const selected: number[] = [];
  for (let position = 0; position < indices.length; position += stride) {
    selected.push(indices[position | 0]);
  }
  return createTemplate(baseline.detail, selected);
}

/** Indices of the inner pixels of `mask` that `affine` maps into `other`, which has the same size. */
export function listSharedPixels(mask: Mask, other: Mask, affine: Affine): number[] {
  const { width: size, data } = mask;
  const otherData = other.data;
  const [xx, xy, x0, yx, yy, y0] = affine;
  const indices: number[] = [];
  for (let row = 1; row < size - 1; row++) {
    let x = xx * 1.5 + xy * (row + 0.5) + x0 * size;
    let y = yx * 1.5 + yy * (row + 0.5) + y0 * size;
    for (
      let index = row * size + 1, end = index + size - 2;
      index < end;
      index++, x += xx, y += yx
    ) {
      if (x < 0 || y < 0 || x >= size || y >= size) continue;
      if (data[index] === 1 && otherData[(y | 0) * size + (x | 0)] === 1) indices.push(index);
    }
  }
  return indices;
}

/** Bilinear samples of the square `target` at the mapped pixels of `template`; 0 outside it. */
export function sampleTarget(template: Template, target: Plane, affine: Affine): Float32Array {
  const { x: xs, y: ys } = template;
  const { width: size, data } = target;
  const [xx, xy, x0, yx, yy, y0] = affine.map((coefficient) => coefficient * size);
  const originX = x0 - 0.5;
  const originY = y0 - 0.5;
  const limit = size - 1;
  const samples = new Float32Array(xs.length);
  for (let sample = 0, count = xs.length; sample < count; sample++) {
    const sourceX = xs[sample];
    const sourceY = ys[sample];
    const x = xx * sourceX + xy * sourceY + originX;
    const y = yx * sourceX + yy * sourceY + originY;
    if (!(x >= 0 && y >= 0 && x < limit && y < limit)) continue;
    const left = x | 0;
    const top = y | 0;
    const index = top * size + left;
    const fraction = x - left;
    const upperLeft = data[index];
    const lowerLeft = data[index + size];
    const upper = upperLeft + (data[index + 1] - upperLeft) * fraction;
    const lower = lowerLeft + (data[index + size + 1] - lowerLeft) * fraction;
    samples[sample] = upper + (lower - upper) * (y - top);
  }
  return samples;
}
