import { insertStubLocationPhoto } from "@tests/builders/stubSpots";
import { createTestServices, TEST_NOW } from "@tests/setup/createTestServices";
import { editStoredPhoto, importFile } from "@tests/setup/photoOperations";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, prepareNewPhoto, seedSpot } from "@tests/setup/seedData";
import { answerCurrentStep, startCheck } from "@tests/setup/skinCheckSteps";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { subDays } from "date-fns";

import { generateRecoveryKey } from "@/lib/backup/recoveryKey";
import { upsertReport } from "@/lib/database/reports";
import { launchApp } from "@/lib/operations/app/launchApp";
import { createBackup } from "@/lib/operations/backup/createBackup";
import { pickBackup } from "@/lib/operations/backup/pickBackup";
import { restoreBackup } from "@/lib/operations/backup/restoreBackup";
import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { movePhoto } from "@/lib/operations/photos/movePhoto";
import { savePhoto } from "@/lib/operations/photos/savePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { deleteAllData } from "@/lib/operations/settings/deleteAllData";
import { finishSkinCheck } from "@/lib/operations/skinCheck/saveSkinCheck";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { deleteVisit, saveVisit } from "@/lib/operations/visits/visits";
import { deleteZone, deleteZonePhoto } from "@/lib/operations/zones/deleteZone";
import { setSpotLocation, trackSpot } from "@/lib/operations/zones/locateSpot";
import { updateZone } from "@/lib/operations/zones/saveZone";
import { saveZonePhoto, setZonePhotoDate } from "@/lib/operations/zones/saveZonePhoto";
import { createCenteredCrop } from "@/lib/rules/review/crop";

import { cloneServices, readDeviceState } from "./deviceState";
import { completeLaunch, expectAtomicOperation, runWithFault } from "./runWithFault";

jest.setTimeout(300_000);

const VISIT_ID = "00000000-0000-4000-8000-000000000001";

/**
 * A recovery key, an open skin check, and a spot with two photos, a location photo, a symptom, a
 * visit and a stored report.
 */
async function createFixture() {
  const initialServices = await createOnboardedServices();
  const { spotId, photoIds } = await seedSpot(initialServices, {
    photos: [{}, { scene: { areaGrowthPct: 15 }, symptomKinds: ["itchy"] }],
  });
  const location = await insertStubLocationPhoto(initialServices, spotId);
  const { spotId: emptySpotId } = await seedSpot(initialServices, { label: "Empty spot" });
  const visit = { visitedOn: "2027-03-01", outcome: "examined", note: "" };
  await saveVisit(initialServices, spotId, visit, VISIT_ID);
  await startCheck(initialServices, "all");
  const filePath = "reports/report.pdf";
  await initialServices.fileStore.writeFile(filePath, new Uint8Array(8));
  await upsertReport(initialServices.database, {
    id: "00000000-0000-4000-8000-000000000000",
    createdAt: TEST_NOW,
    spotIds: [spotId],
    photoIds,
    zonePhotoIds: [],
    includeMeasurements: false,
    includeTrends: false,
    isSummaryOnly: true,
    filePath,
  });
  const recoveryKey = generateRecoveryKey(initialServices.cipher);
  await initialServices.keyStore.writeRecoveryKey(recoveryKey);
  const newPhoto = await prepareNewPhoto(initialServices, spotId, { symptomKinds: ["bleeding"] });

  // The backup adds a photo to the existing spot, and a second spot.
  const otherServices = await cloneServices(initialServices);
  await savePhoto(otherServices, newPhoto, CONFIRMING_CONTROL);
  await seedSpot(otherServices, { label: "Second spot", photos: [{}] });
  const { path } = await createBackup(otherServices, { recoveryKey });
  const backupBytes = await otherServices.fileStore.readFile(path);

  return {
    initialServices,
    spotId,
    emptySpotId,
    location,
    photoIds,
    newPhoto,
    importedJpeg: await renderSkinJpeg({ noiseSeed: 7 }, 512),
    backupBytes,
    recoveryKey,
  };
}

let fixture;
beforeAll(async () => {
  fixture = await createFixture();
  jest.spyOn(console, "warn").mockImplementation();
});

