import { createTestServices } from "@tests/setup/createTestServices";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { launchApp, runLaunchMaintenance } from "./launchApp";

const ORPHAN_PATH = "photos/orphan.jpg";

async function completeLaunch(services) {
  await runLaunchMaintenance(services, await launchApp(services));
}

afterEach(() => jest.restoreAllMocks());

it("rejects a newer database and leaves it untouched", async () => {
  const services = await createOnboardedServices();
  await services.database.executeScript("PRAGMA user_version = 999");
  const expectedBytes = await services.database.exportBytes();

  await expect(launchApp(services)).rejects.toMatchObject({ code: "databaseTooNew" });

  expect(await services.database.exportBytes()).toEqual(expectedBytes);
});

it("rejects a file that is not a database", async () => {
  const services = createTestServices();
  services.database.importBytes(new Uint8Array(4096).fill(7));

  await expect(launchApp(services)).rejects.toMatchObject({ code: "databaseUnreadable" });
});

it("deletes only the files that no row references", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}] });
  const expectedPaths = await services.fileStore.listFiles();
  await services.fileStore.writeFile(ORPHAN_PATH, new Uint8Array(1));

  await completeLaunch(services);

  expect(await services.fileStore.listFiles()).toEqual(expectedPaths);
});

it("rejects a new database beside a photo, and keeps the photo", async () => {
  const services = createTestServices();
  await services.fileStore.writeFile(ORPHAN_PATH, new Uint8Array(1));

  await expect(completeLaunch(services)).rejects.toMatchObject({ code: "databaseEmpty" });

  expect(await services.fileStore.listFiles()).toEqual([ORPHAN_PATH]);
});

it("deletes no file after a read error", async () => {
  const services = await createOnboardedServices();
  await services.fileStore.writeFile(ORPHAN_PATH, new Uint8Array(1));
  const launch = await launchApp(services);
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(services.database, "queryRows").mockRejectedValue(new Error("disk I/O error"));

  await runLaunchMaintenance(services, launch);

  expect(await services.fileStore.listFiles()).toEqual([ORPHAN_PATH]);
});
