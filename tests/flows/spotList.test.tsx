import { jest } from "@jest/globals";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { updateSpotRow } from "@tests/builders/stubSpots";
import { launchWithSpot, renderApp, waitForWrites } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, openSpot, pressButton } from "@tests/setup/spotSteps";
import { range } from "es-toolkit";

import { logSymptoms } from "@/lib/operations/symptoms/symptoms";

it("groups the spots by body area from head to foot", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { label: "Knee", bodyArea: "leg" });
  await seedSpot(services, { label: "Temple", bodyArea: "head" });
  await seedSpot(services, { label: "Shin", bodyArea: "leg" });
  renderApp(services);
  await findSpotRow("Knee");

  const [first, second] = screen.getAllByRole("heading", { name: /^(Head|Leg)/ });

  expect(first).toHaveTextContent(/^Head/);
  expect(second).toHaveTextContent(/^Leg/);
});

it("lists an archived spot under Archived only", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { status: "archived" });
  renderApp(services);
  await screen.findByText("No active spots");

  fireEvent.press(screen.getByRole("tab", { name: "Archived" }));

  expect(await findSpotRow()).toBeOnTheScreen();
});

it("shows the last photo date, the level and the next reminder on a row", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}] });
  renderApp(services);

  expect(await findSpotRow()).toHaveAccessibleName(
    "Left shoulder mole, Spot 1, Last photo Feb 10, Baseline only, Next reminder May 10",
  );
});

it("marks a spot overdue when notifications are refused", async () => {
  const services = await createOnboardedServices();
  services.reminderScheduler.permission.status = "denied";
  await seedSpot(services, { photos: [{ takenAt: new Date(2026, 5, 1) }] });
  renderApp(services);

  expect(within(await findSpotRow()).getByText("Overdue")).toBeOnTheScreen();
});

it("keeps an earlier warning on the row when the latest photo is unusable", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, {
    photos: [{}, { scene: { areaGrowthPct: 30 } }, { scene: { exposure: 0.05 } }],
  });
  renderApp(services);

  expect(await findSpotRow()).toHaveAccessibleName(/Unavailable, Elevated on Jan 10/);
  expect(screen.getByText("Elevated on Jan 10", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("opens the camera from Take first photo", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services);
  renderApp(services);

  await pressButton("Take first photo of Left shoulder mole");

  expect(await screen.findByTestId("camera-preview")).toBeOnTheScreen();
});

it("loads only the 256 px copy of a photo", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: [{}] });
  const [{ path }] = (await services.database.queryRows(
    "SELECT thumbnailPath AS path FROM photos",
  )) as { path: string }[];
  const getUri = jest.spyOn(services.fileStore, "getUri");
  renderApp(services);

  await findSpotRow();

  expect(new Set(getUri.mock.calls.flat())).toEqual(new Set([path]));
});

describe("Needs attention", () => {
  const TILE_NAME = /^Needs attention: /;

  it("names the finding of a spot with a warning, and opens the spot", async () => {
    await launchWithSpot({ photos: [{}, { scene: { areaGrowthPct: 30 } }] });

    await pressButton(/^Needs attention: Left shoulder mole, Elevated, \d\d% larger$/);

    expect(await screen.findByRole("button", { name: "More actions" })).toBeOnTheScreen();
  });

  it("holds a spot with a symptom, and no spot without one", async () => {
    await launchWithSpot({ label: "Itchy one" }, async ({ services, spotId }) => {
      await logSymptoms(services, spotId, ["itchy"]);
      await seedSpot(services, { label: "Quiet one" });
    });

    expect(await screen.findByRole("button", { name: TILE_NAME })).toHaveAccessibleName(
      "Needs attention: Itchy one, Symptom, Itchy. See a clinician.",
    );
  });

  it("mounts few of 60 tiles", async () => {
    const services = await createOnboardedServices({ isPro: true });
    for (let index = 0; index < 60; index++) {
      await logSymptoms(services, (await seedSpot(services)).spotId, ["new"]);
    }
    renderApp(services);

    expect((await screen.findAllByLabelText(TILE_NAME)).length).toBeLessThan(20);
  });
});

it("says on the row that a remeasurement lowered a warning", async () => {
  await launchWithSpot({}, ({ services, spotId }) =>
    updateSpotRow(services, spotId, {
      remeasuredWarning: { level: "elevated", takenOn: "2027-02-10" },
    }),
  );

  expect(await findSpotRow()).toHaveAccessibleName(/Was Elevated before remeasuring/);
});

it("searches active and archived spots", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { label: "Knee" });
  await seedSpot(services, { label: "Temple", status: "archived" });
  renderApp(services);

  await pressButton("Search");
  fireEvent.changeText(screen.getByLabelText("Search spots"), "temp");

  expect(await findSpotRow("Temple")).toHaveAccessibleName(/Archived/);
  expect(screen.queryByText("Knee")).toBeNull();
});

it("returns to Active after a spot is unarchived", async () => {
  await launchWithSpot({ status: "archived" });
  fireEvent.press(await screen.findByRole("tab", { name: "Archived" }));
  await openSpot();

  await pressButton("Unarchive");
  await screen.findByText("Spot is active again");
  await pressButton("Back");

  expect(await screen.findByRole("tab", { name: "Active" })).toBeSelected();
});

describe("with 100 spots", () => {
  async function renderSpots() {
    const services = await createOnboardedServices({ isPro: true });
    for (const index of range(100)) await seedSpot(services, { label: `Spot ${index}` });
    services.database.executedSql.length = 0;
    renderApp(services);
    await findSpotRow("Spot 0");
    await waitForWrites();
    return services;
  }

  it("mounts only the rows near the viewport", async () => {
    await renderSpots();

    expect(screen.getAllByText(/^Spot \d+$/).length).toBeLessThan(30);
  });

  it("runs no query for a single spot", async () => {
    const { database } = await renderSpots();

    expect(database.executedSql.filter((sql) => /(spotId|\bid) = \?/.test(sql))).toEqual([]);
  });
});
