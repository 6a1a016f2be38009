import type { Page } from "@playwright/test";

import { getButton } from "./setup/appSteps";
import { expect, test } from "./setup/fixtures";
import { getReportFrame, openReportBuilder, waitForReport } from "./setup/reportSteps";

function getSharedPaths(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.preview!.services.shareSheet.sharedFiles.map(({ path }) => path),
  );
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ sample: "free" });
  await openReportBuilder(page);
  await getButton(page, "Preview").click();
  await waitForReport(page);
});

test("Export shares the PDF under a readable name, and nothing is shared before it", async ({
  page,
}) => {
  expect(await getSharedPaths(page)).toEqual([]);

  await getButton(page, "Export").click();

  await expect
    .poll(() => getSharedPaths(page))
    .toEqual([expect.stringMatching(/\/Dapple report 2027-01-08\.pdf$/)]);
});

test("the preview decodes a flagged spot's photo at its stored size", async ({ page }) => {
  const photo = getReportFrame(page)
    .getByAltText(/^Baseline/)
    .first();

  await expect(photo).toHaveJSProperty("naturalWidth", 1024);
});
