import { jest } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { createTestServices, TEST_NOW } from "@tests/setup/createTestServices";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";

import { loadSettings } from "@/lib/operations/settings/settings";

afterEach(() => {
  jest.restoreAllMocks();
});

describe("disclaimer", () => {
  async function acceptDisclaimer() {
    fireEvent.press(await screen.findByRole("checkbox", { name: "I understand" }));
    await pressButton("Continue");
    await screen.findByText("No spots yet");
  }

  it("disables Continue until the checkbox is checked", async () => {
    renderApp(createTestServices());

    expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("stores the time of acceptance", async () => {
    const services = createTestServices();
    renderApp(services);

    await acceptDisclaimer();

    expect((await loadSettings(services)).disclaimerAcceptedAt).toEqual(TEST_NOW);
  });

  it("is skipped on the next launch", async () => {
    const services = createTestServices();
    renderApp(services);
    await acceptDisclaimer();

    await relaunchApp(services);

    expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  });
});

describe("launch errors", () => {
  it("opens the records on Retry once the database is readable again", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services);
    const bytes = await services.database.exportBytes();
    services.database.importBytes(new Uint8Array(4096).fill(7));
    renderApp(services);
    await screen.findByText("Your records did not open");

    services.database.importBytes(bytes);
    await pressButton("Retry");

    expect(await findSpotRow()).toBeOnTheScreen();
  });

  it("leaves a database of a newer version untouched", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services);
    await services.database.executeScript("PRAGMA user_version = 999");
    const bytes = await services.database.exportBytes();

    renderApp(services);

    expect(await screen.findByText("Update Dapple")).toBeOnTheScreen();
    expect(await services.database.exportBytes()).toEqual(bytes);
  });

  it("recovers from a render error on Retry with the records intact", async () => {
    const services = await createOnboardedServices();
    await seedSpot(services, { photos: [{}] });
    jest.spyOn(console, "error").mockReturnValue();
    const getUri = jest.spyOn(services.fileStore, "getUri").mockImplementation(() => {
      throw new Error("injected render error");
    });
    renderApp(services);
    await screen.findByText("Something went wrong");

    getUri.mockRestore();
    await pressButton("Retry");

    expect(await findSpotRow()).toBeOnTheScreen();
  });
});
