import { openCapture, takeAndSavePhoto } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";

test("live hints", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "single" });
  await openCapture(page, "Left shoulder mole");
  await expect(page.getByText("Ready")).toBeVisible();
  await captureScreen("capture-ready", { isDense: true });

  await setSwitches({ light: 0.08 });
  await expect(page.getByText("Too dark")).toBeVisible();
  await captureScreen("capture-too-dark");

  await setSwitches({ light: 1, distanceMm: 40 });
  await page.getByRole("switch", { name: "Torch" }).click();
  await expect(page.getByText("Move closer")).toBeVisible();
  await captureScreen("capture-move-closer", { isDense: true });

  await setSwitches({ storage: "full" });
  await page.getByRole("switch", { name: "Ghost" }).click();
  await expect(page.getByText("Not enough space", { exact: true })).toBeVisible();
  await captureScreen("capture-storage-full");
});

test("ghost and location photo", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free", offset: 0.15 });
  await openCapture(page, "Left shoulder mole");
  await page.getByRole("switch", { name: "Ghost" }).click();
  await expect(page.getByRole("img", { name: "Ghost of the baseline photo" })).toBeVisible();
  await expect(page.getByText("Right a little")).toBeVisible();
  await captureScreen("capture-ghost", { isDense: true });

  await page.getByRole("button", { name: "Rotate the ghost" }).click();
  await captureScreen("capture-ghost-rotated");

  await page.getByRole("button", { name: "Show where this spot is" }).click();
  await expect(page.getByRole("heading", { name: "Where this spot is" })).toBeVisible();
  await captureScreen("capture-location", { isDense: true });
});

test("hands-free", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await openCapture(page, "Left shoulder mole");
  await page.getByRole("switch", { name: "Voice" }).click();
  await page.getByRole("button", { name: "Use the front camera" }).click();
  await page.getByRole("button", { name: "Timer, Off" }).click();
  await page.getByRole("tab", { name: "10 s" }).click();
  await captureScreen("capture-timer", { isDense: true });

  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("Ready")).toBeVisible();
  await page.getByRole("button", { name: "Take photo" }).click();
  await expect(page.getByRole("timer")).toBeVisible();
  await captureScreen("capture-countdown");
});

test("camera unavailable", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full", cameraPermission: "denied" });
  await openCapture(page, "Behind the right ear, under the hairline");
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen("capture-denied", { isDense: true });

  await page.getByRole("button", { name: "Close the camera" }).click();
  await setSwitches({ cameraPermission: "granted", camera: "failing" });
  await page.getByRole("button", { name: "Add follow-up" }).click();
  await expect(page.getByText("The camera did not respond")).toBeVisible();
  await captureScreen("capture-failed", { isDense: true });

  const pendingChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from photos" }).click();
  const damagedFile = { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("damaged") };
  await (await pendingChooser).setFiles(damagedFile);
  await expect(page.getByText("This image did not open")).toBeVisible();
  await captureScreen("capture-import-failed");
});

test("permission prompt and restricted spot", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "full", cameraPermission: "undetermined" });
  await page.evaluate(() => {
    // The system prompt stays open.
    if (window.preview)
      window.preview.services.camera.requestPermission = () => new Promise(() => undefined);
  });
  const takeFirstPhoto = page.getByRole("button", { name: "Take first photo of Left hand" });
  await takeFirstPhoto.click();
  await expect(page.getByText("Dapple needs the camera")).toBeVisible();
  await captureScreen("capture-undetermined");

  await page.getByRole("button", { name: "Close the camera" }).click();
  // The subscription has expired by this date, which the list has not read yet.
  await setSwitches({ date: "2029-01-01" });
  await takeFirstPhoto.click();
  await expect(page.getByRole("button", { name: "Get Pro" })).toBeVisible();
  await captureScreen("capture-restricted", { isDense: true });
});

test("first photo and crop window", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full", distanceMm: 60 });
  const takeFirstPhoto = page.getByRole("button", { name: "Take first photo of Left hand" });
  await takeFirstPhoto.waitFor();
  await setSwitches({ reads: "paused" });
  await takeFirstPhoto.click();
  await expect(page.getByText("Starting the camera")).toBeVisible();
  await captureScreen("capture-starting");

  await setSwitches({ reads: "normal" });
  await expect(page.getByText("Move closer")).toBeVisible();
  await captureScreen("capture-first-photo");

  await takeAndSavePhoto(page);
  await page.getByRole("button", { name: "Add follow-up" }).click();
  await expect(page.getByText("Ready")).toBeVisible();
  await captureScreen("capture-crop-window", { isDense: true });
});
