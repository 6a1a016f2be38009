import { formatMetrics } from "./formatMetrics";
import { getMetrics } from "./getMetrics";

function getMetric(name, results) {
  return getMetrics({ contours: [], pairs: [], ...results }).find((metric) => metric.name === name);
}

it("counts moderate and elevated as flagged", () => {
  const pairs = ["low", "moderate", "elevated", "unavailable"].map((attention) => ({
    group: "darkening",
    attention,
  }));

  expect(getMetric("darkening: flagged", { pairs }).value).toBe(50);
});

it("counts a missing area as the worst error", () => {
  const pairs = [31, 26, null].map((relativeAreaPct) => ({
    group: "growth",
    relativeAreaPct,
    expectedAreaPct: 30,
  }));

  expect(getMetric("growth: median area error", { pairs }).value).toBe(4);
});

it("counts wrong contours only among the confident ones", () => {
  const contours = [
    { group: "phone", contourConfidence: 0.9, jaccard: 0.9 },
    { group: "camera", contourConfidence: 0.5, jaccard: 0.1 },
    { group: "camera", contourConfidence: 0.4, jaccard: 0.1 },
  ];

  expect(getMetric("phone + camera: Jaccard under 0.5 when confident", { contours }).value).toBe(
    50,
  );
});

it("averages the flagged share over the conditions, and reports the worst", () => {
  const pairs = [
    { group: "shadow-unchanged", attention: "low" },
    { group: "shadow-unchanged", attention: "moderate" },
    { group: "glare-unchanged", attention: "low" },
  ];

  expect(getMetric("conditions: unchanged flagged, mean", { pairs }).value).toBe(25);
  expect(getMetric("conditions: unchanged flagged, worst", { pairs }).value).toBe(50);
});

it.each([
  [[true], "MISSED"],
  [[false], "met"],
])("prints isAligned=%j of different spots as %s", (outcomes, expectedVerdict) => {
  const pairs = outcomes.map((isAligned) => ({ group: "different-spot", isAligned }));

  const table = formatMetrics([getMetric("different-spot: aligned", { pairs })]);

  expect(table.endsWith(expectedVerdict)).toBe(true);
});
