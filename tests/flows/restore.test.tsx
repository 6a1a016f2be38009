import { screen, waitFor } from "@testing-library/react-native";
import { exportBackup, readSnapshot, readSpotRecords } from "@tests/builders/backup";
import { flipBits } from "@tests/builders/backupBytes";
import { insertStubSpot } from "@tests/builders/stubSpots";
import {
  chooseBackupFile,
  openSettingsRow,
  restoreWithKey,
  submitRecoveryKey,
} from "@tests/setup/backupSteps";
import { createPendingCall } from "@tests/setup/pendingCall";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";

import { HEADER_BYTE_COUNT, VERSION_OFFSET } from "@/lib/backup/header";
import { generateRecoveryKey } from "@/lib/backup/recoveryKey";

async function openRestoreOnFreshInstall() {
  const sourceServices = await createOnboardedServices();
  await insertStubSpot(sourceServices);
  const backup = await exportBackup(sourceServices);
  const services = await createOnboardedServices();
  const expectedSnapshot = await readSnapshot(services);
  renderApp(services);
  await pressButton("Restore from a backup");
  return { services, expectedSnapshot, ...backup };
}

it.each([
  ["This is not a Dapple backup", () => Buffer.from("%PDF-1.7")],
  [
    "This backup needs a newer Dapple",
    (bytes: Uint8Array) => flipBits(bytes, VERSION_OFFSET, 0x80),
  ],
])("says %p before it asks for a key", async (expectedTitle, changeBytes) => {
  const { services, bytes, expectedSnapshot } = await openRestoreOnFreshInstall();

  await chooseBackupFile(services, changeBytes(bytes));

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
});

it.each([
  ["This backup is incomplete", (bytes: Uint8Array) => bytes.subarray(0, -10)],
  ["This backup is damaged", (bytes: Uint8Array) => flipBits(bytes, -1)],
  [
    "Part of this backup is too large",
    (bytes: Uint8Array) => flipBits(bytes, HEADER_BYTE_COUNT, 128),
  ],
])("says %p and changes nothing", async (expectedTitle, changeBytes) => {
  const { services, bytes, recoveryKey, expectedSnapshot } = await openRestoreOnFreshInstall();

  await chooseBackupFile(services, changeBytes(bytes));
  await submitRecoveryKey(recoveryKey);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
});

it("tells a typo apart from another backup's key, with the file still open", async () => {
  const { services, bytes, recoveryKey } = await openRestoreOnFreshInstall();
  await chooseBackupFile(services, bytes);

  await submitRecoveryKey((recoveryKey.startsWith("A") ? "B" : "A") + recoveryKey.slice(1));
  await screen.findByText(/^There is a typo/);
  await submitRecoveryKey(generateRecoveryKey(services.cipher));
  await screen.findByText(/^This key belongs to a different backup/);
  await restoreWithKey(recoveryKey);

  expect(await screen.findByText("Backup restored")).toBeVisible();
});

it("names a full disk, and keeps the typed key for the retry", async () => {
  const { services, bytes, recoveryKey } = await openRestoreOnFreshInstall();
  await chooseBackupFile(services, bytes);
  services.disk.isFull = true;

  await submitRecoveryKey(recoveryKey);
  await screen.findByText("Not enough space");
  services.disk.isFull = false;
  await chooseBackupFile(services, bytes);
  await pressButton("Continue");
  await pressButton("Restore");

  expect(await screen.findByText("Backup restored")).toBeVisible();
});

it("changes nothing after Cancel", async () => {
  const { services, bytes, recoveryKey, expectedSnapshot } = await openRestoreOnFreshInstall();
  const slowWrite = createPendingCall();
  jest.spyOn(services.fileStore, "writeFile").mockReturnValueOnce(slowWrite.promise);
  await chooseBackupFile(services, bytes);
  await restoreWithKey(recoveryKey);
  await screen.findByText("Restoring your backup");
  await pressButton("Cancel");
  slowWrite.finishCall();

  await screen.findByText("Restore cancelled. Nothing was changed.");
  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
});

it("deletes the picker's copy when the screen closes", async () => {
  const { services, bytes } = await openRestoreOnFreshInstall();
  await chooseBackupFile(services, bytes);
  await screen.findByText("Enter your recovery key");

  screen.unmount();

  await waitFor(() => expect(services.fileStore.cacheFiles.size).toBe(0));
});

it("needs no key on the phone that made the backup, and finds nothing missing", async () => {
  const services = await createOnboardedServices();
  await insertStubSpot(services);
  const { bytes } = await exportBackup(services);
  renderApp(services);
  await openSettingsRow("Restore from a backup");

  await chooseBackupFile(services, bytes);
  expect(await screen.findByText("Nothing to add")).toBeVisible();
});

it("shows what it will add before it stores anything", async () => {
  const { services, bytes, recoveryKey } = await openRestoreOnFreshInstall();
  await chooseBackupFile(services, bytes);

  await submitRecoveryKey(recoveryKey);

  expect(
    await screen.findByText("Your backup of Mar 10, 2027 holds 1 spot, 2 photos."),
  ).toBeVisible();
  expect(await readSpotRecords(services)).toEqual([]);
});
