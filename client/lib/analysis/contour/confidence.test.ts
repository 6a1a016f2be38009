import { clamp } from "es-toolkit";

import type { Point } from "@/types/geometry";
import { buildCircleContour, buildLobedContour } from "@tests/builders/discImages";

import { getConfidence, getFramingConfidence } from "./confidence";

const CIRCLE = buildCircleContour(0.15);
const CLEAR = { spotLevel: 1, noiseLevel: 0.1 };

describe("getConfidence", () => {
  it("is high for a convex contour far above the noise", () => {
    expect(getConfidence(CIRCLE, CLEAR)).toBeGreaterThan(0.95);
  });

  it("is under 0.5 when the spot is within the skin's noise", () => {
    expect(getConfidence(CIRCLE, { spotLevel: 1, noiseLevel: 1 })).toBeLessThan(0.5);
  });

  it("drops with solidity", () => {
    expect(getConfidence(buildLobedContour(0.15, 0.5), CLEAR)).toBeLessThan(0.7);
  });

  it("is under 0.5 when the frame cuts off half of the spot", () => {
    const clipped = buildCircleContour(0.15, [0, 0.5]).map(([x, y]): Point => [clamp(x, 0, 1), y]);

    expect(getConfidence(clipped, CLEAR)).toBeLessThan(0.5);
  });
});

describe("getFramingConfidence", () => {
  it("accepts a centered spot of 1% of the frame", () => {
    expect(getFramingConfidence(buildCircleContour(0.057))).toBeGreaterThan(0.8);
  });

  it("rejects the size of a freckle", () => {
    expect(getFramingConfidence(buildCircleContour(0.03))).toBeLessThan(0.5);
  });

  it("rejects a spot in a corner", () => {
    expect(getFramingConfidence(buildCircleContour(0.1, [0.2, 0.2]))).toBeLessThan(0.5);
  });
});
