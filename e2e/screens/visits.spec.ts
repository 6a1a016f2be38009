import { expect } from "@playwright/test";

import { getButton, openSpot, pressButton, scrollBy } from "../setup/appSteps";
import { getPin, openBodyTab } from "../setup/bodySteps";
import { test } from "../setup/fixtures";

test("clinician visits and a removed spot", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await captureScreen("spots-free", { isDense: true });
  await openSpot(page, "Left shoulder mole");
  await pressButton(page, /^Already been/);
  await page.getByLabel("Note", { exact: true }).fill("Wants to see it again in three months.");
  await captureScreen("visit-new", { isDense: true });

  await pressButton(page, "Save");
  await expect(page.getByText("Visit saved")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, /^Needs attention: /)).toHaveCount(1);
  await captureScreen("spots-after-visit", { isDense: true });

  await openSpot(page, "Left shoulder mole");
  await scrollBy(page, 5000);
  await pressButton(page, /^A clinician looked at it/);
  await page.getByRole("radio", { name: /^Removed it/ }).click();
  await captureScreen("visit-removal");

  await pressButton(page, "Save");
  await expect(getButton(page, "Track the scar")).toBeVisible();
  await captureScreen("spot-detail-visit-timeline");
  await scrollBy(page, -5000);
  await expect(getButton(page, /^Baseline photo/)).toBeInViewport();
  await captureScreen("spot-detail-removed", { isDense: true });

  await pressButton(page, "Back");
  await openBodyTab(page);
  await getPin(page, 1).click();
  await captureScreen("body-removed");
});
