import { getGroundTruth, renderSkin, type SkinScene } from "@dev/syntheticSkin";
import { buildCircleContour, buildDiscImage, buildImage } from "@tests/builders/discImages";
import { round } from "es-toolkit";
import fc from "fast-check";

import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { getLongestDiameter } from "@/lib/geometry/polygon";
import { type ContourCorrection, measurementSchema } from "@/types/analysis";

import { measurePhoto } from "./measurePhoto";

const NO_OPTIONS = { correction: null, coin: null };
const RETAKE: Partial<SkinScene> = {
  rotationRadians: 1,
  offset: [0.05, -0.04],
  warmth: 0.6,
  exposure: 0.7,
  noiseSeed: 2,
};

function measureScene(scene: Partial<SkinScene>, correction: ContourCorrection | null = null) {
  return measurePhoto(renderSkin(scene, 256), { correction, coin: getGroundTruth(scene).coin });
}

function getRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

describe("a flat disc", () => {
  const measurement = measurePhoto(
    buildDiscImage([{ center: [0.56, 0.58], radius: 0.2, color: [119, 119, 119] }]),
    NO_OPTIONS,
  );

  it("has its area", () => {
    expect(getRelativeError(measurement.areaRatio, Math.PI * 0.2 ** 2)).toBeLessThan(0.04);
  });

  it("has its offset in frame widths", () => {
    expect(measurement.centerOffset).toBeCloseTo(0.1, 2);
  });

  it("has its color", () => {
    expect(measurement.meanLab).toEqual([50, 0, 0].map((value) => expect.closeTo(value, -0.5)));
  });

  it("has an irregularity within 0.02 of 1", () => {
    expect(Math.abs(measurement.irregularity - 1)).toBeLessThan(0.02);
  });
});

describe.each(["light", "deep"] as const)("on %s skin", (tone) => {
  it.each([2.5, 6, 12, 17])(
    "measures a spot of %d mm in a 20 mm frame within 3%%",
    (spotDiameterMm) => {
      const { contour, contourConfidence } = measureScene({ tone, spotDiameterMm });

      expect(getRelativeError(20 * getLongestDiameter(contour), spotDiameterMm)).toBeLessThan(0.03);
      expect(contourConfidence).toBeGreaterThan(MIN_CONTOUR_CONFIDENCE);
    },
  );

  it.each([0, 30, 150])("tracks areaGrowthPct=%d across a retake", (areaGrowthPct) => {
    const ratio =
      measureScene({ tone, ...RETAKE, areaGrowthPct }).areaRatio / measureScene({ tone }).areaRatio;

    expect(getRelativeError(ratio, 1 + areaGrowthPct / 100)).toBeLessThan(0.03);
  });

  it("keeps the irregularity across a retake", () => {
    const scene = { tone, borderIrregularity: 0.8 };

    expect(
      Math.abs(
        measureScene({ ...scene, ...RETAKE }).irregularity - measureScene(scene).irregularity,
      ),
    ).toBeLessThan(0.02);
  });

  it.each([1, 2, 3])(
    "raises the irregularity by over 0.1 when the ellipse of seed %d gets notched",
    (seed) => {
      const before = measureScene({ tone, seed, borderIrregularity: 0 });

      const after = measureScene({ tone, seed, ...RETAKE, borderIrregularity: 1 });

      expect(after.irregularity - before.irregularity).toBeGreaterThan(0.1);
    },
  );

  it("is not confident on freckled skin without a spot", () => {
    expect(measureScene({ tone, hasSpot: false }).contourConfidence).toBeLessThan(
      MIN_CONTOUR_CONFIDENCE,
    );
  });
});

it("never takes the coin for the spot", () => {
  const coin = { center: [0.5, 0.5] as [number, number], radius: 0.2 };
  const image = buildDiscImage([coin, { center: [0.8, 0.5], radius: 0.06 }]);

  expect(measurePhoto(image, { correction: null, coin }).centerOffset).toBeCloseTo(0.3, 2);
});

