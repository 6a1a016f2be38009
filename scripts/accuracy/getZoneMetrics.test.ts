import type { ZonePairResult } from "./evaluateZonePairs";
import { getZoneMetrics } from "./getZoneMetrics";

function getValue(measure: string, ...pairs: Partial<ZonePairResult>[]): number | undefined {
  const defaults = {
    id: "pair",
    group: "simulated-pose",
    isAligned: true,
    landmarks: [],
    mappedLandmarks: [],
    newMarks: [],
    foundMarks: [],
  };
  const metrics = getZoneMetrics(pairs.map((pair) => ({ ...defaults, ...pair })));
  return metrics.find(({ name }) => name === `simulated-pose: ${measure}`)?.value;
}

it("counts a distant landmark and an unmapped one as failures", () => {
  const landmarks: ZonePairResult["landmarks"] = Array(4).fill({
    earlier: [0.5, 0.5],
    later: [0, 0],
  });

  expect(
    getValue("landmarks mapped", {
      landmarks,
      mappedLandmarks: [[0.51, 0.5], [0.5, 0.5], [0.52, 0.5], null],
    }),
  ).toBe(50);
});

it("counts the new mark of an unaligned pair as missed", () => {
  const found: Partial<ZonePairResult> = { newMarks: [[0.5, 0.5]], foundMarks: [[0.52, 0.5]] };

  expect(getValue("new marks found", found, { isAligned: false, newMarks: [[0.5, 0.5]] })).toBe(50);
});

it("averages the false marks over the pairs", () => {
  const pair: Partial<ZonePairResult> = {
    newMarks: [[0.5, 0.5]],
    foundMarks: [
      [0.5, 0.5],
      [0.53, 0.5],
    ],
  };

  expect(getValue("false marks per pair", pair, {})).toBe(0.5);
});
