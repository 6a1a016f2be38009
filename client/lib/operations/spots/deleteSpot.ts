import { deleteDependentReports } from "@/lib/database/reports";
import { deleteSpotRow } from "@/lib/database/spots";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteUnreferencedFiles, listPhotoPaths } from "@/lib/operations/storage/files";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";

/** Deletes the spot, its photos, symptoms and reminder, and the stored reports that contain it. Zone photos stay. */
export function deleteSpot(services: CoreServices, spotId: string): Promise<void> {
  return enqueueWrite(async () => {
    const { photos } = await readSpotWithPhotos(services, spotId);
    const reportPaths = await runDeletion(services, async (transaction) => {
      await deleteSpotRow(transaction, spotId);
      return deleteDependentReports(transaction, ({ spotIds }) => spotIds.includes(spotId));
    });
    await deleteUnreferencedFiles(services.fileStore, [
      ...photos.flatMap(listPhotoPaths),
      ...reportPaths,
    ]);
    await syncRemindersAfterCommit(services);
  });
}
