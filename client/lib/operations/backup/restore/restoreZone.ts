import { differenceBy, isEqual } from "es-toolkit";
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
import { storePhotoSequence } from "@/lib/operations/zones/saveZonePhoto";
import type { ZonePhoto } from "@/types/zone";

import {
  hasSameFields,
  repairFile,
  repairRecord,
  type RestoreContext,
  writeNewFile,
} from "./restoreContext";

/** Adds the zone, and the photos, files and marks that it lacks. `readPhoto` yields each photo. */
export async function restoreZone(
  context: RestoreContext,
  { zone, marks, photoCount }: ZoneRecord,
  readPhoto: () => Promise<ZonePhotoEntry>,
): Promise<void> {
  const { transaction } = context;
  await repairRecord(context, "zones", zone);
  const storedZone = (await selectZones(transaction)).find(({ id }) => id === zone.id);
  if (storedZone === undefined) {
    await upsertZone(transaction, zone);
    context.counts.zoneCount++;
  } else if (!hasSameFields(storedZone, zone, ["name", "bodyArea", "side", "reminderMonths"])) {
    context.differingNames.add(storedZone.name);
  }

  const storedPhotos = await selectZonePhotos(transaction, zone.id);
  for (let index = 0; index < photoCount; index++) {
    const entry = await readPhoto();
    await repairRecord(context, "zonePhotos", entry.photo);
    const storedPhoto = (await selectZonePhotos(transaction, zone.id)).find(
      ({ id }) => id === entry.photo.id,
    );
    if (storedPhoto === undefined) await addZonePhoto(context, zone.id, entry);
    else await repairZonePhoto(context, storedPhoto, entry);
  }

  if (storedPhotos.length > 0) {
    await storePhotoSequence(
      transaction,
      storedPhotos,
      await selectZonePhotos(transaction, zone.id),
    );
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
  context.counts.zonePhotoCount++;
}

async function repairZonePhoto(
  context: RestoreContext,
  photo: ZonePhoto,
  { jpeg, thumbnailJpeg }: ZonePhotoEntry,
): Promise<void> {
  const newPaths = createZonePhotoPaths(createUuid());
  const repairedPhoto = {
    ...photo,
    filePath: await repairFile(context, jpeg, {
      storedPath: photo.filePath,
      newPath: newPaths.filePath,
    }),
    thumbnailPath:
      photo.thumbnailPath &&
      (await repairFile(context, thumbnailJpeg, {
        storedPath: photo.thumbnailPath,
        newPath: newPaths.thumbnailPath,
      })),
  };
  if (isEqual(repairedPhoto, photo)) return;
  await upsertZonePhoto(context.transaction, repairedPhoto);
  context.counts.repairedPhotoCount++;
}
