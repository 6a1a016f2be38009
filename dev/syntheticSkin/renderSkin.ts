import type { RgbaImage } from "@/types/analysis";

import { exposeImage } from "./exposeImage";
import { paintCoin } from "./paintCoin";
import { paintFreckles, paintHair, paintPores } from "./paintSkinMarks";
import { paintCreases, paintMottling } from "./paintSkinTexture";
import { paintSpot } from "./paintSpot";
import { DEFAULT_SCENE, type SkinScene } from "./scene";
import { shadeSurface } from "./shadeSurface";
import { createSurface } from "./surface";
import { createViewport } from "./viewport";

const SKIN_FEATURE_PAINTERS = [paintMottling, paintCreases, paintFreckles, paintPores, paintHair];

/** Renders a close-up photo of skin, `sizePx` wide. Equal arguments give equal pixels. */
export function renderSkin(
  overrides: Partial<SkinScene>,
  sizePx: number,
  heightPx: number = sizePx,
): RgbaImage {
  const scene = { ...DEFAULT_SCENE, ...overrides };
  const viewport = createViewport(scene, sizePx, heightPx);
  const surface = createSurface(viewport);

  if (scene.hasSkinFeatures) {
    for (const paintFeature of SKIN_FEATURE_PAINTERS) paintFeature(surface, scene.seed);
  }
  if (scene.hasSpot) paintSpot(surface, scene, [0, 0]);
  if (scene.neighborSpot) {
    const { centerMm, diameterMm } = scene.neighborSpot;
    const neighbor = { ...DEFAULT_SCENE, seed: ~scene.seed, spotDiameterMm: diameterMm };
    paintSpot(surface, neighbor, centerMm);
  }

  const planes = shadeSurface(surface, scene);
  if (scene.coin) paintCoin(planes, viewport, scene.coin, scene.seed);
  return exposeImage(planes, viewport, scene);
}
