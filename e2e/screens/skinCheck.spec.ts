import { takeAndSavePhoto } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";

/** Every spot of the "free" sample is due on this date. */
const DUE_DATE = "2027-08-01";

test("skin check", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free", date: DUE_DATE, growthPct: 25 });
  const dueCard = page.getByRole("button", { name: "3 spots are due" });
  await expect(dueCard).toBeVisible();
  await captureScreen("skin-check-card");

  await dueCard.click();
  await expect(page.getByText("Spot 1 of 3")).toBeVisible();
  await captureScreen("skin-check-location", { isDense: true });

  await page.getByRole("button", { name: "Take photo" }).click();
  await takeAndSavePhoto(page);
  await expect(page.getByText("Spot 2 of 3")).toBeVisible();
  await captureScreen("skin-check-pin", { isDense: true });

  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("button", { name: "Skip" }).click();
  await expect(page.getByText("You photographed 1 of 3 spots.")).toBeVisible();
  await captureScreen("skin-check-summary", { isDense: true });
});

test("skin check of a spot without a pin", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single", date: DUE_DATE });
  await page.getByRole("button", { name: /^Left shoulder mole, / }).click();
  for (const name of ["More actions", "Edit spot", "Remove pin", "Save", "Back"]) {
    await page.getByRole("button", { name, exact: true }).click();
  }
  await page.getByRole("button", { name: "1 spot is due" }).click();
  await expect(page.getByText("Spot 1 of 1")).toBeVisible();
  await captureScreen("skin-check-baseline");

  await page.getByRole("button", { name: "Skip" }).click();
  await expect(page.getByText("You took no photos this time.")).toBeVisible();
  await captureScreen("skin-check-skipped");
});
