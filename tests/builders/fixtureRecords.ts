import { getGroundTruth, renderSkin } from "@dev/syntheticSkin";
import type { TestServices } from "@tests/setup/createTestServices";
import { seedSpot } from "@tests/setup/seedData";
import { openPixels } from "@tests/setup/sharpImageProcessor";
import sharp from "sharp";
import { v4 as createUuid } from "uuid";

import { runRead, runTransaction } from "@/lib/database/connection";
import { selectPhoto, upsertPhoto } from "@/lib/database/photos";
import { upsertReport } from "@/lib/database/reports";
import { selectSpot, upsertSpot } from "@/lib/database/spots";
import { upsertVisit } from "@/lib/database/visits";
import { upsertMark, upsertZone, upsertZonePhoto } from "@/lib/database/zones";
import { createReportPath } from "@/lib/operations/reports/reports";
import { createShotPath, createZonePhotoPaths } from "@/lib/operations/storage/files";
import { clearSymptom, logSymptoms } from "@/lib/operations/symptoms/symptoms";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";

import { insertStubLocationPhoto } from "./stubSpots";

/** Keeps the committed files small. The photos are measured before they are recompressed. */
const JPEG_OPTIONS = { quality: 30 };
const TRACED_POINT_INTERVAL = 8;

/** Stores synthetic spots, photos, symptoms and a report that give every column a value. */
export async function insertFixtureRecords(services: TestServices): Promise<void> {
  const tracedContour = getGroundTruth({ seed: 2 }).contour.filter(
    (_, index) => index % TRACED_POINT_INTERVAL === 0,
  );
  const { spotId, photoIds } = await seedSpot(services, {
    notes: "Épaule gauche 肩\nSecond line",
    pin: { view: "back", position: [0.38, 0.22] },
    photos: [
      { sizeReference: { frameWidthMm: 20, coin: { center: [1.5, 0.5], radius: 0.6 } } },
      {
        scene: { areaGrowthPct: 40, darkPatch: 1, rotationRadians: 0.2, offset: [0.03, -0.02] },
        correction: { kind: "tap", seedPoint: [0.53, 0.48] },
        note: "After the summer",
        symptomKinds: ["itchy"],
        isTorchOn: true,
        cameraFacing: "front",
        cropFraction: 0.5,
      },
    ],
  });
  await clearSymptom(services, spotId, "itchy");
  await logSymptoms(services, spotId, ["changing"]);
  const locationPixels = openPixels(renderSkin({ frameWidthMm: 120 }, 240, 320));
  await insertStubLocationPhoto(services, spotId, await locationPixels.jpeg().toBuffer());

  await seedSpot(services, {
    label: "Neck freckle",
    bodyArea: "neck",
    side: "none",
    reminderMonths: 0,
    status: "archived",
    photos: [
      {
        scene: { seed: 2 },
        source: "library",
        correction: { kind: "trace", contour: tracedContour },
        sizeReference: { frameWidthMm: 20, coin: null },
      },
    ],
  });
  await seedSpot(services, { label: "Right hand", bodyArea: "hand", side: "right" });

  await insertVersion2Records(services, spotId, photoIds);
  await recompressPhotos(services);
  await insertReport(services, spotId, photoIds);
}

/** Sets the columns that the seeding operations leave null. */
async function insertVersion2Records(
  { database, fileStore, clock }: TestServices,
  spotId: string,
  photoIds: string[],
): Promise<void> {
  const now = clock.getNow();
  const today = getCalendarDay(now);
  const photo = await runRead(database, (reader) => selectPhoto(reader, photoIds[1]));
  const [zoneId, earlierPhotoId, zonePhotoId] = [createUuid(), createUuid(), createUuid()];
  const shotPath = createShotPath(photo.id);
  const jpeg = await fileStore.readFile(photo.thumbnailPath);
  const zonePaths = [earlierPhotoId, zonePhotoId].flatMap((id) =>
    Object.values(createZonePhotoPaths(id)),
  );
  for (const path of [shotPath, ...zonePaths]) await fileStore.writeFile(path, jpeg);

  await runTransaction(database, async (transaction) => {
    const spot = await selectSpot(transaction, spotId);
    await upsertSpot(transaction, {
      ...spot,
      isBaselineChosen: true,
      selfCheckedAt: now,
      remeasuredWarning: { level: "moderate", takenOn: today },
    });
    await upsertPhoto(transaction, {
      ...photo,
      shotPath,
      sourceHash: "0f3a",
      conflictingPhotoId: photoIds[0],
      edits: {
        crop: { center: [0.1, 0], fraction: 0.5, rotationDegrees: 90 },
        correction: { kind: "tap", seedPoint: [0.1, 0] },
        scaleMark: {
          kind: "ruler",
          endpoints: [
            [0, 0],
            [0.25, 0],
          ],
          lengthMm: 10,
        },
      },
    });
    await upsertVisit(transaction, {
      id: createUuid(),
      spotId,
      visitedAt: now,
      visitedOn: today,
      outcome: "examined",
      note: "Return in June",
    });
    await upsertZone(transaction, {
      id: zoneId,
      name: "Chest",
      bodyArea: "chest",
      side: "center",
      reminderMonths: 6,
      suggestionId: "chest",
      selfCheckedAt: now,
      createdAt: now,
      updatedAt: now,
    });
    for (const id of [earlierPhotoId, zonePhotoId]) {
      const searchStatus = id === earlierPhotoId ? "first" : "aligned";
      await upsertZonePhoto(transaction, {
        id,
        zoneId,
        takenAt: now,
        takenOn: today,
        ...createZonePhotoPaths(id),
        aspectRatio: 1,
        searchStatus,
      });
    }
    await upsertMark(transaction, {
      id: createUuid(),
      zonePhotoId,
      earlierPhotoId,
      position: [0.2, 0.3],
      earlierPosition: [0.25, 0.3],
      strength: 0.2,
      answer: "dismissed",
    });
  });
}

async function recompressPhotos({ fileStore }: TestServices): Promise<void> {
  for (const path of await fileStore.listFiles()) {
    const jpeg = await sharp(await fileStore.readFile(path))
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
    await fileStore.writeFile(path, jpeg);
  }
}

async function insertReport(services: TestServices, spotId: string, photoIds: string[]) {
  const { database, fileStore, pdfPrinter, clock } = services;
  const identity = { id: createUuid(), createdAt: clock.getNow() };
  const filePath = createReportPath(identity);
  await fileStore.writeFile(filePath, await pdfPrinter.printPdf({ html: "", paperSize: "a4" }));
  await runTransaction(database, (transaction) =>
    upsertReport(transaction, {
      ...identity,
      filePath,
      spotIds: [spotId],
      photoIds,
      zonePhotoIds: [],
      includeMeasurements: true,
      includeTrends: true,
      isSummaryOnly: false,
    }),
  );
}
