import { buildPreparedPhoto } from "@tests/builders/skinPhotos";

import { convertToLuma } from "../image/luma";
import { createMask } from "../image/plane";
import { getContrastExponent } from "./contrastExponent";

const { skinMask } = buildPreparedPhoto();

function getLogLuma(scene, contrast = 1) {
  const luma = convertToLuma(buildPreparedPhoto(scene).image);
  return { ...luma, data: luma.data.map((value) => contrast * Math.log(value)) };
}

const baseline = getLogLuma({});

it("undoes about two thirds of a stronger contrast", () => {
  expect(getContrastExponent(baseline, getLogLuma({}, 1.2), skinMask)).toBeCloseTo(0.89, 1);
});

it("is bounded for an extreme contrast", () => {
  expect(getContrastExponent(baseline, getLogLuma({}, 0.2), skinMask)).toBe(1.3);
});

it.each([{ exposure: 0.6 }, { blur: 0.004 }, { darkening: 1 }])("stays near 1 for %j", (scene) => {
  const followUp = getLogLuma({ ...scene, noiseSeed: 2 });

  expect(getContrastExponent(baseline, followUp, skinMask)).toBeCloseTo(1, 1);
});

it("stays near 1 when the skin's pattern has changed", () => {
  expect(getContrastExponent(baseline, getLogLuma({ seed: 2 }, 2), skinMask)).toBeCloseTo(1, 1);
});

it("is 1 without any skin", () => {
  const emptyMask = createMask(skinMask.width, skinMask.height);

  expect(getContrastExponent(baseline, getLogLuma({}, 2), emptyMask)).toBe(1);
});
