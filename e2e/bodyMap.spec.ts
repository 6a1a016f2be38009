import { getPin, openBodyTab, pinchOpen, tapFigure } from "./setup/bodySteps";
import { expect, test } from "./setup/fixtures";
import { getBox, getCenter } from "./setup/gestures";

/** The zoom buttons and the double tap animate for 300 ms. */
const ZOOM_DURATION_MS = 600;

async function expectCenteredOn(locator, expectedCenter) {
  await expect(async () => {
    const { x, y } = await getCenter(locator);
    expect(Math.hypot(x - expectedCenter.x, y - expectedCenter.y)).toBeLessThan(2);
  }).toPass({ timeout: 20_000 });
}

async function dragMouse(page, start, offset) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 10 });
  await page.mouse.up();
}

test("a tap on the body becomes a pin at that point", async ({ page, openApp }) => {
  await openApp();
  await openBodyTab(page);

  const tapPoint = await tapFigure(page.getByTestId("body-map"), [0.2, 0.4]);
  await expect(page.getByLabel("Body area").locator("option:checked")).toHaveText("Arm");
  await expect(page.getByLabel("Side").locator("option:checked")).toHaveText("Right");
  await page.getByLabel("Name").fill("Forearm");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Close the camera" }).click();

  await expectCenteredOn(getPin(page, 1), tapPoint);
});

test("each of twelve pins on one back can be selected", async ({ page, openApp }) => {
  await openApp({ sample: "large" });
  await openBodyTab(page);
  await expect(page.getByTestId("map-pin").first()).toBeVisible();
  const selectedLabels = new Set();

  for (const pin of await page.getByTestId("map-pin").all()) {
    await pin.click();
    for (const option of await page.getByRole("radio").all()) {
      await option.click();
      const [label] = (await option.getAttribute("aria-label")).match(/Mole \d+/);
      await expect(page.getByRole("button", { name: new RegExp(`^${label}, `) })).toBeVisible();
      selectedLabels.add(label);
    }
  }

  expect(selectedLabels.size).toBe(12);
});

test("a pinch separates pins and keeps their size", async ({ page, openApp }) => {
  await openApp({ sample: "large" });
  await openBodyTab(page);
  const pins = page.getByTestId("map-pin");
  const { width } = await getBox(pins.first());
  const pinCount = await pins.count();

  await pinchOpen(page, await getCenter(pins.first()), 4);

  await expect.poll(() => pins.count()).toBeGreaterThan(pinCount);
  expect((await getBox(pins.first())).width).toBeCloseTo(width, 0);
});

test("a double tap zooms without starting a spot", async ({ page, openApp }) => {
  await openApp();
  await openBodyTab(page);

  await page.getByTestId("body-map").dblclick();

  await expect(page.getByRole("button", { name: "Zoom out" })).toBeEnabled();
  await page.waitForTimeout(ZOOM_DURATION_MS);
  await expect(page.getByLabel("Body area")).toHaveCount(0);
});

test("the pin lands under the finger after zooming and panning", async ({ page, openApp }) => {
  await openApp();
  await page.getByRole("button", { name: "Add spot" }).click();
  await page.getByRole("button", { name: /Place a pin$/ }).click();
  await page.getByRole("button", { name: "Zoom in" }).click();
  await page.waitForTimeout(ZOOM_DURATION_MS);
  const center = await getCenter(page.getByTestId("pin-editor"));
  await dragMouse(page, center, { x: 60, y: -60 });
  const tapPoint = { x: center.x + 10, y: center.y - 40 };

  await page.mouse.click(tapPoint.x, tapPoint.y);

  await expectCenteredOn(page.getByTestId("pin-dot"), tapPoint);
  await expect(page.getByText("Abdomen, right")).toBeVisible();
});

test("the view and selection survive a visit to the spot", async ({ page, openApp }) => {
  await openApp({ sample: "free" });
  await openBodyTab(page);
  await page.getByRole("tab", { name: "Front" }).click();
  await getPin(page, 2).click();

  await page.getByRole("button", { name: /^Right forearm, / }).click();
  await expect(page.getByRole("button", { name: "More actions" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getPin(page, 2)).toHaveAttribute("aria-expanded", "true");
});
