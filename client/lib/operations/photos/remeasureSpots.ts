import { isEqual, pick, sortBy } from "es-toolkit";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { selectOutdatedSpotIds, upsertAnalysis } from "@/lib/database/analyses";
import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto, selectSpotPhotos } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { enqueueWrite, runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import { getRemeasuredWarning } from "@/lib/rules/attention/remeasuredWarning";
import { getRevisionEffects } from "@/lib/rules/attention/revisionEffects";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import { hasErrorCode } from "@/types/errors";
import type { AnalyzedPhoto, PhotoAnalysis } from "@/types/photo";
import type { CoreServices } from "@/types/services";

import { isMeasurementOutdated, reanalyzePhotos } from "./reanalyzePhotos";

/** A result is stored only if these fields of the photo and its baseline are still the same. */
const INPUT_FIELDS = ["id", "thumbnailPath", "sizeReference", "measurement"] as const;

/**
 * Remeasures the photos of an earlier `algorithmVersion`, most urgent spot first, and returns the
 * number of their spots. Each photo is stored on its own, so a restart resumes with the next one.
 */
export async function remeasureOutdatedSpots(
  services: CoreServices,
  onSpotRemeasured: (() => void) | void,
): Promise<number> {
  const spotIds = await runRead(services.database, (reader) =>
    selectOutdatedSpotIds(reader, ALGORITHM_VERSION),
  );
  if (spotIds.length === 0) return 0;

  const overviews = (await listSpots(services)).filter(({ spot }) => spotIds.includes(spot.id));
  for (const { spot } of sortByUrgency(overviews)) {
    await runRecoverableStep(`remeasuring spotId=${spot.id}`, () =>
      ignoreDeletion(remeasureSpot(services, spot.id)),
    );
    if (onSpotRemeasured) onSpotRemeasured();
  }
  return spotIds.length;
}

export function dismissRemeasuredWarning(
  { database }: CoreServices,
  spotId: string,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const spot = await selectSpot(transaction, spotId);
      await upsertSpot(transaction, { ...spot, remeasuredWarning: null });
    }),
  );
}

/** Older photos come first, so that a partly remeasured series never imitates a rising border. */
async function remeasureSpot(services: CoreServices, spotId: string): Promise<void> {
  const { spot, photos } = await readSpotWithPhotos(services, spotId);
  const outdatedPhotos = photos.filter(({ measurement }) => isMeasurementOutdated(measurement));
  for (const { id } of sortBy(outdatedPhotos, [
    ({ id }) => (id === spot.baselinePhotoId ? 0 : 1),
  ])) {
    await ignoreDeletion(remeasurePhoto(services, id));
  }
}

/** The analysis runs outside the write queue, so the user's edits never wait for it. */
async function remeasurePhoto(services: CoreServices, photoId: string): Promise<void> {
  const [baseline, photo] = await runRead(services.database, async (reader) => {
    const stored = await selectPhoto(reader, photoId);
    const { baselinePhotoId } = await selectSpot(reader, stored.spotId);
    return [await selectPhoto(reader, baselinePhotoId ?? photoId), stored];
  });
  if (!isMeasurementOutdated(photo.measurement)) return;

  const followUps = photo.id === baseline.id ? [] : [photo];
  const results = await reanalyzePhotos(services, baseline, followUps, {
    stalePhotoIds: new Set(),
  });
  const { measurement, comparison } = results[results.length - 1];
  // A missing file leaves the stored analysis as it is.
  if (isMeasurementOutdated(measurement)) return;
  await enqueueWrite(() =>
    storeRemeasurement(services, baseline, photo, { measurement, comparison }),
  );
}

async function storeRemeasurement(
  services: CoreServices,
  baseline: AnalyzedPhoto,
  photo: AnalyzedPhoto,
  analysis: PhotoAnalysis,
): Promise<void> {
  const { isPro } = await loadEntitlement(services);
  const context = { isPro, now: services.clock.getNow() };
  await runTransaction(services.database, async (transaction) => {
    const spot = await selectSpot(transaction, photo.spotId);
    const photos = sortPhotos(await selectSpotPhotos(transaction, spot.id));
    const isUnchanged = [baseline, photo].every((input) =>
      photos.some((current) => isEqual(pick(current, INPUT_FIELDS), pick(input, INPUT_FIELDS))),
    );
    // An edit of any of these has analyzed the photo again itself.
    if (spot.baselinePhotoId !== baseline.id || !isUnchanged) return;

    const revisedPhotos = photos.map((current) =>
      current.id === photo.id ? { ...current, ...analysis } : current,
    );
    const effects = getRevisionEffects({ spot, photos }, { spot, photos: revisedPhotos }, context);
    await upsertAnalysis(transaction, { id: photo.id, ...analysis });
    await upsertSpot(transaction, {
      ...spot,
      remeasuredWarning: getRemeasuredWarning(spot.remeasuredWarning, effects),
    });
  });
}

/** The user may delete a photo or a spot while it is being remeasured. */
async function ignoreDeletion(operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!hasErrorCode(error, "recordMissing")) throw error;
  }
}
