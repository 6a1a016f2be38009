import { getGroundTruth } from "@dev/syntheticSkin/getGroundTruth";
import { renderSkin } from "@dev/syntheticSkin/renderSkin";
import type { SceneCoin, SkinScene } from "@dev/syntheticSkin/scene";

import { hasSkinPattern } from "./skinPattern";

function hasScenePattern(scene: Partial<SkinScene>): boolean {
  const { contour, coin } = getGroundTruth(scene);
  return hasSkinPattern(renderSkin(scene, 256), { contour }, coin);
}

describe.each(["veryLight", "deep"] as const)("on %s skin", (tone) => {
  it("is true with freckles and mottling", () => {
    expect(hasScenePattern({ tone })).toBe(true);
  });

  it("is false without features", () => {
    expect(hasScenePattern({ tone, hasSkinFeatures: false })).toBe(false);
  });
});

it("is false when the spot leaves too little skin in the frame", () => {
  expect(hasScenePattern({ spotDiameterMm: 20 })).toBe(false);
});

it("does not count a coin as pattern", () => {
  const coin: SceneCoin = { metal: "bimetal", diameterMm: 24, centerMm: [16, 0] };

  expect(hasScenePattern({ hasSkinFeatures: false, frameWidthMm: 40, coin })).toBe(false);
});
