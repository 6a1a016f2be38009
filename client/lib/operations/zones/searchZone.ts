import { differenceBy, isEqual, pick, takeWhile } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { compareZonePhotos } from "@/lib/analysis/zones/compareZonePhotos";
import { runRead, runTransaction, type Transaction } from "@/lib/database/connection";
import { selectZoneLocations, upsertSpotLocation } from "@/lib/database/spotLocations";
import { upsertZoneAlignment } from "@/lib/database/zoneAlignments";
import {
  selectZoneMarks,
  selectZonePhotos,
  upsertMark,
  upsertZonePhoto,
} from "@/lib/database/zones";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { getSearchCandidates, isSameMark } from "@/lib/rules/zones/markSearch";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices, FileServices } from "@/types/services";
import type { ZoneAlignment, ZonePhoto } from "@/types/zone";
import type { ZoneComparison } from "@/types/zoneAnalysis";

import { propagatePoint } from "./propagatePoint";
import { loadAnalysisImage } from "./zoneImages";

/** The resolution of the reported progress, which keeps the number of renders small. */
const STEPS_PER_PHOTO = 50;

export interface SearchControl {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

interface SearchResult extends ZoneComparison {
  earlierPhotoId: string;
}

/**
 * Searches each pending photo for new marks, oldest first. Each result is committed by itself, so a
 * later call resumes after an interruption. Cancelling leaves the photo pending, and resolves.
 */
export async function searchZone(
  services: CoreServices,
  zoneId: string,
  { signal, onProgress }: SearchControl = {},
): Promise<void> {
  const { database } = services;
  const initialPhotos = await runRead(database, (reader) => selectZonePhotos(reader, zoneId));
  const pendingPhotos = initialPhotos.filter(({ searchStatus }) => searchStatus === "pending");
  let reportedCount: number | null = null;

  for (const [pendingIndex, photo] of pendingPhotos.entries()) {
    function reportFraction(fraction: number): void {
      const completedCount = Math.floor((pendingIndex + fraction) * STEPS_PER_PHOTO);
      if (completedCount === reportedCount) return;
      reportedCount = completedCount;
      onProgress?.({ completedCount, totalCount: pendingPhotos.length * STEPS_PER_PHOTO });
    }

    reportFraction(0);
    const photos = await runRead(database, (reader) => selectZonePhotos(reader, zoneId));
    const earlierPhotos = takeWhile(photos, ({ id }) => id !== photo.id);
    const result = await searchPhoto(services, earlierPhotos, photo, {
      signal,
      onProgress: reportFraction,
    }).catch((error: unknown) => {
      if (signal?.aborted) return null;
      throw error;
    });
    if (signal?.aborted) return;
    await enqueueWrite(() =>
      runTransaction(database, async (transaction) => {
        // A photo that was added, deleted or searched in the meantime makes the result stale.
        const isCurrent = isEqual(await selectZonePhotos(transaction, zoneId), photos);
        const storedPhoto = photos.find(({ id }) => id === photo.id);
        if (isCurrent && storedPhoto?.searchStatus === "pending")
          await storeSearchResult(transaction, storedPhoto, result);
      }),
    );
  }
}

/** Returns null when `photo` aligns with none of the candidates. */
export async function searchPhoto(
  services: FileServices,
  earlierPhotos: ZonePhoto[],
  photo: ZonePhoto,
  options: Parameters<typeof compareZonePhotos>[2],
): Promise<SearchResult | null> {
  const laterImage = await loadAnalysisImage(services, photo);
  if (laterImage === null) return null;
  for (const candidate of getSearchCandidates(earlierPhotos)) {
    const earlierImage = await loadAnalysisImage(services, candidate);
    const comparison = earlierImage && (await compareZonePhotos(earlierImage, laterImage, options));
    if (comparison !== null) return { ...comparison, earlierPhotoId: candidate.id };
  }
  return null;
}

async function storeSearchResult(
  transaction: Transaction,
  photo: ZonePhoto,
  result: SearchResult | null,
): Promise<void> {
  await upsertZonePhoto(transaction, {
    ...photo,
    searchStatus: result === null ? "unaligned" : "aligned",
  });
  if (result === null) return;
  const alignment = { zonePhotoId: photo.id, ...pick(result, ["earlierPhotoId", "mapping"]) };
  await upsertZoneAlignment(transaction, alignment);
  await propagateLocations(transaction, photo.zoneId, alignment);
  await storeNewMarks(transaction, photo, result);
}

/** Locates each spot that only one of the two photos shows on the other one. */
async function propagateLocations(
  transaction: Transaction,
  zoneId: string,
  alignment: ZoneAlignment,
): Promise<void> {
  const locations = await selectZoneLocations(transaction, zoneId);
  const propagatedLocations = locations.flatMap((location) =>
    propagatePoint([alignment], location).map((point) => ({ ...point, spotId: location.spotId })),
  );
  const addedLocations = differenceBy(
    propagatedLocations,
    locations,
    ({ spotId, zonePhotoId }) => `${spotId}/${zonePhotoId}`,
  );
  for (const location of addedLocations) await upsertSpotLocation(transaction, location);
}

/** A repeated search keeps every stored mark with its answer. A tracked spot is not listed. */
async function storeNewMarks(
  transaction: Transaction,
  photo: ZonePhoto,
  { newMarks, earlierPhotoId }: SearchResult,
): Promise<void> {
  function isOnPhoto({ zonePhotoId }: { zonePhotoId: string }): boolean {
    return zonePhotoId === photo.id;
  }

  const storedMarks = (await selectZoneMarks(transaction, photo.zoneId)).filter(isOnPhoto);
  const locations = (await selectZoneLocations(transaction, photo.zoneId)).filter(isOnPhoto);
  for (const mark of newMarks) {
    if (locations.some(({ marker }) => isSameMark(marker, mark.position))) continue;
    const storedMark = storedMarks.find(({ position }) => isSameMark(position, mark.position));
    await upsertMark(transaction, {
      ...mark,
      id: storedMark?.id ?? createUuid(),
      zonePhotoId: photo.id,
      earlierPhotoId,
      answer: storedMark?.answer ?? null,
    });
  }
}
