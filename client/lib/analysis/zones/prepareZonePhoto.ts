import type { Mask, Plane } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { RgbaImage } from "@/types/analysis";
import type { PixelSize } from "@/types/zoneAnalysis";

import { getColorPlanes } from "./colorPlanes";
import { findMarks, type DetectedMark } from "./findMarks";
import { buildScaleSpace } from "./scaleSpace";
import { findSkin, getSkinFraction } from "./skinMask";
import { getSkinTexture, type SkinTexture } from "./texture";

/** A mark beside the body's outline or a strap has some of its ring off the skin. */
const MIN_SKIN_FRACTION = 0.75;

/** What is known of one photo alone. Lengths are pixels of `size`, which is half of the image's. */
export interface PreparedZonePhoto {
  size: PixelSize;
  /** The scale space of the lightness. */
  levels: Plane[];
  skin: Mask;
  texture: SkinTexture;
  /** The texture of the second level, whose pixels are twice as wide. */
  coarseTexture: SkinTexture;
  marks: DetectedMark[];
}

export function* prepareZonePhoto(image: RgbaImage): Steps<PreparedZonePhoto> {
  const colors = yield* getColorPlanes(image);
  const skin = yield* findSkin(colors);
  const levels = yield* buildScaleSpace(colors.lightness);
  const texture = yield* getSkinTexture(levels[0], skin);
  const coarseTexture = yield* getSkinTexture(levels[1], skin);
  const marks = yield* findMarks(levels, (mark) => isMarkOnSkin(skin, mark));
  const { width, height } = colors.lightness;
  return { size: { width, height }, levels, skin, texture, coarseTexture, marks };
}

export function isMarkOnSkin(skin: Mask, { position, radius }: DetectedMark): boolean {
  return getSkinFraction(skin, position, radius) >= MIN_SKIN_FRACTION;
}
