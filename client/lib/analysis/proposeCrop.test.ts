import { getGroundTruth, renderSkin, type SkinScene } from "@dev/syntheticSkin";

import { getPointDistance } from "@/lib/geometry/points";

import { proposeCropAsync } from "./proposeCrop";

it.each<Partial<SkinScene>>([
  { frameWidthMm: 50 },
  { frameWidthMm: 150, offset: [0.08, -0.06] },
  { frameWidthMm: 150, tone: "deep" },
  { frameWidthMm: 70, coin: { metal: "bimetal", diameterMm: 23.25, centerMm: [20, 0] } },
  {
    frameWidthMm: 150,
    offset: [-0.04, 0],
    coin: { metal: "silver", diameterMm: 24.26, centerMm: [20, 0] },
  },
  {
    frameWidthMm: 100,
    offset: [-0.04, 0],
    coin: { metal: "copper", diameterMm: 19.05, centerMm: [16, 5] },
  },
])("centers the spot at 6%% to 8%% of the window in %j", async (scene) => {
  const { spotCenter, areaRatio } = getGroundTruth(scene);

  const { center, fraction } = (await proposeCropAsync(renderSkin(scene, 256)))!;

  expect(getPointDistance(center, spotCenter)).toBeLessThan(0.01);
  expect(Math.abs(areaRatio / fraction ** 2 - 0.07)).toBeLessThan(0.01);
});

it("keeps the whole frame when the spot already fills 6% of it", async () => {
  expect(await proposeCropAsync(renderSkin({ offset: [0.05, 0] }, 256))).toEqual({
    center: [0.5, 0.5],
    fraction: 1,
  });
});

it("keeps the window inside the frame", async () => {
  const { center, fraction } = (await proposeCropAsync(
    renderSkin({ frameWidthMm: 35, offset: [0.3, 0] }, 256),
  ))!;

  expect(center[0] + fraction / 2).toBeCloseTo(1);
});

it("returns null without a spot", async () => {
  expect(await proposeCropAsync(renderSkin({ hasSpot: false, frameWidthMm: 100 }, 256))).toBeNull();
});
