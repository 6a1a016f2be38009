import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";

import { loadEntitlement } from "@/lib/operations/paywall/entitlement";

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function openPaywall() {
  renderApp(services);
  fireEvent.press(await screen.findByLabelText(/^Settings/));
  await pressButton(/^Free version/);
}

it("grants the chosen plan", async () => {
  await openPaywall();

  fireEvent.press(await screen.findByRole("radio", { name: /^Lifetime/ }));
  await pressButton("Purchase");

  await screen.findByText("You have Dapple Pro");
  expect(await loadEntitlement(services)).toMatchObject({ isPro: true, kind: "lifetime" });
});

it("purchases once for a double tap", async () => {
  await openPaywall();
  const button = await screen.findByRole("button", { name: "Purchase", disabled: false });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText("You have Dapple Pro");
  expect(services.billing.purchaseCount).toBe(1);
});

it.each([
  ["cancelled", "Purchase cancelled"],
  ["refused", "The store declined the purchase"],
])("explains a %s purchase and stays free", async (mode, expectedText) => {
  services.billing.mode = mode;
  await openPaywall();

  await pressButton("Purchase");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect((await loadEntitlement(services)).isPro).toBe(false);
});

it("shows the plans after a retry once the store is back", async () => {
  services.billing.mode = "unavailable";
  await openPaywall();
  await screen.findByText("Store unavailable, try again later");

  services.billing.mode = "available";
  await pressButton("Retry");

  expect(await screen.findByText("$49.99")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await openPaywall();
  await screen.findByText("$49.99");

  await pressButton("Restore purchases");

  expect(await screen.findByText("No purchases to restore")).toBeOnTheScreen();
});

it("restores a purchase from another phone", async () => {
  await openPaywall();
  await screen.findByText("$49.99");
  services.billing.grantPro();

  await pressButton("Restore purchases");

  expect(await screen.findByText("You have Dapple Pro")).toBeOnTheScreen();
});
