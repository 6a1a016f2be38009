import { getPhotoFix } from "./photoFix";

function buildPhoto(measurement = {}, comparison = null) {
  return {
    isFileMissing: false,
    measurement: {
      contourConfidence: 0.9,
      luminance: 140,
      sharpness: 0.8,
      areaRatio: 0.07,
      ...measurement,
    },
    comparison: comparison && {
      comparability: 0.9,
      overexposure: "none",
      isScaleVerified: true,
      ...comparison,
    },
  };
}

const UNALIGNED = { isScaleVerified: false };

it.each([
  ["an aligned photo", buildPhoto({}, {}), null],
  ["an uncertain contour", buildPhoto({ contourConfidence: 0.3 }, {}), "trace"],
  ["no spot", buildPhoto({ contourConfidence: 0, areaRatio: 0 }, UNALIGNED), "trace"],
  ["an unaligned photo", buildPhoto({}, UNALIGNED), "crop"],
  ["a distant spot", buildPhoto({ contourConfidence: 0.3, areaRatio: 0.005 }, UNALIGNED), "crop"],
  ["an overexposed photo", buildPhoto({}, { overexposure: "followUp" }), null],
  ["a dark photo", buildPhoto({ contourConfidence: 0.3, luminance: 20 }, UNALIGNED), null],
])("returns the fix for %s", (_name, photo, expectedFix) => {
  expect(getPhotoFix(photo, buildPhoto())).toBe(expectedFix);
});
