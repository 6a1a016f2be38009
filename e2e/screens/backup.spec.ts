import { flipBits } from "@tests/builders/backupBytes";
import { readFileSync } from "node:fs";
import path from "node:path";

import { HEADER_BYTE_COUNT, VERSION_OFFSET } from "@/lib/backup/header";
import { formatRecoveryKey } from "@/lib/backup/recoveryKey";

import { openSettingsRow, pressButton } from "../setup/appSteps";
import {
  confirmRecoveryKey,
  pauseCipher,
  pickBackupFile,
  saveBackupFile,
} from "../setup/backupSteps";
import { expect, test } from "../setup/fixtures";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../tests/fixtures/v1");
const FIXTURE_BYTES = readFileSync(path.join(FIXTURE_DIRECTORY, "backup.dapple"));
const { recoveryKey: FIXTURE_KEY } = JSON.parse(
  readFileSync(path.join(FIXTURE_DIRECTORY, "expected.json"), "utf8"),
);

test("back up", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full" });
  await page.getByRole("button", { name: "Not now" }).scrollIntoViewIfNeeded();
  await captureScreen("backup-suggestion", { isDense: true });

  await openSettingsRow(page, /^Back up, /);
  await expect(page.getByText("First, save your recovery key")).toBeVisible();
  await captureScreen("backup-confirm-key", { isDense: true });

  await confirmRecoveryKey(page);
  await expect(page.getByText("In this backup")).toBeVisible();
  await captureScreen("backup", { isDense: true });

  await setSwitches({ storage: "full" });
  await pressButton(page, "Create backup");
  await expect(page.getByText("Not enough space")).toBeVisible();
  await captureScreen("backup-storage-full");
  await setSwitches({ storage: "available" });

  const resumeCipher = await pauseCipher(page, "encryptMessage", 24);
  await pressButton(page, "Create backup");
  await expect(page.getByText(/\d+ of \d+ photos/)).toBeVisible();
  await captureScreen("backup-progress");
  await resumeCipher();
  await expect(page.getByText("Your backup is ready")).toBeVisible();
  await captureScreen("backup-ready", { isDense: true });

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByText("Leave without a saved backup?")).toBeVisible();
  await captureScreen("backup-leave");
  await pressButton(page, "Stay");

  await saveBackupFile(page);
  await expect(page.getByText("Did you save the file?")).toBeVisible();
  await captureScreen("backup-confirm-saved");

  await pressButton(page, "Yes, I saved it");
  await expect(page.getByText("Last backup Jan 8")).toBeVisible();
  await expect(page.getByText("Backup saved")).toBeHidden();
  await captureScreen("backup-saved");

  await pressButton(page, "Recovery key");
  await expect(page.getByText("Your recovery key")).toBeVisible();
  await captureScreen("recovery-key");
});

test("restore", async ({ page, openApp, captureScreen }) => {
  const keyField = page.getByRole("textbox", { name: "Recovery key" });
  await openApp();
  await openSettingsRow(page, /^Back up, /);
  await expect(page.getByText("Nothing to back up yet")).toBeVisible();
  await captureScreen("backup-empty");
  await pressButton(page, "Back");

  await pressButton(page, "Restore from a backup");
  await expect(page.getByText("What you need")).toBeVisible();
  await captureScreen("restore", { isDense: true });

  await pickBackupFile(page, FIXTURE_BYTES);
  await expect(keyField).toBeVisible();
  await captureScreen("restore-key");

  await keyField.fill("A".repeat(32));
  await pressButton(page, "Continue");
  await expect(page.getByText(/^There is a typo/)).toBeVisible();
  await captureScreen("restore-key-typo");

  await keyField.fill(formatRecoveryKey(new Uint8Array(16).fill(91)));
  await expect(page.getByText(/^This key belongs to a different backup/)).toBeVisible();
  await captureScreen("restore-key-wrong", { isDense: true });

  const resumeCipher = await pauseCipher(page, "decryptMessage", 9);
  await keyField.fill(FIXTURE_KEY);
  await pressButton(page, "Continue");
  await expect(page.getByText(/^2 of 3 photos/)).toBeVisible();
  await captureScreen("restore-progress");
  await resumeCipher();
  await expect(page.getByText("Will be added")).toBeVisible();
  await captureScreen("restore-preview", { isDense: true });
  await pressButton(page, "Restore");
  await expect(page.getByText("Backup restored")).toBeVisible();
  await captureScreen("restore-summary", { isDense: true });

  await pressButton(page, "Done");
  await pressButton(page, "Restore from a backup");
  await pickBackupFile(page, FIXTURE_BYTES);
  await expect(page.getByText("Nothing to add")).toBeVisible();
  await captureScreen("restore-unchanged");
});

test("restore errors", async ({ page, openApp, setSwitches, captureScreen }) => {
  async function restoreFile(bytes: Uint8Array) {
    await pickBackupFile(page, Buffer.from(bytes));
    await page.getByRole("textbox", { name: "Recovery key" }).fill(FIXTURE_KEY);
    await pressButton(page, "Continue");
  }

  async function captureError(name: string, title: string) {
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(`restore-error-${name}`);
  }

  await openApp();
  await pressButton(page, "Restore from a backup");

  await pickBackupFile(page, Buffer.from("%PDF-1.7"));
  await captureError("other-file", "This is not a Dapple backup");
  await pickBackupFile(page, Buffer.from(flipBits(FIXTURE_BYTES, VERSION_OFFSET, 128)));
  await captureError("newer", "This backup needs a newer Dapple");
  await restoreFile(FIXTURE_BYTES.subarray(0, -100));
  await captureError("truncated", "This backup is incomplete");
  await restoreFile(flipBits(FIXTURE_BYTES, -1));
  await captureError("altered", "This backup is damaged");
  await restoreFile(flipBits(FIXTURE_BYTES, HEADER_BYTE_COUNT, 128));
  await captureError("oversized", "Part of this backup is too large");
  await setSwitches({ storage: "full" });
  await restoreFile(FIXTURE_BYTES);
  await captureError("storage-full", "Not enough space");
});

test("app lock", async ({ page, openApp, reloadApp, setSwitches, captureScreen }) => {
  const lockSwitch = page.getByRole("switch", { name: /^App lock/ });
  await openApp({ sample: "single", authenticator: "notSecured" });
  await page.getByRole("tab", { name: "Settings" }).click();
  await lockSwitch.click();
  await expect(page.getByText("Set a passcode first")).toBeVisible();
  await captureScreen("app-lock-no-passcode");
  await pressButton(page, "OK");

  await setSwitches({ authenticator: "accept" });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await captureScreen("app-lock-on", { isDense: true });

  await reloadApp({ authenticator: "reject" });
  await expect(page.getByText(/^Still locked/)).toBeVisible();
  await captureScreen("app-lock", { isDense: true });

  await setSwitches({ authenticator: "notSecured" });
  await pressButton(page, "Unlock");
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await captureScreen("app-lock-paused");
});
