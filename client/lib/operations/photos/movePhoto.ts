import { runRead, runTransaction, type Transaction } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { deleteDependentReports } from "@/lib/database/reports";
import { selectSpotSymptoms, upsertSymptom } from "@/lib/database/symptoms";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { assertNotDuplicate } from "@/lib/rules/photoImport/duplicates";
import type { Photo } from "@/types/photo";
import type { CoreServices } from "@/types/services";

import { planRemoval } from "./deletePhoto";
import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";
import { addPhoto } from "./savePhoto";

export interface PhotoMove {
  photoId: string;
  destinationSpotId: string;
}

/**
 * Moves a photo and the symptoms that were logged with it, and reassesses both spots. Deletes the
 * stored reports that show the photo under its former spot. Always asks for confirmation.
 */
export async function movePhoto(
  services: CoreServices,
  { photoId, destinationSpotId }: PhotoMove,
  control: RevisionControl,
): Promise<void> {
  const { database, fileStore, clock } = services;
  const photo = await runRead(database, (reader) => selectPhoto(reader, photoId));
  if (photo.spotId === destinationSpotId) return;
  const destination = await readSpotWithPhotos(services, destinationSpotId);
  assertNotDuplicate(destination.photos, { ...photo, luminance: photo.measurement.luminance });

  const movedPhoto = { ...photo, spotId: destinationSpotId, conflictingPhotoId: null };
  const removal = await planRemoval(services, photo, control);
  const addition = await planRevision(
    services,
    { stored: destination, edited: addPhoto(destination, movedPhoto, null) },
    { stalePhotoIds: new Set([photoId]), onProgress: control.onProgress },
  );
  await requireConfirmation(control, removal.effects, {
    label: destination.spot.label,
    effects: addition.effects,
  });

  await enqueueWrite(async () => {
    const reportPaths = await runTransaction(database, async (transaction) => {
      await storeRevision(transaction, removal, clock.getNow());
      await storeRevision(transaction, addition, clock.getNow());
      await moveSymptoms(transaction, photo, destinationSpotId);
      return deleteDependentReports(transaction, ({ photoIds }) => photoIds.includes(photoId));
    });
    await deleteUnreferencedFiles(fileStore, reportPaths);
    await syncRemindersAfterCommit(services);
  });
}

async function moveSymptoms(
  transaction: Transaction,
  photo: Photo,
  destinationSpotId: string,
): Promise<void> {
  for (const symptom of await selectSpotSymptoms(transaction, photo.spotId)) {
    if (symptom.photoId !== photo.id) continue;
    await upsertSymptom(transaction, { ...symptom, spotId: destinationSpotId });
  }
}
