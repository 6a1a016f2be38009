import { runTransaction } from "@/lib/database/connection";
import { deleteDependentReports } from "@/lib/database/reports";
import { deleteSpotRow } from "@/lib/database/spots";
import type { CoreServices } from "@/types/services";

import { deleteUnreferencedFiles, listPhotoPaths } from "./files";
import { deleteLocationZones } from "./locationPhoto";
import { readSpotWithPhotos } from "./reviseSpot";
import { syncRemindersAfterCommit } from "./syncReminders";
import { enqueueWrite, runRecoverableStep } from "./writeQueue";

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
