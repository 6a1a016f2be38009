import type { BackupReader } from "@/lib/backup/backupReader";
import type { SpotEntry } from "@/lib/backup/entries";
import { selectSpotPhotoIds } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { AppError } from "@/types/errors";
import type { ProgressListener } from "@/types/progress";
import type { Spot } from "@/types/spot";

import type { RestoreContext } from "./restoreContext";
import { type PhotoOutcome, restorePhoto } from "./restorePhoto";
import { addLocations, addSpot, addSymptoms, addVisits, completeSpot } from "./restoreSpot";
import { restoreZone } from "./restoreZone";

/** Reads `reader` to its end, and stores each record before it reads the next. Returns the spot count. */
export async function restoreRecords(
  context: RestoreContext,
  { reader, storedSpots }: { reader: BackupReader; storedSpots: Spot[] },
  onProgress: ProgressListener,
): Promise<number> {
  const { photoCount, zonePhotoCount, zoneCount, maxSpotNumber } = reader.manifest;
  const totalCount = photoCount + zonePhotoCount;
  const readSpotIds = new Set<string>();
  let completedCount = 0;

  for (let index = 0; index < zoneCount; index++) {
    await restoreZone(context, await reader.readZone(), () => {
      onProgress({ completedCount: ++completedCount, totalCount });
      return reader.readZonePhoto();
    });
  }

  for (let entry = await reader.readSpot(); entry !== null; entry = await reader.readSpot()) {
    const spotId = entry.spot.id;
    if (readSpotIds.has(spotId)) throw new AppError("backupAltered", `duplicate spotId=${spotId}`);
    readSpotIds.add(spotId);

    const isStored = storedSpots.some(({ id }) => id === spotId);
    if (isStored) await completeSpot(context, entry);
    else await addSpot(context, entry, { storedSpots, maxSpotNumber });

    const spot = await selectSpot(context.transaction, spotId);
    const outcomes = new Map<string, PhotoOutcome>();
    for (let index = 0; index < entry.photoCount; index++) {
      const photoEntry = await reader.readPhoto();
      outcomes.set(photoEntry.photo.id, await restorePhoto(context, spot, photoEntry));
      onProgress({ completedCount: ++completedCount, totalCount });
    }
    assertValidReferences(entry, outcomes);
    await recordGains(
      context,
      { spot, isStored, backupBaselineId: entry.spot.baselinePhotoId },
      outcomes,
    );
    await addSpotDetails(context, entry);
  }
  return readSpotIds.size;
}

/** Also replaces a baseline that has moved to another spot, with the earliest remaining photo. */
async function recordGains(
  { transaction, changedSpots }: RestoreContext,
  {
    spot,
    isStored,
    backupBaselineId,
  }: { spot: Spot; isStored: boolean; backupBaselineId: string | null },
  outcomes: Map<string, PhotoOutcome>,
): Promise<void> {
  const isBaselineMoved =
    spot.baselinePhotoId !== null && outcomes.get(spot.baselinePhotoId) === "moved";
  if (isBaselineMoved) {
    const [baselinePhotoId = null] = await selectSpotPhotoIds(transaction, spot.id);
    await upsertSpot(transaction, { ...spot, baselinePhotoId, isBaselineChosen: false });
  }

  const [addedPhotoIds, repairedPhotoIds] = ["added", "repaired"].map(
    (expected) => new Set([...outcomes.keys()].filter((id) => outcomes.get(id) === expected)),
  );
  if ((isStored || isBaselineMoved) && addedPhotoIds.size + repairedPhotoIds.size > 0) {
    changedSpots.set(spot.id, { backupBaselineId, addedPhotoIds, repairedPhotoIds });
  }
}

async function addSpotDetails(context: RestoreContext, entry: SpotEntry): Promise<void> {
  await addSymptoms(context, entry);
  await addVisits(context, entry);
  if (entry.locationZone !== undefined) {
    const { record, photoEntry } = entry.locationZone;
    await restoreZone(context, record, () => Promise.resolve(photoEntry));
  }
  await addLocations(context, entry);
}

function assertValidReferences(
  { spot, symptoms }: SpotEntry,
  photoIds: Map<string, unknown>,
): void {
  const hasValidBaseline =
    spot.baselinePhotoId === null ? photoIds.size === 0 : photoIds.has(spot.baselinePhotoId);
  const hasValidSymptoms = symptoms.every(
    ({ photoId }) => photoId === null || photoIds.has(photoId),
  );
  if (!hasValidBaseline || !hasValidSymptoms) {
    throw new AppError("backupAltered", `spotId=${spot.id} references a photo that it lacks`);
  }
}
