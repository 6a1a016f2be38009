import { chunk, sumBy } from "es-toolkit";

import { upsertAnalysis } from "@/lib/database/analyses";
import { selectPhoto, selectSpotPhotoIds } from "@/lib/database/photos";
import { selectSpot } from "@/lib/database/spots";
import type { AnalyzedPhoto } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";

import { reanalyzePhotos } from "../reanalyzePhotos";

/** Bounds the contours in memory, whatever the number of photos of a spot. */
const BATCH_PHOTO_COUNT = 25;

interface Batch {
  baselinePhotoId: string;
  photoIds: string[];
}

/** Compares every photo of the spots with its spot's baseline. Needs a transaction. */
export async function recompareSpots(
  services: CoreServices,
  spotIds: Set<string>,
  onProgress: ProgressListener,
): Promise<void> {
  const { database } = services;
  const batches = await listBatches(services, spotIds);
  const totalCount = sumBy(batches, ({ photoIds }) => photoIds.length);
  let earlierCount = 0;

  for (const { baselinePhotoId, photoIds } of batches) {
    const baseline = await selectPhoto(database, baselinePhotoId);
    const photos: AnalyzedPhoto[] = [];
    for (const photoId of photoIds) photos.push(await selectPhoto(database, photoId));

    const results = await reanalyzePhotos(services, baseline, photos, ({ completedCount }) =>
      onProgress({ completedCount: earlierCount + completedCount, totalCount }),
    );
    for (const photo of results) await upsertAnalysis(database, photo);
    earlierCount += photoIds.length;
  }
}

async function listBatches({ database }: CoreServices, spotIds: Set<string>): Promise<Batch[]> {
  const batches: Batch[] = [];
  for (const spotId of spotIds) {
    const { baselinePhotoId } = await selectSpot(database, spotId);
    if (baselinePhotoId === null) continue;
    for (const photoIds of chunk(await selectSpotPhotoIds(database, spotId), BATCH_PHOTO_COUNT)) {
      batches.push({ baselinePhotoId, photoIds });
    }
  }
  return batches;
}
