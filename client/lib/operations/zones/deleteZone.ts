import { compact } from "es-toolkit";

import type { Transaction } from "@/lib/database/connection";
import { deleteDependentReports } from "@/lib/database/reports";
import { selectZoneAlignments } from "@/lib/database/zoneAlignments";
import {
  deleteZonePhotoRow,
  deleteZoneRow,
  selectZonePhoto,
  selectZonePhotos,
} from "@/lib/database/zones";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { ZonePhoto } from "@/types/zone";

import { storePhotoSequence } from "./saveZonePhoto";

/** Deletes the zone, its photos, and the stored reports that show one. Its spots lose only their location. */
export function deleteZone(services: CoreServices, zoneId: string): Promise<void> {
  return enqueueWrite(async () => {
    const obsoletePaths = await runDeletion(services, async (transaction) => {
      const photos = await selectZonePhotos(transaction, zoneId);
      await deleteZoneRow(transaction, zoneId);
      return releasePhotoFiles(transaction, photos);
    });
    await deleteUnreferencedFiles(services.fileStore, obsoletePaths);
    await syncRemindersAfterCommit(services);
  });
}

/** Also deletes the stored reports that show it. The next photo must then be searched again. */
export function deleteZonePhoto(services: CoreServices, photoId: string): Promise<void> {
  return enqueueWrite(async () => {
    const obsoletePaths = await runDeletion(services, async (transaction) => {
      const photo = await selectZonePhoto(transaction, photoId);
      const storedPhotos = await selectZonePhotos(transaction, photo.zoneId);
      const alignments = await selectZoneAlignments(transaction, photo.zoneId);
      const dependentIds = alignments
        .filter(({ earlierPhotoId }) => earlierPhotoId === photoId)
        .map(({ zonePhotoId }) => zonePhotoId);
      const remainingPhotos = storedPhotos
        .filter(({ id }) => id !== photoId)
        .map((stored): ZonePhoto =>
          dependentIds.includes(stored.id) ? { ...stored, searchStatus: "pending" } : stored,
        );
      await deleteZonePhotoRow(transaction, photoId);
      await storePhotoSequence(transaction, storedPhotos, remainingPhotos);
      return releasePhotoFiles(transaction, [photo]);
    });
    await deleteUnreferencedFiles(services.fileStore, obsoletePaths);
    await syncRemindersAfterCommit(services);
  });
}

/** Deletes the rows of the reports that show `photos`, and returns every path that is now obsolete. */
async function releasePhotoFiles(transaction: Transaction, photos: ZonePhoto[]): Promise<string[]> {
  const reportPaths = await deleteDependentReports(transaction, ({ zonePhotoIds }) =>
    photos.some(({ id }) => zonePhotoIds.includes(id)),
  );
  const photoPaths = photos.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]);
  return [...compact(photoPaths), ...reportPaths];
}
