import { buildTracedPhoto, mapLevels, shadeRegion } from "@tests/builders/skinPhotos";

import { comparePhotos } from "../comparePhotos";

const baseline = buildTracedPhoto();
const retake = buildTracedPhoto({ noiseSeed: 2 });

it.each([
  ["another exposure and white balance", buildTracedPhoto({ exposure: 0.6, warmth: 0.8 })],
  ["a gradient of light", mapLevels(retake, (level, [x]) => level * (0.7 + 0.3 * x))],
  ["a shadow's edge across the spot", shadeRegion(retake, 0.75, ([x, y]) => x + 0.4 * y > 0.73)],
  [
    "a few glints",
    mapLevels(retake, (level, [x, y]) => (x % 0.05 < 0.008 && y % 0.05 < 0.008 ? 255 : level)),
  ],
])("measures no change of color under %s", (_, followUp) => {
  const comparison = comparePhotos(baseline, followUp);

  expect(comparison.colorDeltaE).toBeLessThan(2);
  expect(comparison).toMatchObject({
    isScaleVerified: true,
    hasLocalDarkening: false,
    hasLocalLightening: false,
  });
});

it("matches the light of photos that do not align", () => {
  const scene = { hasSkinFeatures: false };

  const comparison = comparePhotos(
    buildTracedPhoto(scene),
    buildTracedPhoto({ ...scene, exposure: 0.6, warmth: 0.8 }),
  );

  expect(comparison.alignment).toBeNull();
  expect(comparison.colorDeltaE).toBeLessThan(2);
});
