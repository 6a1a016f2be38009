import type { Page } from "@playwright/test";

import { openSettingsRow, pressButton } from "../setup/appSteps";
import { confirmRecoveryKey, createBackupFile, pickBackupFile } from "../setup/backupSteps";
import { openCapture, takeAndSavePhoto } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";

const SPOT_ROW_NAME = /^Left shoulder mole, /;

/** Leaves every file read after the first `readCount` pending, which holds a progress dialog open. */
function pauseFileReads(page: Page, readCount: number): Promise<void> {
  return page.evaluate((pauseIndex) => {
    const { fileStore } = window.preview!.services;
    const { readFile } = fileStore;
    let callCount = 0;
    fileStore.readFile = (path) =>
      callCount++ < pauseIndex ? readFile(path) : new Promise(() => undefined);
  }, readCount);
}

/** Opens the only spot above the current screen, as a tapped reminder does, and archives it. */
async function archiveFromReminder(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { database, reminderScheduler } = window.preview!.services;
    const [spot] = (await database.queryRows("SELECT id FROM spots")) as { id: string }[];
    reminderScheduler.tapReminder(spot.id);
  });
  await pressButton(page, "More actions");
  await pressButton(page, "Archive");
  await expect(page.getByText("Spot archived")).toBeVisible();
  await expect(page.getByText("Spot archived")).toBeHidden();
  await pressButton(page, "Back");
}

test("baseline change in progress", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await pressButton(page, SPOT_ROW_NAME);
  await pressButton(page, /^Latest photo/);
  await pauseFileReads(page, 2);
  await pressButton(page, "Set as baseline");
  await expect(page.getByRole("heading", { name: "Comparing photos again" })).toBeVisible();
  await captureScreen("photo-detail-comparing");
});

test("restore while comparing", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSettingsRow(page, /^Back up, /);
  await confirmRecoveryKey(page);
  const backupBytes = await createBackupFile(page);
  await pressButton(page, "Yes, I saved it");
  await page.getByRole("tab", { name: "Spots" }).click();
  for (const name of [SPOT_ROW_NAME, /^Baseline photo/, "Delete photo", "Delete"]) {
    await pressButton(page, name);
  }
  await expect(page.getByText("Photo deleted")).toBeVisible();
  await expect(page.getByText("Photo deleted")).toBeHidden();
  await pressButton(page, "Back");

  await openSettingsRow(page, "Restore from a backup");
  await pickBackupFile(page, backupBytes);
  await pauseFileReads(page, 2);
  await pressButton(page, "Restore");
  await expect(page.getByRole("heading", { name: "Comparing photos" })).toBeVisible();
  await captureScreen("restore-comparing");
});

test("unusable baseline", async ({ page, openApp, setSwitches, captureScreen }) => {
  const notice = page.getByText("This spot needs a clearer baseline");
  await openApp({ sample: "full", light: 0.08 });
  await pressButton(page, "Take first photo of Left hand");
  await takeAndSavePhoto(page);
  await notice.scrollIntoViewIfNeeded();
  await captureScreen("spot-detail-baseline-unusable");

  await setSwitches({ light: 1 });
  await pressButton(page, "Add follow-up");
  await takeAndSavePhoto(page);
  await page.getByRole("button", { name: "Choose a new baseline" }).scrollIntoViewIfNeeded();
  await captureScreen("spot-detail-baseline-candidate");
});

test("spot archived during Capture", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "single" });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: /^Live hints/ }).click();
  await page.getByRole("tab", { name: "Spots" }).click();
  await openCapture(page, "Left shoulder mole");
  await expect(page.getByText("Hints are off")).toBeVisible();
  await captureScreen("capture-hints-off");

  await page.evaluate(() =>
    window.preview!.services.database.executeScript("UPDATE spots SET status = 'archived'"),
  );
  // The records are refetched when the next due date passes.
  await setSwitches({ date: "2027-08-01" });
  await expect(page.getByText("This spot is archived").filter({ visible: true })).toBeVisible();
  await captureScreen("capture-archived");
});

test("spot archived during a skin check", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single", date: "2027-08-01" });
  await pressButton(page, /^Skin check, /);
  await pressButton(page, "Check what is due");
  await archiveFromReminder(page);
  await expect(page.getByText("Nothing to check yet")).toBeVisible();
  await captureScreen("skin-check-empty");

  await pressButton(page, "Close");
  await expect(page.getByText("No active spots")).toBeVisible();
  await captureScreen("spots-all-archived");
});

test("read error on Capture", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full" });
  const takeFirstPhoto = page.getByRole("button", { name: "Take first photo of Left hand" });
  await takeFirstPhoto.waitFor();
  await setSwitches({ reads: "failing" });
  await takeFirstPhoto.click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("capture-read-error");
});

test("render error", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await page.getByRole("button", { name: SPOT_ROW_NAME }).waitFor();
  await page.evaluate(() => {
    window.preview!.services.fileStore.getUri = () => {
      throw new Error("injected render error");
    };
  });
  await pressButton(page, SPOT_ROW_NAME);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen("render-error");
});
