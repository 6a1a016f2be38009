import { fireEvent, screen } from "@testing-library/react-native";
import { findPin, openBodyTab } from "@tests/setup/bodySteps";
import { launchWithSpot } from "@tests/setup/renderApp";
import { chooseMenuAction, findSpotRow, openSpot, pressButton } from "@tests/setup/spotSteps";

import { listSpots } from "@/lib/operations/spots/listSpots";
import { saveVisit } from "@/lib/operations/visits/visits";

const ELEVATED_SPOT = {
  pin: { view: "back", position: [0.38, 0.22] },
  photos: [{}, { scene: { areaGrowthPct: 30 }, symptomKinds: ["bleeding"] }],
};

async function fillVisit(outcome: RegExp) {
  await openSpot();
  await chooseMenuAction("Log a clinician visit");
  fireEvent.press(await screen.findByRole("radio", { name: outcome }));
  fireEvent.changeText(screen.getByLabelText("Note"), "Back in a year");
}

function launchWithRemovedSpot() {
  return launchWithSpot(ELEVATED_SPOT, ({ services, spotId }) =>
    saveVisit(services, spotId, { visitedOn: "2027-03-01", outcome: "removed", note: "" }),
  );
}

async function openRemovedSpot() {
  fireEvent.press(await screen.findByRole("tab", { name: "Archived" }));
  await openSpot();
}

it("takes an examined spot out of Needs attention, and keeps its level", async () => {
  await launchWithSpot(ELEVATED_SPOT);
  await fillVisit(/^Looked at it/);

  await pressButton("Save");
  await screen.findByRole("button", {
    name: "A clinician looked at it, Mar 10, 2027, Back in a year",
  });
  await pressButton("Back");

  expect(await findSpotRow()).toHaveAccessibleName(/Elevated.*Seen by a clinician on Mar 10$/);
  expect(screen.queryByRole("button", { name: /^Needs attention/ })).toBeNull();
});

it("names the warning that a removal ends before it is saved", async () => {
  await launchWithSpot(ELEVATED_SPOT);

  await fillVisit(/^Removed it/);

  expect(
    await screen.findByText("This ends the Elevated warning of Feb 10, 2027."),
  ).toBeOnTheScreen();
});

it("keeps the note when storage is full", async () => {
  const { services } = await launchWithSpot({});
  await fillVisit(/^Looked at it/);
  services.disk.isFull = true;

  await pressButton("Save");

  await screen.findByText("Not enough space");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Back in a year");
});

describe("a removed spot", () => {
  it("shows no advice about its warning or symptom", async () => {
    await launchWithRemovedSpot();

    await openRemovedSpot();

    expect(screen.getByText("Removed on Mar 1, 2027")).toBeOnTheScreen();
    expect(screen.queryByText(/Take another photo|See a clinician about this/)).toBeNull();
  });

  it("stays on the body map", async () => {
    await launchWithRemovedSpot();

    await openBodyTab();

    expect(await findPin(1)).toHaveAccessibleName(/Upper back, left, Removed$/);
  });

  it("starts a spot for the scar at the same pin", async () => {
    const { services } = await launchWithRemovedSpot();
    await openRemovedSpot();

    await pressButton("Track the scar");
    await pressButton("Save");

    await screen.findByTestId("camera-preview");
    expect((await listSpots(services))[1].spot.pin).toEqual(ELEVATED_SPOT.pin);
  });

  it("has its warning back once the visit is deleted", async () => {
    await launchWithRemovedSpot();
    await openRemovedSpot();

    await pressButton(/^A clinician removed it/);
    await pressButton("Delete visit");
    await pressButton("Delete");

    expect(await screen.findByText(/^The area is \d+% larger/)).toBeOnTheScreen();
  });
});
