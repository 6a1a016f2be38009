import { runTransaction } from "@/lib/database/connection";
import { deleteDependentReports } from "@/lib/database/reports";
import { deleteSpotRow } from "@/lib/database/spots";
import { deleteLocationZones } from "@/lib/operations/location/locationPhoto";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteUnreferencedFiles, listPhotoPaths } from "@/lib/operations/storage/files";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Deletes the spot, its photos, symptoms and reminder, and the stored reports that contain it. */
export function deleteSpot(services: CoreServices, spotId: string): Promise<void> {
  const { database, fileStore, reminderScheduler } = services;
  return enqueueWrite(async () => {
    const { photos } = await readSpotWithPhotos(services, spotId);

    const obsoletePaths = await runTransaction(database, async (transaction) => {
      const locationPaths = await deleteLocationZones(transaction, spotId);
      await deleteSpotRow(transaction, spotId);
      const reportPaths = await deleteDependentReports(transaction, ({ spotIds }) =>
        spotIds.includes(spotId),
      );
      return [...locationPaths, ...reportPaths];
    });
    await deleteUnreferencedFiles(fileStore, [...photos.flatMap(listPhotoPaths), ...obsoletePaths]);
    // The sync only sees pending reminders, and this also dismisses one that is on display.
    await runRecoverableStep("cancelReminder", () => reminderScheduler.cancelReminder(spotId));
    await syncRemindersAfterCommit(services);
  });
}
