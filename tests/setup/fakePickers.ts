import { createFakeFileReader } from "@dev/fakes/fakeFileReader";
import type { FakeFileStore } from "@dev/fakes/fakeFileStore";
import sharp from "sharp";

import type { DocumentPicker, PhotoPicker, PickedPhoto } from "@/types/services";

/** Each pick takes the next queued item. `pickPhotos` takes all. With an empty queue, the user cancels. */
export interface FakePhotoPicker extends PhotoPicker {
  queuePhoto(bytes: Uint8Array, exifDateTime?: string, fileName?: string): void;
}

export interface FakeDocumentPicker extends DocumentPicker {
  queueFile(bytes: Uint8Array): void;
}

type QueuedPhoto = Pick<PickedPhoto, "exifDateTime" | "fileName"> & { bytes: Uint8Array };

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
  const queue: QueuedPhoto[] = [];

  async function createPickedPhoto({ bytes, ...fields }: QueuedPhoto): Promise<PickedPhoto> {
    const uri = copyToCache(fileStore, bytes);
    return {
      uri,
      ...fields,
      ...(await readDimensions(bytes)),
      async deleteCopy() {
        fileStore.cacheFiles.delete(uri);
      },
    };
  }

  return {
    queuePhoto(bytes, exifDateTime, fileName) {
      queue.push({ bytes, exifDateTime: exifDateTime ?? null, fileName: fileName ?? null });
    },
    async pickPhoto() {
      const photo = queue.shift();
      return photo === undefined ? null : createPickedPhoto(photo);
    },
    pickPhotos: () => Promise.all(queue.splice(0).map(createPickedPhoto)),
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
