import { buildSkinTexture, getTrueAffine } from "@tests/builders/skinPhotos";

import { createSearch } from "./searchAlignment";

const IDENTITY = [1, 0, 0, 0, 1, 0];

it("takes the rotation and the scale from the skin, whatever the spot's size", () => {
  const scene = { frameWidthMm: 26, rotationRadians: 2, areaGrowthPct: 69 };

  const { affine } = createSearch(buildSkinTexture(), buildSkinTexture(scene))(IDENTITY);

  expect(affine).toEqual(getTrueAffine(scene).map((value) => expect.closeTo(value, 1)));
});

it("finds only a chance peak on different skin", () => {
  expect(
    createSearch(buildSkinTexture(), buildSkinTexture({ seed: 2 }))(IDENTITY).zScore,
  ).toBeLessThan(6);
});
