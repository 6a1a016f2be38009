import { delay } from "es-toolkit";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { comparePhotos } from "@/lib/analysis/comparePhotos";
import { type MeasureOptions, measurePhoto } from "@/lib/analysis/measurePhoto";
import type { ComparisonInput, Measurement } from "@/types/analysis";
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
    // Yields to the event loop, so that progress renders between photos.
    await delay(0);
    const input = await loadCurrentInput(services, photo, pendingThumbnails?.get(photo.id));
    const isImageMissing = baselineInput.image === null || input.image === null;
    results.push(
      isImageMissing && !stalePhotoIds.has(photo.id)
        ? photo
        : {
            ...photo,
            measurement: input.measurement,
            comparison: comparePhotos(baselineInput, input),
          },
    );
  }
  return results;
}

async function loadCurrentInput(
  services: FileServices,
  photo: AnalyzedPhoto,
  pendingThumbnail: Uint8Array | undefined,
): Promise<ComparisonInput> {
  const input = await loadComparisonInput(services, photo, pendingThumbnail);
  if (input.image === null || !isMeasurementOutdated(photo.measurement)) return input;

  const measurement = measurePhoto(input.image, {
    correction: getContourCorrection(photo.measurement),
    coin: photo.sizeReference?.coin ?? null,
  });
  return { ...input, measurement };
}

function getContourCorrection(measurement: Measurement): MeasureOptions["correction"] {
  if (measurement.isTraced) return { kind: "storedTrace", contour: measurement.contour };
  return measurement.seedPoint === null ? null : { kind: "tap", seedPoint: measurement.seedPoint };
}
