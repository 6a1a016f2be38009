import { buildSkinTexture } from "@tests/builders/skinPhotos";

import { getSharedSkin, sampleFollowUp } from "./sharedSkin";

const IDENTITY = [1, 0, 0, 0, 1, 0];
const texture = buildSkinTexture();

it("omits the skin that lies outside the follow-up's frame", () => {
  const skin = getSharedSkin(texture, texture, [1, 0, 0.25, 0, 1, 0]);

  expect(Math.max(...skin.x)).toBeCloseTo(0.75, 1);
});

it("samples the same detail under the identity", () => {
  const skin = getSharedSkin(texture, texture, IDENTITY);

  expect(sampleFollowUp(skin, texture, IDENTITY)).toEqual(skin.detail);
});
