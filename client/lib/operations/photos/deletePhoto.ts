import { runRead } from "@/lib/database/connection";
import { deletePhotoRow, selectPhoto } from "@/lib/database/photos";
import { deleteDependentReports } from "@/lib/database/reports";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteUnreferencedFiles, listPhotoPaths } from "@/lib/operations/storage/files";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import { retainFrameWidths } from "@/lib/rules/photos/physicalScale";
import type { Photo } from "@/types/photo";
import type { CoreServices } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";

import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  type SpotRevision,
  storeRevision,
} from "./reviseSpot";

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
  const revision = await planRemoval(services, photo, control);
  await requireConfirmation(control, revision.effects);

  await enqueueWrite(async () => {
    const reportPaths = await runDeletion(services, async (transaction) => {
      await storeRevision(transaction, revision, clock.getNow());
      await deletePhotoRow(transaction, photoId);
      return deleteDependentReports(transaction, ({ photoIds }) => photoIds.includes(photoId));
    });
    await deleteUnreferencedFiles(fileStore, [...listPhotoPaths(photo), ...reportPaths]);
    await syncRemindersAfterCommit(services);
  });
}

/** Plans the photo's spot without it. The other photos keep the millimeters that it gave them. */
export async function planRemoval(
  services: CoreServices,
  photo: Photo,
  { onProgress }: RevisionControl,
): Promise<SpotRevision> {
  const stored = await readSpotWithPhotos(services, photo.spotId);
  const edited = removePhoto(stored, photo.id);
  const revision = await planRevision(services, { stored, edited }, { onProgress });
  const photos = retainFrameWidths(stored.photos, revision.revised.photos);
  return { ...revision, revised: { ...revision.revised, photos } };
}

function removePhoto({ spot, photos }: SpotWithPhotos, photoId: string): SpotWithPhotos {
  const remainingPhotos = sortPhotos(photos.filter(({ id }) => id !== photoId));
  if (spot.baselinePhotoId !== photoId) return { spot, photos: remainingPhotos };
  const baselinePhotoId = remainingPhotos.at(0)?.id ?? null;
  return { spot: { ...spot, baselinePhotoId, isBaselineChosen: false }, photos: remainingPhotos };
}
