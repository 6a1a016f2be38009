import { delay } from "es-toolkit";

import { analyzeFollowUpInSteps, comparePhotosAsync } from "@/lib/analysis/comparePhotos";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { measurePhotoAsync } from "@/lib/analysis/measurePhoto";
import { runStepsAsync } from "@/lib/analysis/steps";
import { runRead } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { selectSpot } from "@/lib/database/spots";
import { isChosenByTap, loadCurrentInput } from "@/lib/operations/photos/reanalyzePhotos";
import type { Comparison, ContourCorrection, SizeReference } from "@/types/analysis";
import type { AnalyzedPhoto, PhotoAnalysis } from "@/types/photo";
import type { CoreServices } from "@/types/services";

export interface AnalysisRequest {
  spotId: string;
  /** The stored photo that is being edited. The baseline is not compared with its own old version. */
  photoId?: string;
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
  { spotId, photoId, thumbnailJpeg, correction, sizeReference }: AnalysisRequest,
): Promise<DraftAnalysis> {
  const image = decodeJpeg(thumbnailJpeg);
  await delay(0);
  const measurement = await measurePhotoAsync(image, {
    correction,
    coin: sizeReference?.coin ?? null,
  });

  const baseline = await readBaseline(services, spotId);
  if (baseline === null) return { measurement, comparison: null, baselinePhotoId: null };

  if (baseline.id === photoId)
    return { measurement, comparison: null, baselinePhotoId: baseline.id };

  const baselineInput = await loadCurrentInput(services, baseline);
  const input = { image, measurement, sizeReference, isContourChosen: isChosenByTap(correction) };
  const analysis = await runStepsAsync(analyzeFollowUpInSteps(baselineInput, input));
  return { ...analysis, baselinePhotoId: baseline.id };
}

/** Compares two stored photos of one spot, with `earlier` in the baseline's role. */
export async function comparePhotoPair(
  services: CoreServices,
  earlier: AnalyzedPhoto,
  later: AnalyzedPhoto,
): Promise<Comparison> {
  if (earlier.comparison === null && later.comparison !== null) return later.comparison;
  return comparePhotosAsync(
    await loadCurrentInput(services, earlier),
    await loadCurrentInput(services, later),
  );
}

function readBaseline({ database }: CoreServices, spotId: string): Promise<AnalyzedPhoto | null> {
  return runRead(database, async (reader) => {
    const { baselinePhotoId } = await selectSpot(reader, spotId);
    return baselinePhotoId === null ? null : selectPhoto(reader, baselinePhotoId);
  });
}
