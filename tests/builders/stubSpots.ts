import { subDays } from "date-fns";
import { range } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { buildLocationZone } from "@/lib/backup/locationZone";
import { upsertAnalysis } from "@/lib/database/analyses";
import { runRead, runTransaction } from "@/lib/database/connection";
import { upsertPhoto } from "@/lib/database/photos";
import { upsertSpotLocation } from "@/lib/database/spotLocations";
import { selectMaxSpotNumber, selectSpot, upsertSpot } from "@/lib/database/spots";
import { upsertZone, upsertZonePhoto } from "@/lib/database/zones";
import { createShotPath, createZonePhotoPaths } from "@/lib/operations/storage/files";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto, EncodedPhoto } from "@/types/photo";
import type { CoreServices } from "@/types/services";
import type { Spot } from "@/types/spot";
import type { LocationPhoto, SpotLocation } from "@/types/zone";

import { buildComparison, buildMeasurement } from "./analysisRecords";
import { buildPhotoRecord, buildSpotRecord } from "./records";

interface StubSpotOptions extends Partial<Spot> {
  photoCount?: number;
  contour?: Point[];
  /** By default the files hold the photo's id, which does not decode. */
  encodedPhoto?: EncodedPhoto;
  shotJpeg?: Uint8Array;
}

/** Stores a spot without running the analysis, for tests that only move records and bytes. */
export async function insertStubSpot(
  { database, fileStore, clock }: CoreServices,
  { photoCount = 2, contour, encodedPhoto, shotJpeg, ...fields }: StubSpotOptions = {},
): Promise<{ spot: Spot; photos: AnalyzedPhoto[] }> {
  const now = clock.getNow();
  const spotId = createUuid();
  const photos = range(photoCount).map((index) => ({
    ...buildPhotoRecord({ id: createUuid(), spotId, takenAt: subDays(now, photoCount - index) }),
    shotPath: shotJpeg ? createShotPath(createUuid()) : null,
    measurement: buildMeasurement(contour && { contour }),
    comparison: index === 0 ? null : buildComparison(),
  }));
  const spot = buildSpotRecord({
    id: spotId,
    spotNumber: (await runRead(database, selectMaxSpotNumber)) + 1,
    baselinePhotoId: photos.at(0)?.id ?? null,
    createdAt: now,
    ...fields,
  });

  for (const { id, filePath, thumbnailPath, shotPath } of photos) {
    if (shotPath && shotJpeg) await fileStore.writeFile(shotPath, shotJpeg);
    await fileStore.writeFile(filePath, encodedPhoto?.jpeg ?? buildStubJpeg(`photo ${id}`));
    await fileStore.writeFile(thumbnailPath, encodedPhoto?.thumbnailJpeg ?? buildStubJpeg(id));
  }
  await runTransaction(database, async (transaction) => {
    await upsertSpot(transaction, spot);
    for (const photo of photos) {
      await upsertPhoto(transaction, photo);
      await upsertAnalysis(transaction, photo);
    }
  });
  return { spot, photos };
}

export function updateSpotRow({ database }: CoreServices, spotId: string, changes: Partial<Spot>) {
  return runTransaction(database, async (transaction) => {
    await upsertSpot(transaction, { ...(await selectSpot(transaction, spotId)), ...changes });
  });
}

/** Locates the spot on a new photo of its own zone. By default the file holds its path, which does not decode. */
export async function insertStubLocationPhoto(
  { database, fileStore }: CoreServices,
  spotId: string,
  jpeg?: Uint8Array,
): Promise<LocationPhoto> {
  const id = createUuid();
  const files = {
    zoneId: spotId,
    filePath: createZonePhotoPaths(id).filePath,
    thumbnailPath: null,
  };
  const location: SpotLocation = { spotId, zonePhotoId: id, marker: [0.4, 0.6] };
  await fileStore.writeFile(files.filePath, jpeg ?? buildStubJpeg(files.filePath));
  await runTransaction(database, async (transaction) => {
    const { zone, photo } = buildLocationZone(await selectSpot(transaction, spotId), {
      id,
      aspectRatio: 0.75,
    });
    await upsertZone(transaction, zone);
    await upsertZonePhoto(transaction, { ...photo, ...files });
    await upsertSpotLocation(transaction, location);
  });
  return { ...location, ...files, aspectRatio: 0.75 };
}

/** `text` between the markers that start and end a JPEG, so that the file counts as intact. */
export function buildStubJpeg(text: string): Uint8Array {
  return Buffer.concat([Buffer.of(0xff, 0xd8), Buffer.from(text), Buffer.of(0xff, 0xd9)]);
}
