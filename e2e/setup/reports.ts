import type { FrameLocator, Locator, Page } from "@playwright/test";

import type { Database } from "@/types/services";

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