describe("corrections", () => {
  it("selects a tapped small spot beside a larger one", () => {
    const scene: Partial<SkinScene> = {
      spotDiameterMm: 9,
      neighborSpot: { centerMm: [6, 0], diameterMm: 2 },
    };

    const { contour, seedPoint } = measureScene(scene, { kind: "tap", seedPoint: [0.79, 0.51] });

    expect(getRelativeError(20 * getLongestDiameter(contour), 2)).toBeLessThan(0.05);
    expect(seedPoint).toEqual([0.79, 0.51]);
  });

  it("is confident of a tapped spot in a corner", () => {
    const image = buildDiscImage([{ center: [0.1, 0.1], radius: 0.03 }]);

    const measurement = measurePhoto(image, {
      correction: { kind: "tap", seedPoint: [0.1, 0.1] },
      coin: null,
    });

    expect(measurement.contourConfidence).toBeGreaterThan(MIN_CONTOUR_CONFIDENCE);
  });

  describe("on a dark core in a pale patch", () => {
    const seedPoint: [number, number] = [0.5, 0.5];
    const image = buildDiscImage([
      { center: seedPoint, radius: 0.2, color: [205, 158, 135] },
      { center: seedPoint, radius: 0.11, color: [40, 25, 20] },
    ]);

    function measureTap(candidateIndex: number) {
      return measurePhoto(image, {
        correction: { kind: "tap", seedPoint, candidateIndex },
        coin: null,
      });
    }

    it("has no contour when no candidate is left", () => {
      expect(measureTap(5)).toMatchObject({ contour: [], contourConfidence: 0 });
    });

    it("finds the stored candidate again", () => {
      const stored = measureTap(0);
      const correction = { kind: "storedTap", seedPoint, contour: stored.contour } as const;

      expect(measurePhoto(image, { correction, coin: null })).toEqual(stored);
    });
  });

  it("measures a trace as drawn", () => {
    expect(measureScene({}, { kind: "trace", contour: buildCircleContour(0.3) })).toMatchObject({
      isTraced: true,
      contourConfidence: 1,
      areaRatio: expect.closeTo(Math.PI * 0.3 ** 2, 2),
    });
  });

  it("keeps the area when a stored trace is remeasured", () => {
    const stored = measureScene({}, { kind: "trace", contour: getGroundTruth({}).contour });

    const remeasured = measureScene({}, { kind: "trace", contour: stored.contour });

    expect(getRelativeError(remeasured.areaRatio, stored.areaRatio)).toBeLessThan(0.005);
  });

  it("does not pass a trace without area through the confidence gate", () => {
    expect(measureScene({}, { kind: "trace", contour: [[0.5, 0.5]] })).toMatchObject({
      contour: [],
      isTraced: false,
      contourConfidence: 0,
    });
  });
});

it.each([0, 128, 255])("finds no spot in a flat image of level %d", (level) => {
  expect(
    measurePhoto(
      buildImage(256, () => [level, level, level]),
      NO_OPTIONS,
    ),
  ).toMatchObject({
    contour: [],
    areaRatio: 0,
    contourConfidence: 0,
    luminance: level,
  });
});

it("returns a valid, compact measurement for any image, correction and coin", () => {
  const coordinate = fc.double({ min: -0.2, max: 1.2, noNaN: true });
  const point = fc.tuple(coordinate, coordinate);
  const image = fc
    .tuple(
      fc.constantFrom(1, 7, 64, 100),
      fc.constantFrom(1, 3, 8, 100),
      fc.uint8Array({ minLength: 3, maxLength: 200, size: "max" }),
    )
    .map(([sizePx, blockCount, bytes]) =>
      buildImage(sizePx, (x, y) => {
        const block = Math.floor(y * blockCount) * blockCount + Math.floor(x * blockCount);
        return [0, 1, 2].map((channel) => bytes[(3 * block + channel) % bytes.length]);
      }),
    );
  const options = fc.record({
    correction: fc.oneof(
      fc.constant(null),
      fc.record({
        kind: fc.constant("tap" as const),
        seedPoint: point,
        candidateIndex: fc.option(fc.nat(2), { nil: undefined, freq: 2 }),
      }),
      fc.record({ kind: fc.constant("trace" as const), contour: fc.array(point) }),
    ),
    coin: fc.option(
      fc.record({ center: point, radius: fc.double({ min: 0.01, max: 1, noNaN: true }) }),
      { freq: 2 },
    ),
  });
  fc.assert(
    fc.property(image, options, (input, measureOptions) => {
      const { contour } = measurementSchema.parse(measurePhoto(input, measureOptions));

      expect(contour.length).toBeLessThanOrEqual(96);
      expect(
        contour.flat().filter((value) => value < 0 || value > 1 || value !== round(value, 4)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
