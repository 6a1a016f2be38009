import { runRead } from "@/lib/database/connection";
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
  const { clock, database, fileStore } = services;
  const { context, ...records } = await runRead(database, async (reader) => ({
    context: await selectOverviewContext(reader, clock.getNow()),
    spot: await selectSpot(reader, spotId),
    photos: await selectSpotPhotos(reader, spotId),
    symptoms: await selectSpotSymptoms(reader, spotId),
    ...(await countOlderSpots(reader, spotId)),
  }));
  return buildSpotDetail(
    { ...records, photos: await checkPhotoFiles(fileStore, records.photos) },
    context,
  );
}
