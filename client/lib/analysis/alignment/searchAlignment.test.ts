import { buildSkinTexture, getTrueAffine } from "@tests/builders/skinPhotos";

import { searchAlignment } from "./searchAlignment";

const SCENE = { frameWidthMm: 24, rotationRadians: 2, offset: [0.05, -0.03], noiseSeed: 2 };
const EXPECTED = getTrueAffine(SCENE).map((coefficient) => expect.closeTo(coefficient, 1));

it("finds the scale, rotation and offset", () => {
  expect(searchAlignment(buildSkinTexture(), buildSkinTexture(SCENE))).toEqual(EXPECTED);
});

it("finds them when the centroid has moved by 8% of the frame", () => {
  const followUp = { ...buildSkinTexture(SCENE), spotCenter: [0.55, 0.55] };

  expect(searchAlignment(buildSkinTexture(), followUp)).toEqual(EXPECTED);
});

it("returns null for different skin", () => {
  expect(searchAlignment(buildSkinTexture(), buildSkinTexture({ seed: 2 }))).toBeNull();
});
