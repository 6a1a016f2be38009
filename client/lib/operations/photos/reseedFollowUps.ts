import { invertAlignment, transformPoint } from "@/lib/analysis/alignment/transform";
import { measurePhotoAsync } from "@/lib/analysis/measurePhoto";
import { isInsideCrop } from "@/lib/rules/review/photoEdits";
import { convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto } from "@/types/photo";
import type { PhotoEdits } from "@/types/photoEdits";
import type { FileServices } from "@/types/services";

import { loadComparisonInput } from "./thumbnails";

/**
 * Outlines in each follow-up the spot at `baselinePoint`, which is in the baseline's stored square.
 * Returns the photos that changed. One that is unaligned, traced or does not show the spot stays.
 */
export async function reseedFollowUps(
  services: FileServices,
  photos: AnalyzedPhoto[],
  baselinePoint: Point,
): Promise<AnalyzedPhoto[]> {
  const reseededPhotos: AnalyzedPhoto[] = [];
  for (const photo of photos) {
    const alignment = photo.comparison?.alignment;
    if (!alignment || photo.measurement.isTraced) continue;
    const seedPoint = transformPoint(invertAlignment(alignment), baselinePoint);
    if (!isInsideCrop(seedPoint)) continue;
    const { image } = await loadComparisonInput(services, photo);
    if (image === null) continue;

    const measurement = await measurePhotoAsync(image, {
      correction: { kind: "tap", seedPoint },
      coin: photo.sizeReference?.coin ?? null,
    });
    if (measurement.contour.length === 0) continue;
    const edits: PhotoEdits | null = photo.edits && {
      ...photo.edits,
      correction: { kind: "tap", seedPoint: convertToShotPoint(seedPoint, photo.edits.crop) },
    };
    reseededPhotos.push({ ...photo, measurement, edits });
  }
  return reseededPhotos;
}
