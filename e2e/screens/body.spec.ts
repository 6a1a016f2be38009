import { getPin, openBodyTab, tapFigure } from "../setup/bodySteps";
import { expect, test } from "../setup/fixtures";

test("body map with every kind of pin", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ sample: "full" });
  await openBodyTab(page);
  await expect(getPin(page, 1)).toBeVisible();
  await captureScreen("body-back");

  await page.getByRole("tab", { name: "Front" }).click();
  await getPin(page, 8).click();
  await captureScreen("body-front");

  await page.getByRole("tab", { name: "Back" }).click();
  await getPin(page, 1).click();
  await captureScreen("body-selected", { isDense: true });

  await page.getByRole("button", { name: "Place Right thigh on the map" }).click();
  await captureScreen("body-place");
  await tapFigure(page.getByTestId("pin-editor"), [0.62, 0.6]);
  await expect(page.getByText("Leg, left")).toBeVisible();
  await captureScreen("body-place-changed", { isDense: true });

  await setSwitches({ storage: "full" });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/space/i).first()).toBeVisible();
  await captureScreen("body-place-failed");
});

test("body map with 40 spots", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "large" });
  await openBodyTab(page);
  const cluster = page.getByRole("button", { name: /more nearby$/ }).first();
  await cluster.click();
  await page.getByRole("button", { name: "Zoom in" }).click();
  await captureScreen("body-zoomed");

  await page.getByRole("button", { name: "Zoom out" }).click();
  await captureScreen("body-cluster", { isDense: true });

  await page.mouse.move(195, 700);
  await page.mouse.wheel(0, 600);
  await captureScreen("body-unpinned", { isDense: true });
});

test("empty body map and the pin field", async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openBodyTab(page);
  await expect(page.getByText("Where is your first spot?")).toBeVisible();
  await captureScreen("body-empty", { isDense: true });

  await tapFigure(page.getByTestId("body-map"), [0.4, 0.25]);
  await expect(page.getByText("Pinned on the front")).toBeVisible();
  await captureScreen("body-pin-field", { isDense: true });

  await page.getByRole("button", { name: /Move pin$/ }).click();
  await captureScreen("body-pin-sheet");

  await page.getByTestId("sheet").getByRole("tab", { name: "Back" }).click();
  await expect(page.getByText("This moves it from the front.")).toBeVisible();
  await captureScreen("body-pin-sheet-other-side");
});

test("body map with no pins in one view", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "single" });
  await openBodyTab(page);
  await page.getByRole("tab", { name: "Front" }).click();
  await expect(page.getByText("No pins on the front")).toBeVisible();
  await captureScreen("body-no-pins");
});

test("body map while loading and failing", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "single", reads: "paused" });
  await openBodyTab(page);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("body-loading");

  await setSwitches({ reads: "failing" });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("body-error");
});
