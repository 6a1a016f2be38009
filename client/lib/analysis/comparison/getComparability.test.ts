import fc from "fast-check";

import { MIN_COMPARABILITY, MIN_LUMINANCE, SEVERE_BLUR_SHARPNESS } from "@/constants/thresholds";

import { getComparability } from "./getComparability";

const GOOD = { luminance: 140, sharpness: 0.8, centerOffset: 0.02 };

it("is 1 for equal light and framing", () => {
  expect(getComparability(GOOD, GOOD, 1)).toBe(1);
});

it("is 1 minus the mean of the four penalties", () => {
  const followUp = { luminance: 76, sharpness: SEVERE_BLUR_SHARPNESS, centerOffset: 0.15 };

  expect(getComparability(GOOD, followUp, 2)).toBeCloseTo(1 - (0.5 + 0.5 + 1 + 0.2) / 4);
});

describe.each([{ luminance: MIN_LUMINANCE - 1 }, { sharpness: SEVERE_BLUR_SHARPNESS - 0.01 }])(
  "with only %j",
  (fault) => {
    it("is under 0.5 for the follow-up", () => {
      expect(getComparability(GOOD, { ...GOOD, ...fault }, 1)).toBeLessThan(MIN_COMPARABILITY);
    });

    it("is under 0.5 for the baseline", () => {
      expect(getComparability({ ...GOOD, ...fault }, GOOD, 1)).toBeLessThan(MIN_COMPARABILITY);
    });
  },
);

it("never falls under 0.5 by framing and centering alone", () => {
  const framingRatio = fc.double({ min: 0, max: 1e6, noNaN: true });
  const centerOffset = fc.double({ min: 0, max: 1, noNaN: true });

  fc.assert(
    fc.property(
      framingRatio,
      centerOffset,
      (ratio, offset) =>
        getComparability(GOOD, { ...GOOD, centerOffset: offset }, ratio) >= MIN_COMPARABILITY,
    ),
    { seed: 1 },
  );
});
