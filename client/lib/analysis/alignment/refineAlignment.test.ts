import { buildSkinTexture, getTrueAffine } from "@tests/builders/skinPhotos";

import { composeAffines } from "./affine";
import { refineAlignment } from "./refineAlignment";

it("removes an error of 3% in scale and shear", () => {
  const scene = { frameWidthMm: 18, rotationRadians: 0.5, noiseSeed: 2 };
  const expected = getTrueAffine(scene);
  const initial = composeAffines(expected, [1.03, 0.03, -0.02, 0, 0.97, 0.01]);

  const refined = refineAlignment(buildSkinTexture(), buildSkinTexture(scene), initial);

  expect(refined).toEqual(expected.map((coefficient) => expect.closeTo(coefficient, 2)));
});

it("keeps the initial transform when the photos share no skin", () => {
  const disjoint = [1, 0, 5, 0, 1, 0];

  expect(refineAlignment(buildSkinTexture(), buildSkinTexture(), disjoint)).toEqual(disjoint);
});
