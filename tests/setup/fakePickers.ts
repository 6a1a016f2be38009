import { createFakeFileReader } from "@dev/fakes/fakeFileReader";
import type { FakeFileStore } from "@dev/fakes/fakeFileStore";
import sharp from "sharp";

import type { DocumentPicker, PhotoPicker } from "@/types/services";

/** Each pick takes the next queued item. With an empty queue, the user cancels. */
export interface FakePhotoPicker extends PhotoPicker {
  queuePhoto(bytes: Uint8Array, exifDateTime?: string): void;
}

export interface FakeDocumentPicker extends DocumentPicker {
  queueFile(bytes: Uint8Array): void;
}

let copyCount = 0;

function copyToCache(fileStore: FakeFileStore, bytes: Uint8Array): string {
  const uri = `file:///cache/picked-${++copyCount}`;
  fileStore.cacheFiles.set(uri, [bytes]);
  return uri;
}

/** Like the phone's picker, returns 0 × 0 for a file whose header is unreadable. */
async function readDimensions(bytes: Uint8Array): Promise<{ width: number; height: number }> {
  try {
    return (await sharp(bytes, { limitInputPixels: false }).metadata()).autoOrient;
  } catch {
    return { width: 0, height: 0 };
  }
}

export function createFakePhotoPicker(fileStore: FakeFileStore): FakePhotoPicker {
  const queue: { bytes: Uint8Array; exifDateTime: string | null }[] = [];
  return {
    queuePhoto(bytes, exifDateTime) {
      queue.push({ bytes, exifDateTime: exifDateTime ?? null });
    },
    async pickPhoto() {
      const photo = queue.shift();
      if (photo === undefined) return null;
      const uri = copyToCache(fileStore, photo.bytes);
      return {
        uri,
        ...(await readDimensions(photo.bytes)),
        exifDateTime: photo.exifDateTime,
        async deleteCopy() {
          fileStore.cacheFiles.delete(uri);
        },
      };
    },
  };
}

export function createFakeDocumentPicker(fileStore: FakeFileStore): FakeDocumentPicker {
  const queue: Uint8Array[] = [];
  return {
    queueFile(bytes) {
      queue.push(bytes);
    },
    async pickFile() {
      const bytes = queue.shift();
      if (bytes === undefined) return null;
      const uri = copyToCache(fileStore, bytes);
      return createFakeFileReader(bytes, () => fileStore.cacheFiles.delete(uri));
    },
  };
}
