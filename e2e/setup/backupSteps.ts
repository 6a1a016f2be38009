import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { pressButton } from "./appSteps";

/** Reads the key from the screen, with a line break between its groups. */
export async function readRecoveryKey(page: Page): Promise<string> {
  const groups = page.getByTestId("recoveryKeyGroup");
  await groups.first().waitFor();
  return (await groups.allInnerTexts()).join("\n");
}

export async function confirmRecoveryKey(page: Page): Promise<void> {
  await page.getByRole("checkbox", { name: "I saved my recovery key" }).click();
  await pressButton(page, "Continue");
}

export async function saveBackupFile(page: Page): Promise<Buffer> {
  const pendingDownload = page.waitForEvent("download");
  await pressButton(page, "Save backup file");
  return readFile(await (await pendingDownload).path());
}

export async function createBackupFile(page: Page): Promise<Buffer> {
  await pressButton(page, "Create backup");
  return saveBackupFile(page);
}

export async function pickBackupFile(page: Page, buffer: Buffer): Promise<void> {
  const pendingChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose backup file");
  const chooser = await pendingChooser;
  await chooser.setFiles({ name: "backup.dapple", mimeType: "application/octet-stream", buffer });
}

/** Pauses the cipher after `recordCount` records. Returns the function that resumes it. */
export async function pauseCipher(
  page: Page,
  method: "encryptMessage" | "decryptMessage",
  recordCount: number,
): Promise<() => Promise<void>> {
  await page.evaluate(
    ([methodName, pauseIndex]) => {
      if (window.preview === undefined) throw new Error("the app has not started");
      const { cipher } = window.preview.services;
      const runMethod = cipher[methodName];
      const resumption = new Promise((resolve) => window.addEventListener("resumeCipher", resolve));
      let callCount = 0;
      Object.assign(cipher, {
        async [methodName](...methodArguments: Parameters<typeof runMethod>) {
          if (callCount++ === pauseIndex) await resumption;
          return runMethod(...methodArguments);
        },
      });
    },
    [method, recordCount] as const,
  );
  return () => page.evaluate(() => void window.dispatchEvent(new Event("resumeCipher")));
}
