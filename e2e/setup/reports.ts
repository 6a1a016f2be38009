import type { FrameLocator, Locator, Page } from "@playwright/test";

import type { Database } from "@/types/services";

/** A browser resizes and encodes each photo on its main thread. */
const BUILD_TIMEOUT_MS = 120_000;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function openReportBuilder(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Reports" }).click();
  await getButton(page, "New report").click();
}

export function getReportFrame(page: Page): FrameLocator {
  return page.getByTitle("Report preview").contentFrame();
}

export function waitForReport(page: Page): Promise<void> {
  return getReportFrame(page)
    .getByRole("heading", { level: 1 })
    .waitFor({ timeout: BUILD_TIMEOUT_MS });
}

/** Forwards each call to the database of the app in `page`. */
export function getPreviewDatabase(page: Page): Database {
  return {
    executeScript: (sql) =>
      page.evaluate((script) => window.preview!.services.database.executeScript(script), sql),
    runStatement: (...call) =>
      page.evaluate((values) => window.preview!.services.database.runStatement(...values), call),
    queryRows: (...call) =>
      page.evaluate((values) => window.preview!.services.database.queryRows(...values), call),
  };
}
