import { buildPreparedPhoto, buildTracedPhoto } from "@tests/builders/skinPhotos";

import { COMPARISON_SIZE_PX, preparePhoto } from "./preparePhoto";

function isSkin({ skinMask }, [x, y]) {
  const [column, row] = [x, y].map((value) => Math.floor(value * COMPARISON_SIZE_PX));
  return skinMask.data[row * COMPARISON_SIZE_PX + column] === 1;
}

it("starts the skin at a margin beyond the contour", () => {
  const photo = buildPreparedPhoto();
  const distances = photo.spotDistance.data.filter((_, index) => photo.skinMask.data[index]);

  expect(Math.min(...distances)).toBeCloseTo(0.3 * photo.spotRadiusPx + 2, 0);
});

it("excludes a coin from the skin", () => {
  const coin = { metal: "silver", diameterMm: 20, centerMm: [15, 0] };

  const photo = buildPreparedPhoto({ frameWidthMm: 50, coin });

  expect([isSkin(photo, [0.2, 0.5]), isSkin(photo, [0.8, 0.5])]).toEqual([true, false]);
});

it("returns null without an image", () => {
  expect(preparePhoto({ ...buildTracedPhoto(), image: null })).toBeNull();
});

it("returns null without a contour", () => {
  const photo = buildTracedPhoto();

  expect(preparePhoto({ ...photo, measurement: { ...photo.measurement, contour: [] } })).toBeNull();
});
