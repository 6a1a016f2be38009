import { buildBaselineMetrics } from "@tests/builders/photoMetrics";

import { getBaselineOffer } from "./baseline";

const BASELINE = { takenAt: new Date(2027, 0, 10) };
const EARLIER = new Date(2027, 0, 9);
const LATER = new Date(2027, 0, 11);

it.each([
  ["an older photo", EARLIER, 140, null, "olderPhoto"],
  ["a follow-up", LATER, 140, null, null],
  ["a usable photo after an unusable baseline", LATER, 140, "unusable", "unusable"],
  ["a usable photo after a missing baseline", LATER, 140, "fileMissing", "fileMissing"],
  ["an unusable photo after an unusable baseline", LATER, 20, "unusable", null],
])("returns the cause for %s", (_name, takenAt, luminance, baselineDefect, expectedCause) => {
  const { measurement } = buildBaselineMetrics({ luminance });

  const offer = getBaselineOffer(
    { spot: { isBaselineChosen: false }, baseline: BASELINE, baselineDefect },
    { takenAt, measurement },
  );

  expect(offer?.cause ?? null).toBe(expectedCause);
});

it("returns null for a first photo", () => {
  const photo = { takenAt: EARLIER, ...buildBaselineMetrics() };

  expect(getBaselineOffer({ baseline: null, baselineDefect: null }, photo)).toBeNull();
});

it.each([
  [140, false, true],
  [20, false, false],
  [140, true, false],
])(
  "accepts an older photo with luminance=%d and isBaselineChosen=%s by default: %s",
  (luminance, isBaselineChosen, expected) => {
    const detail = { spot: { isBaselineChosen }, baseline: BASELINE, baselineDefect: null };

    const offer = getBaselineOffer(detail, {
      takenAt: EARLIER,
      ...buildBaselineMetrics({ luminance }),
    });

    expect(offer.isAcceptedByDefault).toBe(expected);
  },
);
