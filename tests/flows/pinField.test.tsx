import { fireEvent, screen, within } from "@testing-library/react-native";
import { selectBodyView, tapFigure } from "@tests/setup/bodySteps";
import { launchWithSpot, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

import { listSpots } from "@/lib/operations/spots/listSpots";
import type { BodyPin } from "@/types/spot";

const SHOULDER_PIN: BodyPin = { view: "back", position: [0.38, 0.22] };

async function openEditSpot(pin: BodyPin | null) {
  const services = await createOnboardedServices();
  await seedSpot(services, { pin });
  renderApp(services);
  await openSpot();
  await chooseMenuAction("Edit spot");
  return services;
}

async function saveSpot(services) {
  await pressButton("Save");
  await screen.findByRole("button", { name: "More actions" });
  return (await listSpots(services))[0].spot;
}

it("sets the pin, the area and the side", async () => {
  const services = await openEditSpot(null);

  await pressButton(/Place a pin$/);
  selectBodyView("Front");
  await tapFigure("pin-editor", [0.2, 0.4]);
  await pressButton("Done");

  expect(await saveSpot(services)).toMatchObject({
    pin: { view: "front" },
    bodyArea: "arm",
    side: "right",
  });
});

it("opens on the view that shows the chosen body area", async () => {
  await openEditSpot(null);

  await pressButton(/Place a pin$/);

  expect(await screen.findByRole("img", { name: "Your body from the back" })).toBeOnTheScreen();
});

it("moves the pin to the other view", async () => {
  const services = await openEditSpot(SHOULDER_PIN);

  await pressButton(/Move pin$/);
  selectBodyView("Front");
  await tapFigure("pin-editor", [0.5, 0.42]);
  await pressButton("Done");

  expect(await saveSpot(services)).toMatchObject({
    pin: { view: "front" },
    bodyArea: "abdomen",
    side: "center",
  });
});

it("does not submit a pin that the shown side hides", async () => {
  await openEditSpot(SHOULDER_PIN);
  await pressButton(/Move pin$/);

  selectBodyView("Front");

  expect(screen.getByText("This moves it from the back.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

it("shows the pins of the other spots", async () => {
  await launchWithSpot({ pin: SHOULDER_PIN }, ({ services }) =>
    seedSpot(services, { label: "Other", pin: { view: "back", position: [0.6, 0.4] } }),
  );
  await openSpot();
  await chooseMenuAction("Edit spot");

  await pressButton(/Move pin$/);

  const options = { includeHiddenElements: true };
  expect(
    within(await screen.findByTestId("other-pin", options)).getByText("2", options),
  ).toBeTruthy();
});

it("places a pin with a screen reader's actions", async () => {
  const services = await openEditSpot(null);
  await pressButton(/Place a pin$/);
  const figure = await screen.findByRole("img", { name: "Your body from the back" });

  for (const actionName of ["moveDown", "moveRight"]) {
    fireEvent(figure, "accessibilityAction", { nativeEvent: { actionName } });
  }
  await pressButton("Done");

  expect(await saveSpot(services)).toMatchObject({
    pin: { view: "back", position: [0.55, 0.25] },
    side: "right",
  });
});

it("keeps the pin when the sheet is closed without Done", async () => {
  const services = await openEditSpot(SHOULDER_PIN);

  await pressButton(/Move pin$/);
  await tapFigure("pin-editor", [0.6, 0.7]);
  fireEvent.press(within(screen.getByTestId("sheet")).getByRole("button", { name: "Close" }));

  expect((await saveSpot(services)).pin).toEqual(SHOULDER_PIN);
});

it("ignores a tap off the body", async () => {
  await openEditSpot(null);

  await pressButton(/Place a pin$/);
  await tapFigure("pin-editor", [0.05, 0.9]);

  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

it("keeps the area and side when the pin is removed", async () => {
  const services = await openEditSpot(SHOULDER_PIN);

  await pressButton("Remove pin");

  expect(await saveSpot(services)).toMatchObject({
    pin: null,
    bodyArea: "upperBack",
    side: "left",
  });
});
