import { mean, range } from "es-toolkit";
import fc from "fast-check";

import { getPerimeter, getPolygonArea } from "@/lib/geometry/polygon";

import { getGroundTruth, renderSkin, SKIN_TONES } from ".";
import { decodeSrgb } from "./srgb";

const SIZE_PX = 128;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };

function getGreen({ width, data }, x, y) {
  return data[4 * (y * width + x) + 1];
}

function getChannel({ data }, channel) {
  return [...data].filter((_, index) => index % 4 === channel);
}

function getMeanLuminance(image) {
  const [red, green, blue] = [0, 1, 2].map((channel) => mean(getChannel(image, channel)));
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** The fraction of the frame where the spot darkens the skin by at least a fifth. */
function measureSpotArea(scene) {
  const skin = getChannel(renderSkin({ ...scene, hasSpot: false }, SIZE_PX), 1);
  const spot = getChannel(renderSkin(scene, SIZE_PX), 1);
  return spot.filter((level, index) => level < 0.8 * skin[index]).length / spot.length;
}

/** Correlates the centers of two images; `mapPixel` gives the second image's pixel. */
function correlateSkin(first, second, mapPixel) {
  const pixels = range(40, 88).flatMap((y) => range(40, 88).map((x) => [x, y]));
  const [firstValues, secondValues] = [
    pixels.map((pixel) => getGreen(first, ...pixel)),
    pixels.map((pixel) => getGreen(second, ...mapPixel(pixel))),
  ].map((values) => {
    const average = mean(values);
    return values.map((value) => value - average);
  });
  const product = firstValues.reduce((sum, value, index) => sum + value * secondValues[index], 0);
  return product / (Math.hypot(...firstValues) * Math.hypot(...secondValues));
}

describe("renderSkin", () => {
  it("gives equal pixels for equal scenes", () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        expect(renderSkin({ seed }, 32)).toEqual(renderSkin({ seed }, 32));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("changes only the sensor noise with noiseSeed", () => {
    const first = renderSkin({ noiseSeed: 1 }, SIZE_PX).data;
    const second = renderSkin({ noiseSeed: 2 }, SIZE_PX).data;

    const differences = first.map((level, index) => Math.abs(level - second[index]));

    expect(mean([...differences])).toBeGreaterThan(0.5);
    expect(differences.every((difference) => difference <= 8)).toBe(true);
  });

  it.each(SKIN_TONES)("exposes %s skin between luminance 80 and 185", (tone) => {
    for (const seed of [1, 2, 3, 4]) {
      const luminance = getMeanLuminance(renderSkin({ tone, seed }, 64));

      expect(luminance).toBeGreaterThan(80);
      expect(luminance).toBeLessThan(185);
    }
  });

  it.each([1, 2, 3])("draws the ground truth's area for seed %i", (seed) => {
    expect(measureSpotArea({ seed }) / getGroundTruth({ seed }).areaRatio).toBeCloseTo(1, 1);
  });

  it("multiplies the spot's area by 1.3 for areaGrowthPct 30", () => {
    expect(measureSpotArea({ areaGrowthPct: 30 }) / measureSpotArea({})).toBeCloseTo(1.3, 1);
  });

  it.each([{ areaGrowthPct: 50 }, { darkening: 1 }, { darkPatch: 1 }, { borderIrregularity: 1 }])(
    "leaves the surrounding skin unchanged for %j",
    (change) => {
      const topRowsByteCount = 4 * SIZE_PX * 24;
      const before = renderSkin({}, SIZE_PX).data;
      const after = renderSkin(change, SIZE_PX).data;

      expect(after).not.toEqual(before);
      expect(after.slice(0, topRowsByteCount)).toEqual(before.slice(0, topRowsByteCount));
    },
  );

  it("applies exposure as a gain in linear light", () => {
    const [full, half] = [1, 0.5].map((exposure) =>
      mean(getChannel(renderSkin({ exposure }, SIZE_PX), 1).map(decodeSrgb)),
    );

    expect(half / full).toBeCloseTo(0.5, 2);
  });

  it("keeps the spot's area under another exposure and warmth", () => {
    expect(measureSpotArea({ exposure: 0.6, warmth: 0.8 }) / measureSpotArea({})).toBeCloseTo(1, 1);
  });

  it("quarters the spot's share of the frame at twice the distance", () => {
    expect(measureSpotArea({ frameWidthMm: 40 }) / measureSpotArea({})).toBeCloseTo(0.25, 1);
  });

  it.each([
    ["distance", { frameWidthMm: 10 }, (pixel) => pixel.map((value) => 2 * value - 63)],
    ["offset", { offset: [0.125, 0] }, ([x, y]) => [x + 16, y]],
    ["rotation", { rotationRadians: Math.PI / 2 }, ([x, y]) => [SIZE_PX - 1 - y, x]],
  ])("moves the skin's features with the camera's %s", (_, camera, mapPixel) => {
    const baseline = renderSkin({ hasSpot: false }, SIZE_PX);
    const followUp = renderSkin({ hasSpot: false, noiseSeed: 2, ...camera }, SIZE_PX);

    const aligned = correlateSkin(baseline, followUp, mapPixel);
    const unaligned = correlateSkin(baseline, followUp, (pixel) => pixel);

    // The camera's shading is common to both images, so `unaligned` is not 0.
    expect(aligned - unaligned).toBeGreaterThan(0.3);
  });

  it("draws the neighbor spot at centerMm", () => {
    const neighborSpot = { centerMm: [5, -5], diameterMm: 3 };

    const level = getGreen(renderSkin({ neighborSpot }, SIZE_PX), 96, 32);

    expect(level).toBeLessThan(0.7 * getGreen(renderSkin({}, SIZE_PX), 96, 32));
  });

  it("keeps the mean luminance under blur", () => {
    const blurred = renderSkin({ blur: 0.015 }, SIZE_PX);
    const sharp = renderSkin({}, SIZE_PX);

    expect(blurred).not.toEqual(sharp);
    expect(getMeanLuminance(blurred) / getMeanLuminance(sharp)).toBeCloseTo(1, 1);
  });
});

describe("getGroundTruth", () => {
  it("gives spotDiameterMm as the longest diameter", () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 2, max: 15 }), (seed, spotDiameterMm) => {
        expect(getGroundTruth({ seed, spotDiameterMm }).longestDiameterMm).toBeCloseTo(
          spotDiameterMm,
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("grows the contour's area by exactly areaGrowthPct", () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: -50, max: 200 }), (seed, areaGrowthPct) => {
        const before = getPolygonArea(getGroundTruth({ seed }).contour);
        const after = getPolygonArea(getGroundTruth({ seed, areaGrowthPct }).contour);

        expect(after / before).toBeCloseTo(1 + areaGrowthPct / 100, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("lengthens the contour at a constant area with borderIrregularity", () => {
    const smooth = getGroundTruth({ borderIrregularity: 0 }).contour;
    const notched = getGroundTruth({ borderIrregularity: 1 }).contour;

    expect(getPerimeter(notched) / getPerimeter(smooth)).toBeGreaterThan(1.2);
    expect(getPolygonArea(notched) / getPolygonArea(smooth)).toBeCloseTo(1, 2);
  });

  it("gives an empty contour without a spot", () => {
    expect(getGroundTruth({ hasSpot: false })).toMatchObject({ contour: [], areaRatio: 0 });
  });
});
