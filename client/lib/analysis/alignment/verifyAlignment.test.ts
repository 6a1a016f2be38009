import { buildSkinTexture } from "@tests/builders/skinPhotos";

import { verifyAlignment } from "./verifyAlignment";
import { warpMask, warpPlane } from "./warp";

const IDENTITY = [1, 0, 0, 0, 1, 0];
const baseline = buildSkinTexture();

it("accepts the true transform", () => {
  expect(verifyAlignment(baseline, buildSkinTexture({ noiseSeed: 2 }), IDENTITY)).toBe(true);
});

it("rejects a transform that is off by 5% of the frame", () => {
  expect(verifyAlignment(baseline, baseline, [1, 0, 0.05, 0, 1, 0])).toBe(false);
});

it("rejects a match that only the skin next to the spot supports", () => {
  const { width, data } = buildSkinTexture({ seed: 2 }).detail;
  const mixed = data.map((value, index) => {
    const distance = Math.hypot((index % width) / width - 0.5, index / width / width - 0.5);
    return distance < 0.35 ? baseline.detail.data[index] : value;
  });
  const followUp = { ...baseline, detail: { ...baseline.detail, data: mixed } };

  expect(verifyAlignment(baseline, followUp, IDENTITY)).toBe(false);
});

it("rejects foreshortening to half of the width", () => {
  const inverse = [2, 0, -0.5, 0, 1, 0];
  const followUp = {
    ...baseline,
    detail: warpPlane(baseline.detail, inverse),
    skinMask: warpMask(baseline.skinMask, inverse),
  };

  expect(verifyAlignment(baseline, followUp, [0.5, 0, 0.25, 0, 1, 0])).toBe(false);
});
