import { samplePlane } from "../image/plane";
import type { Affine } from "./affine";
import type { SkinTexture } from "./skinTexture";
import { warpMask } from "./warp";

/** The baseline's texture pixels that show skin in both photos, as parallel arrays. */
export interface SharedSkin {
  /** Normalized position. */
  x: number[];
  y: number[];
  detail: number[];
  /** Derivatives of `detail` per frame width. */
  gradientX: number[];
  gradientY: number[];
}

export function getSharedSkin(
  baseline: SkinTexture,
  followUp: SkinTexture,
  affine: Affine,
): SharedSkin {
  const { width: size, data: detail } = baseline.detail;
  const isSkin = baseline.skinMask.data;
  const isFollowUpSkin = warpMask(followUp.skinMask, affine).data;
  const skin: SharedSkin = { x: [], y: [], detail: [], gradientX: [], gradientY: [] };
  for (let row = 1; row < size - 1; row++) {
    for (let column = 1, index = row * size + 1; column < size - 1; column++, index++) {
      const hasSkinNeighbors =
        isSkin[index - 1] && isSkin[index + 1] && isSkin[index - size] && isSkin[index + size];
      if (!hasSkinNeighbors || !isFollowUpSkin[index]) continue;
      skin.x.push((column + 0.5) / size);
      skin.y.push((row + 0.5) / size);
      skin.detail.push(detail[index]);
      skin.gradientX.push(((detail[index + 1] - detail[index - 1]) * size) / 2);
      skin.gradientY.push(((detail[index + size] - detail[index - size]) * size) / 2);
    }
  }
  return skin;
}

/** The follow-up's detail at each pixel of `skin`. */
export function sampleFollowUp(skin: SharedSkin, followUp: SkinTexture, affine: Affine): number[] {
  const { detail } = followUp;
  const [xx, xy, x0, yx, yy, y0] = affine.map((coefficient) => coefficient * detail.width);
  return skin.x.map((x, index) => {
    const y = skin.y[index];
    return samplePlane(detail, xx * x + xy * y + x0 - 0.5, yx * x + yy * y + y0 - 0.5);
  });
}
