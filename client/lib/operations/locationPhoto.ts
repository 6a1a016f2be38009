import { v4 as createUuid } from "uuid";

import { LOCATION_PHOTO_SIZE_PX } from "@/constants/thresholds";
import { runTransaction } from "@/lib/database/connection";
import { deleteDependentReports } from "@/lib/database/reports";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { AppError } from "@/types/errors";
import type { Point } from "@/types/geometry";
import type { CoreServices, ImageProcessor, LoadedImage } from "@/types/services";
import type { LocationPhoto } from "@/types/spot";

import { commitWithNewFiles, createLocationPhotoPath, deleteUnreferencedFiles } from "./files";
import { renderJpeg } from "./images";
import { enqueueWrite } from "./writeQueue";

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

/** Replacing a location photo has the same effects on the old one as `deleteLocationPhoto`. */
export function saveLocationPhoto(
  services: CoreServices,
  spotId: string,
  { jpeg, aspectRatio, marker }: EncodedLocationPhoto & { marker: Point },
): Promise<void> {
  return enqueueWrite(() => {
    const filePath = createLocationPhotoPath(createUuid());
    return commitWithNewFiles(services.fileStore, { [filePath]: jpeg }, () =>
      replaceLocationPhoto(services, spotId, { filePath, aspectRatio, marker }),
    );
  });
}

/** Also deletes the stored reports that contain the spot, because they embed the photo. */
export function deleteLocationPhoto(services: CoreServices, spotId: string): Promise<void> {
  return enqueueWrite(() => replaceLocationPhoto(services, spotId, null));
}

export function moveLocationMarker(
  { database, clock }: CoreServices,
  spotId: string,
  marker: Point,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const spot = await selectSpot(transaction, spotId);
      if (spot.locationPhoto === null) {
        throw new AppError("recordMissing", `spot has no locationPhoto, spotId=${spotId}`);
      }
      const locationPhoto = { ...spot.locationPhoto, marker };
      await upsertSpot(transaction, { ...spot, locationPhoto, updatedAt: clock.getNow() });
    }),
  );
}

/** Never rejects after the commit, so a rejection means that `locationPhoto` is unreferenced. */
async function replaceLocationPhoto(
  { database, fileStore, clock }: CoreServices,
  spotId: string,
  locationPhoto: LocationPhoto | null,
): Promise<void> {
  const obsoletePaths = await runTransaction(database, async (transaction) => {
    const spot = await selectSpot(transaction, spotId);
    await upsertSpot(transaction, { ...spot, locationPhoto, updatedAt: clock.getNow() });
    if (spot.locationPhoto === null) return [];

    const reportPaths = await deleteDependentReports(transaction, ({ spotIds }) =>
      spotIds.includes(spotId),
    );
    return [spot.locationPhoto.filePath, ...reportPaths];
  });
  await deleteUnreferencedFiles(fileStore, obsoletePaths);
}
