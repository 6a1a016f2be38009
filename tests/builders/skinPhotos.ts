import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { convertToAffine } from "@/lib/analysis/alignment/affine";
import { getSkinTexture } from "@/lib/analysis/alignment/skinTexture";
import { createAlignment } from "@/lib/analysis/alignment/transform";
import { preparePhoto } from "@/lib/analysis/comparison/preparePhoto";
import { registerPair } from "@/lib/analysis/comparison/registerPair";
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
  return getSkinTexture(buildPreparedPhoto(scene));
}

export function buildRegisteredPair(baseline: ComparisonInput, followUp: ComparisonInput) {
  return registerPair(preparePhoto(baseline)!, preparePhoto(followUp)!)!;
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
  const { width, height, data } = photo.image!;
  const shaded = data.map((level, offset) => {
    const index = Math.floor(offset / 4);
    const point: Point = [
      ((index % width) + 0.5) / width,
      (Math.floor(index / width) + 0.5) / height,
    ];
    return offset % 4 < 3 && isInside(point) ? Math.round(level * factor) : level;
  });
  return { ...photo, image: { width, height, data: shaded } };
}
