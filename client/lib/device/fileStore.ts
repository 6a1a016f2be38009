import { Directory, File, Paths } from "expo-file-system";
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

export function createFileStore(): FileStore {
  // The iOS container path changes between updates, so only relative paths are stored.
  const dataDirectory = getPrivateDirectory("files");

  function getFile(path: string): File {
    return new File(dataDirectory, path);
  }

  return {
    getUri: (path) => Paths.join(dataDirectory, path),
    hasFile: async (path) => getFile(path).exists,
    async readFile(path) {
      const file = getFile(path);
      if (!file.exists) throw new AppError("fileMissing", `no file at path=${path}`);
      return file.bytes();
    },
    async writeFile(path, bytes) {
      const writer = await openFileWriter(getFile(path));
      try {
        await writer.writeBytes(bytes);
        await writer.commitFile();
      } catch (error) {
        await writer.discardFile();
        throw error;
      }
    },
    openWriter: (path) => openFileWriter(getFile(path)),
    async deleteFile(path) {
      const file = getFile(path);
      deleteIfExists(file);
      // A top-level directory is shared, and a concurrent write may be moving a file into it.
      if (path.split("/").length > 2) deleteIfEmpty(file.parentDirectory);
    },
    listFiles: async () => (dataDirectory.exists ? listRelativePaths(dataDirectory) : []),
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

function listRelativePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listRelativePaths(entry).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    );
}
