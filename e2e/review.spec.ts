import type { SkinScene } from "@dev/syntheticSkin";
import type { Page } from "@playwright/test";

import { getButton } from "./setup/appSteps";
import { openCapture } from "./setup/captureSteps";
import { expect, test } from "./setup/fixtures";
import {
  applyEditor,
  dragInFrame,
  importScene,
  pinchFrame,
  readMetric,
  takePhoto,
  tapFrame,
  traceCircle,
} from "./setup/reviewSteps";

const SPOT_DIAMETER_MM = 6;

async function createSpot(page: Page): Promise<void> {
  await getButton(page, "Add spot").click();
  await page.getByLabel("Name").fill("Left shoulder mole");
  await page.getByLabel("Body area").selectOption({ label: "Upper back" });
  await getButton(page, "Save").click();
}

async function savePhoto(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Add follow-up")).toBeVisible();
}

test("tracks a spot from its first photo to a change, across a reload", async ({
  page,
  openApp,
  reloadApp,
}) => {
  await openApp();
  await createSpot(page);
  await takePhoto(page);
  await expect(page.getByRole("img", { name: "Outline of the spot" })).toBeVisible();
  await savePhoto(page);

  await reloadApp({ growthPct: 25 });
  await openCapture(page, "Left shoulder mole");
  await takePhoto(page);
  await savePhoto(page);
  await reloadApp();

  await getButton(page, /^Left shoulder mole, .*Elevated/).click();
  await expect(page.getByText(/^The area is 2\d% larger than in the baseline/)).toBeVisible();
});

test.describe("with a touch screen", () => {
  test.use({ hasTouch: true });

  test("changes the proposed crop with a drag and a pinch", async ({ page, openApp }) => {
    await openApp({ sample: "single" });
    await openCapture(page, "Left shoulder mole");
    // The center square of this import is 30 mm wide, and the spot is 12 mm right of its center.
    await importScene(page, { frameWidthMm: 60, offset: [0.2, 0] }, { width: 1200, height: 600 });
    expect(await readMetric(page, "Comparability")).toBeGreaterThan(90);
    await getButton(page, "Crop").click();

    await dragInFrame(page, [
      [0.4, 0.5],
      [0.58, 0.5],
    ]);
    await pinchFrame(page, 0.4, 0.5);
    await applyEditor(page);

    await expect(page.getByText("Distance and light were checked.")).toBeVisible();
    await expect(page.getByText(/^Off center/)).toBeVisible();
  });
});

test("measures an outline that is traced with a drag", async ({ page, openApp }) => {
  await openApp({ sample: "single" });
  await openCapture(page, "Left shoulder mole");
  await takePhoto(page);

  const areaRatios = [];
  for (const radius of [0.15, 0.3]) {
    await getButton(page, "Outline").click();
    await traceCircle(page, [0.5, 0.5], radius);
    await applyEditor(page);
    areaRatios.push(1 + (await readMetric(page, "Area")) / 100);
  }

  await expect(page.getByText("Traced by you", { exact: true })).toBeVisible();
  expect(areaRatios[1] / areaRatios[0]).toBeCloseTo(4, 0);
});

test.describe("coin", () => {
  /** The coin's center is at x = 0.775 of the frame, and its radius is 0.152. */
  const scene: Partial<SkinScene> = {
    frameWidthMm: 80,
    coin: { metal: "copper", diameterMm: 24.26, centerMm: [22, 0] },
  };

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await createSpot(page);
    await importScene(page, scene, { width: 1200, height: 900 });
    await getButton(page, "Add scale").click();
    await page.getByLabel("Which coin").selectOption({ label: "Quarter" });
    await tapFrame(page, [0.8, 0.45]);
    await expect(page.getByText(/^Check that the circle follows/)).toBeVisible();
  });

  test("gives the spot's diameter from one tap", async ({ page }) => {
    await applyEditor(page);

    expect(Math.abs((await readMetric(page, "Size")) / SPOT_DIAMETER_MM - 1)).toBeLessThan(0.05);
  });

  test("doubles the diameter when a drag halves the circle", async ({ page }) => {
    await dragInFrame(page, [
      [0.623, 0.5],
      [0.699, 0.5],
    ]);
    await applyEditor(page);

    expect(Math.abs((await readMetric(page, "Size")) / SPOT_DIAMETER_MM - 2)).toBeLessThan(0.2);
  });
});

for (const label of ["Cancel", "Done"]) {
  test(`stays in Review after a double tap on an editor's ${label}`, async ({ page, openApp }) => {
    await openApp({ sample: "single" });
    await openCapture(page, "Left shoulder mole");
    await takePhoto(page);
    await getButton(page, "Crop").click();

    await getButton(page, label).dblclick({ delay: 40 });

    // A click waits for the end of the double-tap interval, and fails if Review has closed.
    await getButton(page, "Outline").click();
    await expect(page.getByText(/^Found automatically/)).toBeVisible();
  });
}
