import { DEFAULT_SCENE, renderSkin, type SkinScene } from "@dev/syntheticSkin";

import type { RgbaImage } from "@/types/analysis";

import { openPixels } from "./sharpImageProcessor";

/** Twice the size that the analysis reads, and a quarter of the cost of a stored photo. */
export const TEST_FRAME_SIZE_PX = 512;

const imageCache = new Map<string, RgbaImage>();

export function renderCachedSkin(
  scene: Partial<SkinScene>,
  sizePx: number = TEST_FRAME_SIZE_PX,
): RgbaImage {
  const cacheKey = JSON.stringify({ ...DEFAULT_SCENE, ...scene, sizePx });
  const image = imageCache.get(cacheKey) ?? renderSkin(scene, sizePx);
  imageCache.set(cacheKey, image);
  return image;
}

/** A file for `photoPicker.queuePhoto`. */
export function renderSkinJpeg(scene: Partial<SkinScene> = {}, sizePx?: number): Promise<Buffer> {
  return openPixels(renderCachedSkin(scene, sizePx)).jpeg({ quality: 95 }).toBuffer();
}
