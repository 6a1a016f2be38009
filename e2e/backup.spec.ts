import type { Page } from "@playwright/test";

import { openSettingsRow, pressButton } from "./setup/appSteps";
import {
  createBackupFile,
  pickBackupFile,
  readRecoveryKey,
  confirmRecoveryKey,
} from "./setup/backupSteps";
import { expect, test } from "./setup/fixtures";

/** The rows of every record table, and the SHA-256 of every photo file. */
function readStoredData(page: Page) {
  return page.evaluate(async () => {
    if (window.preview === undefined) throw new Error("the app has not started");
    const { database, fileStore } = window.preview.services;
    const data: Record<string, unknown> = {};
    for (const table of ["spots", "photos", "measurements", "comparisons", "symptoms"]) {
      data[table] = await database.queryRows(`SELECT * FROM ${table} ORDER BY 1`);
    }
    for (const path of await fileStore.listFiles()) {
      if (!path.endsWith(".jpg")) continue;
      const bytes = Uint8Array.from(await fileStore.readFile(path));
      data[path] = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
    }
    return data;
  });
}

test("a downloaded backup restores identical data after Delete all data", async ({
  page,
  openApp,
}) => {
  await openApp({ sample: "free" });
  await openSettingsRow(page, /^Back up, /);
  const recoveryKey = await readRecoveryKey(page);
  await confirmRecoveryKey(page);
  const expectedData = await readStoredData(page);
  const backupBytes = await createBackupFile(page);
  await pressButton(page, "Yes, I saved it");

  await pressButton(page, "Delete all data");
  await page.getByLabel(/DELETE/).fill("DELETE");
  await pressButton(page, /^Delete/);
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await pressButton(page, "Continue");
  await pressButton(page, "Restore from a backup");
  await pickBackupFile(page, backupBytes);
  await page.getByRole("textbox", { name: "Recovery key" }).fill(recoveryKey.toLowerCase());
  await pressButton(page, "Continue");
  await pressButton(page, "Restore");
  await pressButton(page, "Done");

  await expect(page.getByRole("button", { name: /^Left shoulder mole/ })).toBeVisible();
  expect(await readStoredData(page)).toEqual(expectedData);
});
