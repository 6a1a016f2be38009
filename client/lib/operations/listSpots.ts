import { groupBy } from "es-toolkit";

import { runExclusively } from "@/lib/database/connection";
import { selectPhotoSummaries } from "@/lib/database/photos";
import { selectSpots } from "@/lib/database/spots";
import { selectCurrentSymptoms } from "@/lib/database/symptoms";
import type { CoreServices } from "@/types/services";
import type { SpotOverview } from "@/types/spotViews";

import { buildSpotOverview, selectOverviewContext } from "./spotOverview";

/** Returns active and archived spots, oldest first, with a fixed number of queries. */
export async function listSpots(services: CoreServices): Promise<SpotOverview[]> {
  const { database } = services;
  const { context, spots, photos, symptoms } = await runExclusively(async () => ({
    context: await selectOverviewContext(services),
    spots: await selectSpots(database),
    photos: await selectPhotoSummaries(database),
    symptoms: await selectCurrentSymptoms(database),
  }));
  const photosBySpotId = groupBy(photos, ({ spotId }) => spotId);
  const symptomsBySpotId = groupBy(symptoms, ({ spotId }) => spotId);

  const overviews: SpotOverview[] = [];
  let olderActiveSpotCount = 0;
  for (const [olderSpotCount, spot] of spots.entries()) {
    const records = {
      spot,
      photos: photosBySpotId[spot.id] ?? [],
      symptoms: symptomsBySpotId[spot.id] ?? [],
      olderSpotCount,
      olderActiveSpotCount,
    };
    overviews.push(buildSpotOverview(records, context));
    if (spot.status === "active") olderActiveSpotCount += 1;
  }
  return overviews;
}
