import { v4 as createUuid } from "uuid";

import { moveDatabaseAside } from "@/lib/database/connection";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

const SET_ASIDE_DIRECTORY = "setAside/";
/** Shots and thumbnails are left out, because each repeats one of these. */
const PHOTO_PATH_PATTERN = /(^|\/)(photos|zones|locations)\/[^/]+\.jpg$/;

export function isSetAsidePath(path: string): boolean {
  return path.startsWith(SET_ASIDE_DIRECTORY);
}

export function isPhotoPath(path: string): boolean {
  return PHOTO_PATH_PATTERN.test(path);
}

/**
 * Moves a damaged database and its files to where no cleanup deletes them, so that the app starts
 * empty. The database goes last, so that after an interruption the next launch offers this again.
 */
export function setDataAside({
  database,
  fileStore,
  reminderScheduler,
}: CoreServices): Promise<void> {
  return enqueueWrite(async () => {
    const directoryPath = SET_ASIDE_DIRECTORY + createUuid();
    for (const path of await fileStore.listFiles()) {
      if (!isSetAsidePath(path)) await fileStore.moveFile(path, `${directoryPath}/${path}`);
    }
    await moveDatabaseAside(database, directoryPath);
    await runRecoverableStep("cancelAllReminders", () => reminderScheduler.cancelAllReminders());
  });
}

export function deleteSetAsideData({ fileStore }: CoreServices): Promise<void> {
  return enqueueWrite(async () => {
    for (const path of (await fileStore.listFiles()).filter(isSetAsidePath))
      await fileStore.deleteFile(path);
  });
}

export async function listSetAsidePhotos({ fileStore }: CoreServices): Promise<string[]> {
  return (await fileStore.listFiles()).filter((path) => isSetAsidePath(path) && isPhotoPath(path));
}
