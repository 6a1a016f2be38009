import { runExclusively } from "@/lib/database/connection";
import { selectSpotPhotos } from "@/lib/database/photos";
import { countOlderSpots, selectSpot } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import type { CoreServices } from "@/types/services";
import type { SpotDetail } from "@/types/spotViews";

import { buildSpotDetail } from "./buildSpotDetail";
import { checkPhotoFiles } from "./files";
import { selectOverviewContext } from "./spotOverview";

/** Rejects with `recordMissing` for a deleted spot. */
export async function loadSpotDetail(services: CoreServices, spotId: string): Promise<SpotDetail> {
  const { database, fileStore } = services;
  const { context, ...records } = await runExclusively(async () => ({
    context: await selectOverviewContext(services),
    spot: await selectSpot(database, spotId),
    photos: await selectSpotPhotos(database, spotId),
    symptoms: await selectSpotSymptoms(database, spotId),
    ...(await countOlderSpots(database, spotId)),
  }));
  return buildSpotDetail(
    { ...records, photos: await checkPhotoFiles(fileStore, records.photos) },
    context,
  );
}
