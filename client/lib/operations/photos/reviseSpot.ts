import { isEqual, keyBy, partition } from "es-toolkit";

import { upsertAnalysis } from "@/lib/database/analyses";
import { runRead, type Transaction } from "@/lib/database/connection";
import { selectSpotPhotos, upsertPhoto } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { updateSymptomDates } from "@/lib/database/symptoms";
import { selectSpotVisits } from "@/lib/database/visits";
import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { type AssessmentContext, getSeverity } from "@/lib/rules/attention/assessment";
import { getRevisionEffects } from "@/lib/rules/attention/revisionEffects";
import { sortPhotos } from "@/lib/rules/photos/photoOrder";
import { findLastVisit } from "@/lib/rules/visits/visitOrder";
import { AppError } from "@/types/errors";
import type { AnalyzedPhoto, Photo } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices, FileServices } from "@/types/services";
import type { MoveDestination, RevisionEffects, SpotWithPhotos } from "@/types/spotRevision";

import { type ReanalysisOptions, reanalyzePhotos } from "./reanalyzePhotos";

/** A spot's records before and after an edit. Nothing is stored until `storeRevision`. */
export interface SpotRevision {
  stored: SpotWithPhotos;
  revised: SpotWithPhotos;
  effects: RevisionEffects;
  context: AssessmentContext;
}

/** Resolves to false to cancel the edit. It runs outside the write queue, so it can wait for the user. */
export type ConfirmRevision = (
  effects: RevisionEffects,
  destination?: MoveDestination,
) => Promise<boolean>;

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
  const now = services.clock.getNow();
  const spotId = stored.spot.id;
  const visits = await runRead(services.database, (reader) => selectSpotVisits(reader, spotId));
  const context = { isPro, now, lastVisit: findLastVisit(visits, now) };
  return { stored, revised, context, effects: getRevisionEffects(stored, revised, context) };
}

/** A new or stale baseline makes every comparison stale. */
export async function updateComparisons(
  services: FileServices,
  previousBaselineId: string | null,
  { spot, photos }: SpotWithPhotos,
  options: Partial<ReanalysisOptions>,
): Promise<SpotWithPhotos> {
  const [[baseline], followUps] = partition(photos, ({ id }) => id === spot.baselinePhotoId);
  const isBaselineStale =
    spot.baselinePhotoId !== previousBaselineId ||
    photos.some(({ id }) => id === previousBaselineId && options.stalePhotoIds?.has(id));
  const stalePhotoIds = isBaselineStale
    ? new Set(photos.map(({ id }) => id))
    : (options.stalePhotoIds ?? new Set<string>());
  if (stalePhotoIds.size === 0) return { spot, photos: sortPhotos(photos) };
  if (followUps.length === 0) return { spot, photos: [{ ...baseline, comparison: null }] };

  const stalePhotos = followUps.filter(({ id }) => stalePhotoIds.has(id));
  const results = await reanalyzePhotos(services, baseline, stalePhotos, {
    ...options,
    stalePhotoIds,
  });
  return { spot, photos: replacePhotos(photos, results) };
}

/** Rejects with `cancelled` unless the user accepts the effects. */
export async function requireConfirmation(
  { confirmRevision }: RevisionControl,
  ...question: Parameters<ConfirmRevision>
): Promise<void> {
  if (!(await confirmRevision(...question)))
    throw new AppError("cancelled", "confirmRevision resolved to false");
}

/**
 * Rejects with `recordChanged` if the baseline or a photo changed since the plan. A remeasurement
 * is no such change, unless the edit would now remove a stronger warning than the plan named.
 */
export async function storeRevision(
  transaction: Transaction,
  revision: SpotRevision,
  now: Date,
): Promise<void> {
  const { stored, revised, effects, context } = revision;
  const spot = await selectSpot(transaction, stored.spot.id);
  const current = { spot, photos: sortPhotos(await selectSpotPhotos(transaction, spot.id)) };
  const photos = mergeAnalyses(revision, current.photos);
  const { loweredWarning } = getRevisionEffects(current, { ...revised, photos }, context);
  if (
    spot.baselinePhotoId !== stored.spot.baselinePhotoId ||
    !isEqual(current.photos.map(omitAnalysis), stored.photos.map(omitAnalysis)) ||
    getSeverity(loweredWarning) > getSeverity(effects.loweredWarning)
  ) {
    throw new AppError("recordChanged", `spotId=${spot.id} changed after planRevision`);
  }

  const currentById = keyBy(current.photos, ({ id }) => id);
  for (const photo of photos) {
    if (isEqual(photo, currentById[photo.id])) continue;
    await upsertPhoto(transaction, photo);
    await upsertAnalysis(transaction, photo);
    await updateSymptomDates(transaction, photo);
  }
  const { baselinePhotoId, isBaselineChosen } = revised.spot;
  // The backup suggestion reads `updatedAt`, because an import's `takenAt` can be years old.
  await upsertSpot(transaction, { ...spot, baselinePhotoId, isBaselineChosen, updatedAt: now });
}

function omitAnalysis({ measurement, comparison, ...photo }: AnalyzedPhoto): Photo {
  return photo;
}

/** The revised photos, with the current analysis of each one whose analysis the plan left alone. */
function mergeAnalyses(
  { stored, revised }: SpotRevision,
  currentPhotos: AnalyzedPhoto[],
): AnalyzedPhoto[] {
  const storedById = keyBy(stored.photos, ({ id }) => id);
  const currentById = keyBy(currentPhotos, ({ id }) => id);
  return revised.photos.map((photo) => {
    const isAnalysisKept =
      photo.measurement === storedById[photo.id]?.measurement &&
      photo.comparison === storedById[photo.id]?.comparison;
    const { measurement, comparison } = (isAnalysisKept && currentById[photo.id]) || photo;
    return { ...photo, measurement, comparison };
  });
}

/** Replaces each of `photos` that has a version in `newPhotos`, and sorts the result. */
export function replacePhotos(
  photos: AnalyzedPhoto[],
  newPhotos: AnalyzedPhoto[],
): AnalyzedPhoto[] {
  const newPhotosById = keyBy(newPhotos, ({ id }) => id);
  return sortPhotos(photos.map((photo) => newPhotosById[photo.id] ?? photo));
}
