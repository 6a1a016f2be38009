import { buildBaselineMetrics, buildFollowUpMetrics } from "@tests/builders/photoMetrics";
import fc from "fast-check";

import { getPhotoAttention } from "./attention";

function getAttention(photo, { baseline = buildBaselineMetrics(), borderTrend = "stable" } = {}) {
  return getPhotoAttention({ photo, baseline, borderTrend, isBorderTrendLimited: false });
}

function listReasonKinds(attention) {
  return attention.reasons.map(({ kind }) => kind);
}

it.each([
  [{ relativeAreaPct: 9.9 }, "low"],
  [{ relativeAreaPct: 10 }, "moderate"],
  [{ relativeAreaPct: -10 }, "moderate"],
  [{ relativeAreaPct: 19.9 }, "moderate"],
  [{ relativeAreaPct: 20 }, "elevated"],
  [{ relativeAreaPct: -20 }, "elevated"],
  [{ colorDeltaE: 4.9 }, "low"],
  [{ colorDeltaE: 5 }, "moderate"],
  [{ colorDeltaE: 10 }, "elevated"],
  [{ hasLocalDarkening: true }, "moderate"],
  [{ hasLocalLightening: true }, "moderate"],
  [{ hasSpread: true }, "moderate"],
  [{ hasShapeChange: true }, "moderate"],
  [{ comparability: 0.5 }, "low"],
  [{ comparability: 0.49, relativeAreaPct: 50 }, "unavailable"],
])("rates comparison=%j as %s", (comparison, expectedLevel) => {
  expect(getAttention(buildFollowUpMetrics(comparison)).level).toBe(expectedLevel);
});

it("rates a rising border as elevated", () => {
  expect(getAttention(buildFollowUpMetrics(), { borderTrend: "rising" }).level).toBe("elevated");
});

it("rates a usable baseline as baseline only, never low", () => {
  expect(getAttention(buildBaselineMetrics())).toEqual({
    level: "unavailable",
    status: "baselineOnly",
    reasons: [{ kind: "firstPhoto" }],
  });
});

it("lists every reason, with the elevated ones first", () => {
  const photo = buildFollowUpMetrics({ relativeAreaPct: 12, colorDeltaE: 11, hasSpread: true });

  expect(listReasonKinds(getAttention(photo))).toEqual(["colorChange", "areaChange", "spread"]);
});

it("marks a low result with an unverified scale as size unchecked", () => {
  expect(getAttention(buildFollowUpMetrics({ isScaleVerified: false }))).toEqual({
    level: "low",
    status: "sizeUnchecked",
    reasons: [{ kind: "sizeUnchecked" }],
  });
});

it("adds the unchecked distance to a warning with an unverified scale", () => {
  const photo = buildFollowUpMetrics({ relativeAreaPct: 30, isScaleVerified: false });

  expect(listReasonKinds(getAttention(photo))).toEqual(["areaChange", "distanceUnchecked"]);
});

it("marks an area change as traced when the baseline is traced", () => {
  const baseline = buildBaselineMetrics({ isTraced: true });

  const attention = getAttention(buildFollowUpMetrics({ relativeAreaPct: 30 }), { baseline });

  expect(attention.reasons[0]).toMatchObject({ kind: "areaChange", isTraced: true });
});

it.each([
  [{ luminance: 59 }, "tooDark"],
  [{ luminance: 230 }, "tooBright"],
  [{ sharpness: 0.05 }, "blurred"],
  [{ contourConfidence: 0, areaRatio: 0 }, "noSpotFound"],
  [{ contourConfidence: 0.49 }, "unclearContour"],
  [{}, "notComparable"],
])("explains an unavailable photo with measurement=%j as %s", (measurement, expectedKind) => {
  const photo = buildFollowUpMetrics({ comparability: 0.3 }, measurement);

  expect(listReasonKinds(getAttention(photo))).toEqual([expectedKind]);
});

it("makes the follow-up of an unusable baseline unavailable", () => {
  const baseline = buildBaselineMetrics({ luminance: 40 });

  expect(getAttention(buildFollowUpMetrics(), { baseline })).toMatchObject({
    level: "unavailable",
    reasons: [{ kind: "baselineUnusable" }],
  });
});

it("never lowers the level when the area change grows", () => {
  const levels = ["low", "moderate", "elevated"];
  const changeArbitrary = fc.double({ min: 0, max: 60, noNaN: true });

  fc.assert(
    fc.property(changeArbitrary, changeArbitrary, changeArbitrary, (area, extra, colorDeltaE) => {
      const [smaller, larger] = [area, area + extra].map((relativeAreaPct) =>
        levels.indexOf(getAttention(buildFollowUpMetrics({ relativeAreaPct, colorDeltaE })).level),
      );
      expect(larger).toBeGreaterThanOrEqual(smaller);
    }),
    { seed: 1 },
  );
});
