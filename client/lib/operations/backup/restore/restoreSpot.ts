import { differenceBy, isEqual } from "es-toolkit";

import type { SpotEntry } from "@/lib/backup/entries";
import { findPhoto } from "@/lib/database/photos";
import { selectSpotLocations, upsertSpotLocation } from "@/lib/database/spotLocations";
import { selectMaxSpotNumber, selectSpot, upsertSpot } from "@/lib/database/spots";
import { hasSymptom, upsertSymptom } from "@/lib/database/symptoms";
import { selectSpotVisits, upsertVisit } from "@/lib/database/visits";
import { selectZonePhotos } from "@/lib/database/zones";
import type { Spot } from "@/types/spot";

import { hasSameFields, repairRecord, type RestoreContext } from "./restoreContext";

/** Keeps the spot's number unless another spot has it. `maxSpotNumber` is the backup's highest. */
export async function addSpot(
  { transaction, counts }: RestoreContext,
  { spot }: SpotEntry,
  { storedSpots, maxSpotNumber }: { storedSpots: Spot[]; maxSpotNumber: number },
): Promise<void> {
  const isNumberTaken = storedSpots.some(({ spotNumber }) => spotNumber === spot.spotNumber);
  const nextNumber = Math.max(maxSpotNumber, await selectMaxSpotNumber(transaction)) + 1;
  await upsertSpot(transaction, {
    ...spot,
    spotNumber: isNumberTaken ? nextNumber : (spot.spotNumber ?? nextNumber),
  });
  counts.spotCount++;
}

/** Fills in the baseline and the pin that the stored spot lacks. Its other fields stay. */
export async function completeSpot(context: RestoreContext, entry: SpotEntry): Promise<void> {
  await repairRecord(context, "spots", entry.spot);
  const storedSpot = await selectSpot(context.transaction, entry.spot.id);
  if (
    !hasSameFields<Spot>(storedSpot, entry.spot, [
      "label",
      "notes",
      "bodyArea",
      "side",
      "reminderMonths",
      "status",
    ])
  ) {
    context.differingNames.add(storedSpot.label);
  }

  // A pin determines the body area and side, so it must not contradict those on the phone.
  const isPinValid =
    storedSpot.bodyArea === entry.spot.bodyArea && storedSpot.side === entry.spot.side;
  const spot: Spot = {
    ...storedSpot,
    baselinePhotoId: storedSpot.baselinePhotoId ?? entry.spot.baselinePhotoId,
    isBaselineChosen: (storedSpot.baselinePhotoId === null ? entry.spot : storedSpot)
      .isBaselineChosen,
    pin: storedSpot.pin ?? (isPinValid ? entry.spot.pin : null),
  };
  if (spot.pin !== storedSpot.pin) context.counts.pinCount++;
  if (!isEqual(spot, storedSpot)) await upsertSpot(context.transaction, spot);
}

/** The spot's photos must already be stored. */
export async function addSymptoms(
  context: RestoreContext,
  { spot, symptoms }: SpotEntry,
): Promise<void> {
  const { transaction, counts } = context;
  for (const symptom of symptoms) {
    await repairRecord(context, "symptoms", symptom);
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

export async function addVisits(
  context: RestoreContext,
  { spot, visits }: SpotEntry,
): Promise<void> {
  const { transaction, counts } = context;
  for (const visit of visits) await repairRecord(context, "visits", visit);
  const storedVisits = await selectSpotVisits(transaction, spot.id);
  for (const visit of differenceBy(visits, storedVisits, ({ id }) => id)) {
    await upsertVisit(transaction, { ...visit, spotId: spot.id });
    counts.visitCount++;
  }
}

/** The zone photos must already be stored. A spot is in one zone, so the phone's zone wins. */
export async function addLocations(
  { transaction }: RestoreContext,
  { spot, locations }: SpotEntry,
): Promise<void> {
  const storedLocations = await selectSpotLocations(transaction, spot.id);
  const zoneId = storedLocations.at(0)?.zoneId;
  const zonePhotos = zoneId === undefined ? null : await selectZonePhotos(transaction, zoneId);
  for (const location of differenceBy(
    locations,
    storedLocations,
    ({ zonePhotoId }) => zonePhotoId,
  )) {
    if (zonePhotos?.every(({ id }) => id !== location.zonePhotoId)) continue;
    await upsertSpotLocation(transaction, { ...location, spotId: spot.id });
  }
}
