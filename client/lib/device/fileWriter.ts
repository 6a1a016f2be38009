import { once } from "es-toolkit";
import { FileMode, type File } from "expo-file-system";

import type { FileWriter } from "@/types/services";

import { isCausedByFullDisk } from "./diskSpace";
import { deleteIfExists, prepareTemporaryFile } from "./privateDirectories";
import { mapDiskFullError } from "./storageErrors";

/** `File.write` is not atomic, so the bytes go to a temporary file that is renamed on commit. */
export function openFileWriter(destination: File): Promise<FileWriter> {
  return mapDiskFullError(() => createFileWriter(destination), isCausedByFullDisk);
}

function createFileWriter(destination: File): FileWriter {
  const temporaryFile = prepareTemporaryFile();
  temporaryFile.create();
  const handle = temporaryFile.open(FileMode.WriteOnly);
  const closeHandle = once(() => handle.close());
  let isCommitted = false;

  async function moveToDestination(): Promise<void> {
    closeHandle();
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
    isCommitted = true;
  }

  return {
    writeBytes: (bytes) => mapDiskFullError(() => handle.writeBytes(bytes), isCausedByFullDisk),
    commitFile: () => mapDiskFullError(moveToDestination, isCausedByFullDisk),
    async discardFile() {
      // `move` changes `temporaryFile.uri` to the destination, which must not be deleted.
      if (isCommitted) return;
      closeHandle();
      deleteIfExists(temporaryFile);
    },
  };
}
