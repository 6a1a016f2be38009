import { expect, test } from "../setup/fixtures";

test("settings, guides and delete all data", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free", notificationPermission: "denied" });
  await page.getByRole("tab", { name: /Settings/ }).click();
  await expect(page.getByText("3 of 3 active spots used")).toBeVisible();
  await captureScreen("settings", { isDense: true });

  await page.getByRole("button", { name: /^Time of day/ }).click();
  await captureScreen("settings-reminder-time");
  await page.getByRole("button", { name: "Done" }).click();

  for (const [name, title] of [
    ["guide-photos", "Taking a good photo"],
    ["guide-measurements", "How measurements work"],
    ["guide-disclaimer", "Purpose and limits"],
  ]) {
    await page.getByRole("button", { name: title }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(name);
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
  }
  await captureScreen("settings-about");

  await page.getByRole("button", { name: "Delete all data" }).click();
  await captureScreen("delete-all-data", { isDense: true });
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await captureScreen("delete-all-data-confirmed");
  await page.getByRole("button", { name: "Delete all data" }).click();
  await expect(page.getByText("I understand")).toBeVisible();
});
