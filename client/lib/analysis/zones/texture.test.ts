import { createMask, samplePlane, type Plane } from "@/lib/analysis/image/plane";
import { runSteps } from "@/lib/analysis/steps";
import { buildPlane } from "@tests/builders/zonePhotos";

import { getSkinTexture } from "./texture";

function getDetail(getLightness: (x: number, y: number) => number, skinValue = 1): Plane {
  const skin = createMask(24, 24);
  skin.data.fill(skinValue);
  return runSteps(getSkinTexture(buildPlane(48, getLightness), skin)).detail;
}

function getDots(x: number, y: number): number {
  return Math.cos(x) + Math.cos(y);
}

it("gives the same detail at half the contrast", () => {
  const strong = samplePlane(
    getDetail((x, y) => 0.2 * getDots(x, y)),
    25,
    20,
  );
  const weak = samplePlane(
    getDetail((x, y) => 0.1 * getDots(x, y)),
    25,
    20,
  );

  expect(weak / strong).toBeCloseTo(1, 1);
});

it("removes the edge of a shadow", () => {
  expect(getDetail((x) => (x < 24 ? -1 : 0)).data.some(Boolean)).toBe(false);
});

it("is 0 outside the skin", () => {
  expect(getDetail(getDots, 0).data.some(Boolean)).toBe(false);
});
