import { buildBaselineMetrics, buildFollowUpMetrics } from "@tests/builders/photoMetrics";

import { assessSeries } from "./assessment";

const DARK_PHOTO = buildFollowUpMetrics({ comparability: 0.2 }, { luminance: 30, irregularity: 3 });

function buildMonthlySeries(...followUps) {
  return [buildBaselineMetrics({ irregularity: 1 }), ...followUps].map((photo, monthIndex) => ({
    ...photo,
    takenAt: new Date(2026, monthIndex, 1),
  }));
}

function buildBorderPhoto(irregularity, isTraced = false) {
  return buildFollowUpMetrics({}, { irregularity, isTraced });
}

it("keeps the last usable warning when the latest photo is unavailable", () => {
  const series = buildMonthlySeries(buildFollowUpMetrics({ relativeAreaPct: 30 }), DARK_PHOTO);

  expect(assessSeries(series, true)).toMatchObject({
    attention: { level: "unavailable" },
    earlierWarning: { attention: { level: "elevated" }, takenAt: new Date(2026, 1, 1) },
  });
});

it("has no earlier warning when the last usable photo was low", () => {
  const series = buildMonthlySeries(
    buildFollowUpMetrics({ relativeAreaPct: 30 }),
    buildFollowUpMetrics(),
    DARK_PHOTO,
  );

  expect(assessSeries(series, true).earlierWarning).toBeNull();
});

it("leaves unusable photos out of the border trend", () => {
  const series = buildMonthlySeries(buildBorderPhoto(1), DARK_PHOTO, buildBorderPhoto(1));

  expect(assessSeries(series, true).borderTrend).toBe("stable");
});

it("leaves traced photos out of the border trend", () => {
  const series = buildMonthlySeries(buildBorderPhoto(1), buildBorderPhoto(2, true));

  expect(assessSeries(series, true).borderTrend).toBe("insufficient");
});

it.each([
  [true, "rising"],
  [false, "stable"],
])("with isPro=%s rates an early border increase as %s", (isPro, expectedTrend) => {
  const series = buildMonthlySeries(...[1.4, 1.4, 1.4].map((value) => buildBorderPhoto(value)));

  expect(assessSeries(series, isPro).borderTrend).toBe(expectedTrend);
});
