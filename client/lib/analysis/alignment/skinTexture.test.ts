import { buildSkinTexture } from "@tests/builders/skinPhotos";

import { countMaskPixels } from "../image/plane";
import { getDotProduct } from "../math/leastSquares";

/** The mean product of two textures over the skin: about 1 when they are equal. */
function getCovariance(first, second) {
  return getDotProduct(first.detail.data, second.detail.data) / countMaskPixels(first.skinMask);
}

it("is the same under another exposure and white balance", () => {
  const normalizedLab = buildSkinTexture({ exposure: 0.6, warmth: 0.8, noiseSeed: 2 });

  expect(getCovariance(buildSkinTexture(), normalizedLab)).toBeGreaterThan(0.85);
});

it("is unrelated on different skin", () => {
  const covariance = getCovariance(buildSkinTexture(), buildSkinTexture({ seed: 2 }));

  expect(Math.abs(covariance)).toBeLessThan(0.15);
});

it.each(["light", "deep"])("holds no sensor noise of featureless %s skin", (tone) => {
  const texture = buildSkinTexture({ tone, hasSkinFeatures: false });

  expect(getCovariance(texture, texture)).toBeLessThan(0.05);
});

it("is zero on the spot", () => {
  const { data, width } = buildSkinTexture().detail;

  expect(data[(width * (width + 1)) / 2]).toBe(0);
});
