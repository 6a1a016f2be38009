import { addDays, addHours } from "date-fns";

import { getBorderTrend, listBorderTrends } from "./borderTrend";

const START = new Date(2026, 0, 1);

function buildSamples(irregularities, intervalDays) {
  return irregularities.map((irregularity, index) => ({
    takenAt: addHours(addDays(START, index * intervalDays), index),
    irregularity,
  }));
}

it("returns insufficient for 2 samples", () => {
  expect(getBorderTrend(buildSamples([1, 2], 30))).toBe("insufficient");
});

it.each([
  [[1, 1.06, 1.12], "rising"],
  [[1, 1.04, 1.08], "stable"],
  [[1.12, 1.06, 1], "falling"],
])("classifies monthly irregularities=%j as %s", (irregularities, expectedTrend) => {
  expect(getBorderTrend(buildSamples(irregularities, 31))).toBe(expectedTrend);
});

it("lists the trend up to each sample", () => {
  expect(listBorderTrends(buildSamples([1, 1, 1, 1.3], 31))).toEqual([
    "insufficient",
    "insufficient",
    "stable",
    "rising",
  ]);
});

it("counts a same-day span as two months", () => {
  expect(getBorderTrend(buildSamples([1, 1.04, 1.08], 0))).toBe("stable");
});

it("returns rising for a large change within a short span", () => {
  expect(getBorderTrend(buildSamples([1, 1.1, 1.2], 7))).toBe("rising");
});

it("returns stable for identical timestamps", () => {
  const samples = [1, 1.5, 2].map((irregularity) => ({ takenAt: START, irregularity }));

  expect(getBorderTrend(samples)).toBe("stable");
});
