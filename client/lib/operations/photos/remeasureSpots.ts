import { partition } from "es-toolkit";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { selectOutdatedSpotIds, upsertAnalysis } from "@/lib/database/analyses";
import { runRead, runTransaction } from "@/lib/database/connection";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { checkPhotoFiles } from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

import { isMeasurementOutdated, reanalyzePhotos } from "./reanalyzePhotos";

/** Remeasures and compares the whole spot if an earlier `algorithmVersion` measured any photo. */
export function remeasureSpot(services: CoreServices, spotId: string): Promise<void> {
  const { database, fileStore } = services;
  return enqueueWrite(async () => {
    const { spot, photos } = await readSpotWithPhotos(services, spotId);
    const outdatedPhotos = photos.filter(({ measurement }) => isMeasurementOutdated(measurement));
    const checkedPhotos = await checkPhotoFiles(fileStore, outdatedPhotos);
    if (checkedPhotos.every(({ isFileMissing }) => isFileMissing)) return;

    const [[baseline], followUps] = partition(photos, ({ id }) => id === spot.baselinePhotoId);
    const results = await reanalyzePhotos(services, baseline, followUps, {
      stalePhotoIds: new Set(),
    });
    await runTransaction(database, async (transaction) => {
      for (const photo of results) await upsertAnalysis(transaction, photo);
    });
  });
}

/** Returns the number of outdated spots. */
export async function remeasureOutdatedSpots(services: CoreServices): Promise<number> {
  const spotIds = await runRead(services.database, (reader) =>
    selectOutdatedSpotIds(reader, ALGORITHM_VERSION),
  );
  for (const spotId of spotIds) await remeasureSpot(services, spotId);
  return spotIds.length;
}
