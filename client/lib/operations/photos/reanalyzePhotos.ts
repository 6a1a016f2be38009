import { delay } from "es-toolkit";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { analyzeFollowUpInSteps } from "@/lib/analysis/comparePhotos";
import { type MeasureOptions, measurePhotoAsync } from "@/lib/analysis/measurePhoto";
import { runStepsAsync } from "@/lib/analysis/steps";
import type { ComparisonInput, ContourCorrection, Measurement } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { FileServices } from "@/types/services";

import { loadComparisonInput } from "./thumbnails";

export interface ReanalysisOptions {
  /** The photos whose stored comparison refers to another baseline, or to none. */
  stalePhotoIds: Set<string>;
  /** The 256 px copies that are not stored yet, by photo id. */
  pendingThumbnails?: Map<string, Uint8Array>;
  onProgress?: ProgressListener;
}

export function isMeasurementOutdated(measurement: Measurement): boolean {
  return measurement.algorithmVersion < ALGORITHM_VERSION;
}

/**
 * Compares `followUps` with `baseline`, after remeasuring any that are outdated. A comparison that
 * is not stale is kept when either file is missing, because the pair could not be aligned again.
 * The result starts with the baseline, and nothing is stored.
 */
export async function reanalyzePhotos(
  services: FileServices,
  baseline: AnalyzedPhoto,
  followUps: AnalyzedPhoto[],
  { stalePhotoIds, pendingThumbnails, onProgress }: ReanalysisOptions,
): Promise<AnalyzedPhoto[]> {
  const baselineInput = await loadCurrentInput(
    services,
    baseline,
    pendingThumbnails?.get(baseline.id),
  );
  const results: AnalyzedPhoto[] = [
    { ...baseline, measurement: baselineInput.measurement, comparison: null },
  ];

  for (const [index, photo] of followUps.entries()) {
    onProgress?.({ completedCount: index, totalCount: followUps.length });
    const input = await loadCurrentInput(services, photo, pendingThumbnails?.get(photo.id));
    const isImageMissing = baselineInput.image === null || input.image === null;
    results.push(
      isImageMissing && !stalePhotoIds.has(photo.id)
        ? photo
        : { ...photo, ...(await runStepsAsync(analyzeFollowUpInSteps(baselineInput, input))) },
    );
  }
  return results;
}

/** A tap that the app placed to select the baseline's spot is inherited, or has no `candidateIndex`. */
export function isChosenByTap(correction: ContourCorrection | null | undefined): boolean {
  return (
    correction?.kind === "tap" && correction.candidateIndex !== undefined && !correction.isInherited
  );
}

/** Loads `photo` for a comparison. An outdated measurement is replaced, but not stored. */
export async function loadCurrentInput(
  services: FileServices,
  photo: AnalyzedPhoto,
  pendingThumbnail?: Uint8Array,
): Promise<ComparisonInput> {
  // Decoding cannot yield, so it gets a turn of the event loop to itself.
  await delay(0);
  const input = {
    ...(await loadComparisonInput(services, photo, pendingThumbnail)),
    isContourChosen: isChosenByTap(photo.edits?.correction),
  };
  await delay(0);
  if (input.image === null || !isMeasurementOutdated(photo.measurement)) return input;

  const measurement = await measurePhotoAsync(input.image, {
    correction: getContourCorrection(photo.measurement),
    coin: photo.sizeReference?.coin ?? null,
  });
  return { ...input, measurement };
}

function getContourCorrection({
  isTraced,
  contour,
  seedPoint,
}: Measurement): MeasureOptions["correction"] {
  if (isTraced) return { kind: "storedTrace", contour };
  return seedPoint === null ? null : { kind: "storedTap", seedPoint, contour };
}
