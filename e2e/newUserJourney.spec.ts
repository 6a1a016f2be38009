import { renderSkin } from "@dev/syntheticSkin";
import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";

import { getButton, openSettingsRow, pressButton } from "./setup/appSteps";
import {
  confirmRecoveryKey,
  createBackupFile,
  pickBackupFile,
  readRecoveryKey,
} from "./setup/backupSteps";
import { openCapture, takeAndSavePhoto } from "./setup/captureSteps";
import { expect, test } from "./setup/fixtures";
import { getReportFrame, openReportBuilder, waitForReport } from "./setup/reportSteps";
import { takePhoto, waitForMeasurement } from "./setup/reviewSteps";

const IMPORT_SIZE_PX = 768;

function getSpotRow(page: Page, label: string): Locator {
  return getButton(page, new RegExp(`^${label}, `));
}

async function acceptDisclaimer(page: Page): Promise<void> {
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await pressButton(page, "Continue");
}

/** Starts on the Spots tab and ends on Capture. */
async function createSpot(page: Page, label: string, bodyArea: string): Promise<void> {
  await pressButton(page, "New spot");
  await page.getByLabel("Name").fill(label);
  await page.getByLabel("Body area").selectOption({ label: bodyArea });
  await page.getByLabel("Reminder", { exact: true }).selectOption({ label: "Every month" });
  await pressButton(page, "Save");
}

async function importDatedPhoto(
  page: Page,
  exifDateTime: string,
  noiseSeed: number,
): Promise<void> {
  const raw = { width: IMPORT_SIZE_PX, height: IMPORT_SIZE_PX, channels: 4 } as const;
  const buffer = await sharp(renderSkin({ noiseSeed }, raw.width, raw.height).data, { raw })
    .withExif({ IFD2: { DateTimeOriginal: exifDateTime } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const pendingChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from photos");
  await (await pendingChooser).setFiles({ name: "skin.jpg", mimeType: "image/jpeg", buffer });
  await waitForMeasurement(page);
}

test("a new user goes from first launch to a restored backup", async ({
  page,
  openApp,
  reloadApp,
  setSwitches,
}) => {
  test.slow();

  await test.step("first launch", async () => {
    await openApp({ sample: "fresh", date: "2027-01-08", cameraPermission: "undetermined" });
    await acceptDisclaimer(page);
    await expect(page.getByText("No spots yet")).toBeVisible();
  });

  await test.step("a first spot gets its baseline from the camera", async () => {
    await createSpot(page, "Shoulder", "Upper back");
    await takeAndSavePhoto(page);
    await expect(getButton(page, "Baseline photo, Jan 8, 2027")).toBeVisible();
    await pressButton(page, "Back");
  });

  await test.step("a second spot starts without a photo when Capture is closed", async () => {
    await createSpot(page, "Forearm", "Arm");
    await pressButton(page, "Close the camera");
    await pressButton(page, "Take first photo of Forearm");
    await takeAndSavePhoto(page);
    await pressButton(page, "Back");
  });

  await test.step("a third spot is built from old photos", async () => {
    await createSpot(page, "Calf", "Leg");
    await importDatedPhoto(page, "2026:06:01 10:00:00", 1);
    await pressButton(page, "Save");
    await pressButton(page, "Add follow-up");
    await importDatedPhoto(page, "2025:05:01 10:00:00", 2);
    await expect(page.getByRole("checkbox", { name: "Set as baseline" })).toBeChecked();
    await pressButton(page, "Save");
    await expect(getButton(page, "Baseline photo, May 1, 2025")).toBeVisible();
    await pressButton(page, "Back");
    await expect(getSpotRow(page, "Calf")).toHaveAccessibleName(/Overdue/);
  });

  await test.step("a month later, a follow-up shows growth", async () => {
    await reloadApp({ date: "2027-02-09", growthPct: 25 });
    await expect(getButton(page, /^Skin check, 3 spots are due/)).toBeVisible();
    await openCapture(page, "Shoulder");
    await takePhoto(page);
    await pressButton(page, "Save");
    await expect(getButton(page, "Flagged photo, Feb 9, 2027")).toBeVisible();
    await pressButton(page, "Back");
    await expect(getSpotRow(page, "Shoulder")).toHaveAccessibleName(/Elevated/);
    await expect(getButton(page, /^Skin check, 2 spots are due/)).toBeVisible();
  });

  await test.step("the free limit leads to a purchase and a fourth spot", async () => {
    await pressButton(page, "New spot");
    await expect(page.getByText(/^The free version tracks 3 active spots/)).toBeVisible();
    await page.getByRole("radio", { name: /^Subscription/ }).click();
    await pressButton(page, "Purchase");
    await pressButton(page, "Done");
    await setSwitches({ growthPct: 0 });
    await createSpot(page, "Temple", "Head");
    await takeAndSavePhoto(page);
    await expect(getButton(page, "Add follow-up")).toBeEnabled();
  });

  await test.step("after Pro lapses, the fourth spot is kept but takes no photos", async () => {
    await reloadApp({ date: "2028-03-01" });
    await expect(getSpotRow(page, "Temple")).toHaveAccessibleName(/Paused in the free version/);
    await getSpotRow(page, "Temple").click();
    await expect(getButton(page, "Get Pro")).toBeVisible();
    await expect(getButton(page, "Add follow-up")).toBeDisabled();
    await pressButton(page, "Back");
  });

  await test.step("a free report is exported", async () => {
    await openReportBuilder(page);
    await pressButton(page, "Preview");
    await waitForReport(page);
    await expect(getReportFrame(page).getByText("Free version").first()).toBeAttached();
    const pendingDownload = page.waitForEvent("download");
    await pressButton(page, "Export");
    expect((await pendingDownload).suggestedFilename()).toContain("Dapple report 2028-03-01");
    await pressButton(page, "Done");
    await expect(getButton(page, /^Export again/)).toBeVisible();
  });

  const backup = await test.step("a backup is saved", async () => {
    await openSettingsRow(page, /^Back up, /);
    const recoveryKey = await readRecoveryKey(page);
    await confirmRecoveryKey(page);
    const bytes = await createBackupFile(page);
    await pressButton(page, "Yes, I saved it");
    await expect(page.getByText("Last backup Mar 1")).toBeVisible();
    return { recoveryKey, bytes };
  });

  await test.step("Delete all data returns to the first launch", async () => {
    await pressButton(page, "Delete all data");
    await expect(page.getByText("4 spots and 6 photos")).toBeVisible();
    await page.getByLabel("Type DELETE to confirm").fill("DELETE");
    await pressButton(page, "Delete all data");
    await acceptDisclaimer(page);
    await expect(page.getByText("No spots yet")).toBeVisible();
  });

  await test.step("the backup restores every spot on the free tier", async () => {
    await pressButton(page, "Restore from a backup");
    await pickBackupFile(page, backup.bytes);
    await page.getByRole("textbox", { name: "Recovery key" }).fill(backup.recoveryKey);
    await pressButton(page, "Continue");
    await expect(page.getByText("4 spots", { exact: true })).toBeVisible();
    await expect(page.getByText("6 photos", { exact: true })).toBeVisible();
    await pressButton(page, "Restore");
    await pressButton(page, "Done");
    await expect(getSpotRow(page, "Shoulder")).toHaveAccessibleName(/Elevated/);
  });
});
