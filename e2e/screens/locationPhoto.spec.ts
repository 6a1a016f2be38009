import { getButton } from "../setup/appSteps";
import { openLocationPhoto } from "../setup/bodySteps";
import { expect, test } from "../setup/fixtures";

test("adding a location photo", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "single", distanceMm: 70 });
  await openLocationPhoto(page, "Left shoulder mole");
  await captureScreen("location-empty", { isDense: true });

  await getButton(page, "Take a photo").click();
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await captureScreen("location-camera", { isDense: true });

  await getButton(page, "Take photo").click();
  await expect(page.getByText("Tap the spot to mark it")).toBeVisible();
  await captureScreen("location-unmarked");

  await page.getByTestId("marker-editor").click();
  await setSwitches({ storage: "full" });
  await getButton(page, "Save").click();
  await expect(page.getByText(/space/i).first()).toBeVisible();
  await captureScreen("location-save-failed", { isDense: true });

  await setSwitches({ storage: "available" });
  await getButton(page, "Save").click();
  await getButton(page, "Open location photo").scrollIntoViewIfNeeded();
  await expect(page.getByText("Location photo saved")).toBeHidden();
  await captureScreen("location-card");
});

test("changing a location photo", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free", cameraPermission: "denied" });
  await openLocationPhoto(page, "Left shoulder mole");
  await captureScreen("location-stored", { isDense: true });

  await getButton(page, "Replace").click();
  await captureScreen("location-replace-menu");
  await getButton(page, "Take a photo").click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await captureScreen("location-camera-denied");
  await getButton(page, "Close the camera").click();

  await getButton(page, "Remove").click();
  await captureScreen("location-remove");
  await getButton(page, "Remove photo").click();
  await expect(getButton(page, "Open location photo")).toBeHidden();
  await getButton(page, "Add location photo").scrollIntoViewIfNeeded();
  await expect(page.getByText("Location photo removed")).toBeHidden();
  await captureScreen("location-card-empty");
});

test("a missing location photo", async ({ page, openApp, reloadApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await page.evaluate(async () => {
    const { fileStore } = window.preview.services;
    const paths = await fileStore.listFiles();
    await fileStore.deleteFile(paths.find((path) => path.startsWith("zones/")));
  });
  await reloadApp();
  await openLocationPhoto(page, "Left shoulder mole");
  await expect(page.getByText("This photo is missing")).toBeVisible();
  await captureScreen("location-missing", { isDense: true });
});
