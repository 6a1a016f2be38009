import { utf8 } from "@scure/base";
import type { z } from "zod";

import { type Manifest, manifestSchema } from "@/lib/backup/records/manifest";
import { photoRecordSchema } from "@/lib/backup/records/photo";
import { type SpotRecord, spotRecordSchema } from "@/lib/backup/records/spot";
import {
  zonePhotoRecordSchema,
  type ZoneRecord,
  zoneRecordSchema,
} from "@/lib/backup/records/zone";
import { AppError } from "@/types/errors";
import type { Cipher, FileReader } from "@/types/services";

import type { PhotoEntry, SpotEntry, ZonePhotoEntry } from "./entries";
import type { RecordSecrets } from "./header";
import { buildLocationZone } from "./locationZone";
import { createRecordReader } from "./recordStream";

/** The file is known to be complete only once `readSpot` has resolved to null. */
export interface BackupReader {
  manifest: Manifest;
  /** Must be called `manifest.zoneCount` times, before the first `readSpot`. */
  readZone(): Promise<ZoneRecord>;
  /** Must be called `photoCount` times after each zone. */
  readZonePhoto(): Promise<ZonePhotoEntry>;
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

  async function readJpeg(isPresent: boolean | undefined): Promise<Uint8Array | null> {
    return isPresent ? readRequiredRecord() : null;
  }

  return {
    manifest: decodeJson(manifestSchema, await readRequiredRecord()),
    readZone: async () => decodeJson(zoneRecordSchema, await readRequiredRecord()),

    async readZonePhoto() {
      const record = decodeJson(zonePhotoRecordSchema, await readRequiredRecord());
      return {
        photo: record.photo,
        jpeg: await readJpeg(record.hasJpeg),
        thumbnailJpeg: await readJpeg(record.hasThumbnailJpeg),
      };
    },

    async readSpot() {
      const plaintext = await records.readRecord();
      if (plaintext === null) return null;
      const { hasLocationJpeg, ...fields } = decodeJson(spotRecordSchema, plaintext);
      const locationJpeg = await readJpeg(hasLocationJpeg);
      return { ...fields, ...convertLocationPhoto(fields.spot, locationJpeg) };
    },
    async readPhoto() {
      const record = decodeJson(photoRecordSchema, await readRequiredRecord());
      return {
        photo: record.photo,
        jpeg: await readJpeg(record.hasJpeg),
        thumbnailJpeg: await readJpeg(record.hasThumbnailJpeg),
        shotJpeg: await readJpeg(record.hasShotJpeg),
      };
    },
  };
}

function convertLocationPhoto(
  spot: SpotRecord["spot"],
  jpeg: Uint8Array | null,
): Partial<SpotEntry> {
  if (!spot.locationPhoto) return {};
  const { fileId, aspectRatio, marker } = spot.locationPhoto;
  const { zone, photo } = buildLocationZone(spot, { id: fileId, aspectRatio });
  return {
    locations: [{ zonePhotoId: fileId, marker }],
    locationZone: {
      record: { zone, marks: [], photoCount: 1 },
      photoEntry: { photo, jpeg, thumbnailJpeg: null },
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
