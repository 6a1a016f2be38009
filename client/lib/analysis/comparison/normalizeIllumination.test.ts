import fc from "fast-check";

import { convertLinearToLab, getDeltaE } from "../image/lab";
import { normalizeIllumination } from "./normalizeIllumination";

function generateTriple(min, max) {
  const value = fc.double({ min, max, noNaN: true });
  return fc.tuple(value, value, value);
}

it("equals applying the curves in linear RGB", () => {
  fc.assert(
    fc.property(
      generateTriple(0.001, 1),
      generateTriple(0.3, 3),
      generateTriple(0.75, 1.3),
      (color, gains, exponents) => {
        const curves = gains.map((gain, channel) => ({ gain, exponent: exponents[channel] }));
        const expected = convertLinearToLab(
          ...color.map((value, channel) => gains[channel] * value ** exponents[channel]),
        );

        const actual = normalizeIllumination(convertLinearToLab(...color), curves);

        expect(getDeltaE(actual, expected)).toBeLessThan(0.05);
      },
    ),
    { seed: 1 },
  );
});
