import { takeAndSavePhoto } from "./setup/captureSteps";
import { expect } from "./setup/fixtures";
import { testWithWebcam as test } from "./setup/realCamera";

test("tracks a new spot through the expo-camera adapter", async ({ page, openApp }) => {
  await openApp({ camera: "real" });
  await page.getByRole("button", { name: "Add spot" }).click();
  await page.getByLabel("Name").fill("Left shoulder mole");
  await page.getByLabel("Body area").selectOption({ label: "Upper back" });
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.locator("video")).toBeVisible();
  await expect(page.getByText("Ready")).toBeVisible();
  await takeAndSavePhoto(page);
  await expect(page.getByRole("button", { name: /^Baseline photo/ })).toBeVisible();

  await page.getByRole("button", { name: "Add follow-up" }).click();
  await expect(page.getByText("Ready")).toBeVisible();
  await takeAndSavePhoto(page);

  await expect(page.getByRole("button", { name: /^Latest photo/ })).toBeVisible();
  await expect(page.getByText("No change measured in these photos").first()).toBeVisible();
});
