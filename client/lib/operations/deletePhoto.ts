import { runRead, runTransaction } from "@/lib/database/connection";
import { deletePhotoRow, selectPhoto } from "@/lib/database/photos";
import { deleteDependentReports } from "@/lib/database/reports";
import { sortPhotos } from "@/lib/rules/photoOrder";
import type { CoreServices } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";

import { deleteUnreferencedFiles, listPhotoPaths } from "./files";
import {
  planRevision,
  readSpotWithPhotos,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";
import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite } from "./writeQueue";

/**
 * Deletes the photo and the stored reports that contain it. Deleting the baseline promotes the
 * earliest remaining photo.
 */
export async function deletePhoto(
  services: CoreServices,
  photoId: string,
  control: RevisionControl,
): Promise<void> {
  const { database, fileStore, clock } = services;
  const photo = await runRead(database, (reader) => selectPhoto(reader, photoId));
  const stored = await readSpotWithPhotos(services, photo.spotId);
  const revision = await planRevision(
    services,
    { stored, edited: removePhoto(stored, photoId) },
    control,
  );
  await requireConfirmation(control, revision.effects);

  await enqueueWrite(async () => {
    const reportPaths = await runTransaction(database, async (transaction) => {
      await storeRevision(transaction, revision, clock.getNow());
      await deletePhotoRow(transaction, photoId);
      return deleteDependentReports(transaction, ({ photoIds }) => photoIds.includes(photoId));
    });
    await deleteUnreferencedFiles(fileStore, [...listPhotoPaths(photo), ...reportPaths]);
    await syncRemindersAfterCommit(services);
  });
}

function removePhoto({ spot, photos }: SpotWithPhotos, photoId: string): SpotWithPhotos {
  const remainingPhotos = sortPhotos(photos.filter(({ id }) => id !== photoId));
  if (spot.baselinePhotoId !== photoId) return { spot, photos: remainingPhotos };
  const baselinePhotoId = remainingPhotos.at(0)?.id ?? null;
  return { spot: { ...spot, baselinePhotoId, isBaselineChosen: false }, photos: remainingPhotos };
}
