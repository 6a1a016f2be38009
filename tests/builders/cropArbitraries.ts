import fc from "fast-check";

import type { Point } from "@/types/geometry";
import type { Crop, ShotSize } from "@/types/photoEdits";

export function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  // `fc.double` draws mostly values near zero.
  return fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
}

export function createPointArbitrary(min: number, max: number): fc.Arbitrary<Point> {
  return fc.tuple(createNumberArbitrary(min, max), createNumberArbitrary(min, max));
}

export const shotSizeArbitrary: fc.Arbitrary<ShotSize> = fc.record({
  width: fc.integer({ min: 200, max: 4096 }),
  height: fc.integer({ min: 200, max: 4096 }),
});

/** May extend beyond the shot. */
export const cropArbitrary: fc.Arbitrary<Crop> = fc.record({
  center: createPointArbitrary(-1, 1),
  fraction: createNumberArbitrary(0.02, 1.5),
  rotationDegrees: fc.constantFrom(0, 90, 180, 270),
});
