import { at } from "es-toolkit";

import { getMedian } from "../image/statistics";
import { getDotProduct } from "../math/leastSquares";
import { getAnisotropy, type Affine } from "./affine";
import { getSharedSkin, sampleFollowUp } from "./sharedSkin";
import type { SkinTexture } from "./skinTexture";

/** The foreshortening of a camera tilted by about 45°. */
const MAX_ANISOTROPY = 1.4;
/** Correlation times the root of the pixel count, which chance keeps under about 5. */
const MIN_OUTER_SIGNIFICANCE = 6;

/**
 * Requires the half of the shared skin that is farthest from the spot to match on its own. A halo
 * that the contour missed grows with the spot, and aligning on it would erase that growth.
 */
export function verifyAlignment(
  baseline: SkinTexture,
  followUp: SkinTexture,
  affine: Affine,
): boolean {
  const anisotropy = getAnisotropy(affine);
  if (!(anisotropy >= 1 && anisotropy <= MAX_ANISOTROPY)) return false;

  const skin = getSharedSkin(baseline, followUp, affine);
  const [centerX, centerY] = baseline.spotCenter;
  const distances = skin.x.map((x, index) => Math.hypot(x - centerX, skin.y[index] - centerY));
  const medianDistance = getMedian(distances);
  const outerIndices = [...distances.keys()].filter((index) => distances[index] > medianDistance);

  const expected = at(skin.detail, outerIndices);
  const actual = at(sampleFollowUp(skin, followUp, affine), outerIndices);
  // The detail has unit variance where it exists, so skin without texture adds no evidence.
  const significance = getDotProduct(expected, actual) / Math.sqrt(outerIndices.length);
  return significance >= MIN_OUTER_SIGNIFICANCE;
}
