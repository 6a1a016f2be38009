import type { Page } from "@playwright/test";

import { getButton, pressButton, scrollBy } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";
import { getCenter, performPinch } from "../setup/gestures";

const MARKS_PATTERN = /^\d+ marks to check/;
const SEARCH_WAIT = { timeout: 60_000 };

async function openZoneList(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Body" }).click();
  await page.getByRole("tab", { name: "Skin areas" }).click();
}

async function openZone(page: Page, name: string): Promise<void> {
  await openZoneList(page);
  await pressButton(page, new RegExp(`^${name}, `));
  await expect(getButton(page, "More actions")).toBeVisible();
}

async function chooseZoneAction(page: Page, label: string): Promise<void> {
  await pressButton(page, "More actions");
  await pressButton(page, label);
}

test("the first area", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "empty" });
  await openZoneList(page);
  await expect(page.getByText("Notice new spots")).toBeVisible();
  await captureScreen("zones-empty", { isDense: true });

  await getButton(page, "Add an area").first().click();
  await expect(getButton(page, "Face and neck")).toBeVisible();
  await captureScreen("zone-suggestions", { isDense: true });

  await pressButton(page, "Upper back");
  await captureScreen("zone-form", { isDense: true });

  await pressButton(page, "Take first photo");
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await captureScreen("zone-camera", { isDense: true });

  await pressButton(page, "Take photo");
  await expect(getButton(page, "Retake")).toBeVisible();
  await captureScreen("zone-preview");

  await setSwitches({ storage: "full" });
  await pressButton(page, "Save");
  await expect(page.getByText("Not enough space")).toBeVisible();
  await captureScreen("zone-save-failed", { isDense: true });

  await setSwitches({ storage: "available" });
  await pressButton(page, "Save");
  await expect(page.getByText("Nothing to compare yet")).toBeVisible();
  await captureScreen("zone-first-photo");

  await page.getByTestId("zone-canvas").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Upper back 1");
  await captureScreen("zone-new-spot", { isDense: true });
});

test("an area with marks", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openZoneList(page);
  await expect(page.getByText(MARKS_PATTERN)).toBeVisible();
  await captureScreen("zones-list", { isDense: true });
  await getButton(page, "Add Calves and heels").scrollIntoViewIfNeeded();
  await scrollBy(page, 2000);
  await captureScreen("zones-list-end");
  await scrollBy(page, -2000);

  await pressButton(page, /^Upper back, /);
  await expect(page.getByTestId("uncompared-shading")).toBeVisible();
  await captureScreen("zone-marks", { isDense: true });
  await scrollBy(page, 2000);
  await captureScreen("zone-history", { isDense: true });

  await pressButton(page, "More actions");
  await captureScreen("zone-menu");
  await pressButton(page, "Delete this photo");
  await captureScreen("zone-delete-photo");
  await pressButton(page, "Cancel");
  await chooseZoneAction(page, "Delete area");
  await captureScreen("zone-delete", { isDense: true });
  await pressButton(page, "Cancel");

  await pressButton(page, MARKS_PATTERN);
  await expect(page.getByText(/^Mark 1 of/)).toBeVisible();
  await captureScreen("mark-review", { isDense: true });
  await pressButton(page, "Not a new spot");
  await expect(page.getByText(/^Mark 2 of/)).toBeVisible();
  await expect(async () => {
    await pressButton(page, "Decide later");
    await expect(getButton(page, "Done")).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(getButton(page, "Done")).toBeEnabled();
  await captureScreen("mark-review-finished", { isDense: true });
});

test("comparing area photos", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openZone(page, "Upper back");
  await pressButton(page, "Compare");
  await expect(page.getByText(/Both photos follow/)).toBeVisible();
  await captureScreen("zone-compare", { isDense: true });

  const center = await getCenter(page.getByRole("img", { name: /^Later/ }));
  await performPinch(page, center, { startGap: 40, endGap: 200 });
  await captureScreen("zone-compare-zoomed");

  await pressButton(page, /^Earlier/);
  await captureScreen("zone-compare-picker");
  await page.getByRole("radio").last().click();
  await expect(page.getByText(/Both photos follow/)).toBeVisible(SEARCH_WAIT);
});

test("areas in every other state", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openZone(page, "Lower back");
  await expect(page.getByText("Dapple marked nothing")).toBeVisible();
  await captureScreen("zone-nothing-marked");
  await pressButton(page, "Back");

  await openZone(page, "Right inner arm");
  await captureScreen("zone-unaligned");
  await pressButton(page, "Compare");
  await expect(page.getByText(/do not line up/)).toBeVisible(SEARCH_WAIT);
  await captureScreen("zone-compare-unlinked", { isDense: true });
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await openZone(page, "Soles");
  await captureScreen("zone-no-photos", { isDense: true });
  await pressButton(page, "Back");

  await openZone(page, "Outside of the left calf, to the heel");
  await captureScreen("zone-search-pending", { isDense: true });
  await chooseZoneAction(page, "Edit name and reminder");
  // The click waits for the menu to close, which holds the focus until then.
  await page.getByRole("textbox", { name: "Name" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("");
  await pressButton(page, "Save");
  await expect(page.getByText("Give this area a name.")).toBeVisible();
  await captureScreen("zone-edit-invalid");
});

test("a follow-up photo under a slow clock", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "free" });
  await setSwitches({ date: "2026-12-01" });
  await openZone(page, "Upper back");
  await expect(page.getByText("When was this photo taken?")).toBeVisible();
  await captureScreen("zone-future-date");

  await pressButton(page, "New photo");
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await captureScreen("zone-camera-ghost");
  await pressButton(page, "Take photo");
  await expect(page.getByText("Is this phone's date right?")).toBeVisible();
  await captureScreen("zone-preview-clock", { isDense: true });
});

test("a search in progress", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openZone(page, "Outside of the left calf, to the heel");
  // The search waits for its first image for as long as the test needs.
  await page.evaluate(() => {
    window.preview.services.imageProcessor.loadImage = () => new Promise(() => {});
  });

  await pressButton(page, "Search now");
  await expect(page.getByRole("heading", { name: "Looking for new marks" })).toBeVisible();
  await captureScreen("zone-searching");
});

test("missing area photos", async ({ page, openApp, reloadApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await page.evaluate(async () => {
    const { fileStore } = window.preview.services;
    for (const path of await fileStore.listFiles()) {
      if (path.startsWith("zones/")) await fileStore.deleteFile(path);
    }
  });
  await reloadApp();

  await openZone(page, "Upper back");
  await expect(page.getByText("This photo is missing")).toBeVisible();
  await captureScreen("zone-missing");
  await pressButton(page, MARKS_PATTERN);
  await captureScreen("mark-review-missing");
});

test("an area with many spots", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "large" });
  await openZone(page, "Upper back");
  await expect(page.getByTestId("spot-marker").first()).toBeVisible();
  await captureScreen("zone-many-spots", { isDense: true });
});

test("areas that load slowly or fail to load", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "free" });
  await openZoneList(page);
  await getButton(page, /^Upper back, /).waitFor();

  await setSwitches({ reads: "paused" });
  await pressButton(page, /^Upper back, /);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("zone-loading");

  await page.evaluate(() => {
    window.preview.services.database.queryRows = () => Promise.reject(new Error("disk I/O error"));
  });
  await setSwitches({ reads: "normal" });
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen("zone-error");
});
