import { composeAffines, convertToAffine, type Affine } from "./affine";
import { findCorrelationPeak } from "./correlationPeak";
import { createCrossCorrelator } from "./crossCorrelation";
import { sampleLogPolar } from "./logPolar";
import type { SkinTexture } from "./skinTexture";
import { createAlignment } from "./transform";

export interface Candidate {
  affine: Affine;
  /** How far the match stands out from those of the other scales and rotations. */
  zScore: number;
}

/**
 * `view` maps the baseline to the follow-up, except for a rotation and a scale about the baseline's
 * spot. The search finds those two from the skin alone, to about a texture pixel.
 */
export type SearchView = (view: Affine) => Candidate;

export function createSearch(baseline: SkinTexture, followUp: SkinTexture): SearchView {
  const { spotCenter } = baseline;
  const toSpot: Affine = [1, 0, spotCenter[0], 0, 1, spotCenter[1]];
  const reference = sampleLogPolar(baseline.detail, toSpot);
  const crossCorrelate = createCrossCorrelator(reference.samples);

  return (view) => {
    const image = sampleLogPolar(followUp.detail, composeAffines(view, toSpot));
    const peak = findCorrelationPeak(crossCorrelate(image.samples), reference, image);
    const similarity = createAlignment(peak.scale, peak.rotationRadians, spotCenter, spotCenter);
    return { affine: composeAffines(view, convertToAffine(similarity)), zScore: peak.zScore };
  };
}
