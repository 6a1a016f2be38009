import { buildTracedPhoto, mapLevels } from "@tests/builders/skinPhotos";

import { getClippedChannels } from "./clipping";

const photo = buildTracedPhoto();

function getClipping(getLevel) {
  return getClippedChannels(mapLevels(photo, getLevel).image, photo.measurement.contour);
}

it("names the channel that the skin saturates", () => {
  expect(getClipping((level, _, channel) => (channel === 0 ? 2 * level : level))).toEqual([
    true,
    false,
    false,
  ]);
});

it("accepts bright skin that is not clipped", () => {
  expect(getClipping(() => 245)).toEqual([false, false, false]);
});

it("ignores clipping far from the spot", () => {
  expect(getClipping((level, [x]) => (x < 0.15 ? 255 : level))).toEqual([false, false, false]);
});
