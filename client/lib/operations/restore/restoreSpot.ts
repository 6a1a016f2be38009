import { isEqual } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import type { SpotEntry } from "@/lib/backup/entries";
import { findPhoto } from "@/lib/database/photos";
import { upsertSpot } from "@/lib/database/spots";
import { hasSymptom, upsertSymptom } from "@/lib/database/symptoms";
import type { LocationPhoto, Spot } from "@/types/spot";

import { createLocationPhotoPath } from "../files";
import { type RestoreContext, writeNewFile } from "./restoreContext";

export async function addSpot(context: RestoreContext, entry: SpotEntry): Promise<void> {
  const locationPhoto = await addLocationPhoto(context, entry);
  await upsertSpot(context.transaction, { ...entry.spot, locationPhoto });
  context.counts.spotCount++;
}

/** Fills in the baseline, pin and location photo that `storedSpot` lacks. Its other fields stay. */
export async function completeSpot(
  context: RestoreContext,
  storedSpot: Spot,
  entry: SpotEntry,
): Promise<void> {
  // A pin determines the body area and side, so it must not contradict those on the phone.
  const isPinValid =
    storedSpot.bodyArea === entry.spot.bodyArea && storedSpot.side === entry.spot.side;
  const spot: Spot = {
    ...storedSpot,
    baselinePhotoId: storedSpot.baselinePhotoId ?? entry.spot.baselinePhotoId,
    isBaselineChosen: (storedSpot.baselinePhotoId === null ? entry.spot : storedSpot)
      .isBaselineChosen,
    pin: storedSpot.pin ?? (isPinValid ? entry.spot.pin : null),
    locationPhoto: await completeLocationPhoto(context, storedSpot.locationPhoto, entry),
  };
  if (spot.pin !== storedSpot.pin) context.counts.pinCount++;
  if (!isEqual(spot, storedSpot)) await upsertSpot(context.transaction, spot);
}

/** The spot's photos must already be stored. */
export async function addSymptoms(
  { transaction, counts }: RestoreContext,
  { spot, symptoms }: SpotEntry,
): Promise<void> {
  for (const symptom of symptoms) {
    if (await hasSymptom(transaction, symptom.id)) continue;
    const photo = symptom.photoId === null ? null : await findPhoto(transaction, symptom.photoId);
    await upsertSymptom(transaction, {
      ...symptom,
      spotId: spot.id,
      loggedAt: photo?.takenAt ?? symptom.loggedAt,
    });
    counts.symptomCount++;
  }
}

async function completeLocationPhoto(
  context: RestoreContext,
  storedPhoto: LocationPhoto | null,
  entry: SpotEntry,
): Promise<LocationPhoto | null> {
  const backupPhoto = entry.spot.locationPhoto;
  if (backupPhoto === null || entry.locationJpeg === null) return storedPhoto;
  if (storedPhoto === null) return addLocationPhoto(context, entry);
  if (await context.services.fileStore.hasFile(storedPhoto.filePath)) return storedPhoto;

  const filePath = createLocationPhotoPath(createUuid());
  await writeNewFile(context, filePath, entry.locationJpeg);
  context.counts.repairedPhotoCount++;
  // The phone's marker is meaningful only on the image on which it was placed.
  const isSameImage = storedPhoto.filePath === createLocationPhotoPath(backupPhoto.fileId);
  const { aspectRatio, marker } = isSameImage ? storedPhoto : backupPhoto;
  return { filePath, aspectRatio, marker };
}

async function addLocationPhoto(
  context: RestoreContext,
  { spot, locationJpeg }: SpotEntry,
): Promise<LocationPhoto | null> {
  if (spot.locationPhoto === null) return null;
  const { fileId, aspectRatio, marker } = spot.locationPhoto;
  const isPathTaken = await context.services.fileStore.hasFile(createLocationPhotoPath(fileId));
  const filePath = createLocationPhotoPath(isPathTaken ? createUuid() : fileId);
  await writeNewFile(context, filePath, locationJpeg);
  context.counts.locationPhotoCount++;
  return { filePath, aspectRatio, marker };
}
