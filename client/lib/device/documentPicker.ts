import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { Platform } from "react-native";

import type { DocumentPicker, FileReader } from "@/types/services";

import { isCausedByFullDisk } from "./diskSpace";
import { deleteIfExists, prepareTemporaryFile } from "./privateDirectories";
import { mapDiskFullError } from "./storageErrors";

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      // `copyToCacheDirectory` copies on the main thread, which a large backup would block.
      const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      if (result.canceled) return null;

      // iOS returns a copy that the app owns. Android returns the user's own document.
      const pickedFile = new File(result.assets[0].uri);
      return openReader(Platform.OS === "ios" ? pickedFile : await copyToTemporaryFile(pickedFile));
    },
  };
}

async function copyToTemporaryFile(source: File): Promise<File> {
  const copy = prepareTemporaryFile();
  try {
    await mapDiskFullError(() => source.copy(copy), isCausedByFullDisk);
    return copy;
  } catch (error) {
    deleteIfExists(copy);
    throw error;
  }
}

function openReader(copy: File): FileReader {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    byteLength: copy.size,
    readBytes: async (byteCount) => handle.readBytes(byteCount),
    seekTo(offset) {
      handle.offset = offset;
    },
    async closeFile() {
      handle.close();
      deleteIfExists(copy);
    },
  };
}
