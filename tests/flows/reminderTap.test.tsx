import { fireEvent, screen } from "@testing-library/react-native";
import { openCapture, pressShutter, waitForReview } from "@tests/setup/captureSteps";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";
import { OVERDUE_PHOTOS } from "@tests/setup/skinCheckSteps";
import { chooseMenuAction, findSpotRow, openSpot, pressButton } from "@tests/setup/spotSteps";

import { updateSettings } from "@/lib/operations/settings/settings";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";

const NOTES = "Just above the strap line";
const REMINDER_ID = "due-2027-02-10";

async function createServicesWithSpot() {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, { notes: NOTES, photos: OVERDUE_PHOTOS });
  return { services, spotId };
}

it("opens the spot while the app is running", async () => {
  const { services } = await createServicesWithSpot();
  renderApp(services);
  await findSpotRow();

  services.reminderScheduler.tapReminder(REMINDER_ID);

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("opens the spot from a cold start", async () => {
  const { services } = await createServicesWithSpot();
  services.reminderScheduler.tapReminder(REMINDER_ID);

  renderApp(services);

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("opens the spot only after the disclaimer is accepted", async () => {
  const { services } = await createServicesWithSpot();
  await updateSettings(services, { disclaimerAcceptedAt: null });
  services.reminderScheduler.tapReminder(REMINDER_ID);
  renderApp(services);

  fireEvent.press(await screen.findByRole("checkbox", { name: "I understand" }));
  expect(screen.queryByText(NOTES)).not.toBeOnTheScreen();
  await pressButton("Continue");

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
});

it("keeps the unsaved input of the screen beneath", async () => {
  const { services } = await createServicesWithSpot();
  renderApp(services);
  await pressButton("New spot");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Draft");

  services.reminderScheduler.tapReminder(REMINDER_ID);
  await screen.findByText(NOTES);
  await pressButton("Back");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Draft");
});

it("opens the skin check when several items are due", async () => {
  const { services } = await createServicesWithSpot();
  await seedZone(services, { photos: OVERDUE_PHOTOS });
  services.reminderScheduler.tapReminder(REMINDER_ID);

  renderApp(services);

  expect(
    await screen.findByRole("heading", { name: "1 spot and 1 area are due" }),
  ).toBeOnTheScreen();
});

it("opens the zone when only that is due", async () => {
  const services = await createOnboardedServices();
  await seedZone(services, { name: "Both shoulders", photos: OVERDUE_PHOTOS });
  services.reminderScheduler.tapReminder(REMINDER_ID);

  renderApp(services);

  expect(await screen.findByRole("heading", { name: "Both shoulders" })).toBeOnTheScreen();
});

it("returns to the spot when it is already open, and adds no second copy", async () => {
  const { services } = await createServicesWithSpot();
  renderApp(services);
  await openSpot();
  await chooseMenuAction("Edit spot");
  await screen.findByLabelText("Name");

  services.reminderScheduler.tapReminder(REMINDER_ID);
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "New spot" })).toBeOnTheScreen();
});

it("asks before it discards a photo that is in Review above the spot", async () => {
  const { services } = await createServicesWithSpot();
  renderApp(services);
  await openCapture();
  await pressShutter();
  await waitForReview();

  services.reminderScheduler.tapReminder(REMINDER_ID);

  expect(await screen.findByText("Discard this photo?")).toBeOnTheScreen();
});

describe("a version 1 notification", () => {
  it("opens its own spot, although several are due", async () => {
    const { services, spotId } = await createServicesWithSpot();
    await seedSpot(services, { photos: OVERDUE_PHOTOS });
    services.reminderScheduler.tapReminder(spotId);

    renderApp(services);

    expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  });

  it("explains that a deleted spot is gone", async () => {
    const { services, spotId } = await createServicesWithSpot();
    await deleteSpot(services, spotId);
    services.reminderScheduler.tapReminder(spotId);

    renderApp(services);

    expect(await screen.findByText("No longer here")).toBeOnTheScreen();
  });
});
