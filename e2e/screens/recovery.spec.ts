import { getButton, openSettingsRow, pressButton } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";

test("a damaged record", async ({ page, openApp, reloadApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await page.evaluate(() =>
    window.preview.services.database.executeScript("UPDATE spots SET pin = '{' WHERE rowid = 1"),
  );
  await reloadApp();
  await expect(page.getByText("1 record was damaged")).toBeVisible();
  await captureScreen("damage-notice", { isDense: true });

  await pressButton(page, "Review");
  await expect(page.getByText("This spot lost: body map pin.")).toBeVisible();
  await captureScreen("damaged-records", { isDense: true });

  await pressButton(page, "Keep as it is");
  await expect(page.getByText("Nothing is damaged")).toBeVisible();
  await captureScreen("damaged-records-empty");
});

test("starting over after the database is unreadable", async ({
  page,
  openApp,
  reloadApp,
  captureScreen,
}) => {
  await openApp({ sample: "free" });
  await reloadApp({ database: "unreadable" });
  await expect(getButton(page, "Start over")).toBeVisible();
  await captureScreen("recovery-options", { isDense: true });

  await pressButton(page, "Start over");
  await captureScreen("recovery-confirmation");
  await pressButton(page, "Set aside and continue");
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await pressButton(page, "Continue");

  await openSettingsRow(page, /^Set-aside photos/);
  await expect(getButton(page, "Save a copy of photo 1")).toBeVisible();
  await captureScreen("set-aside-photos", { isDense: true });

  await pressButton(page, "Delete them all");
  await pressButton(page, "Delete");
  await expect(page.getByText("No set-aside photos")).toBeVisible();
  await captureScreen("set-aside-empty");
});
