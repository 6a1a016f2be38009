import { v4 as createUuid } from "uuid";

import type { PhotoEntry } from "@/lib/backup/entries";
import { upsertAnalysis } from "@/lib/database/analyses";
import { findPhoto, upsertPhoto } from "@/lib/database/photos";
import { createPhotoPaths, createShotPath } from "@/lib/operations/storage/files";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { AppError } from "@/types/errors";
import type { AnalyzedPhoto, Photo } from "@/types/photo";

import { type RestoreContext, writeNewFile } from "./restoreContext";

/** Adds the photo, or puts back its missing files.  */
export async function restorePhoto(
  context: RestoreContext,
  spotId: string,
  entry: PhotoEntry,
): Promise<"added" | "repaired" | "unchanged"> {
  const { transaction } = context;
  const storedPhoto = await findPhoto(transaction, entry.photo.id);
  if (storedPhoto !== null && storedPhoto.spotId !== spotId) {
    throw new AppError("backupAltered", `photoId=${storedPhoto.id} belongs to another spot`);
  }
  if (storedPhoto !== null)
    return (await repairPhoto(context, storedPhoto, entry)) ? "repaired" : "unchanged";

  const photo: AnalyzedPhoto = {
    ...entry.photo,
    spotId,
    takenOn: entry.photo.takenOn ?? getCalendarDay(entry.photo.takenAt),
    ...createPhotoPaths(entry.photo.id),
    shotPath: entry.shotJpeg && createShotPath(entry.photo.id),
  };
  await writeNewFile(context, photo.filePath, entry.jpeg);
  await writeNewFile(context, photo.thumbnailPath, entry.thumbnailJpeg);
  if (photo.shotPath !== null) await writeNewFile(context, photo.shotPath, entry.shotJpeg);
  await upsertPhoto(transaction, photo);
  await upsertAnalysis(transaction, photo);
  context.counts.photoCount++;
  return "added";
}

/** A file is put back under a new path, which takes effect only when the transaction commits. */
async function repairPhoto(
  context: RestoreContext,
  photo: Photo,
  { jpeg, thumbnailJpeg }: PhotoEntry,
): Promise<boolean> {
  const { transaction } = context;
  const { fileStore } = context.services;
  const needsJpeg = jpeg !== null && !(await fileStore.hasFile(photo.filePath));
  const needsThumbnail = thumbnailJpeg !== null && !(await fileStore.hasFile(photo.thumbnailPath));
  if (!needsJpeg && !needsThumbnail) return false;

  const newPaths = createPhotoPaths(createUuid());
  if (needsJpeg) await writeNewFile(context, newPaths.filePath, jpeg);
  if (needsThumbnail) await writeNewFile(context, newPaths.thumbnailPath, thumbnailJpeg);
  await upsertPhoto(transaction, {
    ...photo,
    filePath: needsJpeg ? newPaths.filePath : photo.filePath,
    thumbnailPath: needsThumbnail ? newPaths.thumbnailPath : photo.thumbnailPath,
  });
  context.counts.repairedPhotoCount++;
  return true;
}
