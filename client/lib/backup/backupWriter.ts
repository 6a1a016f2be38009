import { utf8 } from "@scure/base";
import type { z } from "zod";

import type { Cipher, FileWriter } from "@/types/services";

import type { PhotoEntry, SpotEntry } from "./entries";
import { createHeader } from "./header";
import {
  manifestSchema,
  photoRecordSchema,
  spotRecordSchema,
  type Manifest,
} from "./recordSchemas";
import { createRecordWriter } from "./recordStream";

/** Write each spot followed by its photos, and then the end. */
export interface BackupWriter {
  writeSpot(entry: SpotEntry): Promise<void>;
  writePhoto(entry: PhotoEntry): Promise<void>;
  writeEnd(): Promise<void>;
}

/** Writes the header and the manifest. The caller commits or discards `file`. */
export async function openBackupWriter(
  cipher: Cipher,
  file: Pick<FileWriter, "writeBytes">,
  { recoveryKey, manifest }: { recoveryKey: string; manifest: Manifest },
): Promise<BackupWriter> {
  const secrets = createHeader(cipher, recoveryKey);
  const records = createRecordWriter(cipher, file, secrets);

  /** Encoding validates `value`, so nothing is written that the reader would reject. */
  function writeJson<Value>(schema: z.ZodType<Value>, value: Value): Promise<void> {
    return records.writeRecord(utf8.decode(JSON.stringify(schema.encode(value))));
  }

  await file.writeBytes(secrets.header);
  await writeJson(manifestSchema, manifest);

  return {
    async writeSpot({ locationJpeg, ...fields }) {
      await writeJson(spotRecordSchema, { ...fields, hasLocationJpeg: locationJpeg !== null });
      if (locationJpeg !== null) await records.writeRecord(locationJpeg);
    },
    async writePhoto({ photo, jpeg, thumbnailJpeg }) {
      await writeJson(photoRecordSchema, {
        photo,
        hasJpeg: jpeg !== null,
        hasThumbnailJpeg: thumbnailJpeg !== null,
      });
      if (jpeg !== null) await records.writeRecord(jpeg);
      if (thumbnailJpeg !== null) await records.writeRecord(thumbnailJpeg);
    },
    writeEnd: records.writeFinalRecord,
  };
}
