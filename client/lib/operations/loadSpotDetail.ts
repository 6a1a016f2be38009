import { runExclusively } from "@/lib/database/connection";
import { selectSpotPhotos } from "@/lib/database/photos";
import { countOlderSpots, selectSpot } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import { limitTrendPhotos } from "@/lib/rules/tiers";
import { isPhotoUsable } from "@/lib/rules/usability";
import type { CoreServices } from "@/types/services";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { buildTimeline } from "./buildTimeline";
import { buildSpotOverview, selectOverviewContext } from "./spotOverview";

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
  const checkedPhotos = await Promise.all(
    records.photos.map(async (photo) => ({
      ...photo,
      isFileMissing: !(await fileStore.hasFile(photo.filePath)),
    })),
  );

  const photos = buildTimeline(checkedPhotos, records.spot.baselinePhotoId, context.isPro);
  const baseline = photos.find(({ isBaseline }) => isBaseline) ?? null;
  const usablePhotos =
    baseline !== null && isPhotoUsable(baseline) ? photos.filter(isPhotoUsable) : [];
  const trendPhotos = limitTrendPhotos(usablePhotos, context.isPro);
  return {
    ...buildSpotOverview(records, context),
    photos,
    baseline,
    latestPhoto: photos.at(-1) ?? null,
    trendPhotos,
    isTrendTruncated: trendPhotos.length < usablePhotos.length,
    baselineProblem: getBaselineProblem(baseline),
    hasPhotosBeforeBaseline: baseline !== null && photos[0] !== baseline,
    symptoms: records.symptoms,
  };
}

function getBaselineProblem(baseline: TimelinePhoto | null): SpotDetail["baselineProblem"] {
  if (baseline === null) return null;
  if (baseline.isFileMissing) return "fileMissing";
  return isPhotoUsable(baseline) ? null : "unusable";
}
