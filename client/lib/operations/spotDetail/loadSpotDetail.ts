import { runRead } from "@/lib/database/connection";
import { selectSpotPhotos } from "@/lib/database/photos";
import { selectSpotLocations } from "@/lib/database/spotLocations";
import { countOlderActiveSpots, selectSpot } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import { selectSpotVisits } from "@/lib/database/visits";
import { selectOverviewContext } from "@/lib/operations/spots/spotOverview";
import { checkPhotoFiles } from "@/lib/operations/storage/files";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import type { CoreServices } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";
import type { SpotDetail } from "@/types/spotViews";

import { buildSpotDetail } from "./buildSpotDetail";

/** Rejects with `recordMissing` for a deleted spot. */
export async function loadSpotDetail(services: CoreServices, spotId: string): Promise<SpotDetail> {
  const { clock, database, fileStore } = services;
  const { context, ...records } = await runRead(database, async (reader) => ({
    context: await selectOverviewContext(reader, clock.getNow()),
    spot: await selectSpot(reader, spotId),
    photos: await selectSpotPhotos(reader, spotId),
    symptoms: await selectSpotSymptoms(reader, spotId),
    visits: await selectSpotVisits(reader, spotId),
    location: (await selectSpotLocations(reader, spotId)).at(-1) ?? null,
    olderActiveSpotCount: await countOlderActiveSpots(reader, spotId),
  }));
  return buildSpotDetail(
    { ...records, photos: await checkPhotoFiles(fileStore, records.photos) },
    context,
  );
}

export function readSpotWithPhotos(
  { database }: CoreServices,
  spotId: string,
): Promise<SpotWithPhotos> {
  return runRead(database, async (reader) => ({
    spot: await selectSpot(reader, spotId),
    photos: sortPhotos(await selectSpotPhotos(reader, spotId)),
  }));
}
