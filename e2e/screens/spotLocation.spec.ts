import { getButton, openSpot, pressButton } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";

test("a spot's location", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, "Move marker").scrollIntoViewIfNeeded();
  await captureScreen("location-card");

  await pressButton(page, "Move marker");
  await captureScreen("location-editor", { isDense: true });
  await pressButton(page, "Remove");
  await captureScreen("location-remove");
  await pressButton(page, "Remove location");
  await getButton(page, "Mark it on a photo").scrollIntoViewIfNeeded();
  await captureScreen("location-card-empty");
});

test("a spot's location without any area", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await openSpot(page, "Left shoulder mole");
  await pressButton(page, "Mark it on a photo");
  await captureScreen("location-no-zones", { isDense: true });

  await pressButton(page, "Add an area");
  await pressButton(page, "Upper back");
  await pressButton(page, "Take first photo");
  await pressButton(page, "Take photo");
  await pressButton(page, "Save");
  await page.getByTestId("zone-canvas").click();
  await pressButton(page, "Save");
  await expect(getButton(page, "Move marker")).toBeVisible();
});
