import { compact, isEqual } from "es-toolkit";

import type { AnalyzedPhoto, CheckedPhoto, Photo } from "@/types/photo";
import type { FileStore } from "@/types/services";

import { runRecoverableStep } from "./writeQueue";

/** The encoders that write the stored files append nothing after it. */
const JPEG_END_MARKER = [0xff, 0xd9];

export type PhotoPaths = Pick<Photo, "filePath" | "thumbnailPath">;

export function createPhotoPaths(photoId: string): PhotoPaths {
  return { filePath: `photos/${photoId}.jpg`, thumbnailPath: `thumbnails/${photoId}.jpg` };
}

export function createShotPath(fileId: string): string {
  return `shots/${fileId}.jpg`;
}

export function createZonePhotoPaths(fileId: string): PhotoPaths {
  return { filePath: `zones/${fileId}.jpg`, thumbnailPath: `thumbnails/${fileId}.jpg` };
}

export function listPhotoPaths(
  photo: Pick<Photo, "filePath" | "thumbnailPath" | "shotPath">,
): string[] {
  return compact([photo.filePath, photo.thumbnailPath, photo.shotPath]);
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
export async function commitWithNewFiles<Result>(
  fileStore: FileStore,
  files: Record<string, Uint8Array>,
  commit: () => Promise<Result>,
): Promise<Result> {
  try {
    for (const [path, bytes] of Object.entries(files)) await fileStore.writeFile(path, bytes);
    return await commit();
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
      isFileMissing: !(await hasIntactJpeg(fileStore, photo.filePath)),
    })),
  );
}

/** False for a file that is missing or cut short, which counts as missing everywhere. */
export async function hasIntactJpeg(fileStore: FileStore, path: string): Promise<boolean> {
  const endBytes = await fileStore.readFileEnd(path, JPEG_END_MARKER.length);
  return endBytes !== null && hasJpegEndMarker(endBytes);
}

export function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return isEqual([...bytes.subarray(-JPEG_END_MARKER.length)], JPEG_END_MARKER);
}
