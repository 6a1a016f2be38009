import { v4 as createUuid } from "uuid";

import { LOCATION_PHOTO_SIZE_PX } from "@/constants/thresholds";
import { buildLocationZone } from "@/lib/backup/locationZone";
import { runTransaction, type Transaction } from "@/lib/database/connection";
import { deleteDependentReports } from "@/lib/database/reports";
import { selectSpotLocations, upsertSpotLocation } from "@/lib/database/spotLocations";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { deleteZoneRow, upsertZone, upsertZonePhoto } from "@/lib/database/zones";
import {
  commitWithNewFiles,
  createZonePhotoPaths,
  deleteUnreferencedFiles,
} from "@/lib/operations/storage/files";
import { renderJpeg } from "@/lib/operations/storage/images";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { AppError } from "@/types/errors";
import type { Point } from "@/types/geometry";
import type { CoreServices, ImageProcessor, LoadedImage } from "@/types/services";

/** Lower than for a close-up, because a location photo is never measured. */
const JPEG_QUALITY = 0.85;

export interface EncodedLocationPhoto {
  jpeg: Uint8Array;
  aspectRatio: number;
}

/** Downscales `image` without cropping it. The JPEG has no metadata. */
export async function encodeLocationPhoto(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
): Promise<EncodedLocationPhoto> {
  const scale = Math.min(1, LOCATION_PHOTO_SIZE_PX / Math.max(image.width, image.height));
  const outputWidth = Math.round(image.width * scale);
  return {
    jpeg: await renderJpeg(imageProcessor, image, { outputWidth }, JPEG_QUALITY),
    aspectRatio: image.width / image.height,
  };
}

/** Stores the photo as a zone. Replacing one has the same effects as `deleteLocationPhoto`. */
export function saveLocationPhoto(
  { database, fileStore, clock }: CoreServices,
  spotId: string,
  { jpeg, aspectRatio, marker }: EncodedLocationPhoto & { marker: Point },
): Promise<void> {
  return enqueueWrite(async () => {
    const id = createUuid();
    const { filePath } = createZonePhotoPaths(id);
    const obsoletePaths = await commitWithNewFiles(fileStore, { [filePath]: jpeg }, () =>
      runTransaction(database, async (transaction) => {
        const spot = { ...(await selectSpot(transaction, spotId)), updatedAt: clock.getNow() };
        const paths = await deleteLocationZones(transaction, spotId);
        const { zone, photo } = buildLocationZone(spot, { id, aspectRatio });
        await upsertSpot(transaction, spot);
        await upsertZone(transaction, zone);
        await upsertZonePhoto(transaction, {
          ...photo,
          zoneId: zone.id,
          filePath,
          thumbnailPath: null,
        });
        await upsertSpotLocation(transaction, { spotId, zonePhotoId: id, marker });
        return paths;
      }),
    );
    await deleteUnreferencedFiles(fileStore, obsoletePaths);
  });
}

export function deleteLocationPhoto(
  { database, fileStore }: CoreServices,
  spotId: string,
): Promise<void> {
  return enqueueWrite(async () => {
    const paths = await runTransaction(database, (transaction) =>
      deleteLocationZones(transaction, spotId),
    );
    await deleteUnreferencedFiles(fileStore, paths);
  });
}

export function moveLocationMarker(
  { database }: CoreServices,
  spotId: string,
  marker: Point,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const location = (await selectSpotLocations(transaction, spotId)).at(-1);
      if (location === undefined)
        throw new AppError("recordMissing", `no location for spotId=${spotId}`);
      await upsertSpotLocation(transaction, { ...location, marker });
    }),
  );
}

/** Also deletes the stored reports of the spot, which embed the photo. Returns the obsolete paths. */
export async function deleteLocationZones(
  transaction: Transaction,
  spotId: string,
): Promise<string[]> {
  const locations = await selectSpotLocations(transaction, spotId);
  if (locations.length === 0) return [];
  for (const { zoneId } of locations) await deleteZoneRow(transaction, zoneId);
  const reportPaths = await deleteDependentReports(transaction, ({ spotIds }) =>
    spotIds.includes(spotId),
  );
  return [...locations.map(({ filePath }) => filePath), ...reportPaths];
}
