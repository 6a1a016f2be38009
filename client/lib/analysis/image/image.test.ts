import fc from "fast-check";

import { buildImage } from "@tests/builders/discImages";

import { applyBoxBlur, applyGaussianBlur } from "./blur";
import { findComponents } from "./components";
import { downsampleImage, downsamplePlane } from "./downsample";
import { convertLinearToLab, getMeanLab } from "./lab";
import { convertToLuma } from "./luma";
import { closePlane, erodePlane, getDistanceToMask } from "./morphology";
import { createMask, createPlane, samplePlane } from "./plane";
import { buildPyramid, selectLevel } from "./pyramid";
import { sampleColors } from "./sampleColors";
import { getPercentile } from "./statistics";

function buildPlane(width: number, values: number[]) {
  return { width, height: values.length / width, data: Float32Array.from(values) };
}

function buildImpulse(size: number) {
  const plane = createPlane(size, size);
  plane.data[(size * size - 1) / 2] = 1;
  return plane;
}

describe("color", () => {
  it("converts linear red to its published CIELAB value", () => {
    expect(convertLinearToLab(1, 0, 0)).toEqual([
      expect.closeTo(53.24, 1),
      expect.closeTo(80.09, 1),
      expect.closeTo(67.2, 1),
    ]);
  });

  it("averages only the masked pixels", () => {
    const image = buildImage(2, (x) => (x < 0.5 ? [255, 255, 255] : [0, 0, 0]));
    const mask = { width: 2, height: 2, data: Uint8Array.of(1, 0, 1, 0) };

    expect(getMeanLab(image, mask)[0]).toBeCloseTo(100);
  });

  it("keeps a gray level as its luma", () => {
    expect(convertToLuma(buildImage(1, () => [60, 60, 60])).data[0]).toBe(60);
  });
});

describe("blur", () => {
  it("spreads an impulse evenly over the box", () => {
    const { data } = applyBoxBlur(buildImpulse(5), 1);

    expect([data[0], data[6], data[12]]).toEqual([0, expect.closeTo(1 / 9), expect.closeTo(1 / 9)]);
  });

  it.each([0.7, 1.5, 4])("has the variance of a Gaussian with sigma=%d", (sigma) => {
    const { data } = applyGaussianBlur(buildImpulse(41), sigma);

    const variance = data.reduce((sum, value, index) => sum + value * ((index % 41) - 20) ** 2, 0);

    expect(variance).toBeCloseTo(sigma ** 2, 3);
  });
});

describe("resampling", () => {
  it("averages the pixels of each bin of an image", () => {
    const image = buildImage(2, (x) => (x < 0.5 ? [0, 10, 20] : [100, 30, 20]));

    expect([...downsampleImage(image, 1).data]).toEqual([50, 20, 20, 255]);
  });

  it("averages the pixels of each bin of a plane", () => {
    expect([...downsamplePlane(buildPlane(2, [1, 2, 3, 6]), 1).data]).toEqual([3]);
  });

  it("interpolates a plane between pixel centers", () => {
    expect(samplePlane(buildPlane(2, [0, 4, 8, 12]), 0.25, 0.5)).toBe(5);
  });

  it("interpolates colors and clamps them at the frame", () => {
    const image = buildImage(2, (x) => (x < 0.5 ? [0, 0, 0] : [100, 0, 0]));

    const [reds] = sampleColors(image, Float32Array.of(-1, 0.5, 2), Float32Array.of(-1, 0.5, 2));

    expect([...reds]).toEqual([0, 50, 100]);
  });

  it("selects the finest pyramid level with large enough pixels", () => {
    const pyramid = buildPyramid(buildImage(256, () => [0, 0, 0]));

    expect([0, 1 / 200, 1].map((size) => selectLevel(pyramid, size).width)).toEqual([256, 128, 64]);
  });
});

describe("morphology", () => {
  it("erodes to the minimum of each window", () => {
    const row = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 1, maxLength: 20 });
    fc.assert(
      fc.property(row, fc.nat(4), (values, radius) => {
        const expected = values.map((_, x) =>
          Math.min(...values.slice(Math.max(0, x - radius), x + radius + 1)),
        );

        expect([...erodePlane(buildPlane(values.length, values), radius).data]).toEqual(expected);
      }),
      { seed: 1 },
    );
  });

  it("closes only the dark detail that is narrower than the window", () => {
    const plane = buildPlane(9, [5, 5, 1, 5, 1, 1, 1, 5, 5]);

    expect([...closePlane(plane, 1).data]).toEqual([5, 5, 5, 5, 1, 1, 1, 5, 5]);
  });

  it("measures straight and diagonal distances to a mask", () => {
    const mask = createMask(5, 5);
    mask.data[12] = 1;

    const { data } = getDistanceToMask(mask);

    expect([data[12], data[2], data[0]]).toEqual([0, 2, expect.closeTo(2 * Math.SQRT2)]);
  });

  it("does not connect components diagonally or across rows", () => {
    const mask = { width: 3, height: 2, data: Uint8Array.of(0, 1, 1, 1, 0, 0) };

    expect(findComponents(mask)).toEqual([[1, 2], [3]]);
  });
});

it("sorts numerically for a percentile", () => {
  expect(getPercentile([10, 2, 30, 4, 5], 0.75)).toBe(10);
});
