import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot, type SpotSeed } from "@tests/setup/seedData";
import { selectOption } from "@tests/setup/selectOption";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

import { listSpots } from "@/lib/operations/spots/listSpots";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";

async function openNewSpot() {
  const services = await createOnboardedServices();
  renderApp(services);
  await pressButton("Add spot");
  await screen.findByLabelText("Name");
  return services;
}

async function openEditSpot(seed?: SpotSeed) {
  const services = await createOnboardedServices();
  await seedSpot(services, seed);
  renderApp(services);
  await openSpot();
  await chooseMenuAction("Edit spot");
  await screen.findByLabelText("Name");
  return services;
}

function fillRequiredFields() {
  fireEvent.changeText(screen.getByLabelText("Name"), "  Wrist mole ");
  selectOption("Body area", "Arm");
}

describe("New spot", () => {
  it("stores every field and opens the camera", async () => {
    const services = await openNewSpot();
    fillRequiredFields();
    selectOption("Side", "Right");
    selectOption("Reminder", "Off");
    fireEvent.changeText(screen.getByLabelText("Notes"), "Under the watch");

    await pressButton("Save");

    expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
    expect((await listSpots(services))[0].spot).toMatchObject({
      label: "Wrist mole",
      bodyArea: "arm",
      side: "right",
      reminderMonths: 0,
      notes: "Under the watch",
    });
  });

  it.each([
    ["Name", " ", "Give this spot a name."],
    ["Name", "x".repeat(41), "Use 40 characters or fewer."],
    ["Notes", "x".repeat(1001), "Use 1,000 characters or fewer."],
  ])("rejects an invalid %s (case %#)", async (label, text, message) => {
    const services = await openNewSpot();
    fillRequiredFields();
    fireEvent.changeText(screen.getByLabelText(label), text);

    await pressButton("Save");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await listSpots(services)).toEqual([]);
  });

  it("names the spot after its area and side until a name is typed", async () => {
    await openNewSpot();

    selectOption("Body area", "Arm");
    selectOption("Side", "Right");

    expect(await screen.findByDisplayValue("Right arm 1")).toBeOnTheScreen();
  });

  it("requires a body area", async () => {
    await openNewSpot();

    await pressButton("Save");

    expect(await screen.findByText("Choose where the spot is.")).toBeOnTheScreen();
  });

  it("creates one spot on a double tap", async () => {
    const services = await openNewSpot();
    fillRequiredFields();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByTestId("camera-preview");
    await waitForWrites();

    expect(await listSpots(services)).toHaveLength(1);
  });

  it("keeps the input for a retry when the storage is full", async () => {
    const services = await openNewSpot();
    fillRequiredFields();
    services.disk.isFull = true;
    await pressButton("Save");
    await screen.findByText("Not enough space");

    services.disk.isFull = false;
    await pressButton("Save");
    await screen.findByTestId("camera-preview");

    expect((await listSpots(services))[0].spot.label).toBe("Wrist mole");
  });

  it("closes without a confirmation when nothing was entered", async () => {
    await openNewSpot();

    await pressButton("Close");

    expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  });

  it("keeps the input on Keep editing", async () => {
    await openNewSpot();
    fireEvent.changeText(screen.getByLabelText("Name"), "Draft");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Draft");
  });

  it("closes on Discard", async () => {
    await openNewSpot();
    fireEvent.changeText(screen.getByLabelText("Name"), "Draft");

    await pressButton("Close");
    await pressButton("Discard");

    expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  });
});

describe("Edit spot", () => {
  const pin: BodyPin = { view: "back", position: [0.42, 0.25] };

  it("shows the change in Spot detail after saving", async () => {
    await openEditSpot();
    selectOption("Body area", "Neck");

    await pressButton("Save");

    expect(await screen.findByText("Neck, left")).toBeOnTheScreen();
  });

  it("keeps the spot when the deletion is cancelled", async () => {
    const services = await openEditSpot();

    await pressButton("Delete spot");
    await pressButton("Cancel");
    await waitForWrites();

    expect(await listSpots(services)).toHaveLength(1);
  });

  it("deletes a spot with unsaved edits without a second confirmation", async () => {
    await openEditSpot();
    fireEvent.changeText(screen.getByLabelText("Name"), "Draft");

    await pressButton("Delete spot");
    await pressButton("Delete");

    expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  });

  it.each([
    ["Body area", "Foot"],
    ["Side", "Right"],
  ])("clears the pin when %s contradicts it", async (label, option) => {
    const services = await openEditSpot({ pin, ...getBodyRegion(pin) });

    selectOption(label, option);
    expect(await screen.findByText("Pin removed")).toBeOnTheScreen();
    await pressButton("Save");
    await screen.findByRole("button", { name: "More actions" });

    expect((await listSpots(services))[0].spot.pin).toBeNull();
  });

  it.each(["Lower back", "Other"])(
    "keeps a tailbone pin that was stored as leg when the area becomes %s",
    async (option) => {
      const tailbonePin: BodyPin = { view: "back", position: [0.5, 0.51] };
      const services = await openEditSpot({ pin: tailbonePin, bodyArea: "leg", side: "left" });

      selectOption("Body area", option);
      await pressButton("Save");

      await screen.findByRole("button", { name: "More actions" });
      expect((await listSpots(services))[0].spot.pin).toEqual(tailbonePin);
    },
  );

  it("restores the pin with its area and side on Undo", async () => {
    const location = { pin, ...getBodyRegion(pin) };
    const services = await openEditSpot(location);
    selectOption("Body area", "Foot");
    selectOption("Side", "Right");

    await pressButton("Undo");
    await pressButton("Save");
    await screen.findByRole("button", { name: "More actions" });

    expect((await listSpots(services))[0].spot).toMatchObject(location);
  });
});
