import { runTransaction } from "@/lib/database/connection";
import { selectPhoto, upsertPhoto } from "@/lib/database/photos";
import { assertNotInFuture } from "@/lib/rules/photoImport";
import type { Photo } from "@/types/photo";
import type { CoreServices } from "@/types/services";

import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite } from "./writeQueue";

export type PhotoChanges = Partial<Pick<Photo, "note" | "takenAt">>;

export function updatePhoto(
  services: CoreServices,
  photoId: string,
  changes: PhotoChanges,
): Promise<void> {
  const { database, clock } = services;
  return enqueueWrite(async () => {
    if (changes.takenAt !== undefined) assertNotInFuture(changes.takenAt, clock.getNow());
    await runTransaction(database, async () => {
      await upsertPhoto(database, { ...(await selectPhoto(database, photoId)), ...changes });
    });
    await syncRemindersAfterCommit(services);
  });
}
