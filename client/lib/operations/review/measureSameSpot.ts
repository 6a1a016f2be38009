import { MIN_CONTOUR_CONFIDENCE } from "@/constants/thresholds";
import { invertAlignment, transformPoint } from "@/lib/analysis/alignment/transform";
import { comparePhotosAsync } from "@/lib/analysis/comparePhotos";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { measurePhotoAsync } from "@/lib/analysis/measurePhoto";
import { getCentroid, getDistanceToPolygon } from "@/lib/geometry/polygon";
import { loadComparisonInput } from "@/lib/operations/photos/thumbnails";
import { convertToCropPoint, convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Alignment, ContourCorrection } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto } from "@/types/photo";
import type { Crop } from "@/types/photoEdits";
import type { CoreServices } from "@/types/services";

import { type DraftSource, type MeasuredDraft, measureDraft } from "./measureDraft";

export interface FollowUpSource extends DraftSource {
  baseline: AnalyzedPhoto;
}

/**
 * Outlines the spot that the baseline outlines. Alignment says where that is. Without one, it is
 * expected at `knownPoint` of the shot, or else at the same position in the frame.
 */
export async function measureSameSpot(
  services: CoreServices,
  followUp: FollowUpSource,
  crop: Crop,
  knownPoint?: Point,
): Promise<MeasuredDraft> {
  const automatic = await measureCrop(services, followUp, crop);
  const { contour, seedPoint } = followUp.baseline.measurement;
  if (contour.length === 0) return automatic;

  const alignment =
    getAlignment(automatic) ??
    (await alignOnAutomaticSpots(services, followUp.baseline, automatic));
  const baselinePoint = seedPoint ?? getCentroid(contour);
  const unalignedPoint = knownPoint ? convertToCropPoint(knownPoint, crop) : baselinePoint;
  const point = alignment
    ? transformPoint(invertAlignment(alignment), baselinePoint)
    : unalignedPoint;
  const isInContour = getDistanceToPolygon(point, automatic.analysis.measurement.contour) === 0;
  if (seedPoint === null && isInContour) return automatic;

  const baselineCorrection = followUp.baseline.edits?.correction;
  const correction: ContourCorrection = {
    ...(baselineCorrection?.kind === "tap" && baselineCorrection),
    kind: "tap",
    seedPoint: convertToShotPoint(point, crop),
    isInherited: true,
  };
  const seeded = await measureDraft(services, followUp, { crop, correction, scaleMark: null });
  const isSeedTrusted =
    seedPoint !== null && getAlignment(automatic) === null && hasClearContour(seeded);
  return getAlignment(seeded) !== null || isSeedTrusted ? seeded : automatic;
}

/**
 * Alignment starts from the outlined spots, so it fails when the user tapped a neighbor in the
 * baseline. The spots that both photos outline automatically still locate that neighbor.
 */
async function alignOnAutomaticSpots(
  services: CoreServices,
  baseline: AnalyzedPhoto,
  { encodedPhoto, analysis }: MeasuredDraft,
): Promise<Alignment | null> {
  if (baseline.measurement.seedPoint === null && !baseline.measurement.isTraced) return null;
  const { image, sizeReference } = await loadComparisonInput(services, baseline);
  if (image === null) return null;

  const coin = sizeReference?.coin ?? null;
  const measurement = await measurePhotoAsync(image, { correction: null, coin });
  const { alignment } = await comparePhotosAsync(
    { image, measurement, sizeReference },
    {
      image: decodeJpeg(encodedPhoto.thumbnailJpeg),
      measurement: analysis.measurement,
      sizeReference: null,
    },
  );
  return alignment;
}

export function measureCrop(
  services: CoreServices,
  source: DraftSource,
  crop: Crop,
): Promise<MeasuredDraft> {
  return measureDraft(services, source, { crop, correction: null, scaleMark: null });
}

export function getAlignment({ analysis }: MeasuredDraft): Alignment | null {
  return analysis.comparison?.alignment ?? null;
}

export function hasClearContour({ analysis }: MeasuredDraft): boolean {
  return analysis.measurement.contourConfidence >= MIN_CONTOUR_CONFIDENCE;
}
