import { buildTracedPhoto, shadeRegion } from "@tests/builders/skinPhotos";

import { getPointDistance } from "@/lib/geometry/points";

import { comparePhotos } from "../comparePhotos";

describe.each(["light", "deep"])("on %s skin", (tone) => {
  const baseline = buildTracedPhoto({ tone });
  const retake = buildTracedPhoto({ tone, noiseSeed: 2 });

  function hasLocalDarkening(followUp) {
    return comparePhotos(baseline, followUp).hasLocalDarkening;
  }

  it("detects a dark patch in a rotated retake", () => {
    const followUp = buildTracedPhoto({ tone, darkPatch: 1, rotationRadians: 1, noiseSeed: 2 });

    expect(hasLocalDarkening(followUp)).toBe(true);
  });

  it("detects a patch over most of the spot", () => {
    const followUp = shadeRegion(
      retake,
      0.65,
      (point) => getPointDistance(point, [0.5, 0.5]) < 0.11,
    );

    expect(hasLocalDarkening(followUp)).toBe(true);
  });

  it("ignores dimmer light from another distance", () => {
    const followUp = buildTracedPhoto({ tone, exposure: 0.6, frameWidthMm: 16, noiseSeed: 2 });

    expect(hasLocalDarkening(followUp)).toBe(false);
  });

  it("ignores a new hair across the spot", () => {
    expect(hasLocalDarkening(shadeRegion(retake, 0.2, ([x]) => Math.abs(x - 0.5) < 0.006))).toBe(
      false,
    );
  });
});
