import { difference, partition } from "es-toolkit";

import { upsertAnalysis } from "@/lib/database/analyses";
import { selectSpotPhotos } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { reanalyzePhotos } from "@/lib/operations/photos/reanalyzePhotos";
import { replacePhotos, updateComparisons } from "@/lib/operations/photos/reviseSpot";
import { applyDefaultBaseline } from "@/lib/operations/photos/setBaseline";
import { selectOverviewContext } from "@/lib/operations/spots/spotOverview";
import { getRevisionEffects } from "@/lib/rules/attention/revisionEffects";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import type { ProgressListener } from "@/types/progress";
import type { FileServices } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";

import type { RestoreContext, SpotGains } from "./restoreContext";

/** Updates the baseline and the comparisons of each spot that gained something.  */
export async function recompareSpots(
  { transaction, services, changedSpots }: RestoreContext,
  onProgress: ProgressListener,
): Promise<void> {
  const context = await selectOverviewContext(transaction, services.clock.getNow());

  for (const [spotId, gains] of changedSpots) {
    const stored = {
      spot: await selectSpot(transaction, spotId),
      photos: sortPhotos(await selectSpotPhotos(transaction, spotId)),
    };
    const merged = await compareGainedPhotos(services, stored, gains, onProgress);
    const edited = await applyDefaultBaseline(services.fileStore, merged);
    const rebased = await updateComparisons(services, merged.spot.baselinePhotoId, edited, {
      onProgress,
    });
    // A restore cannot ask about each spot, so it keeps a baseline whose replacement lowers a warning.
    const { spot, photos } =
      getRevisionEffects(merged, rebased, context).loweredWarning === null ? rebased : merged;

    if (spot.baselinePhotoId !== stored.spot.baselinePhotoId) await upsertSpot(transaction, spot);
    for (const photo of difference(photos, stored.photos)) await upsertAnalysis(transaction, photo);
  }
}

/** Compares the added photos that refer to another baseline, and the pairs that regained a file. */
async function compareGainedPhotos(
  services: FileServices,
  { spot, photos }: SpotWithPhotos,
  { backupBaselineId, addedPhotoIds, repairedPhotoIds }: SpotGains,
  onProgress: ProgressListener,
): Promise<SpotWithPhotos> {
  const [[baseline], followUps] = partition(photos, ({ id }) => id === spot.baselinePhotoId);
  const stalePhotoIds = backupBaselineId === baseline.id ? new Set<string>() : addedPhotoIds;
  const isBaselineRepaired = repairedPhotoIds.has(baseline.id);
  const affectedPhotos = followUps.filter(
    ({ id, comparison }) =>
      stalePhotoIds.has(id) ||
      ((isBaselineRepaired || repairedPhotoIds.has(id)) && !comparison?.isScaleVerified),
  );
  if (affectedPhotos.length === 0 && baseline.comparison === null) return { spot, photos };

  const results = await reanalyzePhotos(services, baseline, affectedPhotos, {
    stalePhotoIds,
    onProgress,
  });
  return { spot, photos: replacePhotos(photos, results) };
}
