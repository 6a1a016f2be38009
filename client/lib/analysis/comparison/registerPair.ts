import type { Affine } from "../alignment/affine";
import { alignPhotos } from "../alignment/alignPhotos";
import { warpMask } from "../alignment/warp";
import { subtractMask, type Mask } from "../image/plane";
import { intersectMasks, invertMask } from "./maskOperations";
import type { PreparedPhoto } from "./preparePhoto";
import { getSkinRing } from "./skinRing";

/** Two aligned photos. The masks and `skinRing` are in the baseline's frame. */
export interface RegisteredPair {
  baseline: PreparedPhoto;
  followUp: PreparedPhoto;
  affine: Affine;
  /** Inside both frames and clear of any coin. */
  visibleMask: Mask;
  /** Skin in both photos. */
  skinMask: Mask;
  /** Pixel indices of `skinMask` around the spot. */
  skinRing: number[];
}

/** Returns null when the photos do not show the same skin around the spot. */
export function registerPair(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
): RegisteredPair | null {
  const affine = alignPhotos(baseline, followUp);
  if (affine === null) return null;

  const skinMask = intersectMasks(baseline.skinMask, warpMask(followUp.skinMask, affine));
  const skinRing = getSkinRing(baseline, skinMask);
  if (skinRing === null) return null;

  const followUpVisibleMask = warpMask(invertMask(followUp.coinMask), affine);
  const visibleMask = subtractMask(followUpVisibleMask, baseline.coinMask);
  return { baseline, followUp, affine, visibleMask, skinMask, skinRing };
}
