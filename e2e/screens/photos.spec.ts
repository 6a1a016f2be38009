import { renderSkin, type SkinScene } from "@dev/syntheticSkin";
import type { Page } from "@playwright/test";
import sharp from "sharp";

import { getButton, openSpot, pressButton, scrollBy } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";
import { getBox } from "../setup/gestures";
import { tapFrame } from "../setup/reviewSteps";

const FILE_SIZE_PX = 512;

async function createFile(name: string, scene: Partial<SkinScene>) {
  const raw = { width: FILE_SIZE_PX, height: FILE_SIZE_PX, channels: 4 } as const;
  const buffer = await sharp(renderSkin(scene, FILE_SIZE_PX).data, { raw }).jpeg().toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}

async function addRuler(page: Page, lengthText: string): Promise<void> {
  await pressButton(page, /^(Add|Edit) scale$/);
  await page.getByRole("tab", { name: "Ruler" }).click();
  await tapFrame(page, [0.25, 0.5]);
  await tapFrame(page, [0.75, 0.5]);
  await page.getByLabel("Length between the points (mm)").fill(lengthText);
  await pressButton(page, "Done");
  await expect(getButton(page, "Edit scale")).toBeVisible();
}

test("photo detail, editing and moving", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await pressButton(page, /^Latest photo, /);
  await expect(page.getByText("Photo 4 of 4")).toBeVisible();
  await captureScreen("photo-latest", { isDense: true });

  const { x, y, width, height } = await getBox(page.getByTestId("photo-pager"));
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText("Photo 3 of 4")).toBeVisible();
  await addRuler(page, "1 in");
  await page.getByText("The scales disagree").last().scrollIntoViewIfNeeded();
  await scrollBy(page, 200);
  await captureScreen("photo-scale-conflict", { isDense: true });

  await pressButton(page, "Later photo");
  await pressButton(page, "Move to another spot");
  await captureScreen("photo-move", { isDense: true });

  await page.getByTestId("sheet").getByText("Lower back").click();
  await expect(page.getByText("Move this photo?")).toBeVisible();
  await captureScreen("photo-move-confirmation", { isDense: true });
});

test("import", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openSpot(page, "Left hand");
  await pressButton(page, "More actions");
  const pendingChooser = page.waitForEvent("filechooser");
  await page.getByTestId("sheet").getByText("Import photos").click();
  const chooser = await pendingChooser;
  await captureScreen("import-empty");

  await chooser.setFiles([
    await createFile("PXL_20260620_101500.jpg", { areaGrowthPct: 13, noiseSeed: 3 }),
    await createFile("IMG-20240314-WA0001.jpg", {}),
    await createFile("IMG-20250203-WA0002.jpg", { areaGrowthPct: 4, noiseSeed: 2 }),
    await createFile("mole.jpg", { areaGrowthPct: 26, noiseSeed: 4 }),
    await createFile("copy.jpg", {}),
    { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("no image") },
  ]);
  await expect(getButton(page, "1 photo needs a date")).toBeVisible();
  await captureScreen("import-list", { isDense: true });

  await pressButton(page, "Set date of mole.jpg");
  await pressButton(page, "Done");
  await expect(getButton(page, /^Jan 8, 2027, Elevated/)).toBeVisible();
  await captureScreen("import-done");
});
