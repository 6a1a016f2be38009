import { buildBaselineMetrics } from "@tests/builders/photoMetrics";

import { getBaselineOfferCause } from "./baselineOffer";

const BASELINE = { takenAt: new Date(2027, 0, 10) };
const EARLIER = new Date(2027, 0, 9);
const LATER = new Date(2027, 0, 11);

it.each([
  ["an older photo", EARLIER, 140, null, "olderPhoto"],
  ["a follow-up", LATER, 140, null, null],
  ["a usable photo after an unusable baseline", LATER, 140, "unusable", "unusable"],
  ["a usable photo after a missing baseline", LATER, 140, "fileMissing", "fileMissing"],
  ["an unusable photo after an unusable baseline", LATER, 20, "unusable", null],
])("returns the cause for %s", (_name, takenAt, luminance, baselineProblem, expectedCause) => {
  const { measurement } = buildBaselineMetrics({ luminance });

  const cause = getBaselineOfferCause(
    { baseline: BASELINE, baselineProblem },
    { takenAt, measurement },
  );

  expect(cause).toBe(expectedCause);
});

it("returns null for a first photo", () => {
  const photo = { takenAt: EARLIER, ...buildBaselineMetrics() };

  expect(getBaselineOfferCause({ baseline: null, baselineProblem: null }, photo)).toBeNull();
});
