import type { SkinScene } from "@dev/syntheticSkin";

import { getButton } from "../setup/appSteps";
import { openCapture } from "../setup/captureSteps";
import { expect, test } from "../setup/fixtures";
import {
  applyEditor,
  dragInFrame,
  importScene,
  takePhoto,
  tapFrame,
  traceCircle,
  waitForMeasurement,
} from "../setup/reviewSteps";

const COIN_SCENE: Partial<SkinScene> = {
  frameWidthMm: 80,
  coin: { metal: "silver", diameterMm: 24.26, centerMm: [22, 0] },
};

test("follow-up results", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "single" });
  await openCapture(page, "Left shoulder mole");
  await setSwitches({ reads: "paused" });
  await getButton(page, "Take photo").click();
  await expect(page.getByText("Measuring…")).toBeVisible();
  await captureScreen("review-measuring");

  await setSwitches({ reads: "normal" });
  await waitForMeasurement(page);
  await captureScreen("review-low", { isDense: true });

  await getButton(page, "Retake").click();
  await setSwitches({ light: 0.08 });
  await takePhoto(page);
  await captureScreen("review-unavailable");

  await page.getByRole("checkbox", { name: "Itchy" }).click();
  await getButton(page, /^Date taken, /).scrollIntoViewIfNeeded();
  await captureScreen("review-details", { isDense: true });

  await getButton(page, "Close").click();
  await expect(page.getByText("Discard this photo?")).toBeVisible();
  await captureScreen("review-discard");
});

test("warning and storage full", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "free", growthPct: 25 });
  await openCapture(page, "Left shoulder mole");
  await takePhoto(page);
  await captureScreen("review-elevated", { isDense: true });

  await setSwitches({ storage: "full" });
  await getButton(page, "Save").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen("review-storage-full", { isDense: true });
});

test("missing baseline file", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full" });
  await openCapture(page, "Right thigh");
  await setSwitches({ storage: "full" });
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen("review-not-measured");

  await setSwitches({ storage: "available" });
  await getButton(page, "Retry").click();
  await waitForMeasurement(page);
  await expect(page.getByRole("checkbox", { name: "Set as baseline" })).toBeVisible();
  await captureScreen("review-baseline-missing");
});

test("import without a date", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await openCapture(page, "Left shoulder mole");
  await importScene(page, {}, { width: 600, height: 600 });
  await captureScreen("review-date-missing");

  await getButton(page, "Save").click();
  await page.getByTestId("sheet").getByLabel("When was this photo taken?").fill("2024-05-01");
  await captureScreen("review-date-picker");

  await getButton(page, "Done").click();
  await page.getByRole("checkbox", { name: "Set as baseline" }).click();
  await expect(page.getByTestId("sheet")).toBeHidden();
  await captureScreen("review-baseline-offer", { isDense: true });
});

test("crop and outline", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full", distanceMm: 45 });
  await getButton(page, "Take first photo of Left hand").click();
  await takePhoto(page);
  await captureScreen("review-first-photo");

  await getButton(page, "Crop").click();
  await captureScreen("review-crop", { isDense: true });

  await getButton(page, "Cancel").click();
  await getButton(page, "Outline").click();
  await expect(page.getByText(/^Found automatically/)).toBeVisible();
  await captureScreen("review-outline", { isDense: true });

  await dragInFrame(page, [
    [0.2, 0.2],
    [0.8, 0.2],
  ]);
  await expect(page.getByText(/^That line does not go around anything/)).toBeVisible();
  await captureScreen("review-outline-empty");

  await traceCircle(page, [0.5, 0.5], 0.17);
  await expect(page.getByText("Traced by you")).toBeVisible();
  await captureScreen("review-outline-traced");

  await applyEditor(page);
  await captureScreen("review-traced");
});

test("follow-up of other skin", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openCapture(page, "Left shoulder mole");
  await importScene(page, { seed: 7, blur: 0.004 }, { width: 600, height: 600 });
  await expect(page.getByText("Does not match the baseline")).toBeVisible();
  await captureScreen("review-crop-suggestion");

  await getButton(page, "Wrong spot?").click();
  await captureScreen("review-wrong-spot");
  await page.getByTestId("sheet").getByRole("button", { name: "Close" }).click();

  await getButton(page, "Crop to match").click();
  await expect(page.getByRole("img", { name: "Baseline photo", exact: true })).toBeVisible();
  await captureScreen("review-crop-follow-up", { isDense: true });
});

test("scale", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await getButton(page, "Take first photo of Left hand").click();
  await importScene(page, COIN_SCENE, { width: 1200, height: 900 });
  await getButton(page, "Add scale").click();
  await captureScreen("review-coin-start", { isDense: true });

  await tapFrame(page, [0.2, 0.25]);
  await expect(page.getByText(/^No coin's edge was found/)).toBeVisible();
  await getButton(page, "Done").click();
  await captureScreen("review-coin-not-found");

  await page.getByLabel("Which coin").selectOption({ label: "Quarter" });
  await tapFrame(page, [0.78, 0.5]);
  await expect(page.getByText(/^Check that the circle follows/)).toBeVisible();
  await captureScreen("review-coin", { isDense: true });

  await applyEditor(page);
  await captureScreen("review-scaled");

  await getButton(page, "Edit scale").click();
  await page.getByRole("tab", { name: "Ruler" }).click();
  await tapFrame(page, [0.2, 0.7]);
  await tapFrame(page, [0.7, 0.7]);
  await page.getByLabel("Length between the points (mm)").fill("2");
  await getButton(page, "Done").click();
  await expect(page.getByText(/only a few millimeters wide/)).toBeVisible();
  await captureScreen("review-ruler", { isDense: true });
});
