import { getButton, pressButton } from "../setup/appSteps";
import { openCapture } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";
import { takePhoto } from "../setup/reviewSteps";

const SPOT_ROW_NAME = /^Left shoulder mole, /;

test("an edit that would remove a warning", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  for (const name of [SPOT_ROW_NAME, /^Latest photo/, "Set as baseline"])
    await pressButton(page, name);

  await expect(page.getByText(/This removes the Elevated warning/)).toBeVisible();
  await captureScreen("warning-removal", { isDense: true });
});

test("a clock that is behind the newest photo", async ({
  page,
  openApp,
  reloadApp,
  captureScreen,
}) => {
  await openApp({ sample: "free" });
  await reloadApp({ date: "2026-11-01" });
  await expect(getButton(page, SPOT_ROW_NAME)).toHaveAccessibleName(
    /Elevated.*date needs checking/,
  );
  await captureScreen("wrong-clock-list");

  await openCapture(page, "Left shoulder mole");
  await takePhoto(page);
  await page.getByText("Is this phone's date right?").scrollIntoViewIfNeeded();
  await captureScreen("wrong-clock-review");

  await pressButton(page, "Save");
  await getButton(page, "Check the date").scrollIntoViewIfNeeded();
  await captureScreen("wrong-clock-detail", { isDense: true });
});

test("a warning that remeasuring lowered", async ({ page, openApp, reloadApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await page.evaluate(() =>
    window.preview!.services.database.runStatement("UPDATE spots SET remeasuredWarning = ?", [
      JSON.stringify({ level: "elevated", takenOn: "2026-12-15" }),
    ]),
  );
  await reloadApp({ sample: "keep" });

  await pressButton(page, /^Right forearm, /);

  await expect(page.getByText(/photo of Dec 15, 2026/)).toBeVisible();
  await captureScreen("spot-detail-remeasured", { isDense: true });
});
