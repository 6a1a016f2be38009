import { runExclusively, runTransaction } from "@/lib/database/connection";
import { deletePhotoRow, selectPhoto } from "@/lib/database/photos";
import { deleteReportRows, selectReports } from "@/lib/database/reports";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";

import { readSpotWithPhotos, storeBaseline } from "./baseline";
import { deleteUnreferencedFiles, listPhotoPaths } from "./files";
import { reanalyzePhotos } from "./reanalyzePhotos";
import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite } from "./writeQueue";

/**
 * Deletes the photo and the stored reports that contain it. Deleting the baseline promotes the
 * earliest remaining photo.
 */
export function deletePhoto(
  services: CoreServices,
  photoId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, fileStore } = services;
  return enqueueWrite(async () => {
    const photo = await runExclusively(() => selectPhoto(database, photoId));
    const { spot, photos } = await readSpotWithPhotos(services, photo.spotId);
    const allReports = await runExclusively(() => selectReports(database));
    const reports = allReports.filter(({ photoIds }) => photoIds.includes(photoId));

    const isBaseline = spot.baselinePhotoId === photoId;
    const remainingPhotos = photos.filter(({ id }) => id !== photoId);
    const reanalyzedPhotos =
      isBaseline && remainingPhotos.length > 0
        ? await reanalyzePhotos(services, remainingPhotos[0], remainingPhotos, onProgress)
        : [];

    await runTransaction(database, async () => {
      if (isBaseline) await storeBaseline(services, spot, reanalyzedPhotos);
      await deletePhotoRow(database, photoId);
      await deleteReportRows(database, reports);
    });
    await deleteUnreferencedFiles(fileStore, [
      ...listPhotoPaths(photo),
      ...reports.map(({ filePath }) => filePath),
    ]);
    await syncRemindersAfterCommit(services);
  });
}
