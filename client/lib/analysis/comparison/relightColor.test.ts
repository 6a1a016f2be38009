import fc from "fast-check";

import { convertLinearToLab, getDeltaE } from "../image/lab";
import { relightColor } from "./relightColor";

function generateTriple(min, max) {
  const value = fc.double({ min, max, noNaN: true });
  return fc.tuple(value, value, value);
}

it("equals applying the gains in linear RGB", () => {
  fc.assert(
    fc.property(generateTriple(0, 1), generateTriple(0.3, 3), (color, gains) => {
      const expected = convertLinearToLab(...color.map((value, channel) => value * gains[channel]));

      const actual = relightColor(convertLinearToLab(...color), gains);

      expect(getDeltaE(actual, expected)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});
