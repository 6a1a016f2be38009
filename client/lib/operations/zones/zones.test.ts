import type { TestServices } from "@tests/setup/createTestServices";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { getLargestMarkPosition, seedZone, seedZonePhoto } from "@tests/setup/seedZones";
import { addDays } from "date-fns";
import { v4 as createUuid } from "uuid";

import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { runTransaction } from "@/lib/database/connection";
import { upsertReport } from "@/lib/database/reports";
import { getPointDistance, translatePoint } from "@/lib/geometry/points";
import { listReports } from "@/lib/operations/reports/reports";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { listSpots } from "@/lib/operations/spots/listSpots";

import { deleteZone, deleteZonePhoto } from "./deleteZone";
import { listZones } from "./listZones";
import { loadZoneDetail } from "./loadZoneDetail";
import { setSpotLocation } from "./locateSpot";
import { updateZone } from "./saveZone";
import { encodeZonePhoto, snapZoneTap } from "./zoneImages";

async function prepareLocatedSpot() {
  const services = await createOnboardedServices();
  const { zoneId, photoIds } = await seedZone(services, { photos: [{}] });
  const { spotId } = await seedSpot(services);
  await setSpotLocation(services, spotId, { zonePhotoId: photoIds[0], marker: [0.4, 0.6] });
  return { services, zoneId, photoId: photoIds[0], spotId };
}

async function storeZoneReport({ database, fileStore, clock }: TestServices, zonePhotoId: string) {
  const report = {
    id: createUuid(),
    createdAt: clock.getNow(),
    spotIds: [],
    photoIds: [],
    zonePhotoIds: [zonePhotoId],
    includeMeasurements: false,
    includeTrends: false,
    isSummaryOnly: true,
    filePath: "reports/report.pdf",
  };
  await fileStore.writeFile(report.filePath, new Uint8Array(8));
  await runTransaction(database, (transaction) => upsertReport(transaction, report));
}

describe("listZones", () => {
  it("orders the zones from head to foot", async () => {
    const services = await createOnboardedServices();
    for (const bodyArea of ["foot", "head", "chest"]) await seedZone(services, { bodyArea });

    expect((await listZones(services)).map(({ zone }) => zone.bodyArea)).toEqual([
      "head",
      "chest",
      "foot",
    ]);
  });

  it("reports a zone as overdue after its interval", async () => {
    const { services, zoneId } = await prepareLocatedSpot();
    await updateZone(services, zoneId, { reminderMonths: 1 });

    services.clock.setNow(addDays(services.clock.getNow(), 1));

    expect(await listZones(services)).toMatchObject([
      { isOverdue: true, spotCount: 1, photoCount: 1 },
    ]);
  });
});

describe("saveZonePhoto", () => {
  it("refuses an import that the zone already has", async () => {
    const { services, zoneId } = await prepareLocatedSpot();

    await expect(seedZonePhoto(services, zoneId, { isDateFromClock: false })).rejects.toMatchObject(
      { code: "photoDuplicate" },
    );
  });

  it("refuses a chosen date after the clock", async () => {
    const { services, zoneId } = await prepareLocatedSpot();
    const seed = { isDateFromClock: false, takenAt: addDays(services.clock.getNow(), 1) };

    await expect(seedZonePhoto(services, zoneId, seed)).rejects.toMatchObject({
      code: "dateInFuture",
    });
  });

  it("stores the whole frame at up to 3072 px", async () => {
    const { imageProcessor } = await createOnboardedServices();
    const image = imageProcessor.createImage({
      width: 400,
      height: 4000,
      data: new Uint8Array(400 * 4000 * 4).fill(255),
    });

    const { jpeg } = await encodeZonePhoto(imageProcessor, image);

    const { width, height } = decodeJpeg(jpeg);
    expect(width).toBe(307);
    expect(height).toBeLessThanOrEqual(3072);
  });
});

describe("deletion", () => {
  it.each([
    ["deleteZone", ({ services, zoneId }) => deleteZone(services, zoneId)],
    ["deleteZonePhoto", ({ services, photoId }) => deleteZonePhoto(services, photoId)],
  ])("%s leaves the spot, and no photo or report that showed it", async (_name, runOperation) => {
    const context = await prepareLocatedSpot();
    const { services } = context;
    await storeZoneReport(services, context.photoId);

    await runOperation(context);

    expect(await listSpots(services)).toMatchObject([{ location: null }]);
    expect(await listReports(services)).toEqual([]);
    expect(await services.fileStore.listFiles()).toEqual([]);
  });

  it("deleteSpot keeps the zone's photo", async () => {
    const { services, zoneId, spotId } = await prepareLocatedSpot();

    await deleteSpot(services, spotId);

    expect(await loadZoneDetail(services, zoneId)).toMatchObject({
      spotCount: 0,
      photos: [{ isFileMissing: false }],
    });
  });
});

it("moves a spot's location to another zone", async () => {
  const { services, spotId } = await prepareLocatedSpot();
  const { photoIds } = await seedZone(services, { photos: [{ takenAt: new Date(2025, 0, 1) }] });
  const point = { zonePhotoId: photoIds[0], marker: [0.1, 0.2] };

  await setSpotLocation(services, spotId, point);

  expect(await listSpots(services)).toMatchObject([{ location: point }]);
});

it("snaps a tap beside a mark to its center", async () => {
  const { services, zoneId } = await prepareLocatedSpot();
  const { latestPhoto } = await loadZoneDetail(services, zoneId);
  const center = getLargestMarkPosition();

  const point = await snapZoneTap(services, latestPhoto, {
    tap: translatePoint(center, [0.012, 0.008]),
    snapRadius: 0.03,
  });

  expect(getPointDistance(point, center)).toBeLessThan(0.004);
});
