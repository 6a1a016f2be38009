import {
  exportBackup,
  importBackup,
  readFileHashes,
  readSpotRecords,
} from "@tests/builders/backup";
import { insertFixtureRecords } from "@tests/builders/fixtureRecords";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";

import { launchApp, runLaunchMaintenance } from "@/lib/operations/app/launchApp";
import { createBackup } from "@/lib/operations/backup/createBackup";
import { listSetAsidePhotos, setDataAside } from "@/lib/operations/recovery/setAside";
import { deleteAllData } from "@/lib/operations/settings/deleteAllData";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";

async function createFixture() {
  const services = await createOnboardedServices({ isPro: true });
  await insertFixtureRecords(services);
  const [{ spot, photos }] = await readSpotRecords(services);
  return { services, spot, photos, backup: await exportBackup(services) };
}

async function truncateFile({ fileStore }, path: string) {
  const bytes = await fileStore.readFile(path);
  await fileStore.writeFile(path, bytes.subarray(0, Math.floor(0.6 * bytes.length)));
}

async function completeLaunch(services) {
  await runLaunchMaintenance(services, await launchApp(services));
}

describe("a truncated file", () => {
  it.each(["photos/", "thumbnails/", "shots/", "zones/"])(
    "in %s is put back by a restore",
    async (directory) => {
      const { services, backup } = await createFixture();
      const expectedHashes = Object.values(await readFileHashes(services)).sort();
      for (const path of await services.fileStore.listFiles()) {
        if (path.startsWith(directory)) await truncateFile(services, path);
      }

      await importBackup(services, backup);
      await completeLaunch(services);

      expect(Object.values(await readFileHashes(services)).sort()).toEqual(expectedHashes);
    },
  );

  it("counts as missing in Spot detail", async () => {
    const { services, spot, photos } = await createFixture();
    await truncateFile(services, photos[0].filePath);

    expect((await loadSpotDetail(services, spot.id)).baselineDefect).toBe("fileMissing");
  });

  it("is named by a backup", async () => {
    const { services, spot, photos, backup } = await createFixture();
    await truncateFile(services, photos[0].filePath);

    const { omittedPhotos } = await createBackup(services, backup);

    expect(omittedPhotos).toEqual([{ name: spot.label, takenOn: photos[0].takenOn }]);
  });

  it("as the baseline's thumbnail still lets a follow-up align", async () => {
    const services = await createOnboardedServices();
    const { spotId } = await seedSpot(services, { photos: [{}] });
    await truncateFile(services, (await loadSpotDetail(services, spotId)).baseline.thumbnailPath);

    await seedPhoto(services, spotId);

    expect((await loadSpotDetail(services, spotId)).assessment.attention.status).toBe("low");
  });
});

describe.each([
  ["zero bytes", "databaseEmpty", () => new Uint8Array()],
  ["a zeroed header", "databaseUnreadable", (bytes) => bytes.fill(0, 0, 100)],
])("a database with %s", (_damage, code, damageBytes) => {
  async function createDamagedFixture() {
    const fixture = await createFixture();
    const { database } = fixture.services;
    database.importBytes(damageBytes(await database.exportBytes()));
    return fixture;
  }

  it("keeps every file and the recovery key over two launches", async () => {
    const { services, backup } = await createDamagedFixture();
    const expectedHashes = await readFileHashes(services);

    await expect(completeLaunch(services)).rejects.toMatchObject({ code });
    await expect(completeLaunch(services)).rejects.toMatchObject({ code });

    expect(await readFileHashes(services)).toEqual(expectedHashes);
    expect(await services.keyStore.readRecoveryKey()).toBe(backup.recoveryKey);
  });

  it("restores after it is set aside, and keeps the set-aside photos", async () => {
    const { services, backup } = await createDamagedFixture();

    await setDataAside(services);
    await completeLaunch(services);
    await importBackup(services, backup);
    await completeLaunch(services);

    expect(await listSpots(services)).toHaveLength(3);
    expect(await listSetAsidePhotos(services)).toHaveLength(6);
  });

  it("leaves no file after it is set aside and all data is deleted", async () => {
    const { services } = await createDamagedFixture();
    await setDataAside(services);
    await completeLaunch(services);

    await deleteAllData(services);

    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});
