import type { Mask } from "../image/plane";

export function invertMask(mask: Mask): Mask {
  return { ...mask, data: mask.data.map((value) => 1 - value) };
}

export function intersectMasks(first: Mask, second: Mask): Mask {
  return { ...first, data: first.data.map((value, index) => value & second.data[index]) };
}
