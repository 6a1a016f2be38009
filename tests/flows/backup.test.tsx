import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { readSnapshot } from "@tests/builders/backup";
import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import {
  chooseBackupFile,
  openBackupScreen,
  openSettingsRow,
  restoreWithKey,
} from "@tests/setup/backupSteps";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { createPendingCall } from "@tests/setup/pendingCall";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";
import { subDays } from "date-fns";
import * as Clipboard from "expo-clipboard";

import { SHARE_TEXT } from "@/constants/text/share";
import { loadSettings, updateSettings } from "@/lib/operations/settings/settings";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function prepareServices() {
  const services = await createOnboardedServices();
  return { services, ...(await insertStubSpot(services)) };
}

it("gives a fresh install identical records and photo bytes", async () => {
  const sourceServices = await createOnboardedServices();
  const { spotId } = await seedSpot(sourceServices, {
    photos: [{}, { scene: { areaGrowthPct: 25 }, symptomKinds: ["itchy"] }],
  });
  await insertStubLocationPhoto(sourceServices, spotId);
  await openBackupScreen(sourceServices);
  await pressButton("Create backup");
  await pressButton("Save backup file");
  await pressButton("Yes, I saved it");
  await screen.findByText("Backup saved");
  const [sharedFile] = sourceServices.shareSheet.sharedFiles;
  await sourceServices.fileStore.deleteFile(sharedFile.path);
  const expectedSnapshot = await readSnapshot(sourceServices);

  const targetServices = await createOnboardedServices();
  await relaunchApp(targetServices);
  await pressButton("Restore from a backup");
  await chooseBackupFile(targetServices, sharedFile.bytes);
  await restoreWithKey(String(expectedSnapshot.recoveryKey).toLowerCase().replaceAll("-", " – "));
  await screen.findByText("Backup restored");
  await pressButton("Done");

  expect(await findSpotRow()).toBeVisible();
  expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
});

describe("the recovery key", () => {
  it("must be confirmed before the first backup", async () => {
    renderApp((await prepareServices()).services);

    await openSettingsRow(/^Back up, /);

    expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
    expect(screen.queryByText("Create backup")).toBeNull();
  });

  it("can be seen again and copied from Settings", async () => {
    const { services } = await prepareServices();
    await openBackupScreen(services);
    await screen.findByText("Create backup");
    const recoveryKey = String(await services.keyStore.readRecoveryKey());

    await relaunchApp(services);
    await openSettingsRow("Recovery key");
    await pressButton("Copy key");

    const groups = screen.getAllByTestId("recoveryKeyGroup").map(({ props }) => props.children);
    expect(groups.join("-")).toBe(recoveryKey);
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(recoveryKey);
  });

  it("is erased by Delete all data, with the backup file", async () => {
    const { services } = await prepareServices();
    renderApp(services);
    await openSettingsRow("Delete all data");
    await pressButton("Back up first");
    fireEvent.press(await screen.findByRole("checkbox"));
    await pressButton("Continue");
    await pressButton("Create backup");
    await pressButton("Save backup file");
    await pressButton("Yes, I saved it");

    await userEvent.paste(await screen.findByLabelText(/DELETE/), "DELETE");
    await pressButton(/^Delete/);

    await screen.findByRole("checkbox", { name: "I understand" });
    expect(await readSnapshot(services)).toMatchObject({ recoveryKey: null, records: [] });
    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});

describe("making a backup", () => {
  it("shares nothing before the tap", async () => {
    const { services } = await prepareServices();
    await openBackupScreen(services);

    await pressButton("Create backup");

    await screen.findByText("Your backup is ready");
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  it("counts only once the user confirms that the file is saved", async () => {
    const { services } = await prepareServices();
    await openBackupScreen(services);
    await pressButton("Create backup");
    await pressButton("Save backup file");

    await screen.findByText("Did you save the file?");
    expect((await loadSettings(services)).lastBackupAt).toBeNull();
    await pressButton("Yes, I saved it");

    expect(await screen.findByText("Last backup Mar 10")).toBeVisible();
  });

  it("shows progress, and leaves no file after Cancel", async () => {
    const { services, photos } = await prepareServices();
    const { readFile } = services.fileStore;
    const slowRead = createPendingCall();
    jest.spyOn(services.fileStore, "readFile").mockImplementation(async (path) => {
      if (path === photos[1].filePath) await slowRead.promise;
      return readFile(path);
    });
    await openBackupScreen(services);
    await pressButton("Create backup");
    await screen.findByText(/^1 of 2 photos/);

    await pressButton("Cancel");
    slowRead.finishCall();

    await waitFor(() => expect(screen.queryByTestId("dialog")).toBeNull());
    expect(screen.queryByRole("alert")).toBeNull();
    expect(await services.fileStore.listFiles()).toHaveLength(4);
    expect(services.fileStore.cacheFiles.size).toBe(0);
  });

  it("names a full disk, and succeeds on retry", async () => {
    const { services } = await prepareServices();
    await openBackupScreen(services);
    await screen.findByText("Create backup");
    services.disk.isFull = true;

    await pressButton("Create backup");
    await screen.findByText("Not enough space");
    services.disk.isFull = false;
    await pressButton("Create backup");

    expect(await screen.findByText("Your backup is ready")).toBeVisible();
  });

  it("asks for confirmation after the file is saved to a directory", async () => {
    const { services } = await prepareServices();

    await openBackupScreen(services);
    await pressButton("Create backup");

    await pressButton(SHARE_TEXT.saveToDirectory);

    expect(await screen.findByText("Did you save the file?")).toBeVisible();
  });

  it("does not ask for confirmation when sharing failed", async () => {
    const { services } = await prepareServices();
    services.shareSheet.isFailing = true;
    await openBackupScreen(services);
    await pressButton("Create backup");

    await pressButton("Save backup file");

    await screen.findByText("Sharing did not open");
    expect(screen.queryByText("Yes, I saved it")).toBeNull();
  });

  it("names a missing photo file", async () => {
    const { services, photos } = await prepareServices();
    await services.fileStore.deleteFile(photos[0].filePath);
    await openBackupScreen(services);

    await pressButton("Create backup");

    expect(await screen.findByText(/^Left shoulder mole: the photo of Mar 8, 2027/)).toBeVisible();
  });
});

describe("the suggestion on Spots", () => {
  it("opens Back up when the last backup is 90 days old", async () => {
    const { services } = await prepareServices();
    await updateSettings(services, { lastBackupAt: subDays(TEST_NOW, 90) });
    renderApp(services);

    await pressButton(/^Time for a new backup/);

    expect(await screen.findByText("First, save your recovery key")).toBeVisible();
  });

  it("appears after the import of a photo that is older than the last backup", async () => {
    const services = await createOnboardedServices();
    services.clock.setNow(subDays(TEST_NOW, 100));
    const { spotId } = await seedSpot(services, { photos: [{}] });
    await updateSettings(services, { lastBackupAt: subDays(TEST_NOW, 90) });
    services.clock.setNow(TEST_NOW);
    await seedPhoto(services, spotId, { takenAt: subDays(TEST_NOW, 110), source: "library" });

    renderApp(services);

    expect(await screen.findByText("Time for a new backup")).toBeVisible();
  });

  it("stays dismissed after a relaunch", async () => {
    const { services } = await prepareServices();
    renderApp(services);

    await pressButton("Not now");
    await relaunchApp(services);

    await findSpotRow();
    expect(screen.queryByText("Back up your photos")).toBeNull();
  });
});
