import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { getCorrectedReferences } from "@/lib/rules/photos/physicalScale";
import type { CoreServices } from "@/types/services";

import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";

/** Corrects every size reference of the spot that disagrees with that of `photoId`. */
export async function chooseScale(
  services: CoreServices,
  photoId: string,
  control: RevisionControl,
): Promise<void> {
  const { database, clock } = services;
  const { spotId } = await runRead(database, (reader) => selectPhoto(reader, photoId));
  const stored = await readSpotWithPhotos(services, spotId);
  const chosenPhoto = stored.photos.find(({ id }) => id === photoId);
  if (chosenPhoto === undefined) return;

  const references = getCorrectedReferences(stored.photos, chosenPhoto);
  const photos = stored.photos.map((photo) => {
    const sizeReference = references.get(photo);
    if (sizeReference === undefined) return photo;
    return { ...photo, sizeReference, edits: photo.edits && { ...photo.edits, scaleMark: null } };
  });
  // Only a comparison without an alignment takes its scale from the baseline's reference.
  const stalePhotos = photos.filter(
    ({ comparison }) => comparison?.isScaleVerified && comparison.alignment === null,
  );
  const revision = await planRevision(
    services,
    { stored, edited: { ...stored, photos } },
    { stalePhotoIds: new Set(stalePhotos.map(({ id }) => id)), onProgress: control.onProgress },
  );
  if (revision.effects.loweredWarning !== null)
    await requireConfirmation(control, revision.effects);

  await enqueueWrite(() =>
    runTransaction(database, (transaction) => storeRevision(transaction, revision, clock.getNow())),
  );
}
