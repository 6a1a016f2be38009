import { median } from "es-toolkit";

import type { Alignment, SizeReference } from "@/types/analysis";

/** One tap on a coin is usually within 5%, and the wrong coin is usually off by over 15%. */
const MAX_SCALE_RATIO = 1.15;

interface ScaledPhoto {
  sizeReference: SizeReference | null;
  /** Null for the baseline. */
  comparison: { alignment: Alignment | null } | null;
}

/** The baseline's frame width according to the size reference of `photo`. */
export interface ScaleEstimate<Scaled> {
  photo: Scaled;
  baselineWidthMm: number;
}

/**
 * Returns the frame width in millimeters of each photo of one spot, or null where it is unknown.
 * A size reference in any photo carries to the baseline and on to every photo aligned with it.
 * While the references disagree, no width is known.
 */
export function getFrameWidthsMm(photos: ScaledPhoto[]): (number | null)[] {
  if (listConflictingScales(photos).length > 0) return photos.map(() => null);
  const baselineWidthMm = getBaselineWidthMm(photos);
  return photos.map((photo) => {
    if (photo.sizeReference !== null) return photo.sizeReference.frameWidthMm;
    const scale = getScaleToBaseline(photo);
    return scale === null || baselineWidthMm === null ? null : scale * baselineWidthMm;
  });
}

/** Every comparable size reference if any two disagree, and otherwise none. */
export function listConflictingScales<Scaled extends ScaledPhoto>(
  photos: Scaled[],
): ScaleEstimate<Scaled>[] {
  const estimates = listScaleEstimates(photos);
  const widthsMm = estimates.map(({ baselineWidthMm }) => baselineWidthMm);
  return Math.max(...widthsMm) > MAX_SCALE_RATIO * Math.min(...widthsMm) ? estimates : [];
}

/**
 * The size references that replace those which disagree with `chosenPhoto`, by photo. A reference
 * stays only within half of the tolerance, so that no two remaining ones disagree.
 */
export function getCorrectedReferences<Scaled extends ScaledPhoto>(
  photos: Scaled[],
  chosenPhoto: Scaled,
): Map<Scaled, SizeReference> {
  const estimates = listScaleEstimates(photos);
  const chosen = estimates.find(({ photo }) => photo === chosenPhoto);
  const references = new Map<Scaled, SizeReference>();
  for (const { photo, baselineWidthMm } of estimates) {
    if (chosen === undefined || photo.sizeReference === null) continue;
    const factor = chosen.baselineWidthMm / baselineWidthMm;
    if (Math.max(factor, 1 / factor) <= Math.sqrt(MAX_SCALE_RATIO)) continue;
    const { frameWidthMm, coin } = photo.sizeReference;
    references.set(photo, { frameWidthMm: frameWidthMm * factor, coin });
  }
  return references;
}

/**
 * Stores a size reference in as few of `remainingPhotos` as are needed to keep the widths that
 * they had among `previousPhotos`.
 */
export function retainFrameWidths<Scaled extends ScaledPhoto & { id: string }>(
  previousPhotos: Scaled[],
  remainingPhotos: Scaled[],
): Scaled[] {
  const previousWidthsMm = new Map(
    getFrameWidthsMm(previousPhotos).map((widthMm, index) => [previousPhotos[index].id, widthMm]),
  );
  const photos = [...remainingPhotos];
  let widthsMm = getFrameWidthsMm(photos);
  for (const [index, photo] of remainingPhotos.entries()) {
    const frameWidthMm = previousWidthsMm.get(photo.id) ?? null;
    if (frameWidthMm === null || widthsMm[index] !== null || photo.sizeReference !== null) continue;
    photos[index] = { ...photo, sizeReference: { frameWidthMm, coin: null } };
    widthsMm = getFrameWidthsMm(photos);
  }
  return photos;
}

function listScaleEstimates<Scaled extends ScaledPhoto>(photos: Scaled[]): ScaleEstimate<Scaled>[] {
  return photos.flatMap((photo) => {
    const scale = getScaleToBaseline(photo);
    return scale === null || photo.sizeReference === null
      ? []
      : [{ photo, baselineWidthMm: photo.sizeReference.frameWidthMm / scale }];
  });
}

function getBaselineWidthMm(photos: ScaledPhoto[]): number | null {
  const baseline = photos.find(({ comparison }) => comparison === null);
  if (baseline?.sizeReference) return baseline.sizeReference.frameWidthMm;

  const widthsMm = listScaleEstimates(photos).map(({ baselineWidthMm }) => baselineWidthMm);
  return widthsMm.length > 0 ? median(widthsMm) : null;
}

function getScaleToBaseline({ comparison }: ScaledPhoto): number | null {
  return comparison === null ? 1 : (comparison.alignment?.scale ?? null);
}
