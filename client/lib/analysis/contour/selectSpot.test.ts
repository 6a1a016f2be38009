import type { Point } from "@/types/geometry";
import { buildCircleContour, buildLobedContour } from "@tests/builders/discImages";

import { getSuspectedCoin, isSpotBesideCoin } from "./coinHeuristic";
import type { Blob } from "./findBlobs";
import { selectCentralSpot, selectStartBlobs, selectTappedSpot } from "./selectSpot";

function buildBlob(radius: number, score: number, isDark = true): Blob {
  return { center: [0.5, 0.5], radius, score, isDark };
}

function buildDetection(radius: number, confidence: number, contrast: number, center?: Point) {
  return { contour: buildCircleContour(radius, center), confidence, contrast };
}

describe("selectStartBlobs", () => {
  it("selects both the whole spot and its darker core", () => {
    const [core, between, whole] = [buildBlob(0.05, 1), buildBlob(0.1, 0.5), buildBlob(0.2, 0.4)];

    expect(selectStartBlobs([core, between, whole])).toEqual([whole, core]);
  });

  it("skips a specular highlight", () => {
    const spot = buildBlob(0.2, 0.2);

    expect(selectStartBlobs([buildBlob(0.03, 1, false), spot])).toEqual([spot]);
  });
});

describe("selectCentralSpot", () => {
  it("prefers the whole spot to its clearer core", () => {
    const whole = buildDetection(0.18, 0.7, 0.6);

    expect(selectCentralSpot([buildDetection(0.07, 0.95, 1.5), whole])).toBe(whole);
  });

  it("prefers a small clear spot to faint shading", () => {
    const spot = buildDetection(0.02, 0.95, 0.6);

    expect(selectCentralSpot([buildDetection(0.4, 0.3, 0.03), spot])).toBe(spot);
  });
});

it("selects no tapped spot when seedPoint is far from every contour", () => {
  expect(selectTappedSpot([buildDetection(0.1, 1, 1)], [0.8, 0.8])).toBeNull();
});

describe("coin heuristic", () => {
  const coinContour = buildCircleContour(0.12, [0.7, 0.5]);

  it("suspects an off-center disc", () => {
    expect(getSuspectedCoin(coinContour)?.radius).toBeCloseTo(0.12);
  });

  it("does not suspect a centered disc", () => {
    expect(getSuspectedCoin(buildCircleContour(0.12))).toBeNull();
  });

  it("does not suspect an off-center irregular spot", () => {
    expect(getSuspectedCoin(buildLobedContour(0.12, 0.2).map(([x, y]) => [x + 0.2, y]))).toBeNull();
  });

  it("does not take a freckle for the spot beside a coin", () => {
    expect(isSpotBesideCoin(buildDetection(0.03, 0.8, 0.15), getSuspectedCoin(coinContour)!)).toBe(
      false,
    );
  });
});
