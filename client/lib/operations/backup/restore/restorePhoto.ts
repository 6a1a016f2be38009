import { isEqual } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import type { PhotoEntry } from "@/lib/backup/entries";
import { upsertAnalysis } from "@/lib/database/analyses";
import { findPhoto, upsertPhoto } from "@/lib/database/photos";
import { createPhotoPaths, createShotPath } from "@/lib/operations/storage/files";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { AnalyzedPhoto } from "@/types/photo";
import type { Spot } from "@/types/spot";

import {
  hasSameFields,
  repairFile,
  repairRecord,
  type RestoreContext,
  writeNewFile,
} from "./restoreContext";

/** "moved": the user has since moved the photo to another spot, where it stays. */
export type PhotoOutcome = "added" | "repaired" | "unchanged" | "moved";

/** Adds the photo, or puts back its missing files. */
export async function restorePhoto(
  context: RestoreContext,
  spot: Pick<Spot, "id" | "label">,
  entry: PhotoEntry,
): Promise<PhotoOutcome> {
  await repairRecord(context, "photos", entry.photo);
  const storedPhoto = await findPhoto(context.transaction, entry.photo.id);
  if (storedPhoto === null) {
    await insertPhoto(context, spot.id, entry);
    return "added";
  }

  const isMoved = storedPhoto.spotId !== spot.id;
  if (isMoved || !hasSameFields(storedPhoto, entry.photo, ["note", "takenAt", "edits"]))
    context.differingNames.add(spot.label);
  const isRepaired = await repairPhoto(context, storedPhoto, entry);
  if (isMoved) return "moved";
  return isRepaired ? "repaired" : "unchanged";
}

async function insertPhoto(
  context: RestoreContext,
  spotId: string,
  entry: PhotoEntry,
): Promise<void> {
  const { id, takenAt, takenOn = getCalendarDay(takenAt) } = entry.photo;
  const shotPath = createShotPath(id);
  const photo: AnalyzedPhoto = {
    ...entry.photo,
    spotId,
    takenOn,
    ...createPhotoPaths(id),
    shotPath: entry.shotJpeg && shotPath,
  };
  await writeNewFile(context, photo.filePath, entry.jpeg);
  await writeNewFile(context, photo.thumbnailPath, entry.thumbnailJpeg);
  await writeNewFile(context, shotPath, entry.shotJpeg);
  await upsertPhoto(context.transaction, photo);
  await upsertAnalysis(context.transaction, photo);
  context.counts.photoCount++;
}

/** Returns whether a file was put back. */
async function repairPhoto(
  context: RestoreContext,
  photo: AnalyzedPhoto,
  entry: PhotoEntry,
): Promise<boolean> {
  const fileId = createUuid();
  const newPaths = createPhotoPaths(fileId);
  const repairedPhoto = {
    ...photo,
    filePath: await repairFile(context, entry.jpeg, {
      storedPath: photo.filePath,
      newPath: newPaths.filePath,
    }),
    shotPath:
      photo.shotPath &&
      (await repairFile(context, entry.shotJpeg, {
        storedPath: photo.shotPath,
        newPath: createShotPath(fileId),
      })),
  };
  const isSameCrop = isEqual(photo.edits?.crop, entry.photo.edits?.crop);

  if (isSameCrop) {
    repairedPhoto.thumbnailPath = await repairFile(context, entry.thumbnailJpeg, {
      storedPath: photo.thumbnailPath,
      newPath: newPaths.thumbnailPath,
    });
  } else if (repairedPhoto.filePath !== photo.filePath) {
    // The square was cropped again after the backup, so what describes the old square returns with it.
    const { edits, sizeReference, cropFraction, measurement } = entry.photo;
    Object.assign(repairedPhoto, {
      edits,
      sizeReference,
      cropFraction,
      thumbnailPath: newPaths.thumbnailPath,
    });
    await writeNewFile(context, newPaths.thumbnailPath, entry.thumbnailJpeg);
    await upsertAnalysis(context.transaction, {
      ...photo,
      measurement: { ...measurement, algorithmVersion: 0 },
    });
  }

  if (isEqual(repairedPhoto, photo)) return false;
  await upsertPhoto(context.transaction, repairedPhoto);
  context.counts.repairedPhotoCount++;
  return true;
}
