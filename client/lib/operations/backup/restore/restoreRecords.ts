import type { BackupReader } from "@/lib/backup/backupReader";
import type { SpotEntry } from "@/lib/backup/entries";
import { AppError } from "@/types/errors";
import type { ProgressListener } from "@/types/progress";
import type { Spot } from "@/types/spot";

import type { RestoreContext, SpotGains } from "./restoreContext";
import { restorePhoto } from "./restorePhoto";
import { addLocations, addSpot, addSymptoms, addVisits, completeSpot } from "./restoreSpot";
import { restoreZone } from "./restoreZone";

/** Reads `reader` to its end, and stores each record before it reads the next. */
export async function restoreRecords(
  context: RestoreContext,
  { reader, storedSpots }: { reader: BackupReader; storedSpots: Spot[] },
  onProgress: ProgressListener,
): Promise<{ hasSharedSpot: boolean }> {
  const { photoCount: totalCount, zoneCount, maxSpotNumber } = reader.manifest;
  const readSpotIds = new Set<string>();
  let completedCount = 0;

  for (let index = 0; index < zoneCount; index++) {
    await restoreZone(context, await reader.readZone(), reader.readZonePhoto);
  }

  for (let entry = await reader.readSpot(); entry !== null; entry = await reader.readSpot()) {
    const spotId = entry.spot.id;
    if (readSpotIds.has(spotId)) throw new AppError("backupAltered", `duplicate spotId=${spotId}`);
    readSpotIds.add(spotId);

    const storedSpot = storedSpots.find(({ id }) => id === spotId);
    if (storedSpot === undefined) await addSpot(context, entry, { storedSpots, maxSpotNumber });
    else await completeSpot(context, storedSpot, entry);

    const photoIds = new Set<string>();
    const gains: SpotGains = {
      backupBaselineId: entry.spot.baselinePhotoId,
      addedPhotoIds: new Set(),
      repairedPhotoIds: new Set(),
    };
    for (let index = 0; index < entry.photoCount; index++) {
      const photoEntry = await reader.readPhoto();
      photoIds.add(photoEntry.photo.id);
      const outcome = await restorePhoto(context, spotId, photoEntry);
      if (outcome === "added") gains.addedPhotoIds.add(photoEntry.photo.id);
      if (outcome === "repaired") gains.repairedPhotoIds.add(photoEntry.photo.id);
      if (outcome !== "unchanged" && storedSpot !== undefined)
        context.changedSpots.set(spotId, gains);
      onProgress({ completedCount: ++completedCount, totalCount });
    }
    assertValidReferences(entry, photoIds);
    await addSymptoms(context, entry);
    await addVisits(context, entry);
    if (entry.locationZone !== undefined) {
      const { record, photoEntry } = entry.locationZone;
      await restoreZone(context, record, () => Promise.resolve(photoEntry));
    }
    await addLocations(context, entry);
  }
  return { hasSharedSpot: storedSpots.some(({ id }) => readSpotIds.has(id)) };
}

function assertValidReferences({ spot, symptoms }: SpotEntry, photoIds: Set<string>): void {
  const hasValidBaseline =
    spot.baselinePhotoId === null ? photoIds.size === 0 : photoIds.has(spot.baselinePhotoId);
  const hasValidSymptoms = symptoms.every(
    ({ photoId }) => photoId === null || photoIds.has(photoId),
  );
  if (!hasValidBaseline || !hasValidSymptoms) {
    throw new AppError("backupAltered", `spotId=${spot.id} references a photo that it lacks`);
  }
}
