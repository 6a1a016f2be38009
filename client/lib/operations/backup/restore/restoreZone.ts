import { differenceBy } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import type { ZonePhotoEntry } from "@/lib/backup/entries";
import type { ZoneRecord } from "@/lib/backup/records/zone";
import {
  selectZoneMarks,
  selectZonePhotos,
  selectZones,
  upsertMark,
  upsertZone,
  upsertZonePhoto,
} from "@/lib/database/zones";
import { createZonePhotoPaths } from "@/lib/operations/storage/files";
import type { ZonePhoto } from "@/types/zone";

import { type RestoreContext, writeNewFile } from "./restoreContext";

/** Adds the zone, and the photos, files and marks that it lacks. `readPhoto` yields each photo. */
export async function restoreZone(
  context: RestoreContext,
  { zone, marks, photoCount }: ZoneRecord,
  readPhoto: () => Promise<ZonePhotoEntry>,
): Promise<void> {
  const { transaction } = context;
  const isStored = (await selectZones(transaction)).some(({ id }) => id === zone.id);
  if (!isStored) await upsertZone(transaction, zone);

  const storedPhotos = await selectZonePhotos(transaction, zone.id);
  for (let index = 0; index < photoCount; index++) {
    const entry = await readPhoto();
    const storedPhoto = storedPhotos.find(({ id }) => id === entry.photo.id);
    if (storedPhoto === undefined) await addZonePhoto(context, zone.id, entry);
    else await repairZonePhoto(context, storedPhoto, entry);
  }

  const storedMarks = await selectZoneMarks(transaction, zone.id);
  for (const mark of differenceBy(marks, storedMarks, ({ id }) => id))
    await upsertMark(transaction, mark);
}

async function addZonePhoto(
  context: RestoreContext,
  zoneId: string,
  { photo, jpeg, thumbnailJpeg }: ZonePhotoEntry,
): Promise<void> {
  const paths = createZonePhotoPaths(photo.id);
  await writeNewFile(context, paths.filePath, jpeg);
  await writeNewFile(context, paths.thumbnailPath, thumbnailJpeg);
  await upsertZonePhoto(context.transaction, {
    ...photo,
    zoneId,
    filePath: paths.filePath,
    thumbnailPath: thumbnailJpeg && paths.thumbnailPath,
  });
  context.counts.locationPhotoCount++;
}

/** The file is put back under a new path, which takes effect only when the transaction commits. */
async function repairZonePhoto(
  context: RestoreContext,
  photo: ZonePhoto,
  { jpeg }: ZonePhotoEntry,
): Promise<void> {
  if (jpeg === null || (await context.services.fileStore.hasFile(photo.filePath))) return;
  const { filePath } = createZonePhotoPaths(createUuid());
  await writeNewFile(context, filePath, jpeg);
  await upsertZonePhoto(context.transaction, { ...photo, filePath });
  context.counts.repairedPhotoCount++;
}
