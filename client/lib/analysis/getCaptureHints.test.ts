import type { LiveHint } from "@/types/capture";
import { renderSkin, type SkinScene } from "@dev/syntheticSkin";

import { getCaptureHints } from "./getCaptureHints";
import { measurePhoto } from "./measurePhoto";

function getSceneHints(scene: Partial<SkinScene>, baselineAreaRatio: number | null = null) {
  return getCaptureHints(renderSkin(scene, 96), baselineAreaRatio);
}

it.each<[Partial<SkinScene>, LiveHint[]]>([
  [{}, []],
  [{ tone: "deep" }, []],
  [{ exposure: 0.08 }, ["tooDark"]],
  [{ exposure: 2 }, ["tooBright"]],
  [{ blur: 0.015 }, ["holdStill"]],
  [{ offset: [0.08, 0] }, []],
  [{ offset: [0.12, 0] }, ["moveRight"]],
  [{ offset: [-0.25, 0.2] }, ["moveLeft"]],
  [{ offset: [0.05, -0.2] }, ["moveUp"]],
  [{ offset: [0, 0.2] }, ["moveDown"]],
  [{ frameWidthMm: 50 }, ["moveCloser"]],
  [{ frameWidthMm: 150 }, ["moveCloser"]],
  [{ spotDiameterMm: 14 }, ["moveBack"]],
  [{ hasSpot: false }, ["noSpot"]],
])("for the scene %j returns %j", (scene, expected) => {
  expect(getSceneHints(scene)).toEqual(expected);
});

it("returns tooBright for a clipped red channel at a normal luminance", () => {
  const image = renderSkin({}, 96);
  const data = image.data.map((level, index) =>
    index % 4 === 0 ? Math.min(255, 1.4 * level) : level,
  );

  expect(getCaptureHints({ ...image, data }, null)).toEqual(["tooBright"]);
});

it("orders light before framing before focus", () => {
  expect(getSceneHints({ exposure: 2, offset: [0.2, 0], blur: 0.015 })).toEqual([
    "tooBright",
    "moveRight",
    "holdStill",
  ]);
});

it.each<[number, LiveHint[]]>([
  [25, ["moveCloser"]],
  [23, []],
  [18, []],
  [17, ["moveBack"]],
])("at frameWidthMm=%d against a baseline at 20 returns %j", (frameWidthMm, expected) => {
  const { areaRatio } = measurePhoto(renderSkin({}, 256), { correction: null, coin: null });

  expect(getSceneHints({ frameWidthMm }, areaRatio)).toEqual(expected);
});
