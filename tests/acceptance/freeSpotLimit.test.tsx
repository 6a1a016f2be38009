import { screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

it("acceptance 5: + opens the Paywall at 3 active spots, and New spot after archiving one", async () => {
  const services = await createOnboardedServices();
  for (const label of ["First", "Second", "Third"]) await seedSpot(services, { label });
  renderApp(services);

  await pressButton("New spot");
  expect(await screen.findByRole("button", { name: "Purchase" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();

  await pressButton("Close");
  await openSpot("Second");
  await chooseMenuAction("Archive");
  await screen.findByText("This spot is archived");
  await pressButton("Back");
  await pressButton("New spot");

  expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
});
