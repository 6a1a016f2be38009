import { sumBy } from "es-toolkit";

import { type BackupWriter, openBackupWriter } from "@/lib/backup/backupWriter";
import { runRead } from "@/lib/database/connection";
import { selectPhoto, selectSpotPhotoIds } from "@/lib/database/photos";
import { selectSpots } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import type { BackupFile } from "@/types/backup";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices, FileWriter } from "@/types/services";
import type { Spot } from "@/types/spot";

import { createBackupPath, deleteEarlierBackups } from "./backupFiles";
import { assertNotCancelled } from "./cancellation";
import { loadSettings } from "./settings";
import { enqueueWrite, runRecoverableStep } from "./writeQueue";

export interface BackupRequest {
  recoveryKey: string;
  signal?: AbortSignal;
}

interface SpotPhotoIds {
  spot: Spot;
  photoIds: string[];
}

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Holds the write queue throughout, so the file is a snapshot of one moment. */
export function createBackup(
  services: CoreServices,
  request: BackupRequest,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  return enqueueWrite(async () => {
    await runRecoverableStep("deleteEarlierBackups", () => deleteEarlierBackups(services));
    const createdAt = services.clock.getNow();
    const path = createBackupPath(createdAt);
    const file = await services.fileStore.openWriter(path);
    try {
      const counts = await writeContents(services, file, { ...request, createdAt }, onProgress);
      assertNotCancelled(request.signal);
      await file.commitFile();
      return { path, createdAt, ...counts };
    } catch (error) {
      await runRecoverableStep("discardFile", () => file.discardFile());
      throw error;
    }
  });
}

async function writeContents(
  services: CoreServices,
  file: FileWriter,
  { recoveryKey, signal, createdAt }: BackupRequest & { createdAt: Date },
  onProgress?: ProgressListener,
): Promise<Omit<BackupFile, "path" | "createdAt">> {
  const spots = await listSpotPhotoIds(services);
  const photoCount = sumBy(spots, ({ photoIds }) => photoIds.length);
  const manifest = { createdAt, photoCount, settings: await loadSettings(services) };
  let byteCount = 0;
  let completedCount = 0;
  let missingFileCount = 0;

  function writeBytes(bytes: Uint8Array): Promise<void> {
    assertNotCancelled(signal);
    byteCount += bytes.length;
    return file.writeBytes(bytes);
  }

  const writer = await openBackupWriter(services.cipher, { writeBytes }, { recoveryKey, manifest });
  for (const { spot, photoIds } of spots) {
    const spotResult = await writeSpot(services, writer, { spot, photoIds });
    if (spotResult.isFileMissing) missingFileCount++;
    for (const photoId of photoIds) {
      const photoResult = await writePhoto(services, writer, photoId);
      if (photoResult.isFileMissing) missingFileCount++;
      onProgress?.({ completedCount: ++completedCount, totalCount: photoCount });
    }
  }
  await writer.writeEnd();
  return { byteCount, spotCount: spots.length, photoCount, missingFileCount };
}

function listSpotPhotoIds({ database }: CoreServices): Promise<SpotPhotoIds[]> {
  return runRead(database, async (reader) => {
    const entries: SpotPhotoIds[] = [];
    for (const spot of await selectSpots(reader)) {
      entries.push({ spot, photoIds: await selectSpotPhotoIds(reader, spot.id) });
    }
    return entries;
  });
}

async function writeSpot(
  services: CoreServices,
  writer: BackupWriter,
  { spot, photoIds }: SpotPhotoIds,
): Promise<{ isFileMissing: boolean }> {
  const locationPhoto = spot.locationPhoto && {
    ...spot.locationPhoto,
    fileId: UUID_PATTERN.exec(spot.locationPhoto.filePath)?.[0] ?? spot.id,
  };
  const locationJpeg = locationPhoto && (await readOptionalFile(services, locationPhoto.filePath));
  await writer.writeSpot({
    spot: { ...spot, locationPhoto },
    symptoms: await runRead(services.database, (reader) => selectSpotSymptoms(reader, spot.id)),
    photoCount: photoIds.length,
    locationJpeg,
  });
  return { isFileMissing: locationPhoto !== null && locationJpeg === null };
}

async function writePhoto(
  services: CoreServices,
  writer: BackupWriter,
  photoId: string,
): Promise<{ isFileMissing: boolean }> {
  const photo = await runRead(services.database, (reader) => selectPhoto(reader, photoId));
  const jpeg = await readOptionalFile(services, photo.filePath);
  const thumbnailJpeg = await readOptionalFile(services, photo.thumbnailPath);
  await writer.writePhoto({ photo, jpeg, thumbnailJpeg });
  return { isFileMissing: jpeg === null };
}

/** Any other read error fails the backup, which must not omit a photo that still exists. */
async function readOptionalFile(
  { fileStore }: CoreServices,
  path: string,
): Promise<Uint8Array | null> {
  return (await fileStore.hasFile(path)) ? fileStore.readFile(path) : null;
}
