import { getGroundTruth, renderSkin } from "@dev/syntheticSkin";
import { buildTracedPhoto } from "@tests/builders/skinPhotos";
import fc from "fast-check";

import { comparisonSchema } from "@/types/analysis";

import { transformPoint } from "./alignment/transform";
import { comparePhotos } from "./comparePhotos";
import { getDeltaE } from "./image/lab";

const baseline = buildTracedPhoto();

function addRuler(photo, frameWidthMm) {
  return { ...photo, sizeReference: { frameWidthMm, coin: null } };
}

it("finds no change between a photo and itself", () => {
  expect(comparePhotos(baseline, baseline)).toMatchObject({
    relativeAreaPct: expect.closeTo(0, 1),
    colorDeltaE: expect.closeTo(0, 1),
    comparability: expect.closeTo(1, 2),
    hasLocalDarkening: false,
    hasSpread: false,
  });
});

it("returns an alignment from the follow-up to the baseline", () => {
  const scene = { frameWidthMm: 16, rotationRadians: 1, offset: [0.05, 0] };

  const { alignment } = comparePhotos(baseline, buildTracedPhoto(scene));

  expect(transformPoint(alignment, getGroundTruth(scene).contour[0])).toEqual(
    getGroundTruth({}).contour[0].map((value) => expect.closeTo(value, 2)),
  );
});

it("reports the skin's area scale as framingRatio", () => {
  const followUp = buildTracedPhoto({ frameWidthMm: 25, areaGrowthPct: 50 });

  expect(comparePhotos(baseline, followUp).framingRatio).toBeCloseTo(0.64, 1);
});

it("prefers alignment to the size references", () => {
  const { relativeAreaPct } = comparePhotos(addRuler(baseline, 20), addRuler(baseline, 30));

  expect(relativeAreaPct).toBeCloseTo(0, 1);
});

describe("on featureless skin", () => {
  const near = buildTracedPhoto({ hasSkinFeatures: false });
  const far = buildTracedPhoto({ hasSkinFeatures: false, frameWidthMm: 30, areaGrowthPct: 125 });

  it("takes the scale from a size reference in both photos", () => {
    expect(comparePhotos(addRuler(near, 20), addRuler(far, 30))).toMatchObject({
      relativeAreaPct: expect.closeTo(125, 0),
      isScaleVerified: true,
      alignment: null,
    });
  });

  it("leaves the scale unverified with a size reference in one photo", () => {
    expect(comparePhotos(near, addRuler(far, 30))).toMatchObject({
      relativeAreaPct: expect.closeTo(0, 0),
      isScaleVerified: false,
    });
  });
});

it("applies the plain formulas when an image is missing", () => {
  const followUp = addRuler(buildTracedPhoto({ frameWidthMm: 16, warmth: 1 }), 16);
  const plainDeltaE = getDeltaE(baseline.measurement.meanLab, followUp.measurement.meanLab);

  expect(comparePhotos({ ...addRuler(baseline, 20), image: null }, followUp)).toMatchObject({
    relativeAreaPct: expect.closeTo(56.25, 0),
    colorDeltaE: expect.closeTo(plainDeltaE, 2),
    isScaleVerified: false,
  });
});

it("has no deltas when a photo has no contour", () => {
  const measurement = { ...baseline.measurement, contour: [], areaRatio: 0 };

  expect(comparePhotos(baseline, { ...baseline, measurement })).toMatchObject({
    relativeAreaPct: null,
    colorDeltaE: null,
  });
});

it("satisfies comparisonSchema for any input", () => {
  const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const coordinate = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);
  const point = fc.tuple(coordinate, coordinate);
  const flatImages = [0, 255].map((level) => ({
    ...baseline.image,
    data: baseline.image.data.map(() => level),
  }));
  const measurement = fc.record({
    contour: fc.oneof(fc.constant(baseline.measurement.contour), fc.array(point, { maxLength: 6 })),
    areaRatio: generateNumber(0, 1),
    luminance: generateNumber(0, 255),
    sharpness: generateNumber(0, 1),
    centerOffset: generateNumber(0, 1),
    meanLab: fc.tuple(generateNumber(0, 100), generateNumber(-128, 128), generateNumber(-128, 128)),
  });
  const coin = fc.record({ center: point, radius: generateNumber(Number.MIN_VALUE, 2) });
  const input = fc.record({
    image: fc.oneof(
      fc.constant(baseline.image),
      fc.constantFrom(null, ...flatImages, renderSkin({}, 1), renderSkin({}, 200, 130)),
    ),
    measurement,
    sizeReference: fc.option(
      fc.record({
        frameWidthMm: generateNumber(Number.MIN_VALUE, 1e300),
        coin: fc.option(coin, { freq: 2 }),
      }),
    ),
  });

  fc.assert(
    fc.property(input, input, (first, second) => {
      expect(comparisonSchema.safeParse(comparePhotos(first, second)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 60 },
  );
});
