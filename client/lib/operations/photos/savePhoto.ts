import { v4 as createUuid } from "uuid";

import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import { runTransaction } from "@/lib/database/connection";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import type { DraftAnalysis } from "@/lib/operations/review/analyzePhoto";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import {
  commitWithNewFiles,
  createPhotoPaths,
  createShotPath,
} from "@/lib/operations/storage/files";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { insertSymptoms } from "@/lib/operations/symptoms/symptoms";
import { getSeries } from "@/lib/rules/attention/assessment";
import { isWarningReplacedBy } from "@/lib/rules/attention/revisionEffects";
import { assertNotDuplicate } from "@/lib/rules/photoImport/duplicates";
import { assertNotInFuture } from "@/lib/rules/photoImport/photoImport";
import { hasUsablePhoto, isUsableAsBaseline } from "@/lib/rules/photos/baseline";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { getConflictingPhotoId, sortPhotos } from "@/lib/rules/photos/photoOrder";
import type { AnalyzedPhoto, CaptureSettings, EncodedPhoto, Photo, PhotoDate } from "@/types/photo";
import type { CoreServices } from "@/types/services";
import type { SpotWithPhotos } from "@/types/spotRevision";
import type { SymptomKind } from "@/types/symptom";

import {
  planRevision,
  requireConfirmation,
  type RevisionControl,
  type SpotRevision,
  storeRevision,
} from "./reviseSpot";

export interface NewPhoto
  extends
    CaptureSettings,
    Pick<
      Photo,
      "spotId" | "takenAt" | "source" | "note" | "sizeReference" | "edits" | "sourceHash"
    > {
  encodedPhoto: EncodedPhoto;
  /** From `encodeShot`; null keeps only the square. */
  shotJpeg: Uint8Array | null;
  analysis: DraftAnalysis;
  symptomKinds: SymptomKind[];
  /** `takenAt` is the phone's time at the shutter, and the user has not changed it. */
  isDateFromClock: boolean;
  /**
   * The user's choice of whether it replaces the baseline. With null, it does if it is usable and
   * older than a baseline that the user did not choose. A first photo is always the baseline.
   */
  isNewBaseline: boolean | null;
}

/**
 * Returns the new photo's id. Asks for confirmation only if the photo displaces a warning. Rejects
 * with `photoDuplicate` for an import that the spot already has.
 */
export async function savePhoto(
  services: CoreServices,
  newPhoto: NewPhoto,
  control: RevisionControl,
): Promise<string> {
  const { database, fileStore, clock } = services;
  const { spotId, takenAt, encodedPhoto, shotJpeg, analysis, symptomKinds } = newPhoto;
  assertNotInFuture(takenAt, clock.getNow());

  const stored = await readSpotWithPhotos(services, spotId);
  assertNotDuplicate(stored.photos, { ...newPhoto, luminance: analysis.measurement.luminance });
  const photo = buildPhoto(createUuid(), newPhoto, stored.photos);
  const isComparisonCurrent = analysis.baselinePhotoId === stored.spot.baselinePhotoId;
  const revision = await planRevision(
    services,
    { stored, edited: addPhoto(stored, photo, newPhoto.isNewBaseline) },
    {
      stalePhotoIds: new Set(isComparisonCurrent ? [] : [photo.id]),
      pendingThumbnails: new Map([[photo.id, encodedPhoto.thumbnailJpeg]]),
      onProgress: control.onProgress,
    },
  );
  if (needsConfirmation(revision, photo.id)) await requireConfirmation(control, revision.effects);

  const files = {
    [photo.filePath]: encodedPhoto.jpeg,
    [photo.thumbnailPath]: encodedPhoto.thumbnailJpeg,
    ...(shotJpeg && { [createShotPath(photo.id)]: shotJpeg }),
  };
  await enqueueWrite(async () => {
    await commitWithNewFiles(fileStore, files, () =>
      runTransaction(database, async (transaction) => {
        await storeRevision(transaction, revision, clock.getNow());
        await insertSymptoms(transaction, symptomKinds, {
          spotId,
          photoId: photo.id,
          loggedAt: takenAt,
        });
      }),
    );
    await syncRemindersAfterCommit(services);
  });
  return photo.id;
}

export function buildPhoto(
  id: string,
  newPhoto: NewPhoto,
  storedPhotos: PhotoDate[],
): AnalyzedPhoto {
  const {
    encodedPhoto,
    shotJpeg,
    analysis,
    symptomKinds,
    isDateFromClock,
    isNewBaseline,
    ...fields
  } = newPhoto;
  return {
    ...fields,
    ...createPhotoPaths(id),
    id,
    takenOn: getCalendarDay(fields.takenAt),
    conflictingPhotoId: isDateFromClock
      ? getConflictingPhotoId(storedPhotos, fields.takenAt)
      : null,
    shotPath: shotJpeg && createShotPath(id),
    widthPx: PHOTO_SIZE_PX,
    measurement: analysis.measurement,
    comparison: analysis.comparison,
  };
}

export function addPhoto(
  { spot, photos }: SpotWithPhotos,
  photo: AnalyzedPhoto,
  isNewBaseline: boolean | null,
): SpotWithPhotos {
  const allPhotos = sortPhotos([...photos, photo]);
  const isOlderThanBaseline = !getSeries(allPhotos, spot.baselinePhotoId).includes(photo);
  const isUsable = isUsableAsBaseline({ measurement: photo.measurement, isFileMissing: false });
  const isDefaultBaseline = isOlderThanBaseline && isUsable && !spot.isBaselineChosen;
  const isBaseline = photos.length === 0 || (isNewBaseline ?? isDefaultBaseline);
  // The only usable photo is no choice over an older one that may be imported later.
  const isChoice = isBaseline !== isDefaultBaseline && (!isBaseline || hasUsablePhoto(photos));

  return {
    spot: {
      ...spot,
      baselinePhotoId: isBaseline ? photo.id : spot.baselinePhotoId,
      isBaselineChosen: spot.isBaselineChosen || isChoice,
    },
    photos: allPhotos,
  };
}

function needsConfirmation({ revised, effects }: SpotRevision, photoId: string): boolean {
  const { loweredWarning, newBaseline } = effects;
  if (loweredWarning === null) return false;
  const series = getSeries(revised.photos, revised.spot.baselinePhotoId);
  return newBaseline !== null || !isWarningReplacedBy(series, loweredWarning, photoId);
}
