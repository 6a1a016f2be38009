import { openSpot } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";

async function openCompare(page, label) {
  await openSpot(page, label);
  await page.getByRole("button", { name: "Compare", exact: true }).click();
}

test("compare views as a Pro user", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openCompare(page, "Left shoulder mole");
  await expect(page.getByText(/^Distance and light were matched/).last()).toBeVisible();
  await captureScreen("compare-side-by-side", { isDense: true });

  await page.getByRole("switch", { name: /^Show originals/ }).click();
  await captureScreen("compare-originals");
  await page.getByRole("switch", { name: /^Show originals/ }).click();

  await page.getByRole("tab", { name: "Slider" }).click();
  await captureScreen("compare-slider");

  await page.getByRole("tab", { name: "Outlines" }).click();
  await captureScreen("compare-outlines", { isDense: true });

  await page.getByRole("button", { name: /^Baseline, / }).click();
  await expect(page.getByRole("radio")).toHaveCount(4);
  await captureScreen("compare-picker");
  await page.getByRole("radio").nth(2).click();
  await expect(page.getByRole("button", { name: /^Earlier, / })).toBeVisible();
});

test("dragging moves the slider", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openCompare(page, "Left shoulder mole");
  await expect(page.getByRole("button", { name: /^Baseline, .*locked/ })).toBeVisible();
  await captureScreen("compare-free");
  await page.getByRole("tab", { name: "Slider" }).click();
  const slider = page.getByRole("slider");
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute("aria-valuenow", "80");
});

for (const [name, label, expectedText] of [
  ["compare-unverified", "Collarbone", /^Distance could not be checked, so/],
  ["compare-unmeasurable", "Left calf", /too unclear or too different/],
  ["compare-missing-file", "Right thigh", /apart$/],
]) {
  test(name, async ({ page, openApp, captureScreen }) => {
    await openApp({ sample: "full" });
    await openCompare(page, label);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(name);
  });
}
