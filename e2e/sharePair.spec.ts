import { writeFile } from "node:fs/promises";
import sharp from "sharp";

import { getButton, openSpot } from "./setup/appSteps";
import { expect, test } from "./setup/fixtures";

test("Compare shares one JPEG of both photos, without metadata", async ({
  page,
  openApp,
}, testInfo) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, "Compare").click();

  await getButton(page, "Share before and after").click();

  await page.waitForFunction(() => window.preview!.services.shareSheet.sharedFiles.length > 0);
  const jpeg = Buffer.from(
    await page.evaluate(() => [...window.preview!.services.shareSheet.sharedFiles[0].bytes]),
  );
  await writeFile(testInfo.outputPath("pair.jpg"), jpeg);
  const { format, width, exif } = await sharp(jpeg).metadata();
  expect({ format, width, exif }).toEqual({ format: "jpeg", width: 2168, exif: undefined });
});
