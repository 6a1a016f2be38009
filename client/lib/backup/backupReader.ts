import { utf8 } from "@scure/base";
import type { z } from "zod";

import { AppError } from "@/types/errors";
import type { Cipher, FileReader } from "@/types/services";

import type { PhotoEntry, SpotEntry } from "./entries";
import type { RecordSecrets } from "./header";
import {
  manifestSchema,
  photoRecordSchema,
  spotRecordSchema,
  type Manifest,
} from "./recordSchemas";
import { createRecordReader } from "./recordStream";

/** The file is known to be complete only once `readSpot` has resolved to null. */
export interface BackupReader {
  manifest: Manifest;
  readSpot(): Promise<SpotEntry | null>;
  /** Must be called `photoCount` times after each spot. */
  readPhoto(): Promise<PhotoEntry>;
}

/** `file` must be positioned after the header. */
export async function openBackupReader(
  cipher: Cipher,
  file: FileReader,
  secrets: RecordSecrets,
): Promise<BackupReader> {
  const records = createRecordReader(cipher, file, secrets);

  async function readRequiredRecord(): Promise<Uint8Array> {
    const plaintext = await records.readRecord();
    if (plaintext !== null) return plaintext;
    throw new AppError("backupAltered", "the final record precedes a declared record");
  }

  return {
    manifest: decodeJson(manifestSchema, await readRequiredRecord()),
    async readSpot() {
      const plaintext = await records.readRecord();
      if (plaintext === null) return null;
      const { hasLocationJpeg, ...fields } = decodeJson(spotRecordSchema, plaintext);
      return { ...fields, locationJpeg: hasLocationJpeg ? await readRequiredRecord() : null };
    },
    async readPhoto() {
      const record = decodeJson(photoRecordSchema, await readRequiredRecord());
      return {
        photo: record.photo,
        jpeg: record.hasJpeg ? await readRequiredRecord() : null,
        thumbnailJpeg: record.hasThumbnailJpeg ? await readRequiredRecord() : null,
      };
    },
  };
}

function decodeJson<Value>(schema: z.ZodType<Value>, plaintext: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(utf8.encode(plaintext)));
  } catch (cause) {
    throw new AppError("backupAltered", "record does not match its schema", { cause });
  }
}
