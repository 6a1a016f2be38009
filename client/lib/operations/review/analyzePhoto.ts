import { comparePhotos } from "@/lib/analysis/comparePhotos";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { measurePhoto } from "@/lib/analysis/measurePhoto";
import { runRead } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { selectSpot } from "@/lib/database/spots";
import { isMeasurementOutdated } from "@/lib/operations/photos/reanalyzePhotos";
import { remeasureSpot } from "@/lib/operations/photos/remeasureSpots";
import { loadComparisonInput } from "@/lib/operations/photos/thumbnails";
import type { Comparison, ContourCorrection, SizeReference } from "@/types/analysis";
import type { AnalyzedPhoto, PhotoAnalysis } from "@/types/photo";
import type { CoreServices } from "@/types/services";

export interface AnalysisRequest {
  spotId: string;
  thumbnailJpeg: Uint8Array;
  correction: ContourCorrection | null;
  sizeReference: SizeReference | null;
}

export interface DraftAnalysis extends PhotoAnalysis {
  /** The baseline that `comparison` refers to; null for a spot's first photo. */
  baselinePhotoId: string | null;
}

/** Measures an unsaved photo and compares it with its spot's baseline. */
export async function analyzePhoto(
  services: CoreServices,
  { spotId, thumbnailJpeg, correction, sizeReference }: AnalysisRequest,
): Promise<DraftAnalysis> {
  const image = decodeJpeg(thumbnailJpeg);
  const measurement = measurePhoto(image, { correction, coin: sizeReference?.coin ?? null });

  const baseline = await readCurrentBaseline(services, spotId);
  if (baseline === null) return { measurement, comparison: null, baselinePhotoId: null };

  const baselineInput = await loadComparisonInput(services, baseline);
  const comparison = comparePhotos(baselineInput, { image, measurement, sizeReference });
  return { measurement, comparison, baselinePhotoId: baseline.id };
}

/** Compares two stored photos of one spot, with `earlier` in the baseline's role. */
export async function comparePhotoPair(
  services: CoreServices,
  earlier: AnalyzedPhoto,
  later: AnalyzedPhoto,
): Promise<Comparison> {
  if (earlier.comparison === null && later.comparison !== null) return later.comparison;
  return comparePhotos(
    await loadComparisonInput(services, earlier),
    await loadComparisonInput(services, later),
  );
}

async function readCurrentBaseline(
  services: CoreServices,
  spotId: string,
): Promise<AnalyzedPhoto | null> {
  const baseline = await readBaseline(services, spotId);
  if (baseline === null || !isMeasurementOutdated(baseline.measurement)) return baseline;
  await remeasureSpot(services, spotId);
  return readBaseline(services, spotId);
}

function readBaseline({ database }: CoreServices, spotId: string): Promise<AnalyzedPhoto | null> {
  return runRead(database, async (reader) => {
    const { baselinePhotoId } = await selectSpot(reader, spotId);
    return baselinePhotoId === null ? null : selectPhoto(reader, baselinePhotoId);
  });
}
