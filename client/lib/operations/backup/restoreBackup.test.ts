import { exportBackup, importBackup, readSnapshot } from "@tests/builders/backup";
import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { range } from "es-toolkit";

import { loadEntitlement } from "@/lib/operations/paywall/entitlement";
import { loadSettings, updateSettings } from "@/lib/operations/settings/settings";
import { logSymptoms } from "@/lib/operations/symptoms/symptoms";

import { ensureRecoveryKey } from "./recoveryKey";

async function prepareServicePair() {
  const sourceServices = await createOnboardedServices({ isPro: true });
  const { spot, photos } = await insertStubSpot(sourceServices, {
    label: "Épaule 肩 🌞",
    pin: { view: "back", position: [0.4, 0.25] },
  });
  await insertStubLocationPhoto(sourceServices, spot.id);
  await logSymptoms(sourceServices, spot.id, ["itchy"]);
  await insertStubSpot(sourceServices, { photoCount: 1, status: "archived" });
  await insertStubSpot(sourceServices, { photoCount: 0 });
  await updateSettings(sourceServices, {
    reminderHour: 8,
    isVoiceEnabled: true,
    isAppLockEnabled: true,
  });
  return { sourceServices, targetServices: await createOnboardedServices(), spot, photos };
}

describe("on a fresh install", () => {
  it("gives identical records, files, settings, reminders and key", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    const backup = await exportBackup(sourceServices);
    await updateSettings(sourceServices, { isRecoveryKeyConfirmed: true, lastBackupAt: TEST_NOW });

    await importBackup(targetServices, {
      ...backup,
      recoveryKey: backup.recoveryKey.toLowerCase(),
    });

    const snapshot = await readSnapshot(targetServices);
    expect(snapshot).toEqual(await readSnapshot(sourceServices));
    expect(snapshot.reminders).not.toEqual([]);
  });

  it("summarizes what it added", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();

    expect(await importBackup(targetServices, await exportBackup(sourceServices))).toEqual({
      backupCreatedAt: TEST_NOW,
      totals: { spotCount: 3, photoCount: 3, zoneCount: 1 },
      differingNames: [],
      pausedLabels: [],
      counts: {
        spotCount: 3,
        photoCount: 3,
        symptomCount: 1,
        visitCount: 0,
        zoneCount: 1,
        zonePhotoCount: 1,
        repairedRecordCount: 0,
        pinCount: 0,
        repairedPhotoCount: 0,
      },
      arePreferencesRestored: true,
      isAppLockRestored: true,
    });
  });

  it("changes nothing the second time", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    const backup = await exportBackup(sourceServices);
    await importBackup(targetServices, backup);
    const expectedSnapshot = await readSnapshot(targetServices);

    const { counts } = await importBackup(targetServices, backup);

    expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
  });

  it("restores spots beyond the free limit, but not the entitlement", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    await Promise.all(range(4).map(() => insertStubSpot(sourceServices)));

    const { counts } = await importBackup(targetServices, await exportBackup(sourceServices));

    expect(counts.spotCount).toBe(7);
    expect((await loadEntitlement(targetServices)).isPro).toBe(false);
  });

  it("restores the record of a photo whose file was missing", async () => {
    const { sourceServices, targetServices, photos } = await prepareServicePair();
    await sourceServices.fileStore.deleteFile(photos[1].filePath);

    await importBackup(targetServices, await exportBackup(sourceServices));

    const { records, files } = await readSnapshot(sourceServices);
    expect(await readSnapshot(targetServices)).toMatchObject({ records, files });
  });

  it("leaves the app lock off when the phone has no passcode", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    targetServices.authenticator.mode = "notSecured";

    await importBackup(targetServices, await exportBackup(sourceServices));

    expect((await loadSettings(targetServices)).isAppLockEnabled).toBe(false);
  });
});

describe("on a phone with its own data", () => {
  it("keeps the phone's confirmed recovery key", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    const ownKey = await ensureRecoveryKey(targetServices);
    await updateSettings(targetServices, { isRecoveryKeyConfirmed: true });

    await importBackup(targetServices, await exportBackup(sourceServices));

    expect(await targetServices.keyStore.readRecoveryKey()).toBe(ownKey);
  });

  it("does not count the phone's own spots as backed up", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    await insertStubSpot(targetServices);

    await importBackup(targetServices, await exportBackup(sourceServices));

    expect((await loadSettings(targetServices)).lastBackupAt).toBeNull();
  });
});

describe("a failure", () => {
  it("from a wrong key changes nothing", async () => {
    const { sourceServices, targetServices } = await prepareServicePair();
    const recoveryKey = await ensureRecoveryKey(targetServices);
    const expectedSnapshot = await readSnapshot(targetServices);

    const restore = importBackup(targetServices, {
      ...(await exportBackup(sourceServices)),
      recoveryKey,
    });

    await expect(restore).rejects.toMatchObject({ code: "backupWrongKey" });
    expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
  });

  it.each(["cancelled", "storageFull"])(
    "with %s after the first photo changes nothing",
    async (code) => {
      const { sourceServices, targetServices } = await prepareServicePair();
      const controller = new AbortController();
      const backup = { ...(await exportBackup(sourceServices)), signal: controller.signal };
      const expectedSnapshot = await readSnapshot(targetServices);

      const restore = importBackup(targetServices, backup, () => {
        if (code === "cancelled") controller.abort();
        else targetServices.disk.isFull = true;
      });

      await expect(restore).rejects.toMatchObject({ code });
      expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
    },
  );
});
