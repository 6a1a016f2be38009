import { screen } from "@testing-library/react-native";

import { relaunchApp, renderApp } from "./renderApp";
import { createOnboardedServices, seedSpot } from "./seedData";

it("shows a seeded spot again after a relaunch", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { label: "Right forearm", photos: [{}, {}] });
  renderApp(services);
  await screen.findByText("Right forearm");

  await relaunchApp(services);

  expect(await screen.findByText("Right forearm")).toBeOnTheScreen();
});
