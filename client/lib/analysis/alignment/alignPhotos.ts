import type { PreparedPhoto } from "../comparison/preparePhoto";
import type { Affine } from "./affine";
import { refineAlignment } from "./refineAlignment";
import { searchAlignment } from "./searchAlignment";
import { getSkinTexture } from "./skinTexture";
import { verifyAlignment } from "./verifyAlignment";

/** Registers two photos on the skin around their spots; null when that skin does not match. */
export function alignPhotos(baseline: PreparedPhoto, followUp: PreparedPhoto): Affine | null {
  const baselineTexture = getSkinTexture(baseline);
  const followUpTexture = getSkinTexture(followUp);
  const coarseAffine = searchAlignment(baselineTexture, followUpTexture);
  if (coarseAffine === null) return null;

  const affine = refineAlignment(baselineTexture, followUpTexture, coarseAffine);
  return verifyAlignment(baselineTexture, followUpTexture, affine) ? affine : null;
}
