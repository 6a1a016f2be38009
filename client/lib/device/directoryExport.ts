import { Directory, File } from "expo-file-system";

import { deleteIfExists, preparePrivateDirectory } from "./privateDirectories";
import { mapDiskFullError } from "./storageErrors";

/** Implements `ShareSheet.saveToDirectory` with Android's Storage Access Framework. */
export async function saveToDirectory(uri: string): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;
  await mapDiskFullError(() => copyUnderUnusedName(new File(uri), directory));
  return true;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasNativeCode(error, "ERR_PICKER_CANCELLED")) return null;
    throw error;
  }
}

/**
 * `copy` takes the name from its source, and cannot write to a document that `createFile` made. A
 * numbered name therefore needs a local copy that has that name.
 */
async function copyUnderUnusedName(source: File, directory: Directory): Promise<void> {
  let isCopied = await copyUnlessNameIsUsed(source, directory);
  const stem = source.name.slice(0, -source.extension.length);

  for (let copyNumber = 2; !isCopied; copyNumber++) {
    const name = `${stem} (${copyNumber})${source.extension}`;
    const renamedFile = new File(preparePrivateDirectory("temporary"), name);
    try {
      await source.copy(renamedFile, { overwrite: true });
      isCopied = await copyUnlessNameIsUsed(renamedFile, directory);
    } finally {
      deleteIfExists(renamedFile);
    }
  }
}

async function copyUnlessNameIsUsed(source: File, directory: Directory): Promise<boolean> {
  try {
    await source.copy(directory);
    return true;
  } catch (error) {
    if (hasNativeCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return false;
    throw error;
  }
}

/** Expo derives `code` from the class name of the native exception. */
function hasNativeCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}
