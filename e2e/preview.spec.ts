import { expect, test } from "./setup/fixtures";

test("keeps the data and the store's grant across a reload", async ({
  page,
  openApp,
  reloadApp,
}) => {
  await openApp({ sample: "single", pro: "lifetime" });

  await reloadApp();

  await expect(page.getByText("Left shoulder mole")).toBeVisible();
  const entitlement = await page.evaluate(() => window.preview?.services.billing.getEntitlement());
  expect(entitlement).toMatchObject({ isPro: true, kind: "lifetime" });
});

test("loads a sample from the switch panel in a wide window", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/");

  await page.getByLabel("sample").selectOption("free");

  await expect(page.frameLocator("iframe.phone").getByText("Right forearm")).toBeVisible();
});

test("shows the due spots of the panel's date without a reload", async ({ page }) => {
  const app = page.frameLocator("iframe.phone");
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/?sample=free");
  await app.getByText(/^1 spot .*due$/).waitFor();

  await page.getByLabel("date", { exact: true }).fill("2027-08-01");

  await expect(app.getByText(/^3 spots .*due$/)).toBeVisible();
});
