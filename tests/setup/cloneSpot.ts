import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { upsertAnalysis } from "@/lib/database/analyses";
import { selectSpotPhotos, upsertPhoto } from "@/lib/database/photos";
import { selectSpots, upsertSpot } from "@/lib/database/spots";
import type { Database } from "@/types/services";

/** Adds copies of the oldest spot that share its files, which is far faster than measuring them. */
export async function cloneOldestSpot(database: Database, copyCount: number): Promise<void> {
  const [spot] = await selectSpots(database);
  const photos = await selectSpotPhotos(database, spot.id);
  const baselineIndex = photos.findIndex(({ id }) => id === spot.baselinePhotoId);

  for (const copyNumber of range(1, copyCount + 1)) {
    const spotId = randomUUID();
    const copies = photos.map((photo) => ({ ...photo, id: randomUUID(), spotId }));
    const baselinePhotoId = copies.at(baselineIndex)?.id ?? null;
    const copy = { ...spot, id: spotId, label: `Mole ${copyNumber}` };
    await upsertSpot(database, { ...copy, baselinePhotoId: null });
    for (const photo of copies) {
      await upsertPhoto(database, photo);
      await upsertAnalysis(database, photo);
    }
    await upsertSpot(database, { ...copy, baselinePhotoId });
  }
}
