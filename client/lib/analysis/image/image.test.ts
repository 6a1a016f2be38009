import { buildImage } from "@tests/builders/discImages";

import { applyBoxBlur, applyGaussianBlur } from "./blur";
import { findComponents } from "./components";
import { downsampleImage } from "./downsample";
import { convertLinearToLab, getMeanLab } from "./lab";
import { dilatePlane, erodePlane, getDistanceToMask, removeSpecks } from "./morphology";
import { addPlanes, createMask, createPlane, samplePlane } from "./plane";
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

  it("interpolates a plane between pixel centers", () => {
    expect(samplePlane(buildPlane(2, [0, 4, 8, 12]), 0.25, 0.5)).toBe(5);
  });

  it("interpolates colors and clamps them at the frame", () => {
    const image = buildImage(2, (x) => (x < 0.5 ? [0, 0, 0] : [100, 0, 0]));

    const [reds] = sampleColors(image, Float32Array.of(-1, 0.5, 2), Float32Array.of(-1, 0.5, 2));

    expect([...reds]).toEqual([0, 50, 100]);
  });
});

describe("morphology", () => {
  it("erodes and dilates over 3 × 3 pixels", () => {
    const dilated = dilatePlane(buildImpulse(7));

    expect(dilated.data.filter((value) => value === 1)).toHaveLength(9);
    expect(erodePlane(dilated)).toEqual(buildImpulse(7));
  });

  it.each([1, -1])("removes a speck of %d and keeps a 3 × 3 patch", (value) => {
    const speck = addPlanes(createPlane(9, 9), buildImpulse(9), value);
    const patch = addPlanes(createPlane(9, 9), dilatePlane(buildImpulse(9)), value);

    expect(removeSpecks(speck)).toEqual(createPlane(9, 9));
    expect(removeSpecks(patch)).toEqual(patch);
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