const OPERATIONS = {
  savePhoto: (services) => savePhoto(services, fixture.newPhoto, CONFIRMING_CONTROL),
  "savePhoto as the new baseline": (services) =>
    savePhoto(services, { ...fixture.newPhoto, isNewBaseline: true }, CONFIRMING_CONTROL),
  setBaseline: (services) => setBaseline(services, fixture.photoIds[1], CONFIRMING_CONTROL),
  "deletePhoto of the baseline": (services) =>
    deletePhoto(services, fixture.photoIds[0], CONFIRMING_CONTROL),
  "deletePhoto of the latest": (services) =>
    deletePhoto(services, fixture.photoIds[1], CONFIRMING_CONTROL),
  editPhoto: (services) =>
    editStoredPhoto(services, fixture.photoIds[1], { crop: createCenteredCrop(0.9) }),
  movePhoto: (services) =>
    movePhoto(
      services,
      { photoId: fixture.photoIds[0], destinationSpotId: fixture.emptySpotId },
      CONFIRMING_CONTROL,
    ),
  saveZonePhoto: (services) =>
    saveZonePhoto(services, {
      ...fixture.newPhoto.encodedPhoto,
      zoneId: fixture.location.zoneId,
      aspectRatio: 1,
      takenAt: TEST_NOW,
      isDateFromClock: true,
    }),
  setSpotLocation: (services) =>
    setSpotLocation(services, fixture.spotId, { ...fixture.location, marker: [0.1, 0.2] }),
  trackSpot: (services) =>
    trackSpot(
      services,
      {
        label: "Tracked",
        bodyArea: "chest",
        side: "none",
        notes: "",
        reminderMonths: 3,
        pin: null,
      },
      fixture.location,
    ),
  setZonePhotoDate: (services) =>
    setZonePhotoDate(services, fixture.location.zonePhotoId, subDays(TEST_NOW, 9)),
  updateZone: (services) => updateZone(services, fixture.location.zoneId, { reminderMonths: 1 }),
  deleteZonePhoto: (services) => deleteZonePhoto(services, fixture.location.zonePhotoId),
  importPickedPhoto: (services) => importFile(services, fixture.spotId, fixture.importedJpeg, 0),
  saveVisit: (services) =>
    saveVisit(services, fixture.spotId, { visitedOn: "2027-03-10", outcome: "removed", note: "" }),
  deleteVisit: (services) => deleteVisit(services, { id: VISIT_ID, spotId: fixture.spotId }),
  startSkinCheck: (services) => startCheck(services, "due"),
  updateSkinCheck: (services) => answerCurrentStep(services, "selfChecked"),
  finishSkinCheck,
  deleteZone: (services) => deleteZone(services, fixture.location.zoneId),
  deleteSpot: (services) => deleteSpot(services, fixture.spotId),
  deleteAllData,
  restoreBackup: async (services) => {
    services.documentPicker.queueFile(fixture.backupBytes);
    const backup = await pickBackup(services);
    return restoreBackup(services, { backup, recoveryKey: fixture.recoveryKey });
  },
};

describe.each(["error", "crash"])("with a fault of mode=%s in each call in turn", (mode) => {
  it.each(Object.keys(OPERATIONS))("%s takes full effect or none", async (operationName) => {
    await expectAtomicOperation(fixture.initialServices, OPERATIONS[operationName], mode);
  });

  it("the migration completes at the next launch", async () => {
    const targetServices = createTestServices();
    const faultFreeRun = await runWithFault(targetServices, launchApp, mode, Infinity);
    expect(faultFreeRun.state).toContain("table spots");

    for (let callIndex = 0; callIndex < faultFreeRun.callCount; callIndex++) {
      const { state } = await runWithFault(targetServices, launchApp, mode, callIndex);
      expect({ callIndex, state }).toEqual({ callIndex, state: faultFreeRun.state });
    }
  });

  it("the launch cleanup changes no stored data", async () => {
    const stateBefore = await readDeviceState(fixture.initialServices);
    const { callCount } = await runWithFault(
      fixture.initialServices,
      completeLaunch,
      mode,
      Infinity,
    );

    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const { state } = await runWithFault(
        fixture.initialServices,
        completeLaunch,
        mode,
        callIndex,
      );
      expect({ callIndex, state }).toEqual({ callIndex, state: stateBefore });
    }
  });
});

it("keeps a photo that is saved during the launch cleanup", async () => {
  const expectedRun = await runWithFault(
    fixture.initialServices,
    OPERATIONS.savePhoto,
    "error",
    Infinity,
  );

  const { state } = await runWithFault(
    fixture.initialServices,
    saveDuringCleanup,
    "error",
    Infinity,
  );

  expect(state).toEqual(expectedRun.state);
});

/** Starts the save after the cleanup has read the referenced paths and before it lists the files. */
async function saveDuringCleanup(services) {
  const { listFiles } = services.fileStore;
  let pendingSave;
  services.fileStore.listFiles = async () => {
    pendingSave = OPERATIONS.savePhoto(services);
    await new Promise((resolve) => setTimeout(resolve, 100));
    return listFiles();
  };
  await completeLaunch(services);
  await pendingSave;
}
