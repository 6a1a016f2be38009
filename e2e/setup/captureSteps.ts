import type { Page } from "@playwright/test";

import { getButton, openSpot } from "./appSteps";
import { takePhoto } from "./reviewSteps";

/** Opens Capture from the Spots tab, through Spot detail. */
export async function openCapture(page: Page, label: string): Promise<void> {
  await openSpot(page, label);
  await page.getByRole("button", { name: /^(Add follow-up|Take first photo)$/ }).click();
}

/** Takes a photo on Capture and saves it unchanged in Review. */
export async function takeAndSavePhoto(page: Page): Promise<void> {
  // The skin check beneath Capture has a "Take photo" button too.
  await getButton(page, "Choose from photos").waitFor();
  await takePhoto(page);
  await getButton(page, "Save").click();
}
