import type { CaptureHint } from "@/types/analysis";

import { getQualityHints, type MeasuredQuality } from "./qualityHints";

const GOOD_PHOTO: MeasuredQuality = {
  luminance: 150,
  sharpness: 0.8,
  centerOffset: 0.02,
  areaRatio: 0.07,
};

it.each<[Partial<MeasuredQuality>, CaptureHint[]]>([
  [{}, []],
  [{ luminance: 59 }, ["tooDark"]],
  [{ luminance: 201 }, ["tooBright"]],
  [{ sharpness: 0.39 }, ["holdStill"]],
  [{ centerOffset: 0.11 }, ["centerSpot"]],
  [{ areaRatio: 0.01 }, ["moveCloser"]],
  [{ areaRatio: 0.3 }, ["moveBack"]],
  [{ luminance: 40, sharpness: 0.1, areaRatio: 0 }, ["tooDark", "holdStill"]],
])("for a photo with %j returns %j", (changes, expectedHints) => {
  expect(getQualityHints({ ...GOOD_PHOTO, ...changes })).toEqual(expectedHints);
});

it("compares the framing with the baseline's", () => {
  expect(getQualityHints(GOOD_PHOTO, 0.15)).toEqual(["moveCloser"]);
});
