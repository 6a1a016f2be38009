import { getDistanceHint } from "./distanceHint";

it.each([
  [0.019, null, "moveCloser"],
  [0.02, null, null],
  [0.25, null, null],
  [0.26, null, "moveBack"],
  [0.069, 0.1, "moveCloser"],
  [0.071, 0.1, null],
  [0.129, 0.1, null],
  [0.131, 0.1, "moveBack"],
  [0.26, 0.24, "moveBack"],
])("for areaRatio=%d and baselineAreaRatio=%s returns %s", (areaRatio, baseline, expected) => {
  expect(getDistanceHint(areaRatio, baseline)).toBe(expected);
});

it("ignores a baseline without a spot", () => {
  expect(getDistanceHint(0.1, 0)).toBeNull();
});

it("accepts the framing of a baseline that is far outside the usual range", () => {
  expect(getDistanceHint(0.4, 0.4)).toBeNull();
});
