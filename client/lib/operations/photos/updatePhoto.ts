import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto, upsertPhoto } from "@/lib/database/photos";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { assertNotInFuture } from "@/lib/rules/photoImport/photoImport";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { Photo } from "@/types/photo";
import type { CoreServices } from "@/types/services";

import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  storeRevision,
} from "./reviseSpot";
import { applyDefaultBaseline } from "./setBaseline";

export type PhotoChanges = Partial<Pick<Photo, "note" | "takenAt">>;

/** A new date can replace the baseline. The symptoms that were logged with the photo follow it. */
export async function updatePhoto(
  services: CoreServices,
  photoId: string,
  changes: PhotoChanges,
  control: RevisionControl,
): Promise<void> {
  const { database, fileStore, clock } = services;
  const { takenAt } = changes;
  if (takenAt === undefined) return updateFields(services, photoId, changes);
  assertNotInFuture(takenAt, clock.getNow());

  const { spotId } = await runRead(database, (reader) => selectPhoto(reader, photoId));
  const stored = await readSpotWithPhotos(services, spotId);
  const fields = { ...changes, takenOn: getCalendarDay(takenAt), conflictingPhotoId: null };
  const photos = stored.photos.map((photo) =>
    photo.id === photoId ? { ...photo, ...fields } : photo,
  );
  const edited = await applyDefaultBaseline(fileStore, { ...stored, photos });
  const revision = await planRevision(services, { stored, edited }, control);

  const { newBaseline, loweredWarning } = revision.effects;
  if (newBaseline !== null || loweredWarning !== null)
    await requireConfirmation(control, revision.effects);

  await enqueueWrite(async () => {
    await runTransaction(database, (transaction) =>
      storeRevision(transaction, revision, clock.getNow()),
    );
    await syncRemindersAfterCommit(services);
  });
}

/** For fields that affect no level. */
function updateFields(
  { database }: CoreServices,
  photoId: string,
  changes: Omit<PhotoChanges, "takenAt">,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      await upsertPhoto(transaction, { ...(await selectPhoto(transaction, photoId)), ...changes });
    }),
  );
}
