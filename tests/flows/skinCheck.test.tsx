import { screen } from "@testing-library/react-native";
import { pressShutter, waitForReview } from "@tests/setup/captureSteps";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, openSpot, pressButton } from "@tests/setup/spotSteps";
import { subMonths } from "date-fns";

const OVERDUE_PHOTOS = [{ takenAt: subMonths(TEST_NOW, 4) }];

/** The leg is created first, so that creation order differs from head-to-foot order. */
async function startSkinCheck() {
  const services = await createOnboardedServices();
  await seedSpot(services, { label: "Calf", bodyArea: "leg", photos: OVERDUE_PHOTOS });
  await seedSpot(services, { label: "Temple", bodyArea: "head", photos: OVERDUE_PHOTOS });
  renderApp(services);
  await pressButton("2 spots are due, Start a skin check");
  await screen.findByText("Spot 1 of 2");
  return services;
}

/** Exactly three taps. */
async function photographSpot() {
  await pressButton("Take photo");
  await pressShutter();
  await waitForReview();
  await pressButton("Save");
}

it("shows no card when no spot is due", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}] });
  renderApp(services);

  await findSpotRow();

  expect(screen.queryByText("Start a skin check")).toBeNull();
});

it("goes from head to foot with three taps a spot", async () => {
  await startSkinCheck();
  expect(await findSpotRow("Temple")).toBeOnTheScreen();

  await photographSpot();
  await screen.findByText("Spot 2 of 2");
  expect(await findSpotRow("Calf")).toBeOnTheScreen();

  await photographSpot();
  expect(await screen.findByText("You photographed 2 of 2 spots.")).toBeOnTheScreen();
});

it("summarizes the level of each photographed spot", async () => {
  const services = await startSkinCheck();
  await pressButton("Skip");
  services.camera.scene = { areaGrowthPct: 25 };

  await photographSpot();

  expect(await screen.findByText("Change measured in 1 spot")).toBeOnTheScreen();
  expect(await findSpotRow("Calf")).toHaveTextContent(/Elevated/);
  expect(await findSpotRow("Temple")).toHaveTextContent(/Overdue/);
});

it("offers a report of the photographed spots", async () => {
  await startSkinCheck();
  await pressButton("Skip");
  await photographSpot();

  await pressButton("Make a report");

  expect(await screen.findByRole("checkbox", { name: /^Calf/ })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: /^Temple/ })).not.toBeChecked();
});

it("offers no report when every spot was skipped", async () => {
  await startSkinCheck();

  await pressButton("Skip");
  await pressButton("Skip");

  expect(await screen.findByText("You took no photos this time.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Make a report" })).toBeNull();
});

it("returns to the skipped spots from the summary", async () => {
  await startSkinCheck();
  await pressButton("Skip");
  await pressButton("Skip");

  await pressButton("Go back to skipped spots");

  expect(await screen.findByText("Spot 1 of 2")).toBeOnTheScreen();
});

it("stays on the same spot when Capture is closed without a photo", async () => {
  await startSkinCheck();
  await pressButton("Take photo");
  await screen.findByTestId("camera-preview");

  await pressButton("Close the camera");

  expect(await screen.findByText("Spot 1 of 2")).toBeOnTheScreen();
});

it("continues with the remaining spot after the app was closed midway", async () => {
  const services = await startSkinCheck();
  await photographSpot();
  await screen.findByText("Spot 2 of 2");

  await relaunchApp(services);
  await pressButton("1 spot is due, Start a skin check");

  await screen.findByText("Spot 1 of 1");
  expect(await findSpotRow("Calf")).toBeOnTheScreen();
});

it("opens the location camera above the check, where iOS presents it as a modal", async () => {
  await startSkinCheck();
  await openSpot("Temple");
  await pressButton("Add location photo");

  await pressButton("Take a photo");
  await pressShutter();

  expect(await screen.findByText("Tap the spot to mark it")).toBeOnTheScreen();
});
