import { utf8 } from "@scure/base";
import { compact } from "es-toolkit";
import type { z } from "zod";

import { type Manifest, manifestSchema } from "@/lib/backup/records/manifest";
import { photoRecordSchema } from "@/lib/backup/records/photo";
import { type SpotRecord, spotRecordSchema } from "@/lib/backup/records/spot";
import {
  zonePhotoRecordSchema,
  type ZoneRecord,
  zoneRecordSchema,
} from "@/lib/backup/records/zone";
import type { Cipher, FileWriter } from "@/types/services";

import type { PhotoEntry, ZonePhotoEntry } from "./entries";
import { createHeader } from "./header";
import { createRecordWriter } from "./recordStream";

/** Write each zone and then each spot, followed by its photos, and then the end. */
export interface BackupWriter {
  writeZone(record: ZoneRecord): Promise<void>;
  writeZonePhoto(entry: ZonePhotoEntry): Promise<void>;
  writeSpot(record: SpotRecord): Promise<void>;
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

  async function writeJpegs(jpegs: (Uint8Array | null)[]): Promise<void> {
    for (const jpeg of compact(jpegs)) await records.writeRecord(jpeg);
  }

  await file.writeBytes(secrets.header);
  await writeJson(manifestSchema, manifest);

  return {
    writeZone: (record) => writeJson(zoneRecordSchema, record),
    writeSpot: (record) => writeJson(spotRecordSchema, record),

    async writeZonePhoto({ photo, jpeg, thumbnailJpeg }) {
      await writeJson(zonePhotoRecordSchema, {
        photo,
        hasJpeg: jpeg !== null,
        hasThumbnailJpeg: thumbnailJpeg !== null,
      });
      await writeJpegs([jpeg, thumbnailJpeg]);
    },

    async writePhoto({ photo, jpeg, thumbnailJpeg, shotJpeg }) {
      await writeJson(photoRecordSchema, {
        photo,
        hasJpeg: jpeg !== null,
        hasThumbnailJpeg: thumbnailJpeg !== null,
        hasShotJpeg: shotJpeg !== null,
      });
      await writeJpegs([jpeg, thumbnailJpeg, shotJpeg]);
    },

    writeEnd: records.writeFinalRecord,
  };
}
