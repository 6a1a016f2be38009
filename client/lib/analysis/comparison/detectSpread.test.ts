import { buildTracedPhoto, shadeRegion } from "@tests/builders/skinPhotos";

import { getPointDistance } from "@/lib/geometry/points";

import { comparePhotos } from "../comparePhotos";

const PALE_FACTOR = 0.87;

describe.each(["light", "deep"])("on %s skin", (tone) => {
  const baseline = buildTracedPhoto({ tone });
  const retake = buildTracedPhoto({ tone, noiseSeed: 2 });

  function hasSpread(followUp) {
    return comparePhotos(baseline, followUp).hasSpread;
  }

  function addPaleDisc(center, radius) {
    return shadeRegion(retake, PALE_FACTOR, (point) => getPointDistance(point, center) < radius);
  }

  it("detects a pale lobe on one side", () => {
    expect(hasSpread(addPaleDisc([0.66, 0.5], 0.08))).toBe(true);
  });

  it("detects a pale rim around the whole spot", () => {
    expect(hasSpread(addPaleDisc([0.5, 0.5], 0.21))).toBe(true);
  });

  it("ignores a mark that is far from the spot", () => {
    expect(hasSpread(addPaleDisc([0.85, 0.85], 0.08))).toBe(false);
  });

  it("ignores a mark under 10% of the spot's area", () => {
    expect(hasSpread(addPaleDisc([0.7, 0.5], 0.025))).toBe(false);
  });

  it("ignores a new hair beside the spot", () => {
    expect(hasSpread(shadeRegion(retake, 0.2, ([x]) => Math.abs(x - 0.68) < 0.006))).toBe(false);
  });

  it("ignores a coin beside the spot", () => {
    const coin = { metal: "copper", diameterMm: 16, centerMm: [12, 0] };

    expect(hasSpread(buildTracedPhoto({ tone, coin, noiseSeed: 2 }))).toBe(false);
  });
});
