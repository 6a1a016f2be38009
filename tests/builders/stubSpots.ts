import { subDays } from "date-fns";
import { range } from "es-toolkit";
import { v4 as createUuid } from "uuid";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { upsertAnalysis } from "@/lib/database/analyses";
import { runTransaction } from "@/lib/database/connection";
import { upsertPhoto } from "@/lib/database/photos";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { createLocationPhotoPath, createPhotoPaths } from "@/lib/operations/files";
import { getCalendarDay } from "@/lib/rules/calendarDays";
import type { Point } from "@/types/geometry";
import type { AnalyzedPhoto, EncodedPhoto } from "@/types/photo";
import type { CoreServices } from "@/types/services";
import type { LocationPhoto, Spot } from "@/types/spot";

const TRIANGLE: Point[] = [
  [0.3, 0.6],
  [0.5, 0.3],
  [0.7, 0.6],
];

interface StubSpotOptions extends Partial<Spot> {
  photoCount?: number;
  contour?: Point[];
  /** By default the files hold the photo's id, which is no JPEG. */
  encodedPhoto?: EncodedPhoto;
}

/** Stores a spot without running the analysis, for tests that only move records and bytes. */
export async function insertStubSpot(
  { database, fileStore, clock }: CoreServices,
  { photoCount = 2, contour = TRIANGLE, encodedPhoto, ...fields }: StubSpotOptions = {},
): Promise<{ spot: Spot; photos: AnalyzedPhoto[] }> {
  const now = clock.getNow();
  const spotId = createUuid();
  const photos = range(photoCount).map((index) =>
    buildStubPhoto({ spotId, contour, takenAt: subDays(now, photoCount - index) }, index === 0),
  );
  const spot: Spot = {
    id: spotId,
    label: "Left shoulder mole",
    bodyArea: "upperBack",
    side: "left",
    notes: "",
    reminderMonths: 3,
    pin: null,
    status: "active",
    baselinePhotoId: photos.at(0)?.id ?? null,
    isBaselineChosen: false,
    locationPhoto: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };

  for (const { id, filePath, thumbnailPath } of photos) {
    await fileStore.writeFile(filePath, encodedPhoto?.jpeg ?? Buffer.from(`photo ${id}`));
    await fileStore.writeFile(thumbnailPath, encodedPhoto?.thumbnailJpeg ?? Buffer.from(id));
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

/** Sets the spot's location photo. By default its file holds its path, which is no JPEG. */
export async function insertStubLocationPhoto(
  services: CoreServices,
  spotId: string,
  jpeg?: Uint8Array,
): Promise<LocationPhoto> {
  const filePath = createLocationPhotoPath(createUuid());
  const locationPhoto: LocationPhoto = { filePath, aspectRatio: 0.75, marker: [0.4, 0.6] };
  await services.fileStore.writeFile(filePath, jpeg ?? Buffer.from(filePath));
  await updateSpotRow(services, spotId, { locationPhoto });
  return locationPhoto;
}

export function updateSpotRow({ database }: CoreServices, spotId: string, changes: Partial<Spot>) {
  return runTransaction(database, async (transaction) => {
    await upsertSpot(transaction, { ...(await selectSpot(transaction, spotId)), ...changes });
  });
}

function buildStubPhoto(
  { spotId, takenAt, contour }: { spotId: string; takenAt: Date; contour: Point[] },
  isBaseline: boolean,
): AnalyzedPhoto {
  const id = createUuid();
  return {
    id,
    spotId,
    takenAt,
    takenOn: getCalendarDay(takenAt),
    conflictingPhotoId: null,
    ...createPhotoPaths(id),
    widthPx: 1024,
    source: "camera",
    note: "",
    cameraZoom: 0.25,
    isTorchOn: false,
    cameraFacing: "back",
    cropFraction: 1,
    sizeReference: null,
    measurement: {
      contour,
      seedPoint: null,
      isTraced: false,
      contourConfidence: 0.9,
      luminance: 150,
      sharpness: 0.8,
      centerOffset: 0,
      areaRatio: 0.06,
      meanLab: [40, 15, 20],
      irregularity: 1.1,
      algorithmVersion: ALGORITHM_VERSION,
    },
    comparison: isBaseline
      ? null
      : {
          relativeAreaPct: 1.5,
          colorDeltaE: 0.8,
          framingRatio: 1,
          comparability: 0.95,
          isScaleVerified: true,
          alignment: { scale: 1, rotationRadians: 0, translation: [0, 0] },
          hasLocalDarkening: false,
          hasSpread: false,
        },
  };
}
