import { exportBackup, importBackup, readSnapshot, readSpotRecords } from "@tests/builders/backup";
import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";

import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { movePhoto } from "@/lib/operations/photos/movePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { updatePhoto } from "@/lib/operations/photos/updatePhoto";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { updateSpot } from "@/lib/operations/spots/saveSpot";
import { clearSymptom, logSymptoms } from "@/lib/operations/symptoms/symptoms";
import { deleteZone } from "@/lib/operations/zones/deleteZone";
import { setSpotLocation } from "@/lib/operations/zones/locateSpot";
import type { BodyPin } from "@/types/spot";

const PIN: BodyPin = { view: "back", position: [0.4, 0.25] };

async function prepareStubServices() {
  const services = await createOnboardedServices();
  const { spot, photos } = await insertStubSpot(services, { pin: PIN });
  const locationPhoto = await insertStubLocationPhoto(services, spot.id);
  await logSymptoms(services, spot.id, ["itchy"]);
  return { services, spotId: spot.id, photos, locationPhoto, backup: await exportBackup(services) };
}

async function prepareMeasuredServices() {
  const services = await createOnboardedServices();
  const seeded = await seedSpot(services, { photos: [{}, { scene: { areaGrowthPct: 25 } }] });
  const [{ photos }] = await readSpotRecords(services);
  return { services, ...seeded, photos, backup: await exportBackup(services) };
}

it("keeps every edit that was made after the backup", async () => {
  const { services, spotId, photos, backup } = await prepareStubServices();
  await updateSpot(services, spotId, {
    label: "Renamed",
    status: "archived",
    pin: { ...PIN, position: [0.3, 0.3] },
  });
  await updatePhoto(services, photos[1].id, { note: "Edited" }, CONFIRMING_CONTROL);
  await clearSymptom(services, spotId, "itchy");
  const expectedSnapshot = await readSnapshot(services);

  await importBackup(services, backup);

  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
});

describe("photos", () => {
  it("compares a returning photo with the baseline that the user chose", async () => {
    const { services, photoIds, backup } = await prepareMeasuredServices();
    await setBaseline(services, photoIds[1], CONFIRMING_CONTROL);
    await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

    await importBackup(services, backup);

    const [{ spot, photos }] = await readSpotRecords(services);
    expect(spot.baselinePhotoId).toBe(photoIds[1]);
    expect(photos[0].comparison?.relativeAreaPct).toBeCloseTo(-20, -1);
    expect(photos[1].comparison).toBeNull();
  });

  it("gives a spot without photos the backup's baseline", async () => {
    const { services, photoIds, photos, backup } = await prepareMeasuredServices();
    for (const photoId of photoIds) await deletePhoto(services, photoId, CONFIRMING_CONTROL);

    await importBackup(services, backup);

    expect(await readSpotRecords(services)).toMatchObject([
      { spot: { baselinePhotoId: photoIds[0] }, photos },
    ]);
  });

  it("puts back a missing file", async () => {
    const { services, photos, backup } = await prepareMeasuredServices();
    const expectedBytes = await services.fileStore.readFile(photos[1].filePath);
    await services.fileStore.deleteFile(photos[1].filePath);

    const { counts } = await importBackup(services, backup);

    const [record] = await readSpotRecords(services);
    const bytes = await services.fileStore.readFile(record.photos[1].filePath);
    expect(Buffer.compare(bytes, expectedBytes)).toBe(0);
    expect(counts).toMatchObject({ photoCount: 0, repairedPhotoCount: 1 });
  });

  it("verifies a follow-up's scale once the baseline's file is back", async () => {
    const { services, spotId, photos, backup } = await prepareMeasuredServices();
    await services.fileStore.deleteFile(photos[0].filePath);
    await services.fileStore.deleteFile(photos[0].thumbnailPath);
    await seedPhoto(services, spotId);
    const [before] = await readSpotRecords(services);

    await importBackup(services, backup);

    const [after] = await readSpotRecords(services);
    expect(before.photos[2].comparison?.isScaleVerified).toBe(false);
    expect(after.photos[2].comparison?.isScaleVerified).toBe(true);
  });

  it("keeps the comparison of a returning photo whose baseline is unchanged", async () => {
    const { services, photos, backup } = await prepareStubServices();
    await deletePhoto(services, photos[1].id, CONFIRMING_CONTROL);

    await importBackup(services, backup);

    expect((await readSpotRecords(services))[0].photos).toEqual(photos);
  });

  it("changes nothing when cancelled while comparing", async () => {
    const { services, photoIds, photos, backup } = await prepareMeasuredServices();
    await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);
    await services.fileStore.deleteFile(photos[1].filePath);
    const expectedSnapshot = await readSnapshot(services);
    const controller = new AbortController();

    const restore = importBackup(services, {
      ...backup,
      signal: controller.signal,
      onComparisonProgress: () => controller.abort(),
    });

    await expect(restore).rejects.toMatchObject({ code: "cancelled" });
    expect(await readSnapshot(services)).toEqual(expectedSnapshot);
  });
});

