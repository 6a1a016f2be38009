import { v4 as createUuid } from "uuid";

import type { PhotoEntry } from "@/lib/backup/entries";
import { upsertAnalysis } from "@/lib/database/analyses";
import { findPhoto, upsertPhoto } from "@/lib/database/photos";
import { AppError } from "@/types/errors";
import type { AnalyzedPhoto, Photo } from "@/types/photo";

import { createPhotoPaths } from "../files";
import { writeNewFile, type RestoreContext } from "./restoreContext";

/** Adds the photo, or puts back its missing files. Returns whether anything changed. */
export async function restorePhoto(
  context: RestoreContext,
  spotId: string,
  entry: PhotoEntry,
): Promise<boolean> {
  const { database } = context.services;
  const storedPhoto = await findPhoto(database, entry.photo.id);
  if (storedPhoto !== null && storedPhoto.spotId !== spotId) {
    throw new AppError("backupAltered", `photoId=${storedPhoto.id} belongs to another spot`);
  }
  if (storedPhoto !== null) return repairPhoto(context, storedPhoto, entry);

  const photo: AnalyzedPhoto = { ...entry.photo, spotId, ...createPhotoPaths(entry.photo.id) };
  await writeNewFile(context, photo.filePath, entry.jpeg);
  await writeNewFile(context, photo.thumbnailPath, entry.thumbnailJpeg);
  await upsertPhoto(database, photo);
  await upsertAnalysis(database, photo);
  context.counts.photoCount++;
  return true;
}

/** A file is put back under a new path, which takes effect only when the transaction commits. */
async function repairPhoto(
  context: RestoreContext,
  photo: Photo,
  { jpeg, thumbnailJpeg }: PhotoEntry,
): Promise<boolean> {
  const { database, fileStore } = context.services;
  const needsJpeg = jpeg !== null && !(await fileStore.hasFile(photo.filePath));
  const needsThumbnail = thumbnailJpeg !== null && !(await fileStore.hasFile(photo.thumbnailPath));
  if (!needsJpeg && !needsThumbnail) return false;

  const newPaths = createPhotoPaths(createUuid());
  if (needsJpeg) await writeNewFile(context, newPaths.filePath, jpeg);
  if (needsThumbnail) await writeNewFile(context, newPaths.thumbnailPath, thumbnailJpeg);
  await upsertPhoto(database, {
    ...photo,
    filePath: needsJpeg ? newPaths.filePath : photo.filePath,
    thumbnailPath: needsThumbnail ? newPaths.thumbnailPath : photo.thumbnailPath,
  });
  context.counts.repairedPhotoCount++;
  return true;
}
