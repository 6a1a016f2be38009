import { fireEvent, screen } from "@testing-library/react-native";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";

it("acceptance 10: offline, Pro stays active and the Paywall says the store is unavailable", async () => {
  const services = await createOnboardedServices({ isPro: true });
  renderApp(services);
  await screen.findByText("No spots yet");

  services.billing.mode = "unavailable";
  await relaunchApp(services);

  fireEvent.press(await screen.findByLabelText(/^Settings/));
  fireEvent.press(await screen.findByRole("button", { name: /^Pro is active/ }));
  expect(await screen.findByText("Store unavailable, try again later")).toBeOnTheScreen();
  expect(screen.getByText("You have Dapple Pro")).toBeOnTheScreen();
});
