import type { Mask } from "../image/plane";

export function intersectMasks(first: Mask, second: Mask): Mask {
  const data = first.data.slice();
  const other = second.data;
  for (let index = 0, count = data.length; index < count; index++) data[index] &= other[index];
  return { ...first, data };
}

export function listMaskIndices({ data }: Mask): number[] {
  const indices: number[] = [];
  for (let index = 0, count = data.length; index < count; index++) {
    if (data[index] === 1) indices.push(index);
  }
  return indices;
}
