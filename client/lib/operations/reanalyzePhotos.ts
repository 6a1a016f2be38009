import { delay } from "es-toolkit";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { comparePhotos } from "@/lib/analysis/comparePhotos";
import { measurePhoto, type MeasureOptions } from "@/lib/analysis/measurePhoto";
import type { ComparisonInput, Measurement } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";

import { loadComparisonInput } from "./thumbnails";

export function isMeasurementOutdated(measurement: Measurement): boolean {
  return measurement.algorithmVersion < ALGORITHM_VERSION;
}

/**
 * Compares each of a spot's `photos` with `baseline`, after remeasuring any that are outdated.
 * `photos` may include `baseline`. The result starts with the baseline, and nothing is stored.
 */
export async function reanalyzePhotos(
  services: CoreServices,
  baseline: AnalyzedPhoto,
  photos: AnalyzedPhoto[],
  onProgress?: ProgressListener,
): Promise<AnalyzedPhoto[]> {
  const followUps = photos.filter(({ id }) => id !== baseline.id);
  const baselineInput = await loadCurrentInput(services, baseline);
  const results: AnalyzedPhoto[] = [
    { ...baseline, measurement: baselineInput.measurement, comparison: null },
  ];

  for (const [index, photo] of followUps.entries()) {
    onProgress?.({ completedCount: index, totalCount: followUps.length });
    // Yields to the event loop, so that progress renders between photos.
    await delay(0);
    const input = await loadCurrentInput(services, photo);
    const comparison = comparePhotos(baselineInput, input);
    results.push({ ...photo, measurement: input.measurement, comparison });
  }
  return results;
}

async function loadCurrentInput(
  services: CoreServices,
  photo: AnalyzedPhoto,
): Promise<ComparisonInput> {
  const input = await loadComparisonInput(services, photo);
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
