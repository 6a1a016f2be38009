import type { TestServices } from "@tests/setup/createTestServices";
import { createHash } from "node:crypto";

import { runRead } from "@/lib/database/connection";
import { selectSpotPhotos } from "@/lib/database/photos";
import { selectSettings } from "@/lib/database/settings";
import { selectSpotLocations } from "@/lib/database/spotLocations";
import { selectSpots } from "@/lib/database/spots";
import { selectSpotSymptoms } from "@/lib/database/symptoms";
import { selectSpotVisits } from "@/lib/database/visits";
import { selectZoneMarks, selectZonePhotos, selectZones } from "@/lib/database/zones";
import { createBackup } from "@/lib/operations/backup/createBackup";
import { pickBackup } from "@/lib/operations/backup/pickBackup";
import { ensureRecoveryKey } from "@/lib/operations/backup/recoveryKey";
import { restoreBackup, type RestoreRequest } from "@/lib/operations/backup/restoreBackup";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";

export interface ExportedBackup {
  bytes: Uint8Array;
  recoveryKey: string;
}

/** Makes a backup and moves it off the phone. */
export async function exportBackup(services: CoreServices): Promise<ExportedBackup> {
  const recoveryKey = await ensureRecoveryKey(services);
  const { path } = await createBackup(services, { recoveryKey });
  const bytes = await services.fileStore.readFile(path);
  await services.fileStore.deleteFile(path);
  return { bytes, recoveryKey };
}

/** Picks the file and restores it. */
export async function importBackup(
  services: TestServices,
  { bytes, ...request }: ExportedBackup & Omit<RestoreRequest, "backup">,
  onProgress?: ProgressListener,
) {
  services.documentPicker.queueFile(bytes);
  const backup = await pickBackup(services);
  if (backup === null) throw new Error("documentPicker returned no file");
  return restoreBackup(services, { ...request, backup }, onProgress);
}

/** Every spot with its photos, symptoms, visits and locations. */
export function readSpotRecords({ database }: CoreServices) {
  return runRead(database, async (reader) => {
    const records = [];
    for (const spot of await selectSpots(reader)) {
      const photos = await selectSpotPhotos(reader, spot.id);
      records.push({
        spot,
        photos,
        symptoms: await selectSpotSymptoms(reader, spot.id),
        visits: await selectSpotVisits(reader, spot.id),
        locations: await selectSpotLocations(reader, spot.id),
      });
    }
    return records;
  });
}

/** The SHA-256 of each stored file, by path. */
export async function readFileHashes({ fileStore }: CoreServices) {
  const hashes: Record<string, string> = {};
  for (const path of await fileStore.listFiles()) {
    hashes[path] = createHash("sha256")
      .update(await fileStore.readFile(path))
      .digest("hex");
  }
  return hashes;
}

/** Everything that a restore can change. */
export async function readSnapshot(services: TestServices) {
  return {
    records: await readSpotRecords(services),
    zones: await readZoneRecords(services),
    files: await readFileHashes(services),
    settings: await runRead(services.database, (reader) => selectSettings(reader)),
    reminders: await services.reminderScheduler.listReminders(),
    recoveryKey: await services.keyStore.readRecoveryKey(),
    cacheFileCount: services.fileStore.cacheFiles.size,
  };
}

/** Every zone with its photos and marks. */
export function readZoneRecords({ database }: CoreServices) {
  return runRead(database, async (reader) => {
    const records = [];
    for (const zone of await selectZones(reader)) {
      records.push({
        zone,
        photos: await selectZonePhotos(reader, zone.id),
        marks: await selectZoneMarks(reader, zone.id),
      });
    }
    return records;
  });
}
