import { buildBaselineMetrics, buildFollowUpMetrics } from "@tests/builders/photoMetrics";
import fc from "fast-check";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

import { assessPhoto, assessPhotos, assessSeries } from "./assessment";

const DARK_PHOTO = buildFollowUpMetrics({ comparability: 0.2 }, { luminance: 30, irregularity: 3 });
const ELEVATED_PHOTO = buildFollowUpMetrics({ relativeAreaPct: 30 });
const UNALIGNED_PHOTO = buildFollowUpMetrics({ isScaleVerified: false });
const NOW = new Date(2027, 0, 1);

function assessMonthlySeries(followUps, { isPro = true, now = NOW } = {}) {
  const series = [buildBaselineMetrics({ irregularity: 1 }), ...followUps].map(
    (photo, monthIndex) => {
      const takenAt = new Date(2026, monthIndex, 1);
      return {
        ...photo,
        id: `photo-${monthIndex}`,
        takenAt,
        takenOn: getCalendarDay(takenAt),
        conflictingPhotoId: null,
      };
    },
  );
  return assessSeries(series, { isPro, now });
}

function buildBorderPhoto(irregularity, isTraced = false) {
  return buildFollowUpMetrics({}, { irregularity, isTraced });
}

it.each([
  ["unavailable", DARK_PHOTO],
  ["sizeUnchecked", UNALIGNED_PHOTO],
  ["moderate", buildFollowUpMetrics({ relativeAreaPct: 12, isScaleVerified: false })],
])("keeps an elevated warning after an unverified photo with status=%s", (status, photo) => {
  expect(assessMonthlySeries([ELEVATED_PHOTO, photo])).toMatchObject({
    attention: { status },
    earlierWarning: { attention: { level: "elevated" }, takenOn: "2026-02-01" },
  });
});

it("has no earlier warning when a verified photo was low since", () => {
  expect(
    assessMonthlySeries([ELEVATED_PHOTO, buildFollowUpMetrics(), DARK_PHOTO]).earlierWarning,
  ).toBeNull();
});

it("does not let a photo that is dated after the clock replace a warning", () => {
  const assessment = assessMonthlySeries([ELEVATED_PHOTO, buildFollowUpMetrics()], {
    now: new Date(2026, 1, 15),
  });

  expect(assessment.attention.level).toBe("elevated");
});

it("keeps the warning of a photo that is dated after the clock", () => {
  const assessment = assessMonthlySeries([ELEVATED_PHOTO], { now: new Date(2026, 0, 15) });

  expect(assessment).toMatchObject({
    attention: { status: "baselineOnly" },
    earlierWarning: { photoId: "photo-1" },
  });
});

it("leaves unusable photos out of the border trend", () => {
  expect(
    assessMonthlySeries([buildBorderPhoto(1), DARK_PHOTO, buildBorderPhoto(1)]).borderTrend,
  ).toBe("stable");
});

it("leaves traced photos out of the border trend", () => {
  expect(assessMonthlySeries([buildBorderPhoto(1), buildBorderPhoto(2, true)]).borderTrend).toBe(
    "insufficient",
  );
});

it.each([
  [true, "rising"],
  [false, "stable"],
])("with isPro=%s rates an early border increase as %s", (isPro, expectedTrend) => {
  const followUps = [1.4, 1.4, 1.4].map((value) => buildBorderPhoto(value));

  expect(assessMonthlySeries(followUps, { isPro }).borderTrend).toBe(expectedTrend);
});

it("assesses all photos at once as it does each alone", () => {
  const photoValues = fc.record({
    monthIndex: fc.nat(12),
    irregularity: fc.constantFrom(1, 1.3, 2),
    isTraced: fc.boolean(),
    luminance: fc.constantFrom(140, 140, 30),
  });

  fc.assert(
    fc.property(fc.array(photoValues), fc.boolean(), (photos, isPro) => {
      const series = photos.map(({ monthIndex, ...measurement }, index) => ({
        ...buildFollowUpMetrics({}, measurement),
        takenAt: new Date(2026, index + monthIndex, 1),
      }));

      expect(assessPhotos(series, isPro)).toEqual(
        series.map((_photo, index) => assessPhoto(series, index, isPro)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
