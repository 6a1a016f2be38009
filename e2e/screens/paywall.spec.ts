import { expect, test } from "../setup/fixtures";

test("paywall from the free limit to a purchase", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "free", billing: "unavailable" });
  await page.getByRole("button", { name: "New spot" }).click();
  await expect(page.getByText("Store unavailable, try again later")).toBeVisible();
  await captureScreen("paywall-unavailable");

  await setSwitches({ billing: "cancelled" });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("$49.99")).toBeVisible();
  await captureScreen("paywall", { isDense: true });

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("No purchases to restore")).toBeVisible();
  await captureScreen("paywall-nothing-to-restore");

  const purchaseButton = page.getByRole("button", { name: "Purchase", exact: true });
  await purchaseButton.click();
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await captureScreen("paywall-cancelled", { isDense: true });

  await setSwitches({ billing: "refused" });
  await purchaseButton.click();
  await expect(page.getByText("The store declined the purchase")).toBeVisible();
  await captureScreen("paywall-refused");

  await setSwitches({ billing: "available" });
  await purchaseButton.click();
  await expect(page.getByText("You have Dapple Pro")).toBeVisible();
  await captureScreen("paywall-pro");

  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "New spot" }).click();
  await expect(page.getByRole("heading", { name: "New spot" })).toBeVisible();
});

test("paywall while the store is slow", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await page.evaluate(() => {
    const { billing } = window.preview.services;
    const { getPlans } = billing;
    billing.getPlans = () =>
      new Promise((resolve) => (window.resumePlans = () => resolve(getPlans())));
    billing.purchase = () => new Promise(() => {});
  });
  await page.getByRole("button", { name: "New spot" }).click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("paywall-loading");

  await page.evaluate(() => window.resumePlans());
  const purchaseButton = page.getByRole("button", { name: "Purchase", exact: true });
  await purchaseButton.click();
  await expect(purchaseButton).toHaveAttribute("aria-busy", "true");
  await captureScreen("paywall-purchasing");
});
