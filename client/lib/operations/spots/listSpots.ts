import { groupBy, keyBy } from "es-toolkit";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { runRead } from "@/lib/database/connection";
import { selectPhotoSummaries } from "@/lib/database/photoSummaries";
import { selectNewestLocations } from "@/lib/database/spotLocations";
import { selectSpots } from "@/lib/database/spots";
import { selectCurrentSymptoms } from "@/lib/database/symptoms";
import { selectVisits } from "@/lib/database/visits";
import type { CoreServices } from "@/types/services";
import type { SpotOverview } from "@/types/spotViews";

import { buildSpotOverview, selectOverviewContext } from "./spotOverview";

/** Returns active and archived spots, oldest first, with a fixed number of queries. */
export async function listSpots(services: CoreServices): Promise<SpotOverview[]> {
  const { clock, database } = services;
  const { context, spots, photos, symptoms, visits, locations } = await runRead(
    database,
    async (reader) => ({
      context: await selectOverviewContext(reader, clock.getNow()),
      spots: await selectSpots(reader),
      photos: await selectPhotoSummaries(reader),
      symptoms: await selectCurrentSymptoms(reader),
      visits: await selectVisits(reader),
      locations: await selectNewestLocations(reader),
    }),
  );
  const photosBySpotId = groupBy(photos, ({ spotId }) => spotId);
  const symptomsBySpotId = groupBy(symptoms, ({ spotId }) => spotId);

  const visitsBySpotId = groupBy(visits, ({ spotId }) => spotId);
  const locationsBySpotId = keyBy(locations, ({ spotId }) => spotId);

  const overviews: SpotOverview[] = [];
  let olderActiveSpotCount = 0;
  for (const spot of spots) {
    const records = {
      spot,
      photos: photosBySpotId[spot.id] ?? [],
      symptoms: symptomsBySpotId[spot.id] ?? [],
      visits: visitsBySpotId[spot.id] ?? [],
      location: locationsBySpotId[spot.id] ?? null,
      olderActiveSpotCount,
    };
    overviews.push(buildSpotOverview(records, context));
    if (SPOT_STATUS_RULES[spot.status].usesActiveSlot) olderActiveSpotCount += 1;
  }
  return overviews;
}
