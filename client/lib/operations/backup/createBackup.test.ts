import { exportBackup, importBackup, readSpotRecords } from "@tests/builders/backup";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { TEST_NOW, type TestServices } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { addHours, addMinutes } from "date-fns";

import { launchApp, runLaunchMaintenance } from "@/lib/operations/app/launchApp";
import { deleteAllData } from "@/lib/operations/settings/deleteAllData";
import { loadSettings, updateSettings } from "@/lib/operations/settings/settings";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";

import { createBackup } from "./createBackup";
import { ensureRecoveryKey } from "./recoveryKey";

async function prepareServices() {
  const services = await createOnboardedServices();
  const stub = await insertStubSpot(services, { photoCount: 3, notes: "private note" });
  return { services, ...stub, recoveryKey: await ensureRecoveryKey(services) };
}

async function listBackupPaths({ fileStore }: TestServices) {
  return (await fileStore.listFiles()).filter((path) => path.endsWith(".dapple"));
}

describe("createBackup", () => {
  it("describes the file that it wrote", async () => {
    const { services, recoveryKey } = await prepareServices();

    const file = await createBackup(services, { recoveryKey });

    expect(file).toEqual({
      path: "backups/Dapple-backup-2027-03-10-120000.dapple",
      createdAt: TEST_NOW,
      byteCount: (await services.fileStore.readFile(file.path)).length,
      spotCount: 1,
      photoCount: 3,
      omittedPhotos: [],
      damagedItems: [],
    });
  });

  it("writes no text or photo bytes in the clear", async () => {
    const { services, spot, photos } = await prepareServices();

    const content = Buffer.from((await exportBackup(services)).bytes);

    expect([spot.label, spot.notes, photos[0].id].filter((text) => content.includes(text))).toEqual(
      [],
    );
  });

  it("reports progress after each photo", async () => {
    const { services, recoveryKey } = await prepareServices();
    const onProgress = jest.fn();

    await createBackup(services, { recoveryKey }, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual(
      [1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })),
    );
  });

  it("names a missing photo file and continues", async () => {
    const { services, photos, recoveryKey } = await prepareServices();
    await services.fileStore.deleteFile(photos[1].filePath);

    const file = await createBackup(services, { recoveryKey });

    expect(file).toMatchObject({ photoCount: 3, omittedPhotos: [{ name: "Left shoulder mole" }] });
  });

  it("fails rather than omit a photo that exists but cannot be read", async () => {
    const { services, recoveryKey } = await prepareServices();
    jest.spyOn(services.fileStore, "readFile").mockRejectedValueOnce(new Error("EIO"));

    await expect(createBackup(services, { recoveryKey })).rejects.toThrow("EIO");
  });

  it.each(["cancelled", "storageFull"])("leaves no file after the error %s", async (code) => {
    const { services, recoveryKey } = await prepareServices();
    const controller = new AbortController();

    const creation = createBackup(services, { recoveryKey, signal: controller.signal }, () => {
      if (code === "cancelled") controller.abort();
      else services.disk.isFull = true;
    });

    await expect(creation).rejects.toMatchObject({ code });
    expect(await listBackupPaths(services)).toEqual([]);
    expect(services.fileStore.cacheFiles.size).toBe(0);
  });

  it("is unaffected by a deletion that starts while it runs", async () => {
    const { services, spot, recoveryKey } = await prepareServices();
    const expectedRecords = await readSpotRecords(services);
    const targetServices = await createOnboardedServices();

    const [file] = await Promise.all([
      createBackup(services, { recoveryKey }),
      deleteSpot(services, spot.id),
    ]);
    await importBackup(targetServices, {
      bytes: await services.fileStore.readFile(file.path),
      recoveryKey,
    });

    expect(await readSpotRecords(targetServices)).toEqual(expectedRecords);
    expect(await targetServices.fileStore.listFiles()).toHaveLength(6);
  });
});

describe("finished files", () => {
  it.each([
    { hourCount: 23, expectedCount: 1 },
    { hourCount: 24, expectedCount: 0 },
  ])(
    "number $expectedCount after a launch $hourCount hours later",
    async ({ hourCount, expectedCount }) => {
      const { services, recoveryKey } = await prepareServices();
      await createBackup(services, { recoveryKey });

      services.clock.setNow(addHours(TEST_NOW, hourCount));
      await runLaunchMaintenance(services, await launchApp(services));

      expect(await listBackupPaths(services)).toHaveLength(expectedCount);
    },
  );

  it("are limited to the latest two", async () => {
    const { services, recoveryKey } = await prepareServices();
    const paths = [];

    for (const minuteCount of [1, 2, 3, 4]) {
      services.clock.setNow(addMinutes(TEST_NOW, minuteCount));
      paths.push((await createBackup(services, { recoveryKey })).path);
    }

    expect(await listBackupPaths(services)).toEqual(paths.slice(-2));
  });

  it("are erased by deleteAllData", async () => {
    const { services, recoveryKey } = await prepareServices();
    await createBackup(services, { recoveryKey });

    await deleteAllData(services);

    expect(await listBackupPaths(services)).toEqual([]);
  });
});

describe("ensureRecoveryKey", () => {
  it("returns the same key every time", async () => {
    const { services, recoveryKey } = await prepareServices();

    expect(await ensureRecoveryKey(services)).toBe(recoveryKey);
  });

  it("resets the confirmation when the system has lost the key", async () => {
    const { services } = await prepareServices();
    await updateSettings(services, { isRecoveryKeyConfirmed: true });
    await services.keyStore.deleteRecoveryKey();

    await ensureRecoveryKey(services);

    expect((await loadSettings(services)).isRecoveryKeyConfirmed).toBe(false);
  });
});
