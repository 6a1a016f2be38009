import { jest } from "@jest/globals";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";
import { range } from "es-toolkit";

it("groups the spots by body area from head to foot", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services, { label: "Knee", bodyArea: "leg" });
  await seedSpot(services, { label: "Temple", bodyArea: "head" });
  await seedSpot(services, { label: "Shin", bodyArea: "leg" });
  renderApp(services);
  await findSpotRow("Knee");

  const [first, second] = screen.getAllByRole("heading", { name: /^(Head|Leg)/ });

  expect(first).toHaveTextContent("Head 1");
  expect(second).toHaveTextContent("Leg 2");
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
    "Left shoulder mole, Last photo Feb 10, Baseline only, Next reminder May 10",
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
