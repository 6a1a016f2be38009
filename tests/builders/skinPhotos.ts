import { clamp } from "es-toolkit";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { type Affine, convertToAffine } from "@/lib/analysis/alignment/affine";
import { getCoarseTexture } from "@/lib/analysis/alignment/skinTexture";
import { createAlignment } from "@/lib/analysis/alignment/transform";
import { preparePhoto } from "@/lib/analysis/comparison/preparePhoto";
import { resampleImage } from "@/lib/analysis/image/resample";
import { measurePhoto } from "@/lib/analysis/measurePhoto";
import type { ComparisonInput, RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import { DEFAULT_SCENE, getGroundTruth, renderSkin, type SkinScene } from "@dev/syntheticSkin";

type Scene = Partial<SkinScene>;

/** A photo with its true contour, so that a test of the comparison does not test the detector. */
export function buildTracedPhoto(scene: Scene = {}): ComparisonInput {
  const image = renderSkin(scene, THUMBNAIL_SIZE_PX);
  const { contour, coin } = getGroundTruth(scene);
  const { frameWidthMm } = { ...DEFAULT_SCENE, ...scene };
  return {
    image,
    measurement: measurePhoto(image, { correction: { kind: "trace", contour }, coin }),
    sizeReference: coin && { frameWidthMm, coin },
  };
}

export function buildDetectedPhoto(image: RgbaImage): ComparisonInput {
  const measurement = measurePhoto(image, { correction: null, coin: null });
  return { image, measurement, sizeReference: null };
}

export function buildPreparedPhoto(scene: Scene = {}) {
  return preparePhoto(buildTracedPhoto(scene))!;
}

export function buildSkinTexture(scene: Scene = {}) {
  return getCoarseTexture(buildPreparedPhoto(scene));
}

/** Applies `getLevel` to each 8-bit level, and keeps the measurement. */
export function mapLevels(
  photo: ComparisonInput,
  getLevel: (level: number, point: Point, channel: number) => number,
): ComparisonInput {
  const { width, height, data } = photo.image!;
  const mapped = data.map((level, offset) => {
    if (offset % 4 === 3) return level;
    const index = Math.floor(offset / 4);
    const point: Point = [
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / height,
    ];
    return clamp(Math.round(getLevel(level, point, offset % 4)), 0, 255);
  });
  return { ...photo, image: { width, height, data: mapped } };
}

/** Resamples `image` so that the result shows, at each point, the point that `affine` maps it to. */
export function warpImage(image: RgbaImage, affine: Affine): RgbaImage {
  const { levels } = resampleImage(image, affine, image.width);
  const data = image.data.map((alpha, offset) =>
    offset % 4 === 3 ? alpha : Math.round(levels[offset % 4].data[offset >> 2]),
  );
  return { ...image, data };
}

/** The true transform from a photo of the default scene to a photo of `scene`. */
export function getTrueAffine(scene: Scene) {
  const { frameWidthMm, rotationRadians } = { ...DEFAULT_SCENE, ...scene };
  const scale = DEFAULT_SCENE.frameWidthMm / frameWidthMm;
  const { spotCenter } = getGroundTruth(scene);
  return convertToAffine(createAlignment(scale, rotationRadians, [0.5, 0.5], spotCenter));
}

/** Multiplies the 8-bit levels of the pixels that `isInside` selects by `factor`. */
export function shadeRegion(
  photo: ComparisonInput,
  factor: number,
  isInside: (point: Point) => boolean,
): ComparisonInput {
  return mapLevels(photo, (level, point) => (isInside(point) ? level * factor : level));
}
