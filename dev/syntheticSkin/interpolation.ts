export function clampUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** 0 at `start`, 1 at `end`, and a cubic between them. `start` may exceed `end`. */
export function getSmoothStep(start: number, end: number, value: number): number {
  const fraction = clampUnit((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}
