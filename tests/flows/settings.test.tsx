import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { pickDateTime } from "@tests/setup/fakeViews";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";
import { Platform } from "react-native";

import { hasUserRows } from "@/lib/database/maintenance";
import { loadSettings } from "@/lib/operations/settings/settings";

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function openSettings() {
  renderApp(services);
  fireEvent.press(await screen.findByLabelText(/^Settings/));
}

it("keeps the minute of a chosen time", async () => {
  await openSettings();

  await pressButton(/^Time of day/);
  await pickDateTime(new Date(2027, 0, 1, 8, 45));
  if (Platform.OS === "ios") await pressButton("Done");

  expect(await screen.findByText(/^8:45/)).toBeOnTheScreen();
});

it("turns live hints off", async () => {
  await openSettings();

  fireEvent.press(await screen.findByRole("switch", { name: /^Live hints/ }));

  await waitFor(async () => expect((await loadSettings(services)).isLiveHintsEnabled).toBe(false));
});

it("opens the system settings when notifications are off", async () => {
  services.reminderScheduler.permission.status = "denied";
  await openSettings();

  await pressButton(/^Notifications are off/);

  expect(services.camera.openedSettingsCount).toBe(1);
});

describe("the hibernation exemption", () => {
  afterEach(() => jest.restoreAllMocks());

  function setAndroidApiLevel(apiLevel) {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  }

  it("opens the system settings on Android 12, after naming the switch", async () => {
    setAndroidApiLevel(31);
    await openSettings();
    await pressButton(/^Keep reminders working/);
    await screen.findByText(/Pause app activity if unused/);

    await pressButton("Open Settings");

    await waitFor(() => expect(services.camera.openedSettingsCount).toBe(1));
  });

  it("is absent on Android 11, which keeps the alarms of an unused app", async () => {
    setAndroidApiLevel(30);

    await openSettings();

    await screen.findByText("Time of day");
    expect(screen.queryByText("Keep reminders working")).toBeNull();
  });
});

it("shows the disclaimer", async () => {
  await openSettings();

  await pressButton("Purpose and limits");

  expect(await screen.findByText(/does not replace medical care/)).toBeOnTheScreen();
});

describe("Delete all data", () => {
  async function typeConfirmation(text) {
    await openSettings();
    await pressButton("Delete all data");
    await userEvent.paste(await screen.findByLabelText("Type DELETE to confirm"), text);
  }

  it("stays disabled until DELETE is typed", async () => {
    await typeConfirmation("DELET");

    expect(screen.getByRole("button", { name: "Delete all data" })).toBeDisabled();
  });

  it("erases everything and returns to the disclaimer", async () => {
    await seedSpot(services, { photos: [{ symptomKinds: ["itchy"] }] });
    await services.keyStore.writeRecoveryKey("key");
    await typeConfirmation("DELETE ");

    await pressButton("Delete all data");

    await screen.findByText("I understand");
    expect(await hasUserRows(services.database)).toBe(false);
    expect(await services.fileStore.listFiles()).toEqual([]);
    expect(await services.reminderScheduler.listReminders()).toEqual([]);
    expect(await services.keyStore.readRecoveryKey()).toBeNull();
  });
});
