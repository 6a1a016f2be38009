import { screen } from "@testing-library/react-native";
import { pressShutter, waitForReview } from "@tests/setup/captureSteps";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";
import { answerCurrentStep, OVERDUE_PHOTOS, startCheck } from "@tests/setup/skinCheckSteps";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";

import { listSpots } from "@/lib/operations/spots/listSpots";

const GROWTH = { areaGrowthPct: 25 };

let services;
let templeId;
/** The leg is created first, so that creation order differs from head-to-foot order. */
beforeEach(async () => {
  services = await createOnboardedServices();
  await seedSpot(services, { label: "Calf", bodyArea: "leg", photos: OVERDUE_PHOTOS });
  ({ spotId: templeId } = await seedSpot(services, {
    label: "Temple",
    bodyArea: "head",
    pin: { view: "front", position: [0.55, 0.05] },
    photos: OVERDUE_PHOTOS,
  }));
});

async function openNewCheck() {
  renderApp(services);
  await pressButton(/^Skin check, .* due$/);
  await pressButton("Check what is due");
  await screen.findByText(/^Step 1 of/);
}

/** Exactly three taps. */
async function photographSpot(buttonName = "Take photo") {
  await pressButton(buttonName);
  await pressShutter();
  await waitForReview();
  await pressButton("Save");
}

async function pressAndFindText(buttonName, text) {
  await pressButton(buttonName);
  return screen.findByText(text);
}

it("goes from head to foot with three taps a spot", async () => {
  await openNewCheck();
  expect(await findSpotRow("Temple")).toBeOnTheScreen();

  await photographSpot();
  await screen.findByText("Step 2 of 2");
  await photographSpot();

  expect(await screen.findByText("You photographed 2 of 2 spots.")).toBeOnTheScreen();
});

it("labels the sides of the figure", async () => {
  await openNewCheck();

  expect(screen.getByText("Your left")).toBeOnTheScreen();
});

it("puts the confirming photo of a change on the same spot", async () => {
  await openNewCheck();
  services.camera.scene = GROWTH;
  await photographSpot();

  await photographSpot("Take another");

  await screen.findByRole("button", { name: "Next" });
  expect((await listSpots(services)).map(({ photoCount }) => photoCount)).toEqual([1, 3]);
});

describe("with a change that was measured before a restart", () => {
  beforeEach(async () => {
    await startCheck(services);
    await seedPhoto(services, templeId, { scene: GROWTH });
    await answerCurrentStep(services, "continued");
    renderApp(services);
    await pressButton("Skin check, Continue: 1 of 2 done");
    await pressButton("Skip");
  });

  it("names it in the summary", async () => {
    expect(await screen.findByText("Change measured: Temple")).toBeOnTheScreen();
  });

  it("offers a report of that spot", async () => {
    await pressButton("Make a report");

    expect(await screen.findByRole("checkbox", { name: /^Temple/ })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: /^Calf/ })).not.toBeChecked();
  });
});

it("says in the summary that a photo could not be measured", async () => {
  await startCheck(services);
  await seedPhoto(services, templeId, { scene: { exposure: 0.08 } });
  renderApp(services);
  await pressButton(/^Skin check, Continue/);

  await pressButton("Finish and skip the rest");

  expect(await screen.findByText("Could not be measured: Temple")).toBeOnTheScreen();
});

it("offers no camera for a spot that the free limit pauses", async () => {
  await seedSpot(services, { photos: [{}] });
  await seedSpot(services, { label: "Paused", bodyArea: "neck", photos: OVERDUE_PHOTOS });
  await openNewCheck();

  await pressAndFindText("Skip", "Step 2 of 3");

  expect(await findSpotRow("Paused")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

it("keeps the progress after Close", async () => {
  await openNewCheck();
  await pressAndFindText("Skip", "Step 2 of 2");

  await pressButton("Close");

  expect(await pressAndFindText(/^Skin check, Continue/, "Step 2 of 2")).toBeOnTheScreen();
});

it("withdraws a self-check from the previous step", async () => {
  await openNewCheck();
  await pressAndFindText("Looked, no change", "Step 2 of 2");
  await pressAndFindText("Previous step", "You looked and saw no change");

  await pressAndFindText("Undo", "Looked, no change");

  expect(await findSpotRow("Temple")).toHaveTextContent(/Overdue/);
});

it("returns to the skipped steps from the summary", async () => {
  await openNewCheck();
  await pressAndFindText("Finish and skip the rest", "You took no photos this time.");

  expect(await pressAndFindText("Back to skipped", "Step 1 of 2")).toBeOnTheScreen();
});

it("offers to check everything once nothing is due", async () => {
  await openNewCheck();
  await pressAndFindText("Looked, no change", "Step 2 of 2");
  await pressAndFindText("Looked, no change", "Skin check finished");
  await pressButton("Done");

  await pressButton("Skin check, Nothing is due. Check everything");

  expect(await pressAndFindText("Check everything (2)", "Step 1 of 2")).toBeOnTheScreen();
});

it("stays on the step and shows the error when an answer cannot be stored", async () => {
  await openNewCheck();
  services.disk.isFull = true;

  await pressAndFindText("Looked, no change", "Not enough space");

  expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen();
});

it("stays on the step when Capture is closed without a photo", async () => {
  await openNewCheck();
  await pressButton("Take photo");
  await screen.findByTestId("camera-preview");

  expect(await pressAndFindText("Close the camera", "Step 1 of 2")).toBeOnTheScreen();
});

it("returns from the photo of a zone to its step", async () => {
  await seedZone(services, { name: "Face", bodyArea: "head" });
  await startCheck(services, "all");
  renderApp(services);
  await pressButton(/^Skin check, Continue/);

  await pressButton("Take photo");
  await pressShutter();
  await pressButton(/^(Save|Use photo)$/);

  expect(await screen.findByText(/^Next time, Dapple compares/)).toBeOnTheScreen();
});
