import { difference, isEqual, keyBy, partition } from "es-toolkit";

import { upsertAnalysis } from "@/lib/database/analyses";
import type { Transaction } from "@/lib/database/connection";
import { selectSpotPhotos, upsertPhoto } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { updateSymptomDates } from "@/lib/database/symptoms";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { getRevisionEffects } from "@/lib/rules/attention/revisionEffects";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import { AppError } from "@/types/errors";
import type { AnalyzedPhoto } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices, FileServices } from "@/types/services";
import type { RevisionEffects, SpotWithPhotos } from "@/types/spotRevision";

import { type ReanalysisOptions, reanalyzePhotos } from "./reanalyzePhotos";

/** A spot's records before and after an edit. Nothing is stored until `storeRevision`. */
export interface SpotRevision {
  stored: SpotWithPhotos;
  revised: SpotWithPhotos;
  effects: RevisionEffects;
}

/** Resolves to false to cancel the edit. It runs outside the write queue, so it can wait for the user. */
export type ConfirmRevision = (effects: RevisionEffects) => Promise<boolean>;

export interface RevisionControl {
  confirmRevision: ConfirmRevision;
  onProgress?: ProgressListener;
}

/**
 * Completes `edited` with the comparisons that the edit made stale, and derives its effects. Every
 * edit of a spot's photos or baseline goes through here, so that none lowers a warning unannounced.
 */
export async function planRevision(
  services: CoreServices,
  { stored, edited }: { stored: SpotWithPhotos; edited: SpotWithPhotos },
  options: Partial<ReanalysisOptions>,
): Promise<SpotRevision> {
  const revised = await updateComparisons(services, stored.spot.baselinePhotoId, edited, options);
  const { isPro } = await loadEntitlement(services);
  const effects = getRevisionEffects(stored, revised, { isPro, now: services.clock.getNow() });
  return { stored, revised, effects };
}

/** A new baseline makes every comparison stale. */
export async function updateComparisons(
  services: FileServices,
  previousBaselineId: string | null,
  { spot, photos }: SpotWithPhotos,
  options: Partial<ReanalysisOptions>,
): Promise<SpotWithPhotos> {
  const [[baseline], followUps] = partition(photos, ({ id }) => id === spot.baselinePhotoId);
  const stalePhotoIds =
    spot.baselinePhotoId === previousBaselineId
      ? (options.stalePhotoIds ?? new Set<string>())
      : new Set(photos.map(({ id }) => id));
  if (stalePhotoIds.size === 0) return { spot, photos: sortPhotos(photos) };
  if (followUps.length === 0) return { spot, photos: [{ ...baseline, comparison: null }] };

  const stalePhotos = followUps.filter(({ id }) => stalePhotoIds.has(id));
  const results = await reanalyzePhotos(services, baseline, stalePhotos, {
    ...options,
    stalePhotoIds,
  });
  return { spot, photos: replacePhotos(photos, results) };
}

/** Rejects with `cancelled` unless the user accepts `effects`. */
export async function requireConfirmation(
  { confirmRevision }: RevisionControl,
  effects: RevisionEffects,
): Promise<void> {
  if (!(await confirmRevision(effects)))
    throw new AppError("cancelled", "confirmRevision resolved to false");
}

/**  Rejects with `recordChanged` if the baseline or a photo changed since the plan. */
export async function storeRevision(
  transaction: Transaction,
  { stored, revised }: SpotRevision,
  now: Date,
): Promise<void> {
  const spot = await selectSpot(transaction, stored.spot.id);
  const currentPhotos = sortPhotos(await selectSpotPhotos(transaction, spot.id));
  if (
    spot.baselinePhotoId !== stored.spot.baselinePhotoId ||
    !isEqual(currentPhotos, stored.photos)
  ) {
    throw new AppError("recordChanged", `spotId=${spot.id} changed after planRevision`);
  }

  for (const photo of difference(revised.photos, stored.photos)) {
    await upsertPhoto(transaction, photo);
    await upsertAnalysis(transaction, photo);
    await updateSymptomDates(transaction, photo);
  }
  const { baselinePhotoId, isBaselineChosen } = revised.spot;
  // The backup suggestion reads `updatedAt`, because an import's `takenAt` can be years old.
  await upsertSpot(transaction, { ...spot, baselinePhotoId, isBaselineChosen, updatedAt: now });
}

/** Replaces each of `photos` that has a version in `newPhotos`, and sorts the result. */
export function replacePhotos(
  photos: AnalyzedPhoto[],
  newPhotos: AnalyzedPhoto[],
): AnalyzedPhoto[] {
  const newPhotosById = keyBy(newPhotos, ({ id }) => id);
  return sortPhotos(photos.map((photo) => newPhotosById[photo.id] ?? photo));
}
