import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";

import { updateSettings } from "@/lib/operations/settings/settings";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";

const NOTES = "Just above the strap line";

async function createServicesWithSpot() {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, { notes: NOTES });
  return { services, spotId };
}

it("opens the spot while the app is running", async () => {
  const { services, spotId } = await createServicesWithSpot();
  renderApp(services);
  await findSpotRow();

  services.reminderScheduler.tapReminder(spotId);

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("opens the spot from a cold start", async () => {
  const { services, spotId } = await createServicesWithSpot();
  services.reminderScheduler.tapReminder(spotId);

  renderApp(services);

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("opens the spot only after the disclaimer is accepted", async () => {
  const { services, spotId } = await createServicesWithSpot();
  await updateSettings(services, { disclaimerAcceptedAt: null });
  services.reminderScheduler.tapReminder(spotId);
  renderApp(services);

  fireEvent.press(await screen.findByRole("checkbox", { name: "I understand" }));
  expect(screen.queryByText(NOTES)).not.toBeOnTheScreen();
  await pressButton("Continue");

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("keeps the unsaved input of the screen beneath", async () => {
  const { services, spotId } = await createServicesWithSpot();
  renderApp(services);
  await pressButton("New spot");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Draft");

  services.reminderScheduler.tapReminder(spotId);
  await screen.findByText(NOTES);
  await pressButton("Back");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Draft");
});

it("explains that a deleted spot is gone", async () => {
  const { services, spotId } = await createServicesWithSpot();
  await deleteSpot(services, spotId);
  services.reminderScheduler.tapReminder(spotId);

  renderApp(services);

  expect(await screen.findByText("No longer here")).toBeOnTheScreen();
});
