import { partition } from "es-toolkit";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { Image } from "expo-image";

import { AppError } from "@/types/errors";
import type { FileStore } from "@/types/services";

import { openFileWriter } from "./fileWriter";
import { deleteIfExists, getPrivateDirectory } from "./privateDirectories";

/** The subdirectories of the cache that the Expo libraries write to, on both platforms. */
const LIBRARY_CACHE_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];

/** Deleting a spot of 500 photos rewrites about 2 MB of database pages. */
const RESERVED_BYTE_COUNT = 4 * 1024 * 1024;

export function createFileStore(): FileStore {
  // The iOS container path changes between updates, so only relative paths are stored.
  const dataDirectory = getPrivateDirectory("files");

  function getFile(path: string): File {
    return new File(dataDirectory, path);
  }

  const reserveFile = new File(dataDirectory.parentDirectory, "reserved-space");

  return {
    getUri: (path) => Paths.join(dataDirectory, path),
    hasFile: async (path) => getFile(path).exists,
    async readFile(path) {
      const file = getFile(path);
      if (!file.exists) throw new AppError("fileMissing", `no file at path=${path}`);
      return file.bytes();
    },
    async readFileEnd(path, byteCount) {
      const file = getFile(path);
      if (!file.exists) return null;
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = Math.max(0, file.size - byteCount);
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    writeFile: (path, bytes) => writeAtomically(getFile(path), bytes),

    async moveFile(sourcePath, targetPath) {
      const target = getFile(targetPath);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await getFile(sourcePath).move(target);
    },

    async reserveSpace() {
      if (!reserveFile.exists)
        await writeAtomically(reserveFile, new Uint8Array(RESERVED_BYTE_COUNT));
    },

    releaseReservedSpace: async () => deleteIfExists(reserveFile),

    openWriter: (path) => openFileWriter(getFile(path)),
    async deleteFile(path) {
      const file = getFile(path);
      deleteIfExists(file);
      // A top-level directory is shared, and a concurrent write may be moving a file into it.
      if (path.split("/").length > 2) deleteIfEmpty(file.parentDirectory);
    },
    listFiles: async () => (dataDirectory.exists ? listRelativePaths(dataDirectory.uri) : []),
    getTotalByteCount: async () => (dataDirectory.exists ? (dataDirectory.size ?? 0) : 0),

    async clearCache() {
      deleteIfExists(getPrivateDirectory("temporary"));
      for (const name of LIBRARY_CACHE_NAMES) deleteIfExists(new Directory(Paths.cache, name));
      await Image.clearDiskCache();
    },
  };
}

function deleteIfEmpty(directory: Directory): void {
  if (directory.exists && directory.list().length === 0) directory.delete();
}

async function writeAtomically(file: File, bytes: Uint8Array): Promise<void> {
  const writer = await openFileWriter(file);
  try {
    await writer.writeBytes(bytes);
    await writer.commitFile();
  } catch (error) {
    await writer.discardFile();
    throw error;
  }
}

/** `Directory.list` is synchronous and builds a URL for each entry, which takes seconds on Hermes. */
async function listRelativePaths(directoryUri: string): Promise<string[]> {
  const [paths, directoryNames] = partition(await readDirectoryAsync(directoryUri), (name) =>
    name.includes("."),
  );
  for (const name of directoryNames) {
    for (const path of await listRelativePaths(Paths.join(directoryUri, name)))
      paths.push(`${name}/${path}`);
  }
  return paths;
}
