import { buildTracedPhoto, mapLevels } from "@tests/builders/skinPhotos";

import { getPointDistance } from "@/lib/geometry/points";

import { comparePhotos } from "../comparePhotos";

describe.each(["light", "deep"])("on %s skin", (tone) => {
  const baseline = buildTracedPhoto({ tone });
  const retake = buildTracedPhoto({ tone, noiseSeed: 2 });
  const skinLevels = retake.image.data.slice(4 * (128 * 256 + 50));

  function hasLightening(radius, lostShare) {
    const followUp = mapLevels(retake, (level, point, channel) =>
      getPointDistance(point, [0.5, 0.5]) < radius
        ? level + lostShare * (skinLevels[channel] - level)
        : level,
    );
    return comparePhotos(baseline, followUp).hasLocalLightening;
  }

  it("detects a fifth of the spot losing most of its pigment", () => {
    expect(hasLightening(0.06, 0.6)).toBe(true);
  });

  it("ignores a highlight on 3% of the spot", () => {
    expect(hasLightening(0.023, 1)).toBe(false);
  });

  it("leaves a slightly paler spot to the color difference", () => {
    expect(hasLightening(1, 0.15)).toBe(false);
  });
});
