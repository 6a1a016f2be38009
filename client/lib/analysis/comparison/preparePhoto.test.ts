import { buildPreparedPhoto, buildTracedPhoto } from "@tests/builders/skinPhotos";

import { getSkinMask, preparePhoto } from "./preparePhoto";

const SIZE_PX = 100;

it("starts the skin a margin beyond the contour", () => {
  const photo = buildPreparedPhoto();
  const { data } = getSkinMask(photo, SIZE_PX);
  const edgeColumn = Math.ceil(SIZE_PX * Math.max(...photo.contour.map(([x]) => x)));

  expect([data[50 * SIZE_PX + edgeColumn], data[50 * SIZE_PX + edgeColumn + 8]]).toEqual([0, 1]);
});

it("leaves a coin out of the skin", () => {
  const photo = { ...buildPreparedPhoto(), coin: { center: [0.9, 0.5], radius: 0.05 } };

  expect(getSkinMask(photo, SIZE_PX).data[50 * SIZE_PX + 90]).toBe(0);
});

it("returns null without an image", () => {
  expect(preparePhoto({ ...buildTracedPhoto(), image: null })).toBeNull();
});
