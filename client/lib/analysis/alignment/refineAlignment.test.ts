import { buildSkinTexture, getTrueAffine } from "@tests/builders/skinPhotos";

import { composeAffines } from "./affine";
import { createRefiner } from "./refineAlignment";
import { getSharedSkin } from "./template";

it("removes an error of one texture pixel", () => {
  const scene = { frameWidthMm: 22, rotationRadians: 0.5, noiseSeed: 2 };
  const followUp = buildSkinTexture(scene);
  const expected = getTrueAffine(scene);
  const skin = getSharedSkin(buildSkinTexture(), followUp, expected, 2000);

  const { affine } = createRefiner(skin, followUp.detail)(
    composeAffines(expected, [1.02, 0, 0, 0, 1, -0.01]),
    10,
  );

  expect(affine).toEqual(expected.map((value) => expect.closeTo(value, 2)));
});
