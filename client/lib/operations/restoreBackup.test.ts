import { exportBackup, importBackup, readSnapshot } from "@tests/builders/backup";
import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { range } from "es-toolkit";

import { loadEntitlement } from "./entitlement";
import { ensureRecoveryKey } from "./recoveryKey";
import { loadSettings, updateSettings } from "./settings";
import { logSymptoms } from "./symptoms";

async function preparePhones() {
  const oldPhone = await createOnboardedServices({ isPro: true });
  const { spot, photos } = await insertStubSpot(oldPhone, {
    label: "Épaule 肩 🌞",
    pin: { view: "back", position: [0.4, 0.25] },
  });
  await insertStubLocationPhoto(oldPhone, spot.id);
  await logSymptoms(oldPhone, spot.id, ["itchy"]);
  await insertStubSpot(oldPhone, { photoCount: 1, status: "archived" });
  await insertStubSpot(oldPhone, { photoCount: 0 });
  await updateSettings(oldPhone, { reminderHour: 8, isVoiceEnabled: true, isAppLockEnabled: true });
  return { oldPhone, newPhone: await createOnboardedServices(), spot, photos };
}

describe("on a fresh install", () => {
  it("gives identical records, files, settings, reminders and key", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    const backup = await exportBackup(oldPhone);
    await updateSettings(oldPhone, { isRecoveryKeyConfirmed: true, lastBackupAt: TEST_NOW });

    await importBackup(newPhone, { ...backup, recoveryKey: backup.recoveryKey.toLowerCase() });

    const snapshot = await readSnapshot(newPhone);
    expect(snapshot).toEqual(await readSnapshot(oldPhone));
    expect(snapshot.reminders).toHaveLength(1);
  });

  it("summarizes what it added", async () => {
    const { oldPhone, newPhone } = await preparePhones();

    expect(await importBackup(newPhone, await exportBackup(oldPhone))).toEqual({
      backupCreatedAt: TEST_NOW,
      counts: {
        spotCount: 3,
        photoCount: 3,
        symptomCount: 1,
        locationPhotoCount: 1,
        pinCount: 0,
        repairedPhotoCount: 0,
      },
      arePreferencesRestored: true,
      isAppLockRestored: true,
    });
  });

  it("changes nothing the second time", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    const backup = await exportBackup(oldPhone);
    await importBackup(newPhone, backup);
    const expectedSnapshot = await readSnapshot(newPhone);

    const { counts } = await importBackup(newPhone, backup);

    expect(await readSnapshot(newPhone)).toEqual(expectedSnapshot);
    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
  });

  it("restores spots beyond the free limit, but not the entitlement", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    await Promise.all(range(4).map(() => insertStubSpot(oldPhone)));

    const { counts } = await importBackup(newPhone, await exportBackup(oldPhone));

    expect(counts.spotCount).toBe(7);
    expect((await loadEntitlement(newPhone)).isPro).toBe(false);
  });

  it("restores the record of a photo whose file was missing", async () => {
    const { oldPhone, newPhone, photos } = await preparePhones();
    await oldPhone.fileStore.deleteFile(photos[1].filePath);

    await importBackup(newPhone, await exportBackup(oldPhone));

    const { records, files } = await readSnapshot(oldPhone);
    expect(await readSnapshot(newPhone)).toMatchObject({ records, files });
  });

  it("leaves the app lock off when the phone has no passcode", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    newPhone.authenticator.mode = "notSecured";

    await importBackup(newPhone, await exportBackup(oldPhone));

    expect((await loadSettings(newPhone)).isAppLockEnabled).toBe(false);
  });
});

describe("on a phone with its own data", () => {
  it("keeps the phone's recovery key", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    const ownKey = await ensureRecoveryKey(newPhone);

    await importBackup(newPhone, await exportBackup(oldPhone));

    expect(await readSnapshot(newPhone)).toMatchObject({
      recoveryKey: ownKey,
      settings: { isRecoveryKeyConfirmed: false },
    });
  });

  it("does not count the phone's own spots as backed up", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    await insertStubSpot(newPhone);

    await importBackup(newPhone, await exportBackup(oldPhone));

    expect((await loadSettings(newPhone)).lastBackupAt).toBeNull();
  });
});

describe("a failure", () => {
  it("from a wrong key changes nothing", async () => {
    const { oldPhone, newPhone } = await preparePhones();
    const recoveryKey = await ensureRecoveryKey(newPhone);
    const expectedSnapshot = await readSnapshot(newPhone);

    const restore = importBackup(newPhone, { ...(await exportBackup(oldPhone)), recoveryKey });

    await expect(restore).rejects.toMatchObject({ code: "backupWrongKey" });
    expect(await readSnapshot(newPhone)).toEqual(expectedSnapshot);
  });

  it.each(["cancelled", "storageFull"])(
    "with %s after the first photo changes nothing",
    async (code) => {
      const { oldPhone, newPhone } = await preparePhones();
      const controller = new AbortController();
      const backup = { ...(await exportBackup(oldPhone)), signal: controller.signal };
      const expectedSnapshot = await readSnapshot(newPhone);

      const restore = importBackup(newPhone, backup, () => {
        if (code === "cancelled") controller.abort();
        else newPhone.disk.isFull = true;
      });

      await expect(restore).rejects.toMatchObject({ code });
      expect(await readSnapshot(newPhone)).toEqual(expectedSnapshot);
    },
  );
});
