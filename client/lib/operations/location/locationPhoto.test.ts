import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { randomUUID } from "node:crypto";
import sharp from "sharp";

import { selectReports, upsertReport } from "@/lib/database/reports";
import { importPhoto } from "@/lib/operations/photoImport/importPhoto";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import {
  deleteLocationPhoto,
  encodeLocationPhoto,
  moveLocationMarker,
  saveLocationPhoto,
} from "./locationPhoto";

const NEW_PHOTO = { jpeg: new Uint8Array([1, 2, 3]), aspectRatio: 1.5, marker: [0.2, 0.7] };

async function insertReport({ database, fileStore }, spotId) {
  const id = randomUUID();
  const report = {
    id,
    createdAt: TEST_NOW,
    spotIds: [spotId],
    photoIds: [],
    zonePhotoIds: [],
    includeMeasurements: false,
    includeTrends: false,
    isSummaryOnly: true,
    filePath: `reports/${id}.pdf`,
  };
  await fileStore.writeFile(report.filePath, new Uint8Array(8));
  await upsertReport(database, report);
  return report;
}

/** Two spots with a stored report each. Only the first has a location photo. */
async function createFixture() {
  const services = await createOnboardedServices();
  const { spot } = await insertStubSpot(services, { photoCount: 0 });
  const { spot: otherSpot } = await insertStubSpot(services, { photoCount: 0 });
  return {
    services,
    spotId: spot.id,
    otherSpotId: otherSpot.id,
    locationPhoto: await insertStubLocationPhoto(services, spot.id),
    report: await insertReport(services, spot.id),
    otherReport: await insertReport(services, otherSpot.id),
  };
}

async function encodeImportedJpeg(width, height) {
  const services = await createOnboardedServices();
  const pixels = sharp({ create: { width, height, channels: 3, background: "tan" } });
  const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
  services.photoPicker.queuePhoto(await pixels.withExif(exif).jpeg().toBuffer());
  const { image } = await importPhoto(services);
  const { jpeg, aspectRatio } = await encodeLocationPhoto(services.imageProcessor, image);
  return { ...(await sharp(jpeg).metadata()), aspectRatio };
}

describe("encodeLocationPhoto", () => {
  it.each([
    [2400, 3200, { width: 1200, height: 1600, aspectRatio: 0.75 }],
    [3200, 1600, { width: 1600, height: 800, aspectRatio: 2 }],
    [600, 400, { width: 600, height: 400, aspectRatio: 1.5 }],
  ])("encodes width=%d height=%d as %j", async (width, height, expected) => {
    expect(await encodeImportedJpeg(width, height)).toMatchObject(expected);
  });

  it("drops the EXIF data", async () => {
    expect((await encodeImportedJpeg(600, 400)).exif).toBeUndefined();
  });
});

describe.each([
  ["saveLocationPhoto", (services, spotId) => saveLocationPhoto(services, spotId, NEW_PHOTO)],
  ["deleteLocationPhoto", deleteLocationPhoto],
])("%s over a stored photo", (_name, operation) => {
  it("deletes the old file", async () => {
    const { services, spotId, locationPhoto } = await createFixture();

    await operation(services, spotId);

    expect(await services.fileStore.hasFile(locationPhoto.filePath)).toBe(false);
  });

  it("deletes only the reports that contain the spot", async () => {
    const { services, spotId, report, otherReport } = await createFixture();

    await operation(services, spotId);

    expect(await selectReports(services.database)).toEqual([otherReport]);
    expect(await services.fileStore.hasFile(report.filePath)).toBe(false);
  });
});

it("keeps the reports when a spot gets its first location photo", async () => {
  const { services, otherSpotId } = await createFixture();

  await saveLocationPhoto(services, otherSpotId, NEW_PHOTO);

  expect(await selectReports(services.database)).toHaveLength(2);
});

it("leaves no file when the spot was deleted before the save", async () => {
  const { services } = await createFixture();
  const pathsBefore = await services.fileStore.listFiles();

  const saving = saveLocationPhoto(services, randomUUID(), NEW_PHOTO);

  await expect(saving).rejects.toMatchObject({ code: "recordMissing" });
  expect(await services.fileStore.listFiles()).toEqual(pathsBefore);
});

describe("moveLocationMarker", () => {
  it("changes only the marker", async () => {
    const { services, spotId, locationPhoto } = await createFixture();

    await moveLocationMarker(services, spotId, [0.9, 0.1]);

    const { location } = await loadSpotDetail(services, spotId);
    expect(location).toEqual({ ...locationPhoto, marker: [0.9, 0.1] });
    expect(await selectReports(services.database)).toHaveLength(2);
  });

  it("rejects for a spot without a location photo", async () => {
    const { services, otherSpotId } = await createFixture();

    await expect(moveLocationMarker(services, otherSpotId, [0.5, 0.5])).rejects.toMatchObject({
      code: "recordMissing",
    });
  });
});
