import { sumBy } from "es-toolkit";

import { type BackupWriter, openBackupWriter } from "@/lib/backup/backupWriter";
import { runRead } from "@/lib/database/connection";
import { selectDamagedItems } from "@/lib/database/damage/damagedRecords";
import { countZonePhotos } from "@/lib/database/maintenance";
import { selectPhoto, selectSpotPhotoIds } from "@/lib/database/photos";
import { selectSpotLocations } from "@/lib/database/spotLocations";
import { selectMaxSpotNumber, selectSpots } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import { selectSpotVisits } from "@/lib/database/visits";
import { selectZoneMarks, selectZonePhotos, selectZones } from "@/lib/database/zones";
import { loadSettings } from "@/lib/operations/settings/settings";
import { hasIntactJpeg } from "@/lib/operations/storage/files";
import {
  assertNotCancelled,
  enqueueWrite,
  runRecoverableStep,
} from "@/lib/operations/storage/writeQueue";
import type { BackupFile, OmittedPhoto } from "@/types/backup";
import type { CalendarDay } from "@/types/calendarDay";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices, FileWriter } from "@/types/services";
import type { Spot } from "@/types/spot";
import type { Zone } from "@/types/zone";

import { createBackupPath, deleteEarlierBackups } from "./backupFiles";

export interface BackupRequest {
  recoveryKey: string;
  signal?: AbortSignal;
}

interface SpotPhotoIds {
  spot: Spot;
  photoIds: string[];
}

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
  const zones = await runRead(services.database, selectZones);
  const zonePhotoCount = await runRead(services.database, countZonePhotos);
  const maxSpotNumber = await runRead(services.database, selectMaxSpotNumber);
  const manifest = {
    createdAt,
    photoCount,
    zoneCount: zones.length,
    zonePhotoCount,
    maxSpotNumber,
    settings: await loadSettings(services),
  };
  let byteCount = 0;
  let completedCount = 0;
  const omittedPhotos: OmittedPhoto[] = [];

  function reportPhoto(): void {
    onProgress?.({ completedCount: ++completedCount, totalCount: photoCount + zonePhotoCount });
  }

  function writeBytes(bytes: Uint8Array): Promise<void> {
    assertNotCancelled(signal);
    byteCount += bytes.length;
    return file.writeBytes(bytes);
  }

  const writer = await openBackupWriter(services.cipher, { writeBytes }, { recoveryKey, manifest });
  for (const zone of zones)
    omittedPhotos.push(...(await writeZone(services, writer, zone, reportPhoto)));
  for (const { spot, photoIds } of spots) {
    await writeSpot(services, writer, { spot, photoIds });
    for (const photoId of photoIds) {
      const { isFileMissing, takenOn } = await writePhoto(services, writer, photoId);
      if (isFileMissing) omittedPhotos.push({ name: spot.label, takenOn });
      reportPhoto();
    }
  }
  await writer.writeEnd();
  const damagedItems = await runRead(services.database, selectDamagedItems);
  return { byteCount, spotCount: spots.length, photoCount, omittedPhotos, damagedItems };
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

/** Returns its photos whose file is missing. */
async function writeZone(
  services: CoreServices,
  writer: BackupWriter,
  zone: Zone,
  onPhotoWritten: () => void,
): Promise<OmittedPhoto[]> {
  const { photos, marks } = await runRead(services.database, async (reader) => ({
    photos: await selectZonePhotos(reader, zone.id),
    marks: await selectZoneMarks(reader, zone.id),
  }));
  await writer.writeZone({ zone, marks, photoCount: photos.length });

  const omittedPhotos: OmittedPhoto[] = [];
  for (const photo of photos) {
    const jpeg = await readOptionalFile(services, photo.filePath);
    const thumbnailJpeg = await readOptionalFile(services, photo.thumbnailPath);
    await writer.writeZonePhoto({ photo, jpeg, thumbnailJpeg });
    if (jpeg === null) omittedPhotos.push({ name: zone.name, takenOn: photo.takenOn });
    onPhotoWritten();
  }
  return omittedPhotos;
}

async function writeSpot(
  { database }: CoreServices,
  writer: BackupWriter,
  { spot, photoIds }: SpotPhotoIds,
): Promise<void> {
  const records = await runRead(database, async (reader) => ({
    symptoms: await selectSpotSymptoms(reader, spot.id),
    visits: await selectSpotVisits(reader, spot.id),
    locations: await selectSpotLocations(reader, spot.id),
  }));
  await writer.writeSpot({ spot, ...records, photoCount: photoIds.length });
}

async function writePhoto(
  services: CoreServices,
  writer: BackupWriter,
  photoId: string,
): Promise<{ isFileMissing: boolean; takenOn: CalendarDay }> {
  const photo = await runRead(services.database, (reader) => selectPhoto(reader, photoId));
  const jpeg = await readOptionalFile(services, photo.filePath);
  const thumbnailJpeg = await readOptionalFile(services, photo.thumbnailPath);
  const shotJpeg = await readOptionalFile(services, photo.shotPath);
  await writer.writePhoto({ photo, jpeg, thumbnailJpeg, shotJpeg });
  return { isFileMissing: jpeg === null, takenOn: photo.takenOn };
}

/** Any other read error fails the backup, which must not omit a photo that still exists. */
async function readOptionalFile(
  { fileStore }: CoreServices,
  path: string | null,
): Promise<Uint8Array | null> {
  return path !== null && (await hasIntactJpeg(fileStore, path)) ? fileStore.readFile(path) : null;
}