describe("pins", () => {
  it.each([
    { bodyArea: "upperBack", expectedPin: PIN },
    { bodyArea: "leg", expectedPin: null },
  ] as const)(
    "gives an unpinned spot on $bodyArea the pin $expectedPin",
    async ({ bodyArea, expectedPin }) => {
      const { services, spotId, backup } = await prepareStubServices();
      await updateSpot(services, spotId, { pin: null, bodyArea });

      await importBackup(services, backup);

      expect((await readSpotRecords(services))[0].spot.pin).toEqual(expectedPin);
    },
  );
});

describe("location photos", () => {
  it("adds one to a spot that has none", async () => {
    const { services, spotId, backup } = await prepareStubServices();
    const expectedSnapshot = await readSnapshot(services);
    await deleteZone(services, spotId);

    await importBackup(services, backup);

    const { records, files } = await readSnapshot(services);
    expect(records).toEqual(expectedSnapshot.records);
    expect(files).toEqual(expectedSnapshot.files);
  });

  it("keeps a newer one", async () => {
    const { services, spotId, backup } = await prepareStubServices();
    const newerPhoto = await insertStubLocationPhoto(services, spotId);

    await importBackup(services, backup);

    expect((await loadSpotDetail(services, spotId)).location).toEqual(newerPhoto);
  });

  it("puts back a missing file and keeps the phone's marker", async () => {
    const { services, spotId, locationPhoto, backup } = await prepareStubServices();
    await setSpotLocation(services, spotId, { ...locationPhoto, marker: [0.1, 0.1] });
    await services.fileStore.deleteFile(locationPhoto.filePath);

    await importBackup(services, backup);

    const { records, files } = await readSnapshot(services);
    expect(records[0].locations[0].marker).toEqual([0.1, 0.1]);
    expect(Object.keys(files)).toContain(records[0].locations[0].filePath);
  });
});

describe("a photo that was moved after the backup", () => {
  async function moveBaseline() {
    const { services, spotId, photoIds, backup } = await prepareMeasuredServices();
    const { spotId: destinationSpotId } = await seedSpot(services, { label: "Other" });
    await movePhoto(services, { photoId: photoIds[0], destinationSpotId }, CONFIRMING_CONTROL);
    return { services, spotId, photoIds, backup };
  }

  it("stays in its new spot", async () => {
    const { services, backup } = await moveBaseline();
    const expectedRecords = await readSpotRecords(services);

    await importBackup(services, backup);

    expect(await readSpotRecords(services)).toEqual(expectedRecords);
  });

  it("leaves its restored spot with the earliest remaining photo as the baseline", async () => {
    const { services, spotId, photoIds, backup } = await moveBaseline();
    await deleteSpot(services, spotId);

    await importBackup(services, backup);

    expect((await loadSpotDetail(services, spotId)).photos).toMatchObject([
      { id: photoIds[1], isBaseline: true, comparison: null },
    ]);
  });
});
