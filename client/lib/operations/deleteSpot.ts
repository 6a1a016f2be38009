import { runExclusively, runTransaction } from "@/lib/database/connection";
import { deleteReportRows, selectReports } from "@/lib/database/reports";
import { deleteSpotRow } from "@/lib/database/spots";
import type { CoreServices } from "@/types/services";

import { readSpotWithPhotos } from "./baseline";
import { deleteUnreferencedFiles, listPhotoPaths } from "./files";
import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite, runRecoverableStep } from "./writeQueue";

/** Deletes the spot, its photos, symptoms and reminder, and the stored reports that contain it. */
export function deleteSpot(services: CoreServices, spotId: string): Promise<void> {
  const { database, fileStore, reminderScheduler } = services;
  return enqueueWrite(async () => {
    const { spot, photos } = await readSpotWithPhotos(services, spotId);
    const allReports = await runExclusively(() => selectReports(database));
    const reports = allReports.filter(({ spotIds }) => spotIds.includes(spotId));

    await runTransaction(database, async () => {
      await deleteSpotRow(database, spotId);
      await deleteReportRows(database, reports);
    });
    await deleteUnreferencedFiles(fileStore, [
      ...photos.flatMap(listPhotoPaths),
      ...reports.map(({ filePath }) => filePath),
      ...(spot.locationPhoto === null ? [] : [spot.locationPhoto.filePath]),
    ]);
    // The sync only sees pending reminders, and this also dismisses one that is on display.
    await runRecoverableStep("cancelReminder", () => reminderScheduler.cancelReminder(spotId));
    await syncRemindersAfterCommit(services);
  });
}
