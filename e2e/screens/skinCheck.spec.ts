import type { Page } from "@playwright/test";

import { getButton, pressButton, scrollBy } from "../setup/appSteps";
import { takeAndSavePhoto } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";

/** Everything in the "single" and "free" samples is due on this date. */
const DUE_DATE = "2027-08-01";
const CARD_NAME = /^Skin check, /;

async function waitForStep(page: Page, position: number): Promise<void> {
  await expect(page.getByText(`Step ${position} of`)).toBeVisible();
}

async function startCheck(page: Page, name: string | RegExp = "Check what is due"): Promise<void> {
  await pressButton(page, CARD_NAME);
  await pressButton(page, name);
  await waitForStep(page, 1);
}

async function skipToStep(page: Page, from: number, to: number): Promise<void> {
  for (let position = from + 1; position <= to; position++) {
    await pressButton(page, "Skip");
    await waitForStep(page, position);
  }
}

test("skin check of what is due", async ({
  page,
  openApp,
  reloadApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "free", date: DUE_DATE, growthPct: 25 });
  await expect(getButton(page, "Skin check, 3 spots and 1 area are due")).toBeVisible();
  await captureScreen("skin-check-card");

  await startCheck(page);
  await captureScreen("skin-check-area", { isDense: true });

  await pressButton(page, "Looked, no change");
  await waitForStep(page, 2);
  await captureScreen("skin-check-location", { isDense: true });

  await pressButton(page, "Previous step");
  await expect(page.getByText("You looked and saw no change")).toBeVisible();
  await captureScreen("skin-check-looked");

  await pressButton(page, "Next");
  await pressButton(page, "Take photo");
  await takeAndSavePhoto(page);
  await expect(page.getByText("Change measured", { exact: true })).toBeVisible();
  await captureScreen("skin-check-change", { isDense: true });

  await pressButton(page, "Next");
  await waitForStep(page, 3);
  await captureScreen("skin-check-pin", { isDense: true });

  await reloadApp({ sample: "keep" });
  await expect(getButton(page, "Skin check, Continue: 2 of 4 done")).toBeVisible();
  await captureScreen("skin-check-card-continue");

  await pressButton(page, CARD_NAME);
  await setSwitches({ light: 0.08 });
  await pressButton(page, "Take photo");
  await takeAndSavePhoto(page);
  await expect(page.getByText("This photo could not be measured")).toBeVisible();
  await captureScreen("skin-check-unmeasured");

  await pressButton(page, "Finish and skip the rest");
  await expect(page.getByText("You photographed 2 of 3 spots and 0 of 1 area.")).toBeVisible();
  await captureScreen("skin-check-summary", { isDense: true });
  await scrollBy(page, 5000);
  await expect(getButton(page, "Back to skipped")).toBeInViewport();
  await captureScreen("skin-check-summary-end");
});

test("skin check of everything", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await pressButton(page, CARD_NAME);
  await expect(getButton(page, "Check what is due")).toBeVisible();
  await captureScreen("skin-check-start", { isDense: true });

  await pressButton(page, "Check everything (13)");
  await waitForStep(page, 1);
  await captureScreen("skin-check-symptom", { isDense: true });

  await skipToStep(page, 1, 9);
  await captureScreen("skin-check-first-photo");
  await skipToStep(page, 9, 12);
  await captureScreen("skin-check-without-pin");
  await skipToStep(page, 12, 13);
  await captureScreen("skin-check-area-pose");

  await pressButton(page, "Take photo");
  await takeAndSavePhoto(page);
  await expect(page.getByText(/^Next time, Dapple compares/)).toBeVisible();
  await captureScreen("skin-check-area-saved");
});

test("skin check with nothing due", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await expect(getButton(page, "Skin check, Nothing is due. Check everything")).toBeVisible();
  await captureScreen("skin-check-card-nothing-due");

  await pressButton(page, CARD_NAME);
  await expect(page.getByRole("heading", { name: "Nothing is due" })).toBeVisible();
  await captureScreen("skin-check-nothing-due");

  await pressButton(page, "Check everything (1)");
  await pressButton(page, "Skip");
  await expect(page.getByText("You took no photos this time.")).toBeVisible();
  await captureScreen("skin-check-skipped");
});

test("skin check with full storage", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "single", date: DUE_DATE });
  await startCheck(page);

  await setSwitches({ storage: "full" });
  await pressButton(page, "Looked, no change");

  await expect(page.getByText("Not enough space")).toBeVisible();
  await captureScreen("skin-check-storage-full");
});

test("skin check whose only spot is archived", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single", date: DUE_DATE });
  await startCheck(page);

  await pressButton(page, /^Left shoulder mole, /);
  for (const name of ["More actions", "Archive", "Back"]) await pressButton(page, name);

  await expect(page.getByText("Nothing to check yet")).toBeVisible();
  await captureScreen("skin-check-nothing-to-check");
});

test("a spot that is added during a skin check joins it", async ({ page, openApp }) => {
  await openApp({ sample: "single", date: DUE_DATE });
  await startCheck(page);

  await pressButton(page, "Add a spot");
  await page.getByLabel("Name").fill("Ankle");
  await page.getByLabel("Body area").selectOption({ label: "Foot" });
  await pressButton(page, /^Save/);
  await takeAndSavePhoto(page);

  await expect(page.getByText("Step 1 of 2")).toBeVisible();
});

test.describe("a double tap on Skip", () => {
  /** The pause lets the first tap's step render, so that the second tap hits the next one. */
  async function doubleTapSkip(page: Page): Promise<void> {
    await getButton(page, "Skip").hover();
    for (const pauseMs of [120, 500]) {
      await page.mouse.down();
      await page.mouse.up();
      await page.waitForTimeout(pauseMs);
    }
  }

  test("skips one step", async ({ page, openApp }) => {
    await openApp({ sample: "free", date: DUE_DATE });
    await startCheck(page);

    await doubleTapSkip(page);

    await waitForStep(page, 2);
  });

  test("leaves the summary open", async ({ page, openApp }) => {
    await openApp({ sample: "single", date: DUE_DATE });
    await startCheck(page);

    await doubleTapSkip(page);

    await expect(page.getByText("Skin check finished")).toBeVisible();
  });
});
