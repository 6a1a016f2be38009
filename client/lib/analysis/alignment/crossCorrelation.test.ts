import { sum } from "es-toolkit";
import fc from "fast-check";

import { createCrossCorrelator } from "./crossCorrelation";

const LENGTH = 16;
const values = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: LENGTH, maxLength: LENGTH });

it("equals the direct circular cross-correlation", () => {
  fc.assert(
    fc.property(values, values, (reference, signal) => {
      const expected = signal.map((_, shift) =>
        sum(reference.map((value, index) => value * signal[(index + shift) % LENGTH])),
      );

      const actual = createCrossCorrelator(Float64Array.from(reference))(Float64Array.from(signal));

      expect([...actual]).toEqual(expected.map((value) => expect.closeTo(value, 6)));
    }),
    { seed: 1 },
  );
});
