import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { selectOutdatedSpotIds, upsertAnalysis } from "@/lib/database/analyses";
import { runExclusively, runTransaction } from "@/lib/database/connection";
import { selectPhoto, selectSpotPhotos } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import type { AnalyzedPhoto } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";
import type { Spot } from "@/types/spot";

import { isMeasurementOutdated, reanalyzePhotos } from "./reanalyzePhotos";
import { enqueueWrite } from "./writeQueue";

export function setBaseline(
  services: CoreServices,
  photoId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database } = services;
  return enqueueWrite(async () => {
    const baseline = await runExclusively(() => selectPhoto(database, photoId));
    const { spot, photos } = await readSpotWithPhotos(services, baseline.spotId);
    const reanalyzedPhotos = await reanalyzePhotos(services, baseline, photos, onProgress);
    await runTransaction(database, () => storeBaseline(services, spot, reanalyzedPhotos));
  });
}

/** Remeasures and compares the whole spot if an earlier `algorithmVersion` measured any photo. */
export function remeasureSpot(services: CoreServices, spotId: string): Promise<void> {
  const { database, fileStore } = services;
  return enqueueWrite(async () => {
    const { spot, photos } = await readSpotWithPhotos(services, spotId);
    const baseline = photos.find(({ id }) => id === spot.baselinePhotoId);
    const outdatedPhotos = photos.filter(({ measurement }) => isMeasurementOutdated(measurement));
    const hasFileFlags = await Promise.all(
      outdatedPhotos.map(({ filePath }) => fileStore.hasFile(filePath)),
    );
    if (baseline === undefined || !hasFileFlags.includes(true)) return;

    const reanalyzedPhotos = await reanalyzePhotos(services, baseline, photos);
    await runTransaction(database, () => storeBaseline(services, spot, reanalyzedPhotos));
  });
}

/** Returns the number of outdated spots. */
export async function remeasureOutdatedSpots(services: CoreServices): Promise<number> {
  const spotIds = await runExclusively(() =>
    selectOutdatedSpotIds(services.database, ALGORITHM_VERSION),
  );
  for (const spotId of spotIds) await remeasureSpot(services, spotId);
  return spotIds.length;
}

export function readSpotWithPhotos(
  { database }: CoreServices,
  spotId: string,
): Promise<{ spot: Spot; photos: AnalyzedPhoto[] }> {
  return runExclusively(async () => ({
    spot: await selectSpot(database, spotId),
    photos: await selectSpotPhotos(database, spotId),
  }));
}

/** Stores the result of `reanalyzePhotos`, which is empty for no photos. Needs a transaction. */
export async function storeBaseline(
  { database, clock }: CoreServices,
  spot: Spot,
  reanalyzedPhotos: AnalyzedPhoto[],
): Promise<void> {
  const baselinePhotoId = reanalyzedPhotos.at(0)?.id ?? null;
  if (baselinePhotoId !== spot.baselinePhotoId) {
    await upsertSpot(database, { ...spot, baselinePhotoId, updatedAt: clock.getNow() });
  }
  for (const photo of reanalyzedPhotos) await upsertAnalysis(database, photo);
}
