import { buildPreparedPhoto } from "@tests/builders/skinPhotos";

import {
  fitIlluminationSurface,
  getValueAtSpot,
  subtractIlluminationSurface,
} from "./illuminationSurface";
import { COMPARISON_SIZE_PX } from "./preparePhoto";
import { getSkinRing } from "./skinRing";

const photo = { ...buildPreparedPhoto(), spotCenter: [0.5, 0.5] };
const ring = getSkinRing(photo, photo.skinMask);

function getColumnOffset(index) {
  return ((index % COMPARISON_SIZE_PX) + 0.5) / COMPARISON_SIZE_PX - 0.5;
}

function getGradient(index) {
  return 0.3 + 0.5 * getColumnOffset(index);
}

it("interpolates a gradient from one side of the spot", () => {
  const leftHalf = ring.filter((index) => getColumnOffset(index) < 0);

  const surface = fitIlluminationSurface(photo, leftHalf, leftHalf.map(getGradient));

  expect(getValueAtSpot(surface)).toBeCloseTo(0.3, 3);
});

it("interpolates light that is brightest on the spot", () => {
  const values = ring.map((index) => 0.3 - getColumnOffset(index) ** 2);

  expect(getValueAtSpot(fitIlluminationSurface(photo, ring, values))).toBeCloseTo(0.3, 2);
});

it("ignores outliers in a tenth of the samples", () => {
  const values = ring.map((index, position) => getGradient(index) + (position % 10 === 0 ? 2 : 0));

  expect(getValueAtSpot(fitIlluminationSurface(photo, ring, values))).toBeCloseTo(0.3, 3);
});

it("subtracts the fitted surface from the whole plane", () => {
  const plane = {
    ...photo.spotDistance,
    data: photo.spotDistance.data.map((_, index) => getGradient(index)),
  };

  const { data } = subtractIlluminationSurface(
    plane,
    photo,
    fitIlluminationSurface(photo, ring, ring.map(getGradient)),
  );

  expect(Math.max(...data.map(Math.abs))).toBeLessThan(0.001);
});
