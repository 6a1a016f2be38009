import { v4 as createUuid } from "uuid";

import { PHOTO_SIZE_PX } from "@/constants/thresholds";
import { upsertAnalysis } from "@/lib/database/analyses";
import { runExclusively, runTransaction } from "@/lib/database/connection";
import { selectSpotPhotos, upsertPhoto } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { assertNotInFuture } from "@/lib/rules/photoImport";
import type { AnalyzedPhoto, EncodedPhoto, Photo } from "@/types/photo";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";
import type { Spot } from "@/types/spot";
import type { SymptomKind } from "@/types/symptom";

import type { DraftAnalysis } from "./analyzePhoto";
import { storeBaseline } from "./baseline";
import { commitWithNewFiles, createPhotoPaths } from "./files";
import { reanalyzePhotos } from "./reanalyzePhotos";
import { syncRemindersAfterCommit } from "./syncReminders";
import { insertSymptoms } from "./symptoms";
import { enqueueWrite } from "./writeQueue";

export interface NewPhoto extends Omit<Photo, "id" | "filePath" | "thumbnailPath" | "widthPx"> {
  encodedPhoto: EncodedPhoto;
  analysis: DraftAnalysis;
  symptomKinds: SymptomKind[];
  /** Replaces the spot's baseline. A spot's first photo always becomes its baseline. */
  isNewBaseline: boolean;
}

/** Returns the new photo's id. */
export function savePhoto(
  services: CoreServices,
  { encodedPhoto, analysis, symptomKinds, isNewBaseline, ...fields }: NewPhoto,
  onProgress?: ProgressListener,
): Promise<string> {
  const { database, fileStore, clock } = services;
  return enqueueWrite(async () => {
    assertNotInFuture(fields.takenAt, clock.getNow());
    const spot = await runExclusively(() => selectSpot(database, fields.spotId));
    const id = createUuid();
    const photo: AnalyzedPhoto = {
      ...fields,
      ...createPhotoPaths(id),
      id,
      widthPx: PHOTO_SIZE_PX,
      measurement: analysis.measurement,
      comparison: analysis.comparison,
    };
    const files = {
      [photo.filePath]: encodedPhoto.jpeg,
      [photo.thumbnailPath]: encodedPhoto.thumbnailJpeg,
    };
    const isComparisonCurrent =
      !isNewBaseline &&
      spot.baselinePhotoId !== null &&
      spot.baselinePhotoId === analysis.baselinePhotoId;

    await commitWithNewFiles(fileStore, files, async () => {
      const reanalyzedPhotos = isComparisonCurrent
        ? null
        : await reanalyzeWithNewPhoto(services, { spot, photo, isNewBaseline }, onProgress);
      await runTransaction(database, async () => {
        await upsertPhoto(database, photo);
        // The backup suggestion reads `updatedAt`, because an import's `takenAt` can be years old.
        await upsertSpot(database, { ...spot, updatedAt: clock.getNow() });
        if (reanalyzedPhotos === null) await upsertAnalysis(database, photo);
        else await storeBaseline(services, spot, reanalyzedPhotos);
        await insertSymptoms(database, symptomKinds, {
          spotId: spot.id,
          photoId: id,
          loggedAt: photo.takenAt,
        });
      });
    });
    await syncRemindersAfterCommit(services);
    return id;
  });
}

async function reanalyzeWithNewPhoto(
  services: CoreServices,
  { spot, photo, isNewBaseline }: { spot: Spot; photo: AnalyzedPhoto; isNewBaseline: boolean },
  onProgress?: ProgressListener,
): Promise<AnalyzedPhoto[]> {
  const storedPhotos = await runExclusively(() => selectSpotPhotos(services.database, spot.id));
  if (storedPhotos.length === 0) return [{ ...photo, comparison: null }];

  const storedBaseline = storedPhotos.find(({ id }) => id === spot.baselinePhotoId);
  const baseline = isNewBaseline || storedBaseline === undefined ? photo : storedBaseline;
  return reanalyzePhotos(services, baseline, [...storedPhotos, photo], onProgress);
}
