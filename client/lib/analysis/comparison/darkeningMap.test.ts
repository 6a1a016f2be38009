import { buildRegisteredPair, buildTracedPhoto, shadeRegion } from "@tests/builders/skinPhotos";

import { getPointDistance } from "@/lib/geometry/points";

import { getPercentile } from "../image/statistics";
import { getDarkeningMap } from "./darkeningMap";

function getMap(followUp) {
  return getDarkeningMap(buildRegisteredPair(buildTracedPhoto(), followUp));
}

it("shows no darkening under dimmer light", () => {
  const { darkening } = getMap(buildTracedPhoto({ exposure: 0.5, noiseSeed: 2 }));

  expect(getPercentile(darkening.data, 0.99)).toBeLessThan(0.02);
});

it("measures a darkened area in log luminance", () => {
  // Levels times 0.8 are 0.61 of the luminance, or 0.48 less in log units above the black level.
  const followUp = shadeRegion(
    buildTracedPhoto(),
    0.8,
    (point) => getPointDistance(point, [0.85, 0.85]) < 0.08,
  );

  const { width, data } = getMap(followUp).darkening;

  expect(data[Math.floor(0.85 * width) * (width + 1)]).toBeCloseTo(0.45, 1);
});
