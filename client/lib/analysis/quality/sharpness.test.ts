import { MIN_SHARPNESS, SEVERE_BLUR_SHARPNESS } from "@/constants/thresholds";
import { renderSkin, type SkinScene } from "@dev/syntheticSkin";
import { buildDiscImage } from "@tests/builders/discImages";

import { getLumaFrame } from "./lumaFrame";
import { getSharpness } from "./sharpness";

function getSceneSharpness(scene: Partial<SkinScene>, sizePx = 256) {
  return getSharpness(getLumaFrame(renderSkin(scene, sizePx)));
}

describe.each([96, 256])("at %d px", (sizePx) => {
  it.each(["light", "deep"] as const)("passes a focused photo of %s skin", (tone) => {
    expect(getSceneSharpness({ tone }, sizePx)).toBeGreaterThan(MIN_SHARPNESS);
  });

  it("passes a focused spot on featureless skin", () => {
    expect(getSceneSharpness({ hasSkinFeatures: false }, sizePx)).toBeGreaterThan(MIN_SHARPNESS);
  });

  it.each([0.015, 0.03])("reads blur=%d as severe despite sensor noise", (blur) => {
    expect(getSceneSharpness({ blur }, sizePx)).toBeLessThan(SEVERE_BLUR_SHARPNESS);
  });
});

it.each([1, 2, 3])("reads blur=0.012 as blurred on the skin of seed %d", (seed) => {
  expect(getSceneSharpness({ seed, blur: 0.012 })).toBeLessThan(MIN_SHARPNESS);
});

it("changes little at half the exposure", () => {
  expect(Math.abs(getSceneSharpness({ exposure: 0.5 }) - getSceneSharpness({}))).toBeLessThan(0.1);
});

it("is 0 for a flat image", () => {
  expect(getSharpness(getLumaFrame(buildDiscImage([])))).toBe(0);
});
