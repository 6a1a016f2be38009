import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";

import { upsertAnalysis } from "@/lib/database/analyses";
import type { Transaction } from "@/lib/database/connection";
import { selectSpotPhotos, upsertPhoto } from "@/lib/database/photos";
import { selectMaxSpotNumber, selectSpots, upsertSpot } from "@/lib/database/spots";

/** Adds copies of the oldest spot that share its files, which is far faster than measuring them. */
export async function cloneOldestSpot(transaction: Transaction, copyCount: number): Promise<void> {
  const [spot] = await selectSpots(transaction);
  const photos = await selectSpotPhotos(transaction, spot.id);
  const spotNumberOffset = await selectMaxSpotNumber(transaction);
  const baselineIndex = photos.findIndex(({ id }) => id === spot.baselinePhotoId);

  for (const copyNumber of range(1, copyCount + 1)) {
    const spotId = randomUUID();
    const copies = photos.map((photo) => ({ ...photo, id: randomUUID(), spotId }));
    const baselinePhotoId = copies.at(baselineIndex)?.id ?? null;
    const copy = {
      ...spot,
      id: spotId,
      spotNumber: spotNumberOffset + copyNumber,
      label: `Mole ${copyNumber}`,
    };
    await upsertSpot(transaction, { ...copy, baselinePhotoId: null });
    for (const photo of copies) {
      await upsertPhoto(transaction, photo);
      await upsertAnalysis(transaction, photo);
    }
    await upsertSpot(transaction, { ...copy, baselinePhotoId });
  }
}
