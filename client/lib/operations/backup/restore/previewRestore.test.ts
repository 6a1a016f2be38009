import { exportBackup, importBackup, readSnapshot } from "@tests/builders/backup";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { subDays } from "date-fns";

import { closeBackupReader, pickBackup } from "@/lib/operations/backup/pickBackup";
import { ensureRecoveryKey } from "@/lib/operations/backup/recoveryKey";
import { previewRestore } from "@/lib/operations/backup/restoreBackup";
import { loadSettings, updateSettings } from "@/lib/operations/settings/settings";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { updateSpot } from "@/lib/operations/spots/saveSpot";

async function previewBackup(services, { bytes, recoveryKey }) {
  services.documentPicker.queueFile(bytes);
  const backup = await pickBackup(services);
  const preview = await previewRestore(services, { backup, recoveryKey });
  await closeBackupReader(backup.reader);
  return preview;
}

/** A backup of three older spots with its own settings, and a free phone with one spot. */
async function prepareMerge() {
  const sourceServices = await createOnboardedServices();
  await updateSettings(sourceServices, { reminderHour: 8, isAppLockEnabled: true });
  for (const label of ["A", "B", "C"])
    await insertStubSpot(sourceServices, { label, createdAt: subDays(TEST_NOW, 9) });
  const services = await createOnboardedServices();
  await insertStubSpot(services, { label: "Own spot" });
  return { services, backup: await exportBackup(sourceServices) };
}

it("changes nothing", async () => {
  const { services, backup } = await prepareMerge();
  const expectedSnapshot = await readSnapshot(services);

  await previewBackup(services, backup);

  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
});

it("equals the result of the restore", async () => {
  const { services, backup } = await prepareMerge();

  expect(await previewBackup(services, backup)).toEqual(await importBackup(services, backup));
});

it("names the spot that the free limit will pause", async () => {
  const { services, backup } = await prepareMerge();

  expect((await previewBackup(services, backup)).pausedLabels).toEqual(["Own spot"]);
});

it("names a spot whose notes differ from the backup's", async () => {
  const services = await createOnboardedServices();
  const { spot } = await insertStubSpot(services);
  const backup = await exportBackup(services);
  await updateSpot(services, spot.id, { notes: "Edited" });

  expect((await previewBackup(services, backup)).differingNames).toEqual([spot.label]);
});

describe("the restore that follows", () => {
  it("keeps the settings of a phone that has spots", async () => {
    const { services, backup } = await prepareMerge();

    await importBackup(services, backup);

    expect(await loadSettings(services)).toMatchObject({
      reminderHour: 19,
      isAppLockEnabled: false,
    });
  });

  it("renumbers only the spot whose number is taken", async () => {
    const { services, backup } = await prepareMerge();

    await importBackup(services, backup);

    expect((await listSpots(services)).map(({ spot }) => spot.spotNumber)).toEqual([4, 2, 3, 1]);
  });

  it("replaces an unconfirmed recovery key", async () => {
    const { services, backup } = await prepareMerge();
    await ensureRecoveryKey(services);

    await importBackup(services, backup);

    expect(await services.keyStore.readRecoveryKey()).toBe(backup.recoveryKey);
  });
});
