import { isEqual, keyBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { runRead, runTransaction, type Transaction } from "@/lib/database/connection";
import { deleteZoneAlignmentRow } from "@/lib/database/zoneAlignments";
import {
  selectZone,
  selectZonePhoto,
  selectZonePhotos,
  upsertZonePhoto,
} from "@/lib/database/zones";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { commitWithNewFiles, createZonePhotoPaths } from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { assertNotInFuture } from "@/lib/rules/photoImport/photoImport";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { getCameraPhotoDates, sequencePhotos } from "@/lib/rules/zones/photoSequence";
import { AppError } from "@/types/errors";
import type { CoreServices, FileStore } from "@/types/services";
import type { ZonePhoto } from "@/types/zone";

import type { EncodedZonePhoto } from "./zoneImages";

export interface NewZonePhoto extends EncodedZonePhoto {
  zoneId: string;
  takenAt: Date;
  /** `takenAt` is the phone's time at the shutter, and the user has not changed it. */
  isDateFromClock: boolean;
}

/** Returns the new photo's id. Its search is pending unless it is the zone's oldest photo. */
export async function saveZonePhoto(
  services: CoreServices,
  { zoneId, takenAt, isDateFromClock, jpeg, thumbnailJpeg, aspectRatio }: NewZonePhoto,
): Promise<string> {
  const { database, fileStore, clock } = services;
  if (!isDateFromClock) assertNotInFuture(takenAt, clock.getNow());
  const id = createUuid();
  const paths = createZonePhotoPaths(id);

  await enqueueWrite(async () => {
    const storedPhotos = await runRead(database, async (reader) => {
      await selectZone(reader, zoneId);
      return selectZonePhotos(reader, zoneId);
    });
    if (!isDateFromClock) await assertNotDuplicate(fileStore, storedPhotos, thumbnailJpeg);
    const dates = isDateFromClock
      ? getCameraPhotoDates(storedPhotos, takenAt)
      : { takenAt, takenOn: getCalendarDay(takenAt) };
    const photo: ZonePhoto = {
      id,
      zoneId,
      ...dates,
      ...paths,
      aspectRatio,
      searchStatus: "pending",
    };
    const files = { [paths.filePath]: jpeg, [paths.thumbnailPath]: thumbnailJpeg };
    await commitWithNewFiles(fileStore, files, () =>
      runTransaction(database, (transaction) =>
        storePhotoSequence(transaction, storedPhotos, [...storedPhotos, photo]),
      ),
    );
    await syncRemindersAfterCommit(services);
  });
  return id;
}

export async function setZonePhotoDate(
  services: CoreServices,
  photoId: string,
  takenAt: Date,
): Promise<void> {
  const { database, clock } = services;
  assertNotInFuture(takenAt, clock.getNow());
  await enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      const { zoneId } = await selectZonePhoto(transaction, photoId);
      const storedPhotos = await selectZonePhotos(transaction, zoneId);
      const editedPhotos = storedPhotos.map((photo) =>
        photo.id === photoId ? { ...photo, takenAt, takenOn: getCalendarDay(takenAt) } : photo,
      );
      await storePhotoSequence(transaction, storedPhotos, editedPhotos);
    });
    await syncRemindersAfterCommit(services);
  });
}

/** Stores `editedPhotos` in order, and drops the alignments that the order made stale. Marks stay. */
export async function storePhotoSequence(
  transaction: Transaction,
  storedPhotos: ZonePhoto[],
  editedPhotos: ZonePhoto[],
): Promise<void> {
  const storedPhotosById = keyBy(storedPhotos, ({ id }) => id);
  for (const photo of sequencePhotos(storedPhotos, editedPhotos)) {
    if (isEqual(photo, storedPhotosById[photo.id])) continue;
    await upsertZonePhoto(transaction, photo);
    if (photo.searchStatus !== "aligned") await deleteZoneAlignmentRow(transaction, photo.id);
  }
}

/** A picture that is compared with itself shows no new mark, which would read as a result. */
async function assertNotDuplicate(
  fileStore: FileStore,
  photos: ZonePhoto[],
  thumbnailJpeg: Uint8Array,
): Promise<void> {
  for (const { id, filePath, thumbnailPath } of photos) {
    if (thumbnailPath === null) continue;
    if (!(await fileStore.hasFile(filePath)) || !(await fileStore.hasFile(thumbnailPath))) continue;
    const storedJpeg = await fileStore.readFile(thumbnailPath);
    if (
      storedJpeg.length === thumbnailJpeg.length &&
      storedJpeg.every((byte, index) => byte === thumbnailJpeg[index])
    ) {
      throw new AppError("photoDuplicate", `the picture equals zonePhotoId=${id}`);
    }
  }
}
