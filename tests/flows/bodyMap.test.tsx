import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { findPin, openBodyTab, selectBodyView, tapFigure } from "@tests/setup/bodySteps";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot, type SpotSeed } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";
import { range } from "es-toolkit";

import { ERROR_TEXT } from "@/constants/text/errors";
import { listSpots } from "@/lib/operations/spots/listSpots";
import type { BodyPin } from "@/types/spot";

const SHOULDER_PIN: BodyPin = { view: "back", position: [0.38, 0.22] };
const GROWN = { scene: { areaGrowthPct: 30 } };

async function launchBodyTab(seeds: SpotSeed[] = [], { isPro = false } = {}) {
  const services = await createOnboardedServices({ isPro });
  for (const seed of seeds) await seedSpot(services, seed);
  renderApp(services);
  await openBodyTab();
  return services;
}

function getSideLabels() {
  return screen.getAllByText(/^Your (left|right)$/).map(({ props }) => props.children);
}

describe("the figure", () => {
  it.each([
    ["Front", ["Your right", "Your left"]],
    ["Back", ["Your left", "Your right"]],
  ])("labels the person's own sides in the %s view", async (view, expectedLabels) => {
    await launchBodyTab();

    selectBodyView(view);

    expect(getSideLabels()).toEqual(expectedLabels);
  });

  it("invites the first spot", async () => {
    await launchBodyTab();

    expect(screen.getByText("Where is your first spot?")).toBeOnTheScreen();
  });

  it("offers the other view when this one has no pins", async () => {
    await launchBodyTab([{ pin: SHOULDER_PIN }]);
    selectBodyView("Front");
    expect(screen.queryByTestId("map-pin")).toBeNull();

    await pressButton("Show 1 spot on the back");

    expect(await findPin(1)).toBeOnTheScreen();
  });
});

describe("a pin", () => {
  it.each([
    ["No photos yet", []],
    ["Elevated", [{}, GROWN]],
    ["Low, Bleeding", [{}, { symptomKinds: ["bleeding"] }]],
    ["Earlier: Elevated", [{}, GROWN, { scene: { exposure: 0.05 } }]],
  ])("is labeled %s", async (status, photos) => {
    await launchBodyTab([{ pin: SHOULDER_PIN, photos }]);

    expect(await findPin(1)).toHaveAccessibleName(new RegExp(`Upper back, left, .*${status}$`));
  });

  it("shows a row that opens the spot", async () => {
    await launchBodyTab([{ pin: SHOULDER_PIN }]);

    fireEvent.press(await findPin(1));
    fireEvent.press(await findSpotRow());

    expect(await screen.findByRole("button", { name: "More actions" })).toBeOnTheScreen();
  });

  it("is selected by a tap just beside it", async () => {
    await launchBodyTab([{ pin: SHOULDER_PIN }]);

    await tapFigure("body-map", [0.53, 0.22]);

    expect(await findPin(1)).toBeExpanded();
  });

  it("is deselected by a tap off the body", async () => {
    await launchBodyTab([{ pin: SHOULDER_PIN }]);
    fireEvent.press(await findPin(1));

    await tapFigure("body-map", [0, 0.9]);

    expect(await screen.findByText("Tap a pin to see its spot")).toBeOnTheScreen();
  });

  it("is absent for an archived spot, whose number is not reused", async () => {
    await launchBodyTab([{ pin: SHOULDER_PIN, status: "archived" }, { pin: SHOULDER_PIN }]);

    expect(screen.getByTestId("map-pin")).toHaveAccessibleName(/^Spot 2, .*No photos yet$/);
  });
});

describe("many spots", () => {
  it("keeps twelve coincident pins selectable", async () => {
    const labels = range(1, 13).map((number) => `Mole ${number}`);
    const seeds = labels.map((label) => ({ label, pin: SHOULDER_PIN }));
    await launchBodyTab(seeds, { isPro: true });
    await pressButton(/11 more nearby$/);

    for (const label of labels) {
      fireEvent.press(screen.getByRole("radio", { name: new RegExp(`, ${label}, `) }));
      expect(await findSpotRow(label)).toBeOnTheScreen();
    }
  });

  it("mounts few of 400 pins and rows", async () => {
    const pinnedSeeds = range(200).map((index) => ({
      pin: { view: "back", position: [0.35 + (index % 10) * 0.03, 0.2 + index * 0.003] },
    }));
    await launchBodyTab([...pinnedSeeds, ...range(200).map(() => ({}))], { isPro: true });

    expect(screen.getAllByTestId("map-pin").length).toBeLessThan(30);
    expect((await screen.findAllByText("Place")).length).toBeLessThan(40);
  });
});

describe("tapping the body", () => {
  it.each([
    ["Front", { view: "front", bodyArea: "chest", side: "right" }],
    ["Back", { view: "back", bodyArea: "upperBack", side: "left" }],
  ])("in the %s view starts a spot with %j", async (viewName, { view, ...region }) => {
    const services = await launchBodyTab();
    selectBodyView(viewName);

    await tapFigure("body-map", [0.4, 0.25]);
    fireEvent.changeText(await screen.findByLabelText("Name"), "New mole");
    await pressButton("Save");

    await screen.findByTestId("camera-preview");
    expect((await listSpots(services))[0].spot).toMatchObject({
      ...region,
      pin: { view, position: [expect.closeTo(0.4), expect.closeTo(0.25)] },
    });
  });

  it("opens the Paywall at the free limit", async () => {
    await launchBodyTab([{}, {}, {}]);

    await tapFigure("body-map", [0.4, 0.25]);

    expect(await screen.findByText("Unlimited active spots")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});

describe("a spot without a pin", () => {
  async function choosePosition() {
    const services = await launchBodyTab([{}]);
    await pressButton("Place Left shoulder mole on the map");
    await tapFigure("pin-editor", [0.6, 0.42]);
    return services;
  }

  it("names the location that placing it would overwrite", async () => {
    await choosePosition();

    expect(screen.getByText("This changes it from “Upper back, left”.")).toBeOnTheScreen();
  });

  it("moves from the list to the map, with a matching area and side", async () => {
    await choosePosition();

    await pressButton("Save");

    await waitFor(() => expect(screen.queryByText("Not on the map", { exact: false })).toBeNull());
    expect(await screen.findByTestId("map-pin")).toHaveAccessibleName(/Lower back, right/);
  });

  it("keeps the chosen position for a retry when storage is full", async () => {
    const services = await choosePosition();
    services.disk.isFull = true;
    await pressButton("Save");
    await screen.findByText(ERROR_TEXT.storageFull.title);

    services.disk.isFull = false;
    await pressButton("Save");

    expect(await screen.findByTestId("map-pin")).toBeOnTheScreen();
  });
});
