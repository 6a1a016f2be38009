import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto } from "@/lib/database/photos";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { checkPhotoFiles } from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { getDefaultBaselineId } from "@/lib/rules/photos/baseline";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import type { CoreServices, FileStore } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";

import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";

export async function setBaseline(
  services: CoreServices,
  photoId: string,
  control: RevisionControl,
): Promise<void> {
  const { database, clock } = services;
  const { spotId } = await runRead(database, (reader) => selectPhoto(reader, photoId));
  const stored = await readSpotWithPhotos(services, spotId);
  const spot = { ...stored.spot, baselinePhotoId: photoId, isBaselineChosen: true };
  const revision = await planRevision(services, { stored, edited: { ...stored, spot } }, control);
  await requireConfirmation(control, revision.effects);

  await enqueueWrite(() =>
    runTransaction(database, (transaction) => storeRevision(transaction, revision, clock.getNow())),
  );
}

/** Makes the earliest usable photo the baseline if it precedes one that the user did not choose. */
export async function applyDefaultBaseline(
  fileStore: FileStore,
  { spot, photos }: SpotWithPhotos,
): Promise<SpotWithPhotos> {
  const checkedPhotos = await checkPhotoFiles(fileStore, sortPhotos(photos));
  return { spot: { ...spot, baselinePhotoId: getDefaultBaselineId(spot, checkedPhotos) }, photos };
}
