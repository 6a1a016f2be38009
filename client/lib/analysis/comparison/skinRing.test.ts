import { buildPreparedPhoto } from "@tests/builders/skinPhotos";

import { createMask } from "../image/plane";
import { COMPARISON_SIZE_PX } from "./preparePhoto";
import { getSkinRing } from "./skinRing";

const photo = buildPreparedPhoto();

it("reaches 1.6 radii and 4 pixels beyond the contour", () => {
  const ring = getSkinRing(photo, photo.skinMask);

  const distances = ring.map((index) => photo.spotDistance.data[index]);
  expect(Math.max(...distances)).toBeCloseTo(1.6 * photo.spotRadiusPx + 4, 0);
});

it("returns null when no skin is visible", () => {
  expect(getSkinRing(photo, createMask(COMPARISON_SIZE_PX, COMPARISON_SIZE_PX))).toBeNull();
});
