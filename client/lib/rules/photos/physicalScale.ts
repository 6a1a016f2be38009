import { median } from "es-toolkit";

import type { Alignment, SizeReference } from "@/types/analysis";

interface ScaledPhoto {
  sizeReference: SizeReference | null;
  /** Null for the baseline. */
  comparison: { alignment: Alignment | null } | null;
}

/**
 * Returns the frame width in millimeters of each photo of one spot, or null where it is unknown.
 * A size reference in any photo carries to the baseline and on to every photo aligned with it.
 */
export function getFrameWidthsMm(photos: ScaledPhoto[]): (number | null)[] {
  const baselineWidthMm = getBaselineWidthMm(photos);
  return photos.map((photo) => {
    if (photo.sizeReference !== null) return photo.sizeReference.frameWidthMm;
    const scale = getScaleToBaseline(photo);
    return scale === null || baselineWidthMm === null ? null : scale * baselineWidthMm;
  });
}

function getBaselineWidthMm(photos: ScaledPhoto[]): number | null {
  const baseline = photos.find(({ comparison }) => comparison === null);
  if (baseline?.sizeReference) return baseline.sizeReference.frameWidthMm;

  const estimates = photos.flatMap((photo) => {
    const scale = getScaleToBaseline(photo);
    return scale === null || photo.sizeReference === null
      ? []
      : [photo.sizeReference.frameWidthMm / scale];
  });
  return estimates.length > 0 ? median(estimates) : null;
}

function getScaleToBaseline({ comparison }: ScaledPhoto): number | null {
  return comparison === null ? 1 : (comparison.alignment?.scale ?? null);
}
