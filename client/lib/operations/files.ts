import type { AnalyzedPhoto, CheckedPhoto, Photo } from "@/types/photo";
import type { FileStore } from "@/types/services";

import { runRecoverableStep } from "./writeQueue";

export type PhotoPaths = Pick<Photo, "filePath" | "thumbnailPath">;

export function createPhotoPaths(photoId: string): PhotoPaths {
  return { filePath: `photos/${photoId}.jpg`, thumbnailPath: `thumbnails/${photoId}.jpg` };
}

export function createLocationPhotoPath(fileId: string): string {
  return `locations/${fileId}.jpg`;
}

export function listPhotoPaths({ filePath, thumbnailPath }: PhotoPaths): string[] {
  return [filePath, thumbnailPath];
}

/** Deletes files that no row references. The launch cleanup removes any that remain. */
export async function deleteUnreferencedFiles(
  fileStore: FileStore,
  paths: string[],
): Promise<void> {
  for (const path of paths) {
    await runRecoverableStep(`deleteFile(${path})`, () => fileStore.deleteFile(path));
  }
}

/** Writes `files` by path and then runs `commit`. If either fails, the files are deleted. */
export async function commitWithNewFiles(
  fileStore: FileStore,
  files: Record<string, Uint8Array>,
  commit: () => Promise<void>,
): Promise<void> {
  try {
    for (const [path, bytes] of Object.entries(files)) await fileStore.writeFile(path, bytes);
    await commit();
  } catch (error) {
    await deleteUnreferencedFiles(fileStore, Object.keys(files));
    throw error;
  }
}

export function checkPhotoFiles(
  fileStore: FileStore,
  photos: AnalyzedPhoto[],
): Promise<CheckedPhoto[]> {
  return Promise.all(
    photos.map(async (photo) => ({
      ...photo,
      isFileMissing: !(await fileStore.hasFile(photo.filePath)),
    })),
  );
}
